import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { day, hour } from '../src/time';
import { idsOf, piecesOfLines, useChain } from './logistics';
import {
  morning,
  pizza,
  pudding,
  refusalOf,
  setLine,
  spaghetti,
  statusesOf,
} from './ordering';

const chain = useChain();
const line = (sku, qty, unit?) => setLine(chain.server, sku, qty, unit);

describe('planning', () => {
  test("ships the whole order in the order's window, and accepts it", async () => {
    const order = await chain.order();
    const delivery = await chain.plan({ orderId: order.id, pallets: [{}, {}] });
    expect(delivery).toMatchObject({
      reference: order.number,
      channel: 'frozen',
      date: '2027-01-07',
      slot: 'AM',
      status: 'planned',
      driverName: 'North Driver',
      receiptId: null,
      lines: [
        { sku: pizza, unit: 'carton', qty: 5, pieces: 60, orderedPieces: 60 },
        { sku: pudding, unit: 'pack', qty: 4, pieces: 32, orderedPieces: 32 },
      ],
      pallets: [
        { position: 1, status: 'loaded', lines: null },
        { position: 2 },
      ],
    });
    const codes = [delivery, ...delivery.pallets].map(each => each.qrCode);
    expect(new Set(codes).size).toBe(3);
    codes.forEach(code =>
      expect(code).toMatch(/^OL:001:[0-9A-HJKMNP-TV-Z]{8}$/),
    );

    const accepted = await chain.orderOf(delivery);
    expect(statusesOf(accepted)).toEqual(['submitted', 'accepted']);
    expect(accepted.deliveries.map(each => each.id)).toEqual([delivery.id]);
    expect(refusalOf(await chain.tryPlan({ orderId: order.id }))).toBe(
      '409 invalid_status',
    );
  });

  test('keeps a stock-out as a line of 0, and counts by the pack sizes that were ordered', async () => {
    const order = await chain.order();
    const resize = size =>
      chain.server.sql(
        'update products set packs_per_carton = $2 where sku = $1',
        [pizza, size],
      );
    await resize(4);
    const delivery = await chain.plan({
      orderId: order.id,
      lines: [await line(pizza, 3)],
    });
    await resize(2);
    expect(delivery.lines).toMatchObject([
      { qty: 3, pieces: 36, orderedPieces: 60 },
      { qty: 0, unit: 'pack', pieces: 0, orderedPieces: 32 },
    ]);
  });

  test('after a partial delivery ships the rest, and delivers the order only with both', async () => {
    const first = await chain.plan({
      partial: true,
      lines: [await line(pizza, 7, 'pack'), await line(pudding, 4, 'pack')],
    });
    await chain.move(first, 'delivered');
    expect((await chain.orderOf(first)).status).toBe('dispatched');
    const rest = await chain.plan({ orderId: first.orderId });
    expect(rest.lines).toMatchObject([
      { sku: pizza, unit: 'pack', qty: 3, pieces: 18 },
    ]);
    await chain.move(rest, 'delivered');
    expect(statusesOf(await chain.orderOf(rest))).toEqual([
      'submitted',
      'accepted',
      'picking',
      'dispatched',
      'delivered',
    ]);
  });

  test("gives an outlet's deliveries one stop, and the next outlet the next", async () => {
    const date = '2027-03-01';
    const van = await chain.order(chain.server.as(await addVan()));
    const stops = [
      await chain.plan({ date }),
      await chain.plan({ date, orderId: van.id }),
      await chain.plan({ date }),
    ];
    expect(stops.map(each => each.stopSeq)).toEqual([1, 2, 1]);

    async function addVan() {
      await chain.server.addAccount('van@example.com', 'outlet', 'V-01');
      return 'van@example.com';
    }
  });

  test('refuses a faulty plan with its cause, and leaves the order alone', async () => {
    const { id: orderId, version } = await chain.order();
    const faults = [
      [
        { lines: [await line(spaghetti, 1)] },
        '422 unknown_product',
        'is not on OR-',
      ],
      [
        { driverId: await chain.server.idOf('hill@example.com') },
        '422 invalid_request',
        'driver',
      ],
      [
        {
          pallets: [
            { lines: [await line(pizza, 3)] },
            { lines: [await line(pizza, 3)] },
          ],
        },
        '422 invalid_request',
        '72 pieces',
      ],
      [
        { pallets: [{ qrCode: 'p-1' }, { qrCode: 'P-1' }] },
        '422 invalid_request',
        'pallet 2',
      ],
      [
        { pallets: [{ qrCode: 'OL:002:4HT02WN1' }] },
        '422 invalid_request',
        'another outlet',
      ],
      [
        { pallets: [{ qrCode: '\u001d' }] },
        '422 invalid_request',
        'cannot be scanned',
      ],
      [
        { pallets: [{ qrCode: 'ﷺ'.repeat(500) }] },
        '422 invalid_request',
        'cannot be scanned',
      ],
      [{ pallets: Array(201).fill({}) }, '422 invalid_request', '200 pallets'],
      [{ toId: randomUUID() }, '422 invalid_request', 'either'],
      [{ orderId: randomUUID() }, '404 not_found', 'order'],
    ] as const;
    for (const [body, refusal, cause] of faults) {
      const reply = await chain.tryPlan({ orderId, ...body });
      expect([refusalOf(reply), reply.body.detail]).toEqual([
        refusal,
        expect.stringContaining(cause),
      ]);
    }
    expect(await chain.orderOf({ orderId })).toMatchObject({
      version,
      deliveries: [],
    });

    const elsewhere = await chain.coldManager.send(api.planDelivery, {
      body: { orderId },
    });
    expect(refusalOf(elsewhere)).toBe('404 not_found');
    await chain.outlet.call(api.cancelOrder, { params: { id: orderId } });
    expect(refusalOf(await chain.tryPlan({ orderId }))).toBe(
      '409 invalid_status',
    );
  });

  test("offers a manager their own DC's active drivers", async () => {
    const { items } = await chain.manager.call(api.drivers);
    expect(items.map(each => each.name)).toEqual([
      'North Driver',
      'Second.Driver',
    ]);
    expect(idsOf(await chain.coldManager.call(api.drivers))).toEqual([]);
  });
});

describe('on the road', () => {
  test("each move raises the delivery's and the order's version, and a repeated or late one changes nothing", async () => {
    const delivery = await chain.plan();
    const versions = async () => [
      (await chain.reread(delivery)).version,
      (await chain.orderOf(delivery)).version,
    ];
    for (const status of ['departed', 'failed', 'delivered']) {
      const before = await versions();
      await chain.move(delivery, status, { reason: 'Road closed' });
      const after = await versions();
      expect(after.map((version, at) => version > before[at])).toEqual([
        true,
        true,
      ]);
      for (const again of [status, 'departed']) {
        expect(
          (await chain.move(delivery, again, { reason: 'Again' })).status,
        ).toBe(200);
      }
      expect(await versions()).toEqual(after);
    }
    expect(await chain.reread(delivery)).toMatchObject({
      failureReason: null,
      events: [
        { status: 'planned' },
        { status: 'departed', note: null },
        { note: 'Road closed' },
        { status: 'delivered' },
      ],
    });
    expect(
      refusalOf(await chain.move(delivery, 'failed', { reason: 'No' })),
    ).toBe('409 invalid_status');
  });

  test("dates a move by the driver's phone, within what is possible", async () => {
    const delivery = await chain.plan();
    chain.server.clock.advance(3 * hour);
    await chain.move(delivery, 'departed', { at: '2027-01-06T10:30:00+01:00' });
    const { body } = await chain.move(delivery, 'delivered', {
      at: '2027-01-09T00:00:00Z',
    });
    expect(body.events.map(event => event.at.slice(5, 16))).toEqual([
      '01-06T09:00',
      '01-06T09:30',
      '01-06T12:00',
    ]);
  });

  test('planning a failed delivery again voids it and ships its goods', async () => {
    const failed = await chain.plan();
    expect(refusalOf(await chain.move(failed, 'failed'))).toBe(
      '422 invalid_request',
    );
    await chain.move(failed, 'failed', { reason: 'Breakdown' });
    const again = await chain.plan({ orderId: failed.orderId });
    expect(piecesOfLines(again)).toEqual([60, 32]);
    expect((await chain.reread(failed)).voided).toBe(true);
    expect(refusalOf(await chain.receive(failed))).toBe('409 delivery_void');
    expect(refusalOf(await chain.move(failed, 'delivered'))).toBe(
      '409 delivery_void',
    );
    await chain.receive(again);
    expect((await chain.orderOf(again)).status).toBe('delivered');
  });

  test('withdrawing works until departure, and can complete the order', async () => {
    const extra = await chain.plan({
      partial: true,
      lines: [await line(pizza, 1)],
    });
    const last = await chain.plan({ orderId: extra.orderId });
    await chain.move(last, 'delivered');
    expect(refusalOf(await chain.withdraw(last))).toBe('409 invalid_status');
    expect((await chain.orderOf(last)).status).toBe('dispatched');
    const { body } = await chain.withdraw(extra);
    expect(statusesOf(body)).toEqual(['planned', 'voided']);
    expect((await chain.withdraw(extra)).body).toEqual(body);
    expect((await chain.orderOf(last)).status).toBe('delivered');
  });
});

describe('lists', () => {
  test("a driver gets today's stops in order, by the DC's clock, and nobody else's", async () => {
    const driverId = await chain.server.idOf('second.driver@example.com');
    const stops = async () =>
      idsOf(await chain.otherDriver.call(api.currentDeliveries));
    expect(await stops()).toEqual([]);
    const plan = (date, stopSeq) => chain.plan({ driverId, date, stopSeq });
    const [second, first, late, done, withdrawn] = [
      await plan('2027-01-07', 2),
      await plan('2027-01-07', 1),
      await plan('2027-01-06', 9),
      await plan('2027-01-06', 1),
      await plan('2027-01-07', 3),
    ];
    await chain.withdraw(withdrawn);
    await chain.receive(done);
    expect(await stops()).toEqual([done.id, late.id]);
    chain.server.clock.set('2027-01-06T23:00:00Z');
    expect(await stops()).toEqual([late.id, first.id, second.id]);

    expect(refusalOf(await chain.move(first, 'departed'))).toBe(
      '404 not_found',
    );
    for (const stranger of [chain.driver, chain.hill, chain.coldManager]) {
      const reply = await stranger.send(api.delivery, {
        params: { id: first.id },
      });
      expect(refusalOf(reply)).toBe('404 not_found');
      expect(idsOf(await stranger.call(api.deliveries))).not.toContain(
        first.id,
      );
    }
  });

  test('an outlet keeps overdue deliveries, and received ones for three days', async () => {
    const [overdue, received, withdrawn] = [
      await chain.plan(),
      await chain.plan(),
      await chain.plan(),
    ];
    await chain.move(overdue, 'delivered');
    await chain.receive(received);
    await chain.withdraw(withdrawn);
    async function listedAfter(days) {
      chain.server.clock.set(new Date(Date.parse(morning) + days * day));
      const ids = idsOf(await chain.outlet.call(api.currentDeliveries));
      return [overdue, received, withdrawn].map(each => ids.includes(each.id));
    }
    expect(await listedAfter(2)).toEqual([true, true, false]);
    expect(await listedAfter(40)).toEqual([true, false, false]);
  });

  test('pages and filters, newest first', async () => {
    const date = '2027-04-01';
    const planned = [
      await chain.plan({ date }),
      await chain.plan({ date }),
      await chain.plan({ date }),
    ];
    await chain.move(planned[0], 'departed');
    const list = query =>
      chain.manager.call(api.deliveries, { query: { date, ...query } });
    const first = await list({ limit: 2 });
    const second = await list({ limit: 2, cursor: first.next });
    expect([...idsOf(first), ...idsOf(second)]).toEqual(
      planned.map(each => each.id).reverse(),
    );
    expect(second.next).toBeNull();
    expect(idsOf(await list({ status: 'departed' }))).toEqual([planned[0].id]);
  });
});

test('a plan may give null for whatever it leaves out', async () => {
  const order = await chain.order();
  const unset = [
    'toId',
    'driverId',
    'date',
    'slot',
    'stopSeq',
    'partial',
    'lines',
  ];
  const delivery = await chain.plan({
    ...Object.fromEntries(unset.map(field => [field, null])),
    orderId: order.id,
    pallets: [{ qrCode: null, lines: null }],
  });
  expect(delivery).toMatchObject({
    date: order.deliveryDate,
    slot: order.deliverySlot,
    partial: false,
    pallets: [{ qrCode: expect.stringMatching(/^OL:001:/), lines: null }],
  });
  expect(piecesOfLines(delivery)).toEqual([60, 32]);
});
