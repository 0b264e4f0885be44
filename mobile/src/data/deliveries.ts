import {
  api,
  type Delivery,
  type DeliverySummary,
  deliverySummary,
} from '@outlet-link/domain';

import { detailSource, type DocumentKind } from './core/documents';
import { listSource } from './core/lists';
import type { Source } from './core/source';

export const deliveries: DocumentKind<DeliverySummary, Delivery> = {
  name: 'delivery',
  summary: deliverySummary,
  detail: api.delivery,
};

/** What an outlet expects or has just received, or a driver's stops. Lines and pallets come with it. */
export const currentDeliveries = listSource(deliveries, api.currentDeliveries, {
  holds: delivery => !delivery.voided,
  prefetch: () => true,
});

export const deliveryDetail = (id: string): Source<Delivery> =>
  detailSource(deliveries, id);
