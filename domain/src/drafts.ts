import { z } from 'zod';

import { authored, date, id, instant, version } from './fields';
import { amount, lineInput, listOfLines } from './lines';
import { order } from './orders';
import { slot } from './schedule';
import { units } from './units';

const seenValue = {
  /** What the line showed when it was edited (null: no line). Another value on the server earns a notice. */
  seen: amount.nullable().optional(),
};

/** An absolute value for one line: quantities are never added together. */
export const draftChange = z.union(
  [
    z.object({ remove: z.literal(true), productId: id, ...seenValue }),
    lineInput.extend(seenValue),
  ],
  `Expected a productId with a unit (${units.join(', ')}) and a number as qty, or with remove: true`,
);
export type DraftChange = z.infer<typeof draftChange>;

/**
 * Edits are late when `draftId` is no longer a draft, or when an order of this
 * line was submitted after `editedAt`. Late edits go into the next draft. One
 * that sets a product of such an order (unless cancelled) is kept with
 * `alreadyIn` until it is set again; a late removal changes nothing.
 */
export const draftEdit = authored.extend({
  /** Applied in order, so the last change to a product wins. */
  changes: listOfLines(draftChange),
  draftId: id.optional(),
  editedAt: instant.optional(),
});
export type DraftEdit = z.infer<typeof draftEdit>;

export const draftNotice = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('replaced'),
    productId: id,
    name: z.string(),
    previous: amount,
    previousByName: z.string(),
  }),
  z.object({
    kind: z.literal('late'),
    /** The submitted order that these edits are not in; null if their draft was discarded. */
    orderNumber: z.string().nullable(),
    changeCount: z.int(),
  }),
]);
export type DraftNotice = z.infer<typeof draftNotice>;

export const editedDraft = order.extend({ notices: z.array(draftNotice) });

/** Names the draft and the window that the user reviewed. */
export const submission = z.object({
  version,
  deliveryDate: date,
  deliverySlot: slot,
});
export type Submission = z.infer<typeof submission>;
