import type { OrderableProduct, Product } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { memoise } from '../../memo';

export type ProductFacts = OrderableProduct & Pick<Product, 'sku' | 'name'>;

/** Selects the stamp that `lookUpProducts` needs, to save it a statement of its own. */
export const catalogueStamp =
  '(select stamp from catalogue_versions order by version desc limit 1)';

/** The catalogue has only a few different lists. */
const sharedUnits = memoise((list: Product['allowedUnits']) => list);

const capacity = 60_000;
let cache = { stamp: '', products: new Map<string, ProductFacts>() };

/**
 * Today's facts about these products, and maybe others; unknown ids are absent.
 * Any change to the catalogue, by plain SQL too, changes its stamp and so empties the cache.
 */
export async function lookUpProducts(
  db: Db,
  stamp: string,
  ids: string[],
): Promise<ReadonlyMap<string, ProductFacts>> {
  if (cache.stamp !== stamp || cache.products.size > capacity) {
    cache = { stamp, products: new Map() };
  }
  const { products } = cache;
  const missing = ids.filter(id => !products.has(id));
  if (missing.length > 0) {
    const rows = await db.query<ProductFacts & { id: string }>(
      `select id, sku, name, dc_line, active, allowed_units, min_qty, max_qty,
              pieces_per_pack, packs_per_carton
       from products where id = any($1)`,
      [missing],
    );
    for (const row of rows) {
      row.allowedUnits = sharedUnits(row.allowedUnits);
      products.set(row.id, row);
    }
  }
  return products;
}
