import type { Account } from './account';

const keptForMs = 14 * 24 * 3_600_000;

/**
 * Keeps the phone's storage bounded, for every account that has used it. It
 * runs only after a good sync, so a phone without signal keeps what it has.
 */
export function pruneStoredLists({ db, now }: Account): Promise<void> {
  const before = now() - keptForMs;
  return db.write(async tx => {
    await tx.run('DELETE FROM replies WHERE checked_at < ?', before);
    await tx.run(
      `DELETE FROM documents
       WHERE checked_at < ? AND (scope, id) NOT IN (
         SELECT scope, listed.value FROM replies, json_each(body, '$.ids') listed)`,
      before,
    );
  });
}
