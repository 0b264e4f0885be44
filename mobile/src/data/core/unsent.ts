import type { Reader } from '@/db/database';
import { outboxTopicOf } from '@/outbox/store';
import type { OutboxItem, WriteKind } from '@/outbox/writeKind';

import type { Account } from './account';
import { derivedSource, type Source } from './source';

/** Marks a row that shows something the server does not have yet. Both values are a StatusChip's. */
export interface Unsent {
  unsent?: 'waiting' | 'failed';
}

export function unsentState(items: readonly OutboxItem[]): Unsent['unsent'] {
  if (items.length === 0) return undefined;
  return items.some(item => item.problem) ? 'failed' : 'waiting';
}

interface Identified {
  id: string;
}

/** A write that makes a document, and how that looks until the server has it. */
export interface Making<Payload extends Identified, Shown> {
  kind: WriteKind<Payload>;
  show(item: OutboxItem<Payload>, account: Account): Shown;
}

/** A newest-first list, led by the documents that have yet to be sent. */
export function listWithUnsent<
  Row extends Identified,
  Payload extends Identified,
  Shown,
>(
  list: Source<Row[]>,
  { kind, show }: Making<Payload, Shown>,
): Source<((Row | Shown) & Unsent)[]> {
  return derivedSource(
    list,
    'with unsent',
    [outboxTopicOf(kind.name)],
    async (rows, sql, account) => {
      const items = await account.outbox.store.ofKind(sql, kind);
      // After a lost reply, a poll can bring the document before the outbox has let go of it.
      const arrived = new Set(rows?.map(row => row.id));
      const unsent = items
        .filter(item => !arrived.has(item.payload.id))
        .map(item => ({ ...show(item, account), unsent: unsentState([item]) }));
      return unsent.length > 0 ? [...unsent.reverse(), ...(rows ?? [])] : rows;
    },
  );
}

/** A document's detail, from the outbox until the server has it. */
export function detailWithUnsent<
  Detail extends Identified,
  Payload extends Identified,
  Shown,
>(
  detail: Source<Detail>,
  id: string,
  { kind, show }: Making<Payload, Shown>,
): Source<(Detail | Shown) & Unsent> {
  const itemOf = async (sql: Reader, { outbox }: Account) =>
    (await outbox.store.ofKind(sql, kind)).find(item => item.payload.id === id);
  return {
    ...derivedSource<Detail, (Detail | Shown) & Unsent>(
      detail,
      'or unsent',
      [outboxTopicOf(kind.name)],
      async (stored, sql, account) => {
        if (stored) return stored;
        const item = await itemOf(sql, account);
        return item && { ...show(item, account), unsent: unsentState([item]) };
      },
    ),
    async refresh(account) {
      // The server would only say that it has no such document.
      if (await account.db.read(sql => itemOf(sql, account))) return;
      await detail.refresh?.(account);
    },
  };
}
