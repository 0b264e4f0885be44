import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { api, problem } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import { clientOf, documentedRoutes, prepareRequests } from './everyRoute';
import { morning } from './ordering';

const cursorOf = (...position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

const oddValues = [
  ...[null, undefined, true, [], {}, [null], [[]], { length: 1 }],
  ...[0, -1, 1.5, 9_999, 99_999, 2 ** 31, 2 ** 53 - 1, 1e308, '1e400'],
  ...['', ' ', 'a\0b', '\ud800', '\u202e😀', "'; --", '%_\\', '{"a"}', '$1'],
  ...['x'.repeat(90), 'x'.repeat(3_000), '../x', '__proto__', 'constructor'],
  ...['2027-02-30', '0000-01-01', '2000-01-01', '2999-12-31', '2027-1-1'],
  ...['2027-01-06T24:00:00Z', '2027-01-06T10:00:00+23:59'],
  ...[
    '2999-12-31T23:59:59.9999999999Z',
    `2027-01-06T10:00:00.${'1'.repeat(200)}Z`,
  ],
  '00000000-0000-0000-0000-000000000000',
  cursorOf(),
  cursorOf('2027-01-06T10:00:00+23:59', 'OR-1'),
  cursorOf('2027-01-06T10:00:00Z', 'a\0b'),
  cursorOf('a\0b', 2 ** 53 - 1, randomUUID()),
  cursorOf(2 ** 53 - 1, 'x'),
];

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

let server: TestServer;
let requests, renewals, routes;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
  ({ requests, renewals } = await prepareRequests(server));
  routes = await documentedRoutes(server);
});
afterAll(() => server.close());

const pathsIn = (value, path) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, item]) =>
        pathsIn(item, [...path, key]),
      )
    : []),
];

function replaced(within, [key, ...rest], value) {
  const copy = Array.isArray(within) ? [...within] : { ...within };
  copy[key] = rest.length ? replaced(copy[key], rest, value) : value;
  return copy;
}

/** Each value of the good request, and each documented field that it leaves out. */
function placesIn(good, { parameters = [], requestBody }) {
  const { properties = {} } =
    requestBody?.content['application/json']?.schema ?? {};
  return [
    ...parameters.map(each => [
      each.in === 'path' ? 'params' : 'query',
      each.name,
    ]),
    ...(good.body ? pathsIn(good.body, ['body']) : []),
    ...Object.keys(properties)
      .filter(name => !(name in good.body))
      .map(name => ['body', name]),
    ...(good.upload ? [['upload']] : []),
  ];
}

/** A URL cannot carry half a surrogate pair, and a file is bytes. */
function fitted([part], value) {
  if (part === 'body') return value;
  const bytes = Buffer.from(JSON.stringify(value) ?? '');
  if (part === 'upload') return bytes;
  return (typeof value === 'string' ? Buffer.from(value) : bytes).toString();
}

test.each(Object.keys(api))('bad input to %s gets no 500', async name => {
  const { endpoint, operation } = routes.find(route => route.name === name);
  const [kind] = /outlet|driver|dc_manager|back_office|anyone/.exec(
    operation.description,
  );
  const client = kind === 'anyone' ? server.anonymous : clientOf(server, kind);
  let good = (await renewals[name]?.()) ?? requests[name] ?? {};
  const random = fc.sample(anyValue, { seed: name.length, numRuns: 5 });

  for (const place of placesIn(good, operation)) {
    for (const value of [...oddValues, ...random]) {
      const request = replaced(good, place, fitted(place, value));
      const { status, body, bytes } = await client.send(endpoint, request);
      const label = `${place.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}`;
      expect.soft(status, label).toBeLessThan(500);
      expect.soft(bytes.includes('internal_error'), label).toBe(false);
      if (status >= 400) problem.parse(body);
      else good = (await renewals[name]?.()) ?? good;
    }
  }
});
