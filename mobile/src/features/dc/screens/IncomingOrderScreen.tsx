import { useTranslation } from 'react-i18next';

import {
  canCancel,
  channelOf,
  type Order,
  orderSteps,
} from '@outlet-link/domain';

import {
  Button,
  Row,
  Section,
  SideBySide,
  StatusChip,
  useConfirm,
} from '@/components';
import { advanceOrder } from '@/data/dc';
import { useAccount, useData, useTime } from '@/data/hooks';
import { orderDetail } from '@/data/orders';
import { needsDelivery } from '@/data/planning';
import { DispatchSection, LinesPage, StatusTimeline } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { lineEmblems } from '@/theme';

export function IncomingOrderScreen({
  navigation,
  route,
}: ScreenProps<'IncomingOrder'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const account = useAccount();
  const confirm = useConfirm();
  const time = useTime();
  const query = useData(orderDetail(id));

  async function advance(status: 'accepted' | 'picking') {
    try {
      await advanceOrder(account, id, status);
    } catch (error) {
      // The outlet may have cancelled it meanwhile.
      void query.refresh();
      throw error;
    }
  }

  async function accept(order: Order) {
    const { cutoffAt, number, location } = order;
    if (cutoffAt && canCancel(order, account.now())) {
      const sure = await confirm({
        title: t('dc.order.early.title'),
        message: t('dc.order.early.message', {
          number,
          outlet: location.name,
          deadline: time.deadline(cutoffAt),
        }),
        confirmLabel: t('dc.order.early.confirm'),
      });
      if (!sure) return;
    }
    await advance('accepted');
  }

  function nextSteps(order: Order) {
    if (order.status === 'submitted') {
      return (
        <Button label={t('dc.order.accept')} onPress={() => accept(order)} />
      );
    }
    const canPick = order.status === 'accepted';
    const canPlan = needsDelivery(order);
    return (
      (canPick || canPlan) && (
        <SideBySide>
          {canPlan && (
            <Button
              variant={canPick ? 'tonal' : 'primary'}
              label={t('dc.plan.title')}
              onPress={() =>
                navigation.navigate('PlanDelivery', { orderId: id })
              }
            />
          )}
          {canPick && (
            <Button
              label={t('dc.order.startPicking')}
              onPress={() => advance('picking')}
            />
          )}
        </SideBySide>
      )
    );
  }

  return (
    <LinesPage
      title={query.data?.number ?? t('dc.order.title')}
      query={query}
      actions={({ status }) => <StatusChip status={status} />}
      above={order => (
        <>
          <Section>
            <Row
              icon="store-outline"
              strong
              label={order.location.name}
              detail={order.location.code}
            />
            {order.deliveryDate && order.deliverySlot && (
              <Row
                {...lineEmblems[channelOf(order)]}
                label={time.window(order.deliveryDate, order.deliverySlot)}
                detail={t(`common.dcLines.${channelOf(order)}`)}
              />
            )}
          </Section>
          <DispatchSection deliveries={order.deliveries} />
          <StatusTimeline events={order.events} course={orderSteps} />
        </>
      )}
      footer={nextSteps}
    />
  );
}
