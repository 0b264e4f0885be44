import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { space } from '@/theme';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useGutter } from './Frame';
import { listEntries, type ListEntry, type ListSection } from './listEntries';
import {
  type FromData,
  QueryFrame,
  type QueryFrameProps,
  withData,
} from './Page';
import { Freshness, NoData, usePullToRefresh } from './Query';
import { Card, SectionFooter, SectionTitle } from './Section';

export interface ListHandle {
  /** `index` counts the items of all sections. `viewPosition` 0 is the top, 1 the bottom. */
  scrollToIndex(
    index: number,
    options?: { viewPosition?: number; animated?: boolean },
  ): void;
  scrollToTop(): void;
}

interface ListProps<Data, Item> extends Pick<QueryFrameProps<Data>, 'query'> {
  sections: FromData<Data, readonly ListSection<Item>[]>;
  /** Unique across all sections. */
  keyOf(item: Item): string;
  /** Rows are reused for other items as the list scrolls: keep no state in them. */
  renderItem(item: Item, index: number): ReactNode;
  empty?: EmptyStateProps;
  /** Scrolls with the list, before and after its sections. */
  above?: FromData<Data, ReactNode>;
  below?: FromData<Data, ReactNode>;
  /** Lays the items out as a grid of cards, each at least this wide. */
  minCardWidth?: number;
  ref?: Ref<ListHandle>;
}

/** As on phones. In browsers the list would draw twice as far, and open that much later. */
const rowsBeyondEdge = 250;
const keepScrollOffset = { disabled: true };
/** Left alone, the list fills its first screen two rows at a time, and lays out after each. */
const firstDraw = { initialDrawBatchSize: 12 };

/** Inset cards of rows, of which only those in view are drawn. */
export function GroupedList<Data, Item>({
  query,
  sections,
  keyOf,
  renderItem,
  empty,
  above,
  below,
  minCardWidth,
  ref,
}: ListProps<Data, Item>) {
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const gutter = useGutter();
  const { width, fontScale } = useWindowDimensions();
  const refreshControl = usePullToRefresh(query);
  const columns = minCardWidth
    ? Math.max(
        1,
        Math.floor(
          (width - 2 * gutter + space.lg) /
            (minCardWidth * fontScale + space.lg),
        ),
      )
    : 1;
  const pending = query && query.data === undefined;
  const entries = listEntries(
    withData<Data, readonly ListSection<Item>[]>(sections, query) ?? [],
    keyOf,
    columns,
  );

  useImperativeHandle(ref, () => ({
    scrollToIndex(index, options) {
      const at = entries.findIndex(
        entry =>
          entry.kind === 'items' && index < entry.index + entry.items.length,
      );
      if (at >= 0)
        void list.current?.scrollToIndex({
          index: at,
          viewPosition: 0.5,
          ...options,
        });
    },
    scrollToTop: () =>
      list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));

  function renderEntry({ item: entry }: { item: ListEntry<Item> }) {
    if (entry.kind !== 'items') {
      return entry.kind === 'title' ? (
        <View style={styles.spaced}>
          <SectionTitle>{entry.text}</SectionTitle>
        </View>
      ) : (
        <SectionFooter>{entry.text}</SectionFooter>
      );
    }
    const cells = entry.items.map((item, offset) =>
      renderItem(item, entry.index + offset),
    );
    if (!minCardWidth) {
      return (
        <View style={entry.spaced && styles.spaced}>
          <Card first={entry.first} last={entry.last}>
            {cells[0]}
          </Card>
        </View>
      );
    }
    return (
      <View
        style={[
          styles.gridLine,
          (entry.spaced || !entry.first) && styles.spaced,
        ]}
      >
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} style={styles.gridCell}>
            {cells[column]}
          </View>
        ))}
      </View>
    );
  }

  const top = withData<Data, ReactNode>(above, query);
  const bottom = withData<Data, ReactNode>(below, query);
  const outdated =
    query && !pending && !!(query.staleNote || (query.error && !query.offline));
  return (
    <FlashList
      ref={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={keepScrollOffset}
      overrideProps={firstDraw}
      refreshControl={refreshControl}
      onEndReached={query?.loadMore}
      onEndReachedThreshold={1}
      // Every card is drawn again for each search, so few are kept beyond the edges.
      drawDistance={minCardWidth ? 100 : rowsBeyondEdge}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: space.xl,
      }}
      ListHeaderComponent={
        outdated || top ? (
          <View style={styles.extra}>
            {outdated && <Freshness query={query} />}
            {top}
          </View>
        ) : null
      }
      ListEmptyComponent={
        pending ? <NoData query={query} /> : empty && <EmptyState {...empty} />
      }
      ListFooterComponent={
        bottom ? <View style={styles.extra}>{bottom}</View> : null
      }
    />
  );
}

export function ListPage<Data, Item>({
  title,
  actions,
  toolbar,
  footer,
  dock,
  ...list
}: ListProps<Data, Item> & QueryFrameProps<Data>) {
  return (
    <QueryFrame
      {...{ title, actions, toolbar, footer, dock }}
      query={list.query}
    >
      <GroupedList {...list} />
    </QueryFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.lg },
  extra: { paddingTop: space.lg, gap: space.lg },
  gridLine: { flexDirection: 'row', gap: space.lg },
  gridCell: { flex: 1 },
});
