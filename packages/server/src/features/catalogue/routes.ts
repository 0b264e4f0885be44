import { api, type Category, roles } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { productChanges } from './sync';

const readers = [...roles, 'back_office'] as const;

export const catalogue: Feature = {
  routes: [
    route(api.categories, {
      access: readers,
      handle: async ({ db }) => ({
        items: await db.query<Category>(
          'select id, parent_id, dc_line, name, sort from categories order by sort, name, id',
        ),
        next: null,
      }),
    }),
    route(api.products, {
      access: readers,
      handle: ({ db, query }) => productChanges(db, query),
    }),
  ],
};
