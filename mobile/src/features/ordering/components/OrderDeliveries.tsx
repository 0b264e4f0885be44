import { useTranslation } from 'react-i18next';

import type { DeliverySummary } from '@outlet-link/domain';

import { Row, Section, StatusChip } from '@/components';
import type { TimeText } from '@/data/timeText';
import { useNavigation } from '@/routes';
import { documentEmblems } from '@/theme';

interface Props {
  deliveries: readonly DeliverySummary[];
  time: TimeText;
}

export function OrderDeliveries({ deliveries, time }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (deliveries.length === 0) return null;
  return (
    <Section title={t('ordering.order.deliveries')}>
      {deliveries.map(delivery => {
        const {
          id,
          number,
          date,
          slot,
          receiptId,
          receivedAt,
          receivedByName,
        } = delivery;
        return (
          <Row
            key={id}
            {...documentEmblems[receivedAt ? 'receipt' : 'delivery']}
            label={number}
            chevron={!!receiptId}
            onPress={
              receiptId
                ? () => navigation.navigate('Receipt', { id: receiptId })
                : undefined
            }
            detail={
              receivedAt
                ? t('ordering.order.received', {
                    moment: time.moment(receivedAt),
                    name: receivedByName ?? '',
                  })
                : time.window(date, slot, 'short')
            }
            value={
              <StatusChip status={delivery.voided ? 'void' : delivery.status} />
            }
          />
        );
      })}
    </Section>
  );
}
