import type { Page } from '@playwright/test';

import { printedCode } from '@outlet-link/domain';

import { readyOffline } from './support/browser';
import { barcodeOf, FakeCamera, printLabels } from './support/camera';
import {
  onServer,
  palletsOf,
  planDelivery,
  planLarge,
} from './support/deliveries';
import { addProducts, button } from './support/ordering';
import {
  expect,
  expectAccessible,
  openFromMenu,
  shown,
  test,
} from './support/test';

const buyer = 'riverside@example.com';
const withCamera = { permissions: ['camera'] };
const camera = new FakeCamera();

test.use({
  launchOptions: camera.launchOptions,
  // 05:30 in Berlin.
  serverOptions: { now: '2027-01-06T04:30:00Z' },
});
test.beforeEach(() => camera.lookAway());

const tap = (page: Page, name: string | RegExp) => button(page, name).click();

const see = (page: Page, text: string | RegExp) =>
  expect(shown(page, text).first()).toBeVisible();

async function typeCode(page: Page, code: string) {
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

async function openReceiving(page: Page) {
  await openFromMenu(page, 'Receiving');
  await see(page, 'All deliveries are on this phone');
}

async function loseSignal(page: Page) {
  await readyOffline(page);
  await page.context().setOffline(true);
  await see(page, /^Offline/);
}

async function restart(page: Page) {
  await page.reload();
  await openReceiving(page);
}

async function regainSignal(page: Page) {
  await see(page, 'Offline – 1 item waiting');
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
}

for (const offline of [false, true]) {
  const how = offline ? ', offline and through a reload' : '';

  test(`Acceptance check 6: a scanned delivery is received with a shortage, once${how}`, async ({
    server,
    phoneOf,
  }) => {
    const delivery = await planDelivery(server, buyer);
    const labels = await printLabels(server, delivery);
    const page = await phoneOf(buyer, withCamera);
    await openReceiving(page);
    await expect(page.getByRole('tab', { selected: true })).toHaveText(
      'AM · 1',
    );
    await expectAccessible(page);
    if (offline) {
      await loseSignal(page);
      await restart(page);
    }

    await tap(page, 'Scan');
    await camera.pointAt(labels.note());
    await see(page, '4 of 4 packs · ordered 4');
    camera.lookAway();
    await tap(page, /^Margherita pizza/);
    await page.getByRole('textbox', { name: 'Short' }).fill('6');
    await tap(page, 'Confirm receipt');
    await see(page, 'More than was expected');
    await page.getByRole('textbox', { name: 'Short' }).fill('2');
    await see(page, '2 short');
    await expectAccessible(page);
    if (offline) {
      await restart(page);
      await tap(page, /Checking lines/);
      await see(page, 'Expected 5 cartons · received 3');
    }
    await tap(page, 'Confirm receipt');
    await expect(page.getByRole('dialog')).toContainText('2 cartons short');
    await tap(page, 'Confirm');
    await see(page, 'Received by Riverside Buyer');
    await expectAccessible(page);

    await tap(page, 'Back');
    await tap(page, 'Scan');
    await camera.pointAt(labels.note());
    await tap(page, /Already received/);
    await see(page, 'Expected 5 cartons · received 3');
    if (offline) await regainSignal(page);
    await see(page, /^RC-\d+/);
    expect(await onServer(server, delivery)).toMatchObject({
      status: 'delivered',
      counts: [
        [36, 0],
        [32, 0],
      ],
    });
  });

  test(`Acceptance check 7: an unknown pallet is flagged and an unscanned one becomes missing${how}`, async ({
    server,
    phoneOf,
  }) => {
    const delivery = await planDelivery(server, buyer, {
      pallets: palletsOf(3),
    });
    const labels = await printLabels(server, delivery);
    const stray = await planDelivery(server, buyer, {
      pallets: [{ qrCode: 'WH-77120' }],
    });
    const strayLabel = (await printLabels(server, stray)).pallet(1);
    await server.sql('update deliveries set voided = true where id = $1', [
      stray.id,
    ]);
    await server.sql('delete from scan_codes where delivery_id = $1', [
      stray.id,
    ]);
    const page = await phoneOf(buyer, withCamera);
    await openReceiving(page);
    if (offline) await loseSignal(page);

    await tap(page, 'Scan');
    await camera.pointAt(labels.pallet(1));
    await see(page, 'Pallet 1 received');
    await camera.pointAt(strayLabel);
    await see(
      page,
      offline ? "Can't check this code offline" : 'Unknown pallet',
    );
    camera.lookAway();
    if (offline) {
      await restart(page);
      await tap(page, /1 of 3 pallets/);
    }
    await camera.pointAt(labels.pallet(2));
    await see(page, '2 of 3');
    await see(page, 'WH-77120');
    await expectAccessible(page);

    await tap(page, 'Check lines');
    await tap(page, 'Confirm receipt');
    await expect(page.getByRole('dialog')).toContainText(
      /1 pallet becomes missing.*check the lines/,
    );
    await tap(page, 'Confirm');
    await see(page, '2 of 3 received');
    if (offline) await regainSignal(page);
    await see(page, /^RC-\d+/);
    expect((await onServer(server, delivery)).pallets).toEqual([
      'received',
      'received',
      'missing',
    ]);
    if (offline) {
      await tap(page, 'Back');
      await see(page, 'Unknown pallet');
    }
  });

  test(`Acceptance check 10: with the camera denied a typed code works, and allowing it needs no restart${how}`, async ({
    server,
    phoneOf,
  }) => {
    const delivery = await planDelivery(server, buyer, {
      pallets: palletsOf(2),
    });
    const labels = await printLabels(server, delivery);
    const page = await phoneOf(buyer, { permissions: [] });
    await openReceiving(page);
    if (offline) await loseSignal(page);

    await tap(page, 'Scan');
    await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
    await typeCode(page, printedCode(delivery.pallets[0].qrCode).toLowerCase());
    await see(page, 'Pallet 1 received');
    await expectAccessible(page);
    if (offline) {
      await restart(page);
      await tap(page, /1 of 2 pallets/);
    }
    await tap(page, 'Check lines');
    await see(page, `1 pallet of ${delivery.number} is not scanned`);
    await tap(page, 'Scan pallets');
    await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
    await tap(page, /^Open Settings/);
    await see(page, 'set Camera to Allow');
    await page.keyboard.press('Escape');

    await page.context().grantPermissions(['camera']);
    await camera.pointAt(labels.pallet(2));
    await see(page, 'All pallets are here');
    await tap(page, 'Check lines');
    await tap(page, 'Confirm receipt');
    if (offline) await regainSignal(page);
    await see(page, /^RC-\d+/);
    expect((await onServer(server, delivery)).pallets).toEqual([
      'received',
      'received',
    ]);
  });
}

test('a faultless delivery of 14 pallets and 300 lines takes 14 scans and 3 taps, and the camera then stops', async ({
  server,
  phoneOf,
}) => {
  const delivery = await planLarge(
    server,
    buyer,
    await addProducts(server, 300),
    14,
  );
  const labels = await printLabels(server, delivery);
  const page = await phoneOf(buyer, withCamera);
  await openReceiving(page);
  const signals = await page.evaluateHandle(() => {
    const given = [];
    navigator.vibrate = pattern => given.push(String(pattern)) > 0;
    return given;
  });

  await tap(page, 'Scan');
  for (let position = 1; position <= 14; position++) {
    await camera.pointAt(labels.pallet(position));
    await see(page, `Pallet ${position} received`);
  }
  const stream = await page
    .locator('video')
    .evaluateHandle(video => video.srcObject);
  await tap(page, 'Check lines');
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  // Neither this list nor the one that it covers draws all its rows.
  await see(page, '4 of 4 cartons');
  expect(await page.getByText(/ \d+ g$/).count()).toBeLessThan(80);
  await tap(page, 'Confirm receipt');

  await see(page, 'Everything arrived as expected');
  await see(page, /^RC-\d+/);
  expect((await onServer(server, delivery)).pallets).toEqual(
    Array(14).fill('received'),
  );
  // Each label was in view for many frames, and gave one signal.
  expect(await signals.jsonValue()).toEqual(Array(14).fill('60'));
});

test('a handheld scanner sorts a mixed truck, and a barcode finds its line', async ({
  server,
  phoneOf,
}) => {
  const plan = (email, pallets) => planDelivery(server, email, { pallets });
  const first = await plan(buyer, [{ qrCode: '395212340000042717' }, {}]);
  const second = await plan(buyer, palletsOf(2));
  const foreign = await plan('hill@example.com', palletsOf(2));
  const page = await phoneOf(buyer, withCamera);
  await openReceiving(page);

  await typeCode(page, 'WH-404');
  await see(page, 'Unknown code');
  await typeCode(page, ']C100395212340000042717');
  await see(page, 'Pallet 1 received');
  // It was read before a delivery was open, and is still flagged.
  await tap(page, 'Dismiss WH-404');
  await typeCode(page, '(00) 3 9521234 000004271 7');
  await see(page, 'Pallet 1 already scanned');
  await typeCode(page, second.pallets[1].qrCode);
  await see(page, `Pallet 2 counted in ${second.number}`);
  await tap(page, 'Undo the last scan');
  await see(page, '0 of 2');
  // The scanner's Enter must not press the button that now has the focus.
  await page.getByRole('button', { name: 'Check lines' }).focus();
  await typeCode(page, first.pallets[1].qrCode);
  await see(page, 'Pallet 2 received');

  // Typed, the code names no outlet, so only the server can tell.
  await typeCode(page, printedCode(foreign.pallets[0].qrCode));
  await expect(shown(page, 'Not for this outlet')).toHaveCount(2);
  await loseSignal(page);
  await typeCode(page, foreign.pallets[1].qrCode);
  await expect(shown(page, 'Not for this outlet')).toHaveCount(3);
  await expect(page.locator('body')).not.toContainText(
    new RegExp(`${foreign.number}|Hill`),
  );

  await tap(page, new RegExp(`^${second.number}`));
  await expect(
    page.getByRole('heading', { name: second.number }),
  ).toBeVisible();
  await see(page, '1 of 2');

  await tap(page, 'Check lines');
  await tap(page, 'Search lines');
  await tap(page, 'Scan a barcode');
  await camera.pointAt(await barcodeOf('095212345674', 'upca'));
  await see(page, /^Spaghetti.* is not on this delivery/);
  await camera.pointAt(await barcodeOf('9521234000013', 'ean13'));
  await expect(page.getByRole('textbox', { name: 'Short' })).toBeVisible();
  await see(page, '000417');
});

test('two phones confirm one delivery: one receipt, and the second keeps its counts', async ({
  server,
  phoneOf,
}) => {
  await server.addAccount('sam@example.com', 'outlet', '001');
  const delivery = await planDelivery(server, buyer);
  const [first, second] = [
    await phoneOf('sam@example.com'),
    await phoneOf(buyer),
  ];
  for (const page of [first, second]) {
    await openReceiving(page);
    await tap(page, new RegExp(`^${delivery.number}`));
  }
  await loseSignal(second);
  await tap(second, 'Search lines');
  await second.getByRole('searchbox').fill('brulee');
  await expect(shown(second, 'Margherita')).toBeHidden();
  await tap(second, /^Crème brûlée/);
  await tap(second, 'Increase Extra');
  await second.getByRole('tab', { name: 'Piece' }).click();
  // Still in the field when Confirm is pressed.
  await second.getByRole('textbox', { name: 'Damaged' }).fill('3');
  await tap(second, 'Confirm receipt');
  await expect(second.getByRole('dialog')).toContainText(
    /really bring more than expected.*3 pieces damaged, 1 pack extra/,
  );
  await tap(second, 'Confirm');
  await tap(first, 'Confirm receipt');
  await see(first, /^RC-\d+/);

  await regainSignal(second);
  await see(second, 'Already received by Sam');
  await see(second, '3 pieces damaged');
  await tap(second, 'View receipt');
  await see(second, 'Everything arrived as expected');
  expect(await server.sql('select id from receipts')).toHaveLength(1);
});
