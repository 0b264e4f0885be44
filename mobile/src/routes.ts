import { useNavigation as useAnyNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every screen's name, with its parameters. */
export type Routes = {
  // Account
  Account: undefined;
  ChangePassword: undefined;

  // Home, catalogue and ordering

  // Lines and scanning

  // Receiving

  // Sync and write-offs
  Waiting: undefined;
  WaitingItem: { seq: number };
  SyncLog: undefined;

  // Transfers and returns

  // Driving

  // DC
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export function useNavigation(): NativeStackNavigationProp<Routes> {
  return useAnyNavigation<NativeStackNavigationProp<Routes>>();
}
