import type { ComponentType } from 'react';

import type { Routes, ScreenProps } from '@/routes';

export const screens: {
  [Name in keyof Routes]: ComponentType<ScreenProps<Name>>;
} = {
  // Account

  // Home, catalogue and ordering

  // Lines and scanning

  // Receiving

  // Sync and write-offs

  // Transfers and returns

  // Driving

  // DC
};
