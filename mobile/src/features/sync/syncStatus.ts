import type { TFunction } from 'i18next';

import type { OutboxCounts } from '@/outbox/store';
import type { SyncState } from '@/state/sync';
import type { IconName, Tone } from '@/theme';

export interface SyncStatus {
  message: string;
  icon: IconName;
  tone: Tone;
  /** Worth a banner. An ordinary save is not: it would shift the rows under the user's thumb. */
  notable: boolean;
}

export function syncStatus(
  {
    offline,
    sending,
    behind,
  }: Pick<SyncState, 'offline' | 'sending' | 'behind'>,
  { waiting: count, failed }: OutboxCounts,
  t: TFunction,
): SyncStatus {
  if (offline) {
    const status = count
      ? t('sync.status.offlineWaiting', { count })
      : t('sync.status.offline');
    return {
      message: failed ? t('sync.status.andFailed', { status, failed }) : status,
      icon: 'cloud-off-outline',
      tone: 'warning',
      notable: true,
    };
  }
  if (failed) {
    return {
      message: t('sync.status.failed', { count: failed }),
      icon: 'cloud-alert-outline',
      tone: 'danger',
      notable: true,
    };
  }
  if (!count) {
    return {
      message: t('sync.status.allSent'),
      icon: 'cloud-check-outline',
      tone: 'success',
      notable: false,
    };
  }
  const stalled = behind && !sending;
  return {
    message: t(`sync.status.${stalled ? 'retrying' : 'sending'}`, { count }),
    icon: stalled ? 'cloud-clock-outline' : 'cloud-upload-outline',
    tone: stalled ? 'warning' : 'accent',
    notable: behind,
  };
}
