const dayMs = 86_400_000;
const exactDigits = 15;

/** The formats that a workbook uses by number alone, where they show a date or a time. */
export const isBuiltInDateFormat = (id: number): boolean =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 58);

export type NumberStyle = 'date' | { digits: number };

export function styleOf(formatCode: string): NumberStyle {
  const symbols = formatCode.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/[dmyh]/i.test(symbols)) return 'date';
  return { digits: /^0+$/.test(symbols) ? symbols.length : 0 };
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
  return Number.isInteger(rounded) && rounded >= 0
    ? String(rounded).padStart(style?.digits ?? 0, '0')
    : String(rounded);
}
