import { z } from 'zod';

import { id, instant } from './fields';

export const statusEvent = z.object({
  id,
  docType: z.string(),
  docId: id,
  status: z.string(),
  at: instant,
  /** Null when a system made the move. */
  by: id.nullable(),
  byName: z.string(),
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEvent>;

export const orderSteps = [
  'draft',
  'submitted',
  'accepted',
  'picking',
  'dispatched',
  'delivered',
] as const;
export const orderStatuses = [...orderSteps, 'cancelled'] as const;
export const orderStatus = z.enum(orderStatuses);
export type OrderStatus = z.infer<typeof orderStatus>;

/** Submitted, and neither delivered nor cancelled. */
export const openOrderStatuses: readonly OrderStatus[] = orderSteps.slice(
  1,
  -1,
);

/**
 * The statuses that an order passes on its way to `to`, each of which gets an
 * event. Empty when it is there already; null when the move is not allowed.
 */
export function orderMoves(
  from: OrderStatus,
  to: OrderStatus,
): OrderStatus[] | null {
  if (from === to) return [];
  if (from === 'cancelled') return null;
  if (to === 'cancelled') {
    return from === 'draft' || from === 'submitted' ? [to] : null;
  }
  // Only the outlet's submit, with its checks, takes an order out of draft.
  if (from === 'draft' && to !== 'submitted') return null;
  const passed = orderSteps.slice(
    orderSteps.indexOf(from) + 1,
    orderSteps.indexOf(to) + 1,
  );
  return passed.length > 0 ? passed : null;
}

export const returnStatuses = [
  'requested',
  'approved',
  'rejected',
  'collected',
  'completed',
] as const;
export const returnStatus = z.enum(returnStatuses);
export type ReturnStatus = z.infer<typeof returnStatus>;

/** Each move of a return: the status it starts from, and whose it is. */
export const returnMoves = {
  approved: { from: 'requested', by: 'dc_manager' },
  rejected: { from: 'requested', by: 'dc_manager' },
  collected: { from: 'approved', by: 'driver' },
  completed: { from: 'collected', by: 'dc_manager' },
} as const;

export const deliveryStatuses = [
  'planned',
  'departed',
  'delivered',
  'failed',
] as const;
export const deliveryStatus = z.enum(deliveryStatuses);
export type DeliveryStatus = z.infer<typeof deliveryStatus>;

export type DeliveryTarget = Exclude<DeliveryStatus, 'planned'>;

/** The statuses passed from one to another: none for a repeated or late move, null for one that is refused. */
export const deliveryMoves: Record<
  DeliveryStatus,
  Record<DeliveryTarget, DeliveryTarget[] | null>
> = {
  planned: {
    departed: ['departed'],
    delivered: ['departed', 'delivered'],
    failed: ['failed'],
  },
  departed: { departed: [], delivered: ['delivered'], failed: ['failed'] },
  failed: { departed: [], delivered: ['delivered'], failed: [] },
  delivered: { departed: [], delivered: [], failed: null },
};

export const palletStatuses = ['loaded', 'received', 'missing'] as const;

export const transferStatuses = [
  'open',
  'in_transit',
  'received',
  'cancelled',
] as const;
export const transferStatus = z.enum(transferStatuses);
export type TransferStatus = z.infer<typeof transferStatus>;
