import type { Db } from '../../db/database';
import { type OrderHeader, type StoredLine, storedLinesOf } from './read';

const capacityInLines = 100_000;

/**
 * The lines that this process last wrote to each draft, oldest first. An order
 * is keyed line by line, and each edit and the submit need all that came before.
 * Each write has a random revision, so one that was rolled back, or overtaken
 * in another process, never matches the draft's row.
 */
const recent = new Map<string, { revision: string; lines: StoredLine[] }>();
let linesHeld = 0;

function take(draftId: string) {
  const entry = recent.get(draftId);
  linesHeld -= entry?.lines.length ?? 0;
  recent.delete(draftId);
  return entry;
}

export function rememberLines(
  draftId: string,
  revision: string,
  lines: StoredLine[],
): void {
  take(draftId);
  if (lines.length > 0) recent.set(draftId, { revision, lines });
  linesHeld += lines.length;
  for (const oldest of recent.keys()) {
    if (linesHeld <= capacityInLines) break;
    take(oldest);
  }
}

/** The lines of a locked draft that is about to change. */
export async function takeLines(
  tx: Db,
  draft: OrderHeader,
): Promise<StoredLine[]> {
  const entry = take(draft.id);
  if (entry?.revision === draft.revision) return entry.lines;
  return draft.lineCount > 0 ? storedLinesOf(tx, draft.id) : [];
}
