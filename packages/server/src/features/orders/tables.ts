import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  dcLines,
  orderChannels,
  orderStatuses,
  orderTypes,
  slots,
  units,
} from '@outlet-link/domain';

import {
  documentNumber,
  id,
  instant,
  isOneOf,
  numberSequence,
} from '../../db/columns';
import { products } from '../catalogue/tables';
import { locations, profiles } from '../chain/tables';

export const orderNumbers = numberSequence('order_numbers');

/** A discarded draft is cancelled and was never submitted. */
export const orders = pgTable(
  'orders',
  {
    id: id(),
    number: documentNumber('OR', orderNumbers),
    version: integer().notNull().default(1),
    /** Random, and new whenever the lines change. */
    revision: uuid(),
    channel: text({ enum: orderChannels }).notNull(),
    type: text({ enum: orderTypes })
      .notNull()
      .generatedAlwaysAs(
        sql`case channel when 'van_sales' then 'van_sales' else 'dc' end`,
      ),
    dcLine: text({ enum: dcLines }).generatedAlwaysAs(
      sql`nullif(channel, 'van_sales')`,
    ),
    status: text({ enum: orderStatuses }).notNull().default('draft'),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    /** This and the window are set on submit. */
    dcId: uuid().references(() => locations.id),
    deliveryDate: date(),
    deliverySlot: text({ enum: slots }),
    cutoffAt: instant(),
    lineCount: integer().notNull().default(0),
    totalPieces: bigint({ mode: 'number' }).notNull().default(0),
    createdBy: uuid()
      .notNull()
      .references(() => profiles.id),
    createdAt: instant().notNull(),
    submittedAt: instant(),
    /** The draft's version at submit, by which a repeated submit is known. */
    reviewedVersion: integer(),
    updatedAt: instant().notNull(),
  },
  t => [
    uniqueIndex('one_draft_per_channel')
      .on(t.locationId, t.channel)
      .where(sql`status = 'draft'`),
    index('orders_by_outlet')
      .on(t.locationId, t.submittedAt, t.number)
      .where(sql`submitted_at is not null`),
    index('orders_by_dc')
      .on(t.dcId, t.submittedAt, t.number)
      .where(sql`submitted_at is not null`),
    index('orders_by_submit')
      .on(t.submittedAt, t.number)
      .where(sql`submitted_at is not null`),
    index('orders_by_delivery_date')
      .on(t.dcId, t.deliveryDate)
      .where(sql`submitted_at is not null`),
    index('open_orders_by_dc')
      .on(t.dcId, t.submittedAt, t.number)
      .where(sql`status in ('submitted', 'accepted', 'picking', 'dispatched')`),
    check('order_channel_is_known', isOneOf(t.channel, orderChannels)),
    check('order_status_is_known', isOneOf(t.status, orderStatuses)),
    check(
      'submitted_orders_have_a_window',
      sql`${t.status} in ('draft', 'cancelled') or
        (${t.dcId}, ${t.deliveryDate}, ${t.deliverySlot}, ${t.cutoffAt}, ${t.submittedAt}) is not null`,
    ),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    position: bigint({ mode: 'number' }).notNull(),
    unit: text({ enum: units }).notNull(),
    qty: integer().notNull(),
    pieces: bigint({ mode: 'number' }).notNull(),
    piecesPerPack: integer().notNull(),
    packsPerCarton: integer().notNull(),
    /** A profile. It has no foreign key, whose check would run once per line. */
    setBy: uuid().notNull(),
    /** The number of the submitted order that a late edit would repeat. */
    alreadyIn: text(),
  },
  t => [primaryKey({ columns: [t.orderId, t.productId] })],
);
