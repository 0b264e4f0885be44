import type { DeliveriesQuery, DeliverySummary } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Caller, Person } from '../../http/callers';
import { listDocuments, scopeFilters } from '../../http/documents';
import { day, earlier } from '../../time';
import { selectDeliveries } from './read';

export async function listDeliveries(
  db: Db,
  caller: Caller,
  query: DeliveriesQuery,
): Promise<{ items: DeliverySummary[]; next: string | null }> {
  const { items, next } = await listDocuments<
    DeliverySummary & { createdAt: string }
  >(
    db,
    { select: selectDeliveries(', d.created_at'), alias: 'd' },
    {
      ...(caller.kind === 'driver'
        ? { 'd.driver_id = ?': caller.profileId }
        : scopeFilters(caller, 'd')),
      'd.date = ?': query.date,
      'd.status = ?': query.status,
    },
    query,
  );
  return { items: items.map(({ createdAt, ...summary }) => summary), next };
}

const inRouteOrder = 'order by d.date, d.slot, d.stop_seq, l.code, d.number';
const receiptsShownFor = 3 * day;

/** All that an outlet has yet to receive, however overdue, and what it received lately. */
export function outletsDeliveries(
  db: Db,
  outlet: Person,
  now: Date,
): Promise<DeliverySummary[]> {
  return db.query(
    `${selectDeliveries()}
     where d.location_id = $1 and not d.voided
       and (d.receipt_created_at is null or d.receipt_created_at > $2) ${inRouteOrder}`,
    [outlet.locationId, earlier(now, receiptsShownFor)],
  );
}

/**
 * Today's stops, in the DC's zone. One from the past week stays while it is
 * unfinished and for the day on which it ends, since a round may pass midnight.
 */
export function driversDeliveries(
  db: Db,
  driver: Person,
  now: Date,
): Promise<DeliverySummary[]> {
  const today = 'timezone($2, $3::timestamptz)::date';
  return db.query(
    `${selectDeliveries()}
     where d.driver_id = $1 and not d.voided and d.date between ${today} - 7 and ${today}
       and (d.date = ${today} or d.status in ('planned', 'departed')
            or timezone($2, d.updated_at)::date = ${today}) ${inRouteOrder}`,
    [driver.profileId, driver.profile.location.timeZone, now],
  );
}
