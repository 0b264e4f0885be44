import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { writeOffReasons } from '@outlet-link/domain';

import {
  documentNumber,
  id,
  instant,
  isOneOf,
  numberSequence,
} from '../../db/columns';
import { locationId, profileId } from '../chain/references';
import { lineColumns, totalColumns } from '../lines/columns';
import { uploads } from '../media/tables';

export const writeOffNumbers = numberSequence('write_off_numbers');

export const writeOffs = pgTable(
  'write_offs',
  {
    id: id(),
    number: documentNumber('WO', writeOffNumbers),
    /** Tells the same request sent again from another use of its id. */
    fingerprint: text(),
    locationId: locationId(),
    dcId: locationId(),
    reason: text({ enum: writeOffReasons }).notNull(),
    note: text().notNull().default(''),
    photoPath: text().references(() => uploads.path),
    ...totalColumns(),
    createdBy: profileId(),
    /** When it was saved on the phone. Null in rows from release 1.0. */
    at: instant(),
    createdAt: instant().notNull(),
  },
  t => [
    index('write_offs_by_outlet').on(t.locationId, t.createdAt, t.number),
    index('write_offs_by_dc').on(t.dcId, t.createdAt, t.number),
    index('write_offs_by_creation').on(t.createdAt, t.number),
    index('write_offs_by_photo')
      .on(t.photoPath)
      .where(sql`photo_path is not null`),
    check('write_off_reason_is_known', isOneOf(t.reason, writeOffReasons)),
  ],
);

export const writeOffLines = pgTable(
  'write_off_lines',
  {
    writeOffId: uuid()
      .notNull()
      .references(() => writeOffs.id),
    ...lineColumns(),
  },
  t => [primaryKey({ columns: [t.writeOffId, t.productId] })],
);
