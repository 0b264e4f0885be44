import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../chain/tables';

/** The events that the warehouse feeds announce, and have yet to give a place. */
export const awaitsFeed = `feed_position is null and (doc_type = 'receipt' or
  doc_type = 'order' and status in ('submitted', 'cancelled'))`;

export const statusEvents = pgTable(
  'status_events',
  {
    id: uuid().notNull().defaultRandom(),
    /** Orders a document's events, several of which may share an instant. */
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    docType: text().notNull(),
    docId: uuid().notNull(),
    status: text().notNull(),
    at: instant().notNull(),
    /** Null when a system made the move. */
    by: uuid().references(() => profiles.id),
    byName: text().notNull(),
    note: text(),
    /** Its place in a warehouse feed, given once a reader has seen it committed. */
    feedPosition: bigint({ mode: 'number' }),
  },
  t => [
    primaryKey({ columns: [t.docId, t.position] }),
    index('events_awaiting_feed')
      .on(t.docType, t.position)
      .where(sql.raw(awaitsFeed)),
    uniqueIndex('events_in_feed')
      .on(t.docType, t.feedPosition)
      .where(sql`feed_position is not null`),
  ],
);
