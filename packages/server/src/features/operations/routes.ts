import { api } from '@outlet-link/domain';

import { forgetOldWrites } from '../../http/idempotency';
import { type Feature, route } from '../../http/route';

export const operations: Feature = {
  routes: [
    route(api.health, {
      access: 'public',
      async handle({ db }) {
        await db.query('select 1');
        return { status: 'ok' as const };
      },
    }),
  ],
  upkeep: ({ db, clock }) => forgetOldWrites(db, clock()),
};
