import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Delivery, LabelsQuery } from '@outlet-link/domain';

import { drawDeliveryNote, type NoteLayout } from './deliveryNote';
import { createPdf, mm, type Pdf } from './drawing';
import { drawPalletLabel, labelSize } from './palletLabel';

interface Paper extends NoteLayout {
  /** Labels across the sheet, and as many down it. */
  labelsAcross: number;
}

const papers: Record<LabelsQuery['paper'], Paper> = {
  a4: { size: [mm(210), mm(297)], margin: mm(15), em: 9, labelsAcross: 2 },
  '100x150': {
    size: [labelSize.width, labelSize.height],
    margin: mm(5),
    em: 6.5,
    labelsAcross: 1,
  },
};

async function drawLabels(pdf: Pdf, delivery: Delivery, paper: Paper) {
  const { size, labelsAcross } = paper;
  const [width, height] = [size[0] / labelsAcross, size[1] / labelsAcross];
  for (const [index, pallet] of delivery.pallets.entries()) {
    const place = index % labelsAcross ** 2;
    if (place === 0) pdf.addPage({ size, margin: 0 });
    drawPalletLabel(pdf, delivery, pallet, {
      x: (place % labelsAcross) * width + (width - labelSize.width) / 2,
      y: Math.floor(place / labelsAcross) * height,
    });
    await nextTurn();
  }
}

/** The delivery note, then a label for each pallet. */
export async function renderLabels(
  delivery: Delivery,
  { paper, only }: LabelsQuery,
): Promise<Buffer> {
  const pdf = createPdf(`Delivery ${delivery.number}`);
  const bytes = buffer(pdf);
  if (only !== 'labels') await drawDeliveryNote(pdf, delivery, papers[paper]);
  if (only !== 'note') await drawLabels(pdf, delivery, papers[paper]);
  pdf.end();
  return bytes;
}
