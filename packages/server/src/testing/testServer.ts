import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Role, Tokens } from '@outlet-link/domain';

import { buildApp } from '../app';
import { type Db, only } from '../db/database';
import { demoPassword } from '../features/demo/chain';
import { seedDemo } from '../features/demo/seed';
import { startSignIn } from '../features/sign-in/tokens';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { minute } from '../time';
import { createClient, type TestClient } from './client';
import { createTestClock, type TestClock } from './clock';
import { openTestDatabase } from './databases';
import { type Faults, injectFaults } from './faults';
import { seedFixtureChain } from './fixtureChain';

const chains = {
  fixtures: seedFixtureChain,
  demo: seedDemo,
  empty: async () => {},
};

export interface TestServerOptions {
  /** By default, the chain of fixtures/chain. */
  chain?: keyof typeof chains;
  /** Stops the clock at this instant before seeding. */
  now?: string;
  /** Settings, named as in the environment. */
  env?: Record<string, string>;
  /** The folder of the browser build. */
  webDir?: string;
  /** By default TEST_DATABASE_URL; with neither, the database is in memory. */
  postgresUrl?: string;
  /** Unlimited by default, since tests are quicker than people. */
  requestsPerMinute?: number;
  checkReplies?: boolean;
}

export interface TestServer {
  url: string;
  services: Services;
  clock: TestClock;
  faults: Faults;
  /** Every seeded account's password. */
  password: string;
  backOfficeKey: string;
  warehouseKey: string;
  /** The log so far, parsed. Errors are also printed. */
  logs: Record<string, unknown>[];
  sql: Db['query'];
  /** The id of a product by SKU, a location by code, or a profile by email. */
  idOf(name: string): Promise<string>;
  /** An account at the location with this code, with the same password as the rest. */
  addAccount(email: string, role: Role, locationCode: string): Promise<void>;
  /** Starts a sign-in, skipping the password. */
  tokensOf(email: string): Promise<Tokens>;
  /** A client that stays signed in however the clock moves. */
  as(email: string): TestClient;
  withToken(token?: string): TestClient;
  anonymous: TestClient;
  backOffice: TestClient;
  warehouse: TestClient;
  close(): Promise<void>;
}

function accountHelpers({ db, clock }: Services) {
  async function idOf(name: string) {
    const [row] = await db.query<{ id: string }>(
      `select id from products where sku = $1 union all
       select id from locations where code = $1 union all
       select id from profiles where email = $1`,
      [name],
    );
    if (!row) throw new Error(`Nothing is called ${name}`);
    return row.id;
  }
  async function addAccount(email: string, role: Role, locationCode: string) {
    only(
      await db.query(
        `insert into profiles (email, name, role, ${role === 'outlet' ? 'location_id' : 'dc_id'}, password_hash)
         select $1, initcap(split_part($1, '@', 1)), $2, id, (select password_hash from profiles limit 1)
         from locations where code = $3 returning id`,
        [email, role, locationCode],
      ),
    );
  }
  const tokensOf = async (email: string) =>
    startSignIn(db, await idOf(email), clock());

  const held = new Map<string, { at: number; tokens: Promise<Tokens> }>();
  async function freshToken(email: string) {
    const at = clock().getTime();
    let signIn = held.get(email);
    if (!signIn || Math.abs(at - signIn.at) > 10 * minute) {
      held.set(email, (signIn = { at, tokens: tokensOf(email) }));
    }
    return (await signIn.tokens).accessToken;
  }
  return { idOf, addAccount, tokensOf, freshToken };
}

/** The real app on a database of its own, listening on loopback. */
export async function startTestServer({
  chain = 'fixtures',
  now,
  env,
  postgresUrl = process.env.TEST_DATABASE_URL,
  ...appOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const { db, databaseUrl, discard } = await openTestDatabase(postgresUrl);
  const backOfficeKey = 'back-office-key-for-tests';
  const warehouseKey = 'warehouse-key-for-tests';
  const settings = readSettings({
    DATA_DIR: await mkdtemp(join(tmpdir(), 'outlet-link-')),
    DATABASE_URL: databaseUrl,
    BACK_OFFICE_KEY: backOfficeKey,
    WAREHOUSE_KEY: warehouseKey,
    PORT: '0',
    ...env,
  });
  await mkdir(settings.photoDir, { recursive: true });
  const clock = createTestClock();
  if (now) clock.set(now);

  const logs: TestServer['logs'] = [];
  function write(line: string) {
    const entry = JSON.parse(line) as Record<string, unknown>;
    logs.push(entry);
    if (entry.stack) console.error(entry.stack);
  }
  const { app, services } = await buildApp(
    { db, settings, clock: clock.now },
    {
      checkReplies: true,
      requestsPerMinute: Number.MAX_SAFE_INTEGER,
      logStream: { write },
      ...appOptions,
    },
  );
  const faults = injectFaults(app);
  await chains[chain](services);
  const url = await app.listen({ host: settings.host, port: settings.port });

  const { freshToken, ...helpers } = accountHelpers(services);
  const withToken = (token?: string) => createClient(url, () => token);
  return {
    ...{ url, services, clock, faults, logs, backOfficeKey, warehouseKey },
    ...helpers,
    password: demoPassword,
    sql: db.query,
    as: email => createClient(url, () => freshToken(email)),
    withToken,
    anonymous: withToken(),
    backOffice: withToken(backOfficeKey),
    warehouse: withToken(warehouseKey),
    async close() {
      faults.clear();
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await discard();
      await rm(settings.dataDir, { recursive: true, force: true });
    },
  };
}
