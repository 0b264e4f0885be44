import pg from 'pg';

import { StartupError } from '../startupError';
import {
  createDb,
  type Database,
  type Db,
  type Run,
  valueParsers,
} from './database';
import { DatabaseUnavailable, sqlFailure } from './errors';

const poolSize = 20;
const maxPreparedStatements = 500;
const statementNames = new Map<string, string>();

function statementName(text: string) {
  if (
    !statementNames.has(text) &&
    statementNames.size < maxPreparedStatements
  ) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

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

/** Statements issued together leave in one packet, which costs far less than one each. */
function holdUntilNextTick({ connection: { stream } }: pg.PoolClient) {
  if (stream.writableCorked > 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

function run(
  client: pg.PoolClient,
  ...[text, values, prepare]: Parameters<Run>
) {
  holdUntilNextTick(client);
  const name = prepare ? statementName(text) : undefined;
  const statement: pg.QueryArrayConfig = {
    name,
    text,
    values,
    rowMode: 'array',
  };
  // Given a Query, pg makes one slow copy of its settings, not two.
  return new Promise<pg.QueryArrayResult>((resolve, reject) => {
    client.query(
      new pg.Query(statement, (error, result) =>
        error ? reject(error) : resolve(result as pg.QueryArrayResult),
      ),
    );
  }).catch((error: Error) => {
    // The driver's trace ends at the socket, and ours names the caller.
    Error.captureStackTrace(error);
    throw asUnavailable(error);
  });
}

async function inTransaction<Result>(
  client: pg.PoolClient,
  work: (tx: Db) => Promise<Result>,
) {
  // Once a statement fails, the ones behind it only report that it did.
  let firstFailure: unknown;
  let isOpen = true;
  const runInside: Run = (...statement) =>
    isOpen
      ? run(client, ...statement).catch(error =>
          Promise.reject((firstFailure ??= error)),
        )
      : Promise.reject(new Error('The transaction has ended'));
  const send: Db['send'] = async (text, values) => {
    runInside(text, values, true).catch(() => {});
  };

  await send('begin', []);
  let result: Result;
  try {
    result = await work(createDb(runInside, { send }));
  } catch (error) {
    isOpen = false;
    await run(client, 'rollback', [], false);
    throw error;
  }
  isOpen = false;
  const { command } = await run(client, 'commit', [], false);
  if (command !== 'COMMIT' || firstFailure) throw firstFailure;
  return result;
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
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(valueParsers)) {
    types.setTypeParser(Number(id), parse);
  }
  const pool = new pg.Pool({
    connectionString,
    types,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    pipeline: true,
    application_name: 'outlet-link',
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  });
  // A lost connection also fails its query, and the pool then replaces it.
  // Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  async function withConnection<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ) {
    const client = await pool
      .connect()
      .catch(error => Promise.reject(unavailable(error)));
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const db = createDb(
    (...statement) => withConnection(client => run(client, ...statement)),
    {
      transaction: work =>
        withConnection(client => inTransaction(client, work)),
    },
  );
  return Object.assign(db, { close: () => pool.end() });
}
