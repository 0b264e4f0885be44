import { memo, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import {
  type Amount,
  amountOf,
  isUnusuallyLarge,
  piecesOf,
  type Unit,
} from '@outlet-link/domain';

import { i18n } from '@/i18n';
import type { Tone } from '@/theme';

import { type Keying, type QuantityItem, readEntry } from '../keying';
import {
  amountBeside,
  piecesText,
  quantityErrorText,
  sumText,
  usualText,
} from '../lineText';
import { QuantityFace } from './QuantityFace';

interface Props extends QuantityItem {
  keying: Keying;
  /** Shows the last quantity and what is on order, in place of the sum. */
  history?: boolean;
  /** Follows the detail. */
  remark?: string;
  /** Stands in the detail's place, in red. */
  fault?: string;
}

function detailOf(
  { product, usual, history, remark }: Props,
  amount: Amount | null,
  unit: Unit,
): { text: string; tone?: Tone } {
  const pieces = amount ? piecesOf(amount, product) : 0;
  const unusual = usual && isUnusuallyLarge(pieces, usual.medianPieces);
  const beside = (other: Amount) => ({ amount: amountBeside(other, unit) });
  // The box already says how many pieces a line in pieces has.
  const packed = amount?.unit === 'piece' ? null : amount;
  const parts =
    history && usual
      ? [
          i18n.t(
            'lines.last',
            beside({ unit: usual.lastUnit, qty: usual.lastQty }),
          ),
          usual.onOrderPieces > 0 &&
            i18n.t(
              'lines.onOrder',
              beside(amountOf(usual.onOrderPieces, product, unit)),
            ),
          packed && piecesText(pieces),
        ]
      : [packed ? sumText(packed, product) : product.sku];
  const usually =
    unusual &&
    i18n.t('lines.usually', {
      amount: usualText(usual.medianPieces, unit, product),
    });
  return {
    text: [...parts, usually, remark].filter(Boolean).join(' · '),
    tone: unusual ? 'warning' : undefined,
  };
}

export const QuantityRow = memo(function QuantityRow(props: Props) {
  const { keying, product, rule, line, usual, fault } = props;
  const item = { product, rule, line, usual, unit: props.unit };
  const entry = useSyncExternalStore(keying.subscribe, () =>
    keying.entry?.item.product.id === product.id ? keying.entry : undefined,
  );
  const saved = useSyncExternalStore(keying.subscribe, () =>
    keying.amountOf(item),
  );

  const reading = entry?.touched ? readEntry(entry) : { amount: saved };
  const unit = entry?.unit ?? saved?.unit ?? item.unit;
  const text = entry?.text ?? String(saved?.qty ?? '');
  const standing = entry?.touched ? undefined : fault;
  const error =
    'error' in reading
      ? quantityErrorText(reading.error, unit, rule)
      : standing;
  const detail = detailOf(
    props,
    'amount' in reading ? reading.amount : null,
    unit,
  );

  return (
    <QuantityFace
      detail={
        error && entry?.held
          ? i18n.t('lines.held', { error })
          : (error ?? detail.text)
      }
      detailTone={error ? 'danger' : detail.tone}
      entry={{
        typed: text,
        unit,
        isOpen: !!entry,
        isSelected: !!entry?.selected,
        isInvalid: !!error,
      }}
      sku={product.sku}
      name={product.name}
      photoPath={product.photoPaths?.[0]}
      onPress={() => {
        Keyboard.dismiss();
        void keying.moveTo(item);
      }}
    />
  );
});
