import fc from 'fast-check';
import { expect, test } from 'vitest';

import cases from '../../fixtures/codes.json';
import {
  barcodeKey,
  hasValidCheckDigit,
  isForAnotherOutlet,
  labelAlphabet,
  labelText,
  printedCode,
  readCode,
} from '../src';

const keyOf = raw => readCode(raw).key;
const seeded = { seed: 7, numRuns: 300 };
const charactersFrom = (alphabet, length) =>
  fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength: length,
    maxLength: length,
  });

test.each(cases.samePallet)('%j is the pallet', raw => {
  expect(keyOf(raw)).toBe('395212340000042717');
});

test.each(cases.notThatPallet)('%j is not the pallet', raw => {
  expect(keyOf(raw)).not.toBe('395212340000042717');
});

test.each(cases.sameTypedCode)('%j is the typed code', raw => {
  expect(keyOf(raw)).toBe('4HT02WN1');
});

test.each(cases.sameProductBarcode)('%j is the product', raw => {
  expect(barcodeKey(raw)).toBe('00095212345674');
});

test('a label, scanned or typed as printed, gives its code and names only its outlet', () => {
  const outlet = fc.stringMatching(/^[A-Z0-9][A-Z0-9:/-]{0,8}$/);
  fc.assert(
    fc.property(
      outlet,
      charactersFrom(labelAlphabet, 8),
      (outletCode, code) => {
        const label = labelText(outletCode, code);
        const scanned = readCode(`]Q1${label}\r\n`);
        expect(scanned).toEqual({ key: code, outletCode });
        expect(keyOf(printedCode(label).toLowerCase())).toBe(code);
        expect(isForAnotherOutlet(scanned, outletCode)).toBe(false);
        expect(isForAnotherOutlet(scanned, `${outletCode}2`)).toBe(true);
      },
    ),
    seeded,
  );
});

test('every form of an SSCC gives its 18 digits', () => {
  fc.assert(
    fc.property(charactersFrom('0123456789', 17), body => {
      const valid = [...'0123456789']
        .map(last => body + last)
        .filter(hasValidCheckDigit);
      expect(valid).toHaveLength(1);
      const [sscc] = valid;
      for (const form of [
        sscc,
        `00${sscc}`,
        `(00) ${sscc}`,
        `]C100${sscc}3712`,
        `https://id.example/00/${sscc}`,
      ]) {
        expect(keyOf(form)).toBe(sscc);
      }
    }),
    seeded,
  );
});

test('typing any code as it is printed finds it again', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w (/:.)-]{0,30}$/), raw => {
      expect(keyOf(printedCode(raw))).toBe(keyOf(raw));
    }),
    seeded,
  );
});

test("a warehouse's own codes keep their dashes apart", () => {
  expect(keyOf('p-1-11')).toBe(keyOf('P-1-11'));
  expect(keyOf('P-1-11')).not.toBe(keyOf('P-11-1'));
});
