import type { TFunction } from 'i18next';

import {
  type Amount,
  amountOf,
  type ReceiptLine,
  type Unit,
  units,
} from '@outlet-link/domain';

export interface Difference {
  kind: 'short' | 'extra' | 'damaged';
  amount: Amount;
}

/** Each in the shipped unit, or the largest smaller one that holds it exactly. */
export function differencesOf(line: ReceiptLine): Difference[] {
  const pieces = {
    short: line.expectedQty - line.receivedQty,
    extra: line.receivedQty - line.expectedQty,
    damaged: line.damagedQty,
  };
  return (['short', 'extra', 'damaged'] as const)
    .filter(kind => pieces[kind] > 0)
    .map(kind => ({ kind, amount: amountOf(pieces[kind], line, line.unit) }));
}

/** "2 cartons short", or "2 short" beside text that names the same unit. */
export function differenceText(
  { kind, amount }: Difference,
  t: TFunction,
  unitBeside?: Unit,
): string {
  return t(`receiving.differences.${kind}`, {
    amount:
      amount.unit === unitBeside
        ? t('receiving.number', { count: amount.qty })
        : t(`common.quantity.${amount.unit}`, { count: amount.qty }),
  });
}

/** The largest unit, up to the shipped one, in which all these pieces are whole numbers. */
export function unitFor(line: ReceiptLine, ...pieces: number[]): Unit {
  const needed = pieces.map(count => amountOf(count, line, line.unit).unit);
  return units.findLast(unit => needed.includes(unit)) ?? line.unit;
}
