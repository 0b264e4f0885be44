import {
  totalPieces,
  type WriteOff,
  type WriteOffInput,
  type WriteOffSummary,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import type { Person } from '../../http/callers';
import { claimId } from '../../http/documents';
import { Refusal } from '../../http/refusal';
import { plausibleSaveTime } from '../../time';
import { locationName } from '../chain/references';
import { countLines, insertLines, linesOf } from '../lines/lines';
import { maySeeUpload } from '../media/uploads';

/** Write-offs never change, so their version is always 1. */
export const writeOffSummaries = {
  alias: 'w',
  select: `
    select w.id, w.number, 1 as version, w.location_id, ${locationName('l')} as location, w.reason, w.note,
           w.photo_path, w.line_count, w.total_pieces, w.created_by, p.name as created_by_name,
           coalesce(w.at, w.created_at) as at, w.created_at
    from write_offs w
    join locations l on l.id = w.location_id
    join profiles p on p.id = w.created_by`,
};

export async function readWriteOff(db: Db, id: string): Promise<WriteOff> {
  return {
    ...only(
      await db.query<WriteOffSummary>(
        `${writeOffSummaries.select} where w.id = $1`,
        [id],
      ),
    ),
    lines: await linesOf(db, 'write_off', id),
  };
}

export async function createWriteOff(
  tx: Db,
  author: Person<'outlet'>,
  { at, ...input }: WriteOffInput,
  now: Date,
): Promise<void> {
  const { fingerprint, isRepeat } = await claimId(
    tx,
    'write_offs',
    author,
    input,
  );
  if (isRepeat) return;
  const photoPath = input.photoPath || null;
  if (photoPath && !(await maySeeUpload(tx, author, photoPath))) {
    throw new Refusal(
      'photo_missing',
      'The photo has not reached the server. Add it again, or send without it.',
    );
  }
  const lines = await countLines(tx, input.lines);
  await tx.query(
    `insert into write_offs (id, fingerprint, location_id, dc_id, reason, note, photo_path,
                             line_count, total_pieces, created_by, created_at, at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      ...[
        input.id,
        fingerprint,
        author.locationId,
        author.dcId,
        input.reason,
        input.note ?? '',
      ],
      ...[photoPath, lines.length, totalPieces(lines), author.profileId, now],
      plausibleSaveTime(at, now),
    ],
  );
  await insertLines(tx, 'write_off', input.id, lines);
}
