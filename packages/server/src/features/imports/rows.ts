import { type CellReader, Fault, quoted } from './cells';
import type { Job } from './job';
import { headingOf } from './tables/cellText';
import { type ColumnFinder, looseName } from './tables/header';
import type { SheetRow } from './tables/sheet';
import { openTable, tidy } from './tables/table';
import { UnreadableFile } from './tables/unreadable';

export interface Column<Value> {
  read: CellReader<Value>;
  /** What a new row gets when the file does not say. A column without one may not be empty. */
  initial?: Value;
  /** An empty cell puts a stored row back to `initial`; otherwise it keeps what is stored. */
  clearable?: boolean;
  otherNames?: string[];
}

export type Field<Row> = keyof Row & string;

export interface Layout<Row> {
  columns: { [Name in keyof Row]: Column<Row[Name]> };
  /** The columns that every file must have. */
  keys: Field<Row>[];
}

export interface FileRow<Row> {
  number: number;
  /** Those that could be read. The row is refused if there were others. */
  values: Partial<Row>;
}

export interface FileRows<Row> {
  /** The columns that the file has. */
  fields: Field<Row>[];
  batches: AsyncGenerator<FileRow<Row>[]>;
}

export const fieldsOf = <Row>({ columns }: Layout<Row>): Field<Row>[] =>
  Object.keys(columns) as Field<Row>[];

function finderOf<Row>(layout: Layout<Row>): ColumnFinder {
  const byName = new Map(
    fieldsOf(layout).flatMap(field =>
      [headingOf(field), ...(layout.columns[field].otherNames ?? [])].map(
        name => [looseName(name), field],
      ),
    ),
  );
  return heading => byName.get(looseName(heading));
}

/** Where each known column is. */
function placesIn<Row>(header: SheetRow, layout: Layout<Row>, job: Job) {
  const fieldOf = finderOf(layout);
  const places = new Map<Field<Row>, number>();
  const unknown: string[] = [];
  header.cells.map(tidy).forEach((heading, place) => {
    const field = fieldOf(heading) as Field<Row> | undefined;
    if (field && places.has(field)) {
      throw new UnreadableFile(
        `Row ${header.number} names the column ${headingOf(field)} twice`,
      );
    }
    if (field) places.set(field, place);
    else if (heading) unknown.push(heading);
  });
  const missing = layout.keys.filter(key => !places.has(key)).map(headingOf);
  if (missing.length > 0) {
    throw new UnreadableFile(
      `The file has no column ${missing.join(' or ')}. Its header should name columns from: ${fieldsOf(layout).map(headingOf).join(', ')}`,
    );
  }
  for (const heading of unknown) {
    job.findings.warn({ message: `Unknown column ${quoted(heading)} ignored` });
  }
  return places;
}

/** Reads a file's cells as the layout's values, and reports those that are wrong. */
export async function readRows<Row>(
  job: Job,
  layout: Layout<Row>,
): Promise<FileRows<Row>> {
  const { findings } = job;
  const table = await openTable(job.file, finderOf(layout));
  const places = placesIn(table.header, layout, job);
  const width = table.header.cells.findLastIndex(tidy) + 1;
  const nameless = new Set(
    table.header.cells
      .slice(0, width)
      .flatMap((heading, place) => (tidy(heading) ? [] : place)),
  );
  if (table.sheetName) {
    findings.warn({
      message: `Only the sheet ${quoted(table.sheetName)} is read`,
    });
  }

  function valueOf(
    cells: string[],
    place: number,
    column: Column<Row[Field<Row>]>,
  ) {
    const text = tidy(cells[place] ?? '');
    if (text) return column.read(text);
    if (column.initial !== undefined) {
      return column.clearable ? column.initial : undefined;
    }
    // Its start gives away a total, a note or a row of units.
    const start = quoted(cells.map(tidy).find(Boolean) ?? '');
    return new Fault(`is empty, in the row that starts ${start}`);
  }

  function readRow({ number: row, cells }: SheetRow): FileRow<Row> {
    const values: Partial<Row> = {};
    if (cells.findLastIndex(tidy) >= width) {
      const message = `has more values than the header has names. Give the column a heading or, in a CSV file, quote a value that holds the separator`;
      findings.refuse({ row, message });
      return { number: row, values };
    }
    for (const [place, cell] of nameless.size > 0 ? cells.entries() : []) {
      if (!tidy(cell) || !nameless.delete(place)) continue;
      const message = `Column ${place + 1} has no heading and is ignored`;
      findings.warn({ row, message });
    }
    for (const [field, place] of places) {
      const value = valueOf(cells, place, layout.columns[field]);
      if (value instanceof Fault) {
        findings.refuse({ row, column: headingOf(field), ...value });
      } else if (value !== undefined) values[field] = value;
    }
    return { number: row, values };
  }

  async function* batches() {
    let rows = 0;
    for await (const batch of table.rows()) {
      yield batch.map(readRow);
      job.progress({ step: 'checking', rows: (rows += batch.length) });
    }
    if (rows === 0) {
      findings.warn({ message: 'The file has no rows below its header' });
    }
  }
  return { fields: [...places.keys()], batches: batches() };
}
