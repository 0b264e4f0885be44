import { canCancel, type OrderStatus } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { type Caller, type Person, scopeOf } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { recordEvents } from '../events/events';
import { moveOrder } from './moves';
import { findOrder } from './read';
import { draftChanged } from './submit';

/** Works on a draft alone, so it can never cancel what a colleague has submitted. */
export async function discardDraft(
  tx: Db,
  caller: Person,
  { id, version }: { id: string; version: number },
  now: Date,
): Promise<void> {
  const order = await findOrder(tx, caller, id, { lock: true });
  if (order.status === 'cancelled' && !order.submittedAt) return;
  if (order.status !== 'draft' || order.version !== version) {
    throw draftChanged(order);
  }
  await moveOrder(tx, id, 'cancelled', caller, now);
}

/** Repeating a move changes nothing. */
export async function changeStatus(
  tx: Db,
  caller: Caller,
  id: string,
  to: OrderStatus,
  now: Date,
): Promise<void> {
  const order = await findOrder(tx, caller, id, { lock: true });
  if (order.status === to) return;
  if (
    to === 'cancelled' &&
    order.status === 'submitted' &&
    !canCancel(order, now.getTime())
  ) {
    throw new Refusal(
      'cutoff_passed',
      `The cut-off has passed, so ${order.number} can no longer be cancelled.`,
    );
  }
  if (
    order.status === 'draft' ||
    to === 'draft' ||
    to === 'submitted' ||
    !(await moveOrder(tx, id, to, caller, now))
  ) {
    throw new Refusal(
      'invalid_status',
      `${order.number} has the status ${order.status}, so it cannot become ${to}.`,
    );
  }
}

export async function acceptDueOrders(
  tx: Db,
  caller: Caller,
  now: Date,
): Promise<number> {
  const accepted = await tx.query<{ docId: string; status: string }>(
    `update orders set status = 'accepted', version = version + 1, updated_at = $2
     where id in (
       select id from orders
       where status = 'submitted' and cutoff_at <= $2 and ($1::uuid is null or dc_id = $1)
       order by id for no key update
     )
     returning id as doc_id, status`,
    [scopeOf(caller).dcId, now],
    { prepare: false },
  );
  await recordEvents(tx, 'order', accepted, caller, now);
  return accepted.length;
}
