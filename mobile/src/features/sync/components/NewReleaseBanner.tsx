import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ChromeContext } from '@/components';
import { loadNewRelease } from '@/platform/releases';
import { useAppState } from '@/state/store';

/** Only on the home screen, where a reload interrupts nothing. */
export function NewReleaseBanner() {
  const { t } = useTranslation();
  const isReady = useAppState(({ sync }) => sync.newRelease);
  const isHome = use(ChromeContext).leading?.kind === 'menu';
  if (!isReady || !isHome) return null;
  return (
    <Banner
      tone="accent"
      icon="update"
      message={t('sync.newRelease')}
      onPress={loadNewRelease}
    />
  );
}
