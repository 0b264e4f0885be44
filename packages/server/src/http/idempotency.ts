import { hash } from 'node:crypto';

import type { Db } from '../db/database';
import { day, earlier } from '../time';
import { Refusal } from './refusal';

const keptFor = 120 * day;
const maxKeyLength = 255;

interface Write {
  owner: string;
  key: string;
  /** The method and URL. */
  target: string;
  body: string | Uint8Array;
  at: Date;
  /** For `Db.transaction`. */
  confinedTo?: string;
}

const shortHash = (prefix: string, content: string | Uint8Array) =>
  hash(
    'sha256',
    typeof content === 'string'
      ? `${prefix}\n${content}`
      : Buffer.concat([Buffer.from(`${prefix}\n`), content]),
  ).slice(0, 32);

interface Steps<Result> {
  perform(tx: Db): Promise<Result>;
  /** What to store of the first result, and how to answer a replay from it. */
  keep(result: Result): unknown;
  restore(kept: unknown): Promise<Result>;
}

/**
 * Commits a write together with its key. Replays are rare, so the key is not
 * looked up first: a replay is tried like any write, fails by its rules or on
 * the key's row, is rolled back, and only then gets the first answer.
 */
export async function writeOnce<Result>(
  db: Db,
  write: Write,
  { perform, keep, restore }: Steps<Result>,
): Promise<Result> {
  if (write.key.length > maxKeyLength) {
    throw new Refusal(
      'invalid_request',
      `An Idempotency-Key has at most ${maxKeyLength} characters.`,
    );
  }
  const id = shortHash(write.owner, write.key);
  const requestHash = shortHash(write.target, write.body);
  try {
    return await db.transaction(
      async tx => {
        const result = await perform(tx);
        await tx.send(
          'insert into idempotent_writes (id, request_hash, outcome, created_at) values ($1, $2, $3, $4)',
          [id, requestHash, JSON.stringify(keep(result) ?? null), write.at],
        );
        return result;
      },
      { confinedTo: write.confinedTo },
    );
  } catch (error) {
    const [first] = await db.query<{ isSame: boolean; outcome: unknown }>(
      'select request_hash = $2 as is_same, outcome from idempotent_writes where id = $1',
      [id, requestHash],
    );
    if (!first) throw error;
    if (first.isSame) return restore(first.outcome);
    throw new Refusal(
      'idempotency_key_reused',
      'This Idempotency-Key was already used for a different request.',
    );
  }
}

export async function forgetOldWrites(db: Db, now: Date): Promise<void> {
  await db.query('delete from idempotent_writes where created_at < $1', [
    earlier(now, keptFor),
  ]);
}
