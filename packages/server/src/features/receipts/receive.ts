import {
  type DeliverySummary,
  isDifference,
  type ReceiptInput,
} from '@outlet-link/domain';

import { columnsOf, type Db } from '../../db/database';
import type { Person } from '../../http/callers';
import { claimId } from '../../http/documents';
import { Refusal } from '../../http/refusal';
import { plausibleTime } from '../../time';
import { findDelivery } from '../deliveries/access';
import { deliveryIsVoid, setDeliveryStatus } from '../deliveries/moves';
import { readDeliverySummary } from '../deliveries/read';
import { lockSource, settleSource } from '../deliveries/sources';
import { recordEvents } from '../events/events';

function refuseSecondReceipt(delivery: DeliverySummary, id: string) {
  const { receiptId, receivedAt, receivedByName } = delivery;
  if (!receiptId || receiptId === id) return;
  throw new Refusal('already_received', 'Already received', {
    receiptId,
    receivedAt: receivedAt ?? undefined,
    receivedByName: receivedByName ?? undefined,
  });
}

/** Every shipped line with its counts; one that was left out arrived as expected. */
async function countedLines(
  tx: Db,
  delivery: DeliverySummary,
  { lines }: ReceiptInput,
) {
  const shipped = await tx.query<{ productId: string; pieces: number }>(
    'select product_id, pieces from delivery_lines where delivery_id = $1',
    [delivery.id],
  );
  const counts = new Map(lines.map(line => [line.productId, line]));
  const counted = shipped.map(({ productId, pieces }) => ({
    productId,
    expectedQty: pieces,
    receivedQty: pieces,
    damagedQty: 0,
    ...counts.get(productId),
  }));
  shipped.forEach(line => counts.delete(line.productId));
  const [stray] = counts.keys();
  if (stray) {
    throw new Refusal(
      'unknown_product',
      `The product ${stray} is not on delivery ${delivery.number}.`,
    );
  }
  return counted;
}

/** Gives how many are missing. */
async function markPallets(
  tx: Db,
  delivery: DeliverySummary,
  { palletIds }: ReceiptInput,
) {
  const pallets = await tx.query<{ id: string }>(
    `update pallets set status = case when id = any($2) then 'received' else 'missing' end
     where delivery_id = $1 returning id`,
    [delivery.id, palletIds],
  );
  const stray = palletIds.find(id => !pallets.some(pallet => pallet.id === id));
  if (stray) {
    throw new Refusal(
      'invalid_request',
      `The pallet ${stray} is not on delivery ${delivery.number}.`,
    );
  }
  return pallets.length - new Set(palletIds).size;
}

/** Makes the delivery's one receipt, and moves the delivery and its order or transfer on. */
export async function receiveDelivery(
  tx: Db,
  receiver: Person,
  input: ReceiptInput,
  now: Date,
): Promise<void> {
  const facts = await findDelivery(tx, receiver, input.deliveryId);
  if (facts.locationId !== receiver.locationId) {
    throw new Refusal(
      'forbidden',
      'A delivery is received by those to whom it is sent.',
    );
  }
  const source = await lockSource(tx, facts, now);
  const delivery = await readDeliverySummary(tx, facts.id);
  refuseSecondReceipt(delivery, input.id);
  // Confirm pressed twice gives the same counts at two times.
  const { at, session, ...content } = input;
  const { fingerprint, isRepeat } = await claimId(
    tx,
    'receipts',
    receiver,
    content,
  );
  if (isRepeat) return;
  if (delivery.voided) throw deliveryIsVoid(delivery);

  const lines = await countedLines(tx, delivery, input);
  const missing = await markPallets(tx, delivery, input);
  await tx.query(
    `insert into receipts (id, fingerprint, delivery_id, location_id, dc_id, session, at, received_by,
                           difference_count, missing_pallet_count, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      ...[
        input.id,
        fingerprint,
        facts.id,
        facts.locationId,
        facts.dcId,
        session,
        new Date(at),
      ],
      ...[receiver.profileId, lines.filter(isDifference).length, missing, now],
    ],
  );
  await tx.query(
    `insert into receipt_lines (receipt_id, product_id, expected_qty, received_qty, damaged_qty)
     select $1, * from unnest($2::uuid[], $3::bigint[], $4::bigint[], $5::bigint[])`,
    [
      input.id,
      ...columnsOf(
        lines,
        'productId',
        'expectedQty',
        'receivedQty',
        'damagedQty',
      ),
    ],
  );
  await recordEvents(
    tx,
    'receipt',
    [{ docId: input.id, status: 'received' }],
    receiver,
    now,
  );

  await tx.query(
    'update deliveries set receipt_created_at = $2, version = version + 1 where id = $1',
    [facts.id, now],
  );
  const times = { at: plausibleTime(at, facts.createdAt, now), now };
  await setDeliveryStatus(
    tx,
    delivery,
    { status: 'delivered' },
    receiver,
    times,
  );
  await settleSource(tx, source, receiver, now, times.at);
}
