import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { api, limits } from '@outlet-link/domain';

import { buildApp } from '../src/app';
import { readSettings } from '../src/settings';
import { runUpkeep } from '../src/start';
import {
  startTestServer,
  type TestClient,
  type TestServer,
} from '../src/testing';
import { day } from '../src/time';
import { morning, pizza, placeOrder, refusalOf, setLine } from './ordering';

const bundle = `index-${'0'.repeat(32)}.js`;
let folder: string;
let server: TestServer;
let buyer: TestClient;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'outlet-link-web-'));
  const webDir = join(folder, 'dist');
  await mkdir(webDir);
  await writeFile(join(webDir, 'index.html'), '<title>Outlet Link</title>');
  await writeFile(join(webDir, bundle), '');
  await writeFile(join(folder, 'beside.txt'), 'private');
  server = await startTestServer({
    now: morning,
    webDir,
    requestsPerMinute: limits.requestsPerMinute,
  });
  buyer = server.as('riverside@example.com');
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

describe('a write with an Idempotency-Key', () => {
  const setPizza = async (qty, key, client = buyer) =>
    client.send(api.editDraft, {
      params: { channel: 'frozen' },
      body: { changes: [await setLine(server, pizza, qty)] },
      key,
    });
  const qtyOf = reply => reply.body.lines[0].qty;

  test('takes effect once: resent twice at once, and 90 days later', async () => {
    const [first, twin] = await Promise.all([
      setPizza(5, 'once'),
      setPizza(5, 'once'),
    ]);
    expect(twin.body).toEqual(first.body);
    const later = await setPizza(7, 'later');
    server.clock.advance(90 * day);
    await runUpkeep(server.services);
    expect((await setPizza(5, 'once')).body).toEqual(later.body);
    expect((await buyer.call(api.drafts)).items[0].lines[0].qty).toBe(7);
  });

  test('is refused with another body, but belongs to its owner alone', async () => {
    await setPizza(1, 'mine');
    expect(refusalOf(await setPizza(2, 'mine'))).toBe(
      '422 idempotency_key_reused',
    );
    const hill = server.as('hill@example.com');
    expect(qtyOf(await setPizza(2, 'mine', hill))).toBe(2);
  });

  test('can succeed after a refusal, and then answers as it first did', async () => {
    const email = 'late@example.com';
    const disable = () =>
      server.backOffice.send(api.disableAccount, { body: { email }, key: 'k' });
    expect((await disable()).status).toBe(404);
    await server.addAccount(email, 'outlet', '001');
    expect((await disable()).status).toBe(204);
    await server.backOffice.call(api.enableAccount, { body: { email } });
    expect((await disable()).status).toBe(204);
    expect((await server.as(email).send(api.me)).status).toBe(200);
  });

  test('is lost with its key if any part of it fails', async () => {
    const before = await setPizza(3, 'before');
    await server.sql(
      'alter table order_lines add constraint unlucky check (qty <> 13)',
    );
    const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
    const failed = await setPizza(13, 'fails');
    expect(printed.mock.calls.join()).toContain('unlucky');
    printed.mockRestore();
    expect(refusalOf(failed)).toBe('500 internal_error');
    expect(failed.body.detail).not.toContain('unlucky');
    expect((await buyer.call(api.drafts)).items[0].version).toBe(
      before.body.version,
    );

    expect((await setPizza(3, 'again')).body.version).toBe(before.body.version);

    await server.sql('alter table order_lines drop constraint unlucky');
    expect(qtyOf(await setPizza(13, 'fails'))).toBe(13);
  });
});

test('a poll gets a 304 until its list changes', async () => {
  const { headers } = await buyer.send(api.orders);
  const poll = () =>
    buyer.send(api.orders, {
      headers: { 'if-none-match': headers.get('etag') },
    });
  const unchanged = await poll();
  expect(unchanged.status).toBe(304);
  expect(unchanged.headers.get('posting')).toMatch(/^outlet:/);
  await placeOrder(buyer, [await setLine(server, pizza, 1)]);
  expect((await poll()).status).toBe(200);
});

test.each([
  ['/auth/login', 'application/json', '{"email":', '400 malformed_request'],
  [
    '/auth/login',
    'application/json',
    '{"__proto__":{}}',
    '400 malformed_request',
  ],
  ['/auth/login', 'application/json', '', '422 invalid_request'],
  ['/auth/login', 'text/plain', '{}', '415 unsupported_media'],
  ['/auth/login', 'application/json', ' '.repeat(9_000), '413 too_large'],
  ['/nowhere', 'application/json', '{}', '404 not_found'],
  ['/orders/%ff/cancel', 'application/json', '{}', '400 malformed_request'],
])('%s as %s gets a problem body (%#)', async (path, type, body, expected) => {
  const reply = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(reply.headers.get('content-type')).toMatch('application/problem+json');
  expect(reply.headers.get('server-time')).toBe(
    server.clock.now().toISOString(),
  );
  expect(refusalOf({ status: reply.status, body: await reply.json() })).toBe(
    expected,
  );
});

test('an account gets 1,200 requests a minute, and others are not held up', async () => {
  const driver = server.as('driver@example.com');
  for (let sent = 0; sent < limits.requestsPerMinute; sent += 50) {
    await Promise.all(Array.from({ length: 50 }, () => driver.call(api.me)));
  }
  const refused = await driver.send(api.me);
  expect(refusalOf(refused)).toBe('429 too_many_requests');
  expect(refused.body.detail).toContain('1,200');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await buyer.send(api.me)).status).toBe(200);
});

test('with no proxy configured, X-Forwarded-For is ignored', async () => {
  await server.anonymous.call(api.login, {
    body: { email: 'hill@example.com', password: server.password },
    headers: { 'x-forwarded-for': '192.0.2.1' },
  });
  expect(server.logs.findLast(entry => entry.event).address).toBe('127.0.0.1');
});

test('a route that does not say who may call it stops the start', async () => {
  const { app } = await buildApp(server.services);
  expect(() => app.get('/secrets', () => '')).toThrow('who may call it');
});

test('the browser build is served under /app/, with a strict content policy', async () => {
  const get = path => fetch(server.url + path);
  const page = await get('/');
  expect(page.url).toBe(`${server.url}/app/`);
  expect(page.headers.get('content-security-policy')).toContain(
    "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(page.headers.get('cache-control')).toContain('max-age=0');
  expect(await (await get('/app/orders/1')).text()).toContain('Outlet Link');
  const script = await get(`/app/${bundle}`);
  expect(script.headers.get('cache-control')).toContain('immutable');
  for (const path of ['gone.js', '..%2fbeside.txt', 'a%00.js']) {
    expect([400, 404]).toContain((await get(`/app/${path}`)).status);
  }
});

test('every kind of reply carries the security headers', async () => {
  const get = (path, headers = {}) =>
    fetch(server.url + path, { headers, redirect: 'manual' });
  const office = { authorization: `Bearer ${server.backOfficeKey}` };
  const script = await get(`/app/${bundle}`);
  const replies = [
    script,
    await get(`/app/${bundle}`, {
      'if-none-match': script.headers.get('etag'),
      'cache-control': 'max-age=0',
    }),
    await get('/app'),
    await get('/app/gone.js'),
    await get('/openapi.json'),
    await get('/me'),
    await get('/orders/%zz'),
    await get(api.exportTable.path.replace(':kind', 'products'), office),
  ];
  expect(replies.map(reply => reply.status)).toEqual([
    200, 304, 302, 404, 200, 401, 400, 200,
  ]);
  for (const { headers } of replies) {
    expect(headers.get('content-security-policy')).toContain(
      "object-src 'none'",
    );
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('x-frame-options')).toBe('DENY');
  }
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://u:secret@db' }, 'must start with postgres://'],
  [{ BACK_OFFICE_KEY: 'secret' }, 'BACK_OFFICE_KEY must be 16 or more'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list IP addresses'],
  [
    { BACK_OFFICE_KEY: 'secret'.repeat(3), WAREHOUSE_KEY: 'secret'.repeat(3) },
    'WAREHOUSE_KEY must differ',
  ],
])('the settings %o are refused in one line, without the value', (env, why) => {
  expect(() => readSettings(env)).toThrow(why);
  expect(() => readSettings(env)).not.toThrow(/\n|secret/);
});

test('the description covers uploads and the Idempotency-Key', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const file = { type: 'string', format: 'binary' };
  expect(paths['/media'].post.requestBody.content).toMatchObject({
    'multipart/form-data': { schema: { properties: { file } } },
  });
  expect(paths['/imports/{kind}'].post.requestBody.content).toEqual({
    'application/octet-stream': { schema: file },
  });
  expect(paths['/deliveries'].post.parameters).toMatchObject([
    { in: 'header', name: 'idempotency-key', required: false },
  ]);
  expect(
    paths['/deliveries'].get.parameters.map(each => each.in),
  ).not.toContain('header');
});
