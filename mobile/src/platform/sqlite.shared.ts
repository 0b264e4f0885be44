import type {
  SQLiteBindValue,
  SQLiteDatabase,
  SQLiteStatement,
} from 'expo-sqlite';

export const databaseName = 'outlet-link.db';

/** Browsers give SQLite its storage only on HTTPS or localhost, and to one tab. */
export class StorageUnavailable extends Error {
  constructor(readonly reason: 'insecure_context' | 'other_tab') {
    super(`The browser's storage is unavailable: ${reason}`);
  }
}

/**
 * Prepares each statement once. expo-sqlite's shorthands prepare and finalise
 * at every call, which is two more trips to its thread for each query. The app
 * has a fixed set of statements, and runs one at a time.
 */
export function withPreparedStatements(database: SQLiteDatabase) {
  const prepared = new Map<string, SQLiteStatement>();
  async function execute<Row>(text: string, values: SQLiteBindValue[]) {
    const statement = prepared.get(text) ?? (await database.prepareAsync(text));
    prepared.set(text, statement);
    return statement.executeAsync<Row>(values);
  }
  return {
    execAsync: (script: string) => database.execAsync(script),
    runAsync: execute,
    getAllAsync: async <Row>(text: string, values: SQLiteBindValue[]) =>
      (await execute<Row>(text, values)).getAllAsync(),
  };
}

export type Connection = ReturnType<typeof withPreparedStatements>;
