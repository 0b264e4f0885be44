import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { api } from '@outlet-link/domain';
import { startTestServer } from '@outlet-link/server/testing';

import { NoAnswer, Superseded } from '@/api/errors';
import { readProducts } from '@/data/catalogue';
import { draftOf, editDraft } from '@/data/drafts';

import { phoneOf, TestPhone } from './support/testPhone';

const riverside = 'riverside@example.com';
let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.faults.clear());
afterAll(() => server.close());

const expireAccessTokens = () => server.clock.advance(3_600_000);
const refreshes = phone =>
  phone.requests.filter(line => line.includes('/auth/refresh'));
const askWhoIAm = phone => phone.account.client.call(api.me, {});

async function addPizza(phone) {
  const id = await server.idOf('000417');
  const product = (
    await phone.phone.db.read(sql => readProducts(sql, [id]))
  ).get(id);
  const draft = await phone.read(draftOf('frozen'));
  await editDraft(phone.account, draft, [
    { product, amount: { unit: 'carton', qty: 2 }, seen: null },
  ]);
}

test('ten parallel 401s cause one refresh', async () => {
  const phone = await phoneOf(server, riverside);
  expireAccessTokens();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => askWhoIAm(phone)),
  );
  expect(replies.map(reply => reply.email)).toEqual(Array(10).fill(riverside));
  expect(refreshes(phone)).toEqual(['POST /auth/refresh 200']);
});

test.each(['drop-reply', 'timeout', { status: 500 }, { loginPage: 401 }])(
  'a refresh that meets %j keeps the user in, also across a restart',
  async fault => {
    const device = {};
    const phone = await phoneOf(server, riverside, device);
    if (fault === 'timeout') {
      // Only for the silent refresh: signing in on a busy machine can take longer.
      device.timeoutMs = 2_000;
      await phone.restart();
      await phone.sync();
      delete device.timeoutMs;
    }
    expireAccessTokens();
    server.faults.inject(fault, { on: api.refresh });
    await expect(askWhoIAm(phone)).rejects.toBeInstanceOf(NoAnswer);
    expect(phone.state.session.profile.email).toBe(riverside);

    await phone.restart();
    expect((await askWhoIAm(phone)).email).toBe(riverside);
  },
);

test('an old refresh token, used again, ends the sign-in and keeps the queue', async () => {
  const phone = await phoneOf(server, riverside);
  const { refreshToken } = JSON.parse(phone.keystore);
  for (let round = 0; round < 2; round++) {
    expireAccessTokens();
    await askWhoIAm(phone);
  }
  await server.anonymous.send(api.refresh, { body: { refreshToken } });

  await addPizza(phone);
  await expect(askWhoIAm(phone)).rejects.toBeInstanceOf(Superseded);
  expect(phone.state.session).toMatchObject({ profile: null, expired: true });
  await vi.waitFor(() => expect(phone.keystore).toBeNull());

  await phone.signIn(riverside);
  expect(await phone.read(draftOf('frozen'))).toMatchObject({
    waiting: false,
    lines: [{ qty: 2 }],
  });
});

test('signing out clears the keystore at once, and tells the server when it can', async () => {
  const phone = await phoneOf(server, riverside);
  const old = server.withToken(phone.account.client.accessToken);
  phone.online = false;
  await phone.phone.signOut();
  expect(phone.keystore).toBeNull();
  await vi.waitFor(() => expect(phone.state.sync.offline).toBe(true));
  expect((await old.send(api.me)).status).toBe(200);

  phone.online = true;
  phone.phone.connectionChanged(true);
  await vi.waitFor(
    async () => expect((await old.send(api.me)).status).toBe(401),
    10_000,
  );
});

const signOutsOn = async phone => {
  const rows = await phone.sqlite.getAllAsync(
    "SELECT value FROM settings WHERE key = 'signOuts'",
    [],
  );
  return rows.flatMap(({ value }) => JSON.parse(value));
};
const statusOf = async accessToken =>
  (await server.withToken(accessToken).send(api.me)).status;
const revoked = accessToken =>
  vi.waitFor(async () => expect(await statusOf(accessToken)).toBe(401), 10_000);

test('a sign-out made offline outlives a restart and a failed try, and leaves nothing to sign in with', async () => {
  const phone = await phoneOf(server, riverside);
  const { accessToken, refreshToken } = JSON.parse(phone.keystore);
  phone.goOffline();
  await phone.phone.signOut();
  await phone.restart();

  expect(phone.state.session.profile).toBeNull();
  expect(phone.keystore).toBeNull();
  const settings = JSON.stringify(
    await phone.sqlite.getAllAsync('SELECT * FROM settings', []),
  );
  expect(settings).not.toContain(refreshToken);
  expect(settings).not.toContain(accessToken);
  const [kept] = await signOutsOn(phone);
  const refresh = { body: { refreshToken: kept } };
  expect((await server.anonymous.send(api.refresh, refresh)).status).toBe(401);
  expect(await statusOf(accessToken)).toBe(200);

  const failure = server.faults.inject({ status: 500 }, { on: api.logout });
  await phone.kill();
  phone.online = true;
  await phone.start();
  await vi.waitFor(
    () => expect(phone.requests).toContain('POST /auth/logout 500'),
    10_000,
  );
  expect(failure.hits).toBe(1);

  // The same person's next sign-in is not the one that ends.
  await phone.signIn(riverside);
  phone.phone.connectionChanged(true);
  await revoked(accessToken);
  await vi.waitFor(async () => expect(await signOutsOn(phone)).toEqual([]));
  expect((await askWhoIAm(phone)).email).toBe(riverside);
});

test('killed at any step of signing out, the app is still signed in or the server gets told', async () => {
  const phone = await phoneOf(server, riverside);
  const outcomes = new Set();
  for (let step = 1, died = true; died; step++) {
    if (!phone.phone.current) await phone.signIn(riverside);
    phone.phone.setInFront(false);
    const { accessToken } = JSON.parse(phone.keystore);
    const { store } = phone.phone;
    died = await phone.killedAtStep(step, () => phone.phone.signOut());
    outcomes.add(Boolean(phone.phone.current));
    if (phone.phone.current) {
      // It had not yet shown the sign-in screen.
      expect(store.getState().session.profile).not.toBeNull();
      expect((await askWhoIAm(phone)).email).toBe(riverside);
    } else {
      expect(phone.keystore).toBeNull();
      await revoked(accessToken);
    }
  }
  expect(outcomes.size).toBe(2);
});

test('tokens left in the keychain by an uninstalled app sign nobody in', async () => {
  const before = await phoneOf(server, riverside);
  const reinstalled = new TestPhone(server);
  reinstalled.keystore = before.keystore;
  await reinstalled.start();
  expect(reinstalled.state.session.profile).toBeNull();
  expect(reinstalled.keystore).toBeNull();
});

test('a keystore that cannot be read leads to the sign-in screen', async () => {
  const phone = new TestPhone(server, {
    secureStore: {
      read: () => Promise.reject(new Error('Could not decrypt data')),
      write: async () => {},
    },
  });
  await phone.start();
  expect(phone.state.session.profile).toBeNull();
  await phone.phone.signIn({ email: riverside, password: server.password });
  expect(phone.state.session.profile.email).toBe(riverside);
  await phone.kill();
});

test('the app follows a move to another outlet and a new role', async () => {
  const email = 'mover@example.com';
  await server.addAccount(email, 'outlet', '001');
  const phone = await phoneOf(server, email);
  const firstScope = phone.account.scope;

  await server.sql('update profiles set location_id = $1 where email = $2', [
    await server.idOf('002'),
    email,
  ]);
  await phone.account.client.call(api.schedule, {});
  await vi.waitFor(
    () => expect(phone.state.session.profile.location.code).toBe('002'),
    10_000,
  );
  expect(phone.account.scope).not.toBe(firstScope);

  await server.sql(
    `update profiles set role = 'driver', location_id = null, dc_id = $1 where email = $2`,
    [await server.idOf('DC-N'), email],
  );
  await phone.sync();
  expect(phone.account.profile.role).toBe('driver');
});

test('a disabled account pauses its queue, even after a restart, until it is enabled', async () => {
  const email = 'paused@example.com';
  await server.addAccount(email, 'outlet', '002');
  const phone = await phoneOf(server, email);
  const setActive = active =>
    server.sql('update profiles set active = $1 where email = $2', [
      active,
      email,
    ]);

  await setActive(false);
  await addPizza(phone);
  await phone.sync();
  expect(await phone.outbox()).toMatchObject([{ problem: null }]);
  phone.online = false;
  await phone.restart();
  expect(phone.state.session.profile.active).toBe(false);

  await setActive(true);
  phone.online = true;
  await phone.sync();
  expect(phone.state.session.profile.active).toBe(true);
  expect(await phone.outbox()).toEqual([]);
});
