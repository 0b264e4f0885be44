import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { api, tableKinds } from '@outlet-link/domain';

import { startTestServer, type TestServer } from '../src/testing';
import { exportFile, exportRecords, fixture, importFile } from './importing';
import { editDraft, pizza, setLine, submissionOf } from './ordering';

let server: TestServer;
const reports = {};
beforeAll(async () => {
  server = await startTestServer({ chain: 'empty' });
  for (const kind of tableKinds) {
    reports[kind] = await importFile(server, kind, fixture(kind));
  }
});
afterAll(() => server.close());

const load = (kind: string, csv: string, dryRun = false) =>
  importFile(server, kind, csv, dryRun);
const stored = async (kind: string, key: string) =>
  (await exportRecords(server, kind)).filter(
    row => Object.values(row)[0] === key,
  );
const login = (email: string, password: string) =>
  server.anonymous.send(api.login, { body: { email, password } });
const riverside = () => server.as('riverside@example.com');

test('a chain imported from nothing can sign in and order', async () => {
  expect(tableKinds.map(kind => reports[kind].created)).toEqual([
    5, 7, 7, 6, 1,
  ]);
  const [{ email, password }] = reports['accounts'].passwords;
  const { body } = await login(email, password);
  const buyer = server.withToken(body.accessToken);
  const draft = await editDraft(buyer, [await setLine(server, pizza, 5)]);
  const order = await buyer.call(
    api.submitOrder,
    await submissionOf(buyer, draft),
  );
  expect(order).toMatchObject({ dcName: 'North DC', totalPieces: 60 });
});

test.each(tableKinds)('%s imported again change nothing', async kind => {
  expect(await load(kind, fixture(kind))).toMatchObject({
    ...{ created: 0, updated: 0, warnings: [], passwords: [] },
    unchanged: reports[kind].created,
  });
});

describe('products', () => {
  const categoryNames = async (dcLine: string) =>
    (await riverside().call(api.categories)).items
      .filter(each => each.dcLine === dcLine && !each.parentId)
      .toSorted((a, b) => a.sort - b.sort)
      .map(each => each.name);

  test('a new one needs only sku, name and line', async () => {
    const { warnings } = await load(
      'products',
      'sku,name,line,price\nN-1,Salt,grocery,2',
    );
    expect(warnings).toEqual(['Unknown column "price" ignored']);
    expect(await stored('products', 'N-1')).toMatchObject([
      {
        ...{ category: 'Other', allowed_units: 'piece', active: 'yes' },
        ...{ pieces_per_pack: '1', packs_per_carton: '1' },
        ...{ min_qty: '1', max_qty: '999' },
      },
    ]);
  });

  test('a column left out keeps its values; an empty cell clears only text', async () => {
    const [before] = await stored('products', '000418');
    await load(
      'products',
      'sku,shelf_life,pieces_per_pack,max_qty\n000418,,,45',
    );
    expect(await stored('products', '000418')).toEqual([
      { ...before, shelf_life: '', max_qty: '45' },
    ]);
  });

  test('a dry run shows what would be created, updated and refused, and saves nothing', async () => {
    const before = await exportFile(server, 'products');
    const csv =
      'sku,name,line,min_qty\nN-2,Pepper,grocery,1\n000417,Pizza,frozen,1';
    expect((await load('products', csv, true)).changes).toEqual([
      { action: 'create', row: 2, key: 'N-2', columns: [] },
      {
        ...{ action: 'update', row: 3, key: '000417' },
        columns: [
          { column: 'name', from: 'Margherita pizza 350 g', to: 'Pizza' },
        ],
      },
    ]);
    const faulty = `${csv}\nGR-2001,Pasta,grocery,101\nN-3,,toys,1`;
    for (const dryRun of [true, false]) {
      expect(await load('products', faulty, dryRun)).toMatchObject({
        ...{ status: 422, created: 1, updated: 1, refused: 2 },
        errors: [
          'Row 4, column min_qty: 101 is more than max_qty 100',
          'Row 5, column name: is empty, in the row that starts "N-3"',
          expect.stringMatching(/^Row 5, column line: "toys" is not one of/),
        ],
      });
    }
    expect(await exportFile(server, 'products')).toBe(before);
  });

  test('a failure while saving undoes the rows already written', async () => {
    await server.sql(
      `alter table products add constraint not_last check (sku <> 'B-1500')`,
    );
    const rows = Array.from(
      { length: 1_501 },
      (_, at) => `B-${at},B,eggs,Bulk`,
    );
    const { status } = await load(
      'products',
      ['sku,name,line,category', ...rows].join('\n'),
    );
    await server.sql('alter table products drop constraint not_last');
    expect(status).toBe(422);
    expect(await stored('products', 'B-0')).toEqual([]);
    expect(await categoryNames('eggs')).toEqual(['Eggs']);
  });

  test('an import whose caller hangs up is not saved', async () => {
    const rows = Array.from({ length: 20_000 }, (_, at) => `H-${at},H,eggs`);
    const reply = await fetch(`${server.url}/imports/products/progress`, {
      method: 'POST',
      headers: { authorization: `Bearer ${server.backOfficeKey}` },
      body: ['sku,name,line', ...rows].join('\n'),
    });
    const lines = reply.body!.pipeThrough(new TextDecoderStream());
    for await (const text of lines) if (text.includes('saving')) break;
    // Imports save one at a time, so this returns once the other has ended.
    await load('products', 'sku,max_qty\n000417,50');
    expect(await stored('products', 'H-0')).toEqual([]);
  });

  test('a wrong check digit is kept and reported', async () => {
    const { warnings } = await load(
      'products',
      'sku,barcode\nFV-1030,9521234000014',
    );
    expect(warnings).toEqual([
      expect.stringMatching(/^Row 2, column barcode: .*check digit/),
    ]);
    expect((await stored('products', 'FV-1030'))[0].barcode).toBe(
      '9521234000014',
    );
  });

  test('a barcode keeps the zeros that a number cell drops', async () => {
    await load('products', 'sku,barcode\nFV-1030,0095212345674');
    expect(
      await load('products', 'sku,barcode\nFV-1030,95212345674'),
    ).toMatchObject({ unchanged: 1 });
  });

  test('a SKU in another case is the same product, however it is stored', async () => {
    await load('products', 'sku,name,line\nMix-1,A,frozen\nÖl-1,B,frozen');
    expect(
      await load('products', 'sku,name,line\nMIX-1,A,frozen\nöl-1,B,frozen'),
    ).toMatchObject({ created: 0, unchanged: 2 });
  });

  test('categories sort as they first appear, and go when their last product leaves', async () => {
    const file = (...rows: string[]) =>
      load('products', ['sku,name,line,category', ...rows].join('\n'));
    await file(
      'C-1,A,non_food,Paper',
      'C-2,B,non_food,Baby',
      'C-3,C,non_food,PAPER',
    );
    expect(await categoryNames('non_food')).toEqual([
      'Cleaning',
      'Paper',
      'Baby',
    ]);
    await file(
      'C-2,B,non_food,Baby',
      'NF-5001,W,non_food,Cleaning',
      'C-1,A,non_food,Paper',
    );
    expect(await categoryNames('non_food')).toEqual([
      'Baby',
      'Cleaning',
      'Paper',
    ]);
    await file('NF-5001,W,non_food,Paper');
    expect(await categoryNames('non_food')).toEqual(['Baby', 'Paper']);
    await file('C-2,B,non_food,Infants', 'C-1,A,non_food,Paper');
    expect(await categoryNames('non_food')).toEqual(['Infants', 'Paper']);
    await file('C-1,A,non_food,Tissues', 'C-2,B,non_food,Infants');
    expect(await categoryNames('non_food')).toEqual([
      'Infants',
      'Paper',
      'Tissues',
    ]);
  });

  test("only changed products reach a phone's next sync", async () => {
    const { version } = await riverside().call(api.products);
    await load('products', 'sku,max_qty\n000417,50\nEG-3001,70');
    const { items } = await riverside().call(api.products, {
      query: { since: version },
    });
    expect(items.map(({ sku }) => sku)).toEqual(['EG-3001']);
  });
});

describe('locations', () => {
  test('an outlet may come before its DC, and take a line from another', async () => {
    await load(
      'locations',
      'code,name,type,time_zone,dc,Fruit & Vegetable DC\n010,Docks,outlet,asia/kolkata,dc-w,DC-N\nDC-W,West,DC,America/New York,,',
    );
    expect(await stored('locations', '010')).toMatchObject([
      { time_zone: 'Asia/Kolkata', dc: 'DC-W', fruit_veg_dc: 'DC-N' },
    ]);
    await load('locations', 'code,fruit_veg_dc\n010,');
    expect(await stored('locations', '010')).toMatchObject([
      { dc: 'DC-W', fruit_veg_dc: '' },
    ]);
  });
});

describe('accounts', () => {
  test('a password in the file replaces the old one, ends sign-ins and is never shown', async () => {
    const { accessToken } = await server.tokensOf('hill@example.com');
    const csv = 'email,password\n HILL@example.com ,lantern quay 4 oranges';
    const report = await load('accounts', csv);
    expect(report).toMatchObject({ updated: 1, passwords: [] });
    expect(JSON.stringify([report, server.logs])).not.toContain('lantern');
    expect((await server.withToken(accessToken).send(api.me)).status).toBe(401);
    expect(
      (await login('hill@example.com', 'lantern quay 4 oranges')).status,
    ).toBe(200);
    expect(await load('accounts', csv)).toMatchObject({ unchanged: 1 });
  });

  test('a person moves to another role and workplace', async () => {
    await load(
      'accounts',
      'email,role,location\nnorole@example.com,DC manager,DC-C',
    );
    expect(await server.as('norole@example.com').call(api.me)).toMatchObject({
      role: 'dc_manager',
      location: { code: 'DC-C' },
    });
  });

  test('a refused file reveals no password', async () => {
    const report = await load(
      'accounts',
      'email,name\nnew@example.com,New\nbroken,B',
    );
    expect(report).toMatchObject({ status: 422, passwords: [] });
  });
});

describe('transfers', () => {
  const header = 'number,from,to,sku,unit,qty';
  const detail = async (number: string) => {
    const { items } = await riverside().call(api.transfers);
    const { id } = items.find(each => each.number === number)!;
    return riverside().call(api.transfer, { params: { id } });
  };

  test("a file's lines replace an open transfer's, and a status cancels it", async () => {
    await load(
      'transfers',
      `${header}\nT-2,001,002,000417,carton,1\nT-2,,,GR-2001,pack,2`,
    );
    expect(await detail('T-2')).toMatchObject({
      lineCount: 2,
      totalPieces: 22,
    });
    await load('transfers', 'number,sku,qty\nT-2,GR-2001,3');
    await load('transfers', 'number,status\nT-2,Cancelled');
    expect(await detail('T-2')).toMatchObject({
      ...{ status: 'cancelled', version: 3, totalPieces: 15 },
      lines: [{ sku: 'GR-2001', unit: 'pack', qty: 3 }],
      events: [{ status: 'open' }, { status: 'cancelled' }],
    });
    expect((await load('transfers', 'number,to\nT-2,V-01')).errors).toEqual([
      'Row 2, column number: T-2 is cancelled and cannot be changed',
    ]);
  });

  test('a number in another case, or without its zeros, makes no second transfer', async () => {
    const file = (number: string) =>
      load('transfers', `${header}\n${number},001,002,000417,carton,1`);
    await file('To-7');
    expect(await file('TO-7')).toMatchObject({ created: 0, unchanged: 1 });
    await file('0007');
    expect((await file('7')).errors).toEqual([
      expect.stringContaining('"7" looks like "0007"'),
    ]);
  });

  test('one with a planned delivery is left alone', async () => {
    const { id } = await detail('TO-0001');
    await server.backOffice.call(api.planDelivery, { body: { toId: id } });
    const { errors } = await load(
      'transfers',
      'number,status\nTO-0001,cancelled',
    );
    expect(errors).toEqual([expect.stringContaining('has a delivery')]);
  });

  test('at most 2,000 lines', async () => {
    const skus = Array.from({ length: 2_001 }, (_, at) => `L-${at}`);
    await load(
      'products',
      ['sku,name,line', ...skus.map(sku => `${sku},L,eggs`)].join('\n'),
    );
    const rows = skus.map(sku => `T-9,001,002,${sku},piece,1`);
    expect(
      (await load('transfers', [header, ...rows].join('\n'))).errors,
    ).toEqual(['Row 2002, column number: At most 2,000 lines a transfer']);
  });
});

test.each([
  [
    'locations',
    'code,name,type,time_zone,dc\n020,A,outlet,UTC,',
    'dc: an outlet or van needs a home DC',
  ],
  [
    'locations',
    'code,name,type,time_zone,dc\n020,A,outlet,CET,DC-N',
    'time_zone: "CET" is not an IANA',
  ],
  ['locations', 'code,frozen_dc\n001,002', 'frozen_dc: "002" is not a DC'],
  [
    'locations',
    'code,type\nDC-N,outlet',
    'type: a location cannot become or stop being a DC',
  ],
  [
    'schedules',
    'dc,line,cutoff_time,slot\nDC-C,eggs,10:00,AM',
    'lead_days: is missing',
  ],
  ['products', 'sku,name\nN-9,Salt', 'line: is missing'],
  [
    'accounts',
    'email,location\ndriver@example.com,001',
    'location: "001" is not a DC',
  ],
  [
    'accounts',
    'email,location\nhill@example.com,2',
    'location: "2" looks like "002"',
  ],
  ['accounts', 'email,location\nhill@example.com,', 'location: is needed'],
  [
    'accounts',
    'email,password\nhill@example.com,short',
    'password: At least 12',
  ],
  [
    'accounts',
    'email,password\nhill@example.com,password12345',
    'password: is too easy',
  ],
  [
    'transfers',
    'number,from,to,sku,unit,qty\nT-5,001,001,000417,pack,1',
    'to: is the same location',
  ],
  [
    'transfers',
    'number,from,to,sku,unit,qty\nT-5,001,002,NOPE,pack,1',
    'sku: "NOPE" is not the SKU',
  ],
  [
    'transfers',
    'number,from,to,sku,qty\nT-5,001,002,000417,1',
    'unit: is missing',
  ],
  ['transfers', 'number,status\nT-5,cancelled', 'from: is missing'],
])('%s %j is refused', async (kind, csv, cause) => {
  expect((await load(kind, csv)).errors).toEqual([
    expect.stringContaining(`Row 2, column ${cause}`),
  ]);
});

describe('photos', () => {
  const upload = async (background: string) => {
    const create = { width: 8, height: 8, channels: 3, background } as const;
    const picture = await sharp({ create }).png().toBuffer();
    return (
      await server.backOffice.call(api.uploadProductPhoto, { upload: picture })
    ).path;
  };
  const assign = (files: Record<string, string>) =>
    server.backOffice.send(api.importPhotos, {
      upload: Object.entries(files)
        .map(([name, path]) => JSON.stringify({ name, path }))
        .join('\n'),
    });
  const photosOf = async (sku: string) =>
    (
      await server.sql('select photo_paths from products where sku = $1', [sku])
    )[0].photoPaths;

  test('are ordered by their suffix, and a SKU may end in one itself', async () => {
    await load('products', 'sku,name,line\nN-1_2,Twin,eggs');
    const [red, green, blue] = await Promise.all(
      ['red', 'green', 'blue'].map(upload),
    );
    await assign({
      '000417_2.png': green,
      '000417.PNG': red,
      'N-1_2.png': blue,
    });
    expect(await photosOf(pizza)).toEqual([red, green]);
    expect(await photosOf('N-1_2')).toEqual([blue]);
    await assign({ '000417_3.png': blue });
    expect(await photosOf(pizza)).toEqual([red, green, blue]);
    await assign({ '000417.png': green });
    expect(await photosOf(pizza)).toEqual([green]);
  });

  test('a dry run finds a picture that is cut short', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
    const create = {
      width: 200,
      height: 200,
      channels: 3,
      background: 'grey',
      noise,
    } as const;
    const whole = await sharp({ create }).jpeg().toBuffer();
    const { body } = await server.backOffice.send(api.uploadProductPhoto, {
      query: { dryRun: 'true' },
      upload: whole.subarray(0, whole.length / 2),
    });
    expect(body.detail).toContain('damaged or cut short');
  });

  test('one wrong file keeps all from being assigned', async () => {
    const red = await upload('red');
    const { body } = await assign({
      ...{ '000418.png': red, 'NOPE.png': red },
      'GR-2001.png': '/media/../../database.lock',
    });
    expect(body.report?.errors.map(({ file }) => file)).toEqual([
      'NOPE.png',
      'GR-2001.png',
    ]);
    expect(await photosOf('000418')).toEqual([]);
  });
});
