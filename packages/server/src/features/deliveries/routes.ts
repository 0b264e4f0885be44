import { api, roles } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { findDelivery } from './access';
import { lookUpCode } from './codes';
import { driversDeliveries, listDeliveries, outletsDeliveries } from './lists';
import { moveDelivery, withdrawDelivery } from './moves';
import { driversFor, planDelivery } from './plan';
import { readDelivery } from './read';

const planners = ['dc_manager', 'back_office', 'warehouse'] as const;
const everyone = [...roles, 'back_office', 'warehouse'] as const;

export const deliveries: Feature = {
  routes: [
    route(api.planDelivery, {
      access: planners,
      handle: async ({ db, caller, body, now }) =>
        readDelivery(db, await planDelivery(db, caller, body, now)),
    }),
    route(api.withdrawDelivery, {
      access: planners,
      async handle({ db, caller, params, now }) {
        await withdrawDelivery(db, caller, params.id, now);
        return readDelivery(db, params.id);
      },
    }),
    route(api.moveDelivery, {
      access: ['driver', ...planners],
      async handle({ db, caller, params, body, now }) {
        await moveDelivery(db, caller, params.id, body, now);
        return readDelivery(db, params.id);
      },
    }),
    route(api.deliveries, {
      access: everyone,
      handle: ({ db, caller, query }) => listDeliveries(db, caller, query),
    }),
    route(api.currentDeliveries, {
      access: ['outlet', 'driver', 'dc_manager'],
      async handle({ db, caller, now }) {
        const list =
          caller.kind === 'driver' ? driversDeliveries : outletsDeliveries;
        return { items: await list(db, caller, now), next: null };
      },
    }),
    route(api.lookUpDelivery, {
      access: everyone,
      handle: async ({ db, caller, query }) =>
        readDelivery(db, await lookUpCode(db, caller, query.code)),
    }),
    route(api.delivery, {
      access: everyone,
      async handle({ db, caller, params }) {
        await findDelivery(db, caller, params.id);
        return readDelivery(db, params.id);
      },
    }),
    route(api.drivers, {
      access: planners,
      handle: async ({ db, caller }) => ({
        items: await driversFor(db, caller),
        next: null,
      }),
    }),
  ],
};
