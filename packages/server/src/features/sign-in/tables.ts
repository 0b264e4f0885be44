import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { id, instant } from '../../db/columns';
import { profiles } from '../chain/tables';

const profileId = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

/** Ending a sign-in deletes its row, and with it its tokens. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: id(),
    profileId: profileId(),
    /** The newest token pair known to have reached the phone. */
    confirmedPairId: uuid().notNull(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  t => [index().on(t.profileId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    id: id(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    /** The pair whose refresh token bought this one. */
    parentId: uuid(),
    accessHash: text().notNull().unique(),
    refreshHash: text().notNull().unique(),
    issuedAt: instant().notNull(),
  },
  t => [index().on(t.signInId)],
);

/** Recent wrong passwords. Keys are hashes, since people mistype passwords into the email field. */
export const signInFailures = pgTable('sign_in_failures', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The addresses and phones from which each account has given its right password. */
export const signInSources = pgTable(
  'sign_in_sources',
  {
    profileId: profileId(),
    key: text().notNull(),
    seenAt: instant().notNull(),
  },
  t => [primaryKey({ columns: [t.key, t.profileId] })],
);
