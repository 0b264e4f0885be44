import { afterAll, beforeAll, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import {
  startTestServer,
  type TestClient,
  type TestServer,
} from '../src/testing';
import { pizza, pudding, refusalOf } from './ordering';

let server: TestServer;
let phone: TestClient;

beforeAll(async () => {
  server = await startTestServer();
  phone = server.as('riverside@example.com');
});
afterAll(() => server.close());

const page = (query = {}) => phone.call(api.products, { query });
const rename = (sku, name, db = server.services.db) =>
  db.query('update products set name = $2 where sku = $1', [sku, name]);

test('the first sync has every product, inactive ones too, and their categories', async () => {
  const first = await page();
  expect(first).toMatchObject({ reset: true, total: 7, next: null });
  expect(first.items.filter(product => !product.active)).toHaveLength(1);
  const categories = (await phone.call(api.categories)).items;
  const { categoryId } = first.items.find(product => product.sku === pizza);
  expect(categories.find(each => each.id === categoryId).name).toBe('Pizza');
});

test('a product changed by plain SQL syncs alone, in under 5 KB', async () => {
  const { version } = await page();
  await server.sql('update products set name = name');
  expect(await page({ since: version })).toMatchObject({ items: [], version });

  await rename(pizza, 'Margherita, new recipe');
  const { body, bytes } = await phone.send(api.products, {
    query: { since: version },
  });
  expect(body).toMatchObject({ reset: false, items: [{ sku: pizza }] });
  expect(bytes.length).toBeLessThan(5_000);
});

test('a product that changes between two pages is not missed', async () => {
  let current = await page({ limit: 2 });
  expect(current.total).toBe(7);
  const held = new Map(current.items.map(each => [each.sku, each.name]));
  await rename(current.items[0].sku, 'Changed after it was sent');
  while (current.next) {
    current = await page({ cursor: current.next, limit: 2 });
    expect(current.reset).toBe(false);
    current.items.forEach(each => held.set(each.sku, each.name));
  }
  expect(held).toEqual(
    new Map((await page()).items.map(each => [each.sku, each.name])),
  );
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a change that commits late is not skipped',
  async () => {
    const { version } = await page();
    let quick;
    const meanwhile = await server.services.db.transaction(async slow => {
      await rename(pizza, 'Slow change', slow);
      quick = rename(pudding, 'Quick change');
      return page({ since: version });
    });
    await quick;
    const after = await page({ since: meanwhile.version });
    expect([...meanwhile.items, ...after.items].map(each => each.name)).toEqual(
      ['Slow change', 'Quick change'],
    );
  },
);

test('a version from a different or restored database starts afresh', async () => {
  const { version, next } = await page({ limit: 2 });
  await server.sql('update catalogue_versions set stamp = gen_random_uuid()');
  for (const query of [{ since: version }, { cursor: next }, { since: '0' }]) {
    expect(await page(query)).toMatchObject({ reset: true, total: 7 });
  }
  expect(
    refusalOf(await phone.send(api.products, { query: { cursor: 'x' } })),
  ).toBe('422 invalid_request');
});

test.each([
  `delete from products where sku = 'GR-2002'`,
  `update products set pieces_per_pack = 0`,
  `update products set min_qty = max_qty + 1`,
  `update products set allowed_units = '{}'`,
  `update products set allowed_units = '{crate}'`,
  `update products set dc_line = 'eggs'`,
  `update products set name = ' '`,
  `update categories set parent_id = id`,
  `update locations set time_zone = 'Europe/Atlantis'`,
  `update locations set time_zone = 'CEST+2'`,
  `update locations set dc_id = null`,
  `update locations set dc_id = id where type = 'van'`,
  `update locations set type = 'dc', dc_id = null where type = 'van'`,
  `update line_suppliers set dc_id = location_id`,
  `update dc_lines set lead_days = -1`,
  `update dc_lines set delivery_days = '{monday}'`,
  `update dc_lines set cutoff_time = '24:00'`,
  `update profiles set email = upper(email)`,
  `update profiles set location_id = null`,
  `update profiles set dc_id = location_id where role = 'outlet'`,
  `update profiles set password_hash = 'in the clear'`,
])('the database refuses: %s', async statement => {
  await expect(server.sql(statement)).rejects.toMatchObject({
    code: expect.stringMatching(/^2[23]/),
  });
});
