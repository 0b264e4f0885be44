import { useTranslation } from 'react-i18next';

import { type Dashboard, type OrderChannel } from '@outlet-link/domain';

import { Row, Section } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { schedule, windowOf } from '@/data/schedule';
import { useNavigation } from '@/routes';
import { lineEmblems } from '@/theme';

import { Bars } from './Bars';

export function OrdersToday({ lines }: Pick<Dashboard, 'lines'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useTime();
  const { data: supply } = useData(schedule);

  function nextCutoff(channel: OrderChannel) {
    const open = windowOf(supply, channel, time.now);
    return (
      open &&
      t('dc.dashboard.nextCutoff', { deadline: time.deadline(open.cutoffAt) })
    );
  }

  const rows = lines.map(
    ({ dcLine, beforeCutoff: before, afterCutoff: after }) => ({
      dcLine,
      label: t(`common.dcLines.${dcLine}`),
      values: [before, after],
      count: before + after,
      split: t('dc.dashboard.split', { before, after }),
    }),
  );

  return (
    <Section title={t('dc.dashboard.ordersToday')}>
      {rows.some(({ count }) => count > 0) ? (
        <Bars
          label={rows
            .map(({ label, split }) => `${label}: ${split}`)
            .join('. ')}
          series={[
            { label: t('dc.dashboard.before'), tone: 'accent' },
            { label: t('dc.dashboard.after'), tone: 'warning' },
          ]}
          bars={rows}
        />
      ) : (
        <Row label={t('dc.dashboard.noOrders')} tone="muted" />
      )}
      {rows.map(({ dcLine, label, count, split }) => (
        <Row
          key={dcLine}
          {...lineEmblems[dcLine]}
          label={label}
          detail={[count > 0 && split, nextCutoff(dcLine)]
            .filter(Boolean)
            .join('\n')}
          value={t('dc.dashboard.orders', { count })}
          chevron
          onPress={() =>
            navigation.navigate('IncomingOrders', {
              stage: 'all',
              channel: dcLine,
            })
          }
        />
      ))}
    </Section>
  );
}
