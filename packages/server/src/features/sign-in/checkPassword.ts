import fastq from 'fastq';

import type { Db } from '../../db/database';
import { matchesPassword } from './passwords';
import { profileColumns, type StoredProfile, workplaceJoin } from './people';
import { type Attempt, takeTurn } from './throttle';

export interface PasswordCheck {
  /** The account with this email, whether or not the password is right. */
  profileId?: string;
  verified?: { profile: StoredProfile; passwordHash: string | null };
}

async function check([db, attempt, password, now]: Parameters<
  typeof checkPassword
>): Promise<PasswordCheck> {
  const turn = await takeTurn(db, attempt, now);
  const [account] = await db.query<
    StoredProfile & { passwordHash: string | null }
  >(
    `select p.password_hash, ${profileColumns} from profiles p ${workplaceJoin} where p.email = $1`,
    [attempt.email],
  );
  if (!(await matchesPassword(account?.passwordHash, password)) || !account) {
    await turn.failed();
    return { profileId: account?.id };
  }
  await turn.succeeded(account.id);
  const { passwordHash, ...profile } = account;
  return { profileId: account.id, verified: { profile, passwordHash } };
}

/**
 * Two at a time. That leaves half of Node's thread pool for other requests, and
 * a burst of guesses cannot pass the throttle before the first ones are counted.
 */
const queue = fastq.promise(check, 2);

export function checkPassword(
  db: Db,
  attempt: Attempt,
  password: string,
  now: Date,
): Promise<PasswordCheck> {
  return queue.push([db, attempt, password, now]);
}
