import { useTranslation } from 'react-i18next';

import { EmptyState, ListPage, PhotoCell, Row, Section } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { waitingEntries, waitingPhoto } from '@/data/waitingItems';
import type { ScreenProps } from '@/routes';

import { EntryActions } from '../components/EntryActions';
import { EntryRow } from '../components/EntryRow';

export function WaitingItemScreen({
  navigation,
  route,
}: ScreenProps<'WaitingItem'>) {
  const { t } = useTranslation();
  const { seq } = route.params;
  const time = useTime();
  const query = useData(waitingEntries);
  const photo = useData(waitingPhoto(seq)).data;
  const entry = query.data?.find(({ whole }) => whole.seq === seq);
  const contents = entry?.kind.describe(entry.whole, t).contents ?? [];

  return (
    <ListPage
      title={t(entry?.whole.problem ? 'sync.notSent' : 'sync.title')}
      query={query}
      above={() =>
        entry ? (
          <Section>
            <EntryRow entry={entry} time={time} />
            <EntryActions entry={entry} onDeleted={navigation.goBack} />
          </Section>
        ) : (
          <EmptyState
            icon="cloud-check-outline"
            title={t('sync.gone.title')}
            message={t('sync.gone.message')}
          />
        )
      }
      sections={[{ title: t('sync.contents'), items: [...contents.entries()] }]}
      keyOf={([position]) => String(position)}
      renderItem={([, row]) => <Row {...row} />}
      below={
        photo && (
          <Section title={t('common.photo.title')}>
            <PhotoCell photo={photo} />
          </Section>
        )
      }
    />
  );
}
