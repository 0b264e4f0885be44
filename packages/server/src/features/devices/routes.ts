import { api, roles } from '@outlet-link/domain';

import { type Feature, route } from '../../http/route';

export const devices: Feature = {
  routes: [
    route(api.registerDevice, {
      access: roles,
      async handle({ db, caller: { signInId, profileId }, body }) {
        // Whoever had this phone before may have signed out while it was offline.
        await db.query(
          'delete from device_tokens where endpoint = $1 and platform = $2 and sign_in_id <> $3',
          [body.endpoint, body.platform, signInId],
        );
        // Read from sign_ins, so that a sign-out at this moment leaves no registration behind.
        await db.query(
          `insert into device_tokens (sign_in_id, profile_id, platform, endpoint)
           select id, profile_id, $2, $3 from sign_ins where id = $1 for key share
           on conflict (sign_in_id) do update set platform = $2, endpoint = $3`,
          [signInId, body.platform, body.endpoint],
        );
        return { ...body, profileId };
      },
    }),
  ],
};
