import {
  api,
  channelOf,
  type DraftNotice,
  type Order,
  type OrderChannel,
  orderChannels,
  type OrderLine,
  piecesOf,
} from '@outlet-link/domain';

import { outboxTopicOf } from '@/outbox/store';
import type { OutboxItem } from '@/outbox/writeKind';

import type { Account } from './core/account';
import { readDetails } from './core/documents';
import { listSource } from './core/lists';
import { derivedSource, type Source } from './core/source';
import { unsentForm } from './core/unsentForms';
import {
  changeNotices,
  type DraftEdits,
  draftEdits,
  draftNotices,
  type LineEdit,
} from './draftEdits';
import type { LineChange } from './lineChanges';
import { orders } from './orders';

export interface DraftLine extends OrderLine {
  /** This value is on the phone only, so far. */
  waiting?: true;
}

/** The server's draft with this person's waiting edits laid over it. */
export interface Draft {
  channel: OrderChannel;
  /** Undefined until the server has the draft. */
  onServer?: Pick<Order, 'id' | 'version'>;
  lines: DraftLine[];
  waiting: boolean;
  notices: DraftNotice[];
  /** A submit went unanswered, so this may be an order by now. */
  unconfirmed: boolean;
}

/** The ids of drafts whose submit has had no answer. */
export const unconfirmedSubmits = unsentForm<string[]>('unconfirmed submits');

const draftList = listSource(orders, api.drafts, {
  holds: order => order.status === 'draft',
  detailed: true,
});

/** A list asked for after a submit settles it: the draft is in it, or has become an order. */
export async function refreshDrafts(account: Account): Promise<void> {
  const { db, scope } = account;
  const before = await db.read(sql => unconfirmedSubmits.get(sql, scope));
  await draftList.refresh?.(account);
  if (!before?.length) return;
  await db.write(async tx => {
    const now = (await unconfirmedSubmits.get(tx, scope)) ?? [];
    await unconfirmedSubmits.keep(tx, scope, now.slice(before.length));
  });
}

function overlay(
  { profile }: Account,
  stored: Order | undefined,
  items: OutboxItem<DraftEdits>[],
): Pick<Draft, 'onServer' | 'lines' | 'waiting'> {
  const lines = new Map<string, DraftLine>(
    stored?.lines.map(line => [line.productId, line]),
  );
  for (const { seen, value, ...product } of items.flatMap(
    item => item.payload.edits,
  )) {
    if (!value) {
      lines.delete(product.productId);
      continue;
    }
    lines.set(product.productId, {
      ...product,
      ...value,
      pieces: piecesOf(value, value),
      setBy: profile.id,
      setByName: profile.name,
      alreadyIn: null,
      fault: null,
      waiting: true,
    });
  }
  return {
    onServer: stored && { id: stored.id, version: stored.version },
    lines: [...lines.values()],
    waiting: items.length > 0,
  };
}

function draftsOf(channels: readonly OrderChannel[]): Source<Draft[]> {
  const topics = [
    outboxTopicOf(draftEdits.name),
    ...unconfirmedSubmits.topics,
    ...draftNotices.topics,
  ];
  return derivedSource(
    { ...draftList, refresh: refreshDrafts },
    channels.join(),
    topics,
    async (summaries = [], sql, account) => {
      const { scope, outbox } = account;
      // A replayed reply can bring back an earlier draft until the next poll: the newest counts.
      const newestFirst = [...summaries].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      );
      const ids = channels.flatMap(
        channel =>
          newestFirst.find(order => channelOf(order) === channel)?.id ?? [],
      );
      const details = await readDetails(sql, scope, orders, ids);
      const items = await outbox.store.ofKind(sql, draftEdits);
      const unconfirmed = (await unconfirmedSubmits.get(sql, scope)) ?? [];
      const notices = await draftNotices.get(sql, scope);
      return channels.map(channel => {
        const stored = details.find(
          ({ detail }) => channelOf(detail) === channel,
        )?.detail;
        const edits = items.filter(item => item.payload.channel === channel);
        return {
          channel,
          ...overlay(account, stored, edits),
          notices: notices?.[channel] ?? [],
          unconfirmed: !!stored && unconfirmed.includes(stored.id),
        };
      });
    },
  );
}

/** One for each line and for Van Sales, empty ones too. */
export const drafts = draftsOf(orderChannels);

export function draftOf(channel: OrderChannel): Source<Draft> {
  return derivedSource(draftsOf([channel]), 'only', [], async all => all?.[0]);
}

/** Saves on the phone. `shown` is the draft that the person was looking at. */
export function editDraft(
  account: Account,
  shown: Pick<Draft, 'channel' | 'onServer'>,
  changes: readonly LineChange[],
): Promise<void> {
  const edits = changes.map(({ product, amount, seen }): LineEdit => {
    const { id, sku, name, piecesPerPack, packsPerCarton } = product;
    return {
      productId: id,
      sku,
      name,
      value: amount && {
        unit: amount.unit,
        qty: amount.qty,
        piecesPerPack,
        packsPerCarton,
      },
      seen: seen && { unit: seen.unit, qty: seen.qty },
    };
  });
  return account.outbox.save(enqueue =>
    enqueue(draftEdits, {
      channel: shown.channel,
      draftId: shown.onServer?.id,
      editedAt: account.now(),
      edits,
    }),
  );
}

export function dismissNotices(
  { db, scope }: Account,
  channel: OrderChannel,
): Promise<void> {
  return db.write(tx => changeNotices(tx, scope, channel, () => []));
}
