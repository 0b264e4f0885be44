import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canCancel,
  channelOf,
  type OrderChannel,
  orderChannels,
  orderStages,
  type OrderSummary,
} from '@outlet-link/domain';

import {
  Button,
  FilterChips,
  ListPage,
  notify,
  Row,
  sectionsBy,
  StatusChip,
  Tabs,
} from '@/components';
import { acceptDueOrders, incomingOrders, orderHistory } from '@/data/dc';
import { useAccount, useData, useTime } from '@/data/hooks';
import type { ScreenProps } from '@/routes';
import { documentEmblems, lineEmblems } from '@/theme';

const views = [...orderStages, 'all'] as const;

export function IncomingOrdersScreen({
  navigation,
  route,
}: ScreenProps<'IncomingOrders'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const time = useTime();
  const [stage, setStage] = useState(route.params?.stage ?? 'to_accept');
  const [channel, setChannel] = useState<OrderChannel | undefined>(
    route.params?.channel,
  );
  const isHistory = stage === 'all';
  const query = useData(
    isHistory ? orderHistory(channel) : incomingOrders({ stage, channel }),
  );

  async function acceptDue() {
    const count = await acceptDueOrders(account);
    await query.refresh();
    notify(t('dc.orders.acceptedDue', { count }), {
      tone: count > 0 ? 'success' : undefined,
    });
  }

  const windowOf = ({ deliveryDate, deliverySlot }: OrderSummary) =>
    deliveryDate &&
    deliverySlot &&
    time.window(deliveryDate, deliverySlot, 'short');

  function detailOf(order: OrderSummary) {
    const { number, lineCount, cutoffAt } = order;
    const facts = `${number} · ${t('common.lines', { count: lineCount })}`;
    if (isHistory) return `${facts}\n${windowOf(order)}`;
    return cutoffAt && canCancel(order, time.now)
      ? `${facts}\n${t('dc.orders.cancellable', { deadline: time.deadline(cutoffAt) })}`
      : facts;
  }

  return (
    <ListPage
      title={t('dc.orders.title')}
      query={query}
      toolbar={
        <>
          <Tabs
            label={t('dc.orders.stage')}
            options={views.map(value => ({
              value,
              label: t(`dc.orders.stages.${value}`),
            }))}
            value={stage}
            onChange={setStage}
          />
          <FilterChips
            label={t('dc.orders.line')}
            options={[
              { value: undefined, label: t('dc.orders.allLines') },
              ...orderChannels.map(value => ({
                value,
                label: t(`common.dcLines.${value}`),
              })),
            ]}
            value={channel}
            onChange={setChannel}
          />
        </>
      }
      sections={orders =>
        isHistory
          ? [{ items: orders }]
          : sectionsBy(
              orders,
              order =>
                `${windowOf(order)} · ${t(`common.dcLines.${channelOf(order)}`)}`,
            )
      }
      keyOf={order => order.id}
      renderItem={order => (
        <Row
          {...lineEmblems[channelOf(order)]}
          label={order.location.name}
          detail={detailOf(order)}
          value={stage !== 'to_accept' && <StatusChip status={order.status} />}
          chevron
          onPress={() => navigation.navigate('IncomingOrder', { id: order.id })}
        />
      )}
      empty={{
        icon: documentEmblems.order.icon,
        title: t(`dc.orders.empty.${stage}`),
      }}
      footer={orders =>
        // It accepts every line's, so it is offered only where every line is listed.
        stage === 'to_accept' &&
        !channel &&
        orders.length > 0 && (
          <Button label={t('dc.orders.acceptDue')} onPress={acceptDue} />
        )
      }
    />
  );
}
