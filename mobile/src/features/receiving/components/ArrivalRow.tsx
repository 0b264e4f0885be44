import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip, ProgressBar, Row, StatusChip, Text } from '@/components';
import type { Arrival } from '@/data/arrivals';
import type { TimeText } from '@/data/timeText';
import { documentEmblems, lineEmblems, space } from '@/theme';

import { deliveryTitle } from '../deliveryText';

interface Props {
  arrival: Arrival;
  /** How many pallets are scanned; undefined if it is not begun. */
  scanned: number | undefined;
  time: TimeText;
  onPress(): void;
}

function Standing({ arrival, scanned }: Pick<Props, 'arrival' | 'scanned'>) {
  const { t } = useTranslation();
  const { receiptId, queuedReceipt, status, palletCount } = arrival;
  if (receiptId) return <StatusChip status={queuedReceipt ?? 'received'} />;
  if (scanned !== undefined) {
    const label =
      palletCount > 0
        ? t('receiving.list.progress', { scanned, total: palletCount })
        : t('receiving.list.checking');
    return <Chip tone="accent" label={label} />;
  }
  // A driver's "delivered" would read as if the work were done.
  if (status === 'delivered')
    return <Chip tone="teal" label={t('receiving.list.atTheDoor')} />;
  return <StatusChip status={status} />;
}

export function ArrivalRow({ arrival, scanned, time, onPress }: Props) {
  const { t } = useTranslation();
  const { channel, date, palletCount, receiptId, receivedAt } = arrival;
  const facts = receivedAt
    ? [time.moment(receivedAt), arrival.receivedByName]
    : [
        date !== time.date() && time.window(date, arrival.slot, 'short'),
        palletCount > 0 && t('common.pallets', { count: palletCount }),
        t('common.lines', { count: arrival.lineCount }),
        arrival.driverName,
      ];
  return (
    <Row
      {...(channel ? lineEmblems[channel] : documentEmblems.transfer)}
      label={deliveryTitle(arrival, t)}
      detail={
        <>
          <Text variant="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {!receiptId && !arrival.held && (
            <Text variant="caption" tone="warning">
              {t('receiving.list.notHeld')}
            </Text>
          )}
          {!receiptId && !!scanned && (
            <View aria-hidden style={styles.progress}>
              <ProgressBar
                label={t('receiving.scan.progress')}
                tone="success"
                value={scanned}
                total={palletCount}
              />
            </View>
          )}
        </>
      }
      value={<Standing arrival={arrival} scanned={scanned} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: space.xs } });
