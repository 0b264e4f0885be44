import {
  api,
  channelOf,
  type Dashboard,
  type DeliveriesQuery,
  type DeliverySummary,
  type IncomingOrdersQuery,
  type LabelsQuery,
  matchesOrdersQuery,
  openOrderStatuses,
  type Order,
  type OrderChannel,
  type OrdersQuery,
  type OrderStatus,
  type OrderSummary,
  type ReceiptSummary,
} from '@outlet-link/domain';

import type { Reader } from '@/db/database';
import { i18n } from '@/i18n';

import type { Account } from './core/account';
import { command } from './core/documents';
import { isRecent, listSource } from './core/lists';
import { replySource } from './core/replies';
import type { Source } from './core/source';
import { deliveries } from './deliveries';
import { orders } from './orders';
import { receipts } from './receipts';
import { returnList, returns } from './returns';
import { schedule } from './schedule';
import { TimeText } from './timeText';

const figures = replySource(api.dashboard, {});

/** It names the kinds that it counts, so that a push message about one renews it. */
export const dashboard: Source<Dashboard> = {
  ...figures,
  topics: [...figures.topics, orders.name, returns.name, 'write-off'],
};

export const newestToDecide = returnList({ status: 'requested', limit: 3 });

export function incomingOrders(
  query: IncomingOrdersQuery,
): Source<OrderSummary[]> {
  return listSource(orders, api.incomingOrders, {
    query,
    holds: order =>
      openOrderStatuses.includes(order.status) &&
      (order.status === 'submitted') === (query.stage === 'to_accept') &&
      (!query.channel || channelOf(order) === query.channel),
    prefetch: isRecent,
  });
}

/** Every order, newest first. Their lines are fetched only when one is opened. */
export function orderHistory(channel?: OrderChannel): Source<OrderSummary[]> {
  const query: OrdersQuery =
    channel === 'van_sales' ? { type: channel } : { dcLine: channel };
  return listSource(orders, api.orders, {
    query,
    holds: order => matchesOrdersQuery(order, query),
  });
}

export function advanceOrder(
  account: Account,
  id: string,
  status: OrderStatus,
): Promise<Order> {
  return command(account, orders, api.moveOrder, {
    params: { id },
    body: { status },
  });
}

/** Resolves to how many there were. */
export async function acceptDueOrders({ client }: Account): Promise<number> {
  return (await client.call(api.acceptDueOrders, {})).accepted;
}

export function dcDeliveries(
  query: DeliveriesQuery,
): Source<DeliverySummary[]> {
  return listSource(deliveries, api.deliveries, {
    query,
    holds: ({ date, status, voided }) =>
      !voided &&
      date === (query.date ?? date) &&
      status === (query.status ?? status),
    prefetch: isRecent,
  });
}

async function ofToday(sql: Reader, account: Account) {
  const { data } = await schedule.read(sql, account);
  const date = data && new TimeText(data.offsets, account.now(), i18n.t).date();
  return date ? dcDeliveries({ date }) : undefined;
}

/** For the poll, which outlives a day. It needs the schedule to know the DC's date. */
export const todaysDeliveries: Source<DeliverySummary[]> = {
  key: 'deliveries today',
  origin: 'deliveries today',
  topics: [deliveries.name],
  read: async (sql, account) =>
    (await ofToday(sql, account))?.read(sql, account) ?? { data: undefined },
  async refresh(account) {
    const today = () => account.db.read(sql => ofToday(sql, account));
    if (!(await today())) await schedule.refresh?.(account);
    await (await today())?.refresh?.(account);
  },
};

export function dcReceipts(only?: 'differences'): Source<ReceiptSummary[]> {
  return listSource(receipts, api.receipts, {
    query: { only },
    prefetch: isRecent,
  });
}

export function fetchLabels(
  { client }: Account,
  id: string,
  query: LabelsQuery,
): Promise<Uint8Array> {
  return client.call(
    api.deliveryLabels,
    { params: { id }, query },
    { patience: 4 },
  );
}
