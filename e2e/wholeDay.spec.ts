import { readFile } from 'node:fs/promises';

import {
  addLine,
  button,
  expectFigures,
  expectTimeline,
  goHome,
  goTo,
  requestReturn,
  submitDraft,
  tap,
  tapInSheet,
} from './support/logistics';
import { expect, expectAccessible, shown, test } from './support/test';

// Wednesday, an hour before Frozen's cut-off in Berlin.
test.use({ serverOptions: { now: '2027-01-06T12:00:00Z' } });

const pizza = '000417';

test('A whole day, from an order to a completed return, with three accounts', async ({
  server,
  phoneOf,
}) => {
  test.slow();
  const outlet = await phoneOf('riverside@example.com');
  const manager = await phoneOf('manager@example.com');
  const driver = await phoneOf('driver@example.com');
  const orderSteps = [/Draft/, /Submitted\s+\w+ 13:00 · Riverside Buyer/];
  const returnSteps = [/Requested\s+Today 06:30 · Riverside Buyer/];
  let palletCode = '';

  async function expectOrderAt(...steps: RegExp[]) {
    orderSteps.push(...steps);
    await goTo(outlet, 'Orders');
    await tap(outlet, /^OR-/);
    await expectTimeline(outlet, orderSteps);
  }

  async function expectReturnAt(...steps: RegExp[]) {
    returnSteps.push(...steps);
    await goTo(outlet, 'Returns');
    await tap(outlet, /^Return to DC/);
    await expectTimeline(outlet, returnSteps);
  }

  await test.step('the outlet orders', async () => {
    await expectFigures(manager, [0, 0, 0, 0]);
    await expect(shown(manager, 'No orders submitted today')).toBeVisible();
    await tap(outlet, /^Frozen/);
    await addLine(outlet, pizza, 5);
    await tap(outlet, /^Review draft/);
    await submitDraft(outlet, '1 line · 60 pieces');
    await expectOrderAt();
    await expectFigures(manager, [1, 0, 0, 0]);
    await expect(
      manager.getByRole('img', { name: /Frozen: 1 before cut-off · 0 after/ }),
    ).toBeVisible();
    await expectAccessible(manager);
  });

  await test.step('the manager accepts after the cut-off, and picks', async () => {
    await tap(manager, /^Orders to accept/);
    await tap(manager, 'Accept all past cut-off');
    await expect(
      shown(manager, 'No order has passed its cut-off yet'),
    ).toBeVisible();
    await expectAccessible(manager);
    server.clock.set('2027-01-06T13:05:00Z');
    await tap(manager, 'Accept all past cut-off');
    await expect(shown(manager, 'No orders to accept')).toBeVisible();
    await expectOrderAt(/Accepted\s+\w+ 14:05 · North Manager/);
    await expectFigures(manager, [0, 0, 0, 0]);

    await goTo(manager, 'Incoming orders');
    await manager.getByRole('tab', { name: 'To plan' }).click();
    await tap(manager, /^Riverside Market/);
    await tap(manager, 'Start picking');
    await expect(button(manager, 'Start picking')).toBeHidden();
    await expectOrderAt(/Picking\s+\w+ 14:05 · North Manager/);
    await expectAccessible(manager);
  });

  await test.step('the manager plans the delivery and prints its labels', async () => {
    await tap(manager, 'Plan delivery');
    await tap(manager, 'Save delivery');
    await expect(shown(manager, 'Choose a driver')).toBeVisible();
    await manager
      .getByRole('combobox', { name: 'Driver' })
      .selectOption('North Driver');
    await expectAccessible(manager);
    await tap(manager, 'Save delivery');
    await expectTimeline(manager, [/Planned\s+Today 14:05 · North Manager/]);
    await expectAccessible(manager);

    const download = manager.waitForEvent('download');
    await tap(manager, 'Note and labels');
    await tapInSheet(manager, 'A4 sheets');
    const file = await download;
    expect(file.suggestedFilename()).toMatch(/^DL-\d+\.pdf$/);
    expect(await readFile(await file.path(), 'latin1')).toMatch(/^%PDF/);
    await expectOrderAt();
  });

  await test.step('the driver departs next morning', async () => {
    server.clock.set('2027-01-07T05:00:00Z');
    await driver.reload();
    await tap(driver, /Riverside Market 1 delivery · 1 pallet Planned/);
    palletCode = await shown(driver, /^\w{4}-\w{4}$/).innerText();
    await tap(driver, 'Mark departed');
    await expect(button(driver, 'Mark delivered')).toBeVisible();
    await expect(shown(driver, /^Waiting$/)).toBeHidden();
    await expectOrderAt(/Dispatched\s+Today 06:00 · North Driver/);
    await expectFigures(manager, [0, 0, 0, 0]);
    await expect(shown(manager, 'No orders submitted today')).toBeVisible();
  });

  await test.step('the outlet receives it, two cartons short', async () => {
    server.clock.set('2027-01-07T05:30:00Z');
    await goTo(outlet, 'Receiving');
    await tap(outlet, 'Scan');
    await outlet.getByRole('textbox', { name: 'Code' }).fill(palletCode);
    await outlet.keyboard.press('Enter');
    await expect(shown(outlet, 'Pallet 1 received')).toBeVisible();
    await tap(outlet, 'Check lines');
    await tap(outlet, /^Margherita/);
    await outlet.getByRole('textbox', { name: 'Short' }).fill('2');
    await tap(outlet, 'Confirm receipt');
    await tapInSheet(outlet, 'Confirm');
    await expect(shown(outlet, /^RC-\d+/)).toBeVisible();
    await expectOrderAt(/Delivered\s+Today 06:30 · Riverside Buyer/);

    await goTo(manager, 'Receipts');
    await expectAccessible(manager);
    await tap(manager, /^Riverside Market.*1 line differs/);
    await expect(shown(manager, /2 (cartons )?short/)).toBeVisible();
  });

  await test.step('the outlet returns a damaged part, and the manager approves', async () => {
    await goTo(outlet, 'Returns');
    await requestReturn(outlet, pizza, 3);
    await expect(button(outlet, /RT-\d+.*Requested/)).toBeVisible();
    await expectReturnAt();
    await expectFigures(manager, [0, 1, 0, 0]);
    await tap(manager, /^Riverside Market RT-/);
    await tap(manager, 'Approve');
    await expect(
      button(manager, 'Returns awaiting collection 1'),
    ).toBeVisible();
    await expectFigures(manager, [0, 0, 1, 0]);
    await expectReturnAt(/Approved\s+Today 06:30 · North Manager/);
  });

  await test.step('the driver collects it, and the manager completes it', async () => {
    await goHome(driver);
    await tap(driver, /1 return to collect Delivered/);
    await tap(driver, /^Return to DC/);
    await tap(driver, 'Mark collected');
    await expect(button(driver, /^Return to DC.*Collected$/)).toBeVisible();
    await expectReturnAt(/Collected\s+Today 06:30 · North Driver/);
    await expectFigures(manager, [0, 0, 0, 1]);

    await tap(manager, /^Returns to complete/);
    await tap(manager, /^Riverside Market RT-/);
    await tap(manager, 'Complete return');
    await expect(shown(manager, 'No returns to complete')).toBeVisible();
    await expectReturnAt(/Completed\s+Today 06:30 · North Manager/);
    await expectFigures(manager, [0, 0, 0, 0]);
  });
});
