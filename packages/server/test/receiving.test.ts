import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { api, printedCode } from '@outlet-link/domain';

import codes from '../../../fixtures/codes.json';
import { hour } from '../src/time';
import { idsOf, piecesOfLines, useChain } from './logistics';
import { pizza, refusalOf, setLine, spaghetti, statusesOf } from './ordering';

const chain = useChain();

describe('codes', () => {
  test('every way of scanning or typing a code finds its delivery', async () => {
    const delivery = await chain.plan({
      pallets: [
        {},
        { qrCode: codes.samePallet[2] },
        { qrCode: codes.sameTypedCode[0] },
      ],
    });
    const typed = printedCode(delivery.pallets[0].qrCode).toLowerCase();
    for (const code of [
      delivery.qrCode,
      typed,
      ...codes.samePallet,
      ...codes.sameTypedCode,
    ]) {
      expect([code, (await chain.lookUp(code)).body.id]).toEqual([
        code,
        delivery.id,
      ]);
    }
    for (const code of [...codes.notThatPallet, '\0', 'x'.repeat(3_000)]) {
      expect(refusalOf(await chain.lookUp(code))).toBe('404 unknown_code');
    }
  });

  test('"Not for this outlet" is all that another outlet learns', async () => {
    const delivery = await chain.plan({ pallets: [{ qrCode: 'WMS-77' }] });
    const replies = [];
    for (const code of [delivery.qrCode, 'wms-77', 'OL:001:00000000']) {
      replies.push((await chain.lookUp(code, chain.hill)).body);
    }
    expect(replies).toEqual(
      Array(3).fill({
        type: 'about:blank',
        title: 'Forbidden',
        status: 403,
        code: 'not_for_this_outlet',
        detail: 'Not for this outlet',
      }),
    );
    expect(refusalOf(await chain.lookUp('WMS-77', chain.coldManager))).toBe(
      '404 unknown_code',
    );
    expect(refusalOf(await chain.receive(delivery, {}, chain.hill))).toBe(
      '404 not_found',
    );
    expect(refusalOf(await chain.receive(delivery, {}, chain.manager))).toBe(
      '403 forbidden',
    );
  });

  test("a code passes on once its delivery is void, and never a delivery's own", async () => {
    const pallets = [{ qrCode: 'WMS-100' }];
    const first = await chain.plan({ pallets });
    const { id: orderId } = await chain.order();
    expect(refusalOf(await chain.tryPlan({ orderId, pallets }))).toBe(
      '409 code_in_use',
    );
    await chain.withdraw(first);
    expect((await chain.lookUp('WMS-100')).body).toMatchObject({
      id: first.id,
      voided: true,
    });
    const notesCode = await chain.tryPlan({
      orderId,
      pallets: [{ qrCode: first.qrCode }],
    });
    expect(refusalOf(notesCode)).toBe('409 code_in_use');
    const second = await chain.plan({ orderId, pallets });
    expect((await chain.lookUp('WMS-100')).body.id).toBe(second.id);
  });

  test('a late pallet brings what it held, and not what the DC was out of', async () => {
    const lines = [await setLine(chain.server, pizza, 2)];
    const first = await chain.plan({ lines, pallets: [{ lines }] });
    await chain.receive(first, { palletIds: [] });
    const [{ qrCode, lines: held }] = first.pallets;
    const late = await chain.plan({
      orderId: first.orderId,
      pallets: [{ qrCode }],
    });
    expect(piecesOfLines(late)).toEqual([24, 0]);
    expect(late.pallets[0].lines).toEqual(held);
  });

  test('fresh codes do not ship an order a second time', async () => {
    const lines = [await setLine(chain.server, pizza, 5)];
    const { orderId } = await chain.plan({
      pallets: [{ qrCode: 'WMS-201', lines }],
    });
    const again = await chain.tryPlan({
      orderId,
      pallets: [{ qrCode: 'WMS-202', lines }],
    });
    expect(refusalOf(again)).toBe('409 invalid_status');
  });

  test('a missing pallet that turns up comes as a new delivery under its old label', async () => {
    const lines = [await setLine(chain.server, pizza, 2)];
    const first = await chain.plan({ pallets: [{}, { lines }] });
    const [arrived, lost] = first.pallets;
    expect(lost.lines).toEqual([{ productId: lines[0].productId, pieces: 24 }]);
    const receipt = (await chain.receive(first, { palletIds: [arrived.id] }))
      .body;

    const plan = ({ qrCode }) => ({
      orderId: first.orderId,
      pallets: [{ qrCode, lines }],
    });
    expect(refusalOf(await chain.tryPlan(plan(arrived)))).toBe(
      '409 code_in_use',
    );
    const late = await chain.plan(plan(lost));
    expect(piecesOfLines(late)).toEqual([24]);
    expect((await chain.lookUp(lost.qrCode)).body.id).toBe(late.id);
    expect((await chain.receive(late)).status).toBe(200);
    expect(
      await chain.outlet.call(api.receipt, { params: { id: receipt.id } }),
    ).toEqual(receipt);
  });
});

describe('receipts', () => {
  test('a shortage and an unscanned pallet are recorded, and the delivery is then already received', async () => {
    const delivery = await chain.plan({ pallets: [{}, {}, {}] });
    const [one, two] = delivery.pallets;
    chain.server.clock.advance(5 * hour);
    const { body: receipt } = await chain.receive(delivery, {
      at: '2027-01-06T11:15:00+01:00',
      palletIds: [one.id, two.id, two.id],
      lines: [
        {
          productId: await chain.server.idOf(pizza),
          receivedQty: 36,
          damagedQty: 1,
        },
      ],
    });
    expect(receipt).toMatchObject({
      at: '2027-01-06T10:15:00.000Z',
      createdAt: '2027-01-06T14:00:00.000Z',
      differenceCount: 1,
      missingPalletCount: 1,
      lines: [
        { unit: 'carton', expectedQty: 60, receivedQty: 36, damagedQty: 1 },
        { unit: 'pack', expectedQty: 32, receivedQty: 32, damagedQty: 0 },
      ],
      pallets: [
        { status: 'received' },
        { status: 'received' },
        { status: 'missing' },
      ],
    });
    const { body: scanned } = await chain.lookUp(delivery.qrCode);
    expect(scanned).toMatchObject({
      status: 'delivered',
      receiptId: receipt.id,
    });
    expect(statusesOf(scanned)).toEqual(['planned', 'departed', 'delivered']);
    expect((await chain.orderOf(delivery)).status).toBe('delivered');
    expect((await chain.receive(delivery)).body).toMatchObject({
      status: 409,
      code: 'already_received',
      receiptId: receipt.id,
      receivedByName: 'Riverside Buyer',
    });

    const faultless = (await chain.receive(await chain.plan())).body;
    const differing = idsOf(
      await chain.manager.call(api.receipts, {
        query: { only: 'differences' },
      }),
    );
    expect(differing).toContain(receipt.id);
    expect(differing).not.toContain(faultless.id);
    for (const stranger of [chain.hill, chain.coldManager]) {
      expect(idsOf(await stranger.call(api.receipts))).toEqual([]);
      expect(
        (await stranger.send(api.receipt, { params: { id: receipt.id } }))
          .status,
      ).toBe(404);
    }
  });

  test.each(['delivered', 'failed'])(
    "outranks a driver's %s, earlier or later",
    async status => {
      const delivery = await chain.plan();
      const { body: moved } = await chain.move(delivery, status, {
        reason: 'Closed',
      });
      const order = await chain.orderOf(delivery);
      expect((await chain.receive(delivery)).status).toBe(200);
      const received = await chain.reread(delivery);
      expect(received).toMatchObject({
        status: 'delivered',
        failureReason: null,
      });
      expect(received.version).toBeGreaterThan(moved.version);
      expect((await chain.orderOf(delivery)).version).toBeGreaterThan(
        order.version,
      );
      expect(
        (await chain.move(delivery, status, { reason: 'Closed' })).body,
      ).toEqual(received);
    },
  );

  test('a refused receipt changes nothing', async () => {
    const delivery = await chain.plan({ pallets: [{}] });
    const count = async (sku, receivedQty, damagedQty) => ({
      lines: [
        { productId: await chain.server.idOf(sku), receivedQty, damagedQty },
      ],
    });
    const faults = [
      [await count(spaghetti, 1, 0), '422 unknown_product'],
      [await count(pizza, 1, 2), '422 invalid_request'],
      [{ palletIds: [randomUUID()] }, '422 invalid_request'],
      [
        { id: (await chain.receive(await chain.plan())).body.id },
        '409 id_in_use',
      ],
    ] as const;
    for (const [body, refusal] of faults) {
      expect(refusalOf(await chain.receive(delivery, body))).toBe(refusal);
    }
    expect(await chain.reread(delivery)).toEqual(delivery);
  });

  test('the same id sent twice at once, with no key, is one receipt', async () => {
    const delivery = await chain.plan();
    const id = randomUUID();
    const replies = await Promise.all([
      chain.receive(delivery, { id }),
      chain.receive(delivery, { id, at: '2027-01-06T09:00:01Z' }),
    ]);
    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
    expect(replies[0].body).toEqual(replies[1].body);
  });
});

describe('at the same moment', () => {
  const outcomes = async (...requests) =>
    (await Promise.all(requests)).map(reply => reply.body.code ?? 'ok');
  const rounds = { repeats: 5 };

  test('two phones confirming give one receipt', rounds, async () => {
    const delivery = await chain.plan({ pallets: [{}] });
    const results = await outcomes(
      chain.receive(delivery),
      chain.receive(delivery),
    );
    expect(results.sort()).toEqual(['already_received', 'ok']);
  });

  test(
    "two deliveries' moves and receipts deliver their order once",
    rounds,
    async () => {
      const first = await chain.plan({
        partial: true,
        lines: [await setLine(chain.server, pizza, 1)],
      });
      const last = await chain.plan({ orderId: first.orderId });
      const results = await outcomes(
        chain.receive(first),
        chain.move(last, 'departed'),
        chain.receive(last),
        chain.move(first, 'failed', { reason: 'Late' }),
      );
      expect(results).toEqual(['ok', 'ok', 'ok', 'ok']);
      expect(statusesOf(await chain.orderOf(last))).toEqual([
        'submitted',
        'accepted',
        'picking',
        'dispatched',
        'delivered',
      ]);
    },
  );

  test(
    'an order is cancelled or planned once, never both',
    rounds,
    async () => {
      const { id: orderId } = await chain.order();
      const results = await outcomes(
        chain.tryPlan({ orderId }),
        chain.tryPlan({ orderId }),
        chain.outlet.send(api.cancelOrder, { params: { id: orderId } }),
      );
      expect(results.toSorted()).toEqual([
        'invalid_status',
        'invalid_status',
        'ok',
      ]);
      const { status, deliveries } = await chain.orderOf({ orderId });
      expect([status, deliveries.length]).toEqual(
        results[2] === 'ok' ? ['cancelled', 0] : ['accepted', 1],
      );
    },
  );

  test('a delivery is withdrawn or received, never both', rounds, async () => {
    const delivery = await chain.plan();
    const results = await outcomes(
      chain.withdraw(delivery),
      chain.receive(delivery),
    );
    expect([
      ['ok', 'delivery_void'],
      ['invalid_status', 'ok'],
    ]).toContainEqual(results);
  });

  test(
    'two plans taking over the same codes leave them with one',
    rounds,
    async () => {
      const pallets = Array.from({ length: 40 }, () => ({
        qrCode: randomUUID(),
      }));
      await chain.withdraw(await chain.plan({ pallets: pallets.slice(0, 20) }));
      const [a, b] = [await chain.order(), await chain.order()];
      const results = await outcomes(
        chain.tryPlan({ orderId: a.id, pallets }),
        chain.tryPlan({ orderId: b.id, pallets: pallets.toReversed() }),
      );
      expect(results.sort()).toEqual(['code_in_use', 'ok']);
    },
  );
});
