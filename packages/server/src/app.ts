import { randomUUID } from 'node:crypto';

import compress from '@fastify/compress';
import etag from '@fastify/etag';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';

import { headerNames, limits } from '@outlet-link/domain';

import { features } from './features';
import { acceptBodies } from './http/bodies';
import { addRoute, checkInput } from './http/endpoints';
import { guardRoutes } from './http/gate';
import { toJson } from './http/json';
import { describeRoutes } from './http/openApi';
import { sendProblem } from './http/problems';
import { notFound } from './http/refusal';
import { securityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';
import { minute } from './time';

export interface AppOptions {
  /** The folder of the browser build. */
  webDir?: string;
  /** Checks every reply against its schema, which tests want and production cannot afford. */
  checkReplies?: boolean;
  requestsPerMinute?: number;
  /** Where log lines go, if not to standard output. */
  logStream?: { write(line: string): void };
}

/** One line a request, with neither headers nor query string nor body. */
function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        path: request.url.split('?')[0],
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        caller: request.caller?.profileId ?? request.caller?.kind,
        address: request.ip,
      },
      'request',
    );
    done();
  });
}

export async function buildApp(
  base: Omit<Services, 'log'>,
  options: AppOptions = {},
): Promise<{ app: FastifyInstance; services: Services }> {
  const { settings, clock } = base;
  function greet(
    request: FastifyRequest,
    reply: FastifyReply,
    done: () => void,
  ) {
    request.arrivedAt = clock();
    reply.header(headerNames.serverTime, request.arrivedAt.toISOString());
    reply.header('cache-control', 'no-store');
    reply.headers(securityHeaders);
    done();
  }
  const app = Fastify({
    logger: { level: settings.logLevel, stream: options.logStream },
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID().slice(0, 13),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: 2 * 1024 * 1024,
    requestTimeout: 10 * minute,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      greet(request, reply, () => sendProblem(error, request, reply)),
  });
  const services = { ...base, log: app.log };

  app.setValidatorCompiler(checkInput);
  app.setSerializerCompiler(() => toJson);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(notFound('address'), request, reply),
  );
  app.decorateRequest('arrivedAt');
  app.addHook('onRequest', greet);
  logRequests(app);

  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await acceptBodies(app);
  await guardRoutes(
    app,
    services,
    options.requestsPerMinute ?? limits.requestsPerMinute,
  );
  await describeRoutes(app);

  const addRoutes = (scope: FastifyInstance, reads: boolean) =>
    features
      .flatMap(feature => feature.routes)
      .filter(({ endpoint }) => (endpoint.method === 'GET') === reads)
      .forEach(route =>
        addRoute(scope, services, route, options.checkReplies ?? false),
      );
  addRoutes(app, false);
  await app.register(async scope => {
    await scope.register(etag, { weak: true });
    addRoutes(scope, true);
  });
  if (options.webDir) await serveWebApp(app, options.webDir);

  return { app, services };
}
