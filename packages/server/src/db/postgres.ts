import pg from 'pg';

import { createDb, type Database, type Run, valueParsers } from './database';
import { DatabaseUnavailable, sqlFailure } from './errors';

const poolSize = 10;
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

const runOn =
  (client: pg.PoolClient): Run =>
  (text, values, prepare) =>
    client
      .query({
        name: prepare ? statementName(text) : undefined,
        text,
        values,
        rowMode: 'array',
      })
      .catch(error => Promise.reject(asUnavailable(error)));

export function connectPostgres(connectionString: string): Database {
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
    application_name: 'outlet-link',
    // Compiling a plan costs more than any of our queries takes to run.
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  });
  // A lost connection also fails its query, and the pool then replaces it.
  // Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  async function withConnection<Result>(work: (run: Run) => Promise<Result>) {
    const client = await pool
      .connect()
      .catch(error => Promise.reject(unavailable(error)));
    let broken = false;
    try {
      return await work(runOn(client));
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const db = createDb(
    (...statement) => withConnection(run => run(...statement)),
    work =>
      withConnection(async run => {
        await run('begin', [], false);
        try {
          const result = await work(createDb(run));
          await run('commit', [], false);
          return result;
        } catch (error) {
          await run('rollback', [], false);
          throw error;
        }
      }),
  );
  return Object.assign(db, { close: () => pool.end() });
}
