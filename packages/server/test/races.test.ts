import { afterAll, beforeAll, expect, test } from 'vitest';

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
  statusesOf,
  submissionOf,
} from './ordering';

// The embedded database runs one transaction at a time, so only PostgreSQL truly races.
const rounds = process.env.TEST_DATABASE_URL ? 30 : 2;

let server: TestServer;
let buyer: TestClient;
let colleague: TestClient;
let pizzas, puddings;
let round = 0;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  await server.addAccount('colleague@example.com', 'outlet', '001');
  buyer = server.as('riverside@example.com');
  colleague = server.as('colleague@example.com');
  pizzas = await setLine(server, pizza, 5);
  puddings = await setLine(server, pudding, 1);
});
afterAll(() => server.close());

const testOften = (name, play) =>
  test(name, async () => {
    for (round = 0; round < rounds; round++) {
      await discardDrafts(buyer);
      await play();
    }
  });

/** Starts both at once, taking turns at which goes first. */
const race = async (a, b) =>
  round % 2
    ? Promise.all([a(), b()])
    : (await Promise.all([b(), a()])).reverse();
const stored = ({ id }) => buyer.call(api.order, { params: { id } });
const skusOf = order => order.lines.map(line => line.sku);

testOften('two first edits start one draft', async () => {
  await race(
    () => editDraft(buyer, [pizzas]),
    () => editDraft(colleague, [puddings]),
  );
  const { items } = await buyer.call(api.drafts);
  expect(items).toMatchObject([{ lineCount: 2, totalPieces: 84 }]);
  expect(skusOf(items[0]).sort()).toEqual([pizza, pudding]);
});

testOften('two submits make one order', async () => {
  const request = await submissionOf(buyer, await editDraft(buyer, [pizzas]));
  const [mine, theirs] = await race(
    () => buyer.call(api.submitOrder, request),
    () => colleague.call(api.submitOrder, request),
  );
  expect(theirs).toEqual(mine);
  expect(statusesOf(await stored(mine))).toEqual(['submitted']);
});

testOften(
  'an edit either stops a submit or goes into the next draft',
  async () => {
    const draft = await editDraft(buyer, [pizzas]);
    const request = await submissionOf(buyer, draft);
    const [submit, edited] = await race(
      () => buyer.send(api.submitOrder, request),
      () => editDraft(colleague, [puddings], { draftId: draft.id }),
    );
    const order = await stored(draft);
    if (submit.status === 200) {
      expect([order.status, skusOf(order)]).toEqual(['submitted', [pizza]]);
      expect(skusOf(await stored(edited))).toEqual([pudding]);
      expect(edited.notices).toMatchObject([{ orderNumber: order.number }]);
    } else {
      expect(refusalOf(submit)).toBe('409 draft_changed');
      expect([order.status, skusOf(order)]).toEqual([
        'draft',
        [pizza, pudding],
      ]);
    }
  },
);

testOften('of a discard and a submit, one wins', async () => {
  const draft = await editDraft(buyer, [pizzas]);
  const request = await submissionOf(buyer, draft);
  const replies = await race(
    () => buyer.send(api.submitOrder, request),
    () => colleague.send(api.discardDraft, request),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect(statusesOf(await stored(draft))).toEqual([
    replies[0].status === 200 ? 'submitted' : 'cancelled',
  ]);
});

testOften('of a cancel and an accept, one wins', async () => {
  const params = await placeOrder(buyer, [pizzas]);
  const body = { status: 'accepted' } as const;
  const replies = await race(
    () => buyer.send(api.cancelOrder, { params }),
    () =>
      server.as('manager@example.com').send(api.moveOrder, { params, body }),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect(statusesOf(await stored(params))).toEqual([
    'submitted',
    replies[0].status === 200 ? 'cancelled' : 'accepted',
  ]);
});
