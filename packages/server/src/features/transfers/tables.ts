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

import { transferStatuses } from '@outlet-link/domain';

import { id, instant, isOneOf } from '../../db/columns';
import { locationId } from '../chain/references';
import { lineColumns, totalColumns } from '../lines/columns';

export const transfers = pgTable(
  'transfers',
  {
    id: id(),
    /** Given by the back office. */
    number: text().notNull().unique(),
    version: integer().notNull().default(1),
    fromLocationId: locationId(),
    toLocationId: locationId(),
    /** The sender's home DC, or the sender if it is a DC. */
    dcId: locationId(),
    status: text({ enum: transferStatuses }).notNull().default('open'),
    ...totalColumns(),
    createdAt: instant().notNull(),
  },
  t => [
    index('transfers_by_sender').on(t.fromLocationId, t.createdAt, t.number),
    index('transfers_by_receiver').on(t.toLocationId, t.createdAt, t.number),
    index('transfers_by_dc').on(t.dcId, t.createdAt, t.number),
    index('transfers_by_creation').on(t.createdAt, t.number),
    check('transfer_status_is_known', isOneOf(t.status, transferStatuses)),
    check(
      'transfer_goes_somewhere_else',
      sql`${t.fromLocationId} <> ${t.toLocationId}`,
    ),
  ],
);

export const transferLines = pgTable(
  'transfer_lines',
  {
    transferId: uuid()
      .notNull()
      .references(() => transfers.id),
    ...lineColumns(),
  },
  t => [primaryKey({ columns: [t.transferId, t.productId] })],
);
