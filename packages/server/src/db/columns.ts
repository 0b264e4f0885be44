import { type SQL, sql } from 'drizzle-orm';
import {
  type PgColumn,
  type PgSequence,
  pgSequence,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** A moment in time, read and written as ISO text. */
export const instant = () =>
  timestamp({ withTimezone: true, precision: 3, mode: 'string' });

const quoted = (values: readonly string[]) =>
  sql.raw(values.map(value => `'${value}'`).join(', '));

export const isOneOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} in (${quoted(values)})`;

export const isSubsetOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} <@ array[${quoted(values)}]`;

export const isBetween = (column: PgColumn, low: number, high: number): SQL =>
  sql`${column} between ${sql.raw(`${low} and ${high}`)}`;

/** Not empty, and with no outer spaces. */
export const isTidyText = (column: PgColumn): SQL =>
  sql`${column} <> '' and ${column} = btrim(${column})`;

/** A kind of document's counter. Export it from the tables file, beside its table. */
export const numberSequence = (name: string): PgSequence =>
  pgSequence(name, { startWith: 10_001 });

/** A short number that can be read out on the phone, such as OR-10452. */
export const documentNumber = (prefix: string, sequence: PgSequence) =>
  text()
    .notNull()
    .unique()
    .default(sql.raw(`'${prefix}-' || nextval('${sequence.seqName}')`));
