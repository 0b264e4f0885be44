import { createRequire } from 'node:module';

import bwip from 'bwip-js/node';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const mm = (millimetres: number): number => (millimetres * 72) / 25.4;

const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

// PDF's built-in fonts have no Cyrillic or Greek, and few accents.
const fonts = {
  regular: fontFile('DejaVuSans'),
  bold: fontFile('DejaVuSans-Bold'),
};

export function createPdf(title: string): Pdf {
  return new PDFDocument({
    autoFirstPage: false,
    bufferPages: true,
    font: fonts.regular,
    info: { Title: title, Creator: 'Outlet Link' },
  });
}

export interface TextStyle {
  size: number;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

const applyStyle = (pdf: Pdf, { size, bold }: TextStyle) =>
  pdf.font(bold ? fonts.bold : fonts.regular).fontSize(size);

/** Names come from spreadsheets, with line breaks and decomposed accents. */
const printable = (text: string) =>
  text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');

export function heightOf(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): number {
  return applyStyle(pdf, style).heightOfString(printable(text), { width });
}

/** Wraps inside the box, and ends in an ellipsis where the box does. */
export function write(
  pdf: Pdf,
  text: string,
  { x, y, width, height }: Box,
  style: TextStyle,
): void {
  applyStyle(pdf, style).text(printable(text), x, y, {
    width,
    height,
    align: style.align,
    ellipsis: true,
  });
}

const smallestSize = 5;

/** Like `write`, in smaller type if that is what it takes to show the whole text. */
export function writeFitted(
  pdf: Pdf,
  text: string,
  box: Box,
  style: TextStyle,
): void {
  const fitted = { ...style };
  while (
    fitted.size > smallestSize &&
    heightOf(pdf, text, box.width, fitted) > box.height
  ) {
    fitted.size *= 0.9;
  }
  write(pdf, text, box, fitted);
}

export function drawRule(pdf: Pdf, box: Omit<Box, 'height'>, weight: number) {
  pdf
    .moveTo(box.x, box.y)
    .lineTo(box.x + box.width, box.y)
    .lineWidth(weight)
    .stroke();
}

const quietModules = 4;

/** Vector, so that it is sharp on any printer. `side` includes the blank border that scanners need. */
export function drawQr(
  pdf: Pdf,
  text: string,
  { x, y, side }: { x: number; y: number; side: number },
): void {
  // Level Q still reads with a quarter of the label scuffed or torn.
  const [symbol] = bwip.raw('qrcode', text, 'eclevel=Q');
  const { pixs, pixx: modules } = symbol as { pixs: number[]; pixx: number };
  pdf
    .save()
    .translate(x, y)
    .scale(side / (modules + 2 * quietModules))
    .translate(quietModules, quietModules);
  for (let row = 0; row < modules; row++) {
    const cells = pixs.slice(row * modules, (row + 1) * modules).join('');
    for (const run of cells.matchAll(/1+/g)) {
      pdf.rect(run.index, row, run[0].length, 1);
    }
  }
  pdf.fill().restore();
}
