import { useTranslation } from 'react-i18next';

import { ListPage, notify, Row, Section } from '@/components';
import { useData, usePhone, useTime } from '@/data/hooks';
import { waitingEntries } from '@/data/waitingItems';
import type { ScreenProps } from '@/routes';
import { useAppState } from '@/state/store';

import { EntryActions } from '../components/EntryActions';
import { EntryRow } from '../components/EntryRow';

export function WaitingScreen({ navigation }: ScreenProps<'Waiting'>) {
  const { t } = useTranslation();
  const phone = usePhone();
  const time = useTime();
  const query = useData(waitingEntries);
  const lastContact = useAppState(
    ({ sync }) => sync.lastContactAt && time.recent(sync.lastContactAt),
  );

  async function tryNow() {
    await phone.syncNow();
    const { offline, behind } = phone.store.getState().sync;
    if (offline || behind) notify(t('sync.stillWaiting'), { tone: 'warning' });
  }

  return (
    <ListPage
      title={t('sync.title')}
      query={{ ...query, refresh: tryNow }}
      sections={entries => [
        // A card each, so that no Delete seems to belong to the entry below it.
        ...entries
          .filter(({ whole }) => whole.problem)
          .map((entry, position, { length }) => ({
            title: position === 0 ? t('sync.failed') : undefined,
            footer:
              position === length - 1 ? t('sync.failedFooter') : undefined,
            items: [entry],
          })),
        {
          title: t('sync.inOrder'),
          items: entries.filter(({ whole }) => !whole.problem),
        },
      ]}
      keyOf={({ whole }) => String(whole.seq)}
      renderItem={entry => {
        const { seq, problem, stuck } = entry.whole;
        return (
          <>
            <EntryRow
              entry={entry}
              time={time}
              onPress={() => navigation.navigate('WaitingItem', { seq })}
            />
            {(problem || stuck) && <EntryActions key={seq} entry={entry} />}
          </>
        );
      }}
      empty={{
        icon: 'cloud-check-outline',
        title: t('sync.status.allSent'),
        message: t('sync.allSentMessage'),
      }}
      below={
        <Section
          footer={
            lastContact
              ? t('sync.lastContact', { time: lastContact })
              : undefined
          }
        >
          <Row tone="action" label={t('sync.tryNow')} onPress={tryNow} />
          <Row
            label={t('sync.log.title')}
            chevron
            onPress={() => navigation.navigate('SyncLog')}
          />
        </Section>
      }
    />
  );
}
