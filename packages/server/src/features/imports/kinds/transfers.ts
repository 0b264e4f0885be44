import { randomUUID } from 'node:crypto';
import { setImmediate as otherRequests } from 'node:timers/promises';

import {
  type Amount,
  piecesOf,
  totalPieces,
  type TransferStatus,
} from '@outlet-link/domain';

import type { Db } from '../../../db/database';
import { recordEvents, type StatusChange } from '../../events/events';
import { type Job, type Planner, StoredDataChanged } from '../job';
import { keyIndex, lostZeros } from '../merge';
import { type Place, storedPlaces, storedSpellings } from '../references';
import { inBatches, upserts } from '../writes';
import { type ListedTransfer, listedTransfers } from './transferFile';

const backOffice = { profileId: null, name: 'Back office' };

type Line = Amount & { sku: string };

interface Stored {
  id: string;
  number: string;
  version: number;
  status: TransferStatus;
  fromLocationId: string;
  toLocationId: string;
  lineCount: number;
  totalPieces: number;
  isPlanned: boolean;
  lines: Line[];
}

const isPlanned = `exists (select from deliveries where to_id = t.id and not voided)`;

const storedTransfers = (db: Db, numbers: string[]) =>
  db.query<Stored>(
    `select id, number, version, status, from_location_id, to_location_id,
       line_count, total_pieces, ${isPlanned} as is_planned,
       (select json_agg(json_build_object('sku', sku, 'unit', unit, 'qty', qty) order by position)
        from transfer_lines join products p on p.id = product_id where transfer_id = t.id) as lines
     from transfers t where number = any($1)`,
    [numbers],
  );

const linesText = (lines: Line[]) =>
  lines
    .map(({ sku, qty, unit }) => `${sku} ${qty} ${unit}`)
    .sort()
    .join(', ');

/** The file's lines replace all stored ones. A unit or quantity that it leaves out is kept. */
function linesOf(job: Job, listed: ListedTransfer, stored?: Stored) {
  const before = new Map(stored?.lines.map(line => [line.sku, line]));
  return [...listed.lines.values()].flatMap(({ row, product, ...given }) => {
    const unit = given.unit ?? before.get(product.sku)?.unit;
    const qty = given.qty ?? before.get(product.sku)?.qty;
    if (unit && qty) {
      return {
        ...product,
        unit,
        qty,
        pieces: piecesOf({ unit, qty }, product),
      };
    }
    const column = unit ? 'qty' : 'unit';
    job.findings.refuse({ row, column, message: 'is missing' });
    return [];
  });
}

/** The transfer as it will be, if the file may change it and does. */
function review(
  job: Job,
  places: Map<string | undefined, Place>,
  listed: ListedTransfer,
  stored?: Stored,
) {
  const { row, number } = listed;
  const refuse = (column: string, message: string) =>
    job.findings.refuse({ row, column, message }) as undefined;
  const formerFrom = places.get(stored?.fromLocationId);
  const formerTo = places.get(stored?.toLocationId);
  const [from, to] = [listed.from ?? formerFrom, listed.to ?? formerTo];
  const lines = linesOf(job, listed, stored);
  if (lines.length < listed.lines.size) return undefined;
  if (!from || !to || !(stored || lines.length > 0)) {
    const column = !from ? 'from' : !to ? 'to' : 'sku';
    return refuse(column, `is missing, and ${number} is new`);
  }
  if (from.id === to.id) return refuse('to', 'is the same location as from');

  const current = stored?.status ?? 'open';
  const status = listed.status === 'cancelled' ? listed.status : current;
  if (listed.status && listed.status !== status) {
    if (!stored) return refuse('status', 'a new transfer is open or cancelled');
    const message = `${number} stays ${status}; an import can only cancel`;
    job.findings.warn({ row, column: 'status', message });
  }

  const formerLines = linesText(stored?.lines ?? []);
  const columns = [
    { column: 'from', from: formerFrom?.code ?? '', to: from.code },
    { column: 'to', from: formerTo?.code ?? '', to: to.code },
    { column: 'lines', from: formerLines, to: linesText(lines) || formerLines },
    { column: 'status', from: current, to: status },
  ].filter(change => stored && change.from !== change.to);
  if (columns.length > 0 && current !== 'open') {
    return refuse('number', `${number} is ${current} and cannot be changed`);
  }
  if (columns.length > 0 && stored?.isPlanned) {
    return refuse('number', `${number} has a delivery; withdraw that first`);
  }
  const action = stored ? 'update' : 'create';
  if (!job.findings.accept({ action, row, key: number, columns })) return;
  const newLines = !stored || columns.some(({ column }) => column === 'lines');
  return { from, to, status, lines: newLines ? lines : undefined };
}

/** A DC may have planned a delivery since the check. */
async function holdAsChecked(
  tx: Db,
  checked: Pick<Stored, 'id' | 'version'>[],
) {
  const ids = checked.map(({ id }) => id);
  await tx.query(
    'select from transfers where id = any($1) order by id for no key update',
    [ids],
  );
  const [changed] = await tx.query<{ number: string }>(
    `select number from transfers t join unnest($1::uuid[], $2::int[]) seen (id, version) using (id)
     where t.version <> seen.version or ${isPlanned} limit 1`,
    [ids, checked.map(({ version }) => version)],
  );
  if (changed) throw new StoredDataChanged(`transfer ${changed.number}`);
}

export const planTransfers: Planner = async job => {
  const now = job.clock();
  const places = new Map<string | undefined, Place>(
    (await storedPlaces(job.db)).map(place => [place.id, place]),
  );
  const transferWrites = upserts(
    job,
    'transfers',
    ['id'],
    is => is !== 'created_at',
  );
  const lineWrites = upserts(
    job,
    'transfer_lines',
    ['transfer_id', 'product_id'],
    () => true,
  );
  const updated: Pick<Stored, 'id' | 'version'>[] = [];
  const relined: string[] = [];
  const events: StatusChange[] = [];

  const sound = (await listedTransfers(job)).filter(each => !each.hasFaults);
  const inFile = new Set(sound.map(({ number }) => number));
  const spellings = await storedSpellings(job.db, 'transfers', 'number');
  for (const batch of inBatches(sound, 200)) {
    const { find, withZeros } = keyIndex(
      await storedTransfers(
        job.db,
        spellings(batch.map(({ number }) => number)),
      ),
      ({ number }) => number,
    );
    const changes = batch.flatMap(listed => {
      const stored = find(listed.number);
      const padded = !stored && withZeros(listed.number);
      if (padded && !inFile.has(padded)) {
        const fault = lostZeros(listed.number, padded);
        job.findings.refuse({ row: listed.row, column: 'number', ...fault });
        return [];
      }
      const change = review(job, places, listed, stored);
      const { id = randomUUID(), number = listed.number } = stored ?? {};
      return change ? { ...change, id, number, stored } : [];
    });
    for (const { id, status, stored, lines } of changes) {
      if (stored) updated.push({ id, version: stored.version });
      else events.push({ docId: id, status: 'open' });
      if (stored && lines) relined.push(id);
      if (status === 'cancelled') events.push({ docId: id, status });
    }
    transferWrites.add(
      changes.map(({ id, number, from, to, status, lines, stored }) => ({
        id,
        number,
        version: (stored?.version ?? 0) + 1,
        from_location_id: from.id,
        to_location_id: to.id,
        dc_id: from.dcId ?? from.id,
        status,
        line_count: lines?.length ?? stored?.lineCount,
        total_pieces: lines ? totalPieces(lines) : stored?.totalPieces,
        created_at: now,
      })),
    );
    lineWrites.add(
      changes.flatMap(({ id, lines = [] }) =>
        lines.map((line, at) => ({
          transfer_id: id,
          product_id: line.id,
          position: at + 1,
          unit: line.unit,
          qty: line.qty,
          pieces: line.pieces,
          pieces_per_pack: line.piecesPerPack,
          packs_per_carton: line.packsPerCarton,
        })),
      ),
    );
    await otherRequests();
  }

  return async tx => {
    await holdAsChecked(tx, updated);
    await tx.query('delete from transfer_lines where transfer_id = any($1)', [
      relined,
    ]);
    await transferWrites.save(tx);
    await lineWrites.save(tx);
    for (const batch of inBatches(events)) {
      await recordEvents(tx, 'transfer', batch, backOffice, now);
    }
  };
};
