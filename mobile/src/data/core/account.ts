import type { Profile } from '@outlet-link/domain';

import type { Client } from '@/api/client';
import type { Database } from '@/db/database';
import type { Log } from '@/db/log';
import type { Outbox } from '@/outbox/outbox';

/** Whose stored lists a row belongs to: each account has its own, per location. */
export function scopeOf(owner: {
  authorId: string;
  locationId: string;
}): string {
  return `${owner.authorId}/${owner.locationId}`;
}

/** What every read and write is given: one person, in one role, at one place. */
export interface Account {
  /** As it was when this posting began. Screens show the one in the store. */
  profile: Profile;
  scope: string;
  db: Database;
  client: Client;
  outbox: Outbox;
  log: Log;
  newId(): string;
  /** The server's clock, as far as the phone knows it. */
  now(): number;
  /** Runs `work` so that it never overlaps other work of the same name. */
  inTurn(name: string, work: () => Promise<void>): Promise<void>;
}
