import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { deliveryStatuses, palletStatuses, slots } from '@outlet-link/domain';

import {
  documentNumber,
  id,
  instant,
  isOneOf,
  numberSequence,
} from '../../db/columns';
import { locationId } from '../chain/references';
import { profiles } from '../chain/tables';
import { count, lineColumns } from '../lines/columns';
import { orders } from '../orders/tables';
import { transfers } from '../transfers/tables';

export const deliveryNumbers = numberSequence('delivery_numbers');

export const deliveries = pgTable(
  'deliveries',
  {
    id: id(),
    number: documentNumber('DL', deliveryNumbers),
    version: integer().notNull().default(1),
    orderId: uuid().references(() => orders.id),
    toId: uuid().references(() => transfers.id),
    locationId: locationId(),
    dcId: locationId(),
    driverId: uuid().references(() => profiles.id),
    date: date().notNull(),
    slot: text({ enum: slots }).notNull(),
    stopSeq: integer().notNull(),
    qrCode: text().notNull(),
    status: text({ enum: deliveryStatuses }).notNull().default('planned'),
    failureReason: text(),
    partial: boolean().notNull(),
    voided: boolean().notNull().default(false),
    lineCount: integer().notNull(),
    palletCount: integer().notNull(),
    /** When its receipt reached the server. Kept here so that an index finds those still awaited. */
    receiptCreatedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  t => [
    index('deliveries_by_order').on(t.orderId),
    index('deliveries_by_transfer')
      .on(t.toId)
      .where(sql`to_id is not null`),
    index('deliveries_by_outlet').on(t.locationId, t.createdAt, t.number),
    index('deliveries_by_dc').on(t.dcId, t.createdAt, t.number),
    index('deliveries_by_status').on(t.dcId, t.status, t.createdAt, t.number),
    index('deliveries_by_date').on(t.dcId, t.date, t.createdAt, t.number),
    index('deliveries_by_creation').on(t.createdAt, t.number),
    index('deliveries_by_driver').on(t.driverId, t.date),
    index('deliveries_by_receipt').on(t.locationId, t.receiptCreatedAt),
    check(
      'delivery_has_one_source',
      sql`num_nonnulls(${t.orderId}, ${t.toId}) = 1`,
    ),
    check('delivery_status_is_known', isOneOf(t.status, deliveryStatuses)),
  ],
);

const deliveryId = () =>
  uuid()
    .notNull()
    .references(() => deliveries.id);

export const deliveryLines = pgTable(
  'delivery_lines',
  { deliveryId: deliveryId(), ...lineColumns(), orderedPieces: count() },
  t => [primaryKey({ columns: [t.deliveryId, t.productId] })],
);

export const pallets = pgTable(
  'pallets',
  {
    id: id(),
    deliveryId: deliveryId(),
    position: integer().notNull(),
    qrCode: text().notNull(),
    status: text({ enum: palletStatuses }).notNull().default('loaded'),
    /** `[{productId, pieces}]`, or null when the warehouse did not say. */
    lines: json(),
  },
  t => [
    unique('pallet_has_one_position').on(t.deliveryId, t.position),
    check('pallet_status_is_known', isOneOf(t.status, palletStatuses)),
  ],
);

/** Each code's latest holder: a delivery, or one of its pallets. */
export const scanCodes = pgTable('scan_codes', {
  /** `readCode(...).key` */
  key: text().primaryKey(),
  deliveryId: deliveryId(),
  palletId: uuid().references(() => pallets.id),
});
