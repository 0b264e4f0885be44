import { existsSync, mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { storedBackOfficeKey } from './backOfficeKey';
import type { Database } from './db/database';
import { movedMarker, openEmbedded } from './db/embedded';
import { DatabaseUnavailable, sqlFailure, withoutQuery } from './db/errors';
import { lockStartup, migrate } from './db/migrate';
import { connectPostgres } from './db/postgres';
import { features } from './features';
import type { Services } from './services';
import type { Settings } from './settings';
import { StartupError } from './startupError';
import { hour } from './time';

const shutdownGraceMs = 10_000;

export interface StartOptions {
  /** The folder of the browser build. */
  webDir?: string;
  /** Fills a new demo database, in the transaction that marks it as one. */
  seedDemo?(services: Services): Promise<void>;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

function openDatabase({ databaseUrl, dataDir }: Settings) {
  if (databaseUrl) return connectPostgres(databaseUrl);
  // Phones would send their orders to the old copy without noticing.
  if (existsSync(movedMarker(dataDir))) {
    throw new StartupError(
      `This chain has moved to PostgreSQL. Set DATABASE_URL, or delete ${movedMarker(dataDir)} to serve the old copy`,
    );
  }
  return openEmbedded(dataDir);
}

async function claimDatabase(services: Services, { seedDemo }: StartOptions) {
  const { demo } = services.settings;
  await services.db.transaction(async db => {
    await lockStartup(db);
    const [stored] = await db.query<{ demo: boolean }>(
      'select demo from installation',
    );
    if (!stored) {
      await db.query('insert into installation values ($1)', [demo]);
      if (demo) await seedDemo?.({ ...services, db });
    } else if (stored.demo !== demo) {
      throw new StartupError(
        demo
          ? 'This database holds a real chain, so it cannot be served with --demo'
          : 'This database holds the demo chain, so it can only be served with --demo',
      );
    }
  });
}

export async function runUpkeep(services: Services): Promise<void> {
  for (const { upkeep } of features) {
    await upkeep?.(services).catch(error =>
      services.log.warn(`Upkeep failed: ${String(withoutQuery(error))}`),
    );
  }
}

function explain(error: unknown, { host, port }: Settings) {
  if (error instanceof DatabaseUnavailable) {
    return new StartupError(
      `Cannot reach the database at DATABASE_URL: ${error.message}`,
    );
  }
  const failure = sqlFailure(error);
  if (failure) {
    return new StartupError(
      `The database refused the set-up: ${failure.message}`,
    );
  }
  const { code, syscall, path, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') {
    return new StartupError(
      `Port ${port} is already in use; set PORT to another`,
    );
  }
  if (syscall === 'listen' || syscall === 'getaddrinfo') {
    return new StartupError(
      `Cannot listen on HOST ${host} and PORT ${port} (${code})`,
    );
  }
  if (path) return new StartupError(`Cannot use ${path}: ${message}`);
  return error;
}

function addressOf(app: FastifyInstance, host: string) {
  const { port } = app.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

async function serve(db: Database, given: Settings, options: StartOptions) {
  mkdirSync(given.photoDir, { recursive: true });
  const settings = {
    ...given,
    backOfficeKey: given.backOfficeKey ?? storedBackOfficeKey(given.dataDir),
  };
  await migrate(db);
  const { app, services } = await buildApp(
    { db, settings, clock: () => new Date() },
    options,
  );
  await claimDatabase(services, options);
  await app.listen({ host: settings.host, port: settings.port });

  let upkeep = runUpkeep(services);
  const timer = setInterval(() => (upkeep = runUpkeep(services)), hour);
  async function close() {
    clearInterval(timer);
    const deadline = Date.now() + shutdownGraceMs;
    // A kept-alive connection falls idle only once its reply has been sent.
    const closer = setInterval(() => {
      if (Date.now() < deadline) app.server.closeIdleConnections();
      else app.server.closeAllConnections();
    }, 100);
    await app.close();
    clearInterval(closer);
    await upkeep;
    await db.close();
  }
  let closing: Promise<void> | undefined;
  return {
    url: addressOf(app, settings.host),
    services,
    close: () => (closing ??= close()),
  };
}

/** Migrates the database and serves. What an operator can fix is thrown as a StartupError. */
export async function startServer(
  settings: Settings,
  options: StartOptions = {},
): Promise<RunningServer> {
  let db: Database | undefined;
  try {
    mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
    db = await openDatabase(settings);
    return await serve(db, settings, options);
  } catch (error) {
    await db?.close();
    throw explain(error, settings);
  }
}
