import { afterAll, beforeAll, expect, test } from 'vitest';

import { api, roles } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import { hour } from '../src/time';
import {
  clientOf,
  documentedRoutes,
  owners,
  prepareRequests,
} from './everyRoute';
import { morning, refusalOf } from './ordering';

const keys = ['back_office', 'warehouse'];
const kinds = [...roles, ...keys];
const outlet = ['outlet'];
const manager = ['dc_manager'];
const office = ['back_office'];
const supply = [...manager, ...keys];
const open = 'open';

/**
 * Who may call each route. For a request that names a document, also what the
 * same role gets at another outlet or DC.
 */
const expectations = {
  '/openapi.json': [open],
  health: [open],
  login: [open],
  refresh: [open],
  logout: [open],
  me: [roles],
  changePassword: [roles],
  registerDevice: [roles],
  resetAccount: [office],
  enableAccount: [office],
  disableAccount: [office],

  categories: [[...roles, ...office]],
  products: [[...roles, ...office]],
  schedule: [roles],
  usualItems: [outlet],
  drafts: [outlet],
  editDraft: [outlet],
  submitOrder: [outlet, '404 not_found'],
  discardDraft: [outlet, '404 not_found'],
  cancelOrder: [outlet, '404 not_found'],
  moveOrder: [supply, '404 not_found'],
  acceptDueOrders: [supply],
  orders: [[...outlet, ...supply]],
  incomingOrders: [manager],
  order: [[...outlet, ...supply], '404 not_found'],
  orderFeed: [keys],

  planDelivery: [supply, '404 not_found'],
  withdrawDelivery: [supply, '404 not_found'],
  moveDelivery: [['driver', ...supply], '404 not_found'],
  deliveries: [kinds],
  currentDeliveries: [['outlet', 'driver', 'dc_manager']],
  lookUpDelivery: [kinds, /403 not_for_this_outlet|404 unknown_code/],
  delivery: [kinds, '404 not_found'],
  deliveryLabels: [supply, '404 not_found'],
  drivers: [supply],
  createReceipt: [outlet, '404 not_found'],
  receipts: [[...outlet, ...supply]],
  receipt: [[...outlet, ...supply], '404 not_found'],
  receiptFeed: [keys],

  uploadPhoto: [outlet],
  photo: [[...roles, ...office], '404 not_found'],
  createWriteOff: [outlet, '422 photo_missing'],
  writeOffs: [[...outlet, ...manager, ...office]],
  writeOff: [[...outlet, ...manager, ...office], '404 not_found'],
  createReturn: [outlet],
  moveReturn: [['driver', ...manager], '404 not_found'],
  returns: [[...roles, ...office]],
  return: [[...roles, ...office], '404 not_found'],
  transfers: [[...outlet, ...supply]],
  transfer: [[...outlet, ...supply], '404 not_found'],
  dashboard: [manager],

  importTable: [office],
  importTableWithProgress: [office],
  uploadProductPhoto: [office],
  importPhotos: [office],
  exportTable: [office],
};

/** Routes open to a role, whose sample request is still not that role's to make. */
const withheld = {
  'photo driver': '404 not_found',
  'moveReturn dc_manager': '403 forbidden',
  'changePassword outlet': '422 invalid_request',
  'changePassword driver': '422 invalid_request',
  'changePassword dc_manager': '422 invalid_request',
};

const outsiders = {
  outlet: 'hill@example.com',
  driver: 'cold-driver@example.com',
  dc_manager: 'cold-manager@example.com',
};

let server: TestServer;
let routes, closedRoutes, requests, expiredToken;
const send = (client, { name, endpoint }) =>
  client.send(endpoint, requests[name]);

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  expiredToken = (await server.tokensOf(owners.dc_manager)).accessToken;
  server.clock.advance(hour);
  await server.addAccount(outsiders.driver, 'driver', 'DC-C');
  await server.addAccount(outsiders.dc_manager, 'dc_manager', 'DC-C');
  ({ requests } = await prepareRequests(server));
  routes = await documentedRoutes(server);
  closedRoutes = routes.filter(({ name }) => expectations[name]?.[0] !== open);
});
afterAll(() => server.close());

test('every endpoint is served and documented, and has an expectation here', () => {
  const names = routes.map(route => route.name).sort();
  expect(names).toEqual(['/openapi.json', ...Object.keys(api)].sort());
  expect(names).toEqual(Object.keys(expectations).sort());
});

test('no token, an expired one, a forged one or the wrong kind opens nothing', async () => {
  const { accessToken, refreshToken } = await server.tokensOf(owners.outlet);
  const tokens = [
    undefined,
    expiredToken,
    [...accessToken].reverse().join(''),
    refreshToken,
    `${server.backOfficeKey}x`,
  ];
  for (const route of closedRoutes) {
    for (const token of tokens) {
      const reply = await send(server.withToken(token), route);
      expect.soft(refusalOf(reply), route.name).toBe('401 unauthenticated');
    }
  }
});

test('a disabled account opens nothing', async () => {
  const disabled = server.as('left@example.com');
  for (const route of closedRoutes) {
    const reply = await send(disabled, route);
    expect.soft(refusalOf(reply), route.name).toBe('403 account_inactive');
  }
});

test('people of another outlet or DC can neither see nor change these documents', async () => {
  const documents = () =>
    server.sql<{ id: string; number: string; version: number }>(
      ['orders', 'deliveries', 'receipts', 'returns', 'write_offs', 'transfers']
        .map(table => `select id, number, to_json(t) as row from ${table} t`)
        .join(' union all '),
    );
  const before = await documents();
  const traces = before.flatMap(({ id, number }) => [id, number]);

  for (const route of closedRoutes) {
    const [allowed, refusal] = expectations[route.name];
    for (const role of roles.filter(each => allowed.includes(each))) {
      const reply = await send(server.as(outsiders[role]), route);
      const label = `${route.name} ${role}`;
      if (refusal) expect.soft(refusalOf(reply), label).toMatch(refusal);
      const seen = traces.filter(trace => reply.bytes.includes(trace));
      expect.soft(seen, label).toEqual([]);
    }
  }
  expect(await documents()).toEqual(expect.arrayContaining(before));
});

test('each role and key opens its own routes and no others', async () => {
  // The outsider's return took this id.
  requests.createReturn.body.id = crypto.randomUUID();
  for (const route of routes) {
    const [allowed] = expectations[route.name];
    if (allowed === open) {
      const { status } = await send(server.anonymous, route);
      expect.soft(status, route.name).toBeLessThan(300);
      continue;
    }
    for (const kind of kinds) {
      const reply = await send(clientOf(server, kind), route);
      const label = `${route.name} ${kind}`;
      const refusal = allowed.includes(kind)
        ? withheld[label]
        : '403 forbidden';
      // A 409 shows that the caller got through, after another had made the same move.
      expect.soft(refusalOf(reply), label).toMatch(refusal ?? /^(20[04]|409) /);
    }
  }
});
