import {
  dcLines,
  type Location,
  orderChannels,
  units,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { code, type Fault, faultIn, keyword } from './cells';
import { keyIndex, lostZeros, withoutZeros } from './merge';

export const lineNames = {
  fruit_veg: ['fruit vegetable', 'fruit vegetables', 'fruits vegetables'],
  eggs: ['egg'],
  grocery: ['groceries'],
};
export const lineCell = keyword(dcLines, lineNames);
export const channelCell = keyword(orderChannels, lineNames);

export const unitCell = keyword(units, {
  carton: ['cartons', 'ctn'],
  pack: ['packs'],
  piece: ['pieces', 'pc', 'pcs'],
});

export const locationCodeCell = code(40);
export const skuCell = code(64);

export type Place = Pick<Location, 'id' | 'code' | 'type'> & {
  dcId?: string | null;
};

export const storedPlaces = (db: Db): Promise<Place[]> =>
  db.query('select id, code, type, dc_id from locations');

export type PlaceFinder = (
  code: string,
  want?: 'dc' | 'outlet',
) => Place | Fault;

/** An 'outlet' may be a van. */
export function placeFinder(places: readonly Place[]): PlaceFinder {
  const index = keyIndex(places, place => place.code);
  return (typed, want) => {
    const place = index.find(typed);
    if (!place) {
      const padded = index.withZeros(typed);
      return padded
        ? lostZeros(typed, padded)
        : faultIn(typed, 'is not the code of a known location');
    }
    if (!want || (want === 'dc') === (place.type === 'dc')) return place;
    return faultIn(
      typed,
      want === 'dc' ? 'is not a DC' : 'is not an outlet or van',
    );
  };
}

/**
 * Gives the ways in which typed keys may be stored: in another case, or with
 * zeros that a spreadsheet dropped. Most stored keys have neither small letters
 * nor a leading zero, so only the others are read.
 */
export async function storedSpellings(
  db: Db,
  table: string,
  column: string,
): Promise<(keys: string[]) => string[]> {
  const { keys: unusual } = only(
    await db.query<{ keys: string[] | null }>(
      `select json_agg(${column}) as keys from ${table} where ${column} ~ '^0|[^ -Z]'`,
    ),
  );
  const plain = (key: string) => withoutZeros(key.toUpperCase());
  const spellings = new Map<string, string[]>();
  for (const key of unusual ?? []) {
    spellings.set(plain(key), [key, ...(spellings.get(plain(key)) ?? [])]);
  }
  const waysOf = (key: string) => [
    key.toUpperCase(),
    ...(spellings.get(plain(key)) ?? []),
  ];
  return keys => [...new Set(keys.flatMap(waysOf))];
}

/** Looks up a batch of SKUs. `columns` must include `sku`. */
export async function productFinder<Product extends { sku: string }>(
  db: Db,
  columns: string,
): Promise<(skus: string[]) => Promise<(sku: string) => Product | Fault>> {
  const spellings = await storedSpellings(db, 'products', 'sku');
  return async skus => {
    const products = await db.query<Product>(
      `select ${columns} from products where sku = any($1)`,
      [spellings(skus)],
    );
    const index = keyIndex(products, product => product.sku);
    return sku => {
      const padded = index.withZeros(sku);
      return (
        index.find(sku) ??
        (padded
          ? lostZeros(sku, padded)
          : faultIn(sku, 'is not the SKU of a known product'))
      );
    };
  };
}
