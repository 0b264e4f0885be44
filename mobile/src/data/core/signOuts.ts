import { api } from '@outlet-link/domain';

import type { Transport } from '@/api/transport';
import type { Database, Transaction } from '@/db/database';
import { setting } from '@/db/setting';
import { oneAtATime } from '@/outbox/oneAtATime';

const stored = setting<string[]>('signOuts');

/**
 * Sign-outs that the server has yet to hear of. Each is the hash of a refresh
 * token, which can end its sign-in but cannot use it.
 */
export class SignOuts {
  private constructor(
    private readonly db: Database,
    private readonly transport: Transport,
    /** In memory too, so that a full disk does not keep the server from being told. */
    private readonly hashes: Set<string>,
  ) {}

  static async open(db: Database, transport: Transport): Promise<SignOuts> {
    return new SignOuts(db, transport, new Set(await db.read(stored.read)));
  }

  add(hash: string): void {
    this.hashes.add(hash);
  }

  readonly keep = (tx: Transaction): Promise<void> =>
    stored.write(tx, [...this.hashes]);

  /** Never rejects. What does not get through waits for the next call. */
  readonly send = oneAtATime(() => this.sendEach().catch(() => undefined));

  private async sendEach(): Promise<void> {
    for (const refreshTokenSha256 of this.hashes) {
      await this.transport.send(api.logout, { body: { refreshTokenSha256 } });
      this.hashes.delete(refreshTokenSha256);
      await this.db.write(this.keep);
    }
  }
}
