import { i18n } from '@/i18n';

import { Database, type SqlDriver } from './database';
import { migrations } from './migrations';

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // Large pages, because a catalogue load rewrites most of each index at every commit.
  // FULL, because "saved" must survive a flat battery. The cache holds the search index.
  await driver.execAsync(`
    PRAGMA page_size = 16384;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -24000;
  `);
  const db = new Database(driver);
  const stored = await db.read(sql =>
    sql.one<{ user_version: number }>('PRAGMA user_version'),
  );
  const format = stored?.user_version ?? 0;
  if (format > migrations.length) throw new Error(i18n.t('errors.newerData'));
  if (format < migrations.length) {
    await db.write(async tx => {
      for (const script of migrations.slice(format)) await tx.script(script);
      await tx.script(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return db;
}
