import type { ComponentType } from 'react';

import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { ChangePasswordScreen } from '@/features/account/screens/ChangePasswordScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { ReceiptScreen } from '@/features/receiving/screens/ReceiptScreen';
import { SyncLogScreen } from '@/features/sync/screens/SyncLogScreen';
import { WaitingItemScreen } from '@/features/sync/screens/WaitingItemScreen';
import { WaitingScreen } from '@/features/sync/screens/WaitingScreen';
import { NewWriteOffScreen } from '@/features/write-offs/screens/NewWriteOffScreen';
import { WriteOffScreen } from '@/features/write-offs/screens/WriteOffScreen';
import { WriteOffsScreen } from '@/features/write-offs/screens/WriteOffsScreen';
import type { Routes, ScreenProps } from '@/routes';

export const screens: {
  [Name in keyof Routes]: ComponentType<ScreenProps<Name>>;
} = {
  // Account
  Account: AccountScreen,
  ChangePassword: ChangePasswordScreen,

  // Home, catalogue and ordering
  Home: HomeScreen,

  // Lines and scanning

  // Receiving
  Receipt: ReceiptScreen,

  // Sync and write-offs
  Waiting: WaitingScreen,
  WaitingItem: WaitingItemScreen,
  SyncLog: SyncLogScreen,
  WriteOffs: WriteOffsScreen,
  WriteOff: WriteOffScreen,
  NewWriteOff: NewWriteOffScreen,

  // Transfers and returns

  // Driving

  // DC
};
