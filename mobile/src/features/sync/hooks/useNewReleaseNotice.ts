import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { notify } from '@/components';
import { onNewRelease } from '@/platform/releases';

export function useNewReleaseNotice(): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      onNewRelease(reload =>
        notify(t('sync.newRelease'), {
          action: { label: t('sync.reload'), onPress: reload },
        }),
      ),
    [t],
  );
}
