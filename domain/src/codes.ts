/** Crockford's base 32: no I, L, O or U, so nothing looks like 1 or 0. */
export const labelAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const labelCodeLength = 8;

const labelPrefix = 'OL';
const ownLabel = new RegExp(`^${labelPrefix}:(.+):([^:]+)$`, 'i');
const labelCode = new RegExp(`^[${labelAlphabet}]{${labelCodeLength}}$`);

export interface ReadCode {
  /** The same for every way of scanning or typing one code. Codes are compared by it. */
  key: string;
  /** The outlet that one of our own labels names. */
  outletCode?: string;
}

/** What the QR code of our own label holds. */
export function labelText(outletCode: string, code: string): string {
  return `${labelPrefix}:${outletCode}:${code}`;
}

/** Drops what scanners add: a symbology identifier, separators, Enter. */
function withoutFraming(raw: string): string {
  return raw
    .normalize('NFKC')
    .replace(/\p{Cc}/gu, '')
    .trim()
    .replace(/^\][A-Za-z]\d/, '');
}

function asLabelCode(typed: string): string | undefined {
  const folded = typed
    .toUpperCase()
    .replace(/[\s\p{Pd}−]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return labelCode.test(folded) ? folded : undefined;
}

/** GS1's check digit, which ends SSCCs and product barcodes. */
export function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The value of a GS1 application identifier, from a Digital Link or the start of an element string. */
function gs1Value(
  code: string,
  identifier: string,
  length: number,
): string | undefined {
  const value = `(\\d{${length}})`;
  const pattern = /^https?:/i.test(code)
    ? `/${identifier}/${value}(?:[/?#]|$)`
    : `^\\(?${identifier}\\)?${value}`;
  return new RegExp(pattern).exec(code)?.[1];
}

const compact = (code: string): string => code.replace(/[\s\p{Pd}]/gu, '');

function asSscc(code: string): string | undefined {
  const packed = compact(code);
  const digits = /^\d{18}$/.test(packed) ? packed : gs1Value(packed, '00', 18);
  return digits && hasValidCheckDigit(digits) ? digits : undefined;
}

/** Reads a delivery or pallet code, scanned or typed: our own, an SSCC, or any other that a warehouse uses. */
export function readCode(raw: string): ReadCode {
  const code = withoutFraming(raw);
  const [, outletCode, printed] = ownLabel.exec(code) ?? [];
  const ownKey = printed && asLabelCode(printed);
  if (ownKey) return { key: ownKey, outletCode };
  return { key: asSscc(code) ?? asLabelCode(code) ?? code.toUpperCase() };
}

/** Whether a code is our own label for an outlet other than this one. */
export function isForAnotherOutlet(code: ReadCode, outlet: string): boolean {
  const fold = (value: string): string => withoutFraming(value).toUpperCase();
  return (
    code.outletCode !== undefined && fold(code.outletCode) !== fold(outlet)
  );
}

/** A code as it is printed for typing: "4HT0-2WN1" for our own labels. */
export function printedCode(raw: string): string {
  const { key, outletCode } = readCode(raw);
  if (outletCode !== undefined) return `${key.slice(0, 4)}-${key.slice(4)}`;
  const code = withoutFraming(raw);
  return asSscc(code) ?? code;
}

/** The same for a product's barcode as UPC-A, EAN-13, GTIN-14 or a GS1 element string. */
export function barcodeKey(raw: string): string {
  const code = withoutFraming(raw);
  const packed = compact(code);
  if (/^\d{8,14}$/.test(packed)) return packed.padStart(14, '0');
  return gs1Value(packed, '01', 14) ?? code.toUpperCase();
}
