import { setImmediate as otherRequests } from 'node:timers/promises';

import { formatCount, importSizeRefusal, limits } from '@outlet-link/domain';

import { csvRows, type SheetRow } from './csv';
import { withoutGuard } from './formulaGuard';
import { type ColumnFinder, headerSearchRows, likeliestHeader } from './header';
import { FileTooLarge, UnreadableFile } from './unreadable';
import { type Sheet, xlsxSheets } from './xlsx';

export interface Table {
  /** The sheet that was read, of a workbook that has several. */
  sheetName?: string;
  header: SheetRow;
  /** The rows below the header that hold anything, in batches. */
  rows(): AsyncGenerator<SheetRow[]>;
}

const batchRows = 1_000;

/** Empty rows do not count towards the limit, but no spreadsheet has more rows than this. */
const longestSheet = 2 ** 20;

const tooManyRows = () =>
  new FileTooLarge(
    `At most ${formatCount(limits.importRows)} rows an import. Split the file`,
  );

const isFilled = ({ cells }: SheetRow) => cells.some(cell => cell.trim());

/** A cell's text without what does not show: outer spaces, the kind of space, how accents are composed. */
export function tidy(cell: string): string {
  const plain = /[^ -~]/.test(cell)
    ? cell
        .normalize('NFC')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/[\u200b\ufeff]/g, '')
    : cell;
  return withoutGuard(plain.trim());
}

async function sheetsOf(
  file: Buffer,
  columnOf: ColumnFinder,
): Promise<Sheet[]> {
  const signature = file.subarray(0, 4).toString('hex');
  if (signature === '504b0304') return xlsxSheets(file);
  if (signature === 'd0cf11e0') {
    throw new UnreadableFile(
      'This is an old .xls workbook, or one with a password. Save it as xlsx without one, or as CSV',
    );
  }
  return [{ rows: () => csvRows(file, columnOf) }];
}

async function* filledRows(sheet: Sheet) {
  for await (const rows of sheet.rows()) {
    if ((rows.at(-1)?.number ?? 0) > longestSheet) throw tooManyRows();
    yield rows.filter(isFilled);
    await otherRequests();
  }
}

async function headerOf(sheet: Sheet, columnOf: ColumnFinder) {
  let top: SheetRow[] = [];
  for await (const rows of filledRows(sheet)) {
    top = top.concat(rows);
    if (top.length >= headerSearchRows) break;
  }
  const { index, known } = likeliestHeader(
    top.map(row => row.cells),
    columnOf,
  );
  return { sheet, header: top[index], known };
}

async function* rowsBelow(header: SheetRow, sheet: Sheet) {
  let waiting: SheetRow[] = [];
  let count = 0;
  for await (const rows of filledRows(sheet)) {
    for (const row of rows) {
      if (row.number <= header.number) continue;
      if (++count > limits.importRows) throw tooManyRows();
      if (waiting.push(row) < batchRows) continue;
      yield waiting;
      waiting = [];
      await otherRequests();
    }
  }
  if (waiting.length > 0) yield waiting;
  // Only the first of the merged rows holds the value that they all show.
  for (const [row, range] of sheet.mergedDown ?? []) {
    if (row <= header.number) continue;
    throw new UnreadableFile(
      `The cells ${range} are merged. Unmerge them and fill in each row`,
    );
  }
}

/** Finds the table in a CSV file or workbook: under the row that names the most known columns. */
export async function openTable(
  file: Buffer,
  columnOf: ColumnFinder,
): Promise<Table> {
  if (file.length > limits.importBytes) {
    throw new FileTooLarge(importSizeRefusal);
  }
  const candidates = [];
  for (const sheet of await sheetsOf(file, columnOf)) {
    candidates.push(await headerOf(sheet, columnOf));
  }
  const [best] = candidates
    .filter(({ header }) => header)
    .toSorted((a, b) => b.known - a.known);
  if (!best?.header) throw new UnreadableFile('The file is empty');
  const { sheet, header } = best;
  const table = {
    sheetName: candidates.length > 1 ? sheet.name : undefined,
    header,
    rows: () => rowsBelow(header, sheet),
  };
  // Counting lines is far quicker than checking rows, so a file that may be too long is counted first.
  if (!sheet.name && hasMoreLinesThan(limits.importRows + 1, file)) {
    const batches = table.rows();
    while (!(await batches.next()).done);
  }
  return table;
}

function hasMoreLinesThan(most: number, file: Buffer) {
  let end = -1;
  for (let line = 0; line < most; line++) {
    end = file.indexOf(0x0a, end + 1);
    if (end < 0) return false;
  }
  return end < file.length - 1;
}
