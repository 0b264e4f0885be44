import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { space } from '@/theme';

import { Frame, type FrameProps, useGutter } from './Frame';
import { Freshness, NoData, type PageQuery, usePullToRefresh } from './Query';

/** Content, or a function that makes it once the query has data. */
export type FromData<Data, Content> = Content | ((data: Data) => Content);

export function withData<Data, Content extends ReactNode | readonly object[]>(
  content: FromData<Data, Content>,
  query: PageQuery<Data> | undefined,
): Content | undefined {
  if (typeof content !== 'function') return content;
  return query?.data === undefined ? undefined : content(query.data);
}

export interface QueryFrameProps<Data> extends Omit<
  FrameProps,
  'footer' | 'actions'
> {
  query?: PageQuery<Data>;
  actions?: FromData<Data, ReactNode>;
  footer?: FromData<Data, ReactNode>;
}

export function QueryFrame<Data>({
  query,
  actions,
  footer,
  ...frame
}: QueryFrameProps<Data> & { children: ReactNode }) {
  return (
    <Frame
      {...frame}
      actions={withData<Data, ReactNode>(actions, query)}
      footer={withData<Data, ReactNode>(footer, query)}
    />
  );
}

interface PageProps<Data> extends QueryFrameProps<Data> {
  /** False gives the children the whole body, with no margin and no scrolling. */
  scroll?: boolean;
  children: FromData<Data, ReactNode>;
}

export function Page<Data>({
  scroll = true,
  children,
  ...frame
}: PageProps<Data>) {
  const { query } = frame;
  const paddingHorizontal = useGutter();
  const refreshControl = usePullToRefresh(query);
  const body =
    query && query.data === undefined ? (
      <NoData query={query} />
    ) : (
      <>
        {query && scroll && <Freshness query={query} />}
        {withData<Data, ReactNode>(children, query)}
      </>
    );
  return (
    <QueryFrame {...frame}>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingHorizontal }]}
        >
          {body}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{body}</View>
      )}
    </QueryFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xl,
  },
  fixed: { flex: 1 },
});
