import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import { PullToRefresh } from '@/platform/PullToRefresh';
import { useTheme } from '@/theme';

import { EmptyState, Loading } from './EmptyState';
import { Notice } from './Notice';
import { Text } from './Text';
import { notifyFailure } from './Toasts';

/** What a data hook hands to a page. With no data, error or `offline`, it is loading. */
export interface PageQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  offline: boolean;
  staleNote?: string;
  refresh(): Promise<unknown>;
  loadMore?: () => void;
}

/** Stands in for a page's content until there is data. */
export function NoData({ query }: { query: PageQuery<unknown> }) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: () => query.refresh() };
  if (query.offline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={query.error.message}
        action={retry}
      />
    );
  }
  return <Loading />;
}

/** Says, above stored data, how old it is and why it could not be updated. */
export function Freshness({ query }: { query: PageQuery<unknown> }) {
  const { t } = useTranslation();
  return (
    <>
      {query.error && !query.offline && (
        <Notice
          tone="warning"
          message={t('common.refreshFailed', { reason: query.error.message })}
          actions={[
            { label: t('common.retry'), onPress: () => query.refresh() },
          ]}
        />
      )}
      {!!query.staleNote && (
        <Text variant="caption" tone="muted" centered>
          {query.staleNote}
        </Text>
      )}
    </>
  );
}

export function usePullToRefresh(
  query: Pick<PageQuery<unknown>, 'refresh'> | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors, tones } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!query) return undefined;
  return (
    <PullToRefresh
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[tones.accent.color]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        query
          .refresh()
          .catch(notifyFailure)
          .finally(() => setRefreshing(false));
      }}
    />
  );
}
