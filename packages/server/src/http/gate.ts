import { hash, timingSafeEqual } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { formatCount, headerNames, postingOf } from '@outlet-link/domain';

import { tokenReader } from '../features/sign-in/people';
import type { Services } from '../services';
import type { Access, Caller, System } from './callers';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
    /** The server's clock when the request arrived. */
    arrivedAt: Date;
  }
}

const digest = (secret: string) => hash('sha256', secret, 'buffer');

function keyHolders({ backOfficeKey, warehouseKey }: Services['settings']) {
  const holders: [string | undefined, System][] = [
    [
      backOfficeKey,
      { kind: 'back_office', profileId: null, name: 'Back office' },
    ],
    [
      warehouseKey,
      { kind: 'warehouse', profileId: null, name: 'Warehouse system' },
    ],
  ];
  return holders.flatMap(([key, system]) =>
    key ? [{ keyDigest: digest(key), system }] : [],
  );
}

/** Decides who may call what, before any body is read. */
export async function guardRoutes(
  app: FastifyInstance,
  { db, settings }: Services,
  requestsPerMinute: number,
): Promise<void> {
  const holders = keyHolders(settings);
  const personHolding = tokenReader(db);
  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: request => String(request.caller?.profileId),
  });

  async function identify(authorization = '', now: Date): Promise<Caller> {
    const [, token = ''] = /^bearer +(\S+)$/i.exec(authorization) ?? [];
    const tokenDigest = digest(token);
    const caller =
      holders.find(({ keyDigest }) => timingSafeEqual(keyDigest, tokenDigest))
        ?.system ??
      (token && (await personHolding(token, now)));
    if (!caller) throw new Refusal('unauthenticated', 'Sign in to continue.');
    return caller;
  }

  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) {
      throw new Error(`${method} ${url} does not state who may call it`);
    }
  });

  app.addHook('preParsing', async (request, reply) => {
    const { access = [] } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const caller = await identify(
      request.headers.authorization,
      request.arrivedAt,
    );
    request.caller = caller;
    if (caller.profileId !== null) {
      reply.header(headerNames.posting, postingOf(caller.profile));
      const usage = await countRequest(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new Refusal(
          'too_many_requests',
          `At most ${formatCount(requestsPerMinute)} requests a minute an account.`,
          { retryAfterSeconds: usage.ttlInSeconds },
        );
      }
    }
    if (!access.includes(caller.kind)) {
      throw new Refusal('forbidden', 'This account or key may not do that.');
    }
  });
}
