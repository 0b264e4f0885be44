import { useEffect, useState } from 'react';

import type { Role } from '@outlet-link/domain';

import type { Source } from '@/data/core/source';
import { dashboard, newestToDecide } from '@/data/dc';
import { drafts } from '@/data/drafts';
import { useReadAhead } from '@/data/hooks';
import { schedule } from '@/data/schedule';
import { stops } from '@/data/stops';

/** What gives each role's home its shape. Counts and badges may follow. */
const homeSources: Record<Role, Source<unknown>[]> = {
  outlet: [schedule, drafts],
  driver: [schedule, stops],
  dc_manager: [schedule, dashboard, newestToDecide],
};

/**
 * Reads the phone's own copy first, so that home is drawn once and nothing
 * moves under a thumb. It never waits for the server.
 */
export function useHomeIsRead(role: Role): boolean {
  const readAhead = useReadAhead();
  const [isRead, setIsRead] = useState(false);
  useEffect(() => {
    void Promise.all(homeSources[role].map(readAhead)).then(() =>
      setIsRead(true),
    );
  }, [readAhead, role]);
  return isRead;
}
