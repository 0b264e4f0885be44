import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { api, tableKinds } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import {
  exportFile,
  exportRecords,
  fixture,
  importFile,
  rowsOf,
} from './importing';
import { editDraft, morning, pizza, setLine, submissionOf } from './ordering';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: morning });
  await importFile(server, 'transfers', fixture('transfers'));
});
afterAll(() => server.close());

const formula = '=HYPERLINK("x";"y")\n+1';

test('master data makes the same chain in an empty database', async () => {
  const copy = await startTestServer({ chain: 'empty' });
  try {
    for (const kind of tableKinds) {
      const csv = await exportFile(server, kind);
      expect(await importFile(server, kind, csv)).toMatchObject({
        changes: [],
        errors: [],
      });
      await importFile(copy, kind, csv);
      expect(await exportFile(copy, kind)).toBe(csv);
    }
  } finally {
    await copy.close();
  }
});

test('any text is inert in a spreadsheet and imports back as it was', async () => {
  const unit = fc.constantFrom(...`=+-@'",; \n\tAé＝`);
  const texts = fc
    .sample(fc.string({ unit, maxLength: 6 }), { seed: 8, numRuns: 400 })
    .map(text => text.trim());
  const rows = texts.map((_, at) => [`T-${at}`, 'Text', 'eggs']);
  await importFile(
    server,
    'products',
    Papa.unparse([['sku', 'name', 'line'], ...rows]),
  );
  await server.sql(
    `update products set description = text
     from unnest($1::text[], $2::text[]) given (key, text) where sku = key`,
    [rows.map(([sku]) => sku), texts],
  );

  const csv = await exportFile(server, 'products');
  expect(
    rowsOf(csv)
      .flat()
      .filter(cell => /^[=+\-@＝]/.test(cell)),
  ).toEqual([]);
  expect(await importFile(server, 'products', csv)).toMatchObject({
    changes: [],
    errors: [],
  });
});

test('documents have a row for each line, and drafts are left out', async () => {
  const buyer = server.as('riverside@example.com');
  const line = await setLine(server, pizza, 5);
  const order = await buyer.call(
    api.submitOrder,
    await submissionOf(buyer, await editDraft(buyer, [line])),
  );
  await editDraft(buyer, [line]);
  const delivery = await server.backOffice.call(api.planDelivery, {
    body: { orderId: order.id, pallets: [{}] },
  });
  const id = crypto.randomUUID();
  await buyer.call(api.createReceipt, {
    body: {
      ...{ id, deliveryId: delivery.id, session: 'AM', at: morning },
      lines: [{ productId: line.productId, receivedQty: 48, damagedQty: 1 }],
    },
  });
  await buyer.call(api.createWriteOff, {
    body: { id, reason: 'expired', note: formula, lines: [line] },
  });
  await buyer.call(api.createReturn, {
    body: {
      id,
      kind: 'to_dc',
      note: formula,
      lines: [{ ...line, reason: 'excess' }],
    },
  });

  const common = { location: '001', dc: 'DC-N', sku: pizza };
  const noted = { ...common, note: `'${formula}`, pieces: '60' };
  expect(await exportRecords(server, 'orders')).toMatchObject([
    { ...common, number: order.number, delivery_date: '2027-01-07', qty: '5' },
  ]);
  expect(await exportRecords(server, 'receipts')).toMatchObject([
    {
      ...{ ...common, reference: order.number, missing_pallets: '1' },
      ...{ expected_pieces: '60', received_pieces: '48', damaged_pieces: '1' },
    },
  ]);
  expect(await exportRecords(server, 'write-offs')).toMatchObject([
    {
      ...noted,
      reason: 'expired',
      saved_at: expect.stringContaining('2027-01-06'),
    },
  ]);
  expect(await exportRecords(server, 'returns')).toMatchObject([
    {
      ...noted,
      reason: 'excess',
      saved_at: expect.stringContaining('2027-01-06'),
    },
  ]);

  const count = async query =>
    (await exportRecords(server, 'orders', query)).length;
  expect(await count({ from: '2027-01-06', to: '2027-01-06' })).toBe(1);
  expect(await count({ from: '2027-01-07' })).toBe(0);
  expect(await count({ to: '2027-01-05' })).toBe(0);
});
