import { type Delivery, type Pallet, printedCode } from '@outlet-link/domain';

import { drawQr, drawRule, mm, type Pdf, writeFitted } from './drawing';

export const labelSize = { width: mm(100), height: mm(150) };
const margin = mm(6);
const qrSide = mm(68);

/** One label, 100 × 150 mm, with its top left corner at `corner`. */
export function drawPalletLabel(
  pdf: Pdf,
  delivery: Delivery,
  pallet: Pallet,
  corner: { x: number; y: number },
): void {
  const band = (top: number, height: number) => ({
    x: corner.x + margin,
    y: corner.y + mm(top),
    width: labelSize.width - 2 * margin,
    height: mm(height),
  });
  const centred = (size: number, bold = true) =>
    ({ size, bold, align: 'center' }) as const;
  const { location, number, reference, date, slot, stopSeq } = delivery;

  writeFitted(pdf, location.code, band(7, 13), centred(30));
  writeFitted(pdf, location.name, band(20, 13), centred(15));
  drawRule(pdf, band(34, 0), 1.5);
  drawQr(pdf, pallet.qrCode, {
    x: corner.x + (labelSize.width - qrSide) / 2,
    y: corner.y + mm(35),
    side: qrSide,
  });
  writeFitted(pdf, printedCode(pallet.qrCode), band(102, 11), centred(26));
  drawRule(pdf, band(115, 0), 1.5);
  writeFitted(
    pdf,
    `${pallet.position} of ${delivery.palletCount}`,
    band(117, 15),
    centred(34),
  );
  writeFitted(pdf, `${number} · ${reference}`, band(133, 5), centred(11));
  writeFitted(
    pdf,
    `${date} ${slot} · Stop ${stopSeq}`,
    band(138.5, 5),
    centred(11, false),
  );
}
