import {
  api,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
  type Tokens,
} from '@outlet-link/domain';

import { isRefusal, Superseded } from './errors';
import type { Answer, CallOptions, Transport } from './transport';

export interface SignInEvents {
  /** Must store the pair before it resolves: using a pair ends the one before it. */
  keepTokens(tokens: Tokens): Promise<void>;
  onRenewed(): void;
  onRefreshRefused(): void;
  onInactive(): void;
  /** The caller's role and workplace, as the server has them now. */
  onPosting(posting: string): void;
}

/** The requests of one sign-in. Once it is closed, nothing is sent and late replies are dropped. */
export class Client {
  private refreshing?: Promise<void>;
  private closed = false;

  constructor(
    readonly transport: Transport,
    private tokens: Tokens,
    private readonly events: SignInEvents,
  ) {}

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  /** Returns the refresh token, with which the server is told. */
  close(): string {
    this.closed = true;
    return this.tokens.refreshToken;
  }

  async call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: Omit<CallOptions, 'etag'>,
  ): Promise<ReplyOf<E>> {
    const { data } = await this.ask(endpoint, request, options);
    return data as ReplyOf<E>;
  }

  /** As `call`, with the reply's headers. */
  async ask<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: CallOptions,
  ): Promise<Answer<ReplyOf<E>>> {
    const attempt = () =>
      this.whileOpen(() =>
        this.transport.send(endpoint, request, {
          ...options,
          accessToken: this.accessToken,
        }),
      );
    const used = this.tokens;
    const answer = await attempt().catch(async (error: unknown) => {
      if (!isRefusal(error) || error.problem.status !== 401) throw error;
      // A 401 that arrives after someone else's refresh needs no second one.
      if (this.tokens === used) await this.refreshOnce();
      return attempt();
    });
    if (answer.posting) this.events.onPosting(answer.posting);
    return answer;
  }

  private refreshOnce(): Promise<void> {
    this.refreshing ??= this.refresh().finally(() => {
      this.refreshing = undefined;
    });
    return this.refreshing;
  }

  private async refresh(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    try {
      const { data } = await this.whileOpen(() =>
        this.transport.send(api.refresh, { body }),
      );
      const fresh = data as Tokens;
      await this.events.keepTokens(fresh);
      this.tokens = fresh;
      this.events.onRenewed();
    } catch (error) {
      if (!isRefusal(error) || error.problem.status !== 401) throw error;
      this.events.onRefreshRefused();
      throw new Superseded();
    }
  }

  private async whileOpen<Result>(
    send: () => Promise<Result>,
  ): Promise<Result> {
    if (this.closed) throw new Superseded();
    try {
      const result = await send();
      if (!this.closed) return result;
    } catch (error) {
      if (!this.closed) {
        if (isRefusal(error, 'account_inactive')) this.events.onInactive();
        throw error;
      }
    }
    throw new Superseded();
  }
}
