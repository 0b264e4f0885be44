import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  time,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  dcLines as lineNames,
  locationTypes,
  orderChannels,
  roles,
  slots,
  weekdays,
} from '@outlet-link/domain';

import {
  id,
  isBetween,
  isOneOf,
  isSubsetOf,
  isTidyText,
} from '../../db/columns';

// Administrators may edit these tables by SQL, so the database holds their rules.
// Triggers check that each reference names the right type of location.

/** One row, so that a demo database and a real one never open as each other. */
export const installation = pgTable('installation', {
  demo: boolean().primaryKey(),
});

export const locations = pgTable(
  'locations',
  {
    id: id(),
    code: text().notNull().unique(),
    name: text().notNull(),
    type: text({ enum: locationTypes }).notNull(),
    timeZone: text().notNull(),
    /** The home DC of an outlet or van. */
    dcId: uuid().references((): AnyPgColumn => locations.id),
  },
  t => [
    check('location_code_is_tidy', isTidyText(t.code)),
    check('location_name_is_tidy', isTidyText(t.name)),
    check('location_type_is_known', isOneOf(t.type, locationTypes)),
    check(
      'outlets_and_vans_have_a_home_dc',
      sql`(${t.type} = 'dc') = (${t.dcId} is null)`,
    ),
    // PostgreSQL also takes abbreviations and POSIX rules, which the pattern keeps out.
    check(
      'time_zone_is_an_iana_name',
      sql`${t.timeZone} ~ '^(UTC|Etc/GMT([+]([0-9]|1[0-2])|-([0-9]|1[0-4]))|[A-Z][A-Za-z]+(/[A-Za-z_-]+)+)$'
        and timezone(${t.timeZone}, timestamp '2000-01-01') is not null`,
    ),
  ],
);

/** The lines that an outlet or van takes from a DC other than its home DC. */
export const lineSuppliers = pgTable(
  'line_suppliers',
  {
    locationId: uuid()
      .notNull()
      .references(() => locations.id, { onDelete: 'cascade' }),
    dcLine: text({ enum: lineNames }).notNull(),
    dcId: uuid()
      .notNull()
      .references(() => locations.id),
  },
  t => [
    primaryKey({ columns: [t.locationId, t.dcLine] }),
    check('supplied_line_is_known', isOneOf(t.dcLine, lineNames)),
  ],
);

/** A DC's schedule for one line, or for Van Sales. */
export const dcLines = pgTable(
  'dc_lines',
  {
    dcId: uuid()
      .notNull()
      .references(() => locations.id),
    line: text({ enum: orderChannels }).notNull(),
    cutoffTime: time({ precision: 0 }).notNull(),
    leadDays: integer().notNull(),
    deliverySlot: text({ enum: slots }).notNull(),
    /** Empty means every day. */
    deliveryDays: text({ enum: weekdays }).array().notNull().default([]),
    closedDates: date().array().notNull().default([]),
  },
  t => [
    primaryKey({ columns: [t.dcId, t.line] }),
    check('scheduled_line_is_known', isOneOf(t.line, orderChannels)),
    check('cutoff_is_before_midnight', sql`${t.cutoffTime} < '24:00'`),
    check('lead_days_are_0_to_365', isBetween(t.leadDays, 0, 365)),
    check('scheduled_slot_is_known', isOneOf(t.deliverySlot, slots)),
    check('delivery_days_are_known', isSubsetOf(t.deliveryDays, weekdays)),
    check(
      'closed_dates_are_a_list',
      sql`array_position(${t.closedDates}, null) is null`,
    ),
  ],
);

export const profiles = pgTable(
  'profiles',
  {
    id: id(),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: text({ enum: roles }),
    /** The outlet or van of an outlet user. */
    locationId: uuid().references(() => locations.id),
    /** The DC of a driver or manager. */
    dcId: uuid().references(() => locations.id),
    active: boolean().notNull().default(true),
    /** Null until the account is given a password. */
    passwordHash: text(),
  },
  t => [
    check(
      'email_is_lower_case',
      sql`${t.email} = lower(${t.email}) and ${t.email} ~ '^[^@[:space:]]+@[^@[:space:]]+$'`,
    ),
    check('profile_name_is_tidy', isTidyText(t.name)),
    check('role_is_known', isOneOf(t.role, roles)),
    check(
      'role_has_a_workplace',
      sql`${t.role} is null or
        case ${t.role} when 'outlet' then ${t.locationId} else ${t.dcId} end is not null`,
    ),
    check('password_is_hashed', sql`${t.passwordHash} like '$argon2id$%'`),
  ],
);
