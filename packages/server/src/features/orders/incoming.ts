import { z } from 'zod';

import {
  type api,
  channelOf,
  date,
  type IncomingOrdersQuery,
  type OrderStage,
  type OrderSummary,
  type ReplyOf,
  text,
} from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Person } from '../../http/callers';
import { defaultPageSize, pageOfRows, readCursor } from '../../http/paging';
import { summaryColumns } from './read';

const inHand = `o.status in ('accepted', 'picking', 'dispatched')`;
const lastIsPlanned = `exists (
  select from deliveries d
  where d.order_id = o.id and not d.voided and not d.partial and d.status <> 'failed')`;

const atStage: Record<OrderStage, string> = {
  to_accept: `o.status = 'submitted'`,
  to_plan: `${inHand} and not ${lastIsPlanned}`,
  planned: `${inHand} and ${lastIsPlanned}`,
};

const sortKey = 'o.delivery_date, o.delivery_slot, o.channel, l.code, o.number';
const word = text(100);
const position = z.tuple([date, word, word, word, word]);
const start = ['2000-01-01', '', '', '', ''];

export async function incomingOrders(
  db: Db,
  manager: Person,
  { stage, channel, cursor, limit = defaultPageSize }: IncomingOrdersQuery,
): Promise<ReplyOf<typeof api.incomingOrders>> {
  const after = cursor ? readCursor(cursor, position) : start;
  const rows = await db.query<OrderSummary>(
    `select ${summaryColumns} from orders o join locations l on l.id = o.location_id
     where o.dc_id = $1 and ${atStage[stage]} and o.channel = coalesce($2, o.channel)
       and (${sortKey}) > ($4, $5, $6, $7, $8)
     order by ${sortKey} limit $3`,
    [manager.dcId, channel, limit + 1, ...after],
    { prepare: false },
  );
  return pageOfRows(rows, limit, order => [
    order.deliveryDate,
    order.deliverySlot,
    channelOf(order),
    order.location.code,
    order.number,
  ]);
}
