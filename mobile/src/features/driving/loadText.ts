import type { TFunction } from 'i18next';

import type { DeliverySummary } from '@outlet-link/domain';

/** "2 deliveries · 5 pallets" */
export function loadText(
  deliveries: readonly DeliverySummary[],
  t: TFunction,
): string {
  const pallets = deliveries.reduce(
    (sum, { palletCount }) => sum + palletCount,
    0,
  );
  return [
    t('driving.deliveries', { count: deliveries.length }),
    t('common.pallets', { count: pallets }),
  ].join(' · ');
}
