import { fstatSync } from 'node:fs';
import { cp, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { api } from '@outlet-link/domain';

import { readSettings, startServer } from '../src';
import { openEmbedded, tidyEmbedded } from '../src/db/embedded';
import { createDeployment, setUpChain } from './deployed';

const synced = vi.hoisted(() => []);
vi.mock('node:fs', async importOriginal => {
  const fs = await importOriginal<typeof import('node:fs')>();
  const fsyncSync = descriptor => {
    synced.push(descriptor);
    fs.fsyncSync(descriptor);
  };
  return { ...fs, fsyncSync };
});

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  let deployment, DATA_DIR, server, chain;

  beforeAll(async () => {
    deployment = await createDeployment();
    DATA_DIR = join(deployment.folder, 'data');
    server = await deployment.serve({ DATA_DIR });
    chain = await setUpChain(server, DATA_DIR);
  });
  afterAll(() => deployment.clear());

  test('keeps its generated key from other users', async () => {
    const { mode } = await stat(join(DATA_DIR, 'back-office.key'));
    expect(mode & 0o777).toBe(0o600);
  });

  test('refuses a second server on its folder, in one line', async () => {
    await expect(deployment.serve({ DATA_DIR })).rejects.toThrow(
      /^error: Another Outlet Link server is using the data folder .*\n$/,
    );
  });

  test('keeps every acknowledged order through kill -9', async () => {
    const acknowledged = [];
    const ordering = (async () => {
      for (;;) acknowledged.push(await chain.orderAt(server));
    })().catch(() => {});
    await vi.waitUntil(() => acknowledged.length >= 5, { timeout: 30_000 });
    await server.stop('SIGKILL');
    await ordering;

    server = await deployment.serve({ DATA_DIR });
    for (const order of acknowledged) {
      expect(
        await chain.buyerAt(server).call(api.order, { params: order }),
      ).toEqual(order);
    }
  });

  test('is backed up by copying the folder of a stopped server', async () => {
    const order = await chain.orderAt(server);
    expect(await server.stop()).toBe(0);
    const copy = join(deployment.folder, 'copy');
    await cp(DATA_DIR, copy, { recursive: true });

    server = await deployment.serve({ DATA_DIR: copy });
    const { items } = await chain.buyerAt(server).call(api.orders);
    expect(items[0].id).toBe(order.id);
  });

  test('a port in use, or a real chain opened as the demo, stops the start', async () => {
    const PORT = new URL(server.url).port;
    await expect(startServer(readSettings({ DATA_DIR, PORT }))).rejects.toThrow(
      `Port ${PORT} is already in use`,
    );
    await expect(
      startServer(readSettings({ DATA_DIR, PORT: '0' }, { demo: true })),
    ).rejects.toThrow('holds a real chain');
  });

  test('syncs each commit to disk, and reuses the space of old rows', async () => {
    const db = await openEmbedded(DATA_DIR);
    await db.query('create table churn as select generate_series(1, 20000) n');
    const sizes = [];
    for (let round = 0; round < 6; round++) {
      synced.length = 0;
      await db.query('update churn set n = n + 1');
      const walSegmentBytes = 16 * 1024 * 1024;
      expect(fstatSync(synced.at(-1)).size).toBe(walSegmentBytes);
      await tidyEmbedded(db);
      const [{ size }] = await db.query<{ size: number }>(
        `select pg_relation_size('churn') as size`,
      );
      sizes.push(size);
    }
    await db.close();
    expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.2);
  });
});
