import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { idsOf, useChain } from './logistics';
import { pizza, refusalOf, setLine, spaghetti, statusesOf } from './ordering';

const chain = useChain();

const input = async (...skus: string[]) => ({
  id: randomUUID(),
  kind: 'to_dc' as const,
  lines: await Promise.all(
    skus.map(async sku => ({
      ...(await setLine(chain.server, sku, 3, 'piece')),
      reason: 'expired' as const,
    })),
  ),
});
const request = async () =>
  (await chain.outlet.call(api.createReturn, { body: await input(pizza) }))
    .items[0];
const move = (client, { id }, status, reason?) =>
  client.send(api.moveReturn, { params: { id }, body: { status, reason } });
const isListed = async (client, { id }, query = {}) =>
  idsOf(await client.call(api.returns, { query })).includes(id);

test('a return is approved, collected and completed, each by its own role', async () => {
  const { manager, driver, outlet } = chain;
  const made = await request();
  expect(made).toMatchObject({
    status: 'requested',
    dcName: 'North DC',
    lines: [{ pieces: 3, reason: 'expired' }],
  });
  expect(await isListed(driver, made)).toBe(false);
  expect(refusalOf(await move(driver, made, 'collected'))).toBe(
    '404 not_found',
  );
  expect(refusalOf(await move(manager, made, 'completed'))).toBe(
    '409 invalid_status',
  );
  expect(refusalOf(await move(chain.coldManager, made, 'approved'))).toBe(
    '404 not_found',
  );

  await move(manager, made, 'approved');
  expect(await isListed(outlet, made, { status: 'approved' })).toBe(true);
  expect(await isListed(outlet, made, { status: 'requested' })).toBe(false);
  expect(await isListed(driver, made)).toBe(true);
  expect(refusalOf(await move(manager, made, 'collected'))).toBe(
    '403 forbidden',
  );
  await move(driver, made, 'collected');
  const { body: completed } = await move(manager, made, 'completed');
  expect(statusesOf(completed)).toEqual([
    'requested',
    'approved',
    'collected',
    'completed',
  ]);
  expect(completed.version).toBe(made.version + 3);

  expect((await move(driver, made, 'collected')).body).toEqual(completed);
  expect(await isListed(driver, made)).toBe(false);
  expect(await isListed(chain.hill, made)).toBe(false);
  expect(
    (await chain.hill.send(api.return, { params: { id: made.id } })).status,
  ).toBe(404);
});

test('a rejection needs a reason, which the outlet sees', async () => {
  const made = await request();
  expect(refusalOf(await move(chain.manager, made, 'rejected', ' '))).toBe(
    '422 invalid_request',
  );
  await move(chain.manager, made, 'rejected', 'Still in date');
  expect(
    await chain.outlet.call(api.return, { params: { id: made.id } }),
  ).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Still in date',
  });
});

test('of two opposite decisions at once, one stands', async () => {
  const made = await request();
  const replies = await Promise.all([
    move(chain.manager, made, 'approved'),
    move(chain.manager, made, 'rejected', 'No'),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test('lines of two DCs become two returns, however often they are sent', async () => {
  const body = await input(pizza, spaghetti, 'GR-2002');
  const send = (key?) => chain.hill.call(api.createReturn, { body, key });
  const [first, ...repeats] = await Promise.all([
    send('k'),
    send('k'),
    send(),
    send(),
  ]);
  expect(first.items).toMatchObject([
    { id: body.id, dcName: 'Cold Store DC', lineCount: 1 },
    { dcName: 'North DC', lineCount: 2, totalPieces: 6 },
  ]);
  expect(repeats).toEqual([first, first, first]);
  expect(idsOf(await chain.hill.call(api.returns))).toHaveLength(2);
  expect(idsOf(await chain.coldManager.call(api.returns))).toEqual([body.id]);
});

test('an empty return is refused', async () => {
  const { body } = await chain.outlet.send(api.createReturn, {
    body: await input(),
  });
  expect(body).toMatchObject({
    status: 422,
    detail: expect.stringContaining('at least one line'),
  });
});

test('a collection is never dated before its approval, whatever the phone says', async () => {
  const { id } = await request();
  chain.server.clock.advance(60_000);
  await move(chain.manager, { id }, 'approved');
  chain.server.clock.advance(60_000);
  const { events } = await chain.driver.call(api.moveReturn, {
    params: { id },
    body: { status: 'collected', at: '2020-01-01T00:00:00Z' },
  });
  expect(events[2].at).toBe(events[1].at);
});
