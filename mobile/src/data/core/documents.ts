import type { z } from 'zod';

import type { byId, Endpoint, RequestOf } from '@outlet-link/domain';

import type { Reader, Transaction } from '@/db/database';

import type { Account } from './account';
import { askAs, writeCount } from './replies';
import type { Source } from './source';

export interface Versioned {
  id: string;
  version: number;
}

/** A kind of server document. Lists hold its summaries; its detail adds the lines. */
export interface DocumentKind<
  Summary extends Versioned,
  Detail extends Summary,
> {
  /** Also the topic of every change to these documents. */
  name: string;
  summary: z.ZodType<Summary>;
  detail: Endpoint & { params: typeof byId; reply: z.ZodType<Detail> };
}

type AnyKind = Pick<DocumentKind<Versioned, Versioned>, 'name'>;

/** Here and in `keepDetail`, a late poll or a replayed reply never undoes a newer version. */
export async function keepSummaries(
  tx: Transaction,
  scope: string,
  kind: AnyKind,
  summaries: readonly Versioned[],
): Promise<void> {
  await tx.run(
    `INSERT INTO documents (scope, kind, id, version, summary, checked_at)
     SELECT ?, ?, value ->> 'id', value ->> 'version', value, 0
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET version = excluded.version, summary = excluded.summary
     WHERE excluded.version >= version`,
    scope,
    kind.name,
    JSON.stringify(summaries),
  );
  tx.changed(kind.name);
}

export async function keepDetail<
  Summary extends Versioned,
  Detail extends Summary,
>(
  tx: Transaction,
  scope: string,
  kind: DocumentKind<Summary, Detail>,
  detail: Detail,
  { at, etag = null }: { at: number; etag?: string | null },
): Promise<void> {
  await keepSummaries(tx, scope, kind, [kind.summary.parse(detail)]);
  await tx.run(
    `UPDATE documents
     SET detail = ?1, detail_version = ?2, detail_etag = ?3, checked_at = ?4
     WHERE scope = ?5 AND kind = ?6 AND id = ?7 AND coalesce(detail_version, -1) <= ?2`,
    JSON.stringify(detail),
    detail.version,
    etag,
    at,
    scope,
    kind.name,
    detail.id,
  );
}

/**
 * Stores the reply to a write. Lists show the document from now on, until one
 * that was asked for after this write leaves it out.
 */
export async function keepWritten<
  Summary extends Versioned,
  Detail extends Summary,
>(
  tx: Transaction,
  scope: string,
  kind: DocumentKind<Summary, Detail>,
  detail: Detail,
  at: number,
): Promise<void> {
  await keepDetail(tx, scope, kind, detail, { at });
  const writeNumber = ((await writeCount.read(tx)) ?? 0) + 1;
  await writeCount.write(tx, writeNumber);
  await tx.run(
    `UPDATE documents SET write_number = ?
     WHERE scope = ? AND kind = ? AND id = ? AND version = ?`,
    writeNumber,
    scope,
    kind.name,
    detail.id,
    detail.version,
  );
}

/**
 * A server restored from a backup has lower versions than the phone has seen.
 * What is stored stays readable, and gives way to whatever is fetched next.
 */
export function distrustStoredVersions(tx: Transaction): Promise<void> {
  return tx.script(`
    UPDATE documents SET version = -1, detail_version = NULL, detail_etag = NULL;
    UPDATE replies SET etag = NULL;
  `);
}

interface DetailRow {
  detail: string;
  summary: string;
  checkedAt: number;
}

/** Those of `ids` that the phone holds in full, in that order. A newer summary shows through. */
export async function readDetails<
  Summary extends Versioned,
  Detail extends Summary,
>(
  sql: Reader,
  scope: string,
  kind: DocumentKind<Summary, Detail>,
  ids: readonly string[],
): Promise<{ detail: Detail; checkedAt: number }[]> {
  const rows = await sql.all<DetailRow>(
    `SELECT detail, summary, checked_at AS checkedAt
     FROM json_each(?) wanted
     CROSS JOIN documents d ON d.scope = ? AND d.kind = ? AND d.id = wanted.value
     WHERE detail IS NOT NULL ORDER BY wanted.key`,
    JSON.stringify(ids),
    scope,
    kind.name,
  );
  return rows.map(({ detail, summary, checkedAt }) => ({
    detail: { ...JSON.parse(detail), ...JSON.parse(summary) } as Detail,
    checkedAt,
  }));
}

export function refreshDetail<
  Summary extends Versioned,
  Detail extends Summary,
>(
  account: Account,
  kind: DocumentKind<Summary, Detail>,
  id: string,
): Promise<void> {
  const { db, scope } = account;
  const row = 'scope = ? AND kind = ? AND id = ?';
  const rowKey = [scope, kind.name, id];
  return account.inTurn(`${kind.name}/${id}`, async () => {
    const held = await db.read(sql =>
      sql.one<{ etag: string | null }>(
        `SELECT detail_etag AS etag FROM documents WHERE ${row}`,
        ...rowKey,
      ),
    );
    const request = { params: { id } } as RequestOf<typeof kind.detail>;
    const { data, etag } = await askAs(
      account,
      kind.detail,
      request,
      held?.etag,
    );
    const at = account.now();
    await db.write(async tx => {
      if (data)
        return keepDetail(tx, scope, kind, data as Detail, { at, etag });
      await tx.run(
        `UPDATE documents SET checked_at = ? WHERE ${row}`,
        at,
        ...rowKey,
      );
      tx.changed(`${kind.name}/${id}`);
    });
  });
}

export function detailSource<Summary extends Versioned, Detail extends Summary>(
  kind: DocumentKind<Summary, Detail>,
  id: string,
): Source<Detail> {
  const key = `${kind.name}/${id}`;
  return {
    key,
    origin: key,
    topics: [kind.name, key],
    async read(sql, { scope }) {
      const [stored] = await readDetails(sql, scope, kind, [id]);
      return { data: stored?.detail, checkedAt: stored?.checkedAt };
    },
    refresh: account => refreshDetail(account, kind, id),
  };
}

/** A write that needs a connection, such as cancel or approve. Its reply is stored before this resolves. */
export async function command<
  Summary extends Versioned,
  Detail extends Summary,
  E extends Endpoint & { reply: z.ZodType<Detail> },
>(
  account: Account,
  kind: DocumentKind<Summary, Detail>,
  endpoint: E,
  request: RequestOf<E>,
  idempotencyKey?: string,
): Promise<Detail> {
  const reply = await account.client.call(endpoint, request, {
    idempotencyKey,
  });
  const detail = reply as Detail;
  await account.db.write(tx =>
    keepWritten(tx, account.scope, kind, detail, account.now()),
  );
  return detail;
}
