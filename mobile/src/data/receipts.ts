import {
  api,
  isDifference,
  type Problem,
  type Receipt,
  type ReceiptSummary,
  receiptSummary,
} from '@outlet-link/domain';

import type { Reader, Transaction } from '@/db/database';
import { outboxTopicOf } from '@/outbox/store';
import { step, type WriteKind } from '@/outbox/writeKind';

import { type Account, scopeOf } from './core/account';
import { detailSource, type DocumentKind, keepWritten } from './core/documents';
import { isRecent, listSource } from './core/lists';
import { derivedSource, type Source } from './core/source';
import { deliveries } from './deliveries';
import { differencesOf, differenceText, refusalText } from './receiptText';

export const receipts: DocumentKind<ReceiptSummary, Receipt> = {
  name: 'receipt',
  summary: receiptSummary,
  detail: api.receipt,
};

/** Kept on the phone, so that "Already received" leads somewhere with no signal. */
export const recentReceipts = listSource(receipts, api.receipts, {
  query: { limit: 10 },
  prefetch: isRecent,
});

/** A receipt without what only the server can add. */
export type MadeReceipt = Pick<
  Receipt,
  | 'id'
  | 'deliveryId'
  | 'deliveryNumber'
  | 'orderId'
  | 'toId'
  | 'reference'
  | 'location'
  | 'session'
  | 'at'
  | 'receivedByName'
  | 'lines'
  | 'pallets'
>;

/** The server raised the delivery's version too, so a late poll cannot offer it for receiving again. */
async function noteOnDelivery(
  tx: Transaction,
  scope: string,
  receipt: Receipt,
): Promise<void> {
  await tx.run(
    `UPDATE documents
     SET version = version + 1,
         summary = json_set(json_patch(summary, ?), '$.version', version + 1)
     WHERE scope = ? AND kind = ? AND id = ? AND summary ->> 'receiptId' IS NULL`,
    JSON.stringify({
      status: 'delivered',
      receiptId: receipt.id,
      receivedAt: receipt.at,
      receivedByName: receipt.receivedByName,
    }),
    scope,
    deliveries.name,
    receipt.deliveryId,
  );
  tx.changed(deliveries.name);
}

export const receiptWrites: WriteKind<MadeReceipt> = {
  name: 'receipt',
  documentKey: ({ deliveryId }) => `receipt/${deliveryId}`,
  once: true,
  steps: [
    step(api.createReceipt, {
      request: ({ authorId, locationId, payload }) => ({
        body: {
          authorId,
          locationId,
          id: payload.id,
          deliveryId: payload.deliveryId,
          session: payload.session,
          at: payload.at,
          palletIds: payload.pallets
            .filter(({ status }) => status === 'received')
            .map(({ id }) => id),
          lines: payload.lines
            .filter(isDifference)
            .map(({ productId, receivedQty, damagedQty }) => ({
              productId,
              receivedQty,
              damagedQty,
            })),
        },
      }),
      async record(tx, receipt, item) {
        const scope = scopeOf(item);
        const at = Date.parse(receipt.createdAt);
        await keepWritten(tx, scope, receipts, receipt, at);
        await noteOnDelivery(tx, scope, receipt);
      },
    }),
  ],
  describe({ payload: { id, deliveryNumber, lines, pallets }, problem }, t) {
    const differences = lines.filter(isDifference);
    return {
      title: t('receiving.receipt.for', { delivery: deliveryNumber }),
      emblem: 'receipt',
      reason: problem ? refusalText(problem, t) : undefined,
      link: {
        label: t('receiving.viewReceipt'),
        route: 'Receipt',
        id: problem?.receiptId ?? id,
      },
      contents: [
        ...pallets
          .filter(({ status }) => status === 'missing')
          .map(({ position }) => ({
            label: t('receiving.pallet', { position }),
            value: t('common.statuses.missing'),
          })),
        ...differences.map(line => ({
          label: line.name,
          value: differencesOf(line)
            .map(difference => differenceText(difference, t))
            .join(', '),
        })),
        {
          label: t('receiving.asExpected'),
          value: t('common.lines', {
            count: lines.length - differences.length,
          }),
        },
      ],
    };
  },
};

export interface ShownReceipt
  extends MadeReceipt, Partial<Pick<Receipt, 'number' | 'createdAt'>> {
  /** Set while it is only on this phone. */
  queued?: { problem: Problem | null };
}

async function queuedReceipt(
  sql: Reader,
  { outbox }: Account,
  id: string,
): Promise<ShownReceipt | undefined> {
  const items = await outbox.store.ofKind(sql, receiptWrites);
  const item = items.find(({ payload }) => payload.id === id);
  return item && { ...item.payload, queued: { problem: item.problem } };
}

/** The server's receipt, or this phone's while it waits or has been refused. */
export function receiptDetail(id: string): Source<ShownReceipt> {
  const stored = detailSource(receipts, id);
  return {
    ...derivedSource<Receipt, ShownReceipt>(
      stored,
      'or queued',
      [outboxTopicOf(receiptWrites.name)],
      async (receipt, sql, account) =>
        receipt ?? queuedReceipt(sql, account, id),
    ),
    async refresh(account) {
      const queued = await account.db.read(sql =>
        queuedReceipt(sql, account, id),
      );
      if (!queued) await stored.refresh?.(account);
    },
  };
}
