import { useTranslation } from 'react-i18next';

import { channelOf, type OrderSummary } from '@outlet-link/domain';

import { Row, StatusChip } from '@/components';
import { useAccount } from '@/data/hooks';
import type { TimeText } from '@/data/timeText';
import { useNavigation } from '@/routes';
import { lineEmblems } from '@/theme';

/** Opens the order. Someone at a DC also sees whose it is. */
export function OrderRow({
  order,
  time,
}: {
  order: OrderSummary;
  time: TimeText;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locationId } = useAccount().profile;
  const { id, number, deliveryDate, deliverySlot, location } = order;
  const channel = channelOf(order);
  const whose = location.id === locationId ? undefined : location.name;
  return (
    <Row
      {...lineEmblems[channel]}
      label={[number, whose ?? t(`common.dcLines.${channel}`)].join(' · ')}
      detail={[
        whose && t(`common.dcLines.${channel}`),
        deliveryDate &&
          deliverySlot &&
          t('lines.forWindow', {
            window: time.window(deliveryDate, deliverySlot, 'short'),
          }),
        t('common.lines', { count: order.lineCount }),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={<StatusChip status={order.status} />}
      onPress={() => navigation.navigate('Order', { id })}
    />
  );
}
