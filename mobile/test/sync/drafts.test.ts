import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';
import { startTestServer } from '@outlet-link/server/testing';

import { NoAnswer } from '@/api/errors';
import { productById } from '@/data/catalogue';
import { discardDraft, reviewDraft, submitDraft } from '@/data/draftDecisions';
import { draftOf, editDraft } from '@/data/drafts';
import { planRepeat } from '@/data/orderAgain';
import { cancelOrder, orderDetail, orderList } from '@/data/orders';
import { linesTakenBy, schedule, windowOf } from '@/data/schedule';

import {
  discardDrafts,
  editDraft as editOnServer,
  morning,
  pizza,
  placeOrder,
  pudding,
  setLine,
  submit,
} from '../../../packages/server/test/ordering';
import { phoneOf } from './support/testPhone';

const riverside = 'riverside@example.com';
let server;
let colleague;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  await server.addAccount('sam@example.com', 'outlet', '001');
  colleague = server.as('sam@example.com');
});
afterEach(async () => {
  server.faults.clear();
  await discardDrafts(colleague);
  server.clock.advance(60_000);
});
afterAll(() => server.close());

const shownOn = phone => phone.read(draftOf('frozen'));
const linesOf = ({ lines }) => lines.map(line => `${line.qty} ${line.sku}`);
const serverDrafts = async () => (await colleague.call(api.drafts)).items;
const colleagueSets = async (sku, qty) =>
  editOnServer(colleague, [await setLine(server, sku, qty)]);

async function key(phone, sku, qty) {
  const product = await phone.read(productById(await server.idOf(sku)));
  const draft = await shownOn(phone);
  const seen = draft.lines.find(line => line.sku === sku) ?? null;
  await editDraft(phone.account, draft, [
    { product, amount: { unit: 'carton', qty }, seen },
  ]);
}

const review = async phone => reviewDraft(phone.account, await shownOn(phone));
const send = async (phone, reviewed) =>
  submitDraft(
    phone.account,
    reviewed,
    windowOf(await phone.read(schedule), 'frozen', phone.account.now()),
  );

test('submit sends the waiting edits first', async () => {
  const phone = await phoneOf(server, riverside);
  await key(phone, pizza, 2);
  await key(phone, pizza, 5);
  await key(phone, pudding, 1);
  const { order } = await send(phone, await review(phone));
  expect(linesOf(order)).toEqual([`5 ${pizza}`, `1 ${pudding}`]);
  expect(await shownOn(phone)).toMatchObject({
    lines: [],
    onServer: undefined,
  });
});

test("a colleague's change stops a submit, before the confirmation or during it", async () => {
  const phone = await phoneOf(server, riverside);
  await key(phone, pizza, 2);
  const shown = await shownOn(phone);
  await colleagueSets(pudding, 9);
  expect(await reviewDraft(phone.account, shown)).toEqual({ kind: 'changed' });

  const reviewed = await review(phone);
  await colleagueSets(pudding, 1);
  expect(await send(phone, reviewed)).toEqual({ kind: 'changed' });
  expect(linesOf(await shownOn(phone))).toContain(`1 ${pudding}`);
  expect(await serverDrafts()).toHaveLength(1);
});

test('having replaced a value unseen stops the submit once, to say so', async () => {
  const phone = await phoneOf(server, riverside);
  phone.goOffline();
  await key(phone, pizza, 2);
  const shown = await shownOn(phone);
  await colleagueSets(pizza, 9);
  await phone.goOnline();
  expect(await reviewDraft(phone.account, shown)).toEqual({ kind: 'changed' });
  expect((await shownOn(phone)).notices).toMatchObject([
    { kind: 'replaced', previous: { qty: 9 } },
  ]);
  expect((await review(phone)).kind).toBe('reviewed');
});

test('an unanswered submit is never sent again, and stays in doubt over a restart until the server is heard', async () => {
  const phone = await phoneOf(server, riverside);
  await key(phone, pizza, 2);
  const reviewed = await review(phone);
  phone.online = false;
  expect(await send(phone, reviewed)).toEqual({ kind: 'unanswered' });
  await phone.restart();
  expect((await shownOn(phone)).unconfirmed).toBe(true);
  expect(await review(phone)).toEqual({ kind: 'unanswered' });

  await phone.goOnline();
  await phone.sync();
  expect((await shownOn(phone)).unconfirmed).toBe(false);
  expect(await serverDrafts()).toMatchObject([{ id: reviewed.onServer.id }]);
});

test('a draft that only the phone knows is discarded offline; any other needs a connection', async () => {
  const phone = await phoneOf(server, riverside);
  phone.goOffline();
  await key(phone, pizza, 2);
  expect(await discardDraft(phone.account, await shownOn(phone))).toBe(true);
  expect(await phone.outbox()).toEqual([]);

  await key(phone, pizza, 3);
  await phone.goOnline();
  await phone.sync();
  phone.goOffline();
  await expect(
    discardDraft(phone.account, await shownOn(phone)),
  ).rejects.toThrow(NoAnswer);
  expect(linesOf(await shownOn(phone))).toEqual([`3 ${pizza}`]);
});

test('discard also takes a draft that reached the server while the question was open', async () => {
  const phone = await phoneOf(server, riverside);
  await key(phone, pizza, 2);
  const shown = await shownOn(phone);
  await phone.sync();
  expect(await discardDraft(phone.account, shown)).toBe(true);
  expect(await serverDrafts()).toEqual([]);
});

test('discard leaves a draft that a colleague changed, and an order that they submitted', async () => {
  await colleagueSets(pizza, 1);
  const phone = await phoneOf(server, riverside);
  const first = await shownOn(phone);
  const changed = await colleagueSets(pudding, 4);
  expect(await discardDraft(phone.account, first)).toBe(false);

  const second = await shownOn(phone);
  const { id } = await submit(colleague, changed);
  expect(await discardDraft(phone.account, second)).toBe(false);
  expect((await colleague.call(api.order, { params: { id } })).status).toBe(
    'submitted',
  );
});

test('a cancel whose reply is lost shows as cancelled, also under a filter offline', async () => {
  const { id } = await placeOrder(colleague, [await setLine(server, pizza, 1)]);
  const phone = await phoneOf(server, riverside);
  server.faults.inject('drop-reply', { on: api.cancelOrder });
  await cancelOrder(phone.account, id);
  phone.goOffline();
  expect(await phone.read(orderList({ status: 'cancelled' }))).toMatchObject([
    { id },
  ]);
});

test('Van Sales takes only the lines that the home DC supplies', async () => {
  const phone = await phoneOf(server, 'hill@example.com');
  expect(
    linesTakenBy(
      'van_sales',
      await phone.read(schedule),
      phone.account.profile.dcId,
    ),
  ).toEqual(['grocery', 'non_food', 'eggs', 'fruit_veg']);
});

test('ordering again names what is gone, leaves what is in the draft, and flags a new pack size', async () => {
  const skus = [pizza, 'EG-3001', 'FV-1030', 'NF-5001'];
  const lines = await Promise.all(skus.map(sku => setLine(server, sku, 3)));
  const { id } = await placeOrder(colleague, lines, 'van_sales');
  await editOnServer(colleague, [await setLine(server, pizza, 7)], {
    channel: 'van_sales',
  });
  await server.sql(`update products set active = false where sku = 'EG-3001'`);
  await server.sql(
    `update products set packs_per_carton = 8 where sku = 'FV-1030'`,
  );
  server.clock.advance(60_000);

  const phone = await phoneOf(server, riverside);
  const { draft, changes, unavailable, present } = await planRepeat(
    phone.account,
    await phone.read(orderDetail(id)),
  );
  expect(unavailable).toMatchObject([{ sku: 'EG-3001' }]);
  expect(present).toMatchObject([{ sku: pizza }]);
  await editDraft(phone.account, draft, changes);
  await phone.sync();
  expect((await serverDrafts())[0].lines).toMatchObject([
    { sku: pizza, qty: 7, fault: null },
    { sku: 'FV-1030', qty: 3, fault: 'pack_changed' },
    { sku: 'NF-5001', qty: 3, fault: null },
  ]);
});
