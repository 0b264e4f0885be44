import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { formatCount } from '@outlet-link/domain';

import { type ColumnFinder, headerSearchRows, likeliestHeader } from './header';
import { UnreadableFile } from './unreadable';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

const chunkBytes = 128 * 1024;
const longestRow = 500_000;

/** With a space first, so that a quoted value after `, ` is seen as quoted. */
const separators = [', ', '; ', ',', ';', '\t'];

function encodingOf(file: Buffer) {
  const start = file.subarray(0, 3).toString('hex');
  if (/^(fffe|feff)/.test(start)) return 'utf-16';
  if (isUtf8(file)) return 'utf-8';
  if (start !== 'efbbbf') return 'windows-1252';
  throw new UnreadableFile(
    'The file mixes UTF-8 with another encoding. Save it again as CSV UTF-8',
  );
}

/** The file's text in pieces, with every kind of line end as `\n`. */
function* textOf(file: Buffer): Generator<string> {
  const decoder = iconv.getDecoder(encodingOf(file));
  let endedInReturn = false;
  for (let at = 0; at < file.length; at += chunkBytes) {
    const text = decoder.write(file.subarray(at, at + chunkBytes));
    const rest = endedInReturn ? text.replace(/^\n/, '') : text;
    endedInReturn = text.endsWith('\r');
    yield rest.replace(/\r\n?/g, '\n');
  }
  yield decoder.end() ?? '';
}

/** A title line or a text full of commas misleads a count of separators, so the header decides. */
function separatorOf(start: string, columnOf: ColumnFinder) {
  const fits = separators.map(delimiter => {
    const { data } = Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: headerSearchRows * 2,
    });
    const { index, known } = likeliestHeader(data, columnOf);
    const width = data[index]?.length ?? 0;
    const even = data.filter(cells => cells.length === width).length;
    return { delimiter, known, width, even };
  });
  return fits.toSorted(
    (a, b) => b.known - a.known || b.width - a.width || b.even - a.even,
  )[0]?.delimiter;
}

const brokenQuotes = (row: number) =>
  new UnreadableFile(
    `Row ${row} has a quotation mark that is not closed. Inside a quoted value, write " as ""`,
  );

export function* csvRows(
  file: Buffer,
  columnOf: ColumnFinder,
): Generator<SheetRow[]> {
  const [start = ''] = textOf(file);
  const parser = new Papa.Parser({
    delimiter: separatorOf(start, columnOf),
    newline: '\n',
  });
  let unparsed = '';
  let rowsRead = 0;

  function parse(moreToCome: boolean): SheetRow[] {
    const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(
      unparsed,
      0,
      moreToCome,
    );
    // An error in the row that the chunk cut short may be gone once it is whole.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) throw brokenQuotes(rowsRead + (broken.row ?? 0) + 1);
    unparsed = unparsed.slice(meta.cursor);
    return data.map(cells => ({ number: ++rowsRead, cells }));
  }

  for (const text of textOf(file)) {
    unparsed += text;
    yield parse(true);
    if (unparsed.length > longestRow) {
      throw new UnreadableFile(
        `Row ${rowsRead + 1} runs on for more than ${formatCount(longestRow)} characters. Look for a quotation mark that is not closed`,
      );
    }
  }
  yield parse(false);
}
