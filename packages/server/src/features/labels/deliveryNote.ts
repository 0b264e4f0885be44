import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  amountOf,
  type Delivery,
  type DeliveryLine,
  formatCount,
  printedCode,
  totalPieces,
  type Unit,
} from '@outlet-link/domain';

import {
  drawQr,
  drawRule,
  heightOf,
  type Pdf,
  type TextStyle,
  write,
  writeFitted,
} from './drawing';

export interface NoteLayout {
  size: [width: number, height: number];
  margin: number;
  /** The size of body text, which every other measure follows. */
  em: number;
}

const inUnits = ({ qty, unit }: { qty: number; unit: Unit }) =>
  `${formatCount(qty)} ${unit}${qty === 1 ? '' : 's'}`;

interface Column {
  title: string;
  /** Its part of the page's width. */
  share: number;
  align?: 'right';
  cell(line: DeliveryLine): string;
}

const columns: Column[] = [
  { title: 'SKU', share: 0.15, cell: line => line.sku },
  { title: 'Product', share: 0.39, cell: line => line.name },
  {
    title: 'Ordered',
    share: 0.17,
    align: 'right',
    cell: line => inUnits(amountOf(line.orderedPieces, line, line.unit)),
  },
  { title: 'Shipped', share: 0.17, align: 'right', cell: inUnits },
  {
    title: 'Pieces',
    share: 0.12,
    align: 'right',
    cell: line => formatCount(line.pieces),
  },
];

const mostLinesInCell = 4;

/** Returns where it ends. */
function drawHeading(pdf: Pdf, delivery: Delivery, layout: NoteLayout): number {
  const { size, margin, em } = layout;
  const side = 14 * em;
  const qrLeft = size[0] - margin - side;
  drawQr(pdf, delivery.qrCode, { x: qrLeft, y: margin - em, side });
  writeFitted(
    pdf,
    printedCode(delivery.qrCode),
    { x: qrLeft, y: margin + side - em, width: side, height: 2.2 * em },
    { size: 1.7 * em, bold: true, align: 'center' },
  );

  let y = margin;
  function add(text: string, ems: number, style: TextStyle) {
    const box = { x: margin, y, width: qrLeft - margin, height: ems * em };
    writeFitted(pdf, text, box, style);
    y += box.height;
  }
  const { location, lines, palletCount } = delivery;
  const title = { size: 1.9 * em, bold: true };
  const plain = { size: 1.1 * em };
  add(`Delivery note ${delivery.number}`, 3, title);
  add(`${location.code} · ${location.name}`, 4, { ...title, size: 1.4 * em });
  add(
    `${delivery.toId ? 'Transfer' : 'Order'} ${delivery.reference}${delivery.partial ? ' (more to follow)' : ''}`,
    1.7,
    plain,
  );
  add(
    `${delivery.date} ${delivery.slot} · Stop ${delivery.stopSeq}`,
    1.7,
    plain,
  );
  add(`Driver: ${delivery.driverName ?? 'not assigned'}`, 1.7, plain);
  add(
    `Pallets: ${palletCount} · Lines: ${formatCount(lines.length)} · Pieces: ${formatCount(totalPieces(lines))}`,
    1.7,
    plain,
  );
  return margin + side + 2.5 * em;
}

/** Measures a row first, so that the caller can start a new page for it. */
function layOutRow(
  pdf: Pdf,
  { size, margin, em }: NoteLayout,
  cellOf: (column: Column) => string,
  bold = false,
) {
  const width = size[0] - 2 * margin;
  const gap = em / 2;
  let left = margin;
  const cells = columns.map(column => {
    const cell = {
      text: cellOf(column),
      style: { size: em, bold, align: column.align },
      x: column.align ? left + gap : left,
      width: column.share * width - gap,
    };
    left += column.share * width;
    return cell;
  });
  const textHeight = Math.min(
    Math.max(...cells.map(c => heightOf(pdf, c.text, c.width, c.style))),
    mostLinesInCell * 1.2 * em,
  );
  const height = textHeight + 0.6 * em;
  return {
    height,
    /** Returns where the next row starts. */
    drawAt(y: number): number {
      for (const { text, style, ...box } of cells) {
        write(pdf, text, { ...box, y: y + 0.3 * em, height }, style);
      }
      drawRule(pdf, { x: margin, y: y + height, width }, bold ? 1 : 0.2);
      return y + height;
    },
  };
}

function numberPages(pdf: Pdf, number: string, layout: NoteLayout) {
  const { size, margin, em } = layout;
  const { count } = pdf.bufferedPageRange();
  const footer = {
    x: margin,
    y: size[1] - margin - em,
    width: size[0] - 2 * margin,
    height: 2 * em,
  };
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    write(pdf, `${number} · Page ${page + 1}/${count}`, footer, {
      size: em,
      align: 'right',
    });
  }
}

/** Must come first in the document, since it numbers every page so far. */
export async function drawDeliveryNote(
  pdf: Pdf,
  delivery: Delivery,
  layout: NoteLayout,
): Promise<void> {
  const { size, margin, em } = layout;
  const titles = layOutRow(pdf, layout, column => column.title, true);
  pdf.addPage({ size, margin: 0 });
  let y = titles.drawAt(drawHeading(pdf, delivery, layout));
  for (const line of delivery.lines) {
    const row = layOutRow(pdf, layout, column => column.cell(line));
    if (y + row.height > size[1] - margin - 2 * em) {
      // A long note must not hold up other requests.
      await nextTurn();
      pdf.addPage({ size, margin: 0 });
      y = titles.drawAt(margin);
    }
    y = row.drawAt(y);
  }
  numberPages(pdf, delivery.number, layout);
}
