import {
  type DeliveryMove,
  deliveryMoves,
  type DeliveryStatus,
  type DeliverySummary,
} from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { type Caller, isInScope } from '../../http/callers';
import { notFound, Refusal } from '../../http/refusal';
import { plausibleTime } from '../../time';
import { type Actor, recordEvents } from '../events/events';
import { findDelivery } from './access';
import { readDeliverySummary } from './read';
import { lockSource, settleSource, type Source } from './sources';

export const deliveryIsVoid = ({ number }: DeliverySummary): Refusal =>
  new Refusal(
    'delivery_void',
    `Delivery ${number} was withdrawn or planned again.`,
  );

/** Sets the status and writes its events, under the source's lock. Gives whether anything changed. */
export async function setDeliveryStatus(
  tx: Db,
  delivery: DeliverySummary,
  { status, reason }: Pick<DeliveryMove, 'status' | 'reason'>,
  actor: Actor,
  { at, now }: { at: Date; now: Date },
): Promise<boolean> {
  const passed = deliveryMoves[delivery.status][status];
  if (!passed) {
    throw new Refusal(
      'invalid_status',
      `Delivery ${delivery.number} is already ${delivery.status}.`,
    );
  }
  if (passed.length === 0) return false;
  if (delivery.voided) throw deliveryIsVoid(delivery);
  const note = status === 'failed' ? reason : null;
  await tx.query(
    `update deliveries set status = $2, failure_reason = $3, version = version + 1, updated_at = $4
     where id = $1`,
    [delivery.id, status, note, now],
  );
  const changes = passed.map(step => ({
    docId: delivery.id,
    status: step,
    note,
  }));
  await recordEvents(tx, 'delivery', changes, actor, at);
  return true;
}

export async function moveDelivery(
  tx: Db,
  caller: Caller,
  id: string,
  move: DeliveryMove,
  now: Date,
): Promise<void> {
  const facts = await findDelivery(tx, caller, id);
  const source = await lockSource(tx, facts, now);
  const delivery = await readDeliverySummary(tx, id);
  // A receipt outranks whatever the driver reports.
  if (delivery.receiptId) return;
  const at = plausibleTime(move.at, facts.createdAt, now);
  if (await setDeliveryStatus(tx, delivery, move, caller, { at, now })) {
    await settleSource(tx, source, caller, now, at);
  }
}

/** Voids the deliveries of the locked source that are in one of `statuses`: all of them, or the one with `id`. */
export async function voidDeliveries(
  tx: Db,
  source: Pick<Source, 'column' | 'id'>,
  which: { id?: string; statuses: DeliveryStatus[]; note: string },
  actor: Actor,
  now: Date,
): Promise<void> {
  const changes = await tx.query<{
    docId: string;
    status: string;
    note: string;
  }>(
    `update deliveries set voided = true, version = version + 1, updated_at = $4
     where ${source.column} = $1 and id = coalesce($2, id) and status = any($3) and not voided
     returning id as doc_id, 'voided' as status, $5::text as note`,
    [source.id, which.id ?? null, which.statuses, now, which.note],
  );
  if (changes.length > 0)
    await recordEvents(tx, 'delivery', changes, actor, now);
}

export async function withdrawDelivery(
  tx: Db,
  caller: Caller,
  id: string,
  now: Date,
): Promise<void> {
  const facts = await findDelivery(tx, caller, id);
  if (!isInScope(caller, facts)) throw notFound('delivery');
  const source = await lockSource(tx, facts, now);
  const { number, status, voided } = await readDeliverySummary(tx, id);
  if (voided) return;
  if (status !== 'planned') {
    throw new Refusal(
      'invalid_status',
      `Delivery ${number} is marked ${status}; only one that is still planned can be withdrawn.`,
    );
  }
  await voidDeliveries(
    tx,
    source,
    { id, statuses: [status], note: 'Withdrawn' },
    caller,
    now,
  );
  await settleSource(tx, source, caller, now);
}
