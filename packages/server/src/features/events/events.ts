import type { StatusEvent } from '@outlet-link/domain';

import { columnsOf, type Db } from '../../db/database';

/** Who makes a move: a person, or with no profile a system. Every caller is one. */
export interface Actor {
  profileId: string | null;
  name: string;
}

export interface StatusChange {
  docId: string;
  status: string;
  note?: string | null;
}

const eventColumns = 'id, doc_type, doc_id, status, at, by, by_name, note';

export function recordEvents(
  db: Db,
  docType: 'order' | 'delivery' | 'receipt' | 'return' | 'transfer',
  changes: readonly StatusChange[],
  actor: Actor,
  at: Date,
): Promise<StatusEvent[]> {
  return db.query<StatusEvent>(
    `insert into status_events (doc_type, at, by, by_name, doc_id, status, note)
     select $1, $2, $3, $4, * from unnest($5::uuid[], $6::text[], $7::text[])
     returning ${eventColumns}`,
    [
      docType,
      at,
      actor.profileId,
      actor.name,
      ...columnsOf(changes, 'docId', 'status', 'note'),
    ],
  );
}

/** Oldest first. The type matters, since phones choose some documents' ids. */
export function eventsOf(
  db: Db,
  docType: Parameters<typeof recordEvents>[1],
  docId: string,
): Promise<StatusEvent[]> {
  return db.query<StatusEvent>(
    `select ${eventColumns} from status_events
     where doc_id = $1 and doc_type = $2 order by position`,
    [docId, docType],
  );
}
