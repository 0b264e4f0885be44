import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import type { Database } from '../db/database';
import { wrapPglite } from '../db/embedded';
import { migrate, migrationsFolder } from '../db/migrate';
import { connectPostgres } from '../db/postgres';
import { createDatabase } from './postgres';

/** Creating a database takes seconds, so a migrated one is kept where a new install clears it. */
async function migratedSnapshot() {
  const hash = createHash('sha256');
  readMigrationFiles({ migrationsFolder }).forEach(each =>
    hash.update(each.hash),
  );
  const name = `outlet-link/${hash.digest('hex').slice(0, 16)}.tar`;
  const file = fileURLToPath(
    new URL(`../../../../node_modules/.cache/${name}`, import.meta.url),
  );
  if (!existsSync(file)) {
    const pglite = await PGlite.create();
    await migrate(await wrapPglite(pglite));
    await pglite.exec('checkpoint');
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(unfinished, Buffer.from(await dump.arrayBuffer()));
    await rename(unfinished, file);
  }
  return new Blob([await readFile(file)]);
}

/** Migrated and empty: in memory, or a new database on the PostgreSQL given. Closing discards it. */
export async function openTestDatabase(
  postgresUrl?: string,
): Promise<{ db: Database; databaseUrl?: string; discard(): Promise<void> }> {
  if (!postgresUrl) {
    const db = await wrapPglite(
      await PGlite.create({ loadDataDir: await migratedSnapshot() }),
    );
    return { db, discard: db.close };
  }
  const { url, drop } = await createDatabase(postgresUrl);
  const db = connectPostgres(url);
  await migrate(db);
  return { db, databaseUrl: url, discard: () => db.close().then(drop) };
}
