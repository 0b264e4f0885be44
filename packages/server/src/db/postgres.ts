import pg from 'pg';

import { StartupError } from '../startupError';
import { createDb, type Database, type Db, type Run } from './database';
import { DatabaseUnavailable, unavailable } from './errors';
import { type RunOnConnection, statementRunner } from './exchange';
import { withSharedCommits } from './sharedCommits';

const poolSize = 20;

async function inTransaction<Result>(
  run: RunOnConnection,
  work: (tx: Db) => Promise<Result>,
) {
  // Once a statement fails, the ones behind it only report that it did.
  let firstFailure: unknown;
  let isOpen = true;
  async function runNotingFailure(...statement: Parameters<Run>) {
    try {
      return await run(...statement);
    } catch (error) {
      throw (firstFailure ??= error);
    }
  }
  const runInside: Run = (...statement) =>
    isOpen
      ? runNotingFailure(...statement)
      : Promise.reject(new Error('The transaction has ended'));
  const send: Db['send'] = async (text, values) => {
    runInside(text, values, true).catch(() => {});
  };

  await send('begin', []);
  try {
    const result = await work(createDb(runInside, { send }));
    isOpen = false;
    // PostgreSQL would commit after a failure on this side, such as a value that cannot be sent.
    if (firstFailure) throw firstFailure;
    const { command } = await runNotingFailure('commit', [], true);
    if (command !== 'COMMIT' || firstFailure) throw firstFailure;
    return result;
  } catch (error) {
    isOpen = false;
    // It is skipped if a statement ahead of it in the packet fails. The second goes alone.
    const rollBack = () => run('rollback', [], false);
    await rollBack().catch(rollBack);
    throw error;
  }
}

function checkAddress(connectionString: string) {
  try {
    new pg.Client({ connectionString });
  } catch (error) {
    throw new StartupError(
      `Cannot use DATABASE_URL (${(error as Error).message}). Signs such as # and / in its password must be percent-encoded`,
    );
  }
}

export function connectPostgres(connectionString: string): Database {
  checkAddress(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'outlet-link',
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  });
  // A lost connection also fails its query, and the pool then replaces it.
  // Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  const runners = new WeakMap<pg.PoolClient, RunOnConnection>();

  async function withConnection<Result>(
    work: (run: RunOnConnection) => Promise<Result>,
  ) {
    const client = await pool
      .connect()
      .catch(error => Promise.reject(unavailable(error)));
    const run = runners.get(client) ?? statementRunner(client);
    runners.set(client, run);
    let broken = false;
    try {
      return await work(run);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken || client.getTransactionStatus() !== 'I');
    }
  }

  const db = createDb(
    (...statement) => withConnection(run => run(...statement)),
    {
      transaction: withSharedCommits(work =>
        withConnection(run => inTransaction(run, work)),
      ),
    },
  );
  return Object.assign(db, { close: () => pool.end() });
}
