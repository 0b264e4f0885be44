import {
  type Amount,
  formatCount,
  type PackSizes,
  pieceFactors,
  piecesOf,
  type QuantityError,
  type QuantityRule,
  totalPieces,
  type Unit,
} from '@outlet-link/domain';

import { i18n } from '@/i18n';

/** A product's name that never wraps inside a size such as "350 g". */
export const nameText = (name: string): string =>
  name.replace(/(\d) (?=[a-z]{1,2}\b)/gi, '$1\u00a0');

/** "5 cartons" */
export const amountText = ({ unit, qty }: Amount): string =>
  i18n.t(`common.quantity.${unit}`, { count: qty });

/** "5" beside a box that shows the same unit, otherwise "5 packs". */
export const amountBeside = (amount: Amount, shown: Unit): string =>
  amount.unit === shown ? formatCount(amount.qty) : amountText(amount);

export const piecesText = (count: number): string =>
  i18n.t('common.pieces', { count });

/** "5 × 4 × 6 = 120 pieces" */
export function sumText(amount: Amount, sizes: PackSizes): string {
  const pieces = piecesText(piecesOf(amount, sizes));
  const factors = pieceFactors(amount, sizes).map(formatCount);
  if (factors.length === 1) return pieces;
  return i18n.t('lines.sum', { factors: factors.join(' × '), pieces });
}

/** "24 lines · 1,416 pieces" */
export function totalsText(
  of:
    readonly { pieces: number }[] | { lineCount: number; totalPieces: number },
): string {
  const [count, pieces] =
    'lineCount' in of
      ? [of.lineCount, of.totalPieces]
      : [of.length, totalPieces(of)];
  return i18n.t('lines.totals', {
    lines: i18n.t('common.lines', { count }),
    pieces: piecesText(pieces),
  });
}

/** Says what is allowed. */
export function quantityErrorText(
  error: QuantityError,
  unit: Unit,
  { allowedUnits, minQty, maxQty }: QuantityRule,
): string {
  if (error === 'unit_not_allowed') {
    const units = allowedUnits
      .map(each => i18n.t(`common.unitWords.${each}`, { count: 1 }))
      .join(i18n.t('lines.errors.or'));
    return i18n.t('lines.errors.unit_not_allowed', { units });
  }
  const limits = { min: minQty, max: amountText({ unit, qty: maxQty }) };
  if (minQty === maxQty) return i18n.t('lines.errors.exactly', limits);
  return error === 'not_whole'
    ? i18n.t('lines.errors.not_whole', limits)
    : i18n.t('lines.errors.range', limits);
}

/** A median, in the unit being ordered if it fills one. */
export function usualText(
  medianPieces: number,
  unit: Unit,
  sizes: PackSizes,
): string {
  const qty = medianPieces / piecesOf({ unit, qty: 1 }, sizes);
  return qty < 1
    ? piecesText(Math.round(medianPieces))
    : formatCount(Math.round(qty));
}

const mostNamed = 5;

/** The first few of a list that may be long. */
export function firstFew(texts: readonly string[]): string[] {
  const count = texts.length - mostNamed;
  if (count <= 1) return [...texts];
  return [...texts.slice(0, mostNamed), i18n.t('lines.andMore', { count })];
}
