import { useQuery } from '@tanstack/react-query';

import type { PageQuery } from '@/components';
import { useAccount } from '@/data/hooks';
import { type Cargo, fetchUnshipped, type Unshipped } from '@/data/planning';

/** Fetched once, as the form opens: its figures must not move under the manager's fingers. */
export function useUnshipped(cargo: Cargo): PageQuery<Unshipped> {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: [account.scope, 'unshipped', cargo],
    queryFn: () => fetchUnshipped(account, cargo),
    meta: { topics: [] },
  });
  return { data, error, offline: false, refresh: refetch };
}
