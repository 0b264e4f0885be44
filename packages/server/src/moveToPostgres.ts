import { existsSync, writeFileSync } from 'node:fs';

import { copyDatabase } from './db/copy';
import { embeddedFolder, movedMarker, openEmbedded } from './db/embedded';
import { lockStartup, migrate } from './db/migrate';
import { connectPostgres } from './db/postgres';
import type { Settings } from './settings';
import { StartupError } from './startupError';

/**
 * Copies the embedded database into an unused PostgreSQL one, all or nothing,
 * and gives the number of rows. The embedded database keeps its data.
 */
export async function moveToPostgres({
  dataDir,
  databaseUrl,
}: Settings): Promise<number> {
  if (!databaseUrl) {
    throw new StartupError('Set DATABASE_URL to the database to move into');
  }
  if (!existsSync(embeddedFolder(dataDir))) {
    throw new StartupError(`There is no embedded database in ${dataDir}`);
  }
  // Its copy lacks everything that has happened since.
  if (existsSync(movedMarker(dataDir))) {
    throw new StartupError(
      `This chain has already moved to PostgreSQL. Back that database up and restore it, or delete ${movedMarker(dataDir)} to move the old copy`,
    );
  }
  const postgres = connectPostgres(databaseUrl);
  const embedded = await openEmbedded(dataDir);
  try {
    await migrate(embedded);
    await migrate(postgres);
    const rows = await postgres.transaction(async to => {
      await lockStartup(to);
      if ((await to.query('select from locations limit 1')).length > 0) {
        throw new StartupError(
          'The database at DATABASE_URL already holds a chain',
        );
      }
      return embedded.transaction(from => copyDatabase(from, to));
    });
    writeFileSync(movedMarker(dataDir), '');
    return rows;
  } finally {
    await Promise.all([embedded.close(), postgres.close()]);
  }
}
