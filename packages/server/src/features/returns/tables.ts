import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  returnKinds,
  returnReasons,
  returnStatuses,
} from '@outlet-link/domain';

import {
  documentNumber,
  id,
  instant,
  isOneOf,
  numberSequence,
} from '../../db/columns';
import { locationId, profileId } from '../chain/references';
import { lineColumns, totalColumns } from '../lines/columns';

export const returnNumbers = numberSequence('return_numbers');

export const returns = pgTable(
  'returns',
  {
    id: id(),
    number: documentNumber('RT', returnNumbers),
    version: integer().notNull().default(1),
    /** Shared by the returns that one request made, one for each DC. */
    fingerprint: text(),
    kind: text({ enum: returnKinds }).notNull(),
    status: text({ enum: returnStatuses }).notNull().default('requested'),
    locationId: locationId(),
    dcId: locationId(),
    note: text().notNull().default(''),
    rejectionReason: text(),
    ...totalColumns(),
    createdBy: profileId(),
    /** When it was saved on the phone. Null in rows from release 1.0. */
    at: instant(),
    createdAt: instant().notNull(),
  },
  t => [
    index('returns_by_outlet').on(t.locationId, t.createdAt, t.number),
    index('returns_by_dc').on(t.dcId, t.createdAt, t.number),
    index('returns_by_status').on(t.dcId, t.status, t.createdAt, t.number),
    index('returns_by_creation').on(t.createdAt, t.number),
    index('returns_by_request').on(t.fingerprint),
    check('return_kind_is_known', isOneOf(t.kind, returnKinds)),
    check('return_status_is_known', isOneOf(t.status, returnStatuses)),
  ],
);

export const returnLines = pgTable(
  'return_lines',
  {
    returnId: uuid()
      .notNull()
      .references(() => returns.id),
    ...lineColumns(),
    reason: text({ enum: returnReasons }).notNull(),
  },
  t => [primaryKey({ columns: [t.returnId, t.productId] })],
);
