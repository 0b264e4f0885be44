import { orderMoves, type OrderStatus } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { type Actor, recordEvents } from '../events/events';

/**
 * Moves an order forward inside the caller's transaction, with an event for each
 * step passed. Gives those steps: none if it is there already, and null, with
 * nothing changed, if it is cancelled, a draft or further on.
 */
export async function moveOrder(
  tx: Db,
  orderId: string,
  to: Exclude<OrderStatus, 'draft' | 'submitted'>,
  actor: Actor,
  at: Date,
): Promise<OrderStatus[] | null> {
  const { status } = only(
    await tx.query<{ status: OrderStatus }>(
      'select status from orders where id = $1 for no key update',
      [orderId],
    ),
  );
  const steps = orderMoves(status, to);
  if (!steps?.length) return steps;
  await tx.query(
    'update orders set status = $2, version = version + 1, updated_at = $3 where id = $1',
    [orderId, to, at],
  );
  const changes = steps.map(step => ({ docId: orderId, status: step }));
  await recordEvents(tx, 'order', changes, actor, at);
  return steps;
}

/** Raises the version when something else in an order's detail, such as a delivery, changes. */
export async function touchOrder(
  tx: Db,
  orderId: string,
  at: Date,
): Promise<void> {
  await tx.query(
    'update orders set version = version + 1, updated_at = $2 where id = $1',
    [orderId, at],
  );
}
