import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';

import { api } from '@outlet-link/domain';

import { runUpkeep } from '../src/start';
import { startTestServer, type TestServer } from '../src/testing';
import { day, minute } from '../src/time';
import { morning, refusalOf } from './ordering';

let server: TestServer;
let email: string;
let accounts = 0;

beforeAll(async () => {
  server = await startTestServer({
    now: morning,
    env: { TRUSTED_PROXIES: '127.0.0.1' },
  });
});
beforeEach(async () => {
  email = `buyer${++accounts}@example.com`;
  await server.addAccount(email, 'outlet', '001');
  server.clock.advance(16 * minute);
});
afterAll(() => server.close());

const logIn = ({ from = '192.0.2.1', ...body }: Record<string, string> = {}) =>
  server.anonymous.send(api.login, {
    body: { email, password: server.password, ...body },
    headers: { 'x-forwarded-for': from },
  });
const guess = (options = {}) => logIn({ password: 'a guess', ...options });
const refresh = ({ refreshToken }) =>
  server.anonymous.send(api.refresh, { body: { refreshToken } });
const me = ({ accessToken }) => server.withToken(accessToken).send(api.me);
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, (_, at) => send(at)))).map(
    reply => reply.status,
  );

describe('signing in', () => {
  test("ignores the email's case and outer spaces, and gives the profile", async () => {
    const { body } = await logIn({ email: ' Riverside@EXAMPLE.com ' });
    expect(body.profile).toMatchObject({
      role: 'outlet',
      active: true,
      locationId: await server.idOf('001'),
      dcId: await server.idOf('DC-N'),
    });
    expect((await me(body)).body).toEqual(body.profile);
  });

  test('an unknown email, a wrong password and an account with none get the same reply', async () => {
    const wrong = await guess();
    expect(refusalOf(wrong)).toBe('401 invalid_credentials');
    expect((await logIn({ email: 'who@example.com' })).body).toEqual(
      wrong.body,
    );
    await server.sql(
      'update profiles set password_hash = null where email = $1',
      [email],
    );
    expect((await logIn()).body).toEqual(wrong.body);
    await server.sql('delete from profiles where email = $1', [email]);
  });

  test.each(['left@example.com', 'norole@example.com'])(
    '%s is told that it is not active, but only after the right password',
    async inactive => {
      expect((await guess({ email: inactive })).status).toBe(401);
      expect((await logIn({ email: inactive })).body).toMatchObject({
        status: 403,
        code: 'account_inactive',
        detail: 'Account not active – contact your administrator',
      });
    },
  );

  test('200 people behind one address all get in at once', async () => {
    await server.sql(
      `insert into profiles (email, name, role, location_id, password_hash)
       select n || email, name, role, location_id, password_hash
       from profiles, generate_series(1, 200) n where email = $1`,
      [email],
    );
    expect(
      await statusesOf(200, at => logIn({ email: `${at + 1}${email}` })),
    ).toEqual(Array(200).fill(200));
  });
});

describe('guessing', () => {
  test('is throttled, in a burst too, until the wait is over', async () => {
    const statuses = await statusesOf(40, () => guess());
    expect(statuses.filter(status => status !== 429).length).toBeLessThan(12);
    const refused = await logIn();
    expect(refusalOf(refused)).toBe('429 too_many_attempts');
    server.clock.advance(Number(refused.headers.get('retry-after')) * 1_000);
    expect((await logIn()).status).toBe(200);
  });

  test('from many addresses gets few tries at each, and cannot lock the buyer out', async () => {
    await statusesOf(30, at => guess({ from: `198.51.100.${at}` }));
    const statuses = [];
    for (const host of [1, 2, 3]) {
      statuses.push((await guess({ from: `2001:db8::${host}` })).status);
    }
    expect(statuses).toEqual([401, 401, 429]);
    expect((await logIn({ from: '203.0.113.9' })).status).toBe(200);
  });

  test("on the store's own Wi-Fi cannot lock out a phone that has signed in before", async () => {
    await logIn({ installId: 'the-buyers-phone' });
    await statusesOf(12, at => guess({ installId: `made-up-${at}` }));
    expect((await guess({ installId: 'another' })).status).toBe(429);
    expect((await logIn({ installId: 'the-buyers-phone' })).status).toBe(200);
  });

  test('across accounts closes the address, but not to its regulars', async () => {
    await logIn();
    await statusesOf(100, at => guess({ email: `try${at}@example.com` }));
    expect((await guess({ email: 'hill@example.com' })).status).toBe(429);
    expect((await logIn()).status).toBe(200);
  });

  test('cannot choose its address by a header that the proxy passed on', async () => {
    await statusesOf(12, at => guess({ from: `10.0.0.${at}, 192.0.2.7` }));
    expect((await guess({ from: '192.0.2.7' })).status).toBe(429);
  });
});

describe('tokens', () => {
  test('an access token lasts minutes, and a refresh renews it', async () => {
    const tokens = await server.tokensOf(email);
    server.clock.advance(15 * minute);
    expect(refusalOf(await me(tokens))).toBe('401 unauthenticated');
    expect((await me((await refresh(tokens)).body)).status).toBe(200);
    expect((await refresh({ refreshToken: tokens.accessToken })).status).toBe(
      401,
    );
  });

  test('a lost refresh reply, or ten refreshes at once, keep the user in', async () => {
    const tokens = await server.tokensOf(email);
    server.faults.inject('drop-reply', { on: api.refresh });
    await expect(refresh(tokens)).rejects.toThrow();
    const twins = await Promise.all(Array(10).fill(tokens).map(refresh));
    expect(twins.map(twin => twin.status)).toEqual(Array(10).fill(200));
    expect((await me((await refresh(twins[3].body)).body)).status).toBe(200);
  });

  test.each(['first', 'sibling'])(
    'once a successor is used, the %s token ends that sign-in and no other',
    async stale => {
      const elsewhere = await server.tokensOf(email);
      const first = await server.tokensOf(email);
      const sibling = (await refresh(first)).body;
      const latest = (await refresh((await refresh(first)).body)).body;

      expect(refusalOf(await refresh({ first, sibling }[stale]))).toBe(
        '401 invalid_refresh_token',
      );
      expect((await me(latest)).status).toBe(401);
      expect((await refresh(latest)).status).toBe(401);
      expect((await me(elsewhere)).status).toBe(200);
    },
  );

  test('a client that refreshes in a loop is slowed down, and stays in', async () => {
    const { body: first } = await logIn();
    const statuses = await statusesOf(125, () => refresh(first));
    expect(statuses.filter(status => status === 200)).toHaveLength(120);
    expect(refusalOf(await refresh(first))).toBe('429 too_many_requests');
    expect((await refresh((await logIn()).body)).status).toBe(200);
    server.clock.advance(minute);
    expect((await refresh(first)).status).toBe(200);
  });

  test('a sign-in lasts while it is used, and ends after 30 idle days', async () => {
    let tokens = await server.tokensOf(email);
    for (let month = 0; month < 3; month++) {
      server.clock.advance(29 * day);
      await runUpkeep(server.services);
      tokens = (await refresh(tokens)).body;
    }
    expect((await me(tokens)).status).toBe(200);
    server.clock.advance(30 * day);
    expect((await refresh(tokens)).status).toBe(401);
    await runUpkeep(server.services);
    expect(await server.sql('select from token_pairs')).toEqual([]);
  });

  test('signing out revokes both tokens and unregisters the device', async () => {
    const tokens = await server.tokensOf(email);
    await server.withToken(tokens.accessToken).call(api.registerDevice, {
      body: { platform: 'android', endpoint: 'local:1' },
    });
    await server.anonymous.call(api.logout, { body: tokens });
    expect((await me(tokens)).status).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
    expect(await server.sql('select from device_tokens')).toEqual([]);
  });

  test('a sign-out that names no token, or a malformed hash, is refused', async () => {
    for (const body of [{}, { refreshTokenSha256: 'abc' }]) {
      const reply = await server.anonymous.send(api.logout, { body });
      expect(reply.body).toMatchObject({ code: 'invalid_request' });
    }
  });
});

describe('accounts', () => {
  test('disabling bites at once, and enabling resumes the same sign-in', async () => {
    const tokens = await server.tokensOf(email);
    await server.backOffice.call(api.disableAccount, { body: { email } });
    expect(refusalOf(await me(tokens))).toBe('403 account_inactive');
    expect(refusalOf(await refresh(tokens))).toBe('403 account_inactive');
    await server.backOffice.call(api.enableAccount, { body: { email } });
    expect((await me(tokens)).status).toBe(200);
  });

  test('a new role given by SQL applies to the next request', async () => {
    const phone = server.as(email);
    await phone.call(api.drafts);
    const dcId = await server.idOf('DC-N');
    await server.sql(
      `update profiles set role = 'driver', dc_id = $2 where email = $1`,
      [email, dcId],
    );
    const reply = await phone.send(api.drafts);
    expect(refusalOf(reply)).toBe('403 forbidden');
    expect(reply.headers.get('posting')).toBe(`driver:${dcId}`);
  });

  test('a reset ends every sign-in and the old password', async () => {
    const tokens = await server.tokensOf(email);
    const { password } = await server.backOffice.call(api.resetAccount, {
      body: { email },
    });
    expect((await me(tokens)).status).toBe(401);
    expect((await logIn()).status).toBe(401);
    expect((await logIn({ password })).status).toBe(200);
  });

  test('a password change refuses weak ones, and ends the other sign-ins', async () => {
    const [here, elsewhere] = [
      await server.tokensOf(email),
      await server.tokensOf(email),
    ];
    const change = (newPassword, currentPassword = server.password) =>
      server
        .withToken(here.accessToken)
        .send(api.changePassword, { body: { currentPassword, newPassword } });
    const chosen = 'crème fraîche pallet';

    expect(refusalOf(await change('eleven char'))).toBe('422 invalid_request');
    for (const weak of [
      'Password1234!',
      'aaaaaaaaaaaa',
      '123456789012',
      'qwertyqwerty',
    ]) {
      expect(refusalOf(await change(weak))).toBe('422 common_password');
    }
    expect(refusalOf(await change(chosen, 'no'))).toBe('422 wrong_password');
    expect((await change(chosen)).status).toBe(204);

    expect((await me(here)).status).toBe(200);
    expect((await me(elsewhere)).status).toBe(401);
    expect((await logIn()).status).toBe(401);
    const password = chosen.normalize('NFD');
    expect((await logIn({ password })).status).toBe(200);
  });
});

test('sign-in events are logged, and neither the log nor the database holds a secret', async () => {
  server.logs.length = 0;
  await guess({ email: server.password });
  const first = (await logIn()).body;
  const second = (await refresh(first)).body;
  await me(second);
  const stored = async () =>
    server.sql(`select database_to_xml(false, false, '')::text`);
  const whileSignedIn = await stored();
  await server.anonymous.call(api.logout, { body: second });
  const { password } = await server.backOffice.call(api.resetAccount, {
    body: { email },
    key: 'reset',
  });

  const profileId = await server.idOf(email);
  expect(server.logs.filter(entry => entry.event)).toMatchObject([
    { event: 'wrong_password' },
    { event: 'signed_in', profileId, address: '192.0.2.1' },
    { event: 'signed_out', profileId },
    { event: 'password_reset', profileId },
  ]);
  const kept = JSON.stringify([server.logs, whileSignedIn, await stored()]);
  expect(kept).toContain(email);
  const secrets = [first, second]
    .flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken])
    .concat(password, server.password, server.backOfficeKey);
  expect(secrets.filter(secret => kept.includes(secret))).toEqual([]);
});
