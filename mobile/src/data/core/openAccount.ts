import type { Profile } from '@outlet-link/domain';

import { openLog } from '@/db/log';
import { oneAtATime } from '@/outbox/oneAtATime';
import { Outbox } from '@/outbox/outbox';
import type { SenderParts } from '@/outbox/sender';
import { OutboxStore } from '@/outbox/store';
import type { WriteKind } from '@/outbox/writeKind';

import { type Account, scopeOf } from './account';

export interface AccountParts extends Omit<SenderParts, 'store' | 'log'> {
  writeKinds: readonly WriteKind[];
  newId(): string;
  now(): number;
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
