import { api } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { listTransfers, readTransfer } from './read';

const access = ['outlet', 'dc_manager', 'back_office', 'warehouse'] as const;

export const transfers: Feature = {
  routes: [
    route(api.transfers, {
      access,
      handle: ({ db, caller, query }) => listTransfers(db, caller, query),
    }),
    route(api.transfer, {
      access,
      handle: ({ db, caller, params }) => readTransfer(db, caller, params.id),
    }),
  ],
};
