import { randomInt } from 'node:crypto';

import {
  type DeliveryPlan,
  isForAnotherOutlet,
  labelAlphabet,
  labelCodeLength,
  labelText,
  printedCode,
  readCode,
} from '@outlet-link/domain';

import { columnsOf, type Db } from '../../db/database';
import type { Caller } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { type DeliveryFacts, deliveryFacts, maySee } from './access';

/** Unicode folding can lengthen a code past what an index entry holds. */
const longestKey = 500;

const randomKey = () =>
  Array.from(
    { length: labelCodeLength },
    () => labelAlphabet[randomInt(labelAlphabet.length)],
  ).join('');

/** The texts of `count` labels whose codes were never used. */
export async function mintLabels(
  db: Db,
  outletCode: string,
  count: number,
): Promise<string[]> {
  for (;;) {
    const keys = Array.from({ length: count }, randomKey);
    const taken = await db.query('select from scan_codes where key = any($1)', [
      keys,
    ]);
    if (taken.length === 0 && new Set(keys).size === count) {
      return keys.map(key => labelText(outletCode, key));
    }
  }
}

/** Refuses pallet codes that no scan at this outlet could tell apart or find. */
export function checkPalletCodes(
  pallets: DeliveryPlan['pallets'],
  outletCode: string,
): void {
  const positions = new Map<string, number>();
  for (const [index, { qrCode }] of pallets.entries()) {
    if (!qrCode) continue;
    const refuse = (cause: string) =>
      new Refusal(
        'invalid_request',
        `The code of pallet ${index + 1} ${cause}.`,
      );
    const code = readCode(qrCode);
    if (!code.key || code.key.length > longestKey)
      throw refuse('cannot be scanned');
    if (isForAnotherOutlet(code, outletCode))
      throw refuse('is a label for another outlet');
    const twin = positions.get(code.key);
    if (twin) throw refuse(`is the same as that of pallet ${twin}`);
    positions.set(code.key, index + 1);
  }
}

/** Gives a new delivery its codes, taking over those of missing pallets and of void deliveries' pallets. */
export async function claimCodes(
  tx: Db,
  deliveryId: string,
  holders: readonly { qrCode: string; palletId: string | null }[],
): Promise<void> {
  const wanted = holders.map(holder => ({
    ...holder,
    key: readCode(holder.qrCode).key,
  }));
  // In key order, so that two plans which share codes wait for each other and cannot deadlock.
  const claimed = await tx.query<{ key: string }>(
    `insert into scan_codes (delivery_id, key, pallet_id)
     select $1, * from unnest($2::text[], $3::uuid[]) as wanted (key, pallet_id) order by key
     on conflict (key) do update set delivery_id = $1, pallet_id = excluded.pallet_id
     where exists (
       select from pallets p join deliveries d on d.id = p.delivery_id
       where p.id = scan_codes.pallet_id and (p.status = 'missing' or d.voided))
     returning key`,
    [deliveryId, ...columnsOf(wanted, 'key', 'palletId')],
  );
  const keys = new Set(claimed.map(row => row.key));
  const refused = wanted.find(({ key }) => !keys.has(key));
  if (refused) {
    throw new Refusal(
      'code_in_use',
      `The code ${printedCode(refused.qrCode)} belongs to another delivery.`,
    );
  }
}

/** The id of the delivery that holds a scanned or typed code. A refusal says nothing about whose it is. */
export async function lookUpCode(
  db: Db,
  caller: Caller,
  scanned: string,
): Promise<string> {
  const code = readCode(scanned);
  const [holder] = await db.query<DeliveryFacts>(
    `select ${deliveryFacts} from scan_codes c join deliveries d on d.id = c.delivery_id
     where c.key = $1`,
    [code.key],
  );
  if (holder && maySee(caller, holder)) return holder.id;
  if (
    caller.kind === 'outlet' &&
    (holder || isForAnotherOutlet(code, caller.profile.location.code))
  ) {
    throw new Refusal('not_for_this_outlet', 'Not for this outlet');
  }
  throw new Refusal('unknown_code', 'No delivery or pallet has this code.');
}
