import { api } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { rereadOrder } from '../orders/read';
import { readReceipt } from '../receipts/read';
import { readFeed } from './feed';

const access = ['back_office', 'warehouse'] as const;

export const feeds: Feature = {
  routes: [
    route(api.orderFeed, {
      access,
      handle: ({ db, query }) =>
        readFeed(db, 'order', query, async id => {
          const order = await rereadOrder(db, id);
          // A discarded draft is cancelled too, but the warehouse never had it.
          return order.submittedAt === null ? undefined : order;
        }),
    }),
    route(api.receiptFeed, {
      access,
      handle: ({ db, query }) =>
        readFeed(db, 'receipt', query, id => readReceipt(db, id)),
    }),
  ],
};
