import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

import type { Tone } from './palette';

export type IconName = MaterialDesignIconsIconName;

/** Spreads into a Row, a Tile or an Icon. */
export interface Emblem {
  icon: IconName;
  iconTone: Tone;
}

export const lineEmblems = {
  grocery: { icon: 'basket', iconTone: 'accent' },
  non_food: { icon: 'spray-bottle', iconTone: 'purple' },
  eggs: { icon: 'egg', iconTone: 'warning' },
  frozen: { icon: 'snowflake', iconTone: 'teal' },
  fruit_veg: { icon: 'food-apple', iconTone: 'success' },
  van_sales: { icon: 'van-utility', iconTone: 'teal' },
} satisfies Record<string, Emblem>;

export const documentEmblems = {
  newOrder: { icon: 'cart-plus', iconTone: 'accent' },
  draft: { icon: 'file-edit-outline', iconTone: 'warning' },
  order: { icon: 'clipboard-list-outline', iconTone: 'accent' },
  delivery: { icon: 'truck-outline', iconTone: 'accent' },
  receipt: { icon: 'qrcode-scan', iconTone: 'success' },
  transfer: { icon: 'swap-horizontal', iconTone: 'teal' },
  return: { icon: 'keyboard-return', iconTone: 'purple' },
  writeOff: { icon: 'trash-can-outline', iconTone: 'danger' },
} satisfies Record<string, Emblem>;
