import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  countingUnits,
  countLines,
  receiptCount,
  units,
  withTyped,
  withUnit,
} from '../src';

const productId = '00000000-0000-4000-8000-000000000001';

/** 10 cartons of 4 packs of 6. */
const spaghetti = {
  productId,
  sku: 'GR-1',
  name: 'Spaghetti',
  unit: 'carton' as const,
  qty: 10,
  pieces: 240,
  orderedPieces: 288,
  piecesPerPack: 6,
  packsPerCarton: 4,
};

const pallet = (id: string, pieces: number | null) => ({
  id,
  deliveryId: 'delivery',
  position: 1,
  qrCode: id,
  status: 'loaded' as const,
  lines: pieces === null ? null : [{ productId, pieces }],
});

function count({ pallets = [], scanned = [], entry = undefined } = {}) {
  const entries = entry ? { [productId]: entry } : {};
  return countLines({ lines: [spaghetti], pallets }, scanned, entries)[0];
}

const typed = (fields, from = count().entry) => ({ ...from, ...fields });

test('a line starts as shipped, not as ordered', () => {
  expect(count()).toMatchObject({
    expectedQty: 240,
    receivedQty: 240,
    damagedQty: 0,
  });
});

test.each([
  [{ short: '2' }, 192, 0],
  [{ short: '10' }, 0, 0],
  [{ short: '', damaged: ' 1 ' }, 240, 24],
  [{ short: '2', damaged: '8' }, 192, 192],
  [{ extra: '1', damaged: '11' }, 264, 264],
  [{ unit: 'pack', short: '２' }, 228, 0],
])(
  '%j is %i received, %i of them damaged',
  (fields, receivedQty, damagedQty) => {
    const line = count({ entry: typed(fields) });
    expect(line).toMatchObject({ receivedQty, damagedQty });
    expect(line.fault).toBeUndefined();
  },
);

test.each([
  [{ short: '11' }, 'short', 'too_many'],
  [{ short: '2', damaged: '9' }, 'damaged', 'too_many'],
  [{ extra: '100000' }, 'extra', 'too_many'],
  [{ short: '2,5' }, 'short', 'not_whole'],
  [{ damaged: '-1' }, 'damaged', 'not_whole'],
])('%j is a fault of %s', (fields, field, cause) => {
  expect(count({ entry: typed(fields) }).fault).toEqual({ field, cause });
});

test('a shortage and an excess replace each other', () => {
  const over = withTyped(typed({ short: '2', damaged: '1' }), 'extra', '3');
  expect(over).toMatchObject({ short: '0', extra: '3', damaged: '1' });
  expect(withTyped(over, 'short', '')).toMatchObject({ extra: '3' });
});

test('another unit keeps the pieces, and is refused if they do not fill it', () => {
  const inPieces = withUnit(count({ entry: typed({ short: '2' }) }), 'piece');
  expect(inPieces).toMatchObject({ unit: 'piece', short: '48' });
  const broken = count({ entry: { ...inPieces, damaged: '6' } });
  expect(withUnit(broken, 'pack')).toMatchObject({ short: '8', damaged: '1' });
  expect(withUnit(broken, 'carton')).toBeUndefined();
});

test('a number that was too large for cartons can be meant as pieces', () => {
  const entry = withUnit(count({ entry: typed({ short: '30' }) }), 'piece');
  expect(count({ entry }).receivedQty).toBe(210);
});

test('only smaller units are offered', () => {
  expect(countingUnits({ ...spaghetti, unit: 'pack' })).toEqual([
    'pack',
    'piece',
  ]);
  expect(countingUnits({ ...spaghetti, packsPerCarton: 1 })).toEqual([
    'carton',
    'piece',
  ]);
});

test('known contents of unscanned pallets are short; unknown ones change nothing', () => {
  const pallets = [pallet('a', 72), pallet('b', 6), pallet('c', null)];
  expect(count({ pallets, scanned: ['b'] })).toMatchObject({
    receivedQty: 168,
    entry: { unit: 'carton', short: '3' },
  });
  expect(count({ pallets }).entry).toMatchObject({ unit: 'pack', short: '13' });
  expect(count({ pallets, scanned: ['a', 'b'] }).receivedQty).toBe(240);
});

test('a pallet that turns up takes its goods out of a shortage that was added to', () => {
  const pallets = [pallet('a', 72)];
  const entry = typed({ short: '4', damaged: '1' }, count({ pallets }).entry);
  expect(count({ pallets, entry, scanned: ['a'] })).toMatchObject({
    receivedQty: 216,
    damagedQty: 24,
  });
});

test('a shortage counted before the pallets were scanned stays', () => {
  const pallets = [pallet('a', 240)];
  const entry = typed({ short: '2' }, count({ pallets }).entry);
  expect(count({ pallets, entry, scanned: ['a'] }).receivedQty).toBe(192);
});

test.each(['1', '99'])(
  'a shortage of %s that is corrected after its pallet was scanned counts as typed',
  first => {
    const pallets = [pallet('a', 72)];
    const scanned = ['a'];
    const before = typed({ short: first }, count({ pallets }).entry);
    const shown = count({ pallets, scanned, entry: before }).entry;
    const entry = typed({ short: '3' }, shown);
    expect(count({ pallets, scanned, entry }).receivedQty).toBe(168);
  },
);

test('whatever is typed and scanned, a line is faulty or fit for a receipt', () => {
  const text = fc.oneof(fc.nat(12).map(String), fc.string({ maxLength: 3 }));
  const entries = fc.record({
    unit: fc.constantFrom(...units),
    short: text,
    damaged: text,
    extra: text,
    missingPieces: fc.nat(240),
  });
  fc.assert(
    fc.property(entries, fc.nat(400), (entry, missing) => {
      const line = count({ entry, pallets: [pallet('a', missing)] });
      return !!line.fault || receiptCount.safeParse(line).success;
    }),
    { seed: 6, numRuns: 2_000 },
  );
});
