import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { space } from '@/theme';

import type { EmptyStateProps } from './EmptyState';
import { listEntries, type ListEntry, type ListSection } from './listEntries';
import { ListEmpty, ListExtra, ListTop, useListSettings } from './listParts';
import {
  type FromData,
  QueryFrame,
  type QueryFrameProps,
  withData,
} from './Page';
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
  ref?: Ref<ListHandle>;
}

/** As on phones. In browsers the list would draw twice as far, and open that much later. */
const rowsBeyondEdge = 250;

/** Inset cards of rows, of which only those in view are drawn. */
export function GroupedList<Data, Item>({
  query,
  sections,
  keyOf,
  renderItem,
  empty,
  above,
  below,
  ref,
}: ListProps<Data, Item>) {
  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = listEntries(
    withData<Data, readonly ListSection<Item>[]>(sections, query) ?? [],
    keyOf,
  );

  useImperativeHandle(ref, () => ({
    scrollToIndex(index, options) {
      const at = entries.findIndex(
        entry => entry.kind === 'item' && entry.index === index,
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
    if (entry.kind !== 'item') {
      return entry.kind === 'title' ? (
        <View style={styles.spaced}>
          <SectionTitle>{entry.text}</SectionTitle>
        </View>
      ) : (
        <SectionFooter>{entry.text}</SectionFooter>
      );
    }
    return (
      <View style={entry.spaced && styles.spaced}>
        <Card first={entry.first} last={entry.last}>
          {renderItem(entry.item, entry.index)}
        </Card>
      </View>
    );
  }

  return (
    <FlashList
      {...useListSettings(query)}
      ref={list}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      drawDistance={rowsBeyondEdge}
      ListHeaderComponent={
        <ListTop query={query}>
          {withData<Data, ReactNode>(above, query)}
        </ListTop>
      }
      ListEmptyComponent={<ListEmpty query={query} empty={empty} />}
      ListFooterComponent={
        <ListExtra>{withData<Data, ReactNode>(below, query)}</ListExtra>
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
});
