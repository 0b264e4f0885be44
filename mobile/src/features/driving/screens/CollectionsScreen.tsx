import { useTranslation } from 'react-i18next';

import { ListPage } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { returnsOffRound } from '@/data/stops';
import { ReturnRow } from '@/features/lines';
import { documentEmblems } from '@/theme';

export function CollectionsScreen() {
  const { t } = useTranslation();
  const time = useTime();
  return (
    <ListPage
      title={t('driving.offRound.title')}
      query={useData(returnsOffRound)}
      sections={items => [{ items, footer: t('driving.offRound.help') }]}
      keyOf={summary => summary.id}
      renderItem={summary => (
        <ReturnRow summary={summary} time={time} namesOutlet />
      )}
      empty={{
        icon: documentEmblems.return.icon,
        title: t('driving.offRound.empty'),
      }}
    />
  );
}
