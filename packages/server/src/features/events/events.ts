import { randomUUID } from 'node:crypto';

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

export async function recordEvents(
  db: Db,
  docType: 'order' | 'delivery' | 'receipt' | 'return' | 'transfer',
  changes: readonly StatusChange[],
  actor: Actor,
  at: Date,
): Promise<StatusEvent[]> {
  const events = changes.map(({ docId, status, note = null }) => ({
    id: randomUUID(),
    docType,
    docId,
    status,
    at: at.toISOString(),
    by: actor.profileId,
    byName: actor.name,
    note,
  }));
  await db.send(
    `insert into status_events (doc_type, at, by, by_name, id, doc_id, status, note)
     select $1, $2, $3, $4, * from unnest($5::uuid[], $6::uuid[], $7::text[], $8::text[])`,
    [
      docType,
      at,
      actor.profileId,
      actor.name,
      ...columnsOf(events, 'id', 'docId', 'status', 'note'),
    ],
  );
  return events;
}

/** Oldest first. The type matters, since phones choose some documents' ids. */
export function eventsOf(
  db: Db,
  docType: Parameters<typeof recordEvents>[1],
  docId: string,
): Promise<StatusEvent[]> {
  return db.query<StatusEvent>(
    `select id, doc_type, doc_id, status, at, by, by_name, note from status_events
     where doc_id = $1 and doc_type = $2 order by position`,
    [docId, docType],
  );
}
