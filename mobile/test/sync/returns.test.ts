import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';
import { startTestServer } from '@outlet-link/server/testing';

import { lineOf } from '@/data/lineChanges';
import {
  keepReturnForm,
  outletReturns,
  requestReturn,
  returnDetail,
  returnForm,
} from '@/data/returnWrites';

import { phoneOf } from './support/testPhone';

let server;
let products;

beforeAll(async () => {
  server = await startTestServer();
  products = (await server.as('hill@example.com').call(api.products)).items;
});
afterEach(() => server.faults.clear());
afterAll(() => server.close());

const returnOf = (...skus) => ({
  id: crypto.randomUUID(),
  kind: 'to_dc',
  note: '',
  lines: skus.map(sku => ({
    ...lineOf(
      products.find(product => product.sku === sku),
      { unit: 'piece', qty: 3 },
    ),
    reason: 'damaged',
  })),
});

test('a return made offline waits through a restart, then becomes one return for each DC, once', async () => {
  const phone = await phoneOf(server, 'hill@example.com');
  phone.online = false;
  const made = returnOf('000417', 'GR-2002');
  await keepReturnForm(phone.account, { ...made, reasons: {} });
  await Promise.all([
    requestReturn(phone.account, made),
    requestReturn(phone.account, made),
  ]);
  await phone.restart();

  expect(await phone.read(returnForm)).toBeNull();
  expect(await phone.read(outletReturns)).toMatchObject([
    { id: made.id, unsent: 'waiting', totalPieces: 6 },
  ]);
  expect((await phone.read(returnDetail(made.id))).lines).toEqual(made.lines);

  const lost = server.faults.inject('drop-reply', { on: api.createReturn });
  phone.online = true;
  await phone.sync();
  await phone.sync();

  expect(lost.hits).toBe(1);
  expect(await phone.outbox()).toEqual([]);
  const listed = await phone.read(outletReturns);
  expect(
    listed.map(({ dcName, status, unsent }) => [dcName, status, unsent]).sort(),
  ).toEqual([
    ['Cold Store DC', 'requested', undefined],
    ['North DC', 'requested', undefined],
  ]);
});

test('an empty return is refused, stays listed with its reason, and holds back no other', async () => {
  const phone = await phoneOf(server, 'riverside@example.com');
  const [empty, good] = [returnOf(), returnOf('GR-2001')];
  await requestReturn(phone.account, empty);
  await requestReturn(phone.account, good);
  await phone.sync();

  expect(await phone.read(outletReturns)).toMatchObject([
    { id: empty.id, unsent: 'failed' },
    { id: good.id, number: expect.stringMatching(/^RT-/) },
  ]);
  const [{ problem }] = await phone.outbox();
  expect(problem.detail).toContain('A return needs at least one line');
});
