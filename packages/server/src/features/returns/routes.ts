import { api, type Return, roles } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { type Feature, route } from '../../http/route';
import { findReturn, listReturns, readReturn } from './read';
import { createReturns, moveReturn } from './write';

const readers = [...roles, 'back_office'] as const;

async function pageOfReturns(db: Db, ids: string[]) {
  const items: Return[] = [];
  for (const id of ids) items.push(await readReturn(db, id));
  return { items, next: null };
}

export const returns: Feature = {
  routes: [
    route(api.createReturn, {
      access: ['outlet'],
      handle: async ({ db, caller, body, now }) =>
        pageOfReturns(db, await createReturns(db, caller, body, now)),
    }),
    route(api.moveReturn, {
      access: ['dc_manager', 'driver'],
      async handle({ db, caller, params, body, now }) {
        await moveReturn(db, caller, params.id, body, now);
        return readReturn(db, params.id);
      },
    }),
    route(api.returns, {
      access: readers,
      handle: ({ db, caller, query, now }) =>
        listReturns(db, caller, query, now),
    }),
    route(api.return, {
      access: readers,
      async handle({ db, caller, params }) {
        await findReturn(db, caller, params.id);
        return readReturn(db, params.id);
      },
    }),
  ],
};
