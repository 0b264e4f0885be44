import { api } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { dashboardOf } from './figures';

export const dashboard: Feature = {
  routes: [
    route(api.dashboard, {
      access: ['dc_manager'],
      handle: ({ db, caller, now }) => dashboardOf(db, caller, now),
    }),
  ],
};
