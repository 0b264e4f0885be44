import {
  type Endpoint,
  postingOf,
  type ReplyOf,
  type RequestOf,
  urlOf,
} from '@outlet-link/domain';

import { Superseded } from '@/api/errors';
import type { Answer } from '@/api/transport';
import type { Reader, Transaction } from '@/db/database';
import { setting } from '@/db/setting';

import type { Account } from './account';
import type { Source } from './source';

/** Counts acknowledged writes. It tells which of them a reply can have known of. */
export const writeCount = setting<number>('writeCount');

export interface StoredReply<Body> {
  body: Body;
  etag: string | null;
  askedAfter: number;
  checkedAt: number;
}

export async function readReply<Body>(
  sql: Reader,
  scope: string,
  url: string,
): Promise<StoredReply<Body> | undefined> {
  const row = await sql.one<StoredReply<string>>(
    `SELECT body, etag, asked_after AS askedAfter, checked_at AS checkedAt
     FROM replies WHERE scope = ? AND url = ?`,
    scope,
    url,
  );
  return row && { ...row, body: JSON.parse(row.body) as Body };
}

/** A read whose reply is for the role and place that asked, or else is dropped. */
export async function askAs<E extends Endpoint>(
  account: Account,
  endpoint: E,
  request: RequestOf<E>,
  etag?: string | null,
): Promise<Answer<ReplyOf<E>>> {
  const answer = await account.client.ask(endpoint, request, { etag });
  if (answer.posting !== postingOf(account.profile)) throw new Superseded();
  return answer;
}

/** Asks whether a stored reply still holds, and if not stores what `keep` makes of the new one. */
export async function revalidate<E extends Endpoint>(
  account: Account,
  endpoint: E,
  request: RequestOf<E>,
  keep: (tx: Transaction, reply: ReplyOf<E>) => Promise<unknown>,
): Promise<void> {
  const { db, scope } = account;
  const url = urlOf(endpoint, request);
  const { held, askedAfter } = await db.read(async sql => ({
    held: await sql.one<{ etag: string | null }>(
      'SELECT etag FROM replies WHERE scope = ? AND url = ?',
      scope,
      url,
    ),
    askedAfter: (await writeCount.read(sql)) ?? 0,
  }));
  const { data, etag } = await askAs(account, endpoint, request, held?.etag);
  await db.write(async tx => {
    const common = [askedAfter, account.now(), scope, url];
    if (data === undefined) {
      await tx.run(
        'UPDATE replies SET asked_after = ?, checked_at = ? WHERE scope = ? AND url = ?',
        ...common,
      );
    } else {
      await tx.run(
        `REPLACE INTO replies (etag, body, asked_after, checked_at, scope, url)
         VALUES (?, ?, ?, ?, ?, ?)`,
        etag,
        JSON.stringify(await keep(tx, data)),
        ...common,
      );
    }
    tx.changed(url);
  });
}

/** A reply that is kept whole: the schedule, the dashboard, the usual items. */
export function replySource<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
): Source<ReplyOf<E>> {
  const url = urlOf(endpoint, request);
  return {
    key: url,
    origin: url,
    topics: [url],
    async read(sql, { scope }) {
      const stored = await readReply<ReplyOf<E>>(sql, scope, url);
      return { data: stored?.body, checkedAt: stored?.checkedAt };
    },
    refresh: account =>
      account.inTurn(url, () =>
        revalidate(account, endpoint, request, async (_, reply) => reply),
      ),
  };
}
