import { readFile } from 'node:fs/promises';

import { api } from '@outlet-link/domain';

import {
  morning,
  pizza,
  placeOrder,
  setLine,
  spaghetti,
} from '../packages/server/test/ordering';
import {
  addLine,
  button,
  expectTimeline,
  goTo,
  requestReturn,
  submitDraft,
  tap,
  tapInSheet,
} from './support/logistics';
import { expect, expectAccessible, shown, test } from './support/test';

test.use({ serverOptions: { now: morning } });

test('Acceptance check 8: return flow', async ({ phoneOf }) => {
  const outlet = await phoneOf('riverside@example.com');
  await goTo(outlet, 'Returns');
  await expect(shown(outlet, 'No returns yet')).toBeVisible();
  await requestReturn(outlet, pizza, 3);
  await expect(button(outlet, /^Return to DC RT-.*Requested$/)).toBeVisible();

  await tap(outlet, 'New return');
  await tap(outlet, 'Request return');
  await expect(
    shown(outlet, 'Add at least one product to return.'),
  ).toBeVisible();
  await addLine(outlet, spaghetti, 1);
  await outlet.getByRole('radio', { name: /^Outlet return/ }).click();
  await tap(outlet, 'Request return');
  await expect(shown(outlet, /^Choose a reason$/)).toBeVisible();
  await expectAccessible(outlet);
  await tap(outlet, 'Back');
  await outlet.context().setOffline(true);
  await tap(outlet, 'Continue return');
  await outlet
    .getByRole('combobox', { name: 'Reason' })
    .selectOption('expired');
  await tap(outlet, 'Request return');
  await expect(button(outlet, /^Outlet return 1 line.*Waiting$/)).toBeVisible();
  await expect(shown(outlet, 'Offline – 1 item waiting')).toBeVisible();
  await outlet.context().setOffline(false);
  await expect(button(outlet, /^Outlet return RT-.*Requested$/)).toBeVisible();

  await tap(outlet, 'New return');
  await addLine(outlet, pizza, 1);
  await tap(outlet, 'Discard return');
  await tapInSheet(outlet, 'Discard');
  await expect(button(outlet, 'New return')).toBeVisible();

  const manager = await phoneOf('manager@example.com');
  await tap(manager, 'Returns to decide 2');
  await button(manager, /^Riverside Market/)
    .first()
    .click();
  await expect(shown(manager, 'GR-2001 · Expired')).toBeVisible();
  await expect(shown(manager, /^1 piece$/)).toBeVisible();
  await expectAccessible(manager);
  await tap(manager, 'Reject');
  await manager
    .getByRole('textbox', { name: 'Reason' })
    .fill('Write it off instead');
  await tapInSheet(manager, 'Reject');
  await expect(button(manager, /^Riverside Market/)).toHaveCount(1);
  await tap(manager, /^Riverside Market/);
  await tap(manager, 'Approve');
  await expect(shown(manager, 'No returns to decide')).toBeVisible();

  await goTo(outlet, 'Returns');
  await expect(button(outlet, /^Return to DC.*Approved$/)).toBeVisible();
  await expectAccessible(outlet);
  await tap(outlet, /^Outlet return.*Rejected$/);
  await expectTimeline(outlet, [
    /Requested/,
    /Rejected[^]*Write it off instead/,
  ]);
});

test('Acceptance check 11: transfers', async ({ server, phoneOf }) => {
  await server.backOffice.call(api.importTable, {
    params: { kind: 'transfers' },
    upload: await readFile('fixtures/chain/transfers.csv'),
  });
  const sender = await phoneOf('riverside@example.com');
  const receiver = await phoneOf('hill@example.com');

  await goTo(sender, 'Transfers');
  await expect(shown(sender, 'No incoming transfers')).toBeVisible();
  await sender.getByRole('tab', { name: 'Outgoing' }).click();
  await tap(sender, /^To Hill Street TO-0001.*Open$/);
  await goTo(receiver, 'Transfers');
  await receiver.getByRole('tab', { name: 'Outgoing' }).click();
  await expect(shown(receiver, 'No outgoing transfers')).toBeVisible();
  await receiver.getByRole('tab', { name: 'Incoming' }).click();
  await expectAccessible(receiver);
  await tap(receiver, /^From Riverside Market TO-0001/);
  for (const phone of [sender, receiver]) {
    await expect(shown(phone, /^(GR|NF)-\d+ · /)).toHaveText([
      'GR-2001 · 60 pieces',
      'NF-5001 · 12 pieces',
    ]);
    await expect(shown(phone, /^\d (cartons|packs)$/)).toHaveText([
      '3 cartons',
      '2 packs',
    ]);
    await expect(button(phone, 'Plan delivery')).toBeHidden();
  }
  await expectAccessible(receiver);

  const manager = await phoneOf('manager@example.com');
  await goTo(manager, 'Transfers');
  await tap(manager, /^Riverside Market to Hill Street/);
  await tap(manager, 'Plan delivery');
  await manager
    .getByRole('combobox', { name: 'Driver' })
    .selectOption('North Driver');
  await tap(manager, 'Save delivery');
  await expect(button(manager, 'Transfer TO-0001')).toBeVisible();
  const driver = server.as('driver@example.com');
  const [{ id }] = (await driver.call(api.currentDeliveries)).items;
  await driver.call(api.moveDelivery, {
    params: { id },
    body: { status: 'departed' },
  });
  await tap(receiver, 'Back');
  await expect(button(receiver, /TO-0001.*In transit$/)).toBeVisible();
});

test('A manager receives a transfer that is sent to their DC', async ({
  server,
  phoneOf,
}) => {
  const { backOffice } = server;
  await backOffice.call(api.importTable, {
    params: { kind: 'transfers' },
    upload: Buffer.from(
      `number,from,to,sku,unit,qty\nTO-7,001,DC-N,${pizza},carton,2`,
    ),
  });
  const [{ id }] = (await backOffice.call(api.transfers, { query: {} })).items;
  const { pallets } = await backOffice.call(api.planDelivery, {
    body: { toId: id, pallets: [{}] },
  });
  const outbound = await placeOrder(
    server.as('hill@example.com'),
    [await setLine(server, spaghetti, 4)],
    'grocery',
  );
  await backOffice.call(api.planDelivery, {
    body: { orderId: outbound.id, pallets: [{ qrCode: 'WMS-4711' }] },
  });
  const manager = await phoneOf('manager@example.com');
  async function enter(code: string) {
    await manager.getByRole('textbox').fill(code);
    await manager.keyboard.press('Enter');
  }
  await goTo(manager, 'Transfers');
  await tap(manager, /TO-7/);
  await tap(manager, 'Receive');
  await enter('WMS-4711');
  await expect(shown(manager, 'Not for this outlet').first()).toBeVisible();
  await enter(pallets[0].qrCode);
  await tap(manager, 'Check lines');
  await tap(manager, 'Confirm receipt');
  await expect
    .poll(() => backOffice.call(api.transfer, { params: { id } }))
    .toMatchObject({ status: 'received' });
});

test('A Van Sales order mixes lines, and is listed as a purchase order and in Orders', async ({
  phoneOf,
}) => {
  const outlet = await phoneOf('riverside@example.com');
  await tap(outlet, 'Van Sales');
  await expect(shown(outlet, 'No purchase orders yet')).toBeVisible();
  await tap(outlet, 'New Van Sales order');
  await addLine(outlet, pizza, 2);
  await addLine(outlet, spaghetti, 3);
  await submitDraft(outlet, '2 lines · 84 pieces');

  const listed = /^OR-\d+ · Van Sales For Thu 7 Jan, AM · 2 lines Submitted$/;
  await goTo(outlet, 'Orders');
  await expect(button(outlet, listed)).toBeVisible();
  await goTo(outlet, 'Van Sales');
  await expectAccessible(outlet);
  await tap(outlet, listed);
  await expect(shown(outlet, '2 lines · 84 pieces')).toBeVisible();
  await expectTimeline(outlet, [
    /Draft/,
    /Submitted\s+Today 10:00 · Riverside Buyer/,
  ]);
});
