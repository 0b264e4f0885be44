const dayMs = 86_400_000;
const exactDigits = 15;

/** The formats that a workbook uses by number alone, where they show a date or a time. */
export const isBuiltInDateFormat = (id: number): boolean =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 58);

/** A mask is the text around each digit of a code's format: `"GR-"000` is `['GR-', '', '', '']`. */
export type NumberStyle = 'date' | { mask?: string[] };

export function styleOf(formatCode: string): NumberStyle {
  // Colours, conditions and padding are not part of the text.
  const parts = (formatCode.match(/"[^"]*"|\[[^\]]*\]|[\\_*]?./g) ?? []).filter(
    part => !/^[[_*]/.test(part),
  );
  const symbols = parts.filter(part => !/^["\\ -]/.test(part)).join('');
  if (/[dmyh]/i.test(symbols)) return 'date';
  // One zero with text after it is an amount, as in 0 "pcs".
  const isCode = symbols === '0' ? parts.at(-1) === '0' : /^0+$/.test(symbols);
  if (!isCode) return {};
  const mask = [''];
  for (const part of parts) {
    if (part === '0') mask.push('');
    else mask.push(mask.pop() + part.replace(/^["\\]|"$/g, ''));
  }
  return { mask };
}

/** Digits that the mask has no room for go before its first. */
function masked(value: number, [prefix, ...afterDigits]: string[]) {
  const digits = String(value).padStart(afterDigits.length, '0');
  const extra = digits.length - afterDigits.length;
  const rest = afterDigits.map((text, at) => digits[extra + at] + text);
  return prefix + digits.slice(0, extra) + rest.join('');
}

/** A day, a time of day, or both. */
function dateText(days: number, epochYear: 1900 | 1904) {
  const dayZero =
    epochYear === 1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const seconds = Math.round((days * dayMs) / 1000);
  const moment = new Date(dayZero + seconds * 1000).toJSON();
  return moment ? isoText(moment, days < 1) : String(days);
}

export function isoText(moment: string, timeOnly: boolean): string {
  const [day = '', time = ''] = moment.slice(0, 19).split('T');
  if (timeOnly) return time;
  return /^[0:]*$/.test(time) ? day : `${day} ${time}`;
}

/** A number cell as its user sees it: with its leading zeros, or as a date or time. */
export function numberText(
  stored: string,
  style: NumberStyle | undefined,
  epochYear: 1900 | 1904,
): string {
  const value = Number(stored);
  if (stored === '' || !Number.isFinite(value)) return stored;
  if (style === 'date') return dateText(value, epochYear);
  // Beyond this a spreadsheet has dropped digits, which must not pass for a code.
  if (value >= 10 ** exactDigits) return value.toExponential().toUpperCase();
  const rounded = Number(value.toPrecision(exactDigits));
  return style?.mask && Number.isInteger(rounded) && rounded >= 0
    ? masked(rounded, style.mask)
    : String(rounded);
}
