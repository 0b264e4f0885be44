import {
  type Dashboard,
  type OrderChannel,
  writeOffReasons,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import type { Person } from '../../http/callers';
import { supplyOf } from '../schedule/supply';
import { cutoffOn, zoned } from '../schedule/windows';

type Queues = Pick<
  Dashboard,
  | 'ordersToAccept'
  | 'returnsToDecide'
  | 'returnsAwaitingCollection'
  | 'returnsToComplete'
>;

const asDate = (at: { epochMilliseconds: number }) =>
  new Date(at.epochMilliseconds);

export async function dashboardOf(
  db: Db,
  manager: Person<'dc_manager'>,
  now: Date,
): Promise<Dashboard> {
  const { dcId } = manager;
  const { timeZone } = manager.profile.location;
  const today = zoned(now.getTime(), timeZone).toPlainDate();
  const monday = today.subtract({ days: today.dayOfWeek - 1 });
  const startOf = (date: typeof today) =>
    asDate(date.toZonedDateTime(timeZone));

  const supplies = await supplyOf(db, dcId);
  const lines = await db.query<{
    dcLine: OrderChannel;
    beforeCutoff: number;
    afterCutoff: number;
  }>(
    `with today as materialized (
       select channel, submitted_at from orders
       where dc_id = $1 and submitted_at >= $2 and submitted_at < $3 and status <> 'cancelled')
     select channel as dc_line,
            count(*) filter (where submitted_at < cutoff) as before_cutoff,
            count(*) filter (where submitted_at >= cutoff) as after_cutoff
     from unnest($4::text[], $5::timestamptz[]) with ordinality as line (channel, cutoff, position)
     left join today using (channel) group by channel, position order by position`,
    [
      ...[dcId, startOf(today), startOf(today.add({ days: 1 }))],
      supplies.map(({ channel }) => channel),
      supplies.map(({ rule }) => asDate(cutoffOn(today, rule)).toISOString()),
    ],
  );

  const waiting = (table: string, status: string) =>
    `(select count(*) from ${table} where dc_id = $1 and status = '${status}')`;
  const queues = await db.query<Queues>(
    `select ${waiting('orders', 'submitted')} as orders_to_accept,
            ${waiting('returns', 'requested')} as returns_to_decide,
            ${waiting('returns', 'approved')} as returns_awaiting_collection,
            ${waiting('returns', 'collected')} as returns_to_complete`,
    [dcId],
  );

  // By when they were saved. None arrives before that, so `created_at` lets the index narrow the search.
  const writtenOff = await db.query<Dashboard['writeOffs'][number]>(
    `select reason, sum(total_pieces) as pieces from write_offs
     where dc_id = $1 and created_at >= $2
       and coalesce(at, created_at) >= $2 and coalesce(at, created_at) < $3 group by reason`,
    [dcId, startOf(monday), startOf(monday.add({ weeks: 1 }))],
  );

  return {
    date: today.toString(),
    weekStart: monday.toString(),
    lines,
    ...only(queues),
    writeOffs: writeOffReasons.map(
      reason =>
        writtenOff.find(each => each.reason === reason) ?? {
          reason,
          pieces: 0,
        },
    ),
  };
}
