import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../chain/tables';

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
  },
  t => [primaryKey({ columns: [t.docId, t.position] })],
);
