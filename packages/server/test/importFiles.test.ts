import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { limits } from '@outlet-link/domain';

import { xlsxSheets } from '../src/features/imports/tables/xlsx';
import { startTestServer, type TestServer } from '../src/testing';
import { exportRecords, fixture, importFile, rowsOf } from './importing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const workbook = sheets => writeExcelFile(sheets).toBuffer();
const separated = (rows: string[][], delimiter: string) =>
  Papa.unparse(rows, { delimiter, newline: '\n' });
const asWords = (name: string) =>
  ` ${name[0].toUpperCase()}${name.slice(1).replaceAll('_', ' ')} `;

const waysToSave: Record<string, (rows: string[][]) => unknown> = {
  semicolons: rows => separated(rows, ';'),
  'tabs, in UTF-16': rows => iconv.encode(separated(rows, '\t'), 'utf-16'),
  'UTF-16, big-endian': rows =>
    iconv.encode(separated(rows, ','), 'utf-16be', { addBOM: true }),
  'UTF-16 with no byte-order mark': rows =>
    iconv.encode(separated(rows, '\t'), 'utf-16le'),
  'codes as formulas': rows =>
    separated(
      rows.map(cells => cells.map(cell => cell.replace(/^0\d+$/, '="$&"'))),
      ',',
    ),
  'UTF-8 with a byte-order mark': rows => `\ufeff${separated(rows, ',')}`,
  'Windows-1252': rows => iconv.encode(separated(rows, ';'), 'windows-1252'),
  'mixed line ends': rows =>
    separated(rows, ',')
      .replace('\n', '\r\n')
      .replace(/(?<!\r)\n/, '\r'),
  'a space after each comma': rows => separated(rows, ', '),
  'accents as separate characters': rows =>
    separated(rows, ',').normalize('NFD'),
  'a title and empty rows': ([header, ...rows]) =>
    `sep=;\nOur chain, as of May, for upload\n\n${separated([header, [], ...rows, header.map(() => '')], ';')}`,
  'columns as words, in another order': ([header, ...rows]) =>
    separated(
      [header.map(asWords), ...rows].map(cells => cells.toReversed()),
      ',',
    ),
  'xlsx, on the second sheet': rows =>
    workbook([
      { sheet: 'Notes', data: [['Ask Nadia before changing this']] },
      { sheet: 'Data', data: [['Title'], [], ...rows] },
    ]),
};

describe.each(Object.entries(waysToSave))('a file saved with %s', (_, save) => {
  test.each(['locations', 'schedules', 'products', 'accounts'])(
    'gives the same %s',
    async kind => {
      const rows = rowsOf(fixture(kind));
      const file = (await save(rows)) as Buffer;
      expect(await importFile(server, kind, file, true)).toMatchObject({
        errors: [],
        changes: [],
        unchanged: rows.length - 1,
      });
    },
  );
});

test('Windows-1252 keeps the signs that Latin-1 lacks', async () => {
  const csv = 'sku;name\n000418;Chef’s “€2” crème – œuf';
  const file = iconv.encode(csv, 'windows-1252');
  const { changes } = await importFile(server, 'products', file, true);
  expect(changes[0].columns[0].to).toBe('Chef’s “€2” crème – œuf');
});

test('values may be typed as people say them', async () => {
  const products = `SKU,Line,Allowed units,Pieces per pack,Active,Barcode
fv-1030,Fruit & Vegetable,"Pieces, Cartons",1.0,TRUE,
GR-2001,GROCERY,pack / carton,5,Y,95212345674
NF-5001,Non-Food,carton pack and piece,６,1,`;
  expect(await importFile(server, 'products', products)).toMatchObject({
    unchanged: 3,
  });
  const schedules = `DC,Line,Cut-off time,Slot,Delivery days,Closed dates
dc-n,Frozen,2:00 PM,am,Daily,
DC-N,Eggs,1899-12-30 10:00:00,AM,,
DC-N,Grocery,6 p.m.,pm,Monday - Friday,"Dec 27, 2027; 24.12.2027"
DC-N,Non food,12:00 PM,PM,Thu & Mon,
DC-N,Van Sales,17.00,AM,,`;
  expect(await importFile(server, 'schedules', schedules)).toMatchObject({
    unchanged: 5,
  });
});

test('number, time and date cells are read as they show', async () => {
  const products = await workbook([
    ['sku', 'barcode', 'max_qty', 'active'],
    [{ value: 417, format: '000000' }, 9521234000013, 50, true],
    ['GR-2001', 95212345674, 100, true],
  ]);
  expect(await importFile(server, 'products', products)).toMatchObject({
    unchanged: 2,
  });
  const schedules = await workbook([
    ['dc', 'line', 'cutoff_time', 'closed_dates'],
    [
      ...['DC-N', 'eggs', { value: 10.5 / 24, format: 'h:mm AM/PM' }],
      { value: new Date('2027-02-01'), format: 'dd/mm/yyyy' },
    ],
  ]);
  const { changes } = await importFile(server, 'schedules', schedules, true);
  expect(changes[0].columns.map(({ to }) => to)).toEqual([
    '10:30',
    '2027-02-01',
  ]);
});

test('a code made by a number format is read as it shows', async () => {
  const file = await workbook([
    ['sku', 'name', 'line', 'max_qty'],
    [{ value: 5, format: '"GR-0"000' }, 'A', 'eggs', 9],
    [{ value: 1234567, format: '000\\-000' }, 'B', 'eggs', 9],
    ['C', 'C', 'eggs', { value: 2000, format: '#,##0 "pcs"' }],
    [
      { value: 7, format: '[Blue]0000_)' },
      'D',
      'eggs',
      { value: 6, format: '0 "pcs"' },
    ],
  ]);
  const report = await importFile(server, 'products', file, true);
  expect(report.errors).toEqual([]);
  expect(report.changes.map(({ key }) => key)).toEqual([
    'GR-0005',
    '1234-567',
    'C',
    '0007',
  ]);
});

test('values under no heading are reported once', async () => {
  const csv = 'sku,,,max_qty\n000417,,x,50\n000418,,y,40';
  expect((await importFile(server, 'products', csv, true)).warnings).toEqual([
    'Row 2: Column 3 has no heading and is ignored',
  ]);
});

test('bytes of another encoding in a UTF-8 file are refused, naming the row', async () => {
  const file = Buffer.from('\xef\xbb\xbfsku,name\n000418,Cr\xe8me', 'latin1');
  expect((await importFile(server, 'products', file)).errors).toEqual([
    expect.stringMatching(/^Row 2, column name: .*lost in saving/),
  ]);
});

test.each([
  [
    'products',
    'sku,barcode\n000417,4.01E12',
    /^Row 2, column barcode: .*spreadsheet has shortened/,
  ],
  [
    'schedules',
    'dc,line,closed_dates\nDC-N,eggs,01/02/2027',
    /^Row 2, column closed_dates: .*2027-02-01 or 2027-01-02/,
  ],
  [
    'schedules',
    'dc,line,closed_dates\nDC-N,eggs,2027-02-30',
    /^Row 2, column closed_dates: .*not a date/,
  ],
  [
    'schedules',
    'dc,line,cutoff_time\nDC-N,eggs,0.25',
    /^Row 2, column cutoff_time: .*not a time/,
  ],
  [
    'products',
    'sku,barcode\n\n000417,4.01E+12',
    /^Row 3, column barcode: .*spreadsheet has shortened/,
  ],
  [
    'products',
    'sku,name\n000417,A\nGR-2001,B\n000417,C',
    /^Row 4, column sku: .*also in row 2/,
  ],
  [
    'products',
    'sku,name,line\n417,Pizza,frozen',
    /^Row 2, column sku: .*"000417" with its leading zeros lost/,
  ],
  [
    'products',
    'sku,max_qty\n000417,1.000',
    /^Row 2, column max_qty: .*thousands or a decimal/,
  ],
  ['products', 'sku,name\n000417,#N/A', /^Row 2, column name: .*formula/],
  [
    'products',
    'sku,name\n000417,Piz\0za',
    /^Row 2, column name: .*control character/,
  ],
  ['products', 'sku,name\n000417,Pizza, large', /^Row 2: has more values/],
  [
    'products',
    'sku,name\n000417,"Pizza\n000418,Pudding',
    /^Row 2 has a quotation mark/,
  ],
  ['products', 'sku,Name,name\n000417,A,B', /names the column name twice/],
  ['products', 'article,title\n1,A', /no column sku/],
  ['products', '', /The file is empty/],
  ['products', 'PK\x03\x04 cut short', /not an xlsx workbook/],
])('%s %j is refused, naming the cause', async (kind, csv, cause) => {
  const { status, errors } = await importFile(server, kind, csv);
  expect(status).toBe(422);
  expect(errors).toEqual([expect.stringMatching(cause)]);
});

test('a workbook whose digits or results are gone is refused', async () => {
  const file = await workbook([
    ['sku', 'barcode', 'description'],
    ['000417', 1.23456789012345e17],
    ['000418', '', { type: 'Formula', value: 'A1' }],
  ]);
  expect((await importFile(server, 'products', file)).errors).toEqual([
    expect.stringMatching(/^Row 2, column barcode: .*shortened/),
    expect.stringMatching(/^Row 3, column description: .*formula/),
  ]);
});

test('a value merged over several rows is refused, not given to the first alone', async () => {
  const file = await workbook([
    ['sku', 'category'],
    ['000417', { value: 'Meals', rowSpan: 2 }],
    ['000418', null],
  ]);
  expect((await importFile(server, 'products', file)).errors).toEqual([
    expect.stringContaining('B2:B3 are merged'),
  ]);
});

test('quoted text survives the seams between the pieces of a long file', async () => {
  const description = (at: number) => `é"${'ü,'.repeat(at % 90)}"\nend`;
  const rows = Array.from({ length: 4_000 }, (_, at) => [
    ...[`LONG-${at}`, 'Long', 'eggs', description(at)],
  ]);
  const csv = Papa.unparse([['sku', 'name', 'line', 'description'], ...rows]);
  expect(await importFile(server, 'products', csv)).toMatchObject({
    created: rows.length,
  });
  const stored = new Map(
    (await exportRecords(server, 'products')).map(row => [row.sku, row]),
  );
  expect(
    rows.filter(([sku, , , text]) => stored.get(sku)?.description !== text),
  ).toEqual([]);
});

describe('limits', () => {
  test.each([
    ['more than 500,000 rows', 'x\n', limits.importRows + 1],
    ['millions of empty lines', '\n', 3_000_000],
  ])('%s', async (_, line, count) => {
    const csv = `sku\n${line.repeat(count)}`;
    expect(await importFile(server, 'products', csv)).toMatchObject({
      status: 413,
      detail: expect.stringContaining('500,000 rows'),
    });
  });

  test("a workbook's rows are counted exactly, without its empty ones", async () => {
    const rows = Array.from({ length: 4_000 }, (_, at) =>
      at % 4 ? [`P-${at}`, at] : [{ value: null, backgroundColor: '#ff0000' }],
    );
    const [sheet] = await xlsxSheets(await workbook(rows));
    expect(await sheet.hasMoreRowsThan(2_999)).toBe(true);
    expect(await sheet.hasMoreRowsThan(3_000)).toBe(false);
  });

  test('more than 100 MB, before the body is sent', async () => {
    const sending = request(`${server.url}/imports/products`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${server.backOfficeKey}`,
        'content-type': 'text/csv',
        'content-length': limits.importBytes + 1,
      },
    });
    sending.write('sku\n');
    const reply = await new Promise(done => sending.on('response', done));
    expect(await json(reply as never)).toMatchObject({
      status: 413,
      detail: expect.stringContaining('100 MB'),
    });
    sending.destroy();
  });

  test('a workbook that unpacks to more than 100 MB', async () => {
    const file = await workbook([['sku'], ['000417']]);
    const firstEntry = file.indexOf('PK\x01\x02', 0, 'latin1');
    file.writeUInt32LE(limits.importBytes + 1, firstEntry + 24);
    expect(await importFile(server, 'products', file)).toMatchObject({
      status: 413,
      detail: expect.stringContaining('unpacks to more'),
    });
  });
});
