import {
  api,
  type Delivery,
  isForAnotherOutlet,
  limits,
  readCode,
  scannedCode,
} from '@outlet-link/domain';

import { isRefusal, NoAnswer } from '@/api/errors';
import type { Transaction } from '@/db/database';

import { type Arrival, arrivalOf, arrivals } from './arrivals';
import type { Account } from './core/account';
import { keepWritten } from './core/documents';
import { askAs } from './core/replies';
import { readNow, type Source } from './core/source';
import { deliveries } from './deliveries';
import { receiptWrites } from './receipts';
import {
  changeTally,
  type Finding,
  type Flag,
  forgetUnlisted,
  type Tally,
  tally,
} from './tally';

/** A code, and the delivery that was open when it was read. */
export type Scan = Pick<Flag, 'code' | 'under'>;

/** The others are told once and need no more attention. */
const flagged: readonly Finding['kind'][] = [
  'duplicate',
  'elsewhere',
  'void',
  'unknown',
  'unchecked',
];

/** An open delivery comes first: it may have taken over the code of a pallet that went missing. */
function holderOf(known: readonly Arrival[], key: string): Arrival | undefined {
  const holders = known.filter(
    ({ codeKey, pallets }) =>
      codeKey === key ||
      pallets.some(
        pallet => pallet.codeKey === key && pallet.status !== 'missing',
      ),
  );
  return holders.find(({ receiptId }) => !receiptId) ?? holders[0];
}

function count({ scanned }: Tally, arrival: Arrival, key: string): Finding {
  const { id, number, receiptId } = arrival;
  const delivery = { id, number };
  if (receiptId) return { kind: 'received', delivery, receiptId };
  if (arrival.voided) return { kind: 'void' };
  const pallet = arrival.pallets.find(({ codeKey }) => codeKey === key);
  if (!pallet)
    return { kind: 'note', delivery, hasPallets: arrival.palletCount > 0 };
  const before = scanned[id] ?? [];
  const again = before.includes(pallet.id);
  if (!again) scanned[id] = [...before, pallet.id];
  const kind = again ? 'duplicate' : 'counted';
  return { kind, delivery, position: pallet.position };
}

function setFlag(current: Tally, flag: Flag, raised: boolean): void {
  const others = current.flags.filter(({ key }) => key !== flag.key);
  const { finding } = flag;
  // A second scan is its own delivery's business, and ends with it.
  const under = finding.kind === 'duplicate' ? finding.delivery.id : flag.under;
  current.flags = raised ? [{ ...flag, under }, ...others] : others;
}

/**
 * Judges a code by what the phone holds, and resolves once the result is on
 * disk. An `unchecked` code is kept for `lookUpScan`.
 */
export function recordScan(
  account: Account,
  onScreen: readonly Arrival[],
  { code, under }: Scan,
): Promise<Finding> {
  const { db, scope, profile } = account;
  const read = readCode(code);
  const judge = async (tx: Transaction, current: Tally): Promise<Finding> => {
    if (isForAnotherOutlet(read, profile.location.code))
      return { kind: 'elsewhere' };
    // The screen's list is quick but may lag. A count under way proves that this phone made no receipt since.
    const listed = holderOf(onScreen, read.key);
    const holder =
      listed && current.scanned[listed.id]
        ? listed
        : holderOf((await arrivals.read(tx, account)).data ?? [], read.key);
    if (holder) return count(current, holder, read.key);
    return {
      kind: scannedCode.safeParse(code).success ? 'unchecked' : 'unknown',
    };
  };
  return db.write(tx =>
    changeTally(tx, scope, async current => {
      const finding = await judge(tx, current);
      const kept = code.slice(0, limits.codeCharacters);
      const flag = { key: read.key, code: kept, under, finding };
      setFlag(current, flag, flagged.includes(finding.kind));
      return finding;
    }),
  );
}

async function askServer(
  account: Account,
  code: string,
): Promise<Delivery | Finding> {
  try {
    const { data } = await askAs(account, api.lookUpDelivery, {
      query: { code },
    });
    if (!data) return { kind: 'unchecked' };
    // A manager may look up every delivery that their DC sends.
    const isOurs = data.location.id === account.profile.location.id;
    return isOurs ? data : { kind: 'elsewhere' };
  } catch (error) {
    if (isRefusal(error, 'not_for_this_outlet')) return { kind: 'elsewhere' };
    if (isRefusal(error, 'unknown_code')) return { kind: 'unknown' };
    if (error instanceof NoAnswer) return { kind: 'unchecked' };
    throw error;
  }
}

async function keepFound(
  tx: Transaction,
  account: Account,
  delivery: Delivery,
): Promise<Arrival> {
  await keepWritten(tx, account.scope, deliveries, delivery, account.now());
  const queued = await account.outbox.store.ofKind(tx, receiptWrites);
  return arrivalOf(delivery, delivery.pallets, queued);
}

/**
 * Asks the server about a kept code, and counts it if it is a pallet of ours.
 * `unattended` flags even a good result, since nobody saw it arrive.
 */
export async function lookUpScan(
  account: Account,
  { code, under }: Scan,
  { unattended = false } = {},
): Promise<Finding> {
  const answer = await askServer(account, code);
  if ('kind' in answer && answer.kind === 'unchecked') return answer;
  const { db, scope } = account;
  const { key } = readCode(code);
  return db.write(async tx => {
    const found =
      'kind' in answer ? answer : await keepFound(tx, account, answer);
    return changeTally(tx, scope, current => {
      const flag = current.flags.find(each => each.key === key);
      if (flag?.finding.kind !== 'unchecked') {
        // Dismissed meanwhile, or answered by a poll that overtook this look-up.
        if (flag) return flag.finding;
        if (unattended) return { kind: 'unchecked' };
      }
      const finding = 'kind' in found ? found : count(current, found, key);
      const raised = unattended || flagged.includes(finding.kind);
      setFlag(current, { key, code, under, finding }, raised);
      return finding;
    });
  });
}

/** Each poll looks up the codes that were kept offline, whichever screen is open. */
export const keptScans: Source<Tally> = {
  ...tally,
  origin: 'kept scans',
  refresh: account =>
    account.inTurn('kept scans', async () => {
      await forgetUnlisted(account);
      const { flags = [] } = (await readNow(account, tally)) ?? {};
      const kept = flags.filter(({ finding }) => finding.kind === 'unchecked');
      for (const flag of kept.reverse()) {
        await lookUpScan(account, flag, { unattended: true });
      }
    }),
};
