import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { dcLines, limits, units } from '@outlet-link/domain';

import {
  id,
  isBetween,
  isOneOf,
  isSubsetOf,
  isTidyText,
} from '../../db/columns';

/**
 * A row for each transaction that changed products, numbered in commit order by
 * a trigger. The stamp tells a version from its namesake in a restored database.
 */
export const catalogueVersions = pgTable('catalogue_versions', {
  version: bigint({ mode: 'number' }).primaryKey(),
  stamp: uuid().notNull().defaultRandom(),
});

export const categories = pgTable(
  'categories',
  {
    id: id(),
    parentId: uuid(),
    dcLine: text({ enum: dcLines }).notNull(),
    name: text().notNull(),
    sort: integer().notNull().default(0),
  },
  t => [
    unique('category_has_one_line').on(t.id, t.dcLine),
    unique('category_name_is_unique')
      .on(t.dcLine, t.parentId, t.name)
      .nullsNotDistinct(),
    foreignKey({
      name: 'parent_category_is_of_the_same_line',
      columns: [t.parentId, t.dcLine],
      foreignColumns: [t.id, t.dcLine],
    }),
    check('category_line_is_known', isOneOf(t.dcLine, dcLines)),
    check('category_name_is_tidy', isTidyText(t.name)),
  ],
);

export const products = pgTable(
  'products',
  {
    id: id(),
    sku: text().notNull().unique(),
    name: text().notNull(),
    categoryId: uuid().notNull(),
    dcLine: text({ enum: dcLines }).notNull(),
    description: text().notNull().default(''),
    shelfLife: text().notNull().default(''),
    barcode: text(),
    photoPaths: text().array().notNull().default([]),
    piecesPerPack: integer().notNull().default(1),
    packsPerCarton: integer().notNull().default(1),
    allowedUnits: text({ enum: units }).array().notNull().default(['piece']),
    minQty: integer().notNull().default(1),
    maxQty: integer().notNull().default(999),
    active: boolean().notNull().default(true),
    /** Set by a trigger whenever the row changes. */
    version: bigint({ mode: 'number' }).notNull().default(0),
  },
  t => [
    index('products_by_version').on(t.version, t.id),
    foreignKey({
      name: 'category_is_of_the_products_line',
      columns: [t.categoryId, t.dcLine],
      foreignColumns: [categories.id, categories.dcLine],
    }),
    check('sku_is_tidy', isTidyText(t.sku)),
    check('product_name_is_tidy', isTidyText(t.name)),
    check(
      'pack_sizes_are_in_range',
      sql`${isBetween(t.piecesPerPack, 1, limits.packSize)} and ${isBetween(t.packsPerCarton, 1, limits.packSize)}`,
    ),
    check(
      'allowed_units_are_known',
      sql`array_ndims(${t.allowedUnits}) is not distinct from 1 and ${isSubsetOf(t.allowedUnits, units)}`,
    ),
    check(
      'quantity_limits_are_in_order',
      sql`${t.minQty} between 1 and ${t.maxQty} and ${isBetween(t.maxQty, 1, limits.quantity)}`,
    ),
    check(
      'photo_paths_are_a_list',
      sql`array_position(${t.photoPaths}, null) is null`,
    ),
  ],
);
