import { arrivals, isDue } from '@/data/arrivals';
import type { Source } from '@/data/core/source';
import { drafts } from '@/data/drafts';
import { useData, useTime } from '@/data/hooks';
import { openOrders } from '@/data/orders';
import { isOpenReturn } from '@/data/returns';
import { outletReturns } from '@/data/returnWrites';
import { isUnderWay, transferViews } from '@/data/transfers';
import type { TextKey } from '@/i18n';
import type { PlainRoute } from '@/routes';
import { documentEmblems, type Emblem, lineEmblems } from '@/theme';

export interface HomeTile extends Emblem {
  route: PlainRoute;
  label: TextKey;
  useCount?(): number | undefined;
}

/** A tile shows how many things wait behind it, and no number when none do. */
function counting<Data>(source: Source<Data>, count: (data: Data) => number) {
  return function useCount(): number | undefined {
    const { data } = useData(source);
    return (data !== undefined && count(data)) || undefined;
  };
}

export const tiles: HomeTile[] = [
  { route: 'Catalogue', label: 'home.newOrder', ...documentEmblems.newOrder },
  {
    route: 'Drafts',
    label: 'ordering.drafts.title',
    ...documentEmblems.draft,
    useCount: counting(
      drafts,
      all => all.filter(draft => draft.lines.length > 0).length,
    ),
  },
  {
    route: 'Orders',
    label: 'ordering.orders.title',
    ...documentEmblems.order,
    useCount: counting(openOrders, open => open.length),
  },
  {
    route: 'Receiving',
    label: 'receiving.title',
    ...documentEmblems.receipt,
    useCount() {
      const today = useTime().date();
      const { data = [] } = useData(arrivals);
      return data.filter(arrival => isDue(arrival, today)).length || undefined;
    },
  },
  {
    route: 'Transfers',
    label: 'transfers.title',
    ...documentEmblems.transfer,
    useCount: counting(
      transferViews.incoming,
      all => all.filter(isUnderWay).length,
    ),
  },
  {
    route: 'Returns',
    label: 'returns.title',
    ...documentEmblems.return,
    useCount: counting(outletReturns, all => all.filter(isOpenReturn).length),
  },
  { route: 'WriteOffs', label: 'writeOffs.title', ...documentEmblems.writeOff },
  {
    route: 'VanSales',
    label: 'common.dcLines.van_sales',
    ...lineEmblems.van_sales,
  },
];
