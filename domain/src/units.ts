import { z } from 'zod';

/** Largest first. */
export const units = ['carton', 'pack', 'piece'] as const;
export const unit = z.enum(units);
export type Unit = z.infer<typeof unit>;

export interface PackSizes {
  piecesPerPack: number;
  packsPerCarton: number;
}

export interface Amount {
  unit: Unit;
  qty: number;
}

/** The numbers whose product is the pieces: 5 cartons may be [5, 4, 6]. */
export function pieceFactors(amount: Amount, sizes: PackSizes): number[] {
  switch (amount.unit) {
    case 'carton':
      return [amount.qty, sizes.packsPerCarton, sizes.piecesPerPack];
    case 'pack':
      return [amount.qty, sizes.piecesPerPack];
    case 'piece':
      return [amount.qty];
  }
}

export function piecesOf(amount: Amount, sizes: PackSizes): number {
  return pieceFactors(amount, sizes).reduce((total, factor) => total * factor);
}

/** Pieces in the largest unit, up to `largest`, that holds them exactly. */
export function amountOf(
  pieces: number,
  sizes: PackSizes,
  largest: Unit,
): Amount {
  for (const candidate of units.slice(units.indexOf(largest))) {
    const qty = pieces / piecesOf({ unit: candidate, qty: 1 }, sizes);
    if (Number.isInteger(qty)) return { unit: candidate, qty };
  }
  return { unit: 'piece', qty: pieces };
}

export function sameAmount(
  a: Amount | null | undefined,
  b: Amount | null | undefined,
): boolean {
  return a?.unit === b?.unit && a?.qty === b?.qty;
}

export function totalPieces(lines: readonly { pieces: number }[]): number {
  return lines.reduce((total, line) => total + line.pieces, 0);
}
