import { api, roles } from '@outlet-link/domain';

import { notFound } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { isProductPhoto, photoPathOf, readPhoto, savePhoto } from './store';
import { maySeeUpload, receiveFile, recordUpload } from './uploads';

export const media: Feature = {
  routes: [
    route(api.uploadPhoto, {
      access: ['outlet'],
      async upload({ request, settings, caller }) {
        const bytes = await receiveFile(request);
        return {
          bytes,
          path: await savePhoto(settings.photoDir, bytes, caller),
        };
      },
      async handle({ db, caller, upload: { path }, now }) {
        await recordUpload(db, path, caller.locationId, now);
        return { path };
      },
    }),
    route(api.photo, {
      access: [...roles, 'back_office'],
      async handle({ db, caller, params: { name }, query, settings, reply }) {
        const isForAll = isProductPhoto(name);
        const photo =
          (isForAll || (await maySeeUpload(db, caller, photoPathOf(name)))) &&
          (await readPhoto(settings.photoDir, name, query.size));
        if (!photo) throw notFound('photo');
        reply
          .type(photo.type)
          .header('cache-control', 'private, max-age=31536000, immutable');
        // The next person to sign in on this browser must not get it from the cache.
        if (!isForAll) reply.header('vary', 'authorization');
        return photo.bytes;
      },
    }),
  ],
};
