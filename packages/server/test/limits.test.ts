import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import { clientOf, prepareRequests } from './everyRoute';
import { morning, refusalOf } from './ordering';

let server: TestServer;
let renewals;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  ({ renewals } = await prepareRequests(server));
});
afterAll(() => server.close());

async function senderOf(name: string, role: string) {
  const good = await renewals[name]();
  const send = change =>
    clientOf(server, role).send(api[name], {
      ...good,
      body: { ...good.body, ...change },
    });
  return { send, body: good.body };
}

const refusalNaming = (limit: string) => [
  '422 invalid_request',
  expect.stringContaining(limit),
];
const outcomeOf = reply => [refusalOf(reply), reply.body.detail];

test.each([
  ['createWriteOff', 'outlet', 'note'],
  ['createReturn', 'outlet', 'note'],
  ['moveDelivery', 'driver', 'reason'],
])(
  '%s refuses 2,001 characters by name, and then keeps all of 2,000',
  async (name, role, field) => {
    const { send } = await senderOf(name, role);
    const longest = 'é'.repeat(2_000);
    expect(outcomeOf(await send({ [field]: `${longest}x` }))).toEqual(
      refusalNaming('2,000 characters'),
    );
    const { status, body } = await send({ [field]: longest });
    expect(status).toBe(200);
    expect(JSON.stringify(body)).toContain(`"${longest}"`);
  },
);

test.each([
  ['createWriteOff', 'outlet'],
  ['createReturn', 'outlet'],
  ['createReceipt', 'outlet'],
  ['planDelivery', 'dc_manager'],
])(
  '%s refuses 2,001 lines by name, and the document can still be sent',
  async (name, role) => {
    const { send, body } = await senderOf(name, role);
    const lines = Array.from({ length: 2_001 }, () => ({
      ...body.lines[0],
      productId: randomUUID(),
    }));
    expect(outcomeOf(await send({ lines }))).toEqual(
      refusalNaming('2,000 lines'),
    );
    expect((await send({})).status).toBe(200);
  },
);

test('a receipt of 201 pallets is refused by name, and the delivery can still be received', async () => {
  const { send } = await senderOf('createReceipt', 'outlet');
  const palletIds = Array.from({ length: 201 }, () => randomUUID());
  expect(outcomeOf(await send({ palletIds }))).toEqual(
    refusalNaming('200 pallets'),
  );
  expect((await send({})).status).toBe(200);
});
