import {
  type Endpoint,
  type Problem,
  problem,
  type ReplyOf,
  type RequestOf,
  urlOf,
} from '@outlet-link/domain';

import { findServer } from './findServer';

/** The server's refusal. */
export class Refused extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

type Request<E extends Endpoint> = RequestOf<E> & { file?: Buffer };

export interface Client {
  /** For an endpoint that answers JSON or nothing. */
  call<E extends Endpoint>(to: E, request: Request<E>): Promise<ReplyOf<E>>;
  /** The reply's bytes as they arrive. */
  stream<E extends Endpoint>(
    to: E,
    request: Request<E>,
  ): AsyncGenerator<Uint8Array>;
}

function causeOf(error: unknown) {
  const { cause = error } = error as Error;
  const { message, code } = cause as NodeJS.ErrnoException;
  return message || code;
}

export function connect(): Client {
  const { url, key, keySource } = findServer(process.env);
  const stranger = (status: number) =>
    new Error(
      `${url} did not answer as an Outlet Link server does (status ${status}). Check SERVER_URL`,
    );

  async function send<E extends Endpoint>(
    to: E,
    request: Request<E>,
  ): Promise<Response> {
    const { file, body } = request as { file?: Buffer; body?: unknown };
    const type = to.consumes ?? (to.body && 'application/json');
    const response = await fetch(url + urlOf(to, request), {
      method: to.method,
      headers: {
        authorization: `Bearer ${key}`,
        ...(type && { 'content-type': type }),
      },
      body: file ?? JSON.stringify(body),
      redirect: 'manual',
    }).catch(error => {
      throw new Error(
        `Cannot reach the server at ${url} (${causeOf(error)}). Start it with \`outlet-link serve\`, or set SERVER_URL`,
      );
    });
    const replyType = response.headers.get('content-type') ?? '';
    const expected = to.produces ?? (to.reply ? 'application/json' : '');
    if (response.ok && replyType.startsWith(expected)) return response;

    const refusal = problem.safeParse(await response.json().catch(() => {}));
    if (!refusal.success) throw stranger(response.status);
    if (response.status === 401) {
      throw new Error(
        `The server at ${url} does not accept the back-office key from ${keySource}`,
      );
    }
    throw new Refused(refusal.data);
  }

  return {
    async call(to, request) {
      const response = await send(to, request);
      return (to.reply && (await response.json())) as ReplyOf<typeof to>;
    },
    async *stream(to, request) {
      const { body } = await send(to, request);
      try {
        yield* body ?? [];
      } catch (error) {
        throw new Error(
          `The server at ${url} stopped answering partway (${causeOf(error)})`,
          { cause: error },
        );
      }
    },
  };
}
