import type { TFunction } from 'i18next';

import { type DeliverySummary, printedCode } from '@outlet-link/domain';

import type { Finding } from '@/data/tally';

/** "DL-20418 · Grocery" */
export function deliveryTitle(
  { number, channel }: DeliverySummary,
  t: TFunction,
): string {
  const goods = channel
    ? t(`common.dcLines.${channel}`)
    : t('receiving.transfer');
  return `${number} · ${goods}`;
}

/** A pallet of any delivery but the open one names its own. */
export function findingText(
  finding: Finding,
  openId: string | null,
  t: TFunction,
): string {
  switch (finding.kind) {
    case 'counted':
    case 'duplicate': {
      const { kind, position, delivery } = finding;
      return delivery.id === openId
        ? t(`receiving.findings.${kind}`, { position })
        : t(`receiving.findings.${kind}Elsewhere`, {
            position,
            delivery: delivery.number,
          });
    }
    case 'note':
      return t('receiving.findings.note', {
        delivery: finding.delivery.number,
      });
    case 'received':
      return t('receiving.alreadyReceived');
    case 'unknown':
      return t(`receiving.findings.${openId ? 'unknownPallet' : 'unknown'}`);
    default:
      return t(`receiving.findings.${finding.kind}`);
  }
}

/** A stray QR code may hold a whole page of text. */
const longestCodeShown = 60;

export function shortCode(code: string): string {
  const letters = [...printedCode(code)];
  const cut = letters.length > longestCodeShown ? '…' : '';
  return letters.slice(0, longestCodeShown).join('') + cut;
}
