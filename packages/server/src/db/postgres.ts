import pg from 'pg';

import { StartupError } from '../startupError';
import { createDb, type Database, type Db, type Run } from './database';
import { DatabaseUnavailable, sqlFailure } from './errors';
import { type RunOnConnection, statementRunner } from './exchange';

const poolSize = 20;

/** Socket errors have no SQLSTATE; classes 08 and 57P mean that the server is going away. */
function asUnavailable(error: unknown) {
  const code = sqlFailure(error)?.code;
  if (code && !/^(08|57P)/.test(code)) return error;
  return unavailable(error);
}

function unavailable(cause: unknown) {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new DatabaseUnavailable(message || code, { cause });
}

function runnerOf(client: pg.PoolClient): RunOnConnection {
  const run = statementRunner(client);
  return (text, values, prepare) =>
    run(text, values, prepare).catch((error: Error) => {
      // The driver's trace ends at the socket, and ours names the caller.
      Error.captureStackTrace(error);
      throw asUnavailable(error);
    });
}

async function inTransaction<Result>(
  run: RunOnConnection,
  work: (tx: Db) => Promise<Result>,
) {
  // Once a statement fails, the ones behind it only report that it did.
  let firstFailure: unknown;
  let isOpen = true;
  const fail = (error: unknown) => Promise.reject((firstFailure ??= error));
  const runInside: Run = (text, values, prepare) =>
    isOpen
      ? run(text, values, prepare).catch(fail)
      : Promise.reject(new Error('The transaction has ended'));
  const send: Db['send'] = async (text, values) => {
    runInside(text, values, true).catch(() => {});
  };

  await send('begin', []);
  try {
    const result = await work(createDb(runInside, { send }));
    isOpen = false;
    const { command } = await run('commit', [], true).catch(fail);
    if (command !== 'COMMIT' || firstFailure) throw firstFailure;
    return result;
  } catch (error) {
    isOpen = false;
    await run('rollback', [], false);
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
    const run = runners.get(client) ?? runnerOf(client);
    runners.set(client, run);
    let broken = false;
    try {
      return await work(run);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const db = createDb(
    (...statement) => withConnection(run => run(...statement)),
    {
      transaction: work => withConnection(run => inTransaction(run, work)),
    },
  );
  return Object.assign(db, { close: () => pool.end() });
}
