import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton } from '@/components';
import { useData, useOffline } from '@/data/hooks';
import { outboxCounts } from '@/data/waitingItems';
import { type Routes, useNavigation } from '@/routes';
import { useAppState } from '@/state/store';

import { type SyncStatus, syncStatus } from '../syncStatus';

const ownScreens: string[] = [
  'Waiting',
  'WaitingItem',
  'SyncLog',
] satisfies (keyof Routes)[];

function useSyncStatus(): SyncStatus {
  const { t } = useTranslation();
  const { data = { waiting: 0, failed: 0 } } = useData(outboxCounts);
  const offline = useOffline();
  const behind = useAppState(({ sync }) => sync.behind);
  const sending = useAppState(({ sync }) => sync.sending);
  return syncStatus({ offline, behind, sending }, data, t);
}

export function SyncBanner() {
  const navigation = useNavigation();
  const isOwnScreen = ownScreens.includes(useRoute().name);
  const { notable, ...status } = useSyncStatus();
  if (!notable) return null;
  return (
    <Banner
      {...status}
      onPress={isOwnScreen ? undefined : () => navigation.navigate('Waiting')}
    />
  );
}

export function SyncButton() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { icon, tone, message, notable } = useSyncStatus();
  return (
    <IconButton
      icon={icon}
      tone={tone}
      // The banner has just said the rest.
      label={notable ? t('sync.title') : message}
      onPress={() => navigation.navigate('Waiting')}
    />
  );
}
