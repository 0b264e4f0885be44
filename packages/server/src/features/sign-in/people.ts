import { hash } from 'node:crypto';

import type { Profile } from '@outlet-link/domain';

import { batched } from '../../db/batched';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { minute } from '../../time';

const accessTokenLife = 15 * minute;

export const hashOf = (secret: string): string =>
  hash('sha256', secret, 'base64url');

/** A profile as stored: it may have no role, and then no workplace. */
export type StoredProfile = Omit<Profile, 'role'> & {
  role: Profile['role'] | null;
};

/** Joins the workplace `w` to `profiles p`. */
export const workplaceJoin = `left join locations w
  on w.id = case p.role when 'outlet' then p.location_id else p.dc_id end`;

export const profileColumns = `p.id, p.id as auth_uid, p.email, p.name, p.role, p.active,
  case p.role when 'outlet' then w.id end as location_id,
  coalesce(w.dc_id, w.id) as dc_id,
  json_build_object('id', w.id, 'code', w.code, 'name', w.name, 'type', w.type,
                    'timeZone', w.time_zone) as location`;

export const inactiveAccount = (): Refusal =>
  new Refusal(
    'account_inactive',
    'Account not active – contact your administrator',
  );

export const isActive = (profile: StoredProfile): profile is Profile =>
  profile.active && profile.role !== null;

function callerOf(signInId: string, profile: StoredProfile): Caller {
  if (!isActive(profile)) throw inactiveAccount();
  return {
    kind: profile.role,
    profileId: profile.id,
    name: profile.name,
    signInId,
    locationId: profile.location.id,
    dcId: profile.dcId ?? profile.location.id,
    profile,
  };
}

// The first sub-select hides the list's length, so PostgreSQL keeps one plan instead of making
// one a call. The second makes that plan a look-up for each token, never a scan of a small table.
const holdersSql = `select holder.* from unnest((select $1::text[])) wanted, lateral (
  select t.access_hash, t.issued_at, t.sign_in_id, ${profileColumns}
  from token_pairs t
  join sign_ins s on s.id = t.sign_in_id
  join profiles p on p.id = s.profile_id ${workplaceJoin}
  where t.access_hash = wanted limit 1) holder`;

/** Finds who holds an access token: afresh each time, so that a reset, a move or a disabled account bites at once. */
export function tokenReader(
  db: Db,
): (accessToken: string, now: Date) => Promise<Caller | undefined> {
  const find = batched(async hashes => {
    const rows = await db.query<
      StoredProfile & { accessHash: string; issuedAt: string; signInId: string }
    >(holdersSql, [hashes]);
    return new Map(rows.map(row => [row.accessHash, row]));
  });
  return async (accessToken, now) => {
    const row = await find(hashOf(accessToken));
    if (!row) return undefined;
    const { accessHash, issuedAt, signInId, ...profile } = row;
    const age = now.getTime() - Date.parse(issuedAt);
    return age < accessTokenLife ? callerOf(signInId, profile) : undefined;
  };
}
