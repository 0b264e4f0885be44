import { createHash } from 'node:crypto';

import { type Db, only } from '../db/database';
import { day, earlier } from '../time';
import { Refusal } from './refusal';

const keptFor = 120 * day;
const maxKeyLength = 255;

export interface Write {
  owner: string;
  key: string;
  /** The method and URL. */
  target: string;
  body: string | Uint8Array;
  at: Date;
}

const shortHash = (prefix: string, content: string | Uint8Array) =>
  createHash('sha256')
    .update(`${prefix}\n`)
    .update(content)
    .digest('hex')
    .slice(0, 32);

export type Claim =
  | { isFirst: true; keep(outcome: unknown): Promise<unknown> }
  | { isFirst: false; outcome: unknown };

/**
 * Takes the key in the write's own transaction. A twin request waits here for
 * the first to commit, and a refusal rolls the claim back with all the rest.
 */
export async function claimKey(tx: Db, write: Write): Promise<Claim> {
  if (write.key.length > maxKeyLength) {
    throw new Refusal(
      'invalid_request',
      `An Idempotency-Key has at most ${maxKeyLength} characters.`,
    );
  }
  const id = shortHash(write.owner, write.key);
  const requestHash = shortHash(write.target, write.body);
  const claimed = await tx.query(
    `insert into idempotent_writes (id, request_hash, created_at) values ($1, $2, $3)
     on conflict do nothing returning true`,
    [id, requestHash, write.at],
  );
  if (claimed.length > 0) {
    return {
      isFirst: true,
      keep: outcome =>
        tx.query('update idempotent_writes set outcome = $2 where id = $1', [
          id,
          JSON.stringify(outcome ?? null),
        ]),
    };
  }
  const { isSame, outcome } = only(
    await tx.query<{ isSame: boolean; outcome: unknown }>(
      'select request_hash = $2 as is_same, outcome from idempotent_writes where id = $1',
      [id, requestHash],
    ),
  );
  if (isSame) return { isFirst: false, outcome };
  throw new Refusal(
    'idempotency_key_reused',
    'This Idempotency-Key was already used for a different request.',
  );
}

export async function forgetOldWrites(db: Db, now: Date): Promise<void> {
  await db.query('delete from idempotent_writes where created_at < $1', [
    earlier(now, keptFor),
  ]);
}
