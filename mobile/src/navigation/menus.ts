import type { TextKey } from '@/i18n';
import type { PlainRoute } from '@/routes';
import { documentEmblems, type Emblem } from '@/theme';

export interface MenuEntry extends Emblem {
  route: PlainRoute;
  label: TextKey;
}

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
  writeOffs,
];

const driver: MenuEntry[] = [];

const dcManager: MenuEntry[] = [writeOffs];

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
