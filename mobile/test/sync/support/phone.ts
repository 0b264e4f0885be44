import { createHash, randomUUID } from 'node:crypto';

import { syncCatalogue } from '@/data/core/catalogueSync';
import { readNow } from '@/data/core/source';
import { Phone } from '@/data/phone';
import { photoForm } from '@/platform/upload.web';

import { openSqlite } from './sqlite';

const unreachable = () =>
  Promise.reject(new TypeError('Network request failed'));
const never = () => new Promise(() => {});

/** The app's real data layer on real SQLite. Only the hardware is stood in for. */
export class TestPhone {
  phone: Phone;
  online = true;
  clockErrorMs = 0;
  keystore: string | null = null;
  /** Each request's method and path, and its reply's status. */
  requests: string[] = [];
  sqlite = openSqlite();
  /** Stands between the app and the server. */
  network = (url, init) => fetch(url, init);
  /** In the background nothing is polled, so only what a test asks for happens. */
  inFront = true;
  private doom;
  private life = { over: false };

  constructor(
    private readonly server,
    private readonly device = {},
  ) {}

  get account() {
    return this.phone.current.account;
  }

  get state() {
    return this.phone.store.getState();
  }

  async start() {
    const life = (this.life = { over: false });
    // A killed app does nothing more, whatever it was waiting for.
    const isDead = () => {
      if (!life.over && this.doom && --this.doom.steps === 0) {
        life.over = true;
        this.doom.die();
      }
      return life.over;
    };
    const alive =
      work =>
      async (...values) => {
        if (isDead()) return never();
        const result = await work(...values);
        return isDead() ? never() : result;
      };
    this.phone = await Phone.open({
      serverUrl: this.server.url,
      fetch: alive(async (url, init) => {
        if (!this.online) return unreachable();
        const response = await this.network(url, init);
        this.requests.push(
          `${init.method} ${new URL(url).pathname} ${response.status}`,
        );
        return response;
      }),
      sqlite: {
        execAsync: alive(script => this.sqlite.execAsync(script)),
        runAsync: alive((sql, values) => this.sqlite.runAsync(sql, values)),
        getAllAsync: alive((sql, values) =>
          this.sqlite.getAllAsync(sql, values),
        ),
      },
      secureStore: {
        read: alive(() => this.keystore),
        write: alive(value => void (this.keystore = value)),
        clear: alive(() => void (this.keystore = null)),
      },
      photoForm,
      newId: randomUUID,
      sha256: async text => createHash('sha256').update(text).digest('hex'),
      now: () => Date.now() + this.clockErrorMs,
      ...this.device,
    });
    this.phone.setInFront(this.inFront);
  }

  async kill() {
    this.life.over = true;
    this.phone.current?.end();
    // What the process had not committed is gone.
    await this.sqlite.execAsync('ROLLBACK').catch(() => {});
  }

  /**
   * Runs `work`, and kills the app at its nth step: each use of the database,
   * keystore or network is two, one before and one after it takes effect.
   * Resolves to whether it got that far, with the app started again.
   */
  async killedAtStep(steps, work) {
    const death = new Promise(die => (this.doom = { steps, die }));
    try {
      await Promise.race([work(), death]);
    } finally {
      this.doom = undefined;
    }
    const died = this.life.over;
    if (died) await this.restart();
    return died;
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  /** Airplane mode, which the system reports. Setting `online` is a network that fails unannounced. */
  goOffline() {
    this.online = false;
    this.phone.connectionChanged(false);
  }

  async goOnline() {
    this.online = true;
    this.phone.connectionChanged(true);
    await this.sync();
  }

  async signIn(email) {
    await this.phone.signIn({ email, password: this.server.password });
    await this.sync();
  }

  /** Sends what is waiting, then brings the lists and the catalogue up to date. */
  async sync() {
    const { current } = this.phone;
    await current.account.outbox.sender.drain();
    await current.poller.poll();
    if (this.phone.current) await syncCatalogue(this.account).catch(() => {});
  }

  /** Tries what is waiting once, as a timer would. */
  send() {
    return this.account.outbox.sender.drain();
  }

  read(source) {
    return readNow(this.account, source);
  }

  outbox() {
    return this.phone.db.read(sql => this.account.outbox.store.all(sql));
  }
}
