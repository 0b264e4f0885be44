import { afterAll, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { migrate } from '../src/db/migrate';
import { startTestServer, type TestServer } from '../src/testing';
import { owners, prepareRequests } from './everyRoute';
import { morning } from './ordering';

/** What release 1.0 recorded of its migrations. A database that holds other hashes is refused. */
const firstRelease = [
  'e233ccde626413d826e8b4e99ffd0dfcf8c3f1603dd1e9537fa08d810ac8beba',
  '50ee9277c360eaa008baf6cfc6e4a3b2c1453005ba89c670346a81f31104608f',
];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ now: morning });
});
afterAll(() => server.close());

test('a database of release 1.0 upgrades, and its documents count as saved when they arrived', async () => {
  const { requests } = await prepareRequests(server);
  const buyer = server.as(owners.outlet);
  const read = () =>
    Promise.all([
      buyer.call(api.return, requests.return),
      buyer.call(api.writeOff, requests.writeOff),
    ]);
  const before = await read();
  await server.sql('alter table returns drop column at');
  await server.sql('alter table write_offs drop column at');
  await server.sql('delete from migrations');
  for (const row of firstRelease.entries()) {
    await server.sql('insert into migrations values ($1, $2)', row);
  }

  await migrate(server.services.db);
  expect(await read()).toEqual(
    before.map(document => ({ ...document, at: document.createdAt })),
  );
});
