import { useNavigation as useAnyNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { OrderChannel, OrderStage } from '@outlet-link/domain';

/** Every screen's name, with its parameters. */
export type Routes = {
  // Account
  Account: undefined;
  ChangePassword: undefined;

  // Home, catalogue and ordering
  Home: undefined;
  /** With no channel, it lists the DC lines and searches them all. */
  Catalogue: { channel?: OrderChannel; search?: string } | undefined;
  Product: { id: string; channel: OrderChannel };
  OrderSheet: { channel: OrderChannel };
  Drafts: undefined;
  VanSales: undefined;
  Draft: { channel: OrderChannel };
  Orders: { type?: 'van_sales' } | undefined;
  Order: { id: string; justSubmitted?: boolean };

  // Lines and scanning

  // Receiving
  Receiving: undefined;
  /** `code` was read by a handheld scanner before this screen opened. */
  ReceivingScan: { deliveryId?: string; typing?: boolean; code?: string };
  CheckLines: { deliveryId: string };
  Receipt: { id: string };

  // Sync and write-offs
  Waiting: undefined;
  WaitingItem: { seq: number };
  SyncLog: undefined;
  WriteOffs: undefined;
  WriteOff: { id: string };
  NewWriteOff: undefined;

  // Transfers and returns
  Transfers: undefined;
  Transfer: { id: string };
  Returns: undefined;
  NewReturn: undefined;
  Return: { id: string };
  ReturnQueue: { status: 'requested' | 'approved' | 'collected' } | undefined;

  // Driving
  Deliveries: undefined;
  Stop: { key: string };
  Collections: undefined;

  // DC
  Dashboard: undefined;
  IncomingOrders:
    { stage: OrderStage | 'all'; channel?: OrderChannel } | undefined;
  IncomingOrder: { id: string };
  PlanDelivery: { orderId: string } | { toId: string };
  Dispatches: undefined;
  Dispatch: { id: string };
  Receipts: undefined;
};

/** The screens that open with no parameters. */
export type PlainRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never;
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function useNavigation(): NativeStackNavigationProp<Routes> {
  return useAnyNavigation<NativeStackNavigationProp<Routes>>();
}
