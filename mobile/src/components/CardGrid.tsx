import {
  createContext,
  memo,
  type ReactNode,
  type Ref,
  use,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { space } from '@/theme';

import type { EmptyStateProps } from './EmptyState';
import { useGutter } from './Frame';
import type { ListHandle } from './ListPage';
import { ListEmpty, ListTop, useListSettings } from './listParts';
import type { PageQuery } from './Query';

interface Props<Item> {
  query: PageQuery<readonly Item[]>;
  /** Cards are reused for other items: keep no state in them. */
  renderCard(item: Item): ReactNode;
  minCardWidth: number;
  /** Scrolls with the grid. */
  above?: ReactNode;
  empty?: EmptyStateProps;
  ref?: Ref<Pick<ListHandle, 'scrollToTop'>>;
}

const Content = createContext<Props<unknown> | null>(null);
const useContent = () => use(Content) as Props<unknown>;

function Card({ place }: { place: number }) {
  const { query, renderCard } = useContent();
  const item = query.data?.[place];
  return item === undefined ? null : renderCard(item);
}

function Top() {
  const { query, above } = useContent();
  return <ListTop query={query}>{above}</ListTop>;
}

function Empty() {
  const { query, empty } = useContent();
  return <ListEmpty query={query} empty={empty} />;
}

const renderLine = ({ item: places }: { item: number[] }) => (
  <View style={styles.line}>
    {places.map(place => (
      <View key={place} style={styles.cell}>
        <Card place={place} />
      </View>
    ))}
  </View>
);

/** Every card is drawn again for each search, so few are kept beyond the edges. */
const beyondEdge = 100;

const Places = memo(function Places({
  count,
  columns,
  refresh,
  loadMore,
  ref,
}: Pick<PageQuery<unknown>, 'refresh' | 'loadMore'> & {
  count: number;
  columns: number;
  ref: Ref<FlashListRef<number[]>>;
}) {
  const lines = useMemo(
    () =>
      Array.from({ length: Math.ceil(count / columns) }, (_, line) =>
        Array.from({ length: columns }, (__, at) => line * columns + at),
      ),
    [columns, count],
  );
  return (
    <FlashList
      {...useListSettings({ refresh, loadMore })}
      ref={ref}
      data={lines}
      renderItem={renderLine}
      drawDistance={beyondEdge}
      ListHeaderComponent={Top}
      ListEmptyComponent={Empty}
    />
  );
});

/**
 * Cards in columns, of which only those in view are drawn. The virtual list
 * holds only numbered places, so new items reach the cards without its being
 * drawn and measured again. It hears of a changed height by itself.
 */
export function CardGrid<Item>(props: Props<Item>) {
  const { query, minCardWidth, ref } = props;
  const list = useRef<FlashListRef<number[]>>(null);
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * useGutter() + space.lg;
  const columns = Math.floor(room / (minCardWidth * fontScale + space.lg));
  const latest = useRef(query);
  latest.current = query;
  const loadMore = useCallback(() => latest.current.loadMore?.(), []);
  useImperativeHandle(ref, () => ({
    scrollToTop: () =>
      list.current?.scrollToOffset({ offset: 0, animated: false }),
  }));
  return (
    <Content value={props}>
      <Places
        ref={list}
        count={query.data?.length ?? 0}
        columns={Math.max(1, columns)}
        refresh={query.refresh}
        loadMore={query.loadMore && loadMore}
      />
    </Content>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.lg, paddingTop: space.lg },
  cell: { flex: 1 },
});
