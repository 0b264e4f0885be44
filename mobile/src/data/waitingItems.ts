import { logTopic, readLog } from '@/db/log';
import { outboxTopic } from '@/outbox/store';
import type { OutboxItem, WriteKind } from '@/outbox/writeKind';

import { localSource, type Source } from './core/source';

export const outboxCounts = localSource(
  'outbox counts',
  [outboxTopic],
  (sql, { outbox }) => outbox.store.counts(sql),
);

/** What the user takes for one thing: edits made after an attempt are a second item, but still the same draft. */
export interface WaitingEntry {
  kind: WriteKind;
  items: OutboxItem[];
  /** The items as one. */
  whole: OutboxItem;
  /** An earlier item of its document has failed. */
  heldBack: boolean;
}

/** In order of sending. */
export const waitingEntries = localSource(
  'waiting entries',
  [outboxTopic],
  async (sql, { outbox: { store } }) => {
    const entries: WaitingEntry[] = [];
    const lastOfDocument = new Map<string, WaitingEntry>();
    for (const item of await store.all(sql)) {
      const kind = store.kindOf(item);
      const document = `${item.locationId}/${item.documentKey}`;
      const last = lastOfDocument.get(document);
      const payload =
        last?.kind === kind &&
        !last.whole.problem &&
        kind.merge?.(last.whole.payload, item.payload);
      if (payload) {
        last.items.push(item);
        last.whole = { ...last.whole, payload, savedAt: item.savedAt };
        continue;
      }
      const heldBack = Boolean(last?.heldBack || last?.whole.problem);
      const entry = { kind, items: [item], whole: item, heldBack };
      entries.push(entry);
      lastOfDocument.set(document, entry);
    }
    return entries;
  },
);

/** Null for an item without one. */
export function waitingPhoto(
  seq: number | undefined,
): Source<Uint8Array | null> {
  return localSource(
    `waiting photo ${seq}`,
    [outboxTopic],
    async (sql, { outbox }) => (seq ? outbox.store.photoOf(sql, seq) : null),
  );
}

/** Newest first. */
export const syncLog = localSource('log', [logTopic], (sql, { profile }) =>
  readLog(sql, profile.id),
);
