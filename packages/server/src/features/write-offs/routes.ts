import { api, type WriteOffSummary } from '@outlet-link/domain';

import { isInScope } from '../../http/callers';
import { listDocuments, placesOf, scopeFilters } from '../../http/documents';
import { notFound } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { createWriteOff, readWriteOff, writeOffSummaries } from './writeOffs';

const readers = ['outlet', 'dc_manager', 'back_office'] as const;

export const writeOffs: Feature = {
  routes: [
    route(api.createWriteOff, {
      access: ['outlet'],
      async handle({ db, caller, body, now }) {
        await createWriteOff(db, caller, body, now);
        return readWriteOff(db, body.id);
      },
    }),
    route(api.writeOffs, {
      access: readers,
      handle: ({ db, caller, query }) =>
        listDocuments<WriteOffSummary>(
          db,
          writeOffSummaries,
          scopeFilters(caller, 'w'),
          query,
        ),
    }),
    route(api.writeOff, {
      access: readers,
      async handle({ db, caller, params }) {
        const places = await placesOf(db, 'write_offs', params.id);
        if (!places || !isInScope(caller, places)) throw notFound('write-off');
        return readWriteOff(db, params.id);
      },
    }),
  ],
};
