import { StyleSheet, View } from 'react-native';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { space } from '@/theme';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useGutter } from './Frame';
import { Freshness, NoData, type PageQuery, usePullToRefresh } from './Query';

const keepScrollOffset = { disabled: true };
/** Left alone, the list fills its first screen two rows at a time, and lays out after each. */
const firstDraw = { initialDrawBatchSize: 12 };

/** What every virtual list of the app has in common. */
export function useListSettings(
  query: Pick<PageQuery<unknown>, 'refresh' | 'loadMore'> | undefined,
) {
  return {
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    maintainVisibleContentPosition: keepScrollOffset,
    overrideProps: firstDraw,
    refreshControl: usePullToRefresh(query),
    onEndReached: query?.loadMore,
    onEndReachedThreshold: 1,
    contentContainerStyle: {
      paddingHorizontal: useGutter(),
      paddingBottom: space.xl,
    },
  } satisfies Partial<FlashListProps<unknown>>;
}

/** Content that scrolls with a list, before or after it. */
export function ListExtra({ children }: { children: ReactNode }) {
  return children ? <View style={styles.extra}>{children}</View> : null;
}

export function ListTop({
  query,
  children,
}: {
  query: PageQuery<unknown> | undefined;
  children: ReactNode;
}) {
  const outdated =
    query?.data !== undefined &&
    !!(query.staleNote || (query.error && !query.offline));
  return outdated || children ? (
    <ListExtra>
      {outdated && <Freshness query={query} />}
      {children}
    </ListExtra>
  ) : null;
}

export function ListEmpty({
  query,
  empty,
}: {
  query: PageQuery<unknown> | undefined;
  empty: EmptyStateProps | undefined;
}) {
  if (query && query.data === undefined) return <NoData query={query} />;
  return empty && <EmptyState {...empty} />;
}

const styles = StyleSheet.create({
  extra: { paddingTop: space.lg, gap: space.lg },
});
