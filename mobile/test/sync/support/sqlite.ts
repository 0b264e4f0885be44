import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind the calls that the app makes of expo-sqlite. */
export function openSqlite(file = ':memory:') {
  const db = new sqlite.Database(file);
  // This build has no shared memory, without which WAL needs the file to itself.
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async script => db.exec(script),
    runAsync: async (statement, values) => db.run(statement, values),
    getAllAsync: async (statement, values) => db.all(statement, values),
    close: () => db.close(),
  };
}
