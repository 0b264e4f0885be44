import { z } from 'zod';

import type { Product } from './catalogue';
import { dcLine, locationName, type OrderChannel, orderChannel } from './chain';
import { deliverySummary } from './deliveries';
import { date, id, instant, pageQuery, version } from './fields';
import { line, lineTotals, pieces } from './lines';
import { amountError, amountErrors } from './quantity';
import { isBeforeCutoff, slot } from './schedule';
import {
  openOrderStatuses,
  orderStatus,
  orderStatuses,
  statusEvent,
} from './status';
import { type Amount, type PackSizes, piecesOf, unit } from './units';

export const orderTypes = ['dc', 'van_sales'] as const;
export const orderType = z.enum(orderTypes);

export const lineFault = z.enum([
  ...amountErrors,
  'inactive',
  'wrong_line',
  'pack_changed',
  'already_ordered',
]);
export type LineFault = z.infer<typeof lineFault>;

export const orderLine = line.extend({
  /** Who last set this line. */
  setBy: id.nullable(),
  setByName: z.string(),
  /** The number of the submitted order that has this product, while a late edit waits for Add or Drop. */
  alreadyIn: z.string().nullable(),
  /** Why submit would refuse this line today. Null once submitted. */
  fault: lineFault.nullable(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const orderSummary = lineTotals.extend({
  id,
  number: z.string(),
  version,
  type: orderType,
  /** Null for Van Sales. */
  dcLine: dcLine.nullable(),
  status: orderStatus,
  locationId: id,
  location: locationName,
  /** Null in the draft of a line that no DC supplies. */
  dcId: id.nullable(),
  dcName: z.string().nullable(),
  /** These three are null in a draft. */
  deliveryDate: date.nullable(),
  deliverySlot: slot.nullable(),
  cutoffAt: instant.nullable(),
  createdBy: id,
  createdAt: instant,
  submittedAt: instant.nullable(),
  updatedAt: instant,
});
export type OrderSummary = z.infer<typeof orderSummary>;

export const order = orderSummary.extend({
  /** In the order in which they were added. */
  lines: z.array(orderLine),
  events: z.array(statusEvent),
  deliveries: z.array(deliverySummary),
});
export type Order = z.infer<typeof order>;

/** Newest submit first. Drafts are listed only when asked for by status; discarded ones never. */
export const ordersQuery = pageQuery.extend({
  type: orderType.optional(),
  dcLine: dcLine.optional(),
  status: z.enum([...orderStatuses, 'open']).optional(),
  /** Delivery dates, both inclusive. */
  from: date.optional(),
  to: date.optional(),
});
export type OrdersQuery = z.infer<typeof ordersQuery>;

/** A DC's work on an open order. It is planned once its last delivery is, unless that has failed. */
export const orderStages = ['to_accept', 'to_plan', 'planned'] as const;
export type OrderStage = (typeof orderStages)[number];

/** Soonest window first, then by line and outlet. */
export const incomingOrdersQuery = pageQuery.extend({
  stage: z.enum(orderStages),
  channel: orderChannel.optional(),
});
export type IncomingOrdersQuery = z.infer<typeof incomingOrdersQuery>;

export function matchesOrdersQuery(
  summary: OrderSummary,
  { type, dcLine: wantedLine, status, from, to }: OrdersQuery,
): boolean {
  const day = summary.deliveryDate ?? '';
  const statuses = status === 'open' ? openOrderStatuses : [status];
  return (
    (summary.submittedAt !== null || status === 'draft') &&
    (!status || statuses.includes(summary.status)) &&
    (!type || summary.type === type) &&
    (!wantedLine || summary.dcLine === wantedLine) &&
    (!from || day >= from) &&
    (!to || day <= to)
  );
}

export function channelOf(summary: Pick<OrderSummary, 'dcLine'>): OrderChannel {
  return summary.dcLine ?? 'van_sales';
}

export function canCancel(
  { status, cutoffAt }: Pick<OrderSummary, 'status' | 'cutoffAt'>,
  now: number,
): boolean {
  return (
    status === 'submitted' && cutoffAt !== null && isBeforeCutoff(cutoffAt, now)
  );
}

export type OrderableProduct = Pick<
  Product,
  'active' | 'dcLine' | 'allowedUnits' | 'minQty' | 'maxQty' | keyof PackSizes
>;

/**
 * Checks a draft's line against today's catalogue. `takes` is the draft's own
 * line, or for Van Sales every line that the home DC supplies.
 */
export function faultOf(
  keyed: Amount & PackSizes & { alreadyIn: string | null },
  today: OrderableProduct,
  takes: readonly OrderChannel[],
): LineFault | null {
  if (!today.active) return 'inactive';
  if (!takes.includes(today.dcLine)) return 'wrong_line';
  if (keyed.alreadyIn !== null) return 'already_ordered';
  const resized = piecesOf(keyed, keyed) !== piecesOf(keyed, today);
  return amountError(keyed, today) ?? (resized ? 'pack_changed' : null);
}

/** A product that the outlet ordered in the last eight weeks, cancelled orders aside. */
export const usualItem = z.object({
  productId: id,
  lastUnit: unit,
  lastQty: z.int(),
  medianPieces: z.number(),
  /** In open orders. */
  onOrderPieces: pieces,
});
export type UsualItem = z.infer<typeof usualItem>;
