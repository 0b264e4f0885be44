import type { OrderStatus, Slot, TransferStatus } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { notFound } from '../../http/refusal';
import type { Actor } from '../events/events';
import { moveOrder, touchOrder } from '../orders/moves';
import { advanceTransfer } from '../transfers/moves';

/** The order or transfer that a delivery carries. */
export interface Source {
  kind: 'order' | 'transfer';
  /** The column of `deliveries` that names it. */
  column: 'order_id' | 'to_id';
  id: string;
  number: string;
  status: OrderStatus | TransferStatus;
  /** Where the goods go. */
  locationId: string;
  locationCode: string;
  /** Null for a draft. */
  dcId: string | null;
  /** An order's window; for a transfer, the present day and half-day where it goes. */
  date: string;
  slot: Slot;
}

/**
 * Every change to a delivery, its pallets or its receipt first takes this lock,
 * which cancelling takes too. With one lock to take, none can deadlock, and each
 * sees all that the others did.
 */
export async function lockSource(
  tx: Db,
  { orderId, toId }: { orderId?: string | null; toId?: string | null },
  now: Date,
): Promise<Source> {
  const columns =
    's.id, s.number, s.status, s.dc_id, l.id as location_id, l.code as location_code';
  const [source] = orderId
    ? await tx.query<Source>(
        `select 'order' as kind, 'order_id' as column, ${columns},
                s.delivery_date as date, s.delivery_slot as slot
         from orders s join locations l on l.id = s.location_id
         where s.id = $1 for no key update of s`,
        [orderId],
      )
    : await tx.query<Source>(
        `select 'transfer' as kind, 'to_id' as column, ${columns},
                there::date as date, to_char(there, 'AM') as slot
         from transfers s join locations l on l.id = s.to_location_id,
              timezone(l.time_zone, $2::timestamptz) there
         where s.id = $1 for no key update of s`,
        [toId, now],
      );
  if (!source) throw notFound(orderId ? 'order' : 'transfer');
  return source;
}

/** Brings the locked source's status and version up to date with its deliveries. `at` dates any event. */
export async function settleSource(
  tx: Db,
  source: Source,
  actor: Actor,
  now: Date,
  at: Date = now,
): Promise<void> {
  const progress = only(
    await tx.query<
      Record<'hasLeft' | 'isDelivered' | 'isReceived', boolean | null>
    >(
      `select bool_or(status in ('departed', 'delivered')) as has_left,
              bool_or(not partial) and bool_and(status = 'delivered') as is_delivered,
              bool_or(not partial) and bool_and(receipt_created_at is not null) as is_received
       from deliveries where ${source.column} = $1 and not voided`,
      [source.id],
    ),
  );
  if (source.kind === 'transfer') {
    const underway = progress.hasLeft ? 'in_transit' : 'open';
    await advanceTransfer(
      tx,
      source.id,
      progress.isReceived ? 'received' : underway,
      actor,
      at,
    );
  } else {
    const underway = progress.hasLeft ? 'dispatched' : 'accepted';
    await moveOrder(
      tx,
      source.id,
      progress.isDelivered ? 'delivered' : underway,
      actor,
      at,
    );
    await touchOrder(tx, source.id, now);
  }
}
