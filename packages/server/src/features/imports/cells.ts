import { formatCount, isStorable } from '@outlet-link/domain';

import { looseName } from './tables/header';

/** What is wrong with one cell. Returned rather than thrown, since a file may have a million. */
export class Fault {
  constructor(readonly message: string) {}
}

/** Reads the text of a cell that is not empty. */
export type CellReader<Value> = (text: string) => Value | Fault;

export function quoted(text: string): string {
  const start = text.length > 60 ? `${text.slice(0, 60)}…` : text;
  return JSON.stringify(start);
}

export const faultIn = (text: string, cause: string): Fault =>
  new Fault(`${quoted(text)} ${cause}`);

const spreadsheetError =
  /^#(N\/A|NOT CALCULATED|NAME\?|(DIV\/0|VALUE|REF|NUM|NULL|SPILL|CALC)!)$/;
// eslint-disable-next-line no-control-regex
const controlCharacter = /[\u0000-\u0008\u000b-\u001f\u007f]/;

/** Text of any number of lines. */
export const paragraph =
  (maxLength: number): CellReader<string> =>
  text => {
    if (text.length > maxLength) {
      return new Fault(`is longer than ${formatCount(maxLength)} characters`);
    }
    if (spreadsheetError.test(text)) {
      return faultIn(text, 'is a formula that has no result');
    }
    if (text.includes('\ufffd')) {
      return faultIn(
        text,
        'has a character that was lost in saving. Type it again',
      );
    }
    return controlCharacter.test(text) || !isStorable(text)
      ? faultIn(text, 'holds a control character')
      : text;
  };

/** Text of one line: a line break, which only wraps the cell, becomes a space. */
export function label(maxLength: number): CellReader<string> {
  const read = paragraph(maxLength);
  return text => read(text.replace(/[\t\n][\t\n ]*/g, ' '));
}

/** A SKU, a barcode or a location's code, in which every character counts. */
export function code(maxLength: number): CellReader<string> {
  const read = label(maxLength);
  return text =>
    /^\d([.,]\d+e\+?|e\+)\d+$/i.test(text)
      ? faultIn(
          text,
          'is a long number that a spreadsheet has shortened. Format the column as text and enter it again',
        )
      : read(text.normalize('NFKC').replace(/^(\d+)\.0$/, '$1'));
}

export const wholeNumber =
  (least: number, most: number): CellReader<number> =>
  text => {
    const digits = text.normalize('NFKC').replace(/(?<=\d)[ '’](?=\d{3})/g, '');
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
      return faultIn(
        text,
        'could be thousands or a decimal. Write it with digits only',
      );
    }
    const value = /^\+?\d+([.,]\d+)?(e[+-]?\d+)?$/i.test(digits)
      ? Number(digits.replace(',', '.'))
      : NaN;
    return Number.isInteger(value) && value >= least && value <= most
      ? value
      : faultIn(
          text,
          `is not a whole number from ${least} to ${formatCount(most)}`,
        );
  };

/** One of `values`, in any case and spacing, or by one of its other names. */
export function keyword<Value extends string>(
  values: readonly Value[],
  otherNames: Partial<Record<Value, readonly string[]>> = {},
): CellReader<Value> {
  const byName = new Map(
    values.flatMap(value =>
      [value, ...(otherNames[value] ?? [])].map(
        name => [looseName(name), value] as const,
      ),
    ),
  );
  return text =>
    byName.get(text) ??
    byName.get(looseName(text)) ??
    faultIn(text, `is not one of ${values.join(', ')}`);
}

const answer = keyword(['yes', 'no'], {
  yes: ['y', 'true', 'active'],
  no: ['n', 'false', 'inactive'],
});

export const yesOrNo: CellReader<boolean> = text => {
  if (/^[01](\.0)?$/.test(text)) return Number(text) === 1;
  const word = answer(text);
  return word instanceof Fault ? word : word === 'yes';
};

/** Several values in one cell, each kept once. */
export const listOf =
  <Value>(
    read: CellReader<Value | Value[]>,
    separator = /\band\b|[|,;/&\s]/i,
  ): CellReader<Value[]> =>
  text => {
    const values = new Set<Value>();
    for (const part of text.split(separator)) {
      const value = part.trim() ? read(part.trim()) : [];
      if (value instanceof Fault) return value;
      for (const each of [value].flat() as Value[]) values.add(each);
    }
    return values.size > 0 ? [...values] : faultIn(text, 'lists nothing');
  };

/** Reads on from a value that `read` accepted. */
export const andThen =
  <Value, Next>(
    read: CellReader<Value>,
    next: (value: Value) => Next | Fault,
  ): CellReader<Next> =>
  text => {
    const value = read(text);
    return value instanceof Fault ? value : next(value);
  };
