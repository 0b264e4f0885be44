import { randomBytes, randomUUID } from 'node:crypto';

import type { Tokens } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { day, earlier, minute } from '../../time';
import { hashOf, inactiveAccount } from './people';

const idleLife = 30 * day;
/** Each refresh leaves a row. A phone needs four an hour, so only a client caught in a loop gets here. */
const refreshesPerMinute = 120;

const newToken = () => randomBytes(32).toString('base64url');

async function issuePair(
  db: Db,
  pair: { id: string; signInId: string; parentId: string | null },
  now: Date,
): Promise<Tokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await db.query(
    `insert into token_pairs (id, sign_in_id, parent_id, access_hash, refresh_hash, issued_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [
      pair.id,
      pair.signInId,
      pair.parentId,
      hashOf(tokens.accessToken),
      hashOf(tokens.refreshToken),
      now,
    ],
  );
  return tokens;
}

export function startSignIn(
  db: Db,
  profileId: string,
  now: Date,
): Promise<Tokens> {
  const pair = { id: randomUUID(), signInId: randomUUID(), parentId: null };
  return db.transaction(async tx => {
    await tx.query(
      `insert into sign_ins (id, profile_id, confirmed_pair_id, created_at, refreshed_at)
       values ($1, $2, $3, $4, $4)`,
      [pair.signInId, profileId, pair.id, now],
    );
    return issuePair(tx, pair, now);
  });
}

async function checkPace(tx: Db, signInId: string, now: Date) {
  const recent = await tx.query(
    'select from token_pairs where sign_in_id = $1 and parent_id is not null and issued_at > $2',
    [signInId, earlier(now, minute)],
  );
  if (recent.length >= refreshesPerMinute) {
    throw new Refusal(
      'too_many_requests',
      `At most ${refreshesPerMinute} refreshes a minute a sign-in.`,
      { retryAfterSeconds: 60 },
    );
  }
}

export type Rotation =
  | { outcome: 'rotated'; tokens: Tokens }
  | { outcome: 'reused'; profileId: string }
  | { outcome: 'unknown' };

/**
 * Replies get lost, so a token and all its successors stay good until one
 * successor is used. After that, any of the others can only be a copy in
 * someone else's hands, and ends the sign-in.
 */
export function rotate(
  db: Db,
  refreshToken: string,
  now: Date,
): Promise<Rotation> {
  return db.transaction(async tx => {
    const [pair] = await tx.query<{
      id: string;
      signInId: string;
      profileId: string;
      isGood: boolean | null;
      isActive: boolean;
    }>(
      `select t.id, t.sign_in_id, s.profile_id,
              s.confirmed_pair_id in (t.id, t.parent_id) as is_good,
              p.active and p.role is not null as is_active
       from token_pairs t
       join sign_ins s on s.id = t.sign_in_id
       join profiles p on p.id = s.profile_id
       where t.refresh_hash = $1 and s.refreshed_at > $2
       for update of s`,
      [hashOf(refreshToken), earlier(now, idleLife)],
    );
    if (!pair) return { outcome: 'unknown' };
    const { signInId, profileId } = pair;
    if (!pair.isGood) {
      await tx.query('delete from sign_ins where id = $1', [signInId]);
      return { outcome: 'reused', profileId };
    }
    if (!pair.isActive) throw inactiveAccount();
    await checkPace(tx, signInId, now);
    await tx.query(
      'update sign_ins set confirmed_pair_id = $2, refreshed_at = $3 where id = $1',
      [signInId, pair.id, now],
    );
    const successor = { id: randomUUID(), signInId, parentId: pair.id };
    return { outcome: 'rotated', tokens: await issuePair(tx, successor, now) };
  });
}

/** Gives the profile that was signed out, if the token was known. */
export async function endSignIn(
  db: Db,
  {
    refreshToken = '',
    refreshTokenSha256,
  }: { refreshToken?: string; refreshTokenSha256?: string },
): Promise<string | undefined> {
  const hash = refreshTokenSha256
    ? Buffer.from(refreshTokenSha256, 'hex').toString('base64url')
    : hashOf(refreshToken);
  const [ended] = await db.query<{ profileId: string }>(
    `delete from sign_ins
     where id = (select sign_in_id from token_pairs where refresh_hash = $1)
     returning profile_id`,
    [hash],
  );
  return ended?.profileId;
}

/** Call this in the transaction that changes these accounts' passwords. */
export async function endSignIns(
  db: Db,
  profileIds: string[],
  exceptSignInId: string | null = null,
): Promise<void> {
  await db.query(
    'delete from sign_ins where profile_id = any($1) and id is distinct from $2',
    [profileIds, exceptSignInId],
  );
}

export async function forgetOldTokens(db: Db, now: Date): Promise<void> {
  const expired = [earlier(now, idleLife)];
  await db.query('delete from sign_ins where refreshed_at <= $1', expired);
  await db.query(
    `delete from token_pairs t using sign_ins s
     where s.id = t.sign_in_id and t.issued_at <= $1
       and t.id <> s.confirmed_pair_id and t.parent_id is distinct from s.confirmed_pair_id`,
    expired,
  );
}
