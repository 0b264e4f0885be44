import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { amountOf, piecesOf, type ReceiptLine } from '@outlet-link/domain';

import { Chip, Icon, Row } from '@/components';
import { differencesOf, differenceText, unitFor } from '@/data/receiptText';
import { space } from '@/theme';

const tones = { short: 'warning', extra: 'accent', damaged: 'danger' } as const;

interface Props {
  line: ReceiptLine & { orderedPieces?: number };
  onPress?(productId: string): void;
}

function countsText(line: Props['line'], t: TFunction): string {
  const unit = unitFor(line, line.expectedQty, line.receivedQty);
  const size = piecesOf({ unit, qty: 1 }, line);
  const wording =
    line.receivedQty === line.expectedQty ? 'asExpected' : 'counted';
  const counts = t(`receiving.line.${wording}`, {
    expected: t(`common.quantity.${unit}`, { count: line.expectedQty / size }),
    received: line.receivedQty / size,
  });
  if (line.orderedPieces === undefined) return counts;
  const ordered = amountOf(line.orderedPieces, line, unit);
  return t('receiving.line.ordered', {
    counts,
    ordered:
      ordered.unit === unit
        ? t('receiving.number', { count: ordered.qty })
        : t(`common.quantity.${ordered.unit}`, { count: ordered.qty }),
  });
}

/** A line's quantities, with a tick or with what is wrong. */
export const CountedLine = memo(function CountedLine({ line, onPress }: Props) {
  const { t } = useTranslation();
  const differences = differencesOf(line);
  const unit = unitFor(line, line.expectedQty, line.receivedQty);
  return (
    <Row
      label={line.name}
      detail={countsText(line, t)}
      value={
        differences.length === 0 ? (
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
      onPress={onPress && (() => onPress(line.productId))}
    />
  );
});

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-end', gap: space.xs },
});
