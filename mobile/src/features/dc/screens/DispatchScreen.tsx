import { useTranslation } from 'react-i18next';

import type { Delivery } from '@outlet-link/domain';

import {
  Button,
  Notice,
  Row,
  Section,
  StatusChip,
  useConfirm,
} from '@/components';
import { deliveryDetail } from '@/data/deliveries';
import { useAccount, useData, useProfile, useTime } from '@/data/hooks';
import { cargoOf, withdrawDelivery } from '@/data/planning';
import { LinesPage, shownStatus, StatusTimeline } from '@/features/lines';
import type { ScreenProps } from '@/routes';

import { LabelsButton } from '../components/LabelsButton';

const course = ['planned', 'departed', 'delivered'] as const;

export function DispatchScreen({ navigation, route }: ScreenProps<'Dispatch'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { dcId } = useProfile();
  const confirm = useConfirm();
  const time = useTime();
  const query = useData(deliveryDetail(route.params.id));

  async function withdraw(delivery: Delivery) {
    const { id, number, reference } = delivery;
    const sure = await confirm({
      title: t('dc.delivery.withdrawTitle', { number }),
      message: t('dc.delivery.withdrawMessage', { reference }),
      confirmLabel: t('dc.delivery.withdrawConfirm'),
      destructive: true,
    });
    if (!sure) return;
    await withdrawDelivery(account, id);
    openCargo(delivery);
  }

  function openCargo({ orderId, toId }: Delivery) {
    // Back to it, if that is where the manager came from.
    const options = { pop: true };
    if (orderId) navigation.navigate('IncomingOrder', { id: orderId }, options);
    else if (toId) navigation.navigate('Transfer', { id: toId }, options);
  }

  function facts(delivery: Delivery) {
    const {
      location,
      date,
      slot,
      driverName,
      stopSeq,
      receiptId,
      failureReason,
      voided,
    } = delivery;
    return (
      <>
        {failureReason && !voided && (
          <Notice
            tone="danger"
            title={t('dc.delivery.failed')}
            message={failureReason}
          />
        )}
        <Section>
          <Row
            icon="store-outline"
            strong
            label={location.name}
            detail={time.window(date, slot)}
          />
          <Row
            label={t('dc.plan.driver')}
            value={
              driverName
                ? `${driverName} · ${t('driving.stopNumber', { number: stopSeq })}`
                : t('dc.plan.noDriver')
            }
          />
          <Row label={t('dc.plan.pallets')} value={delivery.palletCount} />
          <Row
            label={t(
              delivery.orderId ? 'dc.delivery.order' : 'dc.delivery.transfer',
            )}
            detail={delivery.partial ? t('dc.plan.partialHelp') : undefined}
            value={delivery.reference}
            chevron
            onPress={() => openCargo(delivery)}
          />
          {receiptId && (
            <Row
              label={t('dc.delivery.receipt')}
              value={delivery.receivedByName}
              chevron
              onPress={() => navigation.navigate('Receipt', { id: receiptId })}
            />
          )}
          {receiptId && location.id !== dcId && (
            <Row
              tone="action"
              label={t('dc.delivery.sendMore')}
              onPress={() =>
                navigation.navigate('PlanDelivery', cargoOf(delivery))
              }
            />
          )}
          {shownStatus(delivery) === 'planned' && (
            <Row
              tone="danger"
              label={t('dc.delivery.withdraw')}
              onPress={() => withdraw(delivery)}
            />
          )}
        </Section>
        <StatusTimeline events={delivery.events} course={course} />
      </>
    );
  }

  return (
    <LinesPage
      title={query.data?.number ?? t('dc.delivery.title')}
      query={query}
      actions={delivery => <StatusChip status={shownStatus(delivery)} />}
      above={facts}
      footer={delivery =>
        !delivery.voided &&
        (delivery.status === 'failed' ? (
          <Button
            label={t('dc.delivery.planAgain')}
            onPress={() =>
              navigation.replace('PlanDelivery', cargoOf(delivery))
            }
          />
        ) : (
          <LabelsButton id={delivery.id} number={delivery.number} />
        ))
      }
    />
  );
}
