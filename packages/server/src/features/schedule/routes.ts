import { createHash } from 'node:crypto';

import { api, roles } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';
import { supplyOf } from './supply';
import { comingWindows, offsetsOf } from './windows';

export const schedule: Feature = {
  routes: [
    route(api.schedule, {
      access: roles,
      async handle({ db, now, caller, reply }) {
        const supplies = await supplyOf(db, caller.locationId);
        const lasting = {
          offsets: offsetsOf(caller.profile.location.timeZone, now),
          lines: supplies.map(({ channel, dcId, dcName, rule }) => ({
            dcLine: channel,
            dcId,
            dcName,
            dcOffsets: offsetsOf(rule.timeZone, now),
            windows: comingWindows(rule, now),
          })),
        };
        const tag = createHash('sha1').update(JSON.stringify(lasting));
        reply.header('etag', `W/"${tag.digest('base64')}"`);
        return { serverTime: now.toISOString(), ...lasting };
      },
    }),
  ],
};
