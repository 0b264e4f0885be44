import { z } from 'zod';

import {
  deliveriesQuery,
  delivery,
  deliveryMove,
  deliveryPlan,
  deliverySummary,
  labelsQuery,
} from '../deliveries';
import { id, pageOf } from '../fields';
import {
  receipt,
  receiptInput,
  receiptsQuery,
  receiptSummary,
} from '../receipts';
import { byId, type Endpoint } from './endpoint';

export const deliveryEndpoints = {
  planDelivery: {
    method: 'POST',
    path: '/deliveries',
    summary: 'Plan a delivery for an order or a transfer',
    body: deliveryPlan,
    reply: delivery,
  },
  withdrawDelivery: {
    method: 'POST',
    path: '/deliveries/:id/withdraw',
    summary: 'Void a delivery that has not departed',
    params: byId,
    reply: delivery,
  },
  moveDelivery: {
    method: 'POST',
    path: '/deliveries/:id/status',
    summary: 'Mark a delivery departed, delivered or failed',
    params: byId,
    body: deliveryMove,
    reply: delivery,
  },
  deliveries: {
    method: 'GET',
    path: '/deliveries',
    summary: 'Deliveries, newest first',
    query: deliveriesQuery,
    reply: pageOf(deliverySummary),
  },
  currentDeliveries: {
    method: 'GET',
    path: '/deliveries/current',
    summary:
      "In one page: all that an outlet or DC has yet to receive and its last three days' receipts, or a driver's stops for today",
    reply: pageOf(deliverySummary),
  },
  lookUpDelivery: {
    method: 'GET',
    path: '/deliveries/lookup',
    summary: 'The delivery that a delivery or pallet code belongs to',
    // A camera reads any text, and what cannot be a code is simply unknown.
    query: z.object({ code: z.string() }),
    reply: delivery,
  },
  delivery: {
    method: 'GET',
    path: '/deliveries/:id',
    summary: 'A delivery with its lines and pallets',
    params: byId,
    reply: delivery,
  },
  deliveryLabels: {
    method: 'GET',
    path: '/deliveries/:id/labels',
    summary: 'The delivery note and pallet labels',
    params: byId,
    query: labelsQuery,
    produces: 'application/pdf',
  },
  drivers: {
    method: 'GET',
    path: '/drivers',
    summary: "The active drivers of the manager's DC",
    reply: pageOf(z.object({ id, name: z.string() })),
  },
  createReceipt: {
    method: 'POST',
    path: '/receipts',
    summary: 'Receive a delivery',
    body: receiptInput,
    reply: receipt,
  },
  receipts: {
    method: 'GET',
    path: '/receipts',
    summary: 'Receipts, newest first',
    query: receiptsQuery,
    reply: pageOf(receiptSummary),
  },
  receipt: {
    method: 'GET',
    path: '/receipts/:id',
    summary: 'A receipt with its lines and pallets',
    params: byId,
    reply: receipt,
  },
} as const satisfies Record<string, Endpoint>;
