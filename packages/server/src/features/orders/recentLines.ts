import type { OrderLine } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Person } from '../../http/callers';
import { writeLinesOnce } from '../../http/json';
import { linesOf, linesTakenBy, type OrderHeader } from './read';

const capacityInLines = 50_000;

/**
 * The lines that this process last wrote to each draft, oldest first. An order
 * is keyed line by line, and each edit and the submit need all that came before.
 */
const recent = new Map<string, { basis: string; lines: OrderLine[] }>();
let linesHeld = 0;

/**
 * All that a draft's lines and their faults depend on, names of people aside. Each write has a random
 * revision, so one that was rolled back, or overtaken in another process, never
 * matches the draft's row.
 */
const basisOf = (draft: OrderHeader) =>
  [draft.revision, draft.stamp, ...linesTakenBy(draft)].join();

function take(draftId: string) {
  const entry = recent.get(draftId);
  linesHeld -= entry?.lines.length ?? 0;
  recent.delete(draftId);
  return entry;
}

export function rememberLines(draft: OrderHeader, lines: OrderLine[]): void {
  take(draft.id);
  writeLinesOnce(lines);
  if (lines.length > 0) recent.set(draft.id, { basis: basisOf(draft), lines });
  linesHeld += lines.length;
  for (const oldest of recent.keys()) {
    if (linesHeld <= capacityInLines) break;
    take(oldest);
  }
}

/** A rename changes nothing in the draft's row. The caller's name was read with this request. */
async function hasRenamedAuthor(tx: Db, lines: OrderLine[], caller: Person) {
  const doubtful = lines.filter(
    ({ setBy, setByName }) =>
      setBy && (setBy !== caller.profileId || setByName !== caller.name),
  );
  if (doubtful.length === 0) return false;
  const authors = await tx.query<{ id: OrderLine['setBy']; name: string }>(
    'select id, name from profiles where id = any($1)',
    [[...new Set(doubtful.map(line => line.setBy))]],
  );
  const names = new Map(authors.map(({ id, name }) => [id, name]));
  return doubtful.some(line => names.get(line.setBy) !== line.setByName);
}

/** The lines of a locked draft that is about to change. */
export async function takeLines(
  tx: Db,
  draft: OrderHeader,
  caller: Person,
): Promise<OrderLine[]> {
  const entry = take(draft.id);
  if (
    entry?.basis === basisOf(draft) &&
    !(await hasRenamedAuthor(tx, entry.lines, caller))
  ) {
    return entry.lines;
  }
  return draft.lineCount > 0 ? linesOf(tx, draft) : [];
}
