import type { TextKey } from '@/i18n';
import type { PlainRoute } from '@/routes';
import { documentEmblems, type Emblem, lineEmblems } from '@/theme';

export interface MenuEntry extends Emblem {
  route: PlainRoute;
  label: TextKey;
}

const transfers: MenuEntry = {
  route: 'Transfers',
  label: 'transfers.title',
  ...documentEmblems.transfer,
};

const writeOffs: MenuEntry = {
  route: 'WriteOffs',
  label: 'writeOffs.title',
  ...documentEmblems.writeOff,
};

const outlet: MenuEntry[] = [
  {
    route: 'Home',
    label: 'home.title',
    icon: 'home-outline',
    iconTone: 'accent',
  },
  { route: 'Catalogue', label: 'home.newOrder', ...documentEmblems.newOrder },
  { route: 'Drafts', label: 'ordering.drafts.title', ...documentEmblems.draft },
  { route: 'Orders', label: 'ordering.orders.title', ...documentEmblems.order },
  { route: 'Receiving', label: 'receiving.title', ...documentEmblems.receipt },
  transfers,
  { route: 'Returns', label: 'returns.title', ...documentEmblems.return },
  writeOffs,
  {
    route: 'VanSales',
    label: 'common.dcLines.van_sales',
    ...lineEmblems.van_sales,
  },
];

const driver: MenuEntry[] = [
  { route: 'Deliveries', label: 'driving.title', ...documentEmblems.delivery },
];

const dcManager: MenuEntry[] = [
  {
    route: 'Dashboard',
    label: 'dc.dashboard.title',
    icon: 'view-dashboard-outline',
    iconTone: 'accent',
  },
  {
    route: 'IncomingOrders',
    label: 'dc.orders.title',
    ...documentEmblems.order,
  },
  {
    route: 'Dispatches',
    label: 'dc.deliveries.title',
    ...documentEmblems.delivery,
  },
  { route: 'Receipts', label: 'dc.receipts.title', ...documentEmblems.receipt },
  transfers,
  { route: 'ReturnQueue', label: 'returns.title', ...documentEmblems.return },
  writeOffs,
];

/** The drawer of each role. A role's first entry is its home. */
export const menus = { outlet, driver, dc_manager: dcManager };

/** Under the entries of every role. */
export const personalMenu: MenuEntry[] = [
  {
    route: 'Account',
    label: 'account.title',
    icon: 'account-circle-outline',
    iconTone: 'neutral',
  },
];
