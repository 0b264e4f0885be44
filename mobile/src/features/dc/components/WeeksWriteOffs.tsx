import { useTranslation } from 'react-i18next';

import { type Dashboard, totalPieces } from '@outlet-link/domain';

import { Row, Section } from '@/components';
import { useTime } from '@/data/hooks';

import { Bars } from './Bars';

export function WeeksWriteOffs({
  writeOffs,
  weekStart,
}: Pick<Dashboard, 'writeOffs' | 'weekStart'>) {
  const { t } = useTranslation();
  const time = useTime();
  const rows = writeOffs.map(({ reason, pieces }) => ({
    label: t(`common.reasons.${reason}`),
    values: [pieces],
    amount: t('common.pieces', { count: pieces }),
  }));
  return (
    <Section
      title={t('dc.dashboard.writeOffs')}
      footer={t('dc.dashboard.since', { day: time.day(weekStart) })}
    >
      {totalPieces(writeOffs) === 0 ? (
        <Row label={t('dc.dashboard.noWriteOffs')} tone="muted" />
      ) : (
        <>
          <Bars
            label={rows
              .map(({ label, amount }) => `${label}: ${amount}`)
              .join('. ')}
            series={[{ label: t('dc.dashboard.pieces'), tone: 'purple' }]}
            bars={rows}
          />
          {rows.map(({ label, amount }) => (
            <Row key={label} label={label} value={amount} />
          ))}
        </>
      )}
    </Section>
  );
}
