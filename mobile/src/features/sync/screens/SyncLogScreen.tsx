import { useTranslation } from 'react-i18next';

import { Button, ListPage, Row } from '@/components';
import { useData, useProfile, useTime } from '@/data/hooks';
import { syncLog } from '@/data/waitingItems';
import type { LogEntry } from '@/db/log';
import { shareFile } from '@/platform/share';

export function SyncLogScreen() {
  const { t } = useTranslation();
  const { email, location } = useProfile();
  const time = useTime();
  const query = useData(syncLog);

  const share = (entries: LogEntry[]) =>
    shareFile({
      name: 'outlet-link-log.txt',
      mimeType: 'text/plain',
      content: [
        `${email}, ${location.code} ${location.name}`,
        ...entries.map(
          ({ at, message }) => `${new Date(at).toISOString()} ${message}`,
        ),
      ].join('\n'),
    });

  return (
    <ListPage
      title={t('sync.log.title')}
      query={query}
      sections={items => [{ items, footer: t('sync.log.footer') }]}
      keyOf={({ seq }) => String(seq)}
      renderItem={({ message, at }) => (
        <Row label={message} detail={time.moment(at)} />
      )}
      empty={{ icon: 'text-box-outline', title: t('sync.log.empty') }}
      footer={entries =>
        entries.length > 0 && (
          <Button
            icon="share-variant-outline"
            label={t('sync.log.share')}
            onPress={() => share(entries)}
          />
        )
      }
    />
  );
}
