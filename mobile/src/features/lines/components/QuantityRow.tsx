import { memo, useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  type Amount,
  amountOf,
  isUnusuallyLarge,
  piecesOf,
  type Unit,
} from '@outlet-link/domain';

import { Picture, Row, Text } from '@/components';
import { usePhoto } from '@/data/hooks';
import { i18n } from '@/i18n';
import { makeStyles, radius, size, space, type Tone } from '@/theme';

import { type Keying, type QuantityItem, readEntry } from '../keying';
import {
  amountBeside,
  nameText,
  piecesText,
  quantityErrorText,
  sumText,
  usualText,
} from '../lineText';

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
          amount && piecesText(pieces),
        ]
      : [amount ? sumText(amount, product) : product.sku];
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
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const photo = usePhoto(product.photoPaths?.[0], 'thumb');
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
    <Row
      testID={`line-${product.sku}`}
      leading={<Picture source={photo} />}
      label={nameText(product.name)}
      detail={
        error && entry?.held
          ? t('lines.held', { error })
          : (error ?? detail.text)
      }
      detailTone={error ? 'danger' : detail.tone}
      onPress={() => {
        Keyboard.dismiss();
        void keying.moveTo(item);
      }}
      value={
        <View
          style={[
            styles.box,
            { minWidth: 76 * fontScale },
            entry && styles.open,
            !!error && styles.invalid,
          ]}
        >
          <Text
            variant="strong"
            tone={text ? undefined : 'muted'}
            style={entry?.selected && !!text && styles.selected}
          >
            {text || '–'}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`common.unitWords.${unit}`, { count: Number(text) || 1 })}
          </Text>
        </View>
      }
    />
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  open: { borderColor: tones.accent.color },
  invalid: { borderColor: tones.danger.color },
  selected: {
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: tones.accent.solid,
    color: colors.onSolid,
  },
}));
