import { z } from 'zod';

import { id, instant } from './fields';
import { importReport } from './imports';
import { lineFault } from './orders';
import { deliveryWindow } from './schedule';

/** Every stable error code, with its HTTP status. */
export const problemStatuses = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_inactive: 403,
  forbidden: 403,
  not_for_this_outlet: 403,
  wrong_author: 403,
  wrong_location: 403,
  not_found: 404,
  unknown_code: 404,
  already_received: 409,
  code_in_use: 409,
  cutoff_passed: 409,
  delivery_void: 409,
  draft_changed: 409,
  feed_reset: 409,
  id_in_use: 409,
  invalid_status: 409,
  window_changed: 409,
  too_large: 413,
  unsupported_media: 415,
  common_password: 422,
  empty_draft: 422,
  idempotency_key_reused: 422,
  import_refused: 422,
  invalid_lines: 422,
  invalid_request: 422,
  line_not_supplied: 422,
  photo_missing: 422,
  unknown_product: 422,
  wrong_password: 422,
  too_many_attempts: 429,
  too_many_requests: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof problemStatuses;

/** What some codes add to the body. */
const problemExtras = z
  .object({
    /** `invalid_request` */
    errors: z.array(z.object({ path: z.string(), message: z.string() })),
    /** `window_changed` */
    window: deliveryWindow,
    /** `invalid_lines` */
    lines: z.array(
      z.object({ productId: id, sku: z.string(), fault: lineFault }),
    ),
    /** `already_received` */
    receiptId: id,
    receivedAt: instant,
    receivedByName: z.string(),
    /** `import_refused` */
    report: importReport,
  })
  .partial();
export type ProblemExtras = z.infer<typeof problemExtras>;

/** RFC 9457. `code` is open, so that a phone can read a newer server's refusal. */
export const problem = problemExtras.extend({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  /** A sentence that can be shown to the user. */
  detail: z.string(),
});
export type Problem = z.infer<typeof problem>;
