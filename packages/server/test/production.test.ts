import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { api } from '@outlet-link/domain';

import { moveToPostgres, readSettings, startServer } from '../src';
import {
  createClient,
  createDatabase,
  postgresProgram,
  startPostgres,
} from '../src/testing';
import { createDeployment, setUpChain } from './deployed';
import { editDraft, pizza, refusalOf, submit } from './ordering';

/** Runs the manual's block of commands that mentions `program`, as written. */
async function followManual(program, folder, settings) {
  const manual = await readFile(
    new URL('../../../docs/deployment.md', import.meta.url),
    'utf8',
  );
  const commands = [...manual.matchAll(/```sh\n([^]*?)```/g)]
    .map(([, block]) => block)
    .find(block => block.includes(program));
  const PATH = dirname(postgresProgram(program)) + delimiter + process.env.PATH;
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd: folder,
    env: { PATH, ...settings },
  });
}

const renamePizza = (office, name) =>
  office.call(api.importTable, {
    params: { kind: 'products' },
    upload: `sku,name\n${pizza},${name}`,
  });

// These crash their database, so they start one of their own.
describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  let postgres, deployment, settings, first, second, chain;

  beforeAll(async () => {
    postgres = await startPostgres();
    deployment = await createDeployment();
    settings = {
      DATABASE_URL: postgres.url,
      DATA_DIR: join(deployment.folder, 'data'),
    };
    [first, second] = await Promise.all([
      deployment.serve(settings),
      deployment.serve(settings),
    ]);
    chain = await setUpChain(first, settings.DATA_DIR);
  });
  afterAll(async () => {
    await deployment.clear();
    await postgres.stop();
  });

  test('servers that start together on an empty database migrate and seed it once', async () => {
    const { url } = await createDatabase(postgres.url);
    const env = { ...settings, DATABASE_URL: url, PORT: '0' };
    const seedDemo = vi.fn(async () => {});
    const servers = await Promise.all(
      [1, 2, 3, 4].map(() =>
        startServer(readSettings(env, { demo: true }), { seedDemo }),
      ),
    );
    await Promise.all(servers.map(server => server.close()));
    expect(seedDemo).toHaveBeenCalledOnce();
    await expect(startServer(readSettings(env))).rejects.toThrow(
      'holds the demo chain',
    );
  });

  test('a database in another encoding, or one that the user may not write to, stops the start', async () => {
    const admin = new pg.Client(postgres.url);
    await admin.connect();
    await admin.query(
      `create database latin encoding 'LATIN1' template template0`,
    );
    await admin.query('create user guest');
    await admin.end();
    const startOn = (change: Partial<URL>) => {
      const DATABASE_URL = Object.assign(new URL(postgres.url), change).href;
      return startServer(
        readSettings({ ...settings, DATABASE_URL, PORT: '0' }),
      );
    };
    await expect(startOn({ pathname: 'latin' })).rejects.toThrow(
      'encoded in LATIN1',
    );
    await expect(startOn({ username: 'guest' })).rejects.toThrow(
      'refused the set-up: permission denied',
    );
  });

  test('processes share sign-ins, the key, catalogue changes and the throttle', async () => {
    await chain.orderAt(first);
    await renamePizza(chain.officeAt(second), 'Renamed elsewhere');
    expect((await chain.orderAt(first)).lines[0].name).toBe(
      'Renamed elsewhere',
    );

    const guessAt = ({ url }) =>
      createClient(url, () => undefined).send(api.login, {
        body: { email: 'hill@example.com', password: 'a guess' },
      });
    for (let round = 0; round < 5; round++) {
      await Promise.all([first, second].map(guessAt));
    }
    expect((await guessAt(first)).status).toBe(429);
  });

  test('a process submits the lines that another wrote last, not those it remembers', async () => {
    const [here, there] = [first, second].map(chain.buyerAt);
    await editDraft(here, chain.changes);
    const draft = await editDraft(there, [{ ...chain.changes[0], qty: 9 }]);
    expect((await submit(here, draft)).lines).toMatchObject([{ qty: 9 }]);
  });

  /** Starts an edit that waits in its transaction until the blocker ends. */
  async function blockedEdit(server, key) {
    const blocker = new pg.Client(postgres.url).on('error', () => {});
    await blocker.connect();
    await blocker.query('begin; lock table order_lines');
    const send = to =>
      chain.buyerAt(to).send(api.editDraft, {
        params: { channel: 'frozen' },
        body: { changes: chain.changes },
        key,
      });
    const reply = send(server);
    await vi.waitUntil(
      async () =>
        (await blocker.query('select from pg_locks where not granted'))
          .rowCount,
      { timeout: 30_000 },
    );
    return { blocker, reply, send };
  }

  test('a process told to stop finishes its requests first', async () => {
    const { blocker, reply } = await blockedEdit(second, 'shutdown');
    const exited = second.stop();
    await vi.waitFor(
      () => expect(fetch(`${second.url}/health`)).rejects.toThrow(),
      { timeout: 30_000 },
    );
    await blocker.end();
    expect((await reply).status).toBe(200);
    expect(await exited).toBe(0);
  });

  test('while the database is down requests get a 503, and then work again unaided', async () => {
    const order = await chain.orderAt(first);
    const { reply, send } = await blockedEdit(first, 'crash');
    await postgres.crash();
    const buyer = chain.buyerAt(first);
    expect(refusalOf(await reply)).toBe('503 unavailable');
    expect(refusalOf(await buyer.send(api.health))).toBe('503 unavailable');
    expect(refusalOf(await buyer.send(api.me))).toBe('503 unavailable');
    await expect(startServer(readSettings(settings))).rejects.toThrow(
      'Cannot reach the database',
    );

    await postgres.resume();
    expect((await send(first)).body.lineCount).toBe(1);
    expect(await buyer.call(api.order, { params: order })).toEqual(order);
  });

  test('the latest backup restores by the manual, and phones that were ahead of it load the catalogue afresh', async () => {
    const backUp = () => followManual('pg_dump', deployment.folder, settings);
    await backUp();
    const order = await chain.orderAt(first);
    const photo = join('photos', 'since-the-first-backup.jpg');
    await writeFile(join(settings.DATA_DIR, photo), 'picture');
    await backUp();
    await renamePizza(chain.officeAt(first), 'After the backup');
    const { version } = await chain.buyerAt(first).call(api.products);

    const env = {
      DATABASE_URL: (await createDatabase(postgres.url)).url,
      DATA_DIR: join(deployment.folder, 'restored'),
    };
    await followManual('pg_restore', deployment.folder, env);
    expect(await readFile(join(env.DATA_DIR, photo), 'utf8')).toBe('picture');
    const restored = await deployment.serve(env);
    await renamePizza(chain.officeAt(restored), 'After the restore');

    const buyer = chain.buyerAt(restored);
    expect((await buyer.call(api.orders)).items[0].id).toBe(order.id);
    expect(
      await buyer.call(api.products, { query: { since: version } }),
    ).toMatchObject({ reset: true, total: 7 });
    expect((await chain.orderAt(restored)).number > order.number).toBe(true);
  });

  test('a chain moves over from the embedded database whole, and carries on', async () => {
    const DATA_DIR = join(deployment.folder, 'embedded');
    const embedded = await deployment.serve({ DATA_DIR });
    const small = await setUpChain(embedded, DATA_DIR);
    const order = await small.orderAt(embedded);
    const delivery = await small.officeAt(embedded).call(api.planDelivery, {
      body: { orderId: order.id, pallets: [{ lines: small.changes }] },
    });
    const snapshotOf = server =>
      Promise.all([
        small.buyerAt(server).call(api.products),
        small.buyerAt(server).call(api.order, { params: order }),
        small.buyerAt(server).call(api.delivery, { params: delivery }),
        small.officeAt(server).call(api.orderFeed),
      ]);
    const before = await snapshotOf(embedded);

    const { url } = await createDatabase(postgres.url);
    const env = { DATA_DIR, DATABASE_URL: url };
    const move = (DATABASE_URL = url) =>
      moveToPostgres(readSettings({ DATA_DIR, DATABASE_URL }));
    await expect(move()).rejects.toThrow('Another Outlet Link server');
    await embedded.stop();
    await expect(move(postgres.url)).rejects.toThrow('already holds a chain');
    expect(await move()).toBeGreaterThan(30);
    const another = await createDatabase(postgres.url);
    await expect(move(another.url)).rejects.toThrow('has already moved');
    await expect(
      startServer(readSettings({ DATA_DIR, PORT: '0' })),
    ).rejects.toThrow('has moved to PostgreSQL');

    const moved = await deployment.serve(env);
    expect(await snapshotOf(moved)).toEqual(before);
    expect((await small.orderAt(moved)).number > order.number).toBe(true);
    await renamePizza(small.officeAt(moved), 'After the move');
    const query = { since: before[0].version };
    expect(
      await small.buyerAt(moved).call(api.products, { query }),
    ).toMatchObject({ reset: false, items: [{ name: 'After the move' }] });
  });
});
