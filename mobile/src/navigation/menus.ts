import type { TextKey } from '@/i18n';
import type { Routes } from '@/routes';
import type { Emblem } from '@/theme';

/** The screens that open with no parameters. */
type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export interface MenuEntry extends Emblem {
  route: PlainRoute;
  label: TextKey;
}

const outlet: MenuEntry[] = [];

const driver: MenuEntry[] = [];

const dcManager: MenuEntry[] = [];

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
