import { z } from 'zod';

import { type FeedQuery, id } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { readCursor, writeCursor } from '../../http/paging';
import { Refusal } from '../../http/refusal';
import { awaitsFeed } from '../events/tables';

type Feed = 'order' | 'receipt';

const numberedAtOnce = 1_000;

/** An entry's place and its event, which tells it from its namesake in a restored database. */
const bookmark = z.tuple([z.int().nonnegative(), id.nullable()]);

/**
 * Gives committed events their places in the feed. A number taken while writing
 * would let a slow transaction commit behind a reader's cursor, and making
 * writers take turns would slow the cut-off rush. So the readers take turns, and
 * a late commit simply gets a later place. Gives whether more may be waiting.
 */
function numberNewEvents(db: Db, feed: Feed): Promise<boolean> {
  return db.transaction(async tx => {
    await tx.query('select pg_advisory_xact_lock(hashtext($1))', [
      `outlet-link ${feed} feed`,
    ]);
    const numbered = await tx.query(
      `update status_events e set feed_position = waiting.rank + (
         select coalesce(max(feed_position), 0) from status_events where doc_type = $1)
       from (
         select doc_id, position, row_number() over (order by position) as rank
         from status_events where doc_type = $1 and ${awaitsFeed}
         order by position limit ${numberedAtOnce}
       ) waiting
       where (e.doc_id, e.position) = (waiting.doc_id, waiting.position) returning true`,
      [feed],
    );
    return numbered.length === numberedAtOnce;
  });
}

async function checkBookmark(
  db: Db,
  feed: Feed,
  [place, eventId]: z.infer<typeof bookmark>,
) {
  const [entry] = await db.query(
    'select true from status_events where doc_type = $1 and feed_position = $2 and id = $3',
    [feed, place, eventId],
  );
  if (place > 0 && !entry) {
    throw new Refusal(
      'feed_reset',
      'This cursor is from another feed or from before a restore. Start again without one.',
    );
  }
}

/** The documents announced after a cursor, oldest first. `read` may leave one out. */
export async function readFeed<Item>(
  db: Db,
  feed: Feed,
  { cursor = writeCursor([0, null]), limit }: FeedQuery,
  read: (documentId: string) => Promise<Item | undefined>,
): Promise<{ items: Item[]; next: string | null; cursor: string }> {
  const after = readCursor(cursor, bookmark);
  await checkBookmark(db, feed, after);
  const isBehind = await numberNewEvents(db, feed);
  const entries = await db.query<{
    id: string;
    docId: string;
    feedPosition: number;
  }>(
    `select id, doc_id, feed_position from status_events
     where doc_type = $1 and feed_position > $2 order by feed_position limit $3`,
    [feed, after[0], limit + 1],
  );

  const page = entries.slice(0, limit);
  const items: Item[] = [];
  for (const docId of new Set(page.map(entry => entry.docId))) {
    const item = await read(docId);
    if (item) items.push(item);
  }
  const last = page.at(-1);
  const reached = last ? writeCursor([last.feedPosition, last.id]) : cursor;
  return {
    items,
    next: isBehind || entries.length > limit ? reached : null,
    cursor: reached,
  };
}
