import { z } from 'zod';

import { locationName, orderChannel } from './chain';
import {
  authored,
  date,
  id,
  instant,
  note,
  pageQuery,
  text,
  version,
} from './fields';
import { limits } from './limits';
import { type Line, line, oneLinePerProduct, pieces } from './lines';
import { slot } from './schedule';
import { deliveryStatus, palletStatuses, statusEvent } from './status';
import { unit } from './units';

export const deliverySummary = z.object({
  id,
  number: z.string(),
  version,
  orderId: id.nullable(),
  toId: id.nullable(),
  /** The number of its order or transfer. */
  reference: z.string(),
  /** Null for a transfer. */
  channel: orderChannel.nullable(),
  locationId: id,
  location: locationName,
  driverId: id.nullable(),
  driverName: z.string().nullable(),
  date,
  slot,
  stopSeq: z.int(),
  qrCode: z.string(),
  status: deliveryStatus,
  failureReason: z.string().nullable(),
  partial: z.boolean(),
  /** Withdrawn or planned again. A void delivery cannot be received. */
  voided: z.boolean(),
  lineCount: z.int(),
  palletCount: z.int(),
  receiptId: id.nullable(),
  receivedAt: instant.nullable(),
  receivedByName: z.string().nullable(),
});
export type DeliverySummary = z.infer<typeof deliverySummary>;

/** `qty` and `pieces` are what was shipped, which is what the outlet expects. It may be 0. */
export const deliveryLine = line.extend({ orderedPieces: pieces });
export type DeliveryLine = z.infer<typeof deliveryLine>;

export const pallet = z.object({
  id,
  deliveryId: id,
  /** The 3 of "3 of 14". */
  position: z.int(),
  qrCode: z.string(),
  status: z.enum(palletStatuses),
  /** Null when the warehouse did not say what is on it. */
  lines: z.array(z.object({ productId: id, pieces })).nullable(),
});
export type Pallet = z.infer<typeof pallet>;

export const delivery = deliverySummary.extend({
  lines: z.array(deliveryLine),
  pallets: z.array(pallet),
  events: z.array(statusEvent),
});
export type Delivery = z.infer<typeof delivery>;

const shippedLines = oneLinePerProduct(
  z.object({
    productId: id,
    /** By default the unit that was ordered. */
    unit: unit.nullish(),
    qty: z.int().min(0).max(limits.quantity),
  }),
);

export const scannedCode = text(limits.codeCharacters).min(1);

export const palletLimitRefusal = `At most ${limits.palletsPerDelivery} pallets a delivery`;

export const lastStop = 9_999;

export const deliveryPlan = z
  .object({
    orderId: id.nullish(),
    toId: id.nullish(),
    driverId: id.nullish(),
    date: date.nullish(),
    slot: slot.nullish(),
    stopSeq: z.int().min(0).max(lastStop).nullish(),
    partial: z.boolean().nullish(),
    /** How many deliveries the planner saw, void ones included. If another has come since, the plan is refused. */
    deliveriesSeen: z.int32().min(0).nullish(),
    /** By default all that is not yet shipped. When given, a product left out ships 0. */
    lines: shippedLines.nullish(),
    pallets: z
      .array(
        z.object({
          qrCode: scannedCode.nullish(),
          lines: shippedLines.nullish(),
        }),
      )
      .max(limits.palletsPerDelivery, palletLimitRefusal)
      .default([]),
  })
  .refine(plan => !plan.orderId !== !plan.toId, 'Give either orderId or toId');
export type DeliveryPlan = z.infer<typeof deliveryPlan>;

/** A line of an order or transfer, with the pieces that no live delivery carries yet. */
export type OpenLine = Line & { outstanding: number };

type ProductPieces = Pick<Line, 'productId' | 'pieces'>;

export function piecesByProduct(
  lines: readonly ProductPieces[],
): Map<string, number> {
  const sums = new Map<string, number>();
  for (const each of lines) {
    sums.set(each.productId, (sums.get(each.productId) ?? 0) + each.pieces);
  }
  return sums;
}

export function openLines(
  ordered: readonly Line[],
  shipped: readonly ProductPieces[],
): OpenLine[] {
  const sums = piecesByProduct(shipped);
  return ordered.map(each => ({
    ...each,
    outstanding: Math.max(0, each.pieces - (sums.get(each.productId) ?? 0)),
  }));
}

export const deliveryMove = authored
  .extend({
    status: deliveryStatus.exclude(['planned']),
    reason: note.nullish(),
    /** When the driver pressed the button, which may be long before it arrives. */
    at: instant.optional(),
  })
  .refine(move => move.status !== 'failed' || Boolean(move.reason), {
    path: ['reason'],
    message: 'A failed delivery needs a reason',
  });
export type DeliveryMove = z.infer<typeof deliveryMove>;

/** Newest first. */
export const deliveriesQuery = pageQuery.extend({
  date: date.optional(),
  status: deliveryStatus.optional(),
});
export type DeliveriesQuery = z.infer<typeof deliveriesQuery>;

export const labelsQuery = z.object({
  paper: z.enum(['a4', '100x150']).default('a4'),
  /** For a warehouse that prints the two on different printers. */
  only: z.enum(['note', 'labels']).optional(),
});
export type LabelsQuery = z.infer<typeof labelsQuery>;
