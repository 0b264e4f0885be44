import { z } from 'zod';

import { dcLine } from './chain';
import { id, pageOf, text } from './fields';
import { unit } from './units';

export const category = z.object({
  id,
  parentId: id.nullable(),
  dcLine,
  name: z.string(),
  sort: z.int(),
});
export type Category = z.infer<typeof category>;

export const product = z.object({
  id,
  sku: z.string(),
  name: z.string(),
  /** A sub-category, or a category where the product has none. */
  categoryId: id,
  dcLine,
  description: z.string(),
  shelfLife: z.string(),
  barcode: z.string().nullable(),
  /** Paths on the server, such as `/media/NAME`. */
  photoPaths: z.array(z.string()),
  piecesPerPack: z.int(),
  packsPerCarton: z.int(),
  allowedUnits: z.array(unit),
  minQty: z.int(),
  maxQty: z.int(),
  active: z.boolean(),
});
export type Product = z.infer<typeof product>;

export const productsQuery = z.object({
  /** The `version` of the last page of an earlier sync. */
  since: text(200).optional(),
  /** Carries on a sync by itself; `since` is then ignored. */
  cursor: text(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(5_000).optional(),
});

export const productsPage = pageOf(product).extend({
  /** Opaque. Keep it once `next` is null, and send it back as `since`. */
  version: z.string(),
  /**
   * This page starts the catalogue from nothing, because there was no `since`,
   * or `since` or `cursor` came from a different or restored database.
   */
  reset: z.boolean(),
  /** How many products this sync has in all; on its first page only. */
  total: z.int().optional(),
});
