import type {
  Transfer,
  TransfersQuery,
  TransferSummary,
} from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Caller } from '../../http/callers';
import { listDocuments } from '../../http/documents';
import { notFound, Refusal } from '../../http/refusal';
import { locationName } from '../chain/references';
import { deliveriesOf } from '../deliveries/read';
import { eventsOf } from '../events/events';
import { linesOf } from '../lines/lines';

const select = `
  select t.id, t.number, t.version, t.from_location_id, t.to_location_id,
         ${locationName('sender')} as from, ${locationName('receiver')} as to,
         t.dc_id, t.status, t.line_count, t.total_pieces, t.created_at
  from transfers t
  join locations sender on sender.id = t.from_location_id
  join locations receiver on receiver.id = t.to_location_id`;

/** People see the transfers that leave, reach or belong to the place where they work. */
const involves = (place: string) =>
  `t.from_location_id = ${place} or t.to_location_id = ${place} or t.dc_id = ${place}`;

const workplaceOf = (caller: Caller) =>
  caller.profileId === null ? null : caller.locationId;

export function listTransfers(
  db: Db,
  caller: Caller,
  { direction, status, ...page }: TransfersQuery,
): Promise<{ items: TransferSummary[]; next: string | null }> {
  const place = workplaceOf(caller);
  if (direction && !place) {
    throw new Refusal(
      'invalid_request',
      'direction: A key has no location to see it from.',
    );
  }
  const sides = {
    incoming: 't.to_location_id = ?',
    outgoing: 't.from_location_id = ?',
  };
  return listDocuments(
    db,
    { select, alias: 't' },
    {
      [direction ? sides[direction] : involves('?')]: place,
      't.status = ?': status,
    },
    page,
  );
}

export async function readTransfer(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Transfer> {
  const [summary] = await db.query<TransferSummary>(
    `${select} where t.id = $1 and ($2::uuid is null or ${involves('$2')})`,
    [id, workplaceOf(caller)],
  );
  if (!summary) throw notFound('transfer');
  return {
    ...summary,
    lines: await linesOf(db, 'transfer', id),
    events: await eventsOf(db, 'transfer', id),
    deliveries: await deliveriesOf(db, 'to_id', id),
  };
}
