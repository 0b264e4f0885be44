import type { Page } from '@playwright/test';

import { expect, shown, test } from './support/test';

test.use({ serverOptions: { chain: 'demo', now: '2027-01-06T09:00:00Z' } });

const homes = {
  'riverside@example.com': ['Next cut-offs', 'not submitted'],
  'driver@example.com': ['Riverside Market'],
  'manager@example.com': ['Orders to accept', 'Newest returns to decide'],
};

/** The page's text at the moment that the menu button is first drawn. */
async function firstDrawingAfterReload(page: Page) {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label=Menu]')) return;
      observer.disconnect();
      document.body.dataset.firstDrawing = document.body.textContent;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  return page
    .locator('[data-first-drawing]')
    .getAttribute('data-first-drawing');
}

test('each role’s home opens with the sections that the phone holds', async ({
  phoneOf,
}) => {
  for (const [email, texts] of Object.entries(homes)) {
    const page = await phoneOf(email);
    for (const text of texts) {
      await expect(shown(page, text).first()).toBeVisible();
    }
    const drawn = await firstDrawingAfterReload(page);
    for (const text of texts) expect(drawn).toContain(text);
    await page.close();
  }
});
