import { Fault, quoted } from './cells';
import type { Job } from './job';
import {
  type Field,
  fieldsOf,
  type FileRow,
  type Layout,
  readRows,
} from './rows';
import { cellText, headingOf } from './tables/cellText';

export interface Entry<Row> {
  number: number;
  /** As it will be: the file's values over the stored ones, or over a new row's defaults. */
  row: Row;
  stored?: Row;
}

export interface Merge<Row> {
  /** The columns that the file has. */
  fields: Field<Row>[];
  batches: AsyncGenerator<Entry<Row>[]>;
  refuse(entry: Entry<Row>, field: Field<Row>, message: string): void;
  /** Counts the entries that were not refused, and gives those that change something. */
  changed(entries: Entry<Row>[]): Entry<Row>[];
}

export const withoutZeros = (key: string) => key.replace(/^0+(?=\d+$)/, '');

export const lostZeros = (typed: string, stored: string): Fault =>
  new Fault(
    `${quoted(typed)} looks like ${quoted(stored)} with its leading zeros lost. Put them back (a spreadsheet keeps them in a text column)`,
  );

/** Finds things by a key typed in any case, and knows a key that a spreadsheet took for a number. */
export function keyIndex<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
) {
  const exact = new Map(items.map(item => [keyOf(item), item]));
  const anyCase = new Map(items.map(item => [keyOf(item).toUpperCase(), item]));
  const padded = new Map(
    [...exact.keys()]
      .filter(key => key.startsWith('0'))
      .map(key => [withoutZeros(key), key]),
  );
  return {
    find: (key: string) => exact.get(key) ?? anyCase.get(key.toUpperCase()),
    withZeros: (key: string) => padded.get(key),
  };
}

/**
 * Matches a file's rows with stored ones by key. `storedFor` gives at least the
 * stored rows that a batch may mean.
 */
export async function mergeRows<Row>(
  job: Job,
  layout: Layout<Row>,
  storedFor: (rows: Partial<Row>[]) => Promise<Row[]> | Row[],
): Promise<Merge<Row>> {
  const { findings } = job;
  const { fields, batches: fileRows } = await readRows(job, layout);
  const allFields = fieldsOf(layout);
  const absentFromFile = allFields.filter(field => !fields.includes(field));
  const defaults = Object.fromEntries(
    allFields.map(field => [field, layout.columns[field].initial]),
  ) as Row;
  const keyColumn = layout.keys.map(headingOf).join(' + ');
  const keyOf = (row: Partial<Row>) =>
    layout.keys.map(key => row[key]).join(' ');
  const firstRowOf = new Map<string, number>();

  function merge(
    { number, values }: FileRow<Row>,
    index: ReturnType<typeof keyIndex<Row>>,
  ): Entry<Row> | undefined {
    const refuse = (column: string, message: string) =>
      findings.refuse({ row: number, column, message });
    const key = keyOf(values);
    const stored = index.find(key);
    const identity = stored ? keyOf(stored) : key.toUpperCase();
    const earlier = firstRowOf.get(identity);
    if (earlier) refuse(keyColumn, `${quoted(key)} is also in row ${earlier}`);
    else firstRowOf.set(identity, number);

    const row = { ...(stored ?? defaults), ...values };
    const padded = !stored && index.withZeros(key);
    if (stored) {
      for (const field of layout.keys) row[field] = stored[field];
    } else if (padded && !firstRowOf.has(padded)) {
      const { message } = lostZeros(key, padded);
      refuse(keyColumn, `${message}; if they differ, list ${padded} first`);
    } else {
      for (const field of absentFromFile) {
        if (defaults[field] !== undefined) continue;
        refuse(headingOf(field), `is missing, and ${quoted(key)} is new`);
      }
    }
    return findings.isRefused(number) ? undefined : { number, row, stored };
  }

  async function* batches() {
    for await (const batch of fileRows) {
      const keyed = batch.filter(({ values }) =>
        layout.keys.every(key => key in values),
      );
      const stored = await storedFor(keyed.map(({ values }) => values));
      const index = keyIndex(stored, keyOf);
      yield keyed.flatMap(fileRow => merge(fileRow, index) ?? []);
    }
  }

  const differences = (from: Row, to: Row) =>
    fields
      .filter(field => from[field] !== to[field])
      .map(field => ({
        column: headingOf(field),
        from: cellText(from[field]),
        to: cellText(to[field]),
      }))
      .filter(change => change.from !== change.to);

  return {
    fields,
    batches: batches(),
    refuse: ({ number }, field, message) =>
      findings.refuse({ row: number, column: headingOf(field), message }),
    changed: entries =>
      entries.filter(
        ({ number, row, stored }) =>
          !findings.isRefused(number) &&
          findings.accept({
            action: stored ? 'update' : 'create',
            row: number,
            key: keyOf(row),
            columns: stored ? differences(stored, row) : [],
          }),
      ),
  };
}

/** All of a file whose rows refer to each other. */
export async function allOf<Item>(
  batches: AsyncIterable<Item[]>,
): Promise<Item[]> {
  const all: Item[] = [];
  for await (const batch of batches) all.push(...batch);
  return all;
}
