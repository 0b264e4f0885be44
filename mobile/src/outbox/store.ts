import type { Problem } from '@outlet-link/domain';

import type { Reader, SqlValue, Transaction } from '@/db/database';

import { serverErrorsBeforePassing } from './retryPolicy';
import type { OutboxItem, WriteKind } from './writeKind';

export const outboxTopic = 'outbox';
/** Changes only with the items of one kind. */
export const outboxTopicOf = (kind: string): string => `outbox:${kind}`;

export interface Author {
  authorId: string;
  locationId: string;
}

/** An item with what only the sender needs. */
export interface QueuedItem<Payload = unknown> extends OutboxItem<Payload> {
  operationId: string;
  serverErrors: number;
  frozen: boolean;
}

export interface OutboxCounts {
  /** Documents, not items. One with a failed item counts as failed only. */
  waiting: number;
  failed: number;
}

interface Row extends Omit<
  QueuedItem<string>,
  'problem' | 'hasPhoto' | 'frozen' | 'stuck' | 'mayHaveArrived'
> {
  format: number;
  problem: string | null;
  hasPhoto: number;
  frozen: number;
  unanswered: number;
}

const unattempted = 'request = NULL, server_errors = 0, unanswered = 0';

const formatOf = (kind: WriteKind): number => (kind.upgrades?.length ?? 0) + 1;

/** The rows of one account's outbox. */
export class OutboxStore {
  constructor(
    private readonly author: Author,
    private readonly kinds: readonly WriteKind[],
    private readonly newId: () => string,
  ) {}

  kindOf(item: Pick<OutboxItem, 'kind'>): WriteKind {
    const kind = this.kinds.find(({ name }) => name === item.kind);
    if (!kind) throw new Error(`Unknown kind of write: ${item.kind}`);
    return kind;
  }

  /** Everything that this person has waiting, wherever they saved it. */
  all(sql: Reader): Promise<QueuedItem[]> {
    return this.select(sql, 'ORDER BY seq');
  }

  /** The items to lay over this location's lists. */
  ofKind<Payload>(
    sql: Reader,
    kind: WriteKind<Payload>,
  ): Promise<QueuedItem<Payload>[]> {
    return this.select(
      sql,
      'AND location_id = ? AND kind = ? ORDER BY seq',
      this.author.locationId,
      kind.name,
    );
  }

  ofDocument(sql: Reader, documentKey: string): Promise<QueuedItem[]> {
    return this.select(
      sql,
      'AND location_id = ? AND document_key = ? ORDER BY seq',
      this.author.locationId,
      documentKey,
    );
  }

  async find(sql: Reader, seq: number): Promise<QueuedItem | undefined> {
    return (await this.select(sql, 'AND seq = ?', seq))[0];
  }

  async next(sql: Reader, afterSeq: number): Promise<QueuedItem | undefined> {
    // The plus keeps SQLite on the primary key, which is already in order.
    const row = await sql.one<{ seq: number }>(
      'SELECT seq FROM outbox WHERE seq > ? AND +author_id = ? ORDER BY seq LIMIT 1',
      afterSeq,
      this.author.authorId,
    );
    return row && this.find(sql, row.seq);
  }

  async photoOf(sql: Reader, seq: number): Promise<Uint8Array | null> {
    const row = await sql.one<{ photo: Uint8Array | null }>(
      'SELECT photo FROM outbox WHERE seq = ? AND author_id = ?',
      seq,
      this.author.authorId,
    );
    return row?.photo ?? null;
  }

  async counts(sql: Reader): Promise<OutboxCounts> {
    const row = await sql.one<OutboxCounts>(
      `SELECT count(*) FILTER (WHERE refusals = 0) AS waiting,
              count(*) FILTER (WHERE refusals > 0) AS failed
       FROM (SELECT count(problem) AS refusals FROM outbox WHERE author_id = ?
             GROUP BY document_key, location_id)`,
      this.author.authorId,
    );
    return row ?? { waiting: 0, failed: 0 };
  }

  async add<Payload>(
    tx: Transaction,
    kind: WriteKind<Payload>,
    payload: Payload,
    { photo, savedAt }: { photo: Uint8Array | null; savedAt: number },
  ): Promise<void> {
    const documentKey = kind.documentKey(payload);
    const last = (await this.ofDocument(tx, documentKey)).at(-1);
    if (last?.kind === kind.name) {
      if (kind.once) return;
      const untouched = !last.frozen && last.step === 0;
      const merged =
        untouched && kind.merge?.(last.payload as Payload, payload);
      if (merged)
        return this.rewrite(tx, last, merged, 'saved_at = ?', savedAt);
    }
    await tx.run(
      `INSERT INTO outbox (author_id, location_id, kind, document_key, saved_at,
                           operation_id, format, payload, photo)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      this.author.authorId,
      this.author.locationId,
      kind.name,
      documentKey,
      savedAt,
      this.newId(),
      formatOf(kind),
      JSON.stringify(payload),
      photo,
    );
    this.announce(tx, kind.name);
  }

  /** Notes an attempt before it is made, and gives its request: as first attempted, even by an earlier release. */
  async beginAttempt(
    tx: Transaction,
    item: QueuedItem,
    request: unknown,
  ): Promise<unknown> {
    await this.update(
      tx,
      item,
      'request = coalesce(request, ?), unanswered = unanswered + 1',
      JSON.stringify(request),
    );
    const row = await tx.one<{ request: string }>(
      'SELECT request FROM outbox WHERE seq = ?',
      item.seq,
    );
    return row && JSON.parse(row.request);
  }

  advance(tx: Transaction, item: QueuedItem, payload: unknown): Promise<void> {
    const assignments = `step = ?, ${unattempted}`;
    return this.rewrite(tx, item, payload, assignments, item.step + 1);
  }

  /** Starts an item again as a new operation, with another photo or none. */
  restart(
    tx: Transaction,
    item: OutboxItem,
    photo: Uint8Array | null,
  ): Promise<void> {
    return this.update(
      tx,
      item,
      `step = 0, problem = NULL, operation_id = ?, photo = ?, ${unattempted}`,
      this.newId(),
      photo,
    );
  }

  refuse(tx: Transaction, item: OutboxItem, problem: Problem): Promise<void> {
    // The server checks the caller's role before it looks for an earlier
    // success. Any other refusal proves that no attempt took effect.
    const unanswered = problem.code === 'forbidden' ? 'unanswered - 1' : '0';
    return this.update(
      tx,
      item,
      `problem = ?, server_errors = 0, unanswered = ${unanswered}`,
      JSON.stringify(problem),
    );
  }

  clearRefusal(tx: Transaction, item: OutboxItem): Promise<void> {
    return this.update(tx, item, 'problem = NULL');
  }

  countServerError(tx: Transaction, item: OutboxItem): Promise<void> {
    return this.update(tx, item, 'server_errors = server_errors + 1');
  }

  async remove(tx: Transaction, item: OutboxItem): Promise<void> {
    await tx.run('DELETE FROM outbox WHERE seq = ?', item.seq);
    this.announce(tx, item.kind);
  }

  private rewrite(
    tx: Transaction,
    item: OutboxItem,
    payload: unknown,
    assignments: string,
    ...values: SqlValue[]
  ): Promise<void> {
    return this.update(
      tx,
      item,
      `format = ?, payload = ?, ${assignments}`,
      formatOf(this.kindOf(item)),
      JSON.stringify(payload),
      ...values,
    );
  }

  private async update(
    tx: Transaction,
    item: OutboxItem,
    assignments: string,
    ...values: SqlValue[]
  ): Promise<void> {
    const statement = `UPDATE outbox SET ${assignments} WHERE seq = ?`;
    await tx.run(statement, ...values, item.seq);
    this.announce(tx, item.kind);
  }

  private announce(tx: Transaction, kind: string): void {
    tx.changed(outboxTopic);
    tx.changed(outboxTopicOf(kind));
  }

  private async select<Payload>(
    sql: Reader,
    clause: string,
    ...values: SqlValue[]
  ): Promise<QueuedItem<Payload>[]> {
    const rows = await sql.all<Row>(
      `SELECT seq, author_id AS authorId, location_id AS locationId, kind,
              document_key AS documentKey, saved_at AS savedAt,
              operation_id AS operationId, step, server_errors AS serverErrors,
              unanswered, problem, format, payload, request IS NOT NULL AS frozen,
              length(photo) IS NOT NULL AS hasPhoto
       FROM outbox WHERE author_id = ? ${clause}`,
      this.author.authorId,
      ...values,
    );
    return rows.map(({ format, unanswered, ...row }) => {
      const { steps, upgrades = [] } = this.kindOf(row);
      const payload = upgrades
        .slice(format - 1)
        .reduce<unknown>(
          (older, upgrade) => upgrade(older as never),
          JSON.parse(row.payload),
        );
      return {
        ...row,
        payload: payload as Payload,
        problem: row.problem ? (JSON.parse(row.problem) as Problem) : null,
        hasPhoto: row.hasPhoto === 1,
        frozen: row.frozen === 1,
        stuck: row.serverErrors >= serverErrorsBeforePassing,
        mayHaveArrived: unanswered > 0 && row.step === steps.length - 1,
      };
    });
  }
}
