import { posix } from 'node:path';

import type { Sheet, SheetRow } from './sheet';
import { UnreadableFile } from './unreadable';
import {
  isBuiltInDateFormat,
  isoText,
  type NumberStyle,
  numberText,
  styleOf,
} from './xlsxNumbers';
import { openParts, type Parts, withoutPrefix } from './xlsxParts';

// Ready-made readers hold the whole sheet in memory, drop the zeros of a
// cell formatted as 000417 and read #N/A as empty, so this one streams the XML.

interface Workbook {
  parts: Parts;
  strings: string[];
  styles: NumberStyle[];
  epochYear: 1900 | 1904;
}

const widestSheet = 1_000;

/** Collects a string's runs of text, leaving out phonetic guides. */
function richText() {
  let text = '';
  let phonetic = false;
  return {
    open(name: string) {
      if (name === 'rPh') phonetic = true;
    },
    close(name: string, run: string) {
      if (name === 'rPh') phonetic = false;
      else if (name === 't' && !phonetic) text += run;
    },
    take() {
      const whole = text;
      text = '';
      return whole
        .replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
          String.fromCharCode(parseInt(code, 16)),
        )
        .replace(/\r\n?/g, '\n');
    },
  };
}

async function readStrings(parts: Parts, path: string) {
  const strings: string[] = [];
  const text = richText();
  await parts.read(path, {
    open: text.open,
    close: (name, run) =>
      name === 'si' ? strings.push(text.take()) : text.close(name, run),
  });
  return strings;
}

async function readStyles(parts: Parts, path: string) {
  const formats = new Map<string, string>();
  const styles: NumberStyle[] = [];
  let section = '';
  await parts.read(path, {
    open(name, { numFmtId = '', formatCode = '' }) {
      if (/^(numFmts|cellXfs|cellStyleXfs|dxfs)$/.test(name)) section = name;
      if (section === 'numFmts') formats.set(numFmtId, formatCode);
      if (section !== 'cellXfs' || name !== 'xf') return;
      const code = formats.get(numFmtId);
      const builtInDate = !code && isBuiltInDateFormat(Number(numFmtId));
      styles.push(builtInDate ? 'date' : styleOf(code ?? ''));
    },
  });
  return styles;
}

/** 0 for A1, 27 for AB7. */
function columnIndex(address: string) {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) {
    column = column * 26 + address.charCodeAt(at) - 64;
  }
  return column - 1;
}

function cellText(
  { t: type, s: style = '0' }: Record<string, string>,
  value: string,
  { strings, styles, epochYear }: Workbook,
) {
  switch (type) {
    case 's':
      return strings[parseInt(value)] ?? '';
    case 'b':
      return value === '1' ? 'true' : 'false';
    case 'd':
      return value.includes('T') ? isoText(value, value < '1901') : value;
    case 'e':
    case 'str':
      return value;
    default:
      return numberText(value, styles[Number(style)], epochYear);
  }
}

async function* sheetRows(
  workbook: Workbook,
  path: string,
  mergedDown: Map<number, string>,
) {
  const inline = richText();
  let finished: SheetRow[] = [];
  let row: SheetRow = { number: 0, cells: [] };
  let cell: Record<string, string> = {};
  let column = -1;
  let value: string | undefined;

  const pieces = workbook.parts.stream(path, {
    open(name, attributes) {
      if (name === 'c') {
        cell = attributes;
        column = cell.r ? columnIndex(cell.r) : column + 1;
        value = undefined;
      } else if (name === 'row') {
        row = { number: Number(attributes.r ?? row.number + 1), cells: [] };
        column = -1;
      } else if (name === 'mergeCell' && attributes.ref) {
        const [first, last = first] = attributes.ref.match(/\d+/g) ?? [];
        if (first !== last) mergedDown.set(Number(first), attributes.ref);
      } else inline.open(name);
    },
    close(name, text) {
      if (name === 'v') value = cellText(cell, text, workbook) || value;
      else if (name === 'is') value = inline.take();
      // A formula stands in for its result until one follows, so that a missing one is noticed.
      else if (name === 'f' && cell.t !== 'str') value = '#NOT CALCULATED';
      else if (name === 'row') finished.push(row);
      else if (name !== 'c') inline.close(name, text);
      else if (value && column < widestSheet) {
        while (row.cells.length < column) row.cells.push('');
        row.cells[column] = value;
      }
    },
  });
  try {
    while (!(await pieces.next()).done) {
      yield finished;
      finished = [];
    }
  } catch (error) {
    damaged(error);
  }
}

/** Searches the XML for rows with a value, since parsing it takes ten times as long. */
async function hasMoreRowsThan(most: number, xml: AsyncIterable<string>) {
  let count = 0;
  let isFilled = false;
  let seam = '';
  for await (const piece of xml) {
    const rows = (seam + piece).split(/<\/(?:\w+:)?row>/);
    for (const [at, row] of rows.entries()) {
      isFilled ||= /[^>]<\/(\w+:)?[vt]>/.test(row);
      // The last goes on in the next piece, perhaps from the middle of a tag.
      if (at === rows.length - 1) seam = row.slice(-40);
      else if (isFilled && ++count > most) return true;
      else isFilled = false;
    }
  }
  return false;
}

function damaged(error: unknown): never {
  if (error instanceof UnreadableFile) throw error;
  throw new UnreadableFile(
    `The file is not an xlsx workbook, or is damaged (${(error as Error).message}). Save it again as xlsx or CSV`,
  );
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  const parts = await openParts(file);
  const workbook: Workbook = {
    parts,
    strings: [],
    styles: [],
    epochYear: 1900,
  };
  const links: { id?: string; type: string; path: string }[] = [];
  await parts.read('xl/_rels/workbook.xml.rels', {
    open(_, { Id: id, Type = '', Target = '' }) {
      const path = posix.resolve('/xl', Target).slice(1);
      links.push({ id, type: posix.basename(Type), path });
    },
  });
  for (const { type, path } of links) {
    if (type === 'styles') workbook.styles = await readStyles(parts, path);
    if (type === 'sharedStrings') {
      workbook.strings = await readStrings(parts, path);
    }
  }

  const sheets: Sheet[] = [];
  await parts.read('xl/workbook.xml', {
    open(name, attributes) {
      if (/^(1|true)$/.test(attributes.date1904 ?? '')) {
        workbook.epochYear = 1904;
      }
      if (name !== 'sheet' || /hidden/i.test(attributes.state ?? '')) return;
      const [, id] =
        Object.entries(attributes).find(
          ([key]) => withoutPrefix(key) === 'id',
        ) ?? [];
      const link = links.find(each => each.id === id);
      if (link?.type !== 'worksheet') return;
      const mergedDown = new Map<number, string>();
      sheets.push({
        name: attributes.name,
        mergedDown,
        rows: () => sheetRows(workbook, link.path, mergedDown),
        hasMoreRowsThan: most =>
          hasMoreRowsThan(most, parts.text(link.path)).catch(damaged),
      });
    },
  });
  return sheets;
}

/** The workbook's visible sheets. */
export const xlsxSheets = (file: Buffer): Promise<Sheet[]> =>
  readSheets(file).catch(damaged);
