import { z } from 'zod';

import { limits } from './limits';

export const id = z.guid('Expected a UUID').toLowerCase();

/** Rises whenever anything in a document's detail changes. */
export const version = z.int().nonnegative();

const thisMillennium = (value: string): boolean => value.startsWith('2');
const wrongYear = 'Expected a year from 2000 to 2999';

export const date = z.iso.date().refine(thisMillennium, wrongYear);
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Expected a time with its zone, such as 2027-01-06T07:00:00Z',
  })
  .regex(/:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Expected a real time')
  .refine(thisMillennium, wrongYear);

// PostgreSQL can store neither NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const unstorable = /[\u0000\ud800-\udfff]/u;

export const isStorable = (value: string): boolean => !unstorable.test(value);

const countFormat = new Intl.NumberFormat('en');
export const formatCount = (count: number): string => countFormat.format(count);

/** Text that a person or an outside program supplies. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `At most ${formatCount(maxLength)} characters`)
    .refine(isStorable, 'Holds a character that cannot be stored');
}

export const note = text(limits.noteCharacters);

/** What the phone adds to a queued write, so that it is never booked to someone or somewhere else. */
export const authored = z.object({
  authorId: id.optional(),
  /** Where the author worked when saving: their outlet or van, or a driver's DC. */
  locationId: id.optional(),
});

export const pageQuery = z.object({
  cursor: text(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).optional(),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
