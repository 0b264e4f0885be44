import {
  api,
  deliveryMoves,
  type DeliverySummary,
  type DeliveryTarget,
} from '@outlet-link/domain';

import { type OutboxItem, step, type WriteKind } from '@/outbox/writeKind';

import { type Account, scopeOf } from './core/account';
import { keepWritten } from './core/documents';
import { type Unsent, unsentState } from './core/unsent';
import { deliveries } from './deliveries';

interface DriverMove extends Pick<
  DeliverySummary,
  'id' | 'number' | 'location'
> {
  status: DeliveryTarget;
  reason?: string;
  at: string;
}

export const driverMoves: WriteKind<DriverMove> = {
  name: 'delivery move',
  documentKey: ({ id }) => `delivery/${id}`,
  merge: (earlier, later) =>
    earlier.status === later.status ? earlier : undefined,
  steps: [
    step(api.moveDelivery, {
      request: ({
        authorId,
        locationId,
        payload: { id, status, reason, at },
      }) => ({
        params: { id },
        body: { authorId, locationId, status, reason, at },
      }),
      record: (tx, moved, item) =>
        keepWritten(tx, scopeOf(item), deliveries, moved, item.savedAt),
    }),
  ],
  describe: ({ payload: { number, location, status, reason } }, t) => ({
    title: t(`driving.moved.${status}`, { number }),
    emblem: 'delivery',
    contents: [
      { label: t('common.to'), value: location.name },
      ...(reason ? [{ label: t('common.reason'), value: reason }] : []),
    ],
  }),
};

/** Whether the move would change anything. A receipt outranks whatever the driver reports. */
export const canMove = (
  delivery: DeliverySummary,
  to: DeliveryTarget,
): boolean =>
  !delivery.receiptId && Boolean(deliveryMoves[delivery.status][to]?.length);

export function moveDeliveries(
  account: Account,
  moved: readonly DeliverySummary[],
  status: DeliveryTarget,
  reason?: string,
): Promise<void> {
  const at = new Date(account.now()).toISOString();
  return account.outbox.save(async enqueue => {
    for (const { id, number, location } of moved) {
      await enqueue(driverMoves, { id, number, location, status, reason, at });
    }
  });
}

/** The delivery as it will be once the driver's waiting moves have arrived. */
export function withMoves<Stored extends DeliverySummary>(
  stored: Stored,
  items: readonly OutboxItem<DriverMove>[],
): Stored & Unsent {
  const own = items.filter(item => item.payload.id === stored.id);
  const unsent = unsentState(own);
  const expected = unsent === 'waiting' ? own : [];
  return expected.reduce(
    (delivery, { payload: { status, reason = null } }) =>
      canMove(delivery, status)
        ? { ...delivery, status, failureReason: reason }
        : delivery,
    { ...stored, unsent },
  );
}
