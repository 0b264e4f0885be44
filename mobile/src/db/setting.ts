import type { Reader, Transaction } from './database';

export interface Setting<Value> {
  read(sql: Reader): Promise<Value | undefined>;
  write(tx: Transaction, value: Value): Promise<void>;
  clear(tx: Transaction): Promise<void>;
}

/** One value that belongs to the phone, whoever is signed in. */
export function setting<Value>(key: string): Setting<Value> {
  return {
    async read(sql) {
      const row = await sql.one<{ value: string }>(
        'SELECT value FROM settings WHERE key = ?',
        key,
      );
      return row && (JSON.parse(row.value) as Value);
    },
    write: (tx, value) =>
      tx.run('REPLACE INTO settings VALUES (?, ?)', key, JSON.stringify(value)),
    clear: tx => tx.run('DELETE FROM settings WHERE key = ?', key),
  };
}
