import type { Profile, Role } from '@outlet-link/domain';

import { categories } from './catalogue';
import type { Source } from './core/source';
import { dashboard, dcReceipts, incomingOrders, todaysDeliveries } from './dc';
import { currentDeliveries } from './deliveries';
import { drafts } from './drafts';
import { openOrders, orderList, vanSalesOrders } from './orders';
import { recentReceipts } from './receipts';
import { returnList } from './returns';
import { outletReturns } from './returnWrites';
import { keptScans } from './scans';
import { schedule } from './schedule';
import { returnsOffRound, stops } from './stops';
import { transferViews } from './transfers';
import { usualItems } from './usualItems';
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
    keptScans,
    transferViews.incoming,
    transferViews.outgoing,
    outletReturns,
    vanSalesOrders,
    writeOffList,
  ],
  driver: [stops, returnsOffRound],
  dc_manager: [
    dashboard,
    incomingOrders({ stage: 'to_accept' }),
    todaysDeliveries,
    currentDeliveries,
    dcReceipts('differences'),
    transferViews.open,
    returnList({ status: 'requested' }),
    writeOffList,
  ],
};

/** What each poll keeps fresh whatever is on screen, so that it can be read offline. */
export function standingSources({ role }: Profile): Source<unknown>[] {
  return [schedule, ...byRole[role]];
}
