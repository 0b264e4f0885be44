import type { Page } from '@playwright/test';

import { api } from '@outlet-link/domain';

import {
  editDraft,
  pizza,
  placeOrder,
  pudding,
  setLine,
  submit,
} from '../packages/server/test/ordering';
import { addProducts, button, lineRow } from './support/ordering';
import { expect, expectAccessible, shown, test } from './support/test';

const riverside = 'riverside@example.com';
/** Wednesday 6 January 2027, on the wall clock of the outlet and its DC. */
const at = (time: string) => `2027-01-06T${time}+01:00`;
const dayMs = 86_400_000;

test.use({ serverOptions: { now: at('13:42:00') } });

const ordersOn = async server =>
  (await server.as(riverside).call(api.orders)).items;
const draftLines = async server =>
  (await server.as(riverside).call(api.drafts)).items
    .flatMap(draft => draft.lines)
    .map(line => `${line.qty} ${line.unit} ${line.sku}`);
const dialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog', { name });

async function colleagueOf(server) {
  await server.addAccount('sam@example.com', 'outlet', '001');
  return server.as('sam@example.com');
}

async function openDraft(page: Page) {
  await button(page, /^Frozen.*not submitted/).click();
  await expect(lineRow(page, pizza)).toBeVisible();
}

const phones = [
  { name: '', timezoneId: 'Europe/Berlin', clockErrorMs: 0 },
  {
    name: ', with the phone in Auckland and its clock a day ahead',
    timezoneId: 'Pacific/Auckland',
    clockErrorMs: dayMs,
  },
];

for (const { name, timezoneId, clockErrorMs } of phones) {
  async function phoneAt(time: string, server, phoneOf): Promise<Page> {
    server.clock.set(at(time));
    const page = await phoneOf(riverside, { timezoneId });
    await page.clock.install({ time: Date.parse(at(time)) + clockErrorMs });
    await page.reload();
    return page;
  }

  test(`Acceptance checks 2, 3 and 5: quantity validation, an order before the cut-off, and its cancellation${name}`, async ({
    server,
    phoneOf,
  }) => {
    const page = await phoneAt('13:59:00', server, phoneOf);
    await expect(
      button(page, /^Frozen.*For Thu 7 Jan, AM.*1 min/),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, 'New order').click();
    await button(page, /^Frozen/).click();
    await page.getByRole('radio', { name: 'Meals' }).click();
    await page.getByRole('radio', { name: 'Pizza' }).click();
    await expect(button(page, /Crème brûlée/)).toBeHidden();
    await expectAccessible(page);
    await button(page, /Margherita pizza/).click();

    const quantity = page.getByRole('textbox', { name: 'Quantity' });
    const error = shown(page, 'Enter 1 to 50 cartons');
    for (const refused of ['0', '60']) {
      await quantity.fill('2');
      await expect(error).toBeHidden();
      await quantity.fill(refused);
      await expect(error).toBeVisible();
      await expect(button(page, 'Add to order')).toBeDisabled();
    }
    await expectAccessible(page);
    await quantity.fill('5');
    await expect(shown(page, '5 × 2 × 6 = 60 pieces')).toBeVisible();
    await button(page, 'Add to order').click();
    await expect(button(page, /Margherita pizza.*5 cartons/)).toBeVisible();

    await button(page, 'Review draft · 1 line').click();
    await expect(shown(page, 'Cut-off 14:00 today')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Submit order').click();
    await expect(dialog(page, 'Submit the Frozen order?')).toContainText(
      'Thursday 7 January, AM',
    );
    await button(page, 'Submit for Thursday').click();
    await expect(shown(page, /^Order OR-\d+ submitted$/)).toBeVisible();
    const [{ id, ...order }] = await ordersOn(server);
    expect(order).toMatchObject({
      deliveryDate: '2027-01-07',
      totalPieces: 60,
    });
    await expect(
      shown(page, 'Today 13:59 · Riverside Buyer').last(),
    ).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Cancel order').click();
    await dialog(page, `Cancel ${order.number}?`)
      .getByRole('button', { name: 'Cancel order' })
      .click();
    await expect(shown(page, `${order.number} cancelled`)).toBeVisible();
    await expect(button(page, 'Cancel order')).toBeHidden();
    const { events } = await server
      .as(riverside)
      .call(api.order, { params: { id } });
    expect(events.map(event => event.status)).toEqual([
      'submitted',
      'cancelled',
    ]);
  });

  test(`Acceptance checks 5 and 4: Cancel goes at the cut-off, and a later order is for the day after${name}`, async ({
    server,
    phoneOf,
  }) => {
    const buyer = server.as(riverside);
    const { number } = await placeOrder(buyer, [
      await setLine(server, pizza, 2),
    ]);
    const page = await phoneAt('13:59:00', server, phoneOf);
    await button(page, /^Orders/).click();
    await expectAccessible(page);
    await button(page, new RegExp(number)).click();
    await expect(
      shown(page, 'You can cancel until 14:00 today.'),
    ).toBeVisible();

    // With no connection, only the phone's own reckoning can take the button away.
    await page.context().setOffline(true);
    await page.clock.fastForward(120_000);
    await expect(button(page, 'Cancel order')).toBeHidden();
    server.clock.set(at('14:01:00'));
    await page.context().setOffline(false);

    await button(page, 'Order again').click();
    await expect(dialog(page, 'Add 1 line to the Frozen draft?')).toContainText(
      `${number} is still to be delivered`,
    );
    await button(page, 'Add to draft').click();
    await expect(shown(page, 'Cut-off 14:00 tomorrow')).toBeVisible();
    await button(page, 'Submit order').click();
    await expect(dialog(page, 'Submit the Frozen order?')).toContainText(
      'Friday 8 January, AM',
    );
    await button(page, 'Submit for Friday').click();
    await expect(shown(page, /^Order OR-\d+ submitted$/)).toBeVisible();
    expect((await ordersOn(server))[0]).toMatchObject({
      deliveryDate: '2027-01-08',
      totalPieces: 24,
    });
  });
}

test('150 usual items take two key presses each, and the server holds exactly those lines', async ({
  server,
  phoneOf,
}) => {
  const ids = await addProducts(server, 150);
  await placeOrder(
    server.as(riverside),
    ids.map(productId => ({ productId, unit: 'carton', qty: 4 })),
  );
  server.clock.advance(1_000);
  const inSheetOrder = await server.sql<{ sku: string }>(
    `select sku from products p join categories shelf on shelf.id = category_id
     join categories aisle on aisle.id = shelf.parent_id
     where sku like 'P-%' order by aisle.sort, shelf.sort, lower(p.name) collate "C"`,
  );
  const wanted = inSheetOrder.map(({ sku }, index) => ({
    sku,
    qty: (index % 9) + 1,
  }));

  const page = await phoneOf(riverside);
  await button(page, /^Frozen/).click();
  await expect(lineRow(page, wanted[0].sku)).toContainText(
    'Last 4 · 4 on order',
  );
  await lineRow(page, wanted[0].sku).click();
  await expectAccessible(page);
  const keypad = page.getByRole('group', { name: 'Keypad' });
  const tap = (name: string) =>
    keypad.getByRole('button', { name, exact: true }).click();
  for (const [index, { sku, qty }] of wanted.entries()) {
    if (index % 25 === 0)
      await expect(lineRow(page, sku)).toBeInViewport({ ratio: 0.9 });
    // The keypad and a hardware keyboard, by turns.
    if (index % 10 === 0) {
      await tap(String(qty));
      await tap('Next');
    } else await page.keyboard.type(`${qty}\n`);
  }

  await button(page, 'Review draft · 150 lines').click();
  await button(page, 'Submit order').click();
  await button(page, 'Submit for Thursday').click();
  await expect(shown(page, /^Order OR-\d+ submitted$/)).toBeVisible();
  const [{ id }] = await ordersOn(server);
  const { lines } = await server
    .as(riverside)
    .call(api.order, { params: { id } });
  expect(lines.map(({ sku, qty }) => ({ sku, qty }))).toEqual(wanted);
});

test('the catalogue grows as it is scrolled, and a search starts it again from the top', async ({
  server,
  phoneOf,
}) => {
  await addProducts(server, 70);
  await server.sql(
    `update products set name = 'Item ' || lpad(substr(sku, 3), 2, '0') where sku like 'P-%'`,
  );
  const page = await phoneOf(riverside);
  await button(page, 'New order').click();
  await button(page, /^Frozen/).click();
  const searchBox = page.getByRole('searchbox').filter({ visible: true });
  await searchBox.pressSequentially('item');
  await button(page, /^Item 01/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(button(page, /^Item 70/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await searchBox.pressSequentially(' 07');
  await expect(button(page, /^Item 07/)).toBeInViewport();
  await button(page, 'Search all lines').click();
  await expect(searchBox).toHaveValue('item 07');
  await button(page, 'Clear search').click();
  await expect(searchBox).toHaveValue('');
  await expect(button(page, /^Eggs/)).toBeVisible();
});

test('a slow drag turns a product’s photos, and an upward swipe on them scrolls the page', async ({
  server,
  phoneOf,
}) => {
  await server.sql(
    `update products set photo_paths = '{/media/front.jpg,/media/back.jpg}'`,
  );
  const page = await phoneOf(riverside);
  await button(page, 'New order').click();
  await button(page, /^Frozen/).click();
  await button(page, /Margherita pizza/).click();
  const photo = (name: string) => page.getByRole('img', { name });
  await photo('Photo 1 of 2').hover({ position: { x: 340, y: 80 } });
  await page.mouse.down();
  await page.mouse.move(60, 160, { steps: 12 });
  // The finger rests before it lifts, so the drag has no speed.
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(photo('Photo 2 of 2')).toBeInViewport({ ratio: 0.99 });

  await page.setViewportSize({ width: 390, height: 500 });
  await expect(photo('Photo 2 of 2')).toBeInViewport({ ratio: 0.99 });
  const touch = await page.context().newCDPSession(page);
  for (const y of [220, 190, 160, 130, 100, 70]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: y === 220 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 195, y }],
    });
  }
  await expect(photo('Photo 2 of 2')).not.toBeInViewport({ ratio: 0.9 });
});

test('what is typed is checked, and saved on leaving the row, the screen or the app', async ({
  server,
  phoneOf,
}) => {
  await placeOrder(server.as(riverside), [
    await setLine(server, pizza, 5),
    await setLine(server, pudding, 2),
  ]);
  server.clock.advance(1_000);
  const page = await phoneOf(riverside);
  await button(page, /^Frozen/).click();
  await lineRow(page, pizza).click();
  await page.keyboard.type('4\n');

  // The 5 was meant for the next row.
  await lineRow(page, pizza).click();
  await page.keyboard.type('0');
  await button(page, 'Next').click({ force: true });
  await page.keyboard.type('5\n');
  await expect(lineRow(page, pizza)).toContainText('Erase it to go on');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('60');
  await expect(lineRow(page, pizza)).toContainText('Enter 1 to 50 cartons');
  await expect(button(page, 'Next')).toBeDisabled();
  await lineRow(page, pudding).click();
  // The message slides up to rest clear of the keys.
  const keys = await page.getByRole('group', { name: 'Keypad' }).boundingBox();
  await expect
    .poll(async () => {
      const toast = await shown(page, /stays at 4 cartons/).boundingBox();
      return toast.y + toast.height;
    })
    .toBeLessThan(keys.y);

  await page.keyboard.type('20\n');
  await expect(dialog(page, '20 cartons; usually 2')).toBeVisible();
  await button(page, 'Change it').click();
  await page.keyboard.type('u3');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document['visibilityState' as never];
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect
    .poll(() => draftLines(server))
    .toEqual([`4 carton ${pizza}`, `3 pack ${pudding}`]);

  await lineRow(page, pizza).click();
  await page.keyboard.type('7');
  await button(page, 'Back').click();
  await openDraft(page);
  await expect(lineRow(page, pizza)).toContainText('7 × 2 × 6 = 84 pieces');

  await lineRow(page, pudding).click();
  await button(page, 'Remove').click();
  await expect(shown(page, '1 line · 84 pieces')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '2 lines · 108 pieces')).toBeVisible();

  await button(page, 'Scan a barcode').click();
  await page.getByRole('textbox', { name: 'Barcode' }).fill('095212345674');
  await page.keyboard.press('Enter');
  await expect(shown(page, /is ordered from Grocery/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Barcode' }).fill('9521234000013');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Done')).toBeVisible();
  await page.keyboard.type('8\n');
  await expect(shown(page, '2 lines · 120 pieces')).toBeVisible();

  // A handheld scanner: the search box is ready for each code without a tap.
  const searchBox = page.getByRole('searchbox');
  await searchBox.focus();
  await page.keyboard.type('9521234000013\n');
  await expect(button(page, 'Done')).toBeVisible();
  await page.keyboard.type('9\n');
  await expect(shown(page, '2 lines · 132 pieces')).toBeVisible();
  await expect(searchBox).toBeFocused();

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await button(page, /^Drafts/).click();
  await expect(
    shown(page, 'No drafts – start from the catalogue'),
  ).toBeVisible();
  expect(await draftLines(server)).toEqual([]);
});

test('a submit is held up by a colleague, by the catalogue and by the cut-off, and says why each time', async ({
  server,
  phoneOf,
}) => {
  const sam = await colleagueOf(server);
  await editDraft(sam, [await setLine(server, pizza, 5)]);
  const page = await phoneOf(riverside);
  await openDraft(page);
  await expect(lineRow(page, pizza)).toContainText('by Sam');

  // One's own edit is no change to review, even if Submit comes before it is stored.
  await lineRow(page, pizza).click();
  await page.keyboard.type('4\n');
  await button(page, 'Submit order').dispatchEvent('click');
  await expect(dialog(page, 'Submit the Frozen order?')).toContainText(
    '48 pieces',
  );
  await button(page, 'Keep as draft').click();
  await lineRow(page, pizza).click();
  await page.keyboard.type('5\n');

  await button(page, 'Submit order').click();
  await expect(button(page, 'Submit for Thursday')).toBeVisible();
  await editDraft(sam, [await setLine(server, pudding, 2)]);
  await button(page, 'Submit for Thursday').click();
  await expect(shown(page, /This draft changed/)).toBeVisible();
  await expect(lineRow(page, pudding)).toBeVisible();

  await server.sql(`update products set packs_per_carton = 4 where sku = $1`, [
    pizza,
  ]);
  await server.sql(`update products set active = false where sku = $1`, [
    pudding,
  ]);
  await button(page, 'Submit order').click();
  await expect(
    shown(page, '2 lines cannot be ordered as they are'),
  ).toBeVisible();
  await expect(lineRow(page, pizza)).toContainText(
    'now 5 × 4 × 6 = 120 pieces, was 60 pieces',
  );
  await expect(lineRow(page, pudding)).toContainText('No longer available');
  await expectAccessible(page);
  await button(page, 'Accept new size').click();
  await expect(button(page, 'Accept new size')).toBeHidden();
  await button(page, 'Remove').click();
  await expect(shown(page, '1 line · 120 pieces')).toBeVisible();

  await button(page, 'Submit order').click();
  await expect(button(page, 'Submit for Thursday')).toBeVisible();
  server.clock.set(at('14:00:00'));
  await button(page, 'Submit for Thursday').click();
  await expect(dialog(page, 'The 14:00 cut-off has passed')).toContainText(
    'Friday 8 January, AM',
  );
  await expectAccessible(page);
  expect(await ordersOn(server)).toEqual([]);
  await button(page, 'Submit for Friday').click();
  await expect(shown(page, /^Order OR-\d+ submitted$/)).toBeVisible();
  expect(await ordersOn(server)).toMatchObject([
    { deliveryDate: '2027-01-08', totalPieces: 120 },
  ]);
});

test('offline nothing is submitted; late edits wait for Add or Drop; a submit whose reply is lost shows as submitted', async ({
  server,
  phoneOf,
}) => {
  const sam = await colleagueOf(server);
  const draft = await editDraft(sam, [
    await setLine(server, pizza, 5),
    await setLine(server, pudding, 2),
  ]);
  const page = await phoneOf(riverside);
  await openDraft(page);

  await page.context().setOffline(true);
  await lineRow(page, pizza).click();
  await page.keyboard.type('6\n3\n');
  await expect(shown(page, '2 lines · 144 pieces')).toBeVisible();
  await button(page, 'Submit order').click();
  await expect(dialog(page, 'This order is not submitted')).toContainText(
    /1\d min left to submit it for Thursday 7 January, AM/,
  );
  await button(page, 'Keep as draft').click();

  const { number } = await submit(sam, draft);
  await page.context().setOffline(false);
  await expect(
    shown(page, `2 changes of yours came after ${number} was submitted`),
  ).toBeVisible();
  await expect(
    shown(page, `Sam submitted this draft as ${number}.`).first(),
  ).toBeVisible();
  await button(page, 'Got it').click();
  await expect(lineRow(page, pizza)).toContainText(
    `Already in ${number}. Order 6 cartons more?`,
  );
  await button(page, 'Add').first().click();
  await expect(button(page, 'Drop')).toHaveCount(1);
  await button(page, 'Drop').click();
  await expect(shown(page, '1 line · 72 pieces')).toBeVisible();

  await button(page, 'Submit order').click();
  const lostReply = server.faults.inject('drop-reply', { on: api.submitOrder });
  server.faults.inject('drop-request', {
    when: () => lostReply.hits > 0,
    times: Infinity,
  });
  await button(page, 'Submit for Thursday').click();
  await expect(shown(page, 'Submit not confirmed')).toBeVisible();
  server.clock.set(at('14:01:00'));
  server.faults.clear();
  await expect(shown(page, /^Order OR-\d+ submitted$/)).toBeVisible();
  await expect(shown(page, 'Thursday 7 January, AM')).toBeVisible();
  expect(
    (await ordersOn(server)).map(order => order.totalPieces).sort(),
  ).toEqual([108, 72]);
});

test('orders are filtered, come in pages, and follow the DC', async ({
  server,
  phoneOf,
}) => {
  const buyer = server.as(riverside);
  const eggs = await placeOrder(
    buyer,
    [await setLine(server, 'EG-3001', 1)],
    'eggs',
  );
  const line = await setLine(server, pizza, 1);
  let newest;
  for (let count = 0; count < 55; count++) {
    server.clock.advance(1_000);
    newest = await placeOrder(buyer, [line]);
  }
  const page = await phoneOf(riverside);
  await page.clock.install();
  await page.reload();
  await button(page, /^Orders/).click();
  const rowOf = order => button(page, new RegExp(order.number));
  await rowOf(newest).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(rowOf(eggs)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await button(page, /^Filters/).click();
  await page.getByRole('combobox', { name: 'Type' }).selectOption('frozen');
  await page
    .getByRole('combobox', { name: 'Delivery date' })
    .selectOption('tomorrow');
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'Accepted' }).click();
  await expect(shown(page, 'No orders match these filters')).toBeVisible();

  await server.backOffice.call(api.moveOrder, {
    params: { id: newest.id },
    body: { status: 'accepted' },
  });
  // The next poll is timed only once the one under way has ended.
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(rowOf(newest)).toContainText('Accepted', { timeout: 8_000 });
  }).toPass();
});
