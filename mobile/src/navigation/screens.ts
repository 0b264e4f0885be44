import type { ComponentType } from 'react';

import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { ChangePasswordScreen } from '@/features/account/screens/ChangePasswordScreen';
import { CatalogueScreen } from '@/features/catalogue/screens/CatalogueScreen';
import { ProductScreen } from '@/features/catalogue/screens/ProductScreen';
import { DashboardScreen } from '@/features/dc/screens/DashboardScreen';
import { DispatchesScreen } from '@/features/dc/screens/DispatchesScreen';
import { DispatchScreen } from '@/features/dc/screens/DispatchScreen';
import { IncomingOrderScreen } from '@/features/dc/screens/IncomingOrderScreen';
import { IncomingOrdersScreen } from '@/features/dc/screens/IncomingOrdersScreen';
import { PlanDeliveryScreen } from '@/features/dc/screens/PlanDeliveryScreen';
import { ReceiptsScreen } from '@/features/dc/screens/ReceiptsScreen';
import { CollectionsScreen } from '@/features/driving/screens/CollectionsScreen';
import { DeliveriesScreen } from '@/features/driving/screens/DeliveriesScreen';
import { StopScreen } from '@/features/driving/screens/StopScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { DraftScreen } from '@/features/ordering/screens/DraftScreen';
import { DraftsScreen } from '@/features/ordering/screens/DraftsScreen';
import { OrderScreen } from '@/features/ordering/screens/OrderScreen';
import { OrderSheetScreen } from '@/features/ordering/screens/OrderSheetScreen';
import { OrdersScreen } from '@/features/ordering/screens/OrdersScreen';
import { VanSalesScreen } from '@/features/ordering/screens/VanSalesScreen';
import { CheckLinesScreen } from '@/features/receiving/screens/CheckLinesScreen';
import { ReceiptScreen } from '@/features/receiving/screens/ReceiptScreen';
import { ReceivingScreen } from '@/features/receiving/screens/ReceivingScreen';
import { ScanScreen } from '@/features/receiving/screens/ScanScreen';
import { NewReturnScreen } from '@/features/returns/screens/NewReturnScreen';
import { ReturnQueueScreen } from '@/features/returns/screens/ReturnQueueScreen';
import { ReturnScreen } from '@/features/returns/screens/ReturnScreen';
import { ReturnsScreen } from '@/features/returns/screens/ReturnsScreen';
import { SyncLogScreen } from '@/features/sync/screens/SyncLogScreen';
import { WaitingItemScreen } from '@/features/sync/screens/WaitingItemScreen';
import { WaitingScreen } from '@/features/sync/screens/WaitingScreen';
import { TransferScreen } from '@/features/transfers/screens/TransferScreen';
import { TransfersScreen } from '@/features/transfers/screens/TransfersScreen';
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
  Catalogue: CatalogueScreen,
  Product: ProductScreen,
  OrderSheet: OrderSheetScreen,
  Drafts: DraftsScreen,
  VanSales: VanSalesScreen,
  Draft: DraftScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,

  // Lines and scanning

  // Receiving
  Receiving: ReceivingScreen,
  ReceivingScan: ScanScreen,
  CheckLines: CheckLinesScreen,
  Receipt: ReceiptScreen,

  // Sync and write-offs
  Waiting: WaitingScreen,
  WaitingItem: WaitingItemScreen,
  SyncLog: SyncLogScreen,
  WriteOffs: WriteOffsScreen,
  WriteOff: WriteOffScreen,
  NewWriteOff: NewWriteOffScreen,

  // Transfers and returns
  Transfers: TransfersScreen,
  Transfer: TransferScreen,
  Returns: ReturnsScreen,
  NewReturn: NewReturnScreen,
  Return: ReturnScreen,
  ReturnQueue: ReturnQueueScreen,

  // Driving
  Deliveries: DeliveriesScreen,
  Stop: StopScreen,
  Collections: CollectionsScreen,

  // DC
  Dashboard: DashboardScreen,
  IncomingOrders: IncomingOrdersScreen,
  IncomingOrder: IncomingOrderScreen,
  PlanDelivery: PlanDeliveryScreen,
  Dispatches: DispatchesScreen,
  Dispatch: DispatchScreen,
  Receipts: ReceiptsScreen,
};
