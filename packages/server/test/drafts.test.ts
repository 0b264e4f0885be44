import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import {
  startTestServer,
  type TestClient,
  type TestServer,
} from '../src/testing';
import {
  discardDrafts,
  editDraft,
  morning,
  pizza,
  placeOrder,
  pudding,
  refusalOf,
  setLine,
  spaghetti,
  submissionOf,
  submit,
} from './ordering';

let server: TestServer;
let buyer: TestClient;
let colleague: TestClient;
const line = (sku, qty, unit?) => setLine(server, sku, qty, unit);
const amountsOf = draft => draft.lines.map(each => [each.sku, each.qty]);

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  await server.addAccount('colleague@example.com', 'outlet', '001');
  buyer = server.as('riverside@example.com');
  colleague = server.as('colleague@example.com');
});
beforeEach(async () => {
  await discardDrafts(buyer);
  server.clock.advance(1_000);
});
afterAll(() => server.close());

test('colleagues share one draft a line, and their edits to different lines merge', async () => {
  const first = await editDraft(buyer, [await line(pudding, 2, 'pack')]);
  const second = await editDraft(colleague, [await line(pizza, 5)]);

  expect(second).toMatchObject({
    id: first.id,
    status: 'draft',
    dcName: 'North DC',
    totalPieces: 16 + 60,
    lines: [
      { sku: pudding, pieces: 16, setByName: 'Riverside Buyer', fault: null },
      { sku: pizza, pieces: 60, setByName: 'Colleague', fault: null },
    ],
  });
  expect(second.version).toBeGreaterThan(first.version);
  const { notices, ...stored } = second;
  expect((await buyer.call(api.drafts)).items).toEqual([stored]);
  const hill = server.as('hill@example.com');
  expect((await hill.call(api.drafts)).items).toEqual([]);
});

test('a line shows the name that its author has now', async () => {
  const rename = name =>
    server.sql(
      `update profiles set name = $1 where email = 'colleague@example.com'`,
      [name],
    );
  await editDraft(colleague, [await line(pizza, 5)]);
  await rename('Renamed');
  const draft = await editDraft(buyer, [await line(pudding, 2, 'pack')]);
  await rename('Colleague');
  expect(draft.lines[0].setByName).toBe('Renamed');
  const order = await colleague.call(
    api.submitOrder,
    await submissionOf(colleague, draft),
  );
  expect(order.lines[0].setByName).toBe('Colleague');
});

test('a line takes the last value, never a sum, and keeps its place', async () => {
  await editDraft(buyer, [await line(pizza, 5), await line(pudding, 1)]);
  const { id } = await editDraft(buyer, [
    await line(pizza, 9),
    await line(pizza, 3),
  ]);
  expect(amountsOf(await buyer.call(api.order, { params: { id } }))).toEqual([
    [pizza, 3],
    [pudding, 1],
  ]);

  const remove = { productId: await server.idOf(pizza), remove: true };
  await editDraft(buyer, [remove]);
  expect(await buyer.call(api.order, { params: { id } })).toMatchObject({
    lineCount: 1,
    totalPieces: 24,
    lines: [{ sku: pudding }],
  });
});

test('an edit that changes nothing keeps the version that was reviewed', async () => {
  const first = await editDraft(buyer, [await line(pizza, 5)]);
  const again = await editDraft(buyer, [await line(pizza, 5)]);
  expect(again.version).toBe(first.version);
});

test('only someone who replaced a value that they had not seen is told', async () => {
  await editDraft(buyer, [await line(pizza, 5)]);
  const unaware = await editDraft(colleague, [
    { ...(await line(pizza, 8)), seen: null },
  ]);
  expect(unaware.notices).toMatchObject([
    {
      kind: 'replaced',
      previous: { unit: 'carton', qty: 5 },
      previousByName: 'Riverside Buyer',
    },
  ]);
  const aware = await editDraft(buyer, [
    { ...(await line(pizza, 2)), seen: { unit: 'carton', qty: 8 } },
    { ...(await line(pizza, 3)), seen: { unit: 'carton', qty: 2 } },
  ]);
  expect(aware.notices).toEqual([]);
});

test('lines at fault are kept and flagged, and only submit refuses them', async () => {
  const draft = await editDraft(
    buyer,
    [await line(spaghetti, 1), await line('GR-2002', 1), await line(pizza, 1)],
    { channel: 'grocery' },
  );
  const faults = ['below_min', 'inactive', 'wrong_line'];
  expect(draft.lines.map(each => each.fault)).toEqual(faults);

  const reply = await buyer.send(
    api.submitOrder,
    await submissionOf(buyer, draft),
  );
  expect(refusalOf(reply)).toBe('422 invalid_lines');
  expect(reply.body.lines.map(each => each.fault)).toEqual(faults);
  expect(reply.body.detail).toContain(spaghetti);
});

test('a carton resized by SQL is shown again before the order goes, and an order keeps its sizes', async () => {
  const resize = packs =>
    server.sql('update products set packs_per_carton = $1 where sku = $2', [
      packs,
      pizza,
    ]);
  const keyed = await editDraft(buyer, [await line(pizza, 5)]);
  await resize(4);
  const refused = await buyer.send(
    api.submitOrder,
    await submissionOf(buyer, keyed),
  );
  expect(refused.body.lines).toMatchObject([{ fault: 'pack_changed' }]);

  const offline = await editDraft(buyer, [
    { ...(await line(pizza, 6)), piecesPerPack: 6, packsPerCarton: 2 },
  ]);
  expect(offline.lines).toMatchObject([{ pieces: 72, fault: 'pack_changed' }]);

  const { id } = await placeOrder(buyer, [await line(pizza, 5)]);
  await resize(2);
  expect((await buyer.call(api.order, { params: { id } })).lines).toMatchObject(
    [{ pieces: 120, packsPerCarton: 4, fault: null }],
  );
});

test.each(['draftId', 'editedAt'])(
  'edits that are late by their %s go into the next draft, and wait if already ordered',
  async hint => {
    const editedAt = server.clock.now().toISOString();
    server.clock.advance(1_000);
    const order = await placeOrder(buyer, [await line(pizza, 5)]);

    const next = await editDraft(
      colleague,
      [await line(pizza, 7), await line(pudding, 1)],
      hint === 'draftId' ? { draftId: order.id } : { editedAt },
    );
    expect(next.id).not.toBe(order.id);
    expect(next.notices).toEqual([
      { kind: 'late', orderNumber: order.number, changeCount: 2 },
    ]);
    expect(next.lines).toMatchObject([
      { alreadyIn: order.number, fault: 'already_ordered' },
      { alreadyIn: null, fault: null },
    ]);
    expect(await buyer.call(api.order, { params: { id: order.id } })).toEqual(
      order,
    );

    const added = await editDraft(colleague, [await line(pizza, 7)], {
      draftId: next.id,
    });
    expect((await submit(colleague, added)).lineCount).toBe(2);
  },
);

test('a late removal leaves the next draft alone', async () => {
  const discarded = await editDraft(buyer, [await line(pizza, 5)]);
  await discardDrafts(buyer);
  await editDraft(buyer, [await line(pizza, 2)]);
  const next = await editDraft(
    colleague,
    [{ productId: await server.idOf(pizza), remove: true }],
    { draftId: discarded.id },
  );
  expect(amountsOf(next)).toEqual([[pizza, 2]]);
  expect(next.notices).toMatchObject([{ kind: 'late', orderNumber: null }]);
});

test('discard names the version, never cancels a submitted order, and hides the draft', async () => {
  const discard = ({ id, version }) =>
    buyer.send(api.discardDraft, { params: { id }, body: { version } });
  const seen = await editDraft(buyer, [await line(pizza, 5)]);
  const changed = await editDraft(colleague, [await line(pudding, 1)]);
  expect(refusalOf(await discard(seen))).toBe('409 draft_changed');
  const order = await submit(colleague, changed);
  expect(refusalOf(await discard(changed))).toBe('409 draft_changed');
  expect(refusalOf(await discard(order))).toBe('409 draft_changed');

  const draft = await editDraft(buyer, [await line(pizza, 1)]);
  expect((await discard(draft)).body.status).toBe('cancelled');
  for (const status of [undefined, 'cancelled', 'draft'] as const) {
    const { items } = await buyer.call(api.orders, { query: { status } });
    expect(items.map(each => each.id)).not.toContain(draft.id);
  }
});

test('Van Sales has its own draft, which mixes the lines of the home DC only', async () => {
  const changes = [await line(pizza, 1), await line(spaghetti, 2)];
  expect(await placeOrder(buyer, changes, 'van_sales')).toMatchObject({
    type: 'van_sales',
    dcLine: null,
    dcName: 'North DC',
    cutoffAt: '2027-01-06T16:00:00.000Z',
  });
  const frozenFromElsewhere = await editDraft(
    server.as('hill@example.com'),
    changes,
    { channel: 'van_sales' },
  );
  expect(frozenFromElsewhere.lines.map(each => each.fault)).toEqual([
    'wrong_line',
    null,
  ]);
});

test('a refused edit saves none of its changes', async () => {
  const send = body =>
    buyer.send(api.editDraft, { params: { channel: 'frozen' }, body });
  const changes = [await line(pizza, 1)];
  const unknown = { productId: randomUUID(), unit: 'piece', qty: 1 };

  expect(refusalOf(await send({ changes: [...changes, unknown] }))).toBe(
    '422 unknown_product',
  );
  expect(refusalOf(await send({ changes, authorId: randomUUID() }))).toBe(
    '403 wrong_author',
  );
  const locationId = await server.idOf('002');
  expect(refusalOf(await send({ changes, locationId }))).toBe(
    '403 wrong_location',
  );
  expect((await buyer.call(api.drafts)).items).toEqual([]);
});

test('a draft holds 2,000 lines and refuses the next, naming the limit', async () => {
  const products = await server.sql<{ id: string }>(
    `insert into products (sku, name, dc_line, category_id)
     select 'BULK-' || n, 'Bulk ' || n, dc_line, category_id
     from products, generate_series(1, 2001) n where sku = $1 returning id`,
    [pizza],
  );
  const changes = products.map(({ id }) => ({
    productId: id,
    unit: 'piece' as const,
    qty: 1,
  }));
  const full = await editDraft(buyer, changes.slice(1));
  for (const tooMany of [
    changes.slice(0, 1),
    changes,
    Array(500_000).fill(0),
  ]) {
    const { status, body } = await buyer.send(api.editDraft, {
      params: { channel: 'frozen' },
      body: { changes: tooMany },
    });
    expect(status).toBe(422);
    expect(body.detail).toContain('2,000 lines');
  }
  expect((await submit(buyer, full)).lines).toHaveLength(2_000);
});

test('a change of the wrong shape is told what a change holds', async () => {
  const line = await setLine(server, pizza, 5);
  const { body } = await buyer.send(api.editDraft, {
    params: { channel: 'frozen' },
    body: { changes: [line, { ...line, unit: 'box' }] },
  });
  expect(body.detail).toMatch(/^changes\.1: .*unit \(carton, pack, piece\)/);
});
