import {
  type Endpoint,
  headerNames,
  type Problem,
  type ReplyOf,
  type RequestOf,
  urlOf,
} from '@outlet-link/domain';

export type TestRequest<E extends Endpoint> = RequestOf<E> & {
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string>;
  /** A body that is not JSON. */
  upload?: RequestInit['body'];
};

export interface TestReply<E extends Endpoint> {
  status: number;
  headers: Headers;
  /** The reply or the problem. */
  body: ReplyOf<E> & Problem;
  bytes: Buffer;
}

export interface TestClient {
  /** Gives the reply, whatever its status. */
  send<E extends Endpoint>(
    endpoint: E,
    request?: TestRequest<E>,
  ): Promise<TestReply<E>>;
  /** Gives the body, and throws unless the request succeeded. */
  call<E extends Endpoint>(
    endpoint: E,
    request?: TestRequest<E>,
  ): Promise<ReplyOf<E>>;
}

export function createClient(
  url: string,
  tokenOf: () => Promise<string | undefined> | string | undefined,
): TestClient {
  const send: TestClient['send'] = async (endpoint, request) => {
    const { body, key, headers, upload } = request ?? {};
    const token = await tokenOf();
    const response = await fetch(url + urlOf(endpoint, request), {
      method: endpoint.method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { [headerNames.idempotencyKey]: key }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: upload ?? JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = /[/+]json/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && bytes.length ? JSON.parse(bytes.toString()) : undefined,
      bytes,
    };
  };
  return {
    send,
    async call(endpoint, request) {
      const { status, body, bytes } = await send(endpoint, request);
      if (status < 300) return body;
      throw new Error(
        `${endpoint.method} ${endpoint.path} answered ${status}: ${bytes}`,
      );
    },
  };
}
