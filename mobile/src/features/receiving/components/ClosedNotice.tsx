import { useTranslation } from 'react-i18next';

import type { DeliverySummary } from '@outlet-link/domain';

import { Notice } from '@/components';
import { useNavigation } from '@/routes';

export const canBeReceived = ({
  receiptId,
  voided,
}: DeliverySummary): boolean => !receiptId && !voided;

/** Why a delivery that is open on this phone can no longer be received. */
export function ClosedNotice({ delivery }: { delivery: DeliverySummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { receiptId, receivedByName: name } = delivery;
  if (!receiptId)
    return <Notice tone="danger" message={t('receiving.findings.void')} />;
  return (
    <Notice
      tone="warning"
      message={t('receiving.alreadyReceivedBy', { name: name ?? '' })}
      actions={[
        {
          label: t('receiving.viewReceipt'),
          onPress: () => navigation.navigate('Receipt', { id: receiptId }),
        },
      ]}
    />
  );
}
