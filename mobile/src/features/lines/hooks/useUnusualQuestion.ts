import { useTranslation } from 'react-i18next';

import { piecesOf } from '@outlet-link/domain';

import { useConfirm } from '@/components';

import type { KeyingHost } from '../keying';
import { amountText, piecesText, usualText } from '../lineText';

/** Asks "50 cartons; usually 5", and answers whether it was meant. */
export function useUnusualQuestion(): KeyingHost['confirm'] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return ({ product, usual }, amount) =>
    confirm({
      title: t('lines.unusual.title', {
        amount: amountText(amount),
        usual: usualText(usual?.medianPieces ?? 0, amount.unit, product),
      }),
      message: t('lines.unusual.message', {
        name: product.name,
        pieces: piecesText(piecesOf(amount, product)),
      }),
      confirmLabel: t('lines.unusual.confirm', { amount: amountText(amount) }),
      cancelLabel: t('lines.unusual.change'),
    });
}
