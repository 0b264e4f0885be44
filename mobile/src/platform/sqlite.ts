import { openDatabaseAsync } from 'expo-sqlite';

import {
  type Connection,
  databaseName,
  withPreparedStatements,
} from './sqlite.shared';

export { StorageUnavailable } from './sqlite.shared';

export async function openSqlite(): Promise<Connection> {
  return withPreparedStatements(await openDatabaseAsync(databaseName));
}
