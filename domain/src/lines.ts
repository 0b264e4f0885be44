import { z } from 'zod';

import { formatCount, id } from './fields';
import { limits } from './limits';
import { unit } from './units';

const upTo = (most: number) =>
  z
    .int()
    .min(1)
    .max(most, `At most ${formatCount(most)}`);

export const qty = upTo(limits.quantity);
export const packSize = upTo(limits.packSize);
export const pieces = z.int().nonnegative();
export const amount = z.object({ unit, qty });

/** A line as it is sent. The pack sizes are those its author saw; without them, today's apply. */
export const lineInput = amount.extend({
  productId: id,
  piecesPerPack: packSize.optional(),
  packsPerCarton: packSize.optional(),
});
export type LineInput = z.infer<typeof lineInput>;

/** A line of any document, with the pack sizes that it was made with. */
export const line = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  unit,
  qty: z.int(),
  pieces,
  piecesPerPack: z.int(),
  packsPerCarton: z.int(),
});
export type Line = z.infer<typeof line>;

export const lineTotals = z.object({
  lineCount: z.int(),
  totalPieces: z.number(),
});

export function listOfLines<Item extends z.ZodType>(item: Item) {
  const refusal = `At most ${formatCount(limits.linesPerDocument)} lines a document`;
  return z.array(item).max(limits.linesPerDocument, refusal);
}

export function oneLinePerProduct<
  Item extends z.ZodType<{ productId: string }>,
>(item: Item) {
  return listOfLines(item).refine(
    lines => new Set(lines.map(each => each.productId)).size === lines.length,
    'A product is listed twice',
  );
}
