import { api, roles } from '@outlet-link/domain';

import { checkAuthor } from '../../http/callers';
import { notFound } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { isProductPhoto, photoPathOf, readPhoto } from './store';
import {
  forgetUnusedUploads,
  maySeeUpload,
  receiveFile,
  storeUpload,
} from './uploads';

export const media: Feature = {
  routes: [
    route(api.uploadPhoto, {
      access: ['outlet'],
      async upload(context) {
        const { request, caller, query, now } = context;
        const bytes = await receiveFile(request);
        checkAuthor(caller, query);
        return { bytes, path: await storeUpload(context, bytes, caller, now) };
      },
      handle: async ({ upload: { path } }) => ({ path }),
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
  upkeep: forgetUnusedUploads,
};
