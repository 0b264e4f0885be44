import { useMemo, useState } from 'react';

import {
  type CountedLine,
  countLines,
  type Delivery,
  type LineEntry,
} from '@outlet-link/domain';

import { notifyFailure } from '@/components';
import { type DataQuery, useAccount, useData } from '@/data/hooks';
import {
  type LineEntries,
  savedEntries,
  saveEntries,
  tally,
} from '@/data/tally';

import { useHeldDelivery } from './useHeldDelivery';

export interface Count {
  delivery: Delivery;
  scannedIds: readonly string[];
  lines: CountedLine[];
}

/** A delivery's lines as counted so far. An entry shows at once and is saved behind it. */
export function useCount(deliveryId: string): {
  query: DataQuery<Count>;
  enter(productId: string, entry: LineEntry): void;
} {
  const account = useAccount();
  const detail = useHeldDelivery(deliveryId);
  const { data: counted } = useData(tally);
  const { data: saved } = useData(savedEntries(deliveryId));
  const [edited, setEdited] = useState<LineEntries>();
  const entries = edited ?? saved;
  const delivery = detail.data;

  const data = useMemo(() => {
    if (!delivery || !counted || !entries) return undefined;
    const scannedIds = counted.scanned[deliveryId] ?? [];
    return {
      delivery,
      scannedIds,
      lines: countLines(delivery, scannedIds, entries),
    };
  }, [counted, delivery, deliveryId, entries]);

  return {
    // A delivery that is on the phone is loading, not out of reach.
    query: {
      ...detail,
      data,
      offline: detail.offline && !delivery,
    },
    enter(productId, entry) {
      const next = { ...entries, [productId]: entry };
      setEdited(next);
      saveEntries(account, deliveryId, next).catch(notifyFailure);
    },
  };
}
