import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { slots } from '@outlet-link/domain';

import { documentNumber, id, instant, numberSequence } from '../../db/columns';
import { locationId, profileId } from '../chain/references';
import { deliveries } from '../deliveries/tables';
import { count, productId } from '../lines/columns';

export const receiptNumbers = numberSequence('receipt_numbers');

export const receipts = pgTable(
  'receipts',
  {
    id: id(),
    number: documentNumber('RC', receiptNumbers),
    /** Tells the same request sent again from another use of its id. */
    fingerprint: text(),
    deliveryId: uuid()
      .notNull()
      .unique()
      .references(() => deliveries.id),
    locationId: locationId(),
    dcId: locationId(),
    session: text({ enum: slots }).notNull(),
    /** When it was made on the phone. */
    at: instant().notNull(),
    receivedBy: profileId(),
    differenceCount: integer().notNull(),
    missingPalletCount: integer().notNull(),
    createdAt: instant().notNull(),
  },
  t => [
    index('receipts_by_outlet').on(t.locationId, t.createdAt, t.number),
    index('receipts_by_dc').on(t.dcId, t.createdAt, t.number),
    index('receipts_by_creation').on(t.createdAt, t.number),
  ],
);

/** In pieces. The unit and pack sizes are those of the delivery's line. */
export const receiptLines = pgTable(
  'receipt_lines',
  {
    receiptId: uuid()
      .notNull()
      .references(() => receipts.id),
    productId: productId(),
    expectedQty: count(),
    receivedQty: count(),
    damagedQty: count(),
  },
  t => [
    primaryKey({ columns: [t.receiptId, t.productId] }),
    check(
      'received_includes_damaged',
      sql`${t.damagedQty} between 0 and ${t.receivedQty}`,
    ),
  ],
);
