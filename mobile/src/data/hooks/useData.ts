import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NoAnswer, Superseded } from '@/api/errors';

import type { Account } from '../core/account';
import type { Source, Stored } from '../core/source';
import { durationText } from '../timeText';
import { useOffline, usePosting } from './PhoneProvider';

export interface DataQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  offline: boolean;
  /** With `keepPrevious`: the data is still that of the source before. */
  outdated: boolean;
  /** How old the data is, when it may be out of date. */
  staleNote?: string;
  refresh(): Promise<void>;
  loadMore?: () => void;
}

const queryOf = <Data>(
  account: Account,
  source: Source<Data>,
  urgent: boolean,
) => ({
  queryKey: [account.scope, source.key],
  queryFn: () => account.db.read(sql => source.read(sql, account), { urgent }),
  meta: { topics: source.topics },
});

/** Every poll moves the time of the last check, which shows only when the data may be out of date. */
const withoutAge = <Data>({ data, hasMore }: Stored<Data>): Stored<Data> => ({
  data,
  hasMore,
});

/**
 * Shows what the phone holds at once, and reads it again after each write that
 * touches it. While its screen has the focus, it is also fetched: on gaining
 * the focus, and with each poll. `keepPrevious` is for searches and filters.
 */
export function useData<Data>(
  source: Source<Data>,
  { keepPrevious = false } = {},
): DataQuery<Data> {
  const { t } = useTranslation();
  const { account, poller } = usePosting();
  const offline = useOffline();
  const focused = useIsFocused();
  const [failure, setFailure] = useState<{
    key: string;
    error: Error;
    at: number;
  }>();

  const stored = useQuery({
    ...queryOf(account, source, keepPrevious),
    select: offline || failure ? undefined : withoutAge,
    // Screens further down the stack catch up when they come back.
    enabled: focused,
    notifyOnChangeProps: focused ? undefined : [],
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  // Callers build a new source at each render; its key says whether it is the same one.
  const latest = useRef(source);
  latest.current = source;

  const fetchWith = useCallback(
    async (method: 'refresh' | 'loadMore') => {
      const { key, [method]: fetch } = latest.current;
      try {
        await fetch?.(account);
        setFailure(undefined);
      } catch (error) {
        setFailure(
          isExpected(error)
            ? undefined
            : { key, error: error as Error, at: account.now() },
        );
      }
    },
    [account],
  );
  const refresh = useCallback(() => fetchWith('refresh'), [fetchWith]);
  const loadMore = useCallback(() => void fetchWith('loadMore'), [fetchWith]);

  // The request waits for what is stored to be shown: they share the database and the thread.
  const origin = stored.isPending ? undefined : source.origin;
  useEffect(() => {
    if (!focused || !origin) return;
    void refresh();
    return poller.watch(latest.current);
  }, [focused, origin, poller, refresh]);

  const { data, checkedAt, hasMore } = stored.data ?? {};
  // A poll that has succeeded since outranks the failure.
  const stillFailing =
    failure?.key === source.key && failure.at >= (checkedAt ?? 0);
  const error = stored.error ?? (stillFailing ? failure.error : null);
  const age =
    checkedAt && (offline || error) ? account.now() - checkedAt : undefined;

  return {
    data,
    error,
    // Until the phone's own copy has been read, it is still loading.
    offline: offline && stored.isSuccess,
    outdated: stored.isPlaceholderData,
    staleNote:
      age === undefined
        ? undefined
        : t('time.updatedAgo', { age: durationText(age, t) }),
    refresh,
    loadMore: hasMore ? loadMore : undefined,
  };
}

/** Long enough for the render that follows. */
const keptAheadMs = 1_000;

/** Reads a source that is about to be shown, so that `useData` has it from the start. It never rejects. */
export function useReadAhead(): <Data>(source: Source<Data>) => Promise<void> {
  const queries = useQueryClient();
  const { account } = usePosting();
  return useCallback(
    source =>
      queries.prefetchQuery({
        ...queryOf(account, source, true),
        gcTime: keptAheadMs,
      }),
    [account, queries],
  );
}

/** The banner or the sign-in screen already says so. */
function isExpected(error: unknown): boolean {
  return (
    error instanceof Superseded ||
    (error instanceof NoAnswer && error.silence === 'unreachable')
  );
}
