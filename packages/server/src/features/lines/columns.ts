import { bigint, integer, text, uuid } from 'drizzle-orm/pg-core';

import { units } from '@outlet-link/domain';

import { products } from '../catalogue/tables';

export const count = () => bigint({ mode: 'number' }).notNull();

export const productId = () =>
  uuid()
    .notNull()
    .references(() => products.id);

/** A document's line, with the pack sizes that it was made with. */
export const lineColumns = () => ({
  productId: productId(),
  position: integer().notNull(),
  unit: text({ enum: units }).notNull(),
  qty: count(),
  pieces: count(),
  piecesPerPack: integer().notNull(),
  packsPerCarton: integer().notNull(),
});

/** Kept on the document, so that lists need not read its lines. */
export const totalColumns = () => ({
  lineCount: integer().notNull(),
  totalPieces: count(),
});
