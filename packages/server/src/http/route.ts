import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { type Endpoint, headerNames, type ReplyOf } from '@outlet-link/domain';

import type { Db } from '../db/database';
import type { Services } from '../services';
import {
  type Access,
  type Caller,
  type CallerKind,
  checkAuthor,
} from './callers';
import { writeOnce } from './idempotency';

type Parsed<E, Part extends string> =
  E extends Record<Part, z.ZodType> ? z.output<E[Part]> : undefined;

export interface Context<
  E extends Endpoint,
  A extends Access = Access,
> extends Services {
  /** In a write, its transaction. Reach the database through this alone. */
  db: Db;
  now: Date;
  caller: A extends readonly (infer Kind extends CallerKind)[]
    ? Caller<Kind>
    : null;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Result<E extends Endpoint> = E extends { produces: string }
  ? unknown
  : ReplyOf<E>;

interface Upload {
  bytes: Uint8Array;
}

interface Definition<
  E extends Endpoint,
  A extends Access,
  U extends Upload,
  Kept,
> {
  access: A;
  /** Reads a body that is not JSON, before the transaction opens. Its bytes stand for the body. */
  upload?(context: Context<E, A>): Promise<U>;
  /** A write may be run and rolled back, so it must change nothing outside the database. */
  handle(context: Context<E, A> & { upload: U }): Promise<Result<E>>;
  /** The outlet, if a write that succeeds touches no other's documents. Under load it then shares a commit. */
  confinedTo?(context: Context<E, A>): string;
  /**
   * A write runs in one transaction with its Idempotency-Key, and by default its
   * whole reply is kept for replays. `keep` and `restore` keep less. With 'never'
   * nothing is kept, as a reply with a secret needs, and no transaction is opened.
   */
  replay?:
    | 'never'
    | {
        keep(reply: Result<E>): Kept;
        restore(kept: Kept, context: Context<E, A>): Promise<Result<E>>;
      };
}

export interface Route {
  endpoint: Endpoint;
  access: Access;
  answer(
    services: Services,
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown>;
}

export interface Feature {
  routes: Route[];
  /** Housekeeping, run hourly by every process. */
  upkeep?(services: Services): Promise<void>;
}

export function route<
  E extends Endpoint,
  const A extends Access,
  U extends Upload = never,
  Kept = never,
>(endpoint: E, definition: Definition<E, A, U, Kept>): Route {
  const { access, upload: receive, handle, replay } = definition;
  const answer: Route['answer'] = async (services, request, reply) => {
    const { caller, params, query, body, arrivedAt: now, log } = request;
    const { db, settings, clock } = services;
    const context = {
      db,
      settings,
      clock,
      log,
      now,
      caller,
      params,
      query,
      body,
      request,
      reply,
    } as Context<E, A>;
    const upload = (receive && (await receive(context))) as U;
    if (endpoint.method === 'GET' || replay === 'never' || !caller) {
      return handle({ ...context, upload });
    }

    const perform = (tx: Db) => {
      checkAuthor(caller, body ?? query);
      return handle({ ...context, db: tx, upload });
    };
    const key = request.headers[headerNames.idempotencyKey];
    const confinedTo = definition.confinedTo?.(context);
    if (!key) return db.transaction(perform, { confinedTo });
    const write = {
      owner: caller.profileId ?? caller.kind,
      key: String(key),
      target: `${request.method} ${request.url}`,
      body: receive ? upload.bytes : request.bodyText,
      at: now,
      confinedTo,
    };
    return writeOnce(db, write, {
      perform,
      keep: result => (replay ? replay.keep(result) : result),
      restore: async kept =>
        replay ? replay.restore(kept as Kept, context) : (kept as Result<E>),
    });
  };
  return { endpoint, access, answer };
}
