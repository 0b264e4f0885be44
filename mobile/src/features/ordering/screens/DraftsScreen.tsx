import { useTranslation } from 'react-i18next';

import { ListPage } from '@/components';
import { type Draft, drafts } from '@/data/drafts';
import { useData, useTime } from '@/data/hooks';
import { schedule, windowOf } from '@/data/schedule';
import { CutoffRow } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>) {
  const { t } = useTranslation();
  const time = useTime();
  const query = useData(drafts);
  const { data: supply } = useData(schedule);
  return (
    <ListPage
      title={t('ordering.drafts.title')}
      query={query}
      sections={all => [{ items: all.filter(draft => draft.lines.length > 0) }]}
      keyOf={(draft: Draft) => draft.channel}
      empty={{
        icon: documentEmblems.draft.icon,
        title: t('ordering.drafts.empty'),
        action: {
          label: t('ordering.drafts.browse'),
          onPress: () => navigation.navigate('Catalogue'),
        },
      }}
      renderItem={draft => (
        <CutoffRow
          channel={draft.channel}
          draft={draft}
          window={windowOf(supply, draft.channel, time.now)}
          time={time}
          onPress={() =>
            navigation.navigate('Draft', { channel: draft.channel })
          }
        />
      )}
    />
  );
}
