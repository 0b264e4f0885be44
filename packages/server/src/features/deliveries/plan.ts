import {
  type DeliveryPlan,
  type OpenLine,
  openLines,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { type Caller, isInScope, scopeOf } from '../../http/callers';
import { notFound, Refusal } from '../../http/refusal';
import { recordEvents } from '../events/events';
import { insertLines, linesOf } from '../lines/lines';
import { checkPalletCodes, claimCodes, mintLabels } from './codes';
import { voidDeliveries } from './moves';
import { type SentPallet, shipmentOf } from './shipment';
import { lockSource, settleSource, type Source } from './sources';

/** The active drivers whom a caller may assign: for a manager, those of their own DC. */
export function driversFor(
  db: Db,
  caller: Caller,
): Promise<{ id: string; name: string }[]> {
  return db.query(
    `select id, name from profiles
     where role = 'driver' and active and dc_id = coalesce($1, dc_id) order by name, id`,
    [scopeOf(caller).dcId],
  );
}

async function checkDriver(db: Db, caller: Caller, driverId: string) {
  const drivers = await driversFor(db, caller);
  if (!drivers.some(driver => driver.id === driverId)) {
    throw new Refusal(
      'invalid_request',
      'driverId: There is no such active driver.',
    );
  }
}

async function openLinesOf(tx: Db, source: Source): Promise<OpenLine[]> {
  const rows = await tx.query<{ productId: string; pieces: number }>(
    `select l.product_id, sum(l.pieces) as pieces
     from deliveries d join delivery_lines l on l.delivery_id = d.id
     where d.${source.column} = $1 and not d.voided group by l.product_id`,
    [source.id],
  );
  return openLines(await linesOf(tx, source.kind, source.id), rows);
}

function palletsSentFor(tx: Db, source: Source): Promise<SentPallet[]> {
  return tx.query(
    `select p.qr_code, p.lines from deliveries d join pallets p on p.delivery_id = d.id
     where d.${source.column} = $1 and not d.voided order by d.created_at, d.number`,
    [source.id],
  );
}

async function refuseIfOvertaken(tx: Db, source: Source, seen: number) {
  const [unseen] = await tx.query<{ number: string }>(
    `select number from deliveries where ${source.column} = $1
     order by created_at, number offset $2 limit 1`,
    [source.id, seen],
  );
  if (!unseen) return;
  throw new Refusal(
    'invalid_status',
    `${unseen.number} has been planned for ${source.number} meanwhile. Check it before you plan another.`,
  );
}

/** The stop that the driver already makes at this outlet in this window, or else a new last one. */
async function defaultStop(
  tx: Db,
  driverId: string | null,
  { date, slot, locationId }: Source,
) {
  const { stop } = only(
    await tx.query<{ stop: number }>(
      `select coalesce(min(stop_seq) filter (where location_id = $3 and slot = $4), max(stop_seq) + 1, 1) as stop
       from deliveries where driver_id = $1 and date = $2 and not voided`,
      [driverId, date, locationId, slot],
    ),
  );
  return stop;
}

/** Plans a delivery, in place of any of the same order or transfer that failed. Gives its id. */
export async function planDelivery(
  tx: Db,
  caller: Caller,
  plan: DeliveryPlan,
  now: Date,
): Promise<string> {
  const source = await lockSource(tx, plan, now);
  if (!isInScope(caller, source)) throw notFound(source.kind);
  if (source.status === 'draft' || source.status === 'cancelled') {
    const state = source.status === 'draft' ? 'still a draft' : 'cancelled';
    throw new Refusal('invalid_status', `${source.number} is ${state}.`);
  }
  if (typeof plan.deliveriesSeen === 'number')
    await refuseIfOvertaken(tx, source, plan.deliveriesSeen);
  const driverId = plan.driverId ?? null;
  const date = plan.date ?? source.date;
  const slot = plan.slot ?? source.slot;
  if (driverId) await checkDriver(tx, caller, driverId);
  checkPalletCodes(plan.pallets, source.locationCode);

  await voidDeliveries(
    tx,
    source,
    { statuses: ['failed'], note: 'Planned again' },
    caller,
    now,
  );
  const { lines, contents } = shipmentOf(
    plan,
    await openLinesOf(tx, source),
    await palletsSentFor(tx, source),
    source.number,
  );
  const [qrCode, ...labels] = await mintLabels(
    tx,
    source.locationCode,
    1 + plan.pallets.length,
  );
  const stopSeq =
    plan.stopSeq ??
    (await defaultStop(tx, driverId, { ...source, date, slot }));

  const delivery = only(
    await tx.query<{ id: string; qrCode: string }>(
      `insert into deliveries (${source.column}, location_id, dc_id, driver_id, date, slot, stop_seq,
                               qr_code, partial, line_count, pallet_count, created_at, updated_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12) returning id, qr_code`,
      [
        ...[
          source.id,
          source.locationId,
          source.dcId,
          driverId,
          date,
          slot,
          stopSeq,
        ],
        ...[qrCode, plan.partial ?? false, lines.length, contents.length, now],
      ],
    ),
  );
  await insertLines(tx, 'delivery', delivery.id, lines);
  const pallets = await tx.query<{ palletId: string; qrCode: string }>(
    `insert into pallets (delivery_id, qr_code, lines, position)
     select $1, code, lines::json, position
     from unnest($2::text[], $3::text[]) with ordinality as given (code, lines, position)
     returning id as pallet_id, qr_code`,
    [
      delivery.id,
      labels.map((label, index) => plan.pallets[index]?.qrCode ?? label),
      contents.map(each => each && JSON.stringify(each)),
    ],
  );
  await claimCodes(tx, delivery.id, [
    { qrCode: delivery.qrCode, palletId: null },
    ...pallets,
  ]);
  await recordEvents(
    tx,
    'delivery',
    [{ docId: delivery.id, status: 'planned' }],
    caller,
    now,
  );
  await settleSource(tx, source, caller, now);
  return delivery.id;
}
