import { z } from 'zod';

import { category, productsPage, productsQuery } from '../catalogue';
import { orderChannel } from '../chain';
import { draftEdit, editedDraft, submission } from '../drafts';
import { pageOf, version } from '../fields';
import {
  incomingOrdersQuery,
  order,
  ordersQuery,
  orderSummary,
  usualItem,
} from '../orders';
import { schedule } from '../schedule';
import { orderStatus } from '../status';
import { byId, type Endpoint } from './endpoint';

export const orderingEndpoints = {
  categories: {
    method: 'GET',
    path: '/catalogue/categories',
    summary: 'Every category and sub-category',
    reply: pageOf(category),
  },
  products: {
    method: 'GET',
    path: '/catalogue/products',
    summary:
      'Products, inactive ones too: all, or those changed since a version',
    query: productsQuery,
    reply: productsPage,
  },
  schedule: {
    method: 'GET',
    path: '/schedule',
    summary: "The server's clock and each line's coming delivery windows",
    reply: schedule,
  },
  usualItems: {
    method: 'GET',
    path: '/usual-items',
    summary: 'What the outlet ordered in the last eight weeks',
    reply: pageOf(usualItem),
  },
  drafts: {
    method: 'GET',
    path: '/drafts',
    summary: "The outlet's drafts, with their lines",
    reply: pageOf(order),
  },
  editDraft: {
    method: 'PATCH',
    path: '/drafts/:channel',
    summary:
      "Set or remove lines in the outlet's draft, starting one if need be",
    params: z.object({ channel: orderChannel }),
    body: draftEdit,
    reply: editedDraft,
  },
  submitOrder: {
    method: 'POST',
    path: '/orders/:id/submit',
    summary: 'Submit a draft for the window that was reviewed',
    params: byId,
    body: submission,
    reply: order,
  },
  discardDraft: {
    method: 'POST',
    path: '/orders/:id/discard',
    summary: 'Discard a draft at the version that was reviewed',
    params: byId,
    body: z.object({ version }),
    reply: order,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel a submitted order before its cut-off',
    params: byId,
    reply: order,
  },
  moveOrder: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Move a submitted order forward',
    params: byId,
    body: z.object({ status: orderStatus }),
    reply: order,
  },
  acceptDueOrders: {
    method: 'POST',
    path: '/orders/accept-due',
    summary: "Accept the DC's submitted orders whose cut-off has passed",
    reply: z.object({ accepted: z.int() }),
  },
  orders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first',
    query: ordersQuery,
    reply: pageOf(orderSummary),
  },
  incomingOrders: {
    method: 'GET',
    path: '/orders/incoming',
    summary:
      "The open orders of the manager's DC at one stage, by window and line",
    query: incomingOrdersQuery,
    reply: pageOf(orderSummary),
  },
  order: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its lines, events and deliveries',
    params: byId,
    reply: order,
  },
} as const satisfies Record<string, Endpoint>;
