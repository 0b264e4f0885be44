import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** As large as a phone camera's, and as hard to compress. */
export function cameraPhoto() {
  const noise = { type: 'gaussian', mean: 140, sigma: 30 } as const;
  return sharp({
    create: {
      width: 4000,
      height: 3000,
      channels: 3,
      background: 'grey',
      noise,
    },
  })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (
    await chooser
  ).setFiles({ name: 'shelf.jpg', mimeType: 'image/jpeg', buffer });
}

/** From the list of write-offs to a form that is ready to save. */
export async function fillWriteOff(page: Page, sku: string, qty: number) {
  await page.getByRole('button', { name: 'New write-off' }).click();
  await page.getByRole('searchbox').fill(sku);
  await page.getByTestId(`line-${sku}`).click();
  await page.getByRole('button', { name: String(qty), exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('combobox', { name: 'Reason' }).selectOption('damaged');
}
