import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { formatCount } from '@outlet-link/domain';

import { type ColumnFinder, headerSearchRows, likeliestHeader } from './header';
import { filledRows, type Sheet, type SheetRow } from './sheet';
import { UnreadableFile } from './unreadable';

const longestRow = 500_000;

/** With a space first, so that a quoted value after `, ` is seen as quoted. */
const separators = [', ', '; ', ',', ';', '\t'];

/** A CSV file does not name its encoding, but these three cannot be taken for each other. */
function encodingOf(file: Buffer) {
  const start = file.toString('latin1', 0, 3);
  if (/^(\xff\xfe|\xfe\xff|.?\0)/s.test(start)) return 'utf-16';
  return start === '\xef\xbb\xbf' || isUtf8(file) ? 'utf-8' : 'windows-1252';
}

/** With every kind of line end as `\n`. No piece ends between `\r` and `\n`. */
function* piecesOf(text: string): Generator<string> {
  for (const [piece] of text.matchAll(/.{1,131072}\n?/gs)) {
    yield piece.replace(/\r\n?/g, '\n');
  }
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

function* csvRows(text: string, columnOf: ColumnFinder): Generator<SheetRow[]> {
  const [start = ''] = piecesOf(text);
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

  for (const piece of piecesOf(text)) {
    unparsed += piece;
    yield parse(true);
    if (unparsed.length > longestRow) {
      throw new UnreadableFile(
        `Row ${rowsRead + 1} runs on for more than ${formatCount(longestRow)} characters. Look for a quotation mark that is not closed`,
      );
    }
  }
  yield parse(false);
}

export function csvSheet(file: Buffer, columnOf: ColumnFinder): Sheet {
  const text = iconv.decode(file, encodingOf(file));
  return {
    rows: () => csvRows(text, columnOf),
    async hasMoreRowsThan(most) {
      if (text.split(/\r\n?|\n/, most + 1).length <= most) return false;
      let count = 0;
      for await (const rows of filledRows(this)) {
        if ((count += rows.length) > most) return true;
      }
      return false;
    },
  };
}
