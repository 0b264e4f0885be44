import type { Receipt, ReceiptLine, ReceiptSummary } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { locationName } from '../chain/references';
import { palletsOf } from '../deliveries/read';

/** Receipts never change, so their version is always 1. */
export const receiptSummaries = {
  alias: 'r',
  select: `
    select r.id, r.number, 1 as version, r.delivery_id, d.number as delivery_number, d.order_id, d.to_id,
           coalesce(o.number, t.number) as reference, r.location_id, ${locationName('l')} as location,
           r.session, r.at, r.created_at, r.received_by, p.name as received_by_name,
           d.line_count, r.difference_count, r.missing_pallet_count
    from receipts r
    join deliveries d on d.id = r.delivery_id
    join locations l on l.id = r.location_id
    join profiles p on p.id = r.received_by
    left join orders o on o.id = d.order_id
    left join transfers t on t.id = d.to_id`,
};

export async function readReceipt(db: Db, id: string): Promise<Receipt> {
  const summary = only(
    await db.query<ReceiptSummary>(
      `${receiptSummaries.select} where r.id = $1`,
      [id],
    ),
  );
  const lines = await db.query<ReceiptLine>(
    `select c.product_id, p.sku, p.name, l.unit, l.pieces_per_pack, l.packs_per_carton,
            c.expected_qty, c.received_qty, c.damaged_qty
     from receipt_lines c
     join delivery_lines l on l.delivery_id = $2 and l.product_id = c.product_id
     join products p on p.id = c.product_id
     where c.receipt_id = $1 order by l.position`,
    [id, summary.deliveryId],
  );
  const pallets = await palletsOf(db, summary.deliveryId);
  return {
    ...summary,
    lines,
    pallets: pallets.map(({ lines, ...pallet }) => pallet),
  };
}
