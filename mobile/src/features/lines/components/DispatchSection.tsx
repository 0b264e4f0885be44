import { useTranslation } from 'react-i18next';

import type { DeliverySummary } from '@outlet-link/domain';

import { Section } from '@/components';
import { useTime } from '@/data/hooks';

import { DispatchRow } from './DispatchRow';

/** The deliveries of an order or a transfer, for its DC's manager. */
export function DispatchSection({
  deliveries,
}: {
  deliveries: readonly DeliverySummary[];
}) {
  const { t } = useTranslation();
  const time = useTime();
  return (
    deliveries.length > 0 && (
      <Section title={t('dc.deliveries.title')}>
        {deliveries.map(delivery => (
          <DispatchRow key={delivery.id} delivery={delivery} time={time} />
        ))}
      </Section>
    )
  );
}
