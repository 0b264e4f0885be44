import { hash } from 'node:crypto';

import { openOrderStatuses, type UsualItem } from '@outlet-link/domain';

import { columnsOf, type Db } from '../../db/database';
import { day, earlier } from '../../time';

const usualPeriod = 8 * 7 * day;

interface RecentOrder {
  id: string;
  isOpen: boolean;
}

/** Newest first. */
export const recentOrdersOf = (
  db: Db,
  locationId: string,
  now: Date,
): Promise<RecentOrder[]> =>
  db.query<RecentOrder>(
    `select id, status = any($3) as is_open from orders
     where location_id = $1 and submitted_at > $2 and status <> 'cancelled'
     order by submitted_at desc, number desc`,
    [locationId, earlier(now, usualPeriod), openOrderStatuses],
  );

/** A submitted order's lines never change, so the same orders give the same usual items. */
export const etagOf = (orders: RecentOrder[]): string =>
  `W/"${hash('sha256', JSON.stringify(orders), 'base64url')}"`;

export const usualItemsIn = (
  db: Db,
  orders: RecentOrder[],
): Promise<UsualItem[]> =>
  db.query<UsualItem>(
    `select product_id,
            (array_agg(unit order by age))[1] as last_unit,
            (array_agg(qty order by age))[1] as last_qty,
            percentile_cont(0.5) within group (order by pieces) as median_pieces,
            coalesce(sum(pieces) filter (where is_open), 0) as on_order_pieces
     from unnest($1::uuid[], $2::boolean[]) with ordinality as recent (id, is_open, age),
          -- The offset keeps the planner from reading every outlet's lines.
          lateral (select * from order_lines where order_id = recent.id offset 0) lines
     group by product_id order by product_id`,
    columnsOf(orders, 'id', 'isOpen'),
  );
