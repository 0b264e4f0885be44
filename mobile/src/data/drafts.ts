import {
  api,
  channelOf,
  type DeliveryWindow,
  type Order,
  type OrderChannel,
  orderChannels,
  type OrderLine,
  piecesOf,
} from '@outlet-link/domain';

import { isRefusal } from '@/api/errors';
import { outboxTopicOf } from '@/outbox/store';
import type { OutboxItem } from '@/outbox/writeKind';

import type { Account } from './core/account';
import { command, readDetails, refreshDetail } from './core/documents';
import { listSource } from './core/lists';
import { derivedSource, readNow, type Source } from './core/source';
import {
  type DraftEdits,
  draftEdits,
  draftKey,
  type LineEdit,
} from './draftEdits';
import type { LineChange } from './lineChanges';
import { orderDetail, orders } from './orders';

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
}

const serverDrafts = listSource(orders, api.drafts, {
  holds: order => order.status === 'draft',
  detailed: true,
});

function overlay(
  { profile }: Account,
  channel: OrderChannel,
  stored: Order | undefined,
  items: OutboxItem<DraftEdits>[],
): Draft {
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
    channel,
    onServer: stored && { id: stored.id, version: stored.version },
    lines: [...lines.values()],
    waiting: items.length > 0,
  };
}

function draftsOf(channels: readonly OrderChannel[]): Source<Draft[]> {
  const topics = [outboxTopicOf(draftEdits.name)];
  return derivedSource(
    serverDrafts,
    channels.join(),
    topics,
    async (summaries = [], sql, account) => {
      // A replayed reply can bring back an earlier draft until the next poll: the newest counts.
      const newestFirst = [...summaries].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      );
      const ids = channels.flatMap(
        channel =>
          newestFirst.find(order => channelOf(order) === channel)?.id ?? [],
      );
      const stored = await readDetails(sql, account.scope, orders, ids);
      const items = await account.outbox.store.ofKind(sql, draftEdits);
      return channels.map(channel =>
        overlay(
          account,
          channel,
          stored.find(({ detail }) => channelOf(detail) === channel)?.detail,
          items.filter(item => item.payload.channel === channel),
        ),
      );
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

/** Sends the draft's waiting edits, and gives the draft as the server then has it. */
export async function settleDraft(
  account: Account,
  channel: OrderChannel,
): Promise<Draft> {
  await account.outbox.flush(draftKey(channel));
  await serverDrafts.refresh?.(account);
  return (await readNow(account, draftOf(channel))) as Draft;
}

/**
 * Submits the version and window that the user reviewed. If the draft turns
 * out to be submitted already, as after a lost reply, that order is the result.
 */
export async function submitDraft(
  account: Account,
  { id, version }: Pick<Order, 'id' | 'version'>,
  { deliveryDate, deliverySlot }: DeliveryWindow,
): Promise<Order> {
  try {
    return await command(
      account,
      orders,
      api.submitOrder,
      { params: { id }, body: { version, deliveryDate, deliverySlot } },
      // The same request gets the same key, even after a restart.
      `${id}-${version}-${deliveryDate}-${deliverySlot}`,
    );
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await refreshDetail(account, orders, id).catch(() => undefined);
    const order = await readNow(account, orderDetail(id));
    if (order?.submittedAt) return order;
    throw error;
  }
}

/** Needs a connection once the server knows the draft, or may do. */
export async function discardDraft(
  account: Account,
  shown: Draft,
): Promise<void> {
  const { db, outbox } = account;
  const key = draftKey(shown.channel);
  const items = await db.read(sql => outbox.store.ofDocument(sql, key));
  const unsure = items.some(item => item.mayHaveArrived);
  const { onServer } = unsure
    ? await settleDraft(account, shown.channel)
    : shown;
  if (onServer) {
    const { id, version } = onServer;
    await command(
      account,
      orders,
      api.discardDraft,
      { params: { id }, body: { version } },
      `${id}-${version}-discard`,
    );
  }
  await db.write(async tx => {
    for (const item of await outbox.store.ofDocument(tx, key)) {
      await outbox.store.remove(tx, item);
    }
  });
}
