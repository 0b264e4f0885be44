import {
  api,
  type DeliveryWindow,
  type Line,
  type Order,
  type OrderChannel,
  sameAmount,
} from '@outlet-link/domain';

import { isRefusal, NoAnswer } from '@/api/errors';
import type { Transaction } from '@/db/database';

import type { Account } from './core/account';
import { syncCatalogue } from './core/catalogueSync';
import { command } from './core/documents';
import { readNow } from './core/source';
import { changeNotices, draftKey } from './draftEdits';
import {
  type Draft,
  draftOf,
  refreshDrafts,
  unconfirmedSubmits,
} from './drafts';
import { checkOrder, orders } from './orders';
import { schedule } from './schedule';

/** Why a draft was not submitted, or not known to be. */
export type Obstacle =
  /** It is not the draft that the person was looking at. */
  | { kind: 'changed' }
  | { kind: 'faults'; draft: Draft }
  | { kind: 'window'; window: DeliveryWindow }
  /** Certainly not submitted. */
  | { kind: 'unreachable'; reason: string }
  /** The submit was sent, and may have arrived. */
  | { kind: 'unanswered' };

/** A draft as it stood on screen. */
export type ShownDraft = Omit<Draft, 'lines'> & { lines: readonly Line[] };

export interface Reviewed {
  kind: 'reviewed';
  draft: Draft;
  onServer: Pick<Order, 'id' | 'version'>;
}

/** Sends the draft's waiting edits, and gives the draft as the server then has it. */
async function settle(account: Account, channel: OrderChannel): Promise<Draft> {
  await account.outbox.flush(draftKey(channel));
  await refreshDrafts(account);
  return (await readNow(account, draftOf(channel))) as Draft;
}

/** Versions cannot tell, since the person's own waiting edits raise them too. */
function sameLines(shown: ShownDraft, settled: Draft): boolean {
  const lines = new Map(shown.lines.map(line => [line.productId, line]));
  return (
    settled.lines.length === lines.size &&
    settled.lines.every(line => {
      const seen = lines.get(line.productId);
      return sameAmount(line, seen) && line.pieces === seen?.pieces;
    })
  );
}

function faultsOf(account: Account, draft: Draft): Obstacle {
  // The lines' messages quote today's limits and pack sizes. Failing this, the next poll brings them.
  syncCatalogue(account).catch(() => undefined);
  return { kind: 'faults', draft };
}

/** Finds the server's version of the very lines that were on screen. */
export async function reviewDraft(
  account: Account,
  shown: ShownDraft,
): Promise<Reviewed | Obstacle> {
  try {
    const draft = await settle(account, shown.channel);
    const hasNews = draft.notices.length > shown.notices.length;
    if (!draft.onServer || hasNews || !sameLines(shown, draft))
      return { kind: 'changed' };
    if (draft.lines.some(line => line.fault)) return faultsOf(account, draft);
    return { kind: 'reviewed', draft, onServer: draft.onServer };
  } catch (error) {
    if (!(error instanceof NoAnswer)) throw error;
    return shown.unconfirmed
      ? { kind: 'unanswered' }
      : { kind: 'unreachable', reason: error.message };
  }
}

function markUnconfirmed({ db, scope }: Account, id: string): Promise<void> {
  return db.write(async tx => {
    const earlier = (await unconfirmedSubmits.get(tx, scope)) ?? [];
    await unconfirmedSubmits.keep(tx, scope, [...earlier, id]);
  });
}

/** Sends one submit, and never a second by itself: a lost reply is only looked into. */
export async function submitDraft(
  account: Account,
  { draft, onServer: { id, version } }: Reviewed,
  { deliveryDate, deliverySlot }: DeliveryWindow,
): Promise<{ kind: 'submitted'; order: Order } | Obstacle> {
  try {
    const order = await command(
      account,
      orders,
      api.submitOrder,
      { params: { id }, body: { version, deliveryDate, deliverySlot } },
      // The same request gets the same key, even after a restart.
      `${id}-${version}-${deliveryDate}-${deliverySlot}`,
    );
    return { kind: 'submitted', order };
  } catch (error) {
    if (error instanceof NoAnswer) {
      await markUnconfirmed(account, id);
      const order = await checkOrder(account, id);
      if (order?.submittedAt) return { kind: 'submitted', order };
      if (!order) return { kind: 'unanswered' };
      await refreshDrafts(account).catch(() => undefined);
      return { kind: 'unreachable', reason: error.message };
    }
    if (isRefusal(error, 'window_changed') && error.problem.window) {
      schedule.refresh?.(account).catch(() => undefined);
      return { kind: 'window', window: error.problem.window };
    }
    if (!isRefusal(error, 'draft_changed', 'invalid_lines')) throw error;
    const current = await settle(account, draft.channel);
    return isRefusal(error, 'invalid_lines')
      ? faultsOf(account, current)
      : { kind: 'changed' };
  }
}

/** Needs a connection once the server knows the draft, or may do. False: it had changed, and stays. */
export async function discardDraft(
  account: Account,
  shown: Draft,
): Promise<boolean> {
  const { db, outbox, scope } = account;
  const { channel } = shown;
  const waitingItems = (tx: Transaction) =>
    outbox.store.ofDocument(tx, draftKey(channel));
  async function forget(tx: Transaction) {
    for (const item of await waitingItems(tx))
      await outbox.store.remove(tx, item);
    await changeNotices(tx, scope, channel, () => []);
  }

  // One transaction, so that the sender cannot take an edit between the look and the removal.
  const known = await db.write(async tx => {
    const items = await waitingItems(tx);
    const { data: stored } = await draftOf(channel).read(tx, account);
    if (stored?.onServer || items.some(item => item.mayHaveArrived)) {
      return { stored, refused: items.some(item => item.problem) };
    }
    await forget(tx);
  });
  if (!known) return true;

  // Refused edits would never settle; they go with the draft.
  const current = known.refused ? known.stored : await settle(account, channel);
  if (!current || !sameLines(shown, current)) return false;
  if (current.onServer) {
    const { id, version } = current.onServer;
    await command(account, orders, api.discardDraft, {
      params: { id },
      body: { version },
    });
  }
  await db.write(forget);
  return true;
}
