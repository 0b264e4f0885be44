import { z } from 'zod';

import { id } from '../fields';

/** One HTTP route, as the server declares it and its clients call it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is not JSON. */
  consumes?: string;
  /** The JSON of a 200. With neither this nor `produces`, the reply is a 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
}

type Part<E, Name extends string> =
  E extends Record<Name, z.ZodType>
    ? Record<Name, z.input<E[Name]>>
    : Partial<Record<Name, undefined>>;

export type RequestOf<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'body'> &
  Partial<Part<E, 'query'>>;

export type ReplyOf<E extends Endpoint> = E extends { produces: string }
  ? Uint8Array
  : E extends { reply: z.ZodType }
    ? z.output<E['reply']>
    : void;

export const byId = z.object({ id });

export const headerNames = {
  idempotencyKey: 'idempotency-key',
  /** On every reply, 304s and errors too: the server's clock, as an ISO instant. */
  serverTime: 'server-time',
  /** On every reply to a signed-in person: `postingOf` their profile as it is now. */
  posting: 'posting',
} as const;

/** The path and query string of a request. */
export function urlOf(
  endpoint: Endpoint,
  { params, query }: { params?: unknown; query?: unknown } = {},
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${path}?${search}` : path;
}
