import { z } from 'zod';

import { pageOf, text } from './fields';

export const feedQuery = z.object({
  /** The `cursor` of the last page that was stored. Without it, the feed starts at its beginning. */
  cursor: text(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(25),
});
export type FeedQuery = z.infer<typeof feedQuery>;

/** `next` is null once the reader has caught up; `cursor` is where to carry on, then or later. */
export function feedOf<Item extends z.ZodType>(item: Item) {
  return pageOf(item).extend({ cursor: z.string() });
}
