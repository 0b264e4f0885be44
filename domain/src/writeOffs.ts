import { z } from 'zod';

import { locationName } from './chain';
import { authored, id, instant, note, text, version } from './fields';
import { line, lineInput, lineTotals, oneLinePerProduct } from './lines';

export const writeOffReasons = ['damaged', 'expired', 'unsellable'] as const;
export const writeOffReason = z.enum(writeOffReasons);
export type WriteOffReason = z.infer<typeof writeOffReason>;

export const writeOffInput = authored.extend({
  id,
  reason: writeOffReason,
  note: note.nullish(),
  /** The `path` that the upload answered. */
  photoPath: text(200).nullish(),
  /** When it was saved, which may be long before it arrives. */
  at: instant.optional(),
  lines: oneLinePerProduct(lineInput).min(
    1,
    'A write-off needs at least one line',
  ),
});
export type WriteOffInput = z.infer<typeof writeOffInput>;

export const writeOffSummary = lineTotals.extend({
  id,
  number: z.string(),
  version,
  locationId: id,
  location: locationName,
  reason: writeOffReason,
  note: z.string(),
  photoPath: z.string().nullable(),
  createdBy: id,
  createdByName: z.string(),
  /** When it was saved, and when it reached the server. What release 1.0 stored has no `at`. */
  at: instant.optional(),
  createdAt: instant,
});
export type WriteOffSummary = z.infer<typeof writeOffSummary>;

export const writeOff = writeOffSummary.extend({ lines: z.array(line) });
export type WriteOff = z.infer<typeof writeOff>;
