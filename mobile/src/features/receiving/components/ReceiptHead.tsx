import { useTranslation } from 'react-i18next';

import { isDifference, printedCode } from '@outlet-link/domain';

import { Notice, Row, Section, StatusChip } from '@/components';
import { useOffline, useProfile, useTime } from '@/data/hooks';
import type { ShownReceipt } from '@/data/receipts';
import { refusalText } from '@/data/receiptText';
import { useNavigation } from '@/routes';
import { documentEmblems } from '@/theme';

function QueuedNotice({ problem }: NonNullable<ShownReceipt['queued']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  if (!problem) {
    return (
      <Notice
        icon="cloud-upload-outline"
        message={t(`receiving.receipt.${offline ? 'waiting' : 'sending'}`)}
      />
    );
  }
  const { receiptId } = problem;
  return (
    <Notice
      tone="danger"
      title={t('receiving.receipt.refused')}
      message={t('receiving.receipt.kept', { reason: refusalText(problem, t) })}
      actions={[
        !!receiptId && {
          label: t('receiving.viewReceipt'),
          onPress: () => navigation.push('Receipt', { id: receiptId }),
        },
      ]}
    />
  );
}

/** All of a receipt but its lines. */
export function ReceiptHead({ receipt }: { receipt: ShownReceipt }) {
  const { t } = useTranslation();
  const time = useTime();
  const navigation = useNavigation();
  const { role } = useProfile();
  const { pallets, queued, createdAt, orderId, toId } = receipt;
  const missing = pallets.filter(({ status }) => status === 'missing');
  const faultless = missing.length === 0 && !receipt.lines.some(isDifference);
  return (
    <>
      {queued && <QueuedNotice {...queued} />}
      {faultless && !queued?.problem && (
        <Notice tone="success" message={t('receiving.receipt.faultless')} />
      )}
      <Section>
        <Row
          {...documentEmblems.receipt}
          label={t('receiving.receipt.by', { name: receipt.receivedByName })}
          detail={t('receiving.receipt.made', {
            moment: time.moment(receipt.at),
            session: t(`common.slots.${receipt.session}`),
          })}
        />
        {role !== 'outlet' && (
          <Row
            label={t('receiving.receipt.outlet')}
            value={receipt.location.name}
          />
        )}
        <Row
          label={t('receiving.receipt.delivery')}
          value={receipt.deliveryNumber}
        />
        <Row
          label={t(`receiving.receipt.${orderId ? 'order' : 'transfer'}`)}
          value={receipt.reference}
          chevron
          onPress={() =>
            orderId
              ? navigation.navigate(
                  role === 'outlet' ? 'Order' : 'IncomingOrder',
                  { id: orderId },
                )
              : toId && navigation.navigate('Transfer', { id: toId })
          }
        />
        {pallets.length > 0 && (
          <Row
            label={t('receiving.receipt.pallets')}
            value={t('receiving.receipt.palletCount', {
              received: pallets.length - missing.length,
              total: pallets.length,
            })}
          />
        )}
        {!!createdAt && time.moment(createdAt) !== time.moment(receipt.at) && (
          <Row label={t('common.arrived')} value={time.moment(createdAt)} />
        )}
      </Section>
      {missing.length > 0 && (
        <Section title={t('receiving.receipt.missingPallets')}>
          {missing.map(({ id, position, qrCode }) => (
            <Row
              key={id}
              label={t('receiving.pallet', { position })}
              detail={printedCode(qrCode)}
              value={<StatusChip status="missing" />}
            />
          ))}
        </Section>
      )}
    </>
  );
}
