import {
  api,
  barcodeKey,
  type Category,
  type DcLine,
  dcLines,
  type Product,
} from '@outlet-link/domain';

import type { Reader } from '@/db/database';

import {
  catalogueProgress,
  catalogueProgressTopic,
  folded,
  productsTopic,
  syncCatalogue,
} from './core/catalogueSync';
import { replySource } from './core/replies';
import { derivedSource, localSource, type Source } from './core/source';

/** Depth first: each category, then its sub-categories. */
export const categories: Source<Category[]> = derivedSource(
  replySource(api.categories, {}),
  'in order',
  [],
  async reply => {
    const sorted =
      reply &&
      [...reply.items].sort(
        (a, b) =>
          dcLines.indexOf(a.dcLine) - dcLines.indexOf(b.dcLine) ||
          a.sort - b.sort,
      );
    return sorted
      ?.filter(category => !category.parentId)
      .flatMap(top => [top, ...sorted.filter(sub => sub.parentId === top.id)]);
  },
);

/** How far a first load has come. Null once the phone holds the whole catalogue. */
export const catalogueLoad = localSource(
  'catalogue load',
  [catalogueProgressTopic],
  async sql => {
    const progress = await catalogueProgress.read(sql);
    if (progress?.loadedWhole) return null;
    return { done: progress?.done ?? 0, total: progress?.total ?? 0 };
  },
);

const parsed = (row: { body: string }): Product =>
  JSON.parse(row.body) as Product;

/** Those of `ids` that the phone holds, inactive ones too, by name. */
export async function readProducts(
  sql: Reader,
  ids: readonly string[],
): Promise<Map<string, Product>> {
  const rows = await sql.all<{ body: string }>(
    'SELECT body FROM products WHERE id IN (SELECT value FROM json_each(?)) ORDER BY +words',
    JSON.stringify(ids),
  );
  return new Map(rows.map(parsed).map(product => [product.id, product]));
}

export function productsById(
  ids: readonly string[],
): Source<Map<string, Product>> {
  return localSource(`products/${ids.join()}`, [productsTopic], sql =>
    readProducts(sql, ids),
  );
}

/** Null when the phone does not hold it. */
export function productById(id: string): Source<Product | null> {
  return localSource(
    `product/${id}`,
    [productsTopic],
    async sql => (await readProducts(sql, [id])).get(id) ?? null,
  );
}

export function firstPhotosOf(
  productIds: readonly string[],
): Source<Record<string, string | null>> {
  const ids = JSON.stringify(productIds);
  return localSource(`photos/${ids}`, [productsTopic], async sql => {
    const row = await sql.one<{ paths: string }>(
      `SELECT json_group_object(p.id, p.body ->> '$.photoPaths[0]') AS paths
       FROM json_each(?) wanted CROSS JOIN products p ON p.id = wanted.value`,
      ids,
    );
    return JSON.parse(row?.paths ?? '{}') as Record<string, string | null>;
  });
}

/** By barcode, or by SKU as on a shelf label. */
export async function findByCode(
  sql: Reader,
  code: string,
): Promise<Product | undefined> {
  const row = await sql.one<{ body: string }>(
    'SELECT body FROM products WHERE barcode_key = ? OR sku_key = ? ORDER BY active DESC',
    barcodeKey(code),
    folded(code.trim()),
  );
  return row && parsed(row);
}

/** Which products can be chosen. */
export interface Assortment {
  lines: readonly DcLine[];
  /** Delisted products too: stock of them can still break or go back. */
  delisted?: boolean;
}

export interface ProductFilter extends Assortment {
  /** With any words in it, the whole assortment is searched. */
  search: string;
  /** Otherwise these are listed, in this order. */
  categoryIds: readonly string[];
}

/** More words narrow a search no further, and SQLite limits an expression's depth. */
const mostWords = 12;

/** An exact SKU or barcode, then names that start with the first word, then the rest. */
async function readMatches(
  sql: Reader,
  { search, lines, delisted }: ProductFilter,
  limit: number,
): Promise<Product[]> {
  const text = folded(search).trim();
  const words = text.split(/\s+/).slice(0, mostWords);
  // instr, unlike LIKE, gives no character a meaning.
  const hasWords = words.map((_, at) => `instr(words, ?${at + 6})`);
  const offered = 'active >= ?1 AND instr(?2, line)';
  const matches = (range: string) =>
    `SELECT * FROM (
       SELECT rowid AS found FROM products INDEXED BY products_by_words
       WHERE ${[range, ...hasWords, offered].join(' AND ')} ORDER BY words LIMIT ?3)`;
  const rows = await sql.all<{ body: string }>(
    `SELECT body FROM (
       SELECT found, min(place) AS place FROM (
         SELECT found, row_number() OVER () AS place FROM (
           SELECT rowid AS found FROM products
           WHERE (sku_key = ?4 OR barcode_key = ?5) AND ${offered}
           UNION ALL ${matches(`words BETWEEN ?6 AND ?6 || char(1114111)`)}
           UNION ALL ${matches('true')}))
       GROUP BY found ORDER BY place LIMIT ?3)
     CROSS JOIN products ON products.rowid = found ORDER BY place`,
    Number(!delisted),
    lines.join(),
    limit,
    text,
    barcodeKey(search),
    ...words,
  );
  return rows.map(parsed);
}

async function readCategories(
  sql: Reader,
  { categoryIds, delisted }: ProductFilter,
  limit: number,
): Promise<Product[]> {
  const rows = await sql.all<{ body: string }>(
    `SELECT body FROM (
       SELECT p.rowid AS found, wanted.key AS place, words AS name FROM json_each(?) wanted
       CROSS JOIN products p ON category_id = wanted.value AND active >= ?
       ORDER BY place, name LIMIT ?)
     CROSS JOIN products ON products.rowid = found ORDER BY place, name`,
    JSON.stringify(categoryIds),
    Number(!delisted),
    limit,
  );
  return rows.map(parsed);
}

/** The first `limit` products of a search or of some categories. */
export function productList(
  filter: ProductFilter,
  limit: number,
): Source<Product[]> {
  const read = filter.search.trim() ? readMatches : readCategories;
  return {
    key: `products ${limit} ${JSON.stringify(filter)}`,
    topics: [productsTopic],
    refresh: syncCatalogue,
    async read(sql) {
      const found = await read(sql, filter, limit + 1);
      return { data: found.slice(0, limit), hasMore: found.length > limit };
    },
  };
}
