import type {
  Delivery,
  DeliveryLine,
  DeliverySummary,
  Pallet,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { locationName } from '../chain/references';
import { eventsOf } from '../events/events';
import { linesOf } from '../lines/lines';

/** Reads `DeliverySummary` rows from `deliveries d`, and any further columns. */
export const selectDeliveries = (more = ''): string => `
  select d.id, d.number, d.version, d.order_id, d.to_id, coalesce(o.number, t.number) as reference,
         o.channel, d.location_id, ${locationName('l')} as location, d.driver_id,
         driver.name as driver_name, d.date, d.slot, d.stop_seq, d.qr_code, d.status,
         d.failure_reason, d.partial, d.voided, d.line_count, d.pallet_count,
         r.id as receipt_id, r.at as received_at, receiver.name as received_by_name ${more}
  from deliveries d
  join locations l on l.id = d.location_id
  left join orders o on o.id = d.order_id
  left join transfers t on t.id = d.to_id
  left join profiles driver on driver.id = d.driver_id
  left join receipts r on r.delivery_id = d.id
  left join profiles receiver on receiver.id = r.received_by`;

/** An order's or a transfer's, void ones too, oldest first. */
export function deliveriesOf(
  db: Db,
  column: 'order_id' | 'to_id',
  sourceId: string,
): Promise<DeliverySummary[]> {
  return db.query(
    `${selectDeliveries()} where d.${column} = $1 order by d.created_at, d.number`,
    [sourceId],
  );
}

export async function readDeliverySummary(
  db: Db,
  id: string,
): Promise<DeliverySummary> {
  return only(
    await db.query<DeliverySummary>(`${selectDeliveries()} where d.id = $1`, [
      id,
    ]),
  );
}

export function palletsOf(db: Db, deliveryId: string): Promise<Pallet[]> {
  return db.query(
    `select id, delivery_id, position, qr_code, status, lines
     from pallets where delivery_id = $1 order by position`,
    [deliveryId],
  );
}

/** The version is read first, so a change made meanwhile still shows as newer at the next poll. */
export async function readDelivery(db: Db, id: string): Promise<Delivery> {
  return {
    ...(await readDeliverySummary(db, id)),
    lines: await linesOf<DeliveryLine>(db, 'delivery', id),
    pallets: await palletsOf(db, id),
    events: await eventsOf(db, 'delivery', id),
  };
}
