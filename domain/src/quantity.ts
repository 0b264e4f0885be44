import { z } from 'zod';

import { limits } from './limits';
import { type Amount, type Unit, unit, units } from './units';

/** Limits are measured in whichever unit is chosen. */
export interface QuantityRule {
  allowedUnits: readonly Unit[];
  minQty: number;
  maxQty: number;
}

/** Returns and write-offs: three jars of a carton-only product can break. */
export const anyQuantity: QuantityRule = {
  allowedUnits: units,
  minQty: 1,
  maxQty: limits.quantity,
};

export const amountErrors = [
  'unit_not_allowed',
  'below_min',
  'above_max',
] as const;
export type AmountError = (typeof amountErrors)[number];
export type QuantityError = AmountError | 'required' | 'not_whole';

export function amountError(
  amount: Amount,
  rule: QuantityRule,
): AmountError | null {
  if (!rule.allowedUnits.includes(amount.unit)) return 'unit_not_allowed';
  if (amount.qty < rule.minQty) return 'below_min';
  if (amount.qty > rule.maxQty) return 'above_max';
  return null;
}

export type QuantityReading =
  | { amount: Amount; error?: undefined }
  | { amount?: undefined; error: QuantityError };

/** Reads what a person typed. Only digits count: "1e1" and "2,5" are refused, not guessed at. */
export function readQuantity(
  typed: string,
  chosenUnit: Unit,
  rule: QuantityRule,
): QuantityReading {
  // NFKC turns the full-width digits of East Asian keyboards into plain ones.
  const digits = typed.normalize('NFKC').trim();
  if (digits === '') return { error: 'required' };
  if (!/^\d+$/.test(digits)) return { error: 'not_whole' };
  const amount = { unit: chosenUnit, qty: Number(digits) };
  const error = amountError(amount, rule);
  return error ? { error } : { amount };
}

/** A form's unit and typed quantity, read as an Amount. An issue's message is its QuantityError. */
export function quantityEntry(rule: QuantityRule) {
  return z.object({ unit, typed: z.string() }).transform((entry, context) => {
    const { amount, error } = readQuantity(entry.typed, entry.unit, rule);
    if (amount) return amount;
    context.addIssue({ code: 'custom', path: ['typed'], message: error });
    return z.NEVER;
  });
}

const unusualFactor = 5;

/** Whether to ask once before saving: a slip of unit or digit shows as a jump in pieces. */
export function isUnusuallyLarge(
  pieces: number,
  medianPieces: number | undefined,
): boolean {
  return medianPieces !== undefined && pieces >= medianPieces * unusualFactor;
}
