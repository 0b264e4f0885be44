import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  amountOf,
  commonUnit,
  type CountFault,
  piecesOf,
  type ReceiptLine,
  type Unit,
} from '@outlet-link/domain';

import { Chip, Icon, Row } from '@/components';
import { differencesOf, differenceText } from '@/data/receiptText';
import { ProductPicture } from '@/features/lines';
import { space } from '@/theme';

const tones = { short: 'warning', extra: 'accent', damaged: 'danger' } as const;

export type Counts = ReceiptLine & {
  orderedPieces?: number;
  fault?: CountFault;
};

interface Props {
  line: Counts;
  onPress?(line: Counts): void;
}

const unitOf = (line: ReceiptLine): Unit =>
  commonUnit([line.expectedQty, line.receivedQty], line, line.unit);

function countsText(line: Counts, t: TFunction): string {
  const unit = unitOf(line);
  const size = piecesOf({ unit, qty: 1 }, line);
  const wording =
    line.receivedQty === line.expectedQty ? 'asExpected' : 'counted';
  const counts = t(`receiving.line.${wording}`, {
    expected: t(`common.quantity.${unit}`, { count: line.expectedQty / size }),
    received: line.receivedQty / size,
  });
  // Beside a chip there is room for the order only when it is news.
  const isNews =
    wording === 'asExpected' || line.orderedPieces !== line.expectedQty;
  if (line.orderedPieces === undefined || !isNews) return counts;
  const ordered = amountOf(line.orderedPieces, line, unit);
  return t('receiving.line.ordered', {
    counts,
    ordered:
      ordered.unit === unit
        ? t('receiving.number', { count: ordered.qty })
        : t(`common.quantity.${ordered.unit}`, { count: ordered.qty }),
  });
}

/** Every key press counts all lines anew, and changes one. */
const looksTheSame = (before: Props, after: Props): boolean =>
  before.onPress === after.onPress &&
  replaceEqualDeep(before.line, after.line) === before.line;

/** A line's quantities, with a tick or with what is wrong. */
export const LineCounts = memo(function LineCounts({ line, onPress }: Props) {
  const { t } = useTranslation();
  const differences = differencesOf(line);
  const unit = unitOf(line);
  return (
    <Row
      label={line.name}
      testID={`line-${line.sku}`}
      leading={<ProductPicture productId={line.productId} />}
      detail={line.fault ? line.sku : countsText(line, t)}
      value={
        line.fault ? (
          <Chip
            tone="danger"
            icon="alert-circle"
            label={t('receiving.check.faulty')}
          />
        ) : differences.length === 0 ? (
          <Icon name="check" tone="success" />
        ) : (
          <View style={styles.chips}>
            {differences.map(difference => (
              <Chip
                key={difference.kind}
                tone={tones[difference.kind]}
                label={differenceText(difference, t, unit)}
              />
            ))}
          </View>
        )
      }
      onPress={onPress && (() => onPress(line))}
    />
  );
}, looksTheSame);

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-end', gap: space.xs },
});
