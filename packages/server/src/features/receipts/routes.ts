import { api, type ReceiptSummary } from '@outlet-link/domain';

import { listDocuments, placesOf, scopeFilters } from '../../http/documents';
import { notFound } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { isSentFromOrTo } from '../deliveries/access';
import { readReceipt, receiptSummaries } from './read';
import { receiveDelivery } from './receive';

const readers = ['outlet', 'dc_manager', 'back_office', 'warehouse'] as const;

export const receipts: Feature = {
  routes: [
    route(api.createReceipt, {
      // A manager receives only the transfers that are sent to their DC.
      access: ['outlet', 'dc_manager'],
      async handle({ db, caller, body, now }) {
        await receiveDelivery(db, caller, body, now);
        return readReceipt(db, body.id);
      },
    }),
    route(api.receipts, {
      access: readers,
      handle: ({ db, caller, query }) =>
        listDocuments<ReceiptSummary>(
          db,
          receiptSummaries,
          {
            ...scopeFilters(caller, 'r'),
            'r.difference_count + r.missing_pallet_count > ?': query.only && 0,
          },
          query,
        ),
    }),
    route(api.receipt, {
      access: readers,
      async handle({ db, caller, params }) {
        const places = await placesOf(db, 'receipts', params.id);
        if (!places || !isSentFromOrTo(caller, places))
          throw notFound('receipt');
        return readReceipt(db, params.id);
      },
    }),
  ],
};
