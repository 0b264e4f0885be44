import {
  api,
  type Credentials,
  type Profile,
  type ReplyOf,
  type Tokens,
} from '@outlet-link/domain';

import { Transport, type TransportSettings } from '@/api/transport';
import type { Database, SqlDriver } from '@/db/database';
import { openDatabase } from '@/db/open';
import type { PhotoForm } from '@/outbox/sender';
import type { SecureStore } from '@/platform/secureStore.types';
import { session } from '@/state/session';
import { type AppStore, createStore } from '@/state/store';
import { sync } from '@/state/sync';

import { Clock } from './core/clock';
import { SignIn } from './core/signIn';
import { SignOuts } from './core/signOuts';
import { StoredSignIn } from './core/storedSignIn';
import { standingSources } from './standingSources';
import { writeKinds } from './writeKinds';

/** All that the app's data layer needs of a device. */
export interface Device extends Pick<
  TransportSettings,
  'serverUrl' | 'fetch' | 'timeoutMs'
> {
  sqlite: SqlDriver;
  secureStore: SecureStore;
  photoForm: PhotoForm;
  newId(): string;
  /** In hex. */
  sha256(text: string): Promise<string>;
  now(): number;
}

/** The app without its screens: the database, who is signed in, and their sync. */
export class Phone {
  readonly store: AppStore;
  current?: SignIn;
  private readonly transport: Transport;
  private readonly storedSignIn: StoredSignIn;
  private signOuts!: SignOuts;
  private inFront = false;

  private constructor(
    private readonly device: Device,
    readonly db: Database,
    readonly clock: Clock,
  ) {
    this.store = createStore(clock.contact?.at ?? null);
    this.storedSignIn = new StoredSignIn(db, device.secureStore);
    this.transport = new Transport({
      ...device,
      onContact: serverTime => this.contactMade(serverTime),
      onSilence: () => this.store.dispatch(sync.actions.contactLost()),
    });
  }

  /** Needs no connection. Nothing is polled until `setInFront(true)`. */
  static async open(device: Device): Promise<Phone> {
    const db = await openDatabase(device.sqlite);
    const phone = new Phone(device, db, await Clock.open(db, device.now));
    phone.signOuts = await SignOuts.open(db, phone.transport);
    const stored = await phone.storedSignIn.load();
    if (stored) phone.begin(stored.profile, stored.tokens);
    return phone;
  }

  async signIn(credentials: Credentials): Promise<void> {
    const installId = await this.storedSignIn.installId(this.device.newId);
    const { data } = await this.transport.send(api.login, {
      body: { ...credentials, installId },
    });
    const { profile, ...tokens } = data as ReplyOf<typeof api.login>;
    await this.storedSignIn.keepProfile(profile);
    await this.storedSignIn.keepTokens(profile.id, tokens);
    this.begin(profile, tokens);
  }

  /** Works offline. The account's outbox stays, and goes when they sign in again. */
  async signOut(): Promise<void> {
    const refreshToken = this.current?.end();
    if (refreshToken) this.signOuts.add(await this.device.sha256(refreshToken));
    // Only a stored sign-out is shown, or a kill could bring the sign-in back.
    await this.storedSignIn.clear(this.signOuts.keep).finally(() => {
      this.leave({ expired: false });
      void this.signOuts.send();
    });
  }

  setInFront(inFront: boolean): void {
    this.inFront = inFront;
    this.current?.setPolling(inFront);
    if (inFront) void this.signOuts.send();
  }

  /** NetInfo's word is a hint: either way, a request then shows what is true. */
  connectionChanged(connected: boolean): void {
    if (!connected) this.store.dispatch(sync.actions.contactLost());
    else void this.signOuts.send();
    void this.syncNow();
  }

  /** Never rejects. */
  async syncNow(): Promise<void> {
    const { current } = this;
    await Promise.all([
      current?.account.outbox.sender.drain(),
      current?.poller.poll(),
    ]);
  }

  private begin(profile: Profile, tokens: Tokens): void {
    this.current?.end();
    this.current = new SignIn(profile, tokens, {
      ...this.device,
      db: this.db,
      now: this.clock.now,
      store: this.store,
      transport: this.transport,
      storedSignIn: this.storedSignIn,
      writeKinds,
      standingSources,
      onRefreshRefused: () => {
        // Tokens that could not be cleared are refused again at the next start.
        this.storedSignIn.clear().catch(() => undefined);
        this.leave({ expired: true });
      },
    });
    this.store.dispatch(session.actions.profileKnown(profile));
    this.current.setPolling(this.inFront);
  }

  private leave(how: { expired: boolean }): void {
    this.current?.end();
    this.current = undefined;
    this.store.dispatch(session.actions.ended(how));
  }

  private contactMade(serverTime: number): void {
    const wasOffline = this.store.getState().sync.offline;
    this.clock.setBy(serverTime);
    this.store.dispatch(sync.actions.contactMade(serverTime));
    if (wasOffline) void this.signOuts.send();
  }
}
