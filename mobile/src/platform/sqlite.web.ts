import { openDatabaseAsync } from 'expo-sqlite';

import {
  type Connection,
  databaseName,
  StorageUnavailable,
  withPreparedStatements,
} from './sqlite.shared';

export { StorageUnavailable };

/** On a reload, the old page lets go of its lock a moment after the new one starts. */
const handOverMs = 3000;

let holdsLock = false;

/** Takes a lock that the browser frees when this page goes. */
function claimStorage(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        databaseName,
        { signal: AbortSignal.timeout(handOverMs) },
        () => {
          holdsLock = true;
          resolve();
          return new Promise<never>(() => {});
        },
      )
      .catch(() => reject(new StorageUnavailable('other_tab')));
  });
}

export async function openSqlite(): Promise<Connection> {
  if (!window.isSecureContext) throw new StorageUnavailable('insecure_context');
  if (!holdsLock) await claimStorage();
  // Otherwise a browser that is short of space may clear the outbox unasked.
  void navigator.storage.persist();
  const database = await openDatabaseAsync(databaseName);
  // There is no shared memory here, and without this SQLite quietly refuses WAL.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return withPreparedStatements(database);
}
