import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, ListPage } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { returnList } from '@/data/returns';
import { ReturnRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

const views = ['requested', 'approved', 'collected', 'all'] as const;

export function ReturnQueueScreen({ route }: ScreenProps<'ReturnQueue'>) {
  const { t } = useTranslation();
  const time = useTime();
  const [view, setView] = useState<(typeof views)[number]>(
    route.params?.status ?? 'requested',
  );
  const query = useData(
    returnList({ status: view === 'all' ? undefined : view }),
  );
  return (
    <ListPage
      title={t('returns.title')}
      query={query}
      toolbar={
        <FilterChips
          label={t('common.status')}
          options={views.map(value => ({
            value,
            label: t(`returns.queue.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      }
      sections={items => [{ items }]}
      keyOf={summary => summary.id}
      renderItem={summary => (
        <ReturnRow summary={summary} time={time} namesOutlet />
      )}
      empty={{
        icon: documentEmblems.return.icon,
        title: t(`returns.queueEmpty.${view}`),
      }}
    />
  );
}
