import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { StartupError } from '../startupError';
import { type Db, only } from './database';

export const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Holds other processes' start-up work back until this transaction ends. */
export async function lockStartup(tx: Db): Promise<void> {
  await tx.query(`select pg_advisory_xact_lock(hashtext('outlet-link start'))`);
}

/** In any other encoding, the first name with a foreign letter would fail its request. */
async function requireUtf8(db: Db) {
  const { serverEncoding } = only(
    await db.query<{ serverEncoding: string }>('show server_encoding'),
  );
  if (serverEncoding === 'UTF8') return;
  throw new StartupError(
    `The database is encoded in ${serverEncoding}. Create it with --encoding UTF8`,
  );
}

/**
 * Applies the missing migrations in one transaction. Drizzle's own runner
 * reads its journal outside any lock, so processes that start together collide.
 */
export async function migrate(db: Db): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder });
  await db.transaction(async tx => {
    await lockStartup(tx);
    await requireUtf8(tx);
    await tx.query(
      'create table if not exists migrations (position integer primary key, hash text not null)',
    );
    const applied = await tx.query<{ hash: string }>(
      'select hash from migrations order by position',
    );
    if (applied.some(({ hash }, at) => hash !== migrations[at]?.hash)) {
      throw new StartupError(
        'The database was set up by a newer or different release of Outlet Link',
      );
    }
    for (const [position, { sql, hash }] of migrations.entries()) {
      if (position < applied.length) continue;
      for (const statement of sql) await tx.orm.execute(statement);
      await tx.query('insert into migrations values ($1, $2)', [
        position,
        hash,
      ]);
    }
  });
}
