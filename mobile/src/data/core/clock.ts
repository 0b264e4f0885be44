import type { Database } from '@/db/database';
import { setting } from '@/db/setting';

interface Contact {
  at: number;
  /** What to add to the phone's clock to get the server's. */
  correctionMs: number;
}

const lastContact = setting<Contact>('lastContact');
const storeEveryMs = 20_000;

/** The server's time, so that a phone set to the wrong day still counts down rightly. */
export class Clock {
  private stored?: Contact;

  private constructor(
    private readonly db: Database,
    private readonly deviceNow: () => number,
    public contact: Contact | undefined,
  ) {}

  static async open(db: Database, deviceNow: () => number): Promise<Clock> {
    return new Clock(db, deviceNow, await db.read(lastContact.read));
  }

  readonly now = (): number =>
    this.deviceNow() + (this.contact?.correctionMs ?? 0);

  setBy(serverTime: number): void {
    const contact = {
      at: serverTime,
      correctionMs: serverTime - this.deviceNow(),
    };
    this.contact = contact;
    const movedOn = (field: keyof Contact): boolean =>
      Math.abs(contact[field] - (this.stored?.[field] ?? Infinity)) >
      storeEveryMs;
    if (!movedOn('at') && !movedOn('correctionMs')) return;
    this.stored = contact;
    this.db
      .write(tx => lastContact.write(tx, contact))
      .catch(() => {
        this.stored = undefined;
      });
  }
}
