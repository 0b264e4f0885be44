import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { api, dcLines } from '@outlet-link/domain';
import { startTestServer } from '@outlet-link/server/testing';

import {
  catalogueLoad,
  categories,
  findByCode,
  productList,
} from '@/data/catalogue';
import { syncCatalogue } from '@/data/core/catalogueSync';

import { addProducts } from '../../../e2e/support/ordering';
import { phoneOf, TestPhone } from './support/testPhone';

const riverside = 'riverside@example.com';

async function find(phone, search, filter = {}, limit = 50) {
  const list = productList(
    { search, lines: dcLines, categoryIds: [], ...filter },
    limit,
  );
  return (await phone.read(list)).map(product => product.sku);
}

const storedCount = async phone =>
  (
    await phone.phone.db.read(sql =>
      sql.one('SELECT count(*) AS n FROM products'),
    )
  ).n;

describe('search', () => {
  let server;
  let phone;
  beforeAll(async () => {
    server = await startTestServer();
    await server.sql(
      `insert into products (sku, name, dc_line, category_id)
       select added.sku, added.name, dc_line, category_id from products,
         (values ('J-1', '100% juice'), ('J-2', '1000 juices'), ('J_3', 'Baker''s Weißbrot'),
                 ('A-1', 'Adapter for egg'), ('A-2', 'Egg cups'), ('EGG', 'Whisk')) added (sku, name)
       where products.sku = 'NF-5001'`,
    );
    phone = new TestPhone(server);
    await phone.start();
    await phone.signIn(riverside);
    phone.online = false;
  });
  afterAll(async () => {
    await phone.kill();
    await server.close();
  });

  test.each([
    ['CREME brulee', ['000418']],
    ['brûlée  crème ', ['000418']],
    ['pizza marg', ['000417']],
    ['pizza pudding', []],
    ['gr-2001', ['GR-2001']],
    ['9521234000013', ['000417']],
    ['0095212345674', ['GR-2001']],
    ['weissbrot', ['J_3']],
    ['%', ['J-1']],
    ['100%', ['J-1']],
    ['j_', ['J_3']],
    ['"no. 5"', ['GR-2001']],
    ['“No.', ['GR-2001']],
    ['baker’s', ['J_3']],
    ["' or 1=1 --", []],
    ['\\', []],
    ['pizza '.repeat(2_000), ['000417']],
  ])('offline, %.20j finds %j', async (search, skus) => {
    expect(await find(phone, search)).toEqual(skus);
  });

  test('an exact SKU leads, then names that start with the word, each once', async () => {
    expect(await find(phone, 'egg')).toEqual(['EGG', 'A-2', 'A-1', 'EG-3001']);
    expect(await find(phone, 'egg', {}, 2)).toEqual(['EGG', 'A-2']);
  });

  test('it keeps to the lines asked for, and to listed products unless told', async () => {
    expect(await find(phone, 'egg', { lines: ['eggs'] })).toEqual(['EG-3001']);
    expect(await find(phone, 'jalapeno')).toEqual([]);
    expect(await find(phone, 'GR-2002')).toEqual([]);
    expect(await find(phone, 'jalapeno', { delisted: true })).toEqual([
      'GR-2002',
    ]);
  });

  test('a line is listed in category order, not by name', async () => {
    const frozen = (await phone.read(categories)).filter(
      each => each.dcLine === 'frozen',
    );
    expect(frozen.map(each => each.name)).toEqual([
      'Meals',
      'Pizza',
      'Desserts',
      'Puddings',
    ]);
    const categoryIds = frozen.map(each => each.id);
    expect(await find(phone, '', { categoryIds })).toEqual([
      '000417',
      '000418',
    ]);
  });

  test('a scanned code is a barcode of any length, or a SKU', async () => {
    const skuOf = async code =>
      (await phone.phone.db.read(sql => findByCode(sql, code)))?.sku;
    expect(await skuOf('0095212345674')).toBe('GR-2001');
    expect(await skuOf('fv-1030')).toBe('FV-1030');
    expect(await skuOf('123')).toBeUndefined();
  });
});

describe('sync', () => {
  const total = 4_507;
  let server;
  beforeAll(async () => {
    server = await startTestServer();
    await addProducts(server, total - 7);
  });
  afterEach(() => server.faults.clear());
  afterAll(() => server.close());

  const pagesFetched = phone =>
    phone.requests.filter(line => line.includes(api.products.path)).length;

  test('a first load that is cut off can be searched, and resumes after a restart', async () => {
    const laterPages = request => request.url.includes('cursor=');
    server.faults.inject('drop-request', {
      on: api.products,
      when: laterPages,
      times: Infinity,
    });
    const phone = await phoneOf(server, riverside);
    const { done } = await phone.read(catalogueLoad);
    expect(await phone.read(catalogueLoad)).toEqual({
      done: await storedCount(phone),
      total,
    });
    expect(done).toBeLessThan(total);
    expect(await find(phone, 'margherita')).toEqual(['000417']);

    await phone.kill();
    server.faults.clear();
    const fromNothing = server.faults.inject('drop-request', {
      on: api.products,
      when: request => !/cursor=|since=/.test(request.url),
    });
    await phone.start();
    await syncCatalogue(phone.account);
    expect(fromNothing.hits).toBe(0);
    expect(await phone.read(catalogueLoad)).toBeNull();
    expect(await storedCount(phone)).toBe(total);
  });

  test('changes made by SQL arrive in one request', async () => {
    const phone = await phoneOf(server, riverside);
    await server.sql(
      `update products set name = 'Zebra cake' where sku = 'P-12'`,
    );
    await server.sql(`update products set active = false where sku = 'P-4400'`);
    const before = pagesFetched(phone);
    await syncCatalogue(phone.account);
    expect(pagesFetched(phone) - before).toBe(1);
    expect(await find(phone, 'zebra')).toEqual(['P-12']);
    expect(await find(phone, 'p-4400')).toEqual([]);
    expect(await storedCount(phone)).toBe(total);
  });

  test('against another database, the phone loads afresh and keeps nothing of the old one', async () => {
    const phone = await phoneOf(server, riverside);
    const other = await startTestServer();
    const moved = new TestPhone(other);
    try {
      await phone.kill();
      moved.sqlite = phone.sqlite;
      await moved.start();
      await moved.signIn(riverside);
      expect(await storedCount(moved)).toBe(7);
      expect(await find(moved, 'margherita')).toEqual(['000417']);
    } finally {
      await moved.kill();
      await other.close();
    }
  });
});
