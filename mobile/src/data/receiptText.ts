import type { TFunction } from 'i18next';

import {
  type Amount,
  amountOf,
  type CountField,
  countFields,
  type Problem,
  type ReceiptLine,
  type Unit,
} from '@outlet-link/domain';

export interface Difference {
  kind: CountField;
  amount: Amount;
}

/** Each in the shipped unit, or the largest smaller one that holds it exactly. */
export function differencesOf(line: ReceiptLine): Difference[] {
  const pieces = {
    short: line.expectedQty - line.receivedQty,
    extra: line.receivedQty - line.expectedQty,
    damaged: line.damagedQty,
  };
  return countFields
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

export function refusalText(
  { receivedByName, detail }: Problem,
  t: TFunction,
): string {
  return receivedByName
    ? t('receiving.alreadyReceivedBy', { name: receivedByName })
    : detail;
}
