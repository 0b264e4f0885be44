import {
  type DeliverySummary,
  type Pallet,
  readCode,
} from '@outlet-link/domain';

import type { Reader } from '@/db/database';
import { outboxTopicOf } from '@/outbox/store';
import type { OutboxItem } from '@/outbox/writeKind';

import { derivedSource, type Source } from './core/source';
import { currentDeliveries, deliveries } from './deliveries';
import { type MadeReceipt, receiptWrites } from './receipts';

type PalletLabel = Pick<Pallet, 'id' | 'position' | 'qrCode' | 'status'>;

/** A delivery as the back door sees it: with its codes, and with a receipt that may still be on this phone. */
export interface Arrival extends DeliverySummary {
  codeKey: string;
  pallets: (PalletLabel & { codeKey: string })[];
  /** Its lines and pallets are on the phone, so it can be received with no signal. */
  held: boolean;
  queuedReceipt?: 'waiting' | 'failed';
}

function receiptIn({
  payload,
  problem,
}: OutboxItem<MadeReceipt>): Partial<Arrival> {
  if (problem?.receiptId) {
    const { receiptId, receivedAt = null, receivedByName = null } = problem;
    return { receiptId, receivedAt, receivedByName };
  }
  return {
    receiptId: payload.id,
    receivedAt: payload.at,
    receivedByName: payload.receivedByName,
    queuedReceipt: problem ? 'failed' : 'waiting',
  };
}

export function arrivalOf(
  delivery: DeliverySummary,
  pallets: readonly PalletLabel[] | undefined,
  queued: readonly OutboxItem<MadeReceipt>[],
): Arrival {
  const item = queued.find(({ payload }) => payload.deliveryId === delivery.id);
  return {
    ...delivery,
    ...(item && !delivery.receiptId && receiptIn(item)),
    codeKey: readCode(delivery.qrCode).key,
    pallets: (pallets ?? []).map(pallet => ({
      ...pallet,
      codeKey: readCode(pallet.qrCode).key,
    })),
    held: pallets !== undefined,
  };
}

/** SQLite picks the labels out, so that the deliveries' thousands of lines are not parsed for a list. */
async function readLabels(
  sql: Reader,
  scope: string,
  ids: readonly string[],
): Promise<Map<string, PalletLabel[]>> {
  const rows = await sql.all<{ id: string; labels: string }>(
    `SELECT d.id, (SELECT json_group_array(json_remove(pallet.value, '$.lines'))
                   FROM json_each(d.detail, '$.pallets') pallet) AS labels
     FROM json_each(?) wanted
     CROSS JOIN documents d ON d.scope = ? AND d.kind = ? AND d.id = wanted.value
     WHERE d.detail IS NOT NULL`,
    JSON.stringify(ids),
    scope,
    deliveries.name,
  );
  return new Map(
    rows.map(({ id, labels }) => [id, JSON.parse(labels) as PalletLabel[]]),
  );
}

export const arrivals: Source<Arrival[]> = derivedSource(
  currentDeliveries,
  'arrivals',
  [outboxTopicOf(receiptWrites.name)],
  async (listed, sql, account) => {
    if (!listed) return undefined;
    const ids = listed.map(({ id }) => id);
    const labels = await readLabels(sql, account.scope, ids);
    const queued = await account.outbox.store.ofKind(sql, receiptWrites);
    return listed.map(each => arrivalOf(each, labels.get(each.id), queued));
  },
);

/** Still to be received, and planned for `today` or before. */
export const isDue = (arrival: Arrival, today: string): boolean =>
  !arrival.receiptId && arrival.date <= today;
