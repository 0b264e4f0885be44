import { appendFile, cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { api } from '@outlet-link/domain';

import { writeServiceWorker } from '../scripts/serviceWorker.mjs';
import { readyOffline, webDir } from './support/browser';
import {
  expect,
  expectAccessible,
  openFromMenu,
  shown,
  test,
} from './support/test';
import { cameraPhoto, choosePhoto, fillWriteOff } from './support/writeOffs';

const riverside = 'riverside@example.com';
const pizza = '000417';
const oneWaiting = 'Offline – 1 item waiting';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).filter({ visible: true });
const photoOn = (page: Page) => page.getByRole('img', { name: 'Photo' });

/** Opens the list of write-offs once the catalogue is on the phone. */
async function openWriteOffs(page: Page) {
  await readyOffline(page);
  await openFromMenu(page, 'Write-offs');
  await button(page, 'New write-off').click();
  await page.getByRole('searchbox').fill(pizza);
  await expect(page.getByTestId(`line-${pizza}`)).toBeVisible();
  await button(page, 'Back').click();
}

async function expectPhotoDrawn(page: Page) {
  await expect
    .poll(() =>
      photoOn(page)
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBe(1600);
}

test('Acceptance check 9: Offline write-off', async ({ phoneOf, server }) => {
  const page = await phoneOf(riverside);
  await openWriteOffs(page);
  await expect(shown(page, 'No write-offs yet')).toBeVisible();

  await page.context().setOffline(true);
  await fillWriteOff(page, pizza, 3);
  const original = await cameraPhoto();
  expect(original.length).toBeGreaterThan(5 * 2 ** 20);
  await choosePhoto(page, original);
  await expectPhotoDrawn(page);
  await expectAccessible(page);
  await button(page, 'Save write-off').dblclick();
  await expect(shown(page, oneWaiting)).toBeVisible();
  await expect(button(page, /Damaged.*3 pieces.*Waiting/)).toBeVisible();
  expect((await server.as(riverside).call(api.writeOffs)).items).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /WO-\d+ · Damaged/)).toBeVisible();
  await expect(shown(page, /waiting|Waiting|Sending/)).toHaveCount(0);
  await expectAccessible(page);
  const { items } = await server.as(riverside).call(api.writeOffs);
  expect(items).toMatchObject([{ reason: 'damaged', totalPieces: 3 }]);
  const { bytes } = await server.as(riverside).send(api.photo, {
    params: { name: items[0].photoPath.replace('/media/', '') },
  });
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1600 });

  const manager = await phoneOf('manager@example.com');
  await openFromMenu(manager, 'Write-offs');
  await expect(button(manager, 'New write-off')).toHaveCount(0);
  const noPhoto = server.faults.inject(
    { status: 503 },
    { on: api.photo, times: Infinity },
  );
  await button(manager, /WO-\d+ · Damaged/).click();
  await expect(shown(manager, 'Margherita pizza 350 g')).toBeVisible();
  // A photo that could not be fetched comes when the connection does.
  await noPhoto.reached;
  await manager.context().setOffline(true);
  noPhoto.clear();
  await manager.context().setOffline(false);
  await expectPhotoDrawn(manager);
  await expectAccessible(manager);
});

test('Acceptance check 9, with reloads while offline: the half-filled form and then the saved write-off survive', async ({
  phoneOf,
  server,
}) => {
  const page = await phoneOf(riverside);
  await openWriteOffs(page);
  await page.context().setOffline(true);
  await fillWriteOff(page, pizza, 3);
  await page.getByLabel('Note').fill('Freezer door left open');
  await choosePhoto(page, await cameraPhoto());
  await expectPhotoDrawn(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Continue write-off')).toBeVisible();

  await page.reload();
  await openFromMenu(page, 'Write-offs');
  await button(page, 'Continue write-off').click();
  await expect(page.getByLabel('Note')).toHaveValue('Freezer door left open');
  await expectPhotoDrawn(page);
  await button(page, 'Save write-off').click();
  await expect(shown(page, oneWaiting)).toBeVisible();

  await page.reload();
  await button(page, oneWaiting).click();
  await button(page, /Write-off · 1 line, photo/).click();
  await expect(shown(page, 'Margherita pizza 350 g')).toBeVisible();
  await expectPhotoDrawn(page);
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(shown(page, 'No longer waiting')).toBeVisible();
  expect((await server.as(riverside).call(api.writeOffs)).items).toMatchObject([
    { note: 'Freezer door left open', photoPath: expect.any(String) },
  ]);
});

test('failed items show the server’s reason, and can be retried, sent without their photo or deleted', async ({
  phoneOf,
  server,
}) => {
  const page = await phoneOf(riverside, { colorScheme: 'dark' });
  await openWriteOffs(page);
  const detail = 'Stocktaking is under way.';
  server.faults.inject(
    { status: 422, detail },
    { on: api.createWriteOff, times: 2 },
  );
  server.faults.inject({ status: 413 }, { on: api.uploadPhoto });
  for (const qty of [1, 2, 3]) {
    await fillWriteOff(page, pizza, qty);
    if (qty === 3) {
      await choosePhoto(page, Buffer.from('not a picture'));
      await expect(shown(page, /could not be read/)).toBeVisible();
      await choosePhoto(page, await cameraPhoto());
      await expectPhotoDrawn(page);
    }
    await button(page, 'Save write-off').click();
  }

  await button(page, '3 items could not be sent').click();
  await expect(shown(page, detail)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'Retry').first().click();
  await expect(shown(page, '2 items could not be sent')).toBeVisible();
  await button(page, 'Send without photo').click();
  await expect(shown(page, '1 item could not be sent')).toBeVisible();

  await button(page, 'Delete').click();
  const question = page.getByRole('dialog');
  await expect(question).toContainText('It has not reached the server');
  await question.getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect((await server.as(riverside).call(api.writeOffs)).items).toMatchObject([
    { totalPieces: 3, photoPath: null },
    { totalPieces: 1 },
  ]);

  await button(page, 'Sending log').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share with support').click();
  const log = await readFile(await (await download).path(), 'utf8');
  expect(log).toContain('Refused write-off #2: invalid_request');
  await expectAccessible(page);
});

test.describe('with weeks of history', () => {
  test.use({ serverOptions: { chain: 'demo' } });

  const lists = {
    [riverside]: {
      Drafts: /Frozen|Grocery/,
      Orders: /OR-\d+/,
      Receiving: /DL-\d+/,
      Transfers: /TO-\d+/,
      Returns: /RT-\d+/,
      'Write-offs': /WO-\d+/,
      'Van Sales': /OR-\d+/,
    },
    'manager@example.com': {
      'Incoming orders': /OR-\d+/,
      Deliveries: /DL-\d+/,
      Receipts: /RC-\d+/,
      Transfers: /TO-\d+/,
      Returns: /RT-\d+/,
      'Write-offs': /WO-\d+/,
    },
  };

  test('after a cold start with no connection, lists that were never opened show, with their age', async ({
    phoneOf,
  }) => {
    for (const [email, rows] of Object.entries(lists)) {
      const page = await phoneOf(email);
      await readyOffline(page);
      // A poll starts only when the one before it has ended.
      await button(page, 'Everything is sent').click();
      const secondPoll = page.waitForResponse(
        response =>
          response.url().endsWith('/write-offs') && response.status() === 304,
      );
      await button(page, 'Try now').click();
      await secondPoll;
      await page.context().setOffline(true);
      await page.clock.install({ time: Date.now() + 3 * 3_600_000 + 60_000 });
      await page.reload();

      for (const [name, row] of Object.entries(rows)) {
        await openFromMenu(page, name);
        await expect(shown(page, /Updated 3 h.* ago/), name).toBeVisible();
        await expect(shown(page, row).first(), name).toBeVisible();
        if (name === 'Write-offs') {
          await shown(page, row).first().click();
          await expect(shown(page, /^\d+ lines? · /)).toBeVisible();
          await expect(shown(page, /Updated 3 h.* ago/)).toBeVisible();
          await button(page, 'Back').click();
        }
        await button(page, 'Back').click();
      }
    }
  });
});

const withOwnBuild = test.extend({
  // eslint-disable-next-line no-empty-pattern
  async serverOptions({}, use) {
    const copy = await mkdtemp(join(tmpdir(), 'outlet-link-release-'));
    await cp(webDir, copy, { recursive: true });
    await use({ webDir: copy });
    await rm(copy, { recursive: true });
  },
});

withOwnBuild(
  'a new release is offered, and runs after a reload with the waiting work intact',
  async ({ phoneOf, server, serverOptions }) => {
    const page = await phoneOf(riverside);
    await openWriteOffs(page);
    await page.context().setOffline(true);
    await fillWriteOff(page, pizza, 3);
    await button(page, 'Save write-off').click();
    await expect(shown(page, oneWaiting)).toBeVisible();

    await appendFile(
      join(serverOptions.webDir, 'index.html'),
      '<meta name="release" content="next">',
    );
    await writeServiceWorker(serverOptions.webDir);
    const next = page.locator('meta[name=release]');
    server.faults.inject(
      { status: 503 },
      { on: api.createWriteOff, times: Infinity },
    );
    await page.context().setOffline(false);
    await button(page, 'Back').click();
    await expect(shown(page, /A new version/)).toBeVisible();
    await expect(next).toHaveCount(0);

    await page.context().setOffline(true);
    await button(page, /A new version/).click();
    await expect(next).toHaveCount(1);
    await expect(shown(page, oneWaiting)).toBeVisible();
    server.faults.clear();
    await page.context().setOffline(false);
    await expect(button(page, 'Everything is sent')).toBeVisible();
    const { items } = await server.as(riverside).call(api.writeOffs);
    expect(items).toHaveLength(1);
  },
);
