import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { databaseName } from './sqlite.shared';

export { StorageUnavailable } from './sqlite.shared';

export function openSqlite(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(databaseName);
}
