import { useTranslation } from 'react-i18next';

import type { DeliverySummary } from '@outlet-link/domain';

import { Row, StatusChip } from '@/components';
import type { TimeText } from '@/data/timeText';
import { useNavigation } from '@/routes';

interface Props {
  delivery: DeliverySummary;
  time: TimeText;
  /** For a list of several outlets' deliveries. */
  namesOutlet?: boolean;
}

/** A delivery as its DC's manager sees it. */
export function DispatchRow({ delivery, time, namesOutlet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number, location, date, slot, driverName, stopSeq } = delivery;
  const facts = [
    [
      namesOutlet && number,
      time.window(date, slot, 'short'),
      delivery.partial && t('dc.deliveries.partial'),
    ],
    [
      driverName ?? t('dc.plan.noDriver'),
      driverName && t('driving.stopNumber', { number: stopSeq }),
      t('common.pallets', { count: delivery.palletCount }),
    ],
  ];
  return (
    <Row
      label={namesOutlet ? location.name : number}
      struck={delivery.voided}
      detail={facts.map(line => line.filter(Boolean).join(' · ')).join('\n')}
      value={<StatusChip status={shownStatus(delivery)} />}
      chevron
      onPress={() => navigation.navigate('Dispatch', { id })}
    />
  );
}

export function shownStatus({ voided, receiptId, status }: DeliverySummary) {
  if (voided) return 'void';
  return receiptId ? 'received' : status;
}
