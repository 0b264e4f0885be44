import { useMemo } from 'react';

import type { Delivery } from '@outlet-link/domain';

import { deliveryDetail } from '@/data/deliveries';
import { type DataQuery, useData } from '@/data/hooks';

/**
 * The same object until something that shows has changed, so that a poll draws
 * no rows. It has no note of its age: the banner tells of a lost signal.
 */
export function useHeldDelivery(id: string): DataQuery<Delivery> {
  const { data, error, offline, outdated, refresh } = useData(
    deliveryDetail(id),
  );
  return useMemo(
    () => ({ data, error, offline, outdated, refresh }),
    [data, error, offline, outdated, refresh],
  );
}
