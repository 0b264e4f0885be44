import { setImmediate as otherRequests } from 'node:timers/promises';

import { importSizeRefusal, limits } from '@outlet-link/domain';

import { csvSheet } from './csv';
import { withoutGuard } from './formulaGuard';
import { type ColumnFinder, headerSearchRows, likeliestHeader } from './header';
import { filledRows, type Sheet, type SheetRow } from './sheet';
import { FileTooLarge, tooManyRows, UnreadableFile } from './unreadable';
import { xlsxSheets } from './xlsx';

export interface Table {
  /** The sheet that was read, of a workbook that has several. */
  sheetName?: string;
  header: SheetRow;
  /** The rows below the header that hold anything, in batches. */
  rows(): AsyncGenerator<SheetRow[]>;
}

const batchRows = 1_000;

/** A cell's text without what does not show: outer spaces, the kind of space, how accents are composed. */
export function tidy(cell: string): string {
  const plain = /[^ -~]/.test(cell)
    ? cell
        .normalize('NFC')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/[\u200b\ufeff]/g, '')
    : cell;
  // Some programs write ="000417" to make a spreadsheet keep the zeros.
  return withoutGuard(plain.trim().replace(/^="(\d+)"$/, '$1'));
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
  return [csvSheet(file, columnOf)];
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
  return { sheet, header: top[index], rowsToHeader: index + 1, known };
}

async function* rowsBelow(header: SheetRow, sheet: Sheet) {
  let waiting: SheetRow[] = [];
  for await (const rows of filledRows(sheet)) {
    for (const row of rows) {
      if (row.number <= header.number) continue;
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
  const { sheet, header, rowsToHeader } = best;
  if (await sheet.hasMoreRowsThan(rowsToHeader + limits.importRows)) {
    throw tooManyRows();
  }
  return {
    sheetName: candidates.length > 1 ? sheet.name : undefined,
    header,
    rows: () => rowsBelow(header, sheet),
  };
}
