import {
  api,
  matchesOrdersQuery,
  type Order,
  type OrdersQuery,
  type OrderSummary,
  orderSummary,
} from '@outlet-link/domain';

import type { Account } from './core/account';
import {
  command,
  detailSource,
  type DocumentKind,
  refreshDetail,
} from './core/documents';
import { isRecent, listSource } from './core/lists';
import { derivedSource, readNow, type Source } from './core/source';

export const orders: DocumentKind<OrderSummary, Order> = {
  name: 'order',
  summary: orderSummary,
  detail: api.order,
};

function serverList(query: OrdersQuery): Source<OrderSummary[]> {
  return listSource(orders, api.orders, {
    query,
    holds: order => matchesOrdersQuery(order, query),
    prefetch: isRecent,
  });
}

/** A filter that the server has not answered yet, as offline, is applied to the latest orders. */
export function orderList(query: OrdersQuery): Source<OrderSummary[]> {
  return derivedSource(
    serverList(query),
    'or latest',
    [],
    async (listed, sql, account) => {
      if (listed) return listed;
      const { data: latest } = await serverList({}).read(sql, account);
      const matching = latest?.filter(order =>
        matchesOrdersQuery(order, query),
      );
      return matching?.length ? matching : undefined;
    },
  );
}

export const vanSalesOrders = orderList({ type: 'van_sales' });

const openQuery: OrdersQuery = { status: 'open', limit: 200 };

export const openOrders = listSource(orders, api.orders, {
  query: openQuery,
  holds: order => matchesOrdersQuery(order, openQuery),
  prefetch: () => true,
});

export const orderDetail = (id: string): Source<Order> =>
  detailSource(orders, id);

/** After a refusal or a lost reply: the order as it now stands, if the server can be reached. */
export async function checkOrder(
  account: Account,
  id: string,
): Promise<Order | undefined> {
  try {
    await refreshDetail(account, orders, id);
    return await readNow(account, orderDetail(id));
  } catch {
    return undefined;
  }
}

export async function cancelOrder(account: Account, id: string): Promise<void> {
  try {
    await command(account, orders, api.cancelOrder, { params: { id } });
  } catch (error) {
    if ((await checkOrder(account, id))?.status !== 'cancelled') throw error;
  }
}
