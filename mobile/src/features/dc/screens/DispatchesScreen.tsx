import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListPage, Tabs } from '@/components';
import { dcDeliveries } from '@/data/dc';
import { useData, useTime } from '@/data/hooks';
import { DispatchRow } from '@/features/lines';
import { documentEmblems } from '@/theme';

const views = ['today', 'tomorrow', 'failed', 'all'] as const;

export function DispatchesScreen() {
  const { t } = useTranslation();
  const time = useTime();
  const [view, setView] = useState<(typeof views)[number]>('today');
  const filters = {
    today: { date: time.date() },
    tomorrow: { date: time.date(1) },
    failed: { status: 'failed' },
    all: {},
  } as const;
  const query = useData(dcDeliveries(filters[view]));

  return (
    <ListPage
      title={t('dc.deliveries.title')}
      query={query}
      toolbar={
        <Tabs
          label={t('dc.deliveries.title')}
          options={views.map(value => ({
            value,
            label: t(`dc.deliveries.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      sections={items => [{ items }]}
      keyOf={delivery => delivery.id}
      renderItem={delivery => (
        <DispatchRow delivery={delivery} time={time} namesOutlet />
      )}
      empty={{
        icon: documentEmblems.delivery.icon,
        title: t(`dc.deliveries.empty.${view}`),
        message:
          view === 'failed' ? undefined : t('dc.deliveries.empty.message'),
      }}
    />
  );
}
