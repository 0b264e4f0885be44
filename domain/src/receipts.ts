import { z } from 'zod';

import { locationName } from './chain';
import { pallet, palletLimitRefusal } from './deliveries';
import { authored, id, instant, pageQuery, version } from './fields';
import { limits } from './limits';
import { line, oneLinePerProduct, pieces } from './lines';
import { slot } from './schedule';

/** In pieces. Received includes damaged. */
export const receiptCount = z
  .object({
    productId: id,
    receivedQty: pieces,
    damagedQty: pieces.default(0),
  })
  .refine(count => count.damagedQty <= count.receivedQty, {
    path: ['damagedQty'],
    message: 'More damaged than received: received includes damaged',
  });

export const receiptInput = authored.extend({
  id,
  deliveryId: id,
  session: slot,
  at: instant,
  /** The pallets that were scanned. The others become missing. */
  palletIds: z
    .array(id)
    .max(limits.palletsPerDelivery, palletLimitRefusal)
    .default([]),
  /** A line that is left out was received as expected. */
  lines: oneLinePerProduct(receiptCount),
});
export type ReceiptInput = z.infer<typeof receiptInput>;

/** The three quantities are in pieces; `unit` is the one that was shipped. */
export const receiptLine = line.omit({ qty: true, pieces: true }).extend({
  expectedQty: pieces,
  receivedQty: pieces,
  damagedQty: pieces,
});
export type ReceiptLine = z.infer<typeof receiptLine>;

export function isDifference(
  counted: Pick<ReceiptLine, 'expectedQty' | 'receivedQty' | 'damagedQty'>,
): boolean {
  return counted.receivedQty !== counted.expectedQty || counted.damagedQty > 0;
}

export const receiptSummary = z.object({
  id,
  number: z.string(),
  version,
  deliveryId: id,
  deliveryNumber: z.string(),
  orderId: id.nullable(),
  toId: id.nullable(),
  /** The number of the order or transfer. */
  reference: z.string(),
  locationId: id,
  location: locationName,
  session: slot,
  /** When it was made, and when it reached the server. */
  at: instant,
  createdAt: instant,
  receivedBy: id,
  receivedByName: z.string(),
  lineCount: z.int(),
  differenceCount: z.int(),
  missingPalletCount: z.int(),
});
export type ReceiptSummary = z.infer<typeof receiptSummary>;

export const receipt = receiptSummary.extend({
  lines: z.array(receiptLine),
  pallets: z.array(pallet.omit({ lines: true })),
});
export type Receipt = z.infer<typeof receipt>;

/** Newest first. */
export const receiptsQuery = pageQuery.extend({
  /** Only receipts with a difference or a missing pallet. */
  only: z.literal('differences').optional(),
});
