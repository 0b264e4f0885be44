import { api, postingOf, type Profile, type Tokens } from '@outlet-link/domain';

import { Client } from '@/api/client';
import type { Transport } from '@/api/transport';
import { session } from '@/state/session';
import type { AppStore } from '@/state/store';
import { sync } from '@/state/sync';

import type { Account } from './account';
import { type AccountParts, openAccount } from './openAccount';
import { Poller } from './poller';
import type { Source } from './source';
import type { StoredSignIn } from './storedSignIn';

export interface SignInParts extends Omit<
  AccountParts,
  'client' | 'inContact' | 'onStatus' | 'onProgress'
> {
  store: AppStore;
  transport: Transport;
  storedSignIn: StoredSignIn;
  standingSources(profile: Profile): readonly Source<unknown>[];
  onRefreshRefused(): void;
}

/** One person's sign-in. It follows them when the back office changes their role, place or active flag. */
export class SignIn {
  account!: Account;
  poller!: Poller;
  private readonly client: Client;
  private profileEtag: string | null = null;
  private polling = false;

  constructor(
    private profile: Profile,
    tokens: Tokens,
    private readonly parts: SignInParts,
  ) {
    this.client = new Client(parts.transport, tokens, {
      keepTokens: fresh => parts.storedSignIn.keepTokens(profile.id, fresh),
      onRenewed: () => parts.store.dispatch(session.actions.tokensRenewed()),
      onRefreshRefused: parts.onRefreshRefused,
      onInactive: () => {
        this.profileEtag = null;
        if (this.profile.active)
          void this.adopt({ ...this.profile, active: false });
      },
      onPosting: posting => {
        if (posting !== postingOf(this.profile)) void this.poller.poll();
      },
    });
    this.takeUpPosting();
  }

  /** Polls run only while the app is in front. The sender runs regardless. */
  setPolling(polling: boolean): void {
    this.polling = polling;
    if (polling) this.poller.start();
    else this.poller.stop();
    this.account.outbox.sender.wake();
  }

  /** Returns the refresh token, with which the server is told. */
  end(): string {
    this.leavePosting();
    return this.client.close();
  }

  private takeUpPosting(): void {
    const { parts, profile, client } = this;
    this.account = openAccount(profile, {
      ...parts,
      client,
      inContact: () => parts.store.getState().sync.inContact,
      onStatus: status =>
        parts.store.dispatch(sync.actions.senderChanged(status)),
      onProgress: () => this.poller.soon(),
    });
    this.poller = new Poller(this.account, parts.standingSources(profile), () =>
      this.checkProfile(),
    );
  }

  private leavePosting(): void {
    this.poller.stop();
    this.account.outbox.sender.stop();
  }

  private async checkProfile(): Promise<void> {
    const { data, etag } = await this.client.ask(
      api.me,
      {},
      { etag: this.profileEtag },
    );
    this.profileEtag = etag;
    if (data) await this.adopt(data);
  }

  private async adopt(profile: Profile): Promise<void> {
    const moved = postingOf(profile) !== postingOf(this.profile);
    this.profile = profile;
    if (moved) {
      this.leavePosting();
      this.takeUpPosting();
      this.setPolling(this.polling);
    }
    this.parts.store.dispatch(session.actions.profileKnown(profile));
    await this.parts.storedSignIn.keepProfile(profile).catch(() => {
      // Asking afresh next time stores it then.
      this.profileEtag = null;
    });
  }
}
