import {
  type Endpoint,
  headerNames,
  problem,
  type ReplyOf,
  type RequestOf,
  urlOf,
} from '@outlet-link/domain';

import { NoAnswer, Refusal } from './errors';

const defaultTimeoutMs = 15_000;
const longestRetryAfterMs = 15 * 60_000;

export interface CallOptions {
  accessToken?: string;
  idempotencyKey?: string;
  /** Of the copy that the caller holds. If it is still good, the answer has no `data`. */
  etag?: string | null;
  form?: FormData;
  /** For large bodies: how many times the usual time-out to allow. */
  patience?: number;
}

export interface Answer<Data> {
  data?: Data;
  etag: string | null;
  posting: string | null;
}

export interface TransportSettings {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  timeoutMs?: number;
  /** Any reply from our server, with its clock. */
  onContact(serverTime: number): void;
  onSilence(): void;
}

function retryAfterMs({ headers }: Response): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const wait = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.get('date') ?? '');
  return wait > 0 ? Math.min(wait, longestRetryAfterMs) : undefined;
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** When the signal goes during a body, Expo's fetch on Android resolves with the part that came. */
const cutShort = (): NoAnswer =>
  new NoAnswer('unreachable', 'A reply was cut short');

/** Sorts a reply that is not a success into a refusal or a reason to try again. */
function failureOf(response: Response, text: string): Refusal | NoAnswer {
  const { status } = response;
  const label = `HTTP ${status}`;
  if (status >= 500) {
    return new NoAnswer('server_error', label, retryAfterMs(response));
  }
  if (status === 408 || status === 429) {
    return new NoAnswer('busy', label, retryAfterMs(response));
  }
  const refusal = problem.safeParse(jsonIn(text));
  if (status >= 400 && refusal.success) return new Refusal(refusal.data);
  // A proxy's size limit will stop this request every time, but not the others.
  const silence = status === 413 ? 'server_error' : 'unreachable';
  return new NoAnswer(silence, `${label}, not from our server`);
}

/** One request and its checked reply. It knows nothing of sign-ins and never retries. */
export class Transport {
  constructor(private readonly settings: TransportSettings) {}

  addressOf(path: string): string {
    return this.settings.serverUrl + path;
  }

  async send<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: CallOptions = {},
  ): Promise<Answer<ReplyOf<E>>> {
    try {
      return await this.exchange(endpoint, request, options);
    } catch (error) {
      if (error instanceof NoAnswer && error.silence === 'unreachable') {
        this.settings.onSilence();
      }
      throw error;
    }
  }

  private async exchange<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: CallOptions,
  ): Promise<Answer<ReplyOf<E>>> {
    const { response, ours, content } = await this.fetchWhole(
      endpoint,
      request,
      options,
    );
    const answer = {
      etag: response.headers.get('etag'),
      posting: response.headers.get(headerNames.posting),
    };
    const text = typeof content === 'string' ? content : '';
    if (ours && response.status === 304 && options.etag) return answer;
    if (!ours || !response.ok) throw failureOf(response, text);
    if (endpoint.produces) {
      const promised = Number(response.headers.get('content-length'));
      if (content.length < promised) throw cutShort();
      return { ...answer, data: content as ReplyOf<E> };
    }
    if (!endpoint.reply) return answer;
    const json = jsonIn(text);
    if (json === undefined) throw cutShort();
    const reply = endpoint.reply.safeParse(json);
    if (reply.success) return { ...answer, data: reply.data as ReplyOf<E> };
    throw new NoAnswer('server_error', 'A reply of the wrong shape');
  }

  /** The time-out covers the body too: a connection can go silent halfway through it. */
  private async fetchWhole(
    endpoint: Endpoint,
    request: { params?: unknown; query?: unknown; body?: unknown },
    { accessToken, idempotencyKey, etag, form, patience = 1 }: CallOptions,
  ) {
    const { fetch, timeoutMs = defaultTimeoutMs, onContact } = this.settings;
    const headers: Record<string, string> = {};
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (idempotencyKey) headers[headerNames.idempotencyKey] = idempotencyKey;
    if (etag) headers['if-none-match'] = etag;
    if (request.body) headers['content-type'] = 'application/json';

    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs * patience);
    try {
      const response = await fetch(this.addressOf(urlOf(endpoint, request)), {
        method: endpoint.method,
        headers,
        body: form ?? JSON.stringify(request.body),
        signal: timeout.signal,
      });
      const serverTime = Date.parse(
        response.headers.get(headerNames.serverTime) ?? '',
      );
      const ours = !Number.isNaN(serverTime);
      if (ours) onContact(serverTime);
      const content =
        endpoint.produces && response.ok
          ? new Uint8Array(await response.arrayBuffer())
          : await response.text();
      return { response, ours, content };
    } catch {
      const cause = timeout.signal.aborted ? 'Timed out' : 'No connection';
      throw new NoAnswer('unreachable', cause);
    } finally {
      clearTimeout(timer);
    }
  }
}
