import type { Profile, Role } from '@outlet-link/domain';

import { categories } from './catalogue';
import type { Source } from './core/source';
import { currentDeliveries } from './deliveries';
import { drafts } from './drafts';
import { openOrders, orderList, usualItems } from './orders';
import { recentReceipts } from './receipts';
import { schedule } from './schedule';
import { writeOffList } from './writeOffs';

const byRole: Record<Role, readonly Source<unknown>[]> = {
  outlet: [
    categories,
    drafts,
    usualItems,
    openOrders,
    orderList({}),
    currentDeliveries,
    recentReceipts,
    writeOffList,
  ],
  driver: [],
  dc_manager: [writeOffList],
};

/** What each poll keeps fresh whatever is on screen, so that it can be read offline. */
export function standingSources({ role }: Profile): Source<unknown>[] {
  return [schedule, ...byRole[role]];
}
