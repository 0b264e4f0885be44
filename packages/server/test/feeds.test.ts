import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { recordEvents } from '../src/features/events/events';
import { idsOf, piecesOfLines, useChain } from './logistics';
import {
  discardDrafts,
  editDraft,
  pizza,
  refusalOf,
  setLine,
} from './ordering';

const chain = useChain();

/** A warehouse system that starts from now. Each call gives what is new since the last. */
async function follow(
  feed: typeof api.orderFeed | typeof api.receiptFeed,
  limit = 2,
) {
  let cursor: string | undefined;
  async function catchUp() {
    const items = [];
    for (let isBehind = true; isBehind;) {
      const page = await chain.server.warehouse.call(feed, {
        query: { cursor, limit },
      });
      items.push(...page.items);
      cursor = page.cursor;
      isBehind = page.next !== null;
    }
    return { items };
  }
  await catchUp();
  return catchUp;
}

const announce = (db, orders) =>
  recordEvents(
    db,
    'order',
    orders.map(({ id }) => ({ docId: id, status: 'submitted' })),
    { profileId: null, name: 'Test' },
    chain.server.clock.now(),
  );

test('orders come with their lines when submitted and when cancelled; drafts never', async () => {
  const catchUp = await follow(api.orderFeed);
  const orders = [
    await chain.order(),
    await chain.order(chain.hill),
    await chain.order(),
  ];
  const { items } = await catchUp();
  expect(items).toEqual(orders);
  expect(piecesOfLines(items[0])).toEqual([60, 32]);

  await editDraft(chain.outlet, [await setLine(chain.server, pizza, 1)]);
  await discardDrafts(chain.outlet);
  await chain.plan({ orderId: orders[0].id });
  await chain.outlet.call(api.cancelOrder, { params: { id: orders[2].id } });
  expect((await catchUp()).items).toMatchObject([
    { id: orders[2].id, status: 'cancelled' },
  ]);
  expect((await catchUp()).items).toEqual([]);
});

test('a receipt made days ago offline still comes after the cursor', async () => {
  const catchUp = await follow(api.receiptFeed);
  for (const at of ['2027-01-06T09:00:00Z', '2027-01-01T09:00:00Z']) {
    const { body } = await chain.receive(await chain.plan({ pallets: [{}] }), {
      at,
    });
    expect((await catchUp()).items).toEqual([body]);
  }
});

// The embedded database runs one transaction at a time, so none can commit late there.
test.runIf(process.env.TEST_DATABASE_URL)(
  'a transaction that commits after a later one was read is not missed',
  async () => {
    const slow = await chain.order();
    const catchUp = await follow(api.orderFeed);
    await chain.server.services.db.transaction(async tx => {
      await announce(tx, [slow]);
      const quick = await chain.order(chain.hill);
      expect(idsOf(await catchUp())).toEqual([quick.id]);
    });
    expect(idsOf(await catchUp())).toEqual([slow.id]);
  },
);

test('two readers during a rush each get every order once, in the same order', async () => {
  const readers = [await follow(api.orderFeed), await follow(api.orderFeed, 3)];
  const placed = [];
  let isOver = false;
  const reading = readers.map(async catchUp => {
    const seen = [];
    while (!isOver) seen.push(...idsOf(await catchUp()));
    return [...seen, ...idsOf(await catchUp())];
  });
  await Promise.all(
    [chain.outlet, chain.hill].map(async outlet => {
      for (let count = 0; count < 8; count++)
        placed.push((await chain.order(outlet)).id);
    }),
  ).finally(() => (isOver = true));
  const [first, second] = await Promise.all(reading);
  expect(first).toEqual(second);
  expect(first.toSorted()).toEqual(placed.toSorted());
});

test('a long backlog is read to its end', async () => {
  const catchUp = await follow(api.orderFeed, 100);
  await announce(
    chain.server.services.db,
    Array(1_099).fill(await chain.order()),
  );
  const last = await chain.order();
  expect(idsOf(await catchUp()).at(-1)).toBe(last.id);
});

test('a cursor that a restore has overtaken is refused, not followed', async () => {
  await chain.receive(await chain.plan());
  const read = (cursor?) =>
    chain.server.warehouse.send(api.receiptFeed, { query: { cursor } });
  const { cursor, items } = (await read()).body;
  await chain.server.sql('delete from status_events where doc_id = $1', [
    items.at(-1).id,
  ]);
  await chain.receive(await chain.plan());
  await read();
  expect(refusalOf(await read(cursor))).toBe('409 feed_reset');
  expect(refusalOf(await read('nonsense'))).toBe('422 invalid_request');
});

test("the manual's examples work", async () => {
  const manual = await readFile(
    new URL('../../../docs/warehouse.md', import.meta.url),
    'utf8',
  );
  const example = language =>
    new RegExp(`\`\`\`${language}\\n([^]*?)\`\`\``).exec(manual)[1];
  const { url, warehouse, warehouseKey, services } = chain.server;
  const folder = services.settings.dataDir;
  await writeFile(join(folder, 'follow.mjs'), example('js'));
  const run = async feed =>
    (
      await promisify(execFile)(process.execPath, ['follow.mjs', feed], {
        cwd: folder,
        env: { SERVER_URL: url, WAREHOUSE_KEY: warehouseKey },
      })
    ).stdout;

  await run('orders');
  const order = await chain.order();
  expect(await run('orders')).toBe(`${order.number}\n`);
  expect(
    JSON.parse(
      await readFile(join(folder, 'orders', `${order.id}.json`), 'utf8'),
    ),
  ).toEqual(order);

  const plan = example('json')
    .replace('ORDER_ID', order.id)
    .replace('DRIVER_ID', await chain.server.idOf('driver@example.com'))
    .replaceAll('PRODUCT_ID', order.lines[0].productId);
  const { body: receipt } = await chain.receive(
    await warehouse.call(api.planDelivery, { body: JSON.parse(plan) }),
  );
  await run('receipts');
  expect(await readdir(join(folder, 'receipts'))).toContain(
    `${receipt.id}.json`,
  );
});
