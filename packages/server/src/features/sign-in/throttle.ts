import { normalizeIP } from '@fastify/rate-limit';

import type { Db } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { day, earlier, minute } from '../../time';
import { hashOf } from './people';

const countedFor = 15 * minute;
const sourcesKeptFor = 180 * day;

/** How many wrong passwords are allowed while they are counted. */
const allowed = {
  /** For one account, from one address or known phone. */
  fromOneSource: 10,
  /** For one account from anywhere. Past it the account is not locked, but each address gets fewer tries. */
  forOneAccount: 30,
  fromOneSourceUnderAttack: 2,
  /** From one address, for accounts that never signed in from there. */
  fromOneAddress: 100,
};

export interface Attempt {
  email: string;
  address: string;
  /** A random id that the phone keeps, which a stranger on the same Wi-Fi lacks. */
  installId?: string;
}

export interface Turn {
  failed(): Promise<void>;
  succeeded(profileId: string): Promise<void>;
}

const keyOf = (...parts: string[]) => hashOf(JSON.stringify(parts));
const accountKey = (email: string) => keyOf('account', email);

/** Refuses an attempt that has run out of tries. The counts are in the database, so all processes share them. */
export async function takeTurn(
  db: Db,
  { email, address, installId }: Attempt,
  now: Date,
): Promise<Turn> {
  // An IPv6 user has a whole /64 to choose addresses from.
  const network = normalizeIP(address, 64);
  const place = keyOf('place', email, network);
  const phone = installId ? keyOf('phone', email, installId) : undefined;
  const sources = phone ? [place, phone] : [place];
  const known = await db.query<{ key: string }>(
    'select key from sign_in_sources where key = any($1)',
    [sources],
  );
  const source = known.find(({ key }) => key === phone)?.key ?? place;
  const account = accountKey(email);
  const anyAccount = keyOf('address', network);
  const keys = [source, account, anyAccount];

  const failures = await db.query<{
    key: string;
    count: number;
    expiresAt: string;
  }>('select * from sign_in_failures where key = any($1) and expires_at > $2', [
    keys,
    now,
  ]);
  const spent = (key: string, limit: number) =>
    failures.find(each => each.key === key && each.count >= limit);
  const isStranger = known.length === 0;
  const block =
    spent(source, allowed.fromOneSource) ??
    (isStranger &&
      (spent(anyAccount, allowed.fromOneAddress) ??
        (spent(account, allowed.forOneAccount) &&
          spent(source, allowed.fromOneSourceUnderAttack))));
  if (block) {
    const waitMs = Date.parse(block.expiresAt) - now.getTime();
    throw new Refusal(
      'too_many_attempts',
      `Too many wrong passwords. Try again in ${Math.ceil(waitMs / minute)} min.`,
      { retryAfterSeconds: Math.ceil(waitMs / 1000) },
    );
  }

  return {
    async failed() {
      await db.query(
        `insert into sign_in_failures as f select unnest($1::text[]), 1, $3
         on conflict (key) do update set
           count = case when f.expires_at > $2 then f.count + 1 else 1 end,
           expires_at = case when f.expires_at > $2 then f.expires_at else $3 end`,
        [keys, now, new Date(now.getTime() + countedFor)],
      );
    },
    async succeeded(profileId) {
      await db.query(
        `with forgiven as (delete from sign_in_failures where key = $4)
         insert into sign_in_sources (profile_id, key, seen_at) select $1, unnest($2::text[]), $3
         on conflict (key, profile_id) do update set seen_at = $3`,
        [profileId, sources, now, source],
      );
    },
  };
}

export async function forgetOldAttempts(db: Db, now: Date): Promise<void> {
  await db.query('delete from sign_in_failures where expires_at <= $1', [now]);
  await db.query('delete from sign_in_sources where seen_at <= $1', [
    earlier(now, sourcesKeptFor),
  ]);
}
