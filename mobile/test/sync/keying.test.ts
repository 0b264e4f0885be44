import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Keying } from '@/features/lines/keying';

const rule = { allowedUnits: ['carton', 'pack'], minQty: 1, maxQty: 50 };
const item = (id, more = {}) => ({
  product: { id, sku: id, name: id, piecesPerPack: 6, packsPerCarton: 4 },
  rule,
  unit: 'carton',
  ...more,
});
const cartons = qty => ({ unit: 'carton', qty });
const usually5 = { lastUnit: 'pack', lastQty: 20, medianPieces: 120 };

function start(first, host = {}) {
  const saves = [];
  const told = [];
  const keying = new Keying({
    save: async ({ product, amount }) =>
      void saves.push(
        `${product.id} ${amount ? `${amount.qty} ${amount.unit}` : 'removed'}`,
      ),
    confirm: async () => (told.push('asked'), true),
    dropped: (_, error) => told.push(error),
    saveFailed: error => told.push(error.message),
    ...host,
  });
  void keying.moveTo(first);
  const press = digits =>
    [...digits].forEach(digit => keying.pressDigit(digit));
  return { keying, press, saves, told };
}

test('60 against a maximum of 50 never orders 6, even if the app is left between the digits', async () => {
  const { keying, press, saves, told } = start(item('a', { line: cartons(4) }));
  press('6');
  keying.saveSoFar();
  press('0');
  await keying.moveTo();
  expect(saves).toEqual(['a 6 carton', 'a 4 carton']);
  expect(told).toEqual(['above_max']);
});

test('after a refused Next, the next row’s digits do not make 2 into 23', async () => {
  const { keying, press, saves } = start(
    item('a', { rule: { ...rule, minQty: 10 } }),
  );
  press('2');
  expect(keying.holdsRow()).toBe(true);
  press('3');
  expect(keying.holdsRow()).toBe(true);
  keying.erase();
  press('12');
  expect(keying.holdsRow()).toBe(false);
  await keying.moveTo();
  expect(saves).toEqual(['a 12 carton']);
});

test('a quantity keyed over the same one is saved, since a colleague may have changed the line', async () => {
  const { keying, press, saves } = start(item('a', { line: cartons(4) }));
  press('4');
  await keying.moveTo();
  expect(saves).toEqual(['a 4 carton']);
});

test('whatever is keyed, a row ends with the whole number shown or with what it had', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(...'0156', 'erase', 'saveSoFar'), {
        maxLength: 9,
      }),
      async keys => {
        const row = item('a', { line: cartons(4) });
        const { keying, press } = start(row);
        for (const key of keys) {
          if (key.length === 1) press(key);
          else keying[key]();
        }
        const { text } = keying.entry;
        await keying.moveTo();
        const valid = Number(text) >= 1 && Number(text) <= 50;
        expect(keying.amountOf(row)).toEqual(
          text === '' ? null : cartons(valid ? Number(text) : 4),
        );
      },
    ),
    { seed: 4, numRuns: 500 },
  ));

test('the next row takes keys before the last save has finished, and rows passed over save nothing', () => {
  const saves = [];
  const { keying, press } = start(item('a'), {
    save: change => (saves.push(change), new Promise(() => {})),
  });
  press('3');
  void keying.moveTo(item('b', { line: cartons(2) }));
  void keying.moveTo(item('c'));
  press('12');
  void keying.moveTo(item('a'));
  expect(keying.entry.text).toBe('3');
  expect(saves.map(({ product, amount }) => [product.id, amount.qty])).toEqual([
    ['a', 3],
    ['c', 12],
  ]);
});

test('Last, Unit and clearing', async () => {
  const { keying, saves } = start(item('a', { usual: usually5 }));
  keying.repeatLast();
  await keying.moveTo(item('b', { line: cartons(12) }));
  keying.switchUnit();
  await keying.moveTo(item('c', { line: cartons(12) }));
  keying.erase();
  await keying.moveTo();
  expect(saves).toEqual(['a 20 pack', 'b 12 pack', 'c removed']);
});

test('five times the usual asks once', async () => {
  const row = item('a', { usual: usually5 });
  const { keying, press, told } = start(row);
  for (const [digits, questions] of [
    ['24', 0],
    ['25', 1],
    ['30', 1],
  ] as const) {
    await keying.moveTo(row);
    press(digits);
    await keying.moveTo();
    expect(told).toHaveLength(questions);
  }
});

test('an unusual quantity that is not confirmed is not kept, and the row stays open', async () => {
  const row = item('a', { usual: usually5, line: cartons(5) });
  const { keying, press } = start(row, { confirm: async () => false });
  press('50');
  keying.saveSoFar();
  expect(await keying.moveTo(item('b'))).toBe(false);
  expect(keying.entry).toMatchObject({ item: row, text: '5' });
  expect(keying.amountOf(row)).toEqual(cartons(5));
});

test('a save that fails goes back to its row, with the text', async () => {
  const row = item('a');
  const { keying, press, told } = start(row, {
    save: () => Promise.reject(new Error('Full')),
  });
  press('7');
  await keying.moveTo(item('b'));
  expect(told).toEqual(['Full']);
  expect(keying.entry).toMatchObject({ item: row, text: '7' });
  expect(keying.amountOf(row)).toBeNull();
});
