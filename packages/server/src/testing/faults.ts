import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Endpoint, ProblemCode } from '@outlet-link/domain';

import { sendProblem } from '../http/problems';
import { Refusal } from '../http/refusal';

const injectedCodes = {
  401: 'unauthenticated',
  409: 'invalid_status',
  413: 'too_large',
  422: 'invalid_request',
  429: 'too_many_requests',
  500: 'internal_error',
  503: 'unavailable',
} as const satisfies Record<number, ProblemCode>;

export type Fault =
  /** The socket stays silent until the fault is cleared, and the app never sees the request. */
  | 'timeout'
  | 'drop-request'
  /** The app commits, and the connection is then cut. */
  | 'drop-reply'
  /** These two wait until the fault is cleared, then carry on. */
  | 'hold-request'
  | 'hold-reply'
  /** A problem body, in place of the app. */
  | {
      status: keyof typeof injectedCodes;
      detail?: string;
      retryAfterSeconds?: number;
    }
  /** A Wi-Fi login page with this status. */
  | { loginPage: 200 | 302 | 401 | 403 };

export interface FaultOptions {
  /** By default, any request. */
  on?: Endpoint;
  /** Sees the headers and the parsed JSON body. */
  when?(request: FastifyRequest): boolean;
  /** By default once; Infinity lasts until cleared. */
  times?: number;
}

export interface InjectedFault {
  readonly hits: number;
  /** Resolves at the first hit: for a fault of the reply, after the commit. */
  reached: Promise<void>;
  clear(): void;
}

export interface Faults {
  inject(fault: Fault, options?: FaultOptions): InjectedFault;
  clear(): void;
}

function signal() {
  let fire = () => {};
  const fired = new Promise<void>(resolve => (fire = resolve));
  return { fire, fired };
}

const loginPagePath = '/wifi-login';

function sendLoginPage(reply: FastifyReply, status: number) {
  reply.hijack();
  reply.raw.writeHead(status, {
    'content-type': 'text/html',
    ...(status === 302 && { location: loginPagePath }),
  });
  reply.raw.end('<!doctype html><title>Guest Wi-Fi</title><h1>Log in</h1>');
}

export function injectFaults(app: FastifyInstance): Faults {
  const arm = (fault: Fault, options: FaultOptions) => ({
    ...{ fault, times: 1, hits: 0, ...options },
    reached: signal(),
    cleared: signal(),
  });
  type Armed = ReturnType<typeof arm>;
  const armed = new Set<Armed>();
  const awaitingReply = new WeakMap<FastifyRequest, Armed>();

  const applies = (request: FastifyRequest, { on, when, hits, times }: Armed) =>
    hits < times &&
    (!on ||
      (on.method === request.method && on.path === request.routeOptions.url)) &&
    (when?.(request) ?? true);

  app.addHook('preValidation', async (request, reply) => {
    if (request.url === loginPagePath) return sendLoginPage(reply, 200);
    const hit = [...armed].find(each => applies(request, each));
    if (!hit) return;
    hit.hits++;
    const { fault } = hit;
    if (fault === 'drop-reply' || fault === 'hold-reply') {
      awaitingReply.set(request, hit);
      return;
    }
    hit.reached.fire();
    if (fault === 'timeout' || fault === 'hold-request') {
      await hit.cleared.fired;
    }
    if (fault === 'hold-request') return;
    if (typeof fault === 'string') {
      reply.hijack();
      request.socket.destroy();
    } else if ('loginPage' in fault) {
      sendLoginPage(reply, fault.loginPage);
    } else {
      const { status, detail = `Injected ${status}`, ...extras } = fault;
      const refusal = new Refusal(injectedCodes[status], detail, extras);
      sendProblem(refusal, request, reply);
      await reply;
    }
  });

  app.addHook('onSend', async request => {
    const hit = awaitingReply.get(request);
    hit?.reached.fire();
    if (hit?.fault === 'hold-reply') await hit.cleared.fired;
    else if (hit) request.socket.destroy();
  });

  function disarm(each: Armed) {
    armed.delete(each);
    each.cleared.fire();
  }
  return {
    inject(fault, options = {}) {
      const each = arm(fault, options);
      armed.add(each);
      return {
        get hits() {
          return each.hits;
        },
        reached: each.reached.fired,
        clear: () => disarm(each),
      };
    },
    clear: () => armed.forEach(disarm),
  };
}
