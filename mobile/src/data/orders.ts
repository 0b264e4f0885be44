import {
  api,
  matchesOrdersQuery,
  type Order,
  type OrdersQuery,
  type OrderSummary,
  orderSummary,
} from '@outlet-link/domain';

import type { Account } from './core/account';
import { command, detailSource, type DocumentKind } from './core/documents';
import { isRecent, listSource } from './core/lists';
import { replySource } from './core/replies';
import type { Source } from './core/source';

export const orders: DocumentKind<OrderSummary, Order> = {
  name: 'order',
  summary: orderSummary,
  detail: api.order,
};

export function orderList(query: OrdersQuery): Source<OrderSummary[]> {
  return listSource(orders, api.orders, {
    query,
    holds: order => matchesOrdersQuery(order, query),
    prefetch: isRecent,
  });
}

const openQuery: OrdersQuery = { status: 'open', limit: 200 };

export const openOrders = listSource(orders, api.orders, {
  query: openQuery,
  holds: order => matchesOrdersQuery(order, openQuery),
  prefetch: () => true,
});

export const orderDetail = (id: string): Source<Order> =>
  detailSource(orders, id);

export const usualItems = replySource(api.usualItems, {});

export function cancelOrder(account: Account, id: string): Promise<Order> {
  return command(account, orders, api.cancelOrder, { params: { id } });
}
