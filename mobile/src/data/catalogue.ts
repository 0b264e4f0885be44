import { api, barcodeKey, type Product } from '@outlet-link/domain';

import type { Reader } from '@/db/database';

import { productsTopic } from './core/catalogueSync';
import { replySource } from './core/replies';
import { localSource, type Source } from './core/source';

export const categories = replySource(api.categories, {});

const parsed = (row: { body: string }): Product =>
  JSON.parse(row.body) as Product;

/** Those of `ids` that the phone holds, inactive ones too. */
export async function readProducts(
  sql: Reader,
  ids: readonly string[],
): Promise<Map<string, Product>> {
  const rows = await sql.all<{ body: string }>(
    'SELECT body FROM products WHERE id IN (SELECT value FROM json_each(?))',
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

export async function findByBarcode(
  sql: Reader,
  scanned: string,
): Promise<Product | undefined> {
  const row = await sql.one<{ body: string }>(
    'SELECT body FROM products WHERE barcode_key = ? ORDER BY active DESC',
    barcodeKey(scanned),
  );
  return row && parsed(row);
}
