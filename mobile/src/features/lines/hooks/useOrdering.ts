import { useMemo } from 'react';

import type { OrderChannel } from '@outlet-link/domain';

import { draftOf, editDraft } from '@/data/drafts';
import { useAccount, useData, useTime } from '@/data/hooks';
import type { LineChange } from '@/data/lineChanges';
import { linesTakenBy, schedule, windowOf } from '@/data/schedule';
import { usualItems } from '@/data/usualItems';

/** What every screen that writes into a draft needs of it. */
export function useOrdering(channel: OrderChannel) {
  const account = useAccount();
  const time = useTime();
  const draft = useData(draftOf(channel));
  const { data: stored } = useData(schedule);
  const { data: history } = useData(usualItems);
  const lines = draft.data?.lines;
  const byProduct = useMemo(
    () => new Map(lines?.map(line => [line.productId, line])),
    [lines],
  );
  const usual = useMemo(
    () => new Map(history?.items.map(item => [item.productId, item])),
    [history],
  );
  return {
    draft,
    byProduct,
    usual,
    time,
    /** The DC lines whose products the draft takes. */
    from: linesTakenBy(channel, stored, account.profile.dcId),
    window: windowOf(stored, channel, time.now),
    save: (change: LineChange) =>
      editDraft(account, draft.data ?? { channel }, [change]),
  };
}

export type Ordering = ReturnType<typeof useOrdering>;
