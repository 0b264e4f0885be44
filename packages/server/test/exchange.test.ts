import { setImmediate } from 'node:timers/promises';

import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { DatabaseUnavailable } from '../src/db/errors';
import { connectPostgres } from '../src/db/postgres';
import { createDatabase } from '../src/testing';

const add = 'insert into marks values ($1)';
const failing = 'select 1 / 0';

// One call at a time keeps the pool at one connection, so each meets what the last left behind.
describe.runIf(process.env.TEST_DATABASE_URL)('statements in a packet', () => {
  let database, db, backend;

  const backendNow = async () =>
    (await db.query('select pg_backend_pid() as pid'))[0].pid;
  const marks = async () =>
    (await db.query('select n from marks order by n')).map(row => row.n);
  async function expectUndone(work, failure) {
    await expect(db.transaction(work)).rejects.toThrow(failure);
    expect(await marks()).toEqual([]);
    expect(await backendNow()).toBe(backend);
  }

  beforeAll(async () => {
    database = await createDatabase(process.env.TEST_DATABASE_URL!);
  });
  beforeEach(async () => {
    db = connectPostgres(database.url);
    await db.query('drop table if exists marks');
    await db.query(
      'create table marks (n int unique deferrable initially deferred)',
    );
    backend = await backendNow();
  });
  afterEach(() => db.close());
  afterAll(() => database.drop());

  test.each([
    ['as it runs', failing, [], 'division by zero'],
    ['to parse', 'selekt', [], 'syntax error'],
    ['on a value', add, ['one'], 'invalid input syntax'],
    ['at the commit', add, [1], 'duplicate key'],
    ['before it is sent', 'select $1::json', [{ n: 1n }], 'BigInt'],
  ])(
    'one that fails %s undoes the others, and they work afterwards',
    async (_, text, values, failure) => {
      await expectUndone(async tx => {
        tx.send(add, [1]);
        tx.send(text, values);
        tx.send(add, [2]);
      }, failure);
      await db.transaction(tx => tx.send(add, [3]));
      expect(await marks()).toEqual([3]);
    },
  );

  test('a rollback behind a failing statement still ends the transaction', () =>
    expectUndone(async tx => {
      await tx.send(add, [1]);
      await tx.send(failing, []);
      throw new Error('Refused');
    }, 'Refused'));

  test('statements issued while a failing one is in flight report its failure', () =>
    expectUndone(async tx => {
      await tx.send('select 1 / (count(*) - 1) from pg_sleep(0.05)', []);
      await setImmediate();
      await tx.query(add, [1]);
    }, 'division by zero'));

  test('a reply that cannot be read fails its transaction, even if it is ignored', () =>
    expectUndone(async tx => {
      await tx.send(add, [1]);
      await tx.query(`select 'infinity'::timestamptz`).catch(() => {});
    }, RangeError));

  test('a connection left in a transaction is not used again', async () => {
    await db.query('begin');
    expect(await backendNow()).not.toBe(backend);
  });

  test.each([
    [
      'in a packet',
      tx => tx.send('select pg_terminate_backend($1)', [backend]),
    ],
    [
      'between packets',
      async tx => {
        await tx.query('select');
        await db.query('select pg_terminate_backend($1, 5000)', [backend]);
      },
    ],
  ])('a connection lost %s saves nothing and is replaced', async (_, lose) => {
    await expect(
      db.transaction(async tx => {
        await tx.send(add, [1]);
        await lose(tx);
        await tx.send(add, [2]);
      }),
    ).rejects.toThrow(DatabaseUnavailable);
    expect(await marks()).toEqual([]);
  });

  test('each gets its own rows: repeated, empty, binary, or past the last that is kept prepared', async () => {
    const bytes = Buffer.from([0, 255, 92]);
    const numbers = Array.from({ length: 520 }, (_, n) => n);
    const askAll = tx =>
      Promise.all([
        tx.query('select $1::bytea as bytes', [bytes]),
        tx.query(''),
        tx.query('select $1::bytea as bytes', [null]),
        ...numbers.map(n => tx.query(`select ${n} as n${n}`)),
      ]);
    const rows = [
      ...[[{ bytes }], [], [{ bytes: null }]],
      ...numbers.map(n => [{ [`n${n}`]: n }]),
    ];
    expect(await db.transaction(askAll)).toEqual(rows);
    expect(await db.transaction(askAll)).toEqual(rows);
    expect(
      await db.query('select count(*) from pg_prepared_statements'),
    ).toEqual([{ count: 500 }]);
  });

  test('a text whose second preparation failed is prepared again', async () => {
    await expectUndone(async tx => {
      await tx.send(add, [1]);
      await tx.send('set local search_path = nowhere', []);
      await tx.send(add, [2]);
    }, '"marks" does not exist');
    await db.query(add, [3]);
    expect(await marks()).toEqual([3]);
  });

  test('after a table changes shape, a statement fails once and then gives the new columns', async () => {
    const everything = () => db.query('select * from marks');
    await db.query(add, [1]);
    expect(await everything()).toEqual([{ n: 1 }]);
    await db.query(`alter table marks add note text default 'new'`);
    await expect(everything()).rejects.toThrow('must not change result type');
    expect(await everything()).toEqual([{ n: 1, note: 'new' }]);
  });
});
