import {
  type api,
  matchesOrdersQuery,
  openOrderStatuses,
  type OrdersQuery,
  type OrderSummary,
  type ReplyOf,
} from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { type Caller, scopeOf } from '../../http/callers';
import { newestFirst } from '../../http/paging';
import { draftsOf } from './drafts';
import { summaryColumns } from './read';

export async function listOrders(
  db: Db,
  caller: Caller,
  query: OrdersQuery,
): Promise<ReplyOf<typeof api.orders>> {
  const { locationId, dcId } = scopeOf(caller);
  const { type, dcLine, status, from, to } = query;
  if (status === 'draft') {
    const drafts = locationId ? await draftsOf(db, locationId) : [];
    const items = drafts
      .map(({ lines, events, deliveries, ...summary }) => summary)
      .filter(summary => matchesOrdersQuery(summary, query));
    return { items, next: null };
  }

  const page = newestFirst(query);
  const statuses = status === 'open' ? openOrderStatuses : status && [status];
  const rows = await db.query<OrderSummary>(
    `select ${summaryColumns} from (
       select * from orders
       where submitted_at is not null and (submitted_at, number) < ($1, $2)
         and ($4::uuid is null or location_id = $4) and ($5::uuid is null or dc_id = $5)
         and ($6::text is null or type = $6) and ($7::text is null or dc_line = $7)
         and ($8::text[] is null or status = any($8))
         and ($9::date is null or delivery_date >= $9)
         -- No order is delivered before it is submitted, so the search can start there.
         and ($10::date is null or delivery_date <= $10 and submitted_at < ($10 + 2)::timestamptz)
       order by submitted_at desc, number desc limit $3
     ) o order by submitted_at desc, number desc`,
    [...page.values, locationId, dcId, type, dcLine, statuses, from, to],
    { prepare: false },
  );
  return page.pageOf(rows, row => row.submittedAt);
}
