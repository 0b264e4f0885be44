import { readFileSync } from 'node:fs';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { api } from '@outlet-link/domain';

import { draftOf } from '@/data/drafts';
import { halfFilledWriteOff } from '@/data/writeOffs';
import { migrations } from '@/db/migrations';
import { openDatabase } from '@/db/open';

import { openOutlet, pizza } from './support/outlet';
import { openSqlite } from './support/sqlite';
import { server, withServer } from './support/suite';
import { TestPhone } from './support/testPhone';

// A later release, in which a write-off's `note` has become a list of `remarks`.
vi.mock('@/data/writeKinds', async today => {
  const { writeKinds } = await today();
  const later = kind => ({
    ...kind,
    upgrades: [
      ...(kind.upgrades ?? []),
      ({ note, ...rest }) => ({ ...rest, remarks: note.split(' ') }),
    ],
    steps: kind.steps.map(step => ({
      ...step,
      request: ({ payload: { remarks, ...rest }, ...item }) =>
        step.request({
          ...item,
          payload: { ...rest, note: remarks.join('+') },
        }),
    })),
  });
  return {
    writeKinds: writeKinds.map(kind =>
      kind.name === 'write-off' ? later(kind) : kind,
    ),
  };
});

withServer();

const released = migrations.length;
afterEach(() => migrations.splice(released));

const format1 = readFileSync(
  new URL('support/format1.sql', import.meta.url),
  'utf8',
);

async function databaseFrom(script) {
  const sqlite = openSqlite();
  await sqlite.execAsync(script);
  return sqlite;
}

test('fault 12: items saved in format 1 drain after a later migration and payload upgrade', async () => {
  const outlet = await openOutlet(server);
  const ids = {
    author: await server.idOf(outlet.ana),
    location: outlet.id,
    product: await server.idOf(pizza),
  };
  const phone = new TestPhone(server);
  onTestFinished(() => phone.kill());
  phone.sqlite = await databaseFrom(
    format1.replace(/\$(author|location|product)/g, (_, name) => ids[name]),
  );
  const ana = server.as(outlet.ana);
  const [{ request }] = await phone.sqlite.getAllAsync(
    'SELECT request FROM outbox WHERE unanswered',
    [],
  );
  await ana.call(api.createWriteOff, {
    ...JSON.parse(request),
    key: 'operation-1-1',
  });

  migrations.push(`
    DELETE FROM replies;
    DELETE FROM documents;
    ALTER TABLE outbox ADD COLUMN urgency INTEGER;
  `);
  await phone.start();
  await phone.signIn(outlet.ana);

  expect(await phone.sqlite.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: released + 1 },
  ]);
  expect(await phone.outbox()).toEqual([]);
  // The first had been attempted, so it went again exactly as it was.
  expect(await outlet.writeOffs()).toMatchObject([
    { note: 'reply lost', photoPath: null },
    { note: 'with+photo', photoPath: expect.any(String) },
  ]);
  expect((await ana.call(api.returns)).items).toHaveLength(1);
  expect(await phone.read(draftOf('frozen'))).toMatchObject({
    waiting: false,
    lines: [{ qty: 5 }],
  });
  expect((await phone.read(halfFilledWriteOff)).fields.note).toBe(
    'half filled',
  );
});

test('the first migration still makes format 1: a change of schema needs a script of its own', async () => {
  const schemaOf = async script =>
    (
      await (
        await databaseFrom(script)
      ).getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', [])
    ).map(({ sql }) => sql?.replace(/--.*|\s/g, ''));
  expect(await schemaOf(migrations[0])).toEqual(await schemaOf(format1));
});

test('a migration that fails changes nothing', async () => {
  const sqlite = await databaseFrom(format1);
  migrations.push('DELETE FROM outbox; SELECT * FROM nowhere;');
  await expect(openDatabase(sqlite)).rejects.toThrow();
  expect(await sqlite.getAllAsync('SELECT seq FROM outbox', [])).toHaveLength(
    4,
  );
  expect(await sqlite.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: 1 },
  ]);
});

test('an older app refuses to open a newer database', async () => {
  const sqlite = await databaseFrom(`PRAGMA user_version = ${released + 1}`);
  await expect(openDatabase(sqlite)).rejects.toThrow('Update the app');
});
