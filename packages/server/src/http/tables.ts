import { index, json, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

/** One row for each write that carried an Idempotency-Key. Hashes are cut to 16 bytes. */
export const idempotentWrites = pgTable(
  'idempotent_writes',
  {
    /** A hash of the key and its owner. */
    id: uuid().primaryKey(),
    requestHash: uuid().notNull(),
    /** The reply, or what its route needs to give it again. */
    outcome: json(),
    createdAt: instant().notNull(),
  },
  t => [index().using('brin', t.createdAt)],
);
