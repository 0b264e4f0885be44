import { useTranslation } from 'react-i18next';

import { channelOf, orderSteps } from '@outlet-link/domain';

import { Notice, Row, Section, StatusChip } from '@/components';
import { useData, useTime } from '@/data/hooks';
import { orderDetail } from '@/data/orders';
import { LinesPage, StatusTimeline } from '@/features/lines';
import type { ScreenProps } from '@/routes';
import { documentEmblems } from '@/theme';

import { OrderActions } from '../components/OrderActions';
import { OrderDeliveries } from '../components/OrderDeliveries';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { id, justSubmitted } = route.params;
  const { t } = useTranslation();
  const time = useTime();
  const query = useData(orderDetail(id));
  return (
    <LinesPage
      title={query.data?.number ?? t('ordering.order.title')}
      query={query}
      actions={({ status }) => <StatusChip status={status} />}
      above={order => (
        <>
          {justSubmitted && order.status === 'submitted' && (
            <Notice
              tone="success"
              message={t('ordering.submit.done', { number: order.number })}
            />
          )}
          {order.deliveryDate && order.deliverySlot && (
            <Section title={t('ordering.window')}>
              <Row
                {...documentEmblems.delivery}
                label={time.window(order.deliveryDate, order.deliverySlot)}
                detail={[
                  t(`common.dcLines.${channelOf(order)}`),
                  order.dcName,
                ].join(' · ')}
              />
            </Section>
          )}
          {/* Above the lines, of which there may be hundreds. */}
          <OrderActions order={order} time={time} />
          <StatusTimeline
            events={[
              { status: 'draft', at: order.createdAt, byName: '', note: null },
              ...order.events,
            ]}
            course={orderSteps}
          />
          <OrderDeliveries deliveries={order.deliveries} time={time} />
        </>
      )}
    />
  );
}
