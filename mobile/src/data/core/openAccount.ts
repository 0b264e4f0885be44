import type { Profile } from '@outlet-link/domain';

import type { Client } from '@/api/client';
import type { Database } from '@/db/database';
import { openLog } from '@/db/log';
import { oneAtATime } from '@/outbox/oneAtATime';
import { Outbox } from '@/outbox/outbox';
import type { PhotoForm } from '@/outbox/sender';
import { OutboxStore } from '@/outbox/store';
import type { WriteKind } from '@/outbox/writeKind';

import { type Account, scopeOf } from './account';

export interface AccountParts {
  db: Database;
  client: Client;
  writeKinds: readonly WriteKind[];
  photoForm: PhotoForm;
  newId(): string;
  now(): number;
  onSending(sending: boolean): void;
  onProgress(): void;
}

interface Turn {
  work(): Promise<void>;
  run(): Promise<void>;
}

export function openAccount(profile: Profile, parts: AccountParts): Account {
  const { db, client, writeKinds, newId, now } = parts;
  const author = { authorId: profile.id, locationId: profile.location.id };
  const log = openLog(db, profile.id, now);
  const store = new OutboxStore(author, writeKinds, newId);
  const turns = new Map<string, Turn>();

  return {
    profile,
    scope: scopeOf(author),
    db,
    client,
    outbox: new Outbox({ ...parts, store, log }),
    log,
    newId,
    now,
    inTurn(name, work) {
      const turn: Turn = turns.get(name) ?? {
        work,
        run: oneAtATime(() => turn.work()),
      };
      turn.work = work;
      turns.set(name, turn);
      return turn.run();
    },
  };
}
