import { setImmediate as otherRequests } from 'node:timers/promises';

import { tooManyRows } from './unreadable';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

/** A CSV file, or one sheet of a workbook. */
export interface Sheet {
  name?: string;
  /** Whole once the rows have been read: each range, such as D5:D9, that is merged over rows, by its first row. */
  mergedDown?: Map<number, string>;
  rows(): Iterable<SheetRow[]> | AsyncIterable<SheetRow[]>;
  /** Counts the rows that hold anything, far more quickly than they can be checked. */
  hasMoreRowsThan(most: number): Promise<boolean>;
}

/** Empty rows do not count towards the limit, but no spreadsheet has more rows than this. */
const longestSheet = 2 ** 20;

const isFilled = ({ cells }: SheetRow) => cells.some(cell => cell.trim());

export async function* filledRows(sheet: Sheet): AsyncGenerator<SheetRow[]> {
  for await (const rows of sheet.rows()) {
    if ((rows.at(-1)?.number ?? 0) > longestSheet) throw tooManyRows();
    yield rows.filter(isFilled);
    await otherRequests();
  }
}
