import type { Reader, Transaction } from '@/db/database';

import { localSource, type Source } from './source';

export interface UnsentForm<Value> extends Source<Value | null> {
  get(sql: Reader, scope: string): Promise<Value | null>;
  keep(tx: Transaction, scope: string, value: Value): Promise<void>;
  clear(tx: Transaction, scope: string): Promise<void>;
}

/** Work in progress that must survive a restart: a half-filled form, a half-counted delivery. */
export function unsentForm<Value>(name: string): UnsentForm<Value> {
  const key = `form/${name}`;
  const get = async (sql: Reader, scope: string): Promise<Value | null> => {
    const row = await sql.one<{ body: string }>(
      'SELECT body FROM unsent_forms WHERE scope = ? AND key = ?',
      scope,
      name,
    );
    return row ? (JSON.parse(row.body) as Value) : null;
  };
  return {
    ...localSource(key, [key], (sql, { scope }) => get(sql, scope)),
    get,
    async keep(tx, scope, value) {
      await tx.run(
        'REPLACE INTO unsent_forms (scope, key, body) VALUES (?, ?, ?)',
        scope,
        name,
        JSON.stringify(value),
      );
      tx.changed(key);
    },
    async clear(tx, scope) {
      await tx.run(
        'DELETE FROM unsent_forms WHERE scope = ? AND key = ?',
        scope,
        name,
      );
      tx.changed(key);
    },
  };
}
