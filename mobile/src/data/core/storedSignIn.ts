import { Mutex } from 'async-mutex';

import type { Profile, Tokens } from '@outlet-link/domain';

import type { Database, Transaction } from '@/db/database';
import { setting } from '@/db/setting';
import type { SecureStore } from '@/platform/secureStore.types';

const storedProfile = setting<Profile>('profile');
const storedInstallId = setting<string>('installId');

interface Secret extends Tokens {
  profileId: string;
}

/** What lets the app open signed in with no connection: tokens in the keystore, the profile in the database. */
export class StoredSignIn {
  /** Keeps a slow write from landing after the sign-out that followed it. */
  private readonly inOrder = new Mutex();

  constructor(
    private readonly db: Database,
    private readonly keystore: SecureStore,
  ) {}

  async load(): Promise<{ profile: Profile; tokens: Tokens } | undefined> {
    const profile = await this.db.read(storedProfile.read);
    // Android can lose the key to an entry. Signing in again replaces it, and the queue is kept.
    const stored = await this.keystore.read().catch(() => null);
    if (!stored) return undefined;
    const { profileId, ...tokens } = JSON.parse(stored) as Secret;
    if (profile?.id === profileId) return { profile, tokens };
    // iOS keeps keychain items after an uninstall; the database it does not.
    await this.keystore.clear();
    return undefined;
  }

  /** Lets the server tell this phone from a stranger guessing passwords on the same Wi-Fi. */
  installId(newId: () => string): Promise<string> {
    return this.db.write(async tx => {
      const id = (await storedInstallId.read(tx)) ?? newId();
      await storedInstallId.write(tx, id);
      return id;
    });
  }

  keepTokens(profileId: string, tokens: Tokens): Promise<void> {
    const secret: Secret = { ...tokens, profileId };
    return this.inOrder.runExclusive(() =>
      this.keystore.write(JSON.stringify(secret)),
    );
  }

  keepProfile(profile: Profile): Promise<void> {
    return this.db.write(tx => storedProfile.write(tx, profile));
  }

  /**
   * `alongside` commits with the end of the sign-in. The database goes first:
   * tokens that a kill leaves without their profile are cleared by `load`.
   */
  clear(alongside?: (tx: Transaction) => Promise<void>): Promise<void> {
    return this.inOrder.runExclusive(() =>
      this.db
        .write(async tx => {
          await storedProfile.clear(tx);
          await alongside?.(tx);
        })
        .finally(() => this.keystore.clear()),
    );
  }
}
