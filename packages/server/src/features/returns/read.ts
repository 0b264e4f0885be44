import type {
  Return,
  ReturnsQuery,
  ReturnStatus,
  ReturnSummary,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { type Caller, isInScope } from '../../http/callers';
import { listDocuments, scopeFilters } from '../../http/documents';
import { notFound } from '../../http/refusal';
import { locationName } from '../chain/references';
import { driversDeliveries } from '../deliveries/lists';
import { eventsOf } from '../events/events';
import { linesOf } from '../lines/lines';

const selectReturns = (more = '') => `
  select r.id, r.number, r.version, r.kind, r.status, r.location_id, ${locationName('l')} as location,
         r.dc_id, dc.name as dc_name, r.line_count, r.total_pieces, r.created_by,
         p.name as created_by_name, coalesce(r.at, r.created_at) as at, r.created_at ${more}
  from returns r
  join locations l on l.id = r.location_id
  join locations dc on dc.id = r.dc_id
  join profiles p on p.id = r.created_by`;

const onDriversList: ReturnStatus[] = ['approved', 'collected'];

export async function readReturn(db: Db, id: string): Promise<Return> {
  return {
    ...only(
      await db.query<Omit<Return, 'lines' | 'events'>>(
        `${selectReturns(', r.note, r.rejection_reason')} where r.id = $1`,
        [id],
      ),
    ),
    lines: await linesOf(db, 'return', id),
    events: await eventsOf(db, 'return', id),
  };
}

/** A driver sees a return only once it is approved. */
export async function findReturn(
  db: Db,
  caller: Caller,
  id: string,
): Promise<ReturnSummary> {
  const [found] = await db.query<ReturnSummary>(
    `${selectReturns()} where r.id = $1`,
    [id],
  );
  const isUnapproved =
    found?.status === 'requested' || found?.status === 'rejected';
  if (
    !found ||
    !isInScope(caller, found) ||
    (caller.kind === 'driver' && isUnapproved)
  ) {
    throw notFound('return');
  }
  return found;
}

export async function listReturns(
  db: Db,
  caller: Caller,
  query: ReturnsQuery,
  now: Date,
): Promise<{ items: ReturnSummary[]; next: string | null }> {
  const round =
    query.only && caller.kind === 'driver'
      ? await driversDeliveries(db, caller, now)
      : undefined;
  return listDocuments(
    db,
    { select: selectReturns(), alias: 'r' },
    {
      ...scopeFilters(caller, 'r'),
      'r.location_id = any(?)': round?.map(stop => stop.locationId),
      'r.status = ?': query.status,
      'r.status = any(?)': caller.kind === 'driver' ? onDriversList : null,
    },
    query,
  );
}
