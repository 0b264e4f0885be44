import { afterAll, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import {
  morning,
  pizza,
  placeOrder,
  refusalOf,
  setLine,
  spaghetti,
} from './ordering';

let server: TestServer;
let manager;
let inWindowOrder;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  manager = server.as('manager@example.com');
  const order = async (outlet, sku, channel) =>
    (
      await placeOrder(
        server.as(`${outlet}@example.com`),
        [await setLine(server, sku, 2)],
        channel,
      )
    ).id;
  const hillGrocery = await order('hill', spaghetti, 'grocery');
  const grocery = await order('riverside', spaghetti, 'grocery');
  const frozen = await order('riverside', pizza, 'frozen');
  const eggs = await order('hill', 'EG-3001', 'eggs');
  // Hill Street takes this line from another DC.
  await order('hill', pizza, 'frozen');
  inWindowOrder = [frozen, eggs, grocery, hillGrocery];
});
afterAll(() => server.close());

async function idsOf(query) {
  const ids = [];
  let cursor;
  do {
    const page = await manager.call(api.incomingOrders, {
      query: { ...query, limit: 1, cursor },
    });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next ?? undefined;
  } while (cursor);
  return ids;
}

test("the DC's own orders are paged by window, line and outlet", async () => {
  expect(await idsOf({ stage: 'to_accept' })).toEqual(inWindowOrder);
  expect(await idsOf({ stage: 'to_accept', channel: 'grocery' })).toEqual(
    inWindowOrder.slice(2),
  );
  const query = { stage: 'to_accept', cursor: 'made-up' };
  expect(refusalOf(await manager.send(api.incomingOrders, { query }))).toBe(
    '422 invalid_request',
  );
});

test('an order is to plan until its last delivery is, and again when that fails', async () => {
  const [orderId] = inWindowOrder;
  const stages = async () => [
    await idsOf({ stage: 'to_plan' }),
    await idsOf({ stage: 'planned' }),
  ];
  const lines = [await setLine(server, pizza, 1)];

  await manager.call(api.planDelivery, {
    body: { orderId, lines, partial: true },
  });
  expect(await stages()).toEqual([[orderId], []]);
  const { id } = await manager.call(api.planDelivery, { body: { orderId } });
  expect(await stages()).toEqual([[], [orderId]]);
  await manager.call(api.moveDelivery, {
    params: { id },
    body: { status: 'failed', reason: 'Breakdown' },
  });
  expect(await stages()).toEqual([[orderId], []]);
});
