import { z } from 'zod';

import { type api, id, type Product, type ReplyOf } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { readCursor, writeCursor } from '../../http/paging';

const defaultPageSize = 2_000;
const lastId = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A version's token, then the version and id of the last product sent. */
const syncPosition = z.tuple([z.string(), z.int(), id]);

/** The catalogue's version when `token` was given out, if that was in this database's past. */
async function versionOf(db: Db, token = '') {
  const [, version] = /^(\d{1,15})\./.exec(token) ?? [];
  if (!version) return undefined;
  const [known] = await db.query<{ version: number; stamp: string }>(
    'select version, stamp from catalogue_versions where version = $1',
    [version],
  );
  return known && token === tokenOf(known) ? known.version : undefined;
}

const tokenOf = ({ version, stamp }: { version: number; stamp: string }) =>
  `${version}.${stamp}`;

async function startingPoint(
  db: Db,
  { since, cursor }: { since?: string; cursor?: string },
): Promise<[version: number, id: string] | undefined> {
  if (cursor) {
    const [token, ...position] = readCursor(cursor, syncPosition);
    return (await versionOf(db, token)) === undefined ? undefined : position;
  }
  const version = await versionOf(db, since);
  return version === undefined ? undefined : [version, lastId];
}

/**
 * A page of products in the order of their last change. One that changes during
 * a sync moves to the end, so it is sent again rather than missed.
 */
export async function productChanges(
  db: Db,
  query: { since?: string; cursor?: string; limit?: number },
): Promise<ReplyOf<typeof api.products>> {
  const { limit = defaultPageSize } = query;
  const start = await startingPoint(db, query);
  const head = only(
    await db.query<{ version: number; stamp: string }>(
      'select version, stamp from catalogue_versions order by version desc limit 1',
    ),
  );
  const changed =
    'from products where (version, id) > ($1, $2) and version <= $3';
  const range = [...(start ?? [-1, lastId]), head.version];
  const rows = await db.query<Product & { version: number }>(
    `select id, sku, name, category_id, dc_line, description, shelf_life, barcode,
            to_json(photo_paths) as photo_paths, pieces_per_pack, packs_per_carton,
            to_json(allowed_units) as allowed_units, min_qty, max_qty, active, version
     ${changed} order by version, id limit $4`,
    [...range, limit + 1],
    { prepare: false },
  );
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const page = {
    items: rows.slice(0, limit).map(({ version, ...product }) => product),
    next: last ? writeCursor([tokenOf(head), last.version, last.id]) : null,
    version: tokenOf(head),
    reset: !start,
  };
  if (query.cursor && start) return page;
  if (!last) return { ...page, total: rows.length };
  const counted = await db.query<{ total: number }>(
    `select count(*) as total ${changed}`,
    range,
  );
  return { ...page, ...only(counted) };
}
