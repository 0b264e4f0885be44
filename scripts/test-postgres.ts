// Runs the server's tests on PostgreSQL: TEST_DATABASE_URL, or else a throwaway one.
import { spawnSync } from 'node:child_process';

import { startPostgres } from '../packages/server/src/testing/postgres';

const throwaway = process.env.TEST_DATABASE_URL
  ? undefined
  : await startPostgres().catch(error => {
      console.error(
        `Cannot start PostgreSQL. Install it, or set TEST_DATABASE_URL. (${error.message})`,
      );
      process.exit(1);
    });
// Ctrl-C reaches the tests too; outliving them lets this stop the database.
process.on('SIGINT', () => {});

const chosen = process.argv.slice(2);
const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/vitest/vitest.mjs',
    'run',
    ...(chosen.length ? chosen : ['packages']),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...(throwaway && { TEST_DATABASE_URL: throwaway.url }),
    },
  },
);
await throwaway?.stop();
process.exitCode = status ?? 1;
