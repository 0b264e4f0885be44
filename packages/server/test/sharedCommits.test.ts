import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { DatabaseUnavailable } from '../src/db/errors';
import { startTestServer, type TestServer } from '../src/testing';
import {
  editDraft,
  morning,
  pizza,
  pudding,
  refusalOf,
  setLine,
  statusesOf,
  submissionOf,
} from './ordering';

const onPostgres = test.runIf(process.env.TEST_DATABASE_URL);

let server: TestServer;
let db, runs;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  db = server.services.db;
  await db.query(
    'create table tallies (owner text primary key, n int check (n < 100))',
  );
});
beforeEach(async () => {
  runs = 0;
  await db.query('delete from tallies');
  await db.query(`insert into tallies values ('a', 0), ('b', 0), ('c', 0)`);
});
afterAll(() => server.close());

/** Reads, then writes, so it loses an addition unless its lock keeps others out. */
const add = (owner, amount, after = (_tx): unknown => undefined) =>
  db.transaction(
    async tx => {
      runs++;
      const [{ n, commit }] = await tx.query(
        'select n, txid_current() as commit from tallies where owner = $1 for update',
        [owner],
      );
      await tx.send('update tallies set n = $2 where owner = $1', [
        owner,
        n + amount,
      ]);
      await after(tx);
      return { owner, commit };
    },
    { confinedTo: owner },
  );
const tallies = async () =>
  (await db.query('select n from tallies order by owner')).map(row => row.n);

test('different owners share a commit, and each gets its own result', async () => {
  const results = await Promise.all([add('a', 1), add('b', 2), add('c', 3)]);
  const { commit } = results[0];
  expect(results).toEqual(['a', 'b', 'c'].map(owner => ({ owner, commit })));
  expect(await tallies()).toEqual([1, 2, 3]);
});

test('the group’s limit on waiting does not stay on its connection', async () => {
  await Promise.all([add('a', 1), add('b', 2)]);
  // The pool hands out the connection that it got back last.
  expect(await db.query('show lock_timeout')).toEqual([{ lockTimeout: '0' }]);
});

test('one owner’s writes never share a commit', async () => {
  await Promise.all([add('a', 1), add('a', 2), add('b', 4), add('a', 8)]);
  expect(await tallies()).toEqual([11, 4, 0]);
});

test.each([
  ['is refused', 1, () => Promise.reject(new Error('Refused')), 'Refused'],
  ['breaks a constraint', 100, undefined, 'check constraint'],
])(
  'one that %s fails alone, and the others take effect once',
  async (_, amount, after, failure) => {
    const [first, failing, last] = [
      add('a', 1),
      add('b', amount, after),
      add('c', 3),
    ];
    await expect(failing).rejects.toThrow(failure);
    await Promise.all([first, last]);
    expect(await tallies()).toEqual([1, 0, 3]);
  },
);

test('a write is tried again only once its first try has ended', async () => {
  const steps = [];
  const slow = add('a', 1, async () => {
    steps.push('start');
    await setTimeout(100);
    steps.push('end');
  });
  const refused = add('b', 1, () => Promise.reject(new Error('Refused')));
  await Promise.allSettled([slow, refused]);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

onPostgres('a locked row holds up only its own write', async () => {
  let waiting;
  await db.transaction(async holder => {
    await holder.query(`update tallies set n = 10 where owner = 'a'`);
    waiting = add('a', 1);
    await add('b', 2);
  });
  await waiting;
  expect(await tallies()).toEqual([11, 2, 0]);
});

onPostgres('a lost connection fails all, and none is run again', async () => {
  const lose = tx =>
    tx.send('select pg_terminate_backend(pg_backend_pid())', []);
  const outcomes = await Promise.allSettled([add('a', 1), add('b', 2, lose)]);
  expect(outcomes).toEqual(
    Array(2).fill({
      status: 'rejected',
      reason: expect.any(DatabaseUnavailable),
    }),
  );
  expect([runs, await tallies()]).toEqual([2, [0, 0, 0]]);
});

/** Holds the requests at the server, so that their writes start in one turn. */
async function inOneTurn(requests) {
  const gate = server.faults.inject('hold-request', { times: requests.length });
  await expect.poll(() => gate.hits, { timeout: 30_000 }).toBe(requests.length);
  gate.clear();
  return Promise.all(requests);
}

test('two outlets’ edits and submits share a commit, and two colleagues’ do not', async () => {
  await server.addAccount('sam@example.com', 'outlet', '001');
  const [riverside, colleague, hill] = ['riverside', 'sam', 'hill'].map(name =>
    server.as(`${name}@example.com`),
  );
  const [pizzas, puddings] = [
    [await setLine(server, pizza, 1)],
    [await setLine(server, pudding, 2)],
  ];
  const commitsOf = async orders =>
    db.query('select distinct xmin::text from orders where id = any($1)', [
      orders.map(order => order.id),
    ]);

  const drafts = await inOneTurn([
    editDraft(riverside, pizzas),
    editDraft(hill, pizzas),
  ]);
  expect(await commitsOf(drafts)).toHaveLength(1);

  const [first, second] = [
    await submissionOf(riverside, drafts[0]),
    await submissionOf(hill, drafts[1]),
  ];
  const orders = await inOneTurn([
    riverside.call(api.submitOrder, { ...first, key: randomUUID() }),
    hill.call(api.submitOrder, { ...second, key: randomUUID() }),
  ]);
  expect(await commitsOf(orders)).toHaveLength(1);

  await editDraft(riverside, pizzas);
  await inOneTurn([
    editDraft(riverside, [{ ...pizzas[0], qty: 3 }]),
    editDraft(colleague, puddings),
  ]);
  expect((await riverside.call(api.drafts)).items).toMatchObject([
    { version: 4, lineCount: 2, lines: [{ qty: 3 }, { qty: 2 }] },
  ]);
});

test('outlets that order at once each get their own answer, beside a refusal and a replay', async () => {
  const buyers = [];
  for (let n = 1; n <= 12; n++) {
    await server.sql(
      `insert into locations (code, name, type, time_zone, dc_id)
       select $1, $1, type, time_zone, dc_id from locations where code = '001'`,
      [`R${n}`],
    );
    await server.addAccount(`r${n}@example.com`, 'outlet', `R${n}`);
    buyers.push(server.as(`r${n}@example.com`));
    await buyers.at(-1).call(api.drafts);
  }
  const line = await setLine(server, pizza, 1);
  const drafts = await inOneTurn(
    buyers.map((buyer, n) => editDraft(buyer, [{ ...line, qty: n + 1 }])),
  );
  const requests = [];
  for (const [n, buyer] of buyers.entries()) {
    const request = await submissionOf(buyer, drafts[n]);
    requests.push({ ...request, key: randomUUID() });
  }
  const [intruder, replayer] = buyers;
  const first = await replayer.call(api.submitOrder, requests[1]);

  const [refused, ...replies] = await inOneTurn([
    intruder.send(api.submitOrder, { ...requests[2], key: randomUUID() }),
    ...buyers.map((buyer, n) => buyer.send(api.submitOrder, requests[n])),
  ]);
  expect(refusalOf(refused)).toBe('404 not_found');
  expect(replies[1].body).toEqual(first);
  for (const [n, buyer] of buyers.entries()) {
    const stored = await buyer.call(api.order, { params: requests[n].params });
    expect(replies[n].body).toEqual(stored);
    expect(stored.lines).toMatchObject([{ qty: n + 1 }]);
    expect(statusesOf(stored)).toEqual(['submitted']);
  }
});
