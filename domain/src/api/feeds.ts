import { feedOf, feedQuery } from '../feeds';
import { order } from '../orders';
import { receipt } from '../receipts';
import type { Endpoint } from './endpoint';

export const feedEndpoints = {
  orderFeed: {
    method: 'GET',
    path: '/orders/feed',
    summary:
      'Every order once submitted, and again if cancelled, with its lines',
    query: feedQuery,
    reply: feedOf(order),
  },
  receiptFeed: {
    method: 'GET',
    path: '/receipts/feed',
    summary: 'Every receipt, with its lines and pallets',
    query: feedQuery,
    reply: feedOf(receipt),
  },
} as const satisfies Record<string, Endpoint>;
