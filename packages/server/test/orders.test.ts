import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { api } from '@outlet-link/domain';

import {
  startTestServer,
  type TestClient,
  type TestServer,
} from '../src/testing';
import { day } from '../src/time';
import {
  discardDrafts,
  editDraft,
  morning,
  pizza,
  placeOrder,
  pudding,
  refusalOf,
  setLine,
  spaghetti,
  statusesOf,
  submissionOf,
} from './ordering';

let server: TestServer;
let buyer: TestClient;
let manager: TestClient;
const line = (sku, qty, unit?) => setLine(server, sku, qty, unit);
const inBerlin = (time: string) => server.clock.set(`2027-01-06T${time}+01:00`);
const orderPizza = async (client = buyer) =>
  placeOrder(client, [await line(pizza, 5)]);
const cancel = ({ id }) => buyer.send(api.cancelOrder, { params: { id } });
const move = ({ id }, status, client = manager) =>
  client.send(api.moveOrder, { params: { id }, body: { status } });

beforeAll(async () => {
  server = await startTestServer();
  buyer = server.as('riverside@example.com');
  manager = server.as('manager@example.com');
});
beforeEach(async () => {
  server.clock.set(morning);
  await discardDrafts(buyer);
});
afterAll(() => server.close());

describe('submit', () => {
  test('acceptance check 3: before the cut-off, delivery is tomorrow', async () => {
    inBerlin('13:59:59.999');
    const order = await orderPizza();
    expect(order).toMatchObject({
      number: expect.stringMatching(/^OR-\d{5}$/),
      status: 'submitted',
      deliveryDate: '2027-01-07',
      deliverySlot: 'AM',
      cutoffAt: '2027-01-06T13:00:00.000Z',
      events: [{ status: 'submitted', byName: 'Riverside Buyer' }],
    });
    expect(await buyer.call(api.order, { params: order })).toEqual(order);
  });

  test('acceptance check 4: after the cut-off, the new window must be confirmed', async () => {
    inBerlin('13:59:00');
    const draft = await editDraft(buyer, [await line(pizza, 5)]);
    const reviewed = await submissionOf(buyer, draft);
    inBerlin('14:00:00');
    const refused = await buyer.send(api.submitOrder, reviewed);
    expect(refusalOf(refused)).toBe('409 window_changed');
    expect(refused.body.window).toEqual({
      deliveryDate: '2027-01-08',
      deliverySlot: 'AM',
      cutoffAt: '2027-01-07T13:00:00.000Z',
    });
    expect((await buyer.call(api.order, { params: draft })).status).toBe(
      'draft',
    );

    const body = { ...reviewed.body, ...refused.body.window };
    expect(
      await buyer.call(api.submitOrder, { ...reviewed, body }),
    ).toMatchObject(refused.body.window);
  });

  test.each([{ key: 'submit-once' }, { key: undefined }])(
    'a submit whose reply was lost keeps its first date after the cut-off (key: $key)',
    async ({ key }) => {
      inBerlin('13:59:59');
      const draft = await editDraft(buyer, [await line(pizza, 5)]);
      const request = { ...(await submissionOf(buyer, draft)), key };
      server.faults.inject('drop-reply', { on: api.submitOrder });
      await expect(buyer.send(api.submitOrder, request)).rejects.toThrow();

      inBerlin('14:01:00');
      const order = await buyer.call(api.submitOrder, request);
      expect(order.deliveryDate).toBe('2027-01-07');
      expect(statusesOf(order)).toEqual(['submitted']);
    },
  );

  test('a replayed submit gives its first reply, and leaves a later cancel alone', async () => {
    inBerlin('10:00:00');
    const draft = await editDraft(buyer, [await line(pizza, 5)]);
    const request = { ...(await submissionOf(buyer, draft)), key: 'replayed' };
    const first = await buyer.call(api.submitOrder, request);
    const params = { id: first.id };
    const cancelled = await buyer.call(api.cancelOrder, { params });

    expect(await buyer.call(api.submitOrder, request)).toEqual(first);
    expect(await buyer.call(api.order, { params })).toEqual(cancelled);
  });

  test('refuses a draft that changed since its review, and an empty one', async () => {
    const reviewed = await editDraft(buyer, [await line(pizza, 5)]);
    const emptied = await editDraft(buyer, [
      { productId: await server.idOf(pizza), remove: true },
    ]);
    const send = async draft =>
      refusalOf(
        await buyer.send(api.submitOrder, await submissionOf(buyer, draft)),
      );
    expect(await send(reviewed)).toBe('409 draft_changed');
    expect(await send(emptied)).toBe('422 empty_draft');
  });

  test("a line taken from another DC follows that DC's schedule and zone", async () => {
    expect(await orderPizza(server.as('hill@example.com'))).toMatchObject({
      dcName: 'Cold Store DC',
      deliveryDate: '2027-01-08',
      cutoffAt: '2027-01-06T11:30:00.000Z',
    });
  });

  test('a schedule edited by SQL applies at once, and leaves earlier orders alone', async () => {
    const setCutoff = time =>
      server.sql(
        `update dc_lines set cutoff_time = $1 where line = 'frozen' and lead_days = 1`,
        [time],
      );
    const before = await orderPizza();
    await setCutoff('09:00');
    expect((await orderPizza()).deliveryDate).toBe('2027-01-08');
    expect((await cancel(before)).body.cutoffAt).toBe(before.cutoffAt);
    await setCutoff('14:00');
  });

  test('a line with no schedule can be drafted but not submitted', async () => {
    await server.sql(`delete from dc_lines where line = 'eggs'`);
    const draft = await editDraft(buyer, [await line('EG-3001', 1)], {
      channel: 'eggs',
    });
    expect(draft.dcId).toBeNull();
    const reply = await buyer.send(api.submitOrder, {
      params: draft,
      body: { ...draft, deliveryDate: '2027-01-07', deliverySlot: 'AM' },
    });
    expect(refusalOf(reply)).toBe('422 line_not_supplied');
  });
});

describe('status', () => {
  test('acceptance check 5: an order can be cancelled until the cut-off that set its date', async () => {
    inBerlin('14:01:00');
    const [inTime, tooLate] = [await orderPizza(), await orderPizza()];
    server.clock.set('2027-01-07T13:59:59+01:00');
    await cancel(inTime);
    server.clock.advance(1_000);
    expect(refusalOf(await cancel(tooLate))).toBe('409 cutoff_passed');
    expect(statusesOf((await cancel(inTime)).body)).toEqual([
      'submitted',
      'cancelled',
    ]);
  });

  test('moves only forward, with an event for each step and none for a repeat', async () => {
    const order = await orderPizza();
    const picking = (await move(order, 'picking', server.warehouse)).body;
    expect(picking.events).toMatchObject([
      { status: 'submitted' },
      { status: 'accepted', by: null, byName: 'Warehouse system' },
      { status: 'picking' },
    ]);
    expect((await move(order, 'picking')).body).toEqual(picking);
    for (const status of ['draft', 'submitted', 'accepted', 'cancelled']) {
      expect(refusalOf(await move(order, status))).toBe('409 invalid_status');
    }
    expect(refusalOf(await cancel(order))).toBe('409 invalid_status');
  });

  test('a draft cannot be cancelled, and the DC cannot see or move it', async () => {
    const draft = await editDraft(buyer, [await line(pizza, 5)]);
    expect(refusalOf(await cancel(draft))).toBe('409 invalid_status');
    expect((await move(draft, 'submitted', server.backOffice)).status).toBe(
      404,
    );
    const query = { status: 'draft' } as const;
    expect((await manager.call(api.orders, { query })).items).toEqual([]);
    expect((await buyer.call(api.orders, { query })).items).toHaveLength(1);
  });

  test("accepting all that are due takes only this DC's orders past their cut-off", async () => {
    server.clock.set('2026-06-01T08:00:00Z');
    const due = await orderPizza();
    const otherDc = await orderPizza(server.as('hill@example.com'));
    const stillOpen = await placeOrder(
      buyer,
      [await line(spaghetti, 2)],
      'grocery',
    );
    server.clock.set(due.cutoffAt);
    expect(await manager.call(api.acceptDueOrders)).toEqual({ accepted: 1 });
    const statuses = [due, otherDc, stillOpen].map(async params =>
      statusesOf(await server.backOffice.call(api.order, { params })),
    );
    expect(await Promise.all(statuses)).toEqual([
      ['submitted', 'accepted'],
      ['submitted'],
      ['submitted'],
    ]);
  });
});

describe('history', () => {
  let van: TestClient;
  const placed = [];

  beforeAll(async () => {
    await server.addAccount('van@example.com', 'outlet', 'V-01');
    van = server.as('van@example.com');
    expect((await van.call(api.orders)).items).toEqual([]);
    server.clock.set(new Date(Date.parse(morning) - 57 * day));
    placed.push(await placeOrder(van, [await line(pudding, 9)]));
    server.clock.set(morning);
    for (const qty of [1, 10, 2, 50]) {
      placed.push(await placeOrder(van, [await line(pizza, qty)]));
    }
    placed.push(await placeOrder(van, [await line(spaghetti, 2)], 'van_sales'));
    await move(placed[2], 'delivered');
    await van.call(api.cancelOrder, { params: placed[4] });
  });

  test('pages newest first, with no gap or repeat among orders of one instant', async () => {
    const numbers = [];
    let cursor;
    do {
      const page = await van.call(api.orders, { query: { cursor, limit: 2 } });
      numbers.push(...page.items.map(order => order.number));
      cursor = page.next;
    } while (cursor);
    expect(numbers).toEqual(placed.map(order => order.number).reverse());
  });

  test.each([
    [{ type: 'van_sales' }, [5]],
    [{ dcLine: 'frozen', status: 'open' }, [3, 1, 0]],
    [{ status: 'cancelled' }, [4]],
    [{ to: '2027-01-06' }, [0]],
    [{ from: '2027-01-07', to: '2027-01-07', type: 'dc' }, [4, 3, 2, 1]],
  ])('filters by %o', async (query, expected) => {
    const { items } = await van.call(api.orders, { query } as never);
    expect(items.map(order => order.id)).toEqual(
      expected.map(index => placed[index].id),
    );
  });

  test('usual items cover eight weeks and leave out cancelled orders', async () => {
    const { items } = await van.call(api.usualItems);
    expect(items).toHaveLength(2);
    expect(items).toContainEqual({
      productId: await server.idOf(pizza),
      lastUnit: 'carton',
      lastQty: 2,
      medianPieces: 24,
      onOrderPieces: 36,
    });
  });

  test('a poll of usual items gets 304 until an order comes, closes or grows too old', async () => {
    let etag = '';
    async function poll() {
      const reply = await van.send(api.usualItems, {
        headers: { 'if-none-match': etag },
      });
      etag = reply.headers.get('etag');
      return reply.status;
    }
    expect([await poll(), await poll()]).toEqual([200, 304]);
    const order = await placeOrder(van, [await line(pizza, 3)]);
    expect([await poll(), await poll()]).toEqual([200, 304]);
    await move(order, 'accepted');
    expect(await poll()).toBe(304);
    await move(order, 'delivered');
    expect(await poll()).toBe(200);
    server.clock.set(new Date(Date.parse(morning) + 57 * day));
    expect(await poll()).toBe(200);
    server.clock.set(morning);
  });
});
