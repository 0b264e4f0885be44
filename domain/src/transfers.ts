import { z } from 'zod';

import { locationName } from './chain';
import { deliverySummary } from './deliveries';
import { id, instant, pageQuery, version } from './fields';
import { line, lineTotals } from './lines';
import { statusEvent, transferStatus } from './status';

export const transferSummary = lineTotals.extend({
  id,
  number: z.string(),
  version,
  fromLocationId: id,
  toLocationId: id,
  from: locationName,
  to: locationName,
  /** The DC that plans its deliveries. */
  dcId: id,
  status: transferStatus,
  createdAt: instant,
});
export type TransferSummary = z.infer<typeof transferSummary>;

export const transfer = transferSummary.extend({
  lines: z.array(line),
  events: z.array(statusEvent),
  deliveries: z.array(deliverySummary),
});
export type Transfer = z.infer<typeof transfer>;

/** Newest first. A manager sees the transfers that belong to their DC. */
export const transfersQuery = pageQuery.extend({
  /** As seen from the caller's location. */
  direction: z.enum(['incoming', 'outgoing']).optional(),
  status: transferStatus.optional(),
});
export type TransfersQuery = z.infer<typeof transfersQuery>;
