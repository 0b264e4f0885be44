import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { profiles } from '../chain/tables';
import { signIns } from '../sign-in/tables';

/** A registration ends with its sign-in, however that ends. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    signInId: uuid()
      .primaryKey()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
    endpoint: text().notNull(),
  },
  t => [index('devices_by_endpoint').on(t.endpoint)],
);
