import { type Endpoint, type RequestOf, urlOf } from '@outlet-link/domain';

import { isRefusal } from '@/api/errors';
import type { Reader, Transaction } from '@/db/database';

import type { Account } from './account';
import {
  type DocumentKind,
  keepDetail,
  keepSummaries,
  refreshDetail,
  type Versioned,
} from './documents';
import { askAs, readReply, revalidate } from './replies';
import type { Source, Stored } from './source';

/** What is stored of a list. Its documents are stored once, apart from it. */
interface Listing {
  ids: string[];
  next: string | null;
  /** When the user last scrolled beyond what was loaded. */
  extendedAt?: number;
}

const laterPagesKeptMs = 15 * 60_000;

interface ServerPage {
  items: Versioned[];
  next: string | null;
}

export interface ListSettings<Summary> {
  query?: object;
  /** The server's filter, again: a document written since the last poll joins or leaves at once. */
  holds?(summary: Summary): boolean;
  /** Whose details are fetched with the list, to be read offline. */
  prefetch?: (summary: Summary, position: number) => boolean;
  /** The list's items are whole documents, not summaries. */
  detailed?: true;
}

/** Polls renew only the first page. Later ones stay while someone may be reading them, if they still follow on. */
function withLaterPages(
  first: Listing,
  held: Listing | undefined,
  now: number,
): Listing {
  if (!held?.extendedAt || now - held.extendedAt > laterPagesKeptMs)
    return first;
  const joint = held.ids.indexOf(first.ids.at(-1) ?? '');
  if (first.next === null || joint < 0) return first;
  const ids = new Set([...first.ids, ...held.ids.slice(joint + 1)]);
  return { ...held, ids: [...ids] };
}

/** A server list in the server's order, led by documents written since it was asked for. */
export function listSource<Summary extends Versioned, Detail extends Summary>(
  kind: DocumentKind<Summary, Detail>,
  endpoint: Endpoint,
  { query, holds, prefetch, detailed }: ListSettings<NoInfer<Summary>> = {},
): Source<Summary[]> {
  const requestWith = (cursor?: string) =>
    ({ query: { ...query, cursor } }) as unknown as RequestOf<Endpoint>;
  const url = urlOf(endpoint, requestWith());

  async function keepPage(
    tx: Transaction,
    account: Account,
    reply: unknown,
  ): Promise<Listing> {
    const { items, next } = reply as ServerPage;
    if (detailed) {
      for (const item of items as Detail[]) {
        await keepDetail(tx, account.scope, kind, item, { at: account.now() });
      }
    } else {
      await keepSummaries(tx, account.scope, kind, items);
    }
    return { ids: items.map(item => item.id), next };
  }

  async function read(
    sql: Reader,
    { scope }: Account,
  ): Promise<Stored<Summary[]>> {
    const listing = await readReply<Listing>(sql, scope, url);
    const rows = await sql.all<{ summary: string }>(
      `SELECT summary, -write_number AS position FROM documents
       WHERE scope = ?1 AND kind = ?2 AND write_number > ?3
         AND id NOT IN (SELECT value FROM json_each(?4))
       UNION ALL
       SELECT summary, listed.key FROM json_each(?4) listed
       CROSS JOIN documents d ON d.scope = ?1 AND d.kind = ?2 AND d.id = listed.value
       ORDER BY position`,
      scope,
      kind.name,
      listing?.askedAfter ?? 0,
      JSON.stringify(listing?.body.ids ?? []),
    );
    const summaries = rows
      .map(row => JSON.parse(row.summary) as Summary)
      .filter(summary => holds?.(summary) ?? true);
    return {
      data: listing || summaries.length > 0 ? summaries : undefined,
      checkedAt: listing?.checkedAt,
      hasMore: Boolean(listing?.body.next),
    };
  }

  async function fetchMissingDetails(account: Account): Promise<void> {
    if (!prefetch) return;
    const outdated = await account.db.read(async sql => {
      const { data = [] } = await read(sql, account);
      return sql.all<{ id: string }>(
        `SELECT d.id FROM json_each(?) wanted
         CROSS JOIN documents d ON d.scope = ? AND d.kind = ? AND d.id = wanted.value
         WHERE detail_version IS NOT version`,
        JSON.stringify(data.filter(prefetch).map(summary => summary.id)),
        account.scope,
        kind.name,
      );
    });
    for (const { id } of outdated) {
      await refreshDetail(account, kind, id).catch((error: unknown) => {
        // It left our sight since it was listed; the next poll drops it.
        if (!isRefusal(error, 'not_found')) throw error;
      });
    }
  }

  return {
    key: url,
    origin: url,
    topics: [url, kind.name],
    read,
    refresh: account =>
      account.inTurn(url, async () => {
        await revalidate(
          account,
          endpoint,
          requestWith(),
          async (tx, reply) => {
            const held = await readReply<Listing>(tx, account.scope, url);
            const first = await keepPage(tx, account, reply);
            return withLaterPages(first, held?.body, account.now());
          },
        );
        await fetchMissingDetails(account);
      }),
    loadMore: account =>
      account.inTurn(`${url} more`, async () => {
        const readListing = async (sql: Reader) =>
          (await readReply<Listing>(sql, account.scope, url))?.body;
        const cursor = (await account.db.read(readListing))?.next;
        if (!cursor) return;
        const { data } = await askAs(account, endpoint, requestWith(cursor));
        await account.db.write(async tx => {
          const held = await readListing(tx);
          // A poll has replaced the pages that this one follows.
          if (held?.next !== cursor) return;
          const { ids, next } = await keepPage(tx, account, data);
          await tx.run(
            'UPDATE replies SET body = ? WHERE scope = ? AND url = ?',
            JSON.stringify({
              ids: [...new Set([...held.ids, ...ids])],
              next,
              extendedAt: account.now(),
            } satisfies Listing),
            account.scope,
            url,
          );
          tx.changed(url);
        });
      }),
  };
}

/** For `prefetch`: the newest few of a list. */
export const isRecent = (_: unknown, position: number): boolean =>
  position < 10;
