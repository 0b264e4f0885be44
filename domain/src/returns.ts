import { z } from 'zod';

import { locationName } from './chain';
import { authored, id, instant, note, pageQuery, version } from './fields';
import { line, lineInput, lineTotals, oneLinePerProduct } from './lines';
import { returnStatus, statusEvent } from './status';

export const returnKinds = ['outlet', 'to_dc'] as const;
export const returnKind = z.enum(returnKinds);

export const returnReasons = [
  'damaged',
  'expired',
  'wrong_item',
  'excess',
] as const;
export const returnReason = z.enum(returnReasons);
export type ReturnReason = z.infer<typeof returnReason>;

export const returnInput = authored.extend({
  /** Lines of different DCs become separate returns; the first keeps this id. */
  id,
  kind: returnKind,
  note: note.nullish(),
  /** When it was saved, which may be long before it arrives. */
  at: instant.optional(),
  lines: oneLinePerProduct(lineInput.extend({ reason: returnReason })).min(
    1,
    'A return needs at least one line',
  ),
});
export type ReturnInput = z.infer<typeof returnInput>;

export const returnSummary = lineTotals.extend({
  id,
  number: z.string(),
  version,
  kind: returnKind,
  status: returnStatus,
  locationId: id,
  location: locationName,
  dcId: id,
  dcName: z.string(),
  createdBy: id,
  createdByName: z.string(),
  /** When it was saved, and when it reached the server. What release 1.0 stored has no `at`. */
  at: instant.optional(),
  createdAt: instant,
});
export type ReturnSummary = z.infer<typeof returnSummary>;

export const returnDetail = returnSummary.extend({
  note: z.string(),
  rejectionReason: z.string().nullable(),
  lines: z.array(line.extend({ reason: returnReason })),
  events: z.array(statusEvent),
});
export type Return = z.infer<typeof returnDetail>;

export const returnMove = authored
  .extend({
    status: returnStatus.exclude(['requested']),
    reason: note.nullish(),
    /** When the driver pressed the button. */
    at: instant.optional(),
  })
  .refine(move => move.status !== 'rejected' || Boolean(move.reason), {
    path: ['reason'],
    message: 'A rejection needs a reason',
  });
export type ReturnMove = z.infer<typeof returnMove>;

/** Newest first. A driver sees only their DC's approved and collected returns. */
export const returnsQuery = pageQuery.extend({
  status: returnStatus.optional(),
  /** For a driver: only those of the outlets on today's round. */
  only: z.literal('my_stops').optional(),
});
export type ReturnsQuery = z.infer<typeof returnsQuery>;
