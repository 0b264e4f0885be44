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

import type { Account } from './core/account';
import { command } from './core/documents';
import { listSource } from './core/lists';
import { replySource } from './core/replies';
import type { Source } from './core/source';
import { deliveries } from './deliveries';
import { orders } from './orders';
import { receipts } from './receipts';
import { returns } from './returns';

const figures = replySource(api.dashboard, {});

/** It names the kinds that it counts, so that a push message about one renews it. */
export const dashboard: Source<Dashboard> = {
  ...figures,
  topics: [...figures.topics, orders.name, returns.name, 'write-off'],
};

export function incomingOrders(
  query: IncomingOrdersQuery,
): Source<OrderSummary[]> {
  return listSource(orders, api.incomingOrders, {
    query,
    holds: order =>
      openOrderStatuses.includes(order.status) &&
      (order.status === 'submitted') === (query.stage === 'to_accept') &&
      (!query.channel || channelOf(order) === query.channel),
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
  });
}

export function dcReceipts(only?: 'differences'): Source<ReceiptSummary[]> {
  return listSource(receipts, api.receipts, { query: { only } });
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
