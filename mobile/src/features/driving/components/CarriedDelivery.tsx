import { useTranslation } from 'react-i18next';

import { type DeliveryTarget, printedCode } from '@outlet-link/domain';

import { ActionRow, Row, Section, StatusChip } from '@/components';
import { canMove } from '@/data/deliveryMoves';
import type { StopDelivery } from '@/data/stops';
import { ProgressChips } from '@/features/lines';
import { documentEmblems, lineEmblems } from '@/theme';

interface Props {
  delivery: StopDelivery;
  /** Given when the stop has other deliveries, which may fare differently. */
  onMark?(status: DeliveryTarget): unknown;
}

const targets = ['departed', 'delivered', 'failed'] as const;

export function CarriedDelivery({ delivery, onMark }: Props) {
  const { t } = useTranslation();
  const {
    channel,
    number,
    palletCount,
    pallets,
    failureReason,
    receivedByName,
  } = delivery;
  const open = targets.filter(status => canMove(delivery, status));
  return (
    <Section
      footer={
        receivedByName
          ? t('driving.receivedBy', { name: receivedByName })
          : undefined
      }
    >
      <Row
        {...(channel ? lineEmblems[channel] : documentEmblems.transfer)}
        strong
        label={channel ? t(`common.dcLines.${channel}`) : t('driving.transfer')}
        detail={`${number} · ${t('common.pallets', { count: palletCount })}`}
        value={
          <ProgressChips status={delivery.status} unsent={delivery.unsent} />
        }
      />
      {failureReason && (
        <Row icon="alert-circle" iconTone="danger" label={failureReason} />
      )}
      {pallets?.map(({ id, position, qrCode, status }) => (
        <Row
          key={id}
          icon="shipping-pallet"
          iconTone="muted"
          label={t('driving.pallet', { position, count: palletCount })}
          detail={printedCode(qrCode)}
          value={status !== 'loaded' && <StatusChip status={status} />}
        />
      ))}
      {onMark && open.length > 0 && (
        <ActionRow
          actions={open.map(status => ({
            label: t(`driving.mark.${status}`),
            tone: status === 'failed' ? 'danger' : undefined,
            onPress: () => onMark(status),
          }))}
        />
      )}
    </Section>
  );
}
