import type { Page } from '@playwright/test';

import { button, lineRow } from './ordering';
import { expect, openFromMenu, shown } from './test';

type Name = string | RegExp;

export { button };

export const tap = (page: Page, name: Name) => button(page, name).click();

export const tapInSheet = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function goHome(page: Page) {
  const way = button(page, /^(Menu|Back)$/);
  while ((await way.getAttribute('aria-label')) === 'Back') await way.click();
}

/** Opens a drawer entry afresh from any screen, which also fetches its list. */
export async function goTo(page: Page, entry: string) {
  await goHome(page);
  await openFromMenu(page, entry);
}

/** Adds a product in the line editor. */
export async function addLine(page: Page, sku: string, qty: number) {
  await page.getByRole('searchbox').fill(sku);
  await lineRow(page, sku).click();
  await tap(page, String(qty));
  await tap(page, /^(Done|Next)$/);
}

export async function submitDraft(page: Page, totals: string) {
  await expect(shown(page, totals)).toBeVisible();
  await tap(page, 'Submit order');
  await tapInSheet(page, /^Submit for/);
  await expect(page.getByRole('heading', { name: /^OR-/ })).toBeVisible();
}

/** From the list of returns, and back to it. */
export async function requestReturn(page: Page, sku: string, qty: number) {
  await tap(page, 'New return');
  await addLine(page, sku, qty);
  await page.getByRole('combobox', { name: 'Reason' }).selectOption('damaged');
  await tap(page, 'Request return');
}

/** The steps of the timeline in front that have happened, each with its time and author. */
export function expectTimeline(page: Page, steps: RegExp[]) {
  const done = page.getByRole('img', { name: /^(Done|Ended)$/ });
  return expect(done.locator('..')).toHaveText(steps, { useInnerText: true });
}

export async function expectFigures(
  manager: Page,
  [toAccept, toDecide, toCollect, toComplete]: number[],
) {
  // The dashboard is fetched whenever it comes to the front.
  await goTo(manager, 'Account');
  await goHome(manager);
  const tiles = {
    'Orders to accept': toAccept,
    'Returns to decide': toDecide,
    'Returns awaiting collection': toCollect,
    'Returns to complete': toComplete,
  };
  for (const [label, count] of Object.entries(tiles)) {
    await expect(button(manager, `${label} ${count}`)).toBeVisible();
  }
}
