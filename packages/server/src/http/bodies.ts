import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import { formatCount, limits } from '@outlet-link/domain';

import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** A JSON body as it arrived. */
    bodyText: string;
  }
}

/** A schema checks every item before the list's length, which is slow for a huge list. */
function overlongList(body: unknown) {
  const tooMany = Object.entries(body ?? {}).find(
    ([, value]) =>
      Array.isArray(value) && value.length > 2 * limits.linesPerDocument,
  );
  return tooMany
    ? new Refusal(
        'invalid_request',
        `At most ${formatCount(limits.linesPerDocument)} lines a document and ${limits.palletsPerDelivery} pallets a delivery`,
      )
    : null;
}

/** JSON is parsed. Any other body is left unread, for its route's `upload`. */
export async function acceptBodies(app: FastifyInstance): Promise<void> {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('bodyText', '');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name this type on a POST that has no body.
      if (text === '') return done(null);
      request.bodyText = text;
      void parseJson(request, text, (error, body: unknown) =>
        done(
          error ?? (typeof body === 'object' ? overlongList(body) : null),
          body,
        ),
      );
    },
  );
  app.addContentTypeParser('*', (request, _payload, done) =>
    done(
      request.routeOptions.schema?.consumes ||
        !request.routeOptions.schema?.body
        ? null
        : new Refusal(
            'unsupported_media',
            'Send JSON, with Content-Type: application/json.',
          ),
    ),
  );
  await app.register(multipart, { limits: { fileSize: limits.photoBytes } });
}
