import type { TransferStatus } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { type Actor, recordEvents } from '../events/events';

const steps: TransferStatus[] = ['open', 'in_transit', 'received'];

/** Raises the version, and moves the transfer on to `to` unless it is there or beyond. Each step passed gets an event. */
export async function advanceTransfer(
  tx: Db,
  id: string,
  to: Exclude<TransferStatus, 'cancelled'>,
  actor: Actor,
  at: Date,
): Promise<void> {
  const { status } = only(
    await tx.query<{ status: TransferStatus }>(
      'update transfers set version = version + 1 where id = $1 returning status',
      [id],
    ),
  );
  const passed = steps.slice(steps.indexOf(status) + 1, steps.indexOf(to) + 1);
  if (status === 'cancelled' || passed.length === 0) return;
  await tx.query('update transfers set status = $2 where id = $1', [id, to]);
  const changes = passed.map(step => ({ docId: id, status: step }));
  await recordEvents(tx, 'transfer', changes, actor, at);
}
