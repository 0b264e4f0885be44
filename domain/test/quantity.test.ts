import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import cases from '../../fixtures/quantity.json';
import {
  amountOf,
  faultOf,
  isUnusuallyLarge,
  piecesOf,
  quantityEntry,
  readQuantity,
  units,
} from '../src';

const { product, entries } = cases;

test.each(entries)('"$typed" $unit', ({ typed, unit, pieces, error }) => {
  const reading = readQuantity(typed, unit, product);
  expect(reading.error).toBe(error);
  expect(reading.amount && piecesOf(reading.amount, product)).toBe(pieces);

  const entry = quantityEntry(product).safeParse({ typed, unit });
  expect(entry.error?.issues[0].message).toBe(error);
  expect(entry.data).toEqual(reading.amount);
});

test('pieces shown in a unit are the same pieces, in that unit or a smaller one', () => {
  const size = fc.integer({ min: 1, max: 48 });
  const sizes = fc.record({ piecesPerPack: size, packsPerCarton: size });
  fc.assert(
    fc.property(
      fc.nat(10_000),
      sizes,
      fc.constantFrom(...units),
      (pieces, packs, largest) => {
        const shown = amountOf(pieces, packs, largest);
        expect(Number.isInteger(shown.qty)).toBe(true);
        expect(piecesOf(shown, packs)).toBe(pieces);
        expect(units.indexOf(shown.unit)).toBeGreaterThanOrEqual(
          units.indexOf(largest),
        );
      },
    ),
    { seed: 1 },
  );
  expect(amountOf(48, product, 'carton')).toEqual({ unit: 'carton', qty: 2 });
});

test('five times the median is unusual; a first order never is', () => {
  expect(isUnusuallyLarge(119, 24)).toBe(false);
  expect(isUnusuallyLarge(120, 24)).toBe(true);
  expect(isUnusuallyLarge(9_999, undefined)).toBe(false);
});

describe("a draft line against today's catalogue", () => {
  const today = { ...product, active: true, dcLine: 'frozen' };
  const keyed = {
    unit: 'carton',
    qty: 5,
    piecesPerPack: 6,
    packsPerCarton: 4,
    alreadyIn: null,
  };

  test.each([
    [null, {}, {}],
    ['inactive', {}, { active: false }],
    ['wrong_line', {}, { dcLine: 'eggs' }],
    ['already_ordered', { alreadyIn: 'OR-10001' }, {}],
    ['above_max', {}, { maxQty: 4 }],
    ['unit_not_allowed', {}, { allowedUnits: ['pack'] }],
    ['pack_changed', {}, { packsPerCarton: 8 }],
    [null, { unit: 'pack' }, { packsPerCarton: 8 }],
  ])('%s for %o when the product has %o', (fault, line, change) => {
    expect(
      faultOf({ ...keyed, ...line }, { ...today, ...change }, ['frozen']),
    ).toBe(fault);
  });
});
