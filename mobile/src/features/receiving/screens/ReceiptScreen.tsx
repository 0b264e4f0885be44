import { useTranslation } from 'react-i18next';

import { isDifference } from '@outlet-link/domain';

import { ListPage, StatusChip } from '@/components';
import { useData } from '@/data/hooks';
import { receiptDetail, type ShownReceipt } from '@/data/receipts';
import { ProductPictures } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { LineCounts } from '../components/LineCounts';
import { ReceiptHead } from '../components/ReceiptHead';
import { lineSections } from '../lineSections';

function statusOf({ queued }: ShownReceipt) {
  if (!queued) return 'received';
  return queued.problem ? 'failed' : 'waiting';
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const query = useData(receiptDetail(route.params.id));
  return (
    <ProductPictures lines={query.data?.lines}>
      <ListPage
        title={query.data?.number ?? t('receiving.receipt.title')}
        query={query}
        actions={receipt => <StatusChip status={statusOf(receipt)} />}
        above={receipt => <ReceiptHead receipt={receipt} />}
        sections={({ lines }) => lineSections(lines, isDifference, t)}
        keyOf={line => line.productId}
        renderItem={line => <LineCounts line={line} />}
      />
    </ProductPictures>
  );
}
