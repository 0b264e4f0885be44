import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Metro puts a hash of the content in the name of each bundle and asset. */
const hashedName = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the browser build under /app/. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false });
  app.get('/', open, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    // A path with no extension is a screen, which the app itself finds.
    return reply.sendFile(
      extname(path) ? path : 'index.html',
      hashedName.test(path) ? { maxAge: '1y', immutable: true } : {},
    );
  });
}
