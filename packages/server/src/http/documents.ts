import { createHash } from 'node:crypto';

import type { Db } from '../db/database';
import { type Caller, type Person, scopeOf } from './callers';
import { newestFirst } from './paging';
import { Refusal } from './refusal';

/** SQL conditions with `?` for their value. One whose value is null or undefined is left out. */
export type Filters = Record<string, unknown>;

/** Keeps a list to the caller's outlet or DC. */
export function scopeFilters(caller: Caller, alias: string): Filters {
  const { locationId, dcId } = scopeOf(caller);
  return {
    [`${alias}.location_id = ?`]: locationId,
    [`${alias}.dc_id = ?`]: dcId,
  };
}

/** One page of the documents that `select` reads from the table called `alias`, newest first. */
export async function listDocuments<
  Row extends { number: string; createdAt: string },
>(
  db: Db,
  { select, alias }: { select: string; alias: string },
  filters: Filters,
  page: Parameters<typeof newestFirst>[0],
): Promise<{ items: Row[]; next: string | null }> {
  const paging = newestFirst(page);
  const values: unknown[] = [...paging.values];
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(
      ([sql, value]) =>
        `and (${sql.replaceAll('?', `$${values.push(value)}`)})`,
    );
  const rows = await db.query<Row>(
    `${select}
     where (${alias}.created_at, ${alias}.number) < ($1, $2) ${conditions.join(' ')}
     order by ${alias}.created_at desc, ${alias}.number desc limit $3`,
    values,
    { prepare: false },
  );
  return paging.pageOf(rows, row => row.createdAt);
}

/**
 * Takes the id that a client chose for a new document. The same request sent
 * again is recognised, with or without an Idempotency-Key and even while the
 * first is still running. Any other use of the id is refused.
 */
export async function claimId(
  tx: Db,
  table: 'receipts' | 'returns' | 'write_offs',
  author: Person,
  request: { id: string },
): Promise<{ fingerprint: string; isRepeat: boolean }> {
  const content = { ...request, authorId: undefined, locationId: undefined };
  const fingerprint = createHash('sha256')
    .update(author.profileId + JSON.stringify(content))
    .digest('base64url');
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [
    request.id,
  ]);
  const [earlier] = await tx.query<{ fingerprint: string | null }>(
    `select fingerprint from ${table} where id = $1`,
    [request.id],
  );
  if (earlier && earlier.fingerprint !== fingerprint) {
    throw new Refusal('id_in_use', 'A different document already has this id.');
  }
  return { fingerprint, isRepeat: earlier !== undefined };
}

/** Whose a document is, if it exists. */
export async function placesOf(
  db: Db,
  table: 'receipts' | 'write_offs',
  id: string,
): Promise<{ locationId: string; dcId: string } | undefined> {
  const [places] = await db.query<{ locationId: string; dcId: string }>(
    `select location_id, dc_id from ${table} where id = $1`,
    [id],
  );
  return places;
}
