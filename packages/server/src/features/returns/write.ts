import { randomUUID } from 'node:crypto';

import {
  type ReturnInput,
  type ReturnMove,
  returnMoves,
  totalPieces,
} from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Person } from '../../http/callers';
import { claimId } from '../../http/documents';
import { Refusal } from '../../http/refusal';
import { plausibleSaveTime, plausibleTime } from '../../time';
import { suppliersOf } from '../chain/suppliers';
import { eventsOf, recordEvents } from '../events/events';
import { countLines, insertLines } from '../lines/lines';
import { findReturn } from './read';

/** Makes one return for each DC that supplies the lines, and gives their ids. The first has the request's. */
export async function createReturns(
  tx: Db,
  author: Person<'outlet'>,
  { at, ...input }: ReturnInput,
  now: Date,
): Promise<string[]> {
  const { fingerprint, isRepeat } = await claimId(tx, 'returns', author, input);
  if (isRepeat) {
    const made = await tx.query<{ id: string }>(
      'select id from returns where fingerprint = $1 order by length(number), number',
      [fingerprint],
    );
    return made.map(row => row.id);
  }

  const savedAt = plausibleSaveTime(at, now);
  const suppliers = await suppliersOf(tx, author);
  const counted = await countLines(tx, input.lines);
  const ids: string[] = [];
  for (const dcId of new Set(counted.map(line => suppliers[line.dcLine]))) {
    const id = ids.length === 0 ? input.id : randomUUID();
    const lines = counted.filter(line => suppliers[line.dcLine] === dcId);
    await tx.query(
      `insert into returns (id, fingerprint, kind, location_id, dc_id, note,
                            line_count, total_pieces, created_by, created_at, at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
      [
        ...[
          id,
          fingerprint,
          input.kind,
          author.locationId,
          dcId,
          input.note ?? '',
        ],
        ...[lines.length, totalPieces(lines), author.profileId, now, savedAt],
      ],
    );
    await insertLines(tx, 'return', id, lines);
    ids.push(id);
  }
  const changes = ids.map(docId => ({ docId, status: 'requested' }));
  await recordEvents(tx, 'return', changes, author, savedAt);
  return ids;
}

const roleNames = { dc_manager: 'the DC manager', driver: 'a driver' };

/** A move that was made before, however long ago, changes nothing. */
export async function moveReturn(
  tx: Db,
  caller: Person,
  id: string,
  { status, reason, at }: ReturnMove,
  now: Date,
): Promise<void> {
  const { from, by } = returnMoves[status];
  await tx.query('select from returns where id = $1 for no key update', [id]);
  const found = await findReturn(tx, caller, id);
  if (caller.kind !== by) {
    throw new Refusal(
      'forbidden',
      `Only ${roleNames[by]} can mark a return ${status}.`,
    );
  }
  const events = await eventsOf(tx, 'return', id);
  if (found.status !== from) {
    if (events.some(event => event.status === status)) return;
    throw new Refusal(
      'invalid_status',
      `Return ${found.number} is ${found.status}, so it cannot be ${status}.`,
    );
  }
  const note = reason || null;
  await tx.query(
    'update returns set status = $2, rejection_reason = $3, version = version + 1 where id = $1',
    [id, status, status === 'rejected' ? note : null],
  );
  const movedAt = plausibleTime(at, events.at(-1)?.at ?? found.createdAt, now);
  const changes = [{ docId: id, status, note }];
  await recordEvents(tx, 'return', changes, caller, movedAt);
}
