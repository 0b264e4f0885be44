import { mkdir, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { api, limits } from '@outlet-link/domain';
import {
  createClient,
  createDatabase,
  freePort,
} from '@outlet-link/server/testing';

import { type Office, openOffice, root } from './command';

let office: Office;
beforeAll(async () => {
  office = await openOffice();
});
afterAll(() => office.close());

const fixture = (kind: string) => join(root, 'fixtures/chain', `${kind}.csv`);
const write = (name: string, content: string | Buffer) =>
  writeFile(join(office.folder, name), content);
const login = (email: string, password: string) =>
  createClient(office.url, () => undefined).send(api.login, {
    body: { email, password },
  });

async function expectOneLineError(args: string[], env, cause: RegExp) {
  const { code, stdout, stderr } = await office.run(args, env);
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(stderr).toMatch(cause);
}

describe('a real chain', () => {
  let server: Awaited<ReturnType<Office['serve']>>;
  let database: Awaited<ReturnType<typeof createDatabase>> | undefined;
  let password: string;
  beforeAll(async () => {
    const { TEST_DATABASE_URL } = process.env;
    if (TEST_DATABASE_URL) database = await createDatabase(TEST_DATABASE_URL);
    server = await office.serve([], { DATABASE_URL: database?.url });
  });
  afterAll(async () => {
    await server.stop();
    await database?.drop();
  });

  test('is imported with the key that the server made', async () => {
    const key = await stat(join(office.folder, 'data/back-office.key'));
    expect(key.mode & 0o777).toBe(0o600);
    for (const kind of ['locations', 'schedules', 'products', 'transfers']) {
      expect(await office.run(['import', kind, fixture(kind)])).toEqual({
        code: 0,
        stdout: expect.stringMatching(/^Imported \w+: [1-7] created/),
        stderr: '',
      });
    }
    const { stdout } = await office.run([
      'import',
      'accounts',
      fixture('accounts'),
    ]);
    password = /^hill@example.com +(\S+)$/m.exec(stdout)![1];
    expect((await login('hill@example.com', password)).status).toBe(200);
  });

  test('a dry run previews, and a faulty file fails naming row and column', async () => {
    await write(
      'edit.csv',
      'sku,name,line\n000417,Pizza,frozen\nN-1,Salt,grocery\nN-2,Toy,toys',
    );
    const preview = await office.run([
      'import',
      'products',
      'edit.csv',
      '--dry-run',
    ]);
    expect(preview.stdout.split('\n')).toEqual([
      'update 000417: name "Margherita pizza 350 g" → "Pizza"',
      'create N-1',
      expect.stringContaining('1 created, 1 updated, 0 unchanged, 1 refused'),
      '',
    ]);
    expect(await office.run(['import', 'products', 'edit.csv'])).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(
        /^error: Row 4, column line: .*\nNothing was imported/,
      ),
    });
  });

  test('an export is only the CSV', async () => {
    expect(await office.run(['export', 'transfers'])).toEqual({
      code: 0,
      stdout:
        '\ufeffnumber,from,to,sku,unit,qty,status\r\nTO-0001,001,002,GR-2001,carton,3,open\r\nTO-0001,001,002,NF-5001,pack,2,open\r\n',
      stderr: '',
    });
  });

  test('photos come from a folder, all or none', async () => {
    const picture = (background: string) =>
      sharp({ create: { width: 30, height: 20, channels: 3, background } })
        .jpeg()
        .toBuffer();
    await mkdir(join(office.folder, 'photos'));
    await write('photos/000417.jpg', await picture('red'));
    await write('photos/000417_2.JPG', await picture('blue'));
    await write('photos/GR-2001.jpg', 'not a picture');
    await write('photos/Thumbs.db', '');
    const { body } = await login('hill@example.com', password);
    const buyer = createClient(office.url, () => body.accessToken);
    const photos = async () =>
      (await buyer.call(api.products)).items.flatMap(each => each.photoPaths);

    const refused = await office.run(['import', 'photos', 'photos']);
    expect(refused.code).toBe(1);
    expect(refused.stderr).toContain('error: GR-2001.jpg: A photo must be');
    await write('photos/GR-2001.jpg', await picture('green'));
    expect(
      (await office.run(['import', 'photos', 'photos', '--dry-run'])).code,
    ).toBe(0);
    expect(await photos()).toEqual([]);
    expect((await office.run(['import', 'photos', 'photos'])).code).toBe(0);
    expect(new Set(await photos()).size).toBe(3);
  });

  test('an account is disabled, enabled and reset', async () => {
    const email = 'hill@example.com';
    await office.run(['account', 'disable', email]);
    expect((await login(email, password)).status).toBe(403);
    await office.run(['account', 'enable', email]);
    expect((await login(email, password)).status).toBe(200);
    const { stdout } = await office.run(['account', 'reset', email]);
    expect((await login(email, password)).status).toBe(401);
    expect((await login(email, stdout.trim().split(' ').at(-1)!)).status).toBe(
      200,
    );
  });

  test.each([
    [['serve'], { PORT: 'eighty' }, /PORT must be a whole number/],
    [['serve'], { DATA_DIR: 'elsewhere' }, /Port \d+ is already in use/],
    [
      ['export', 'orders'],
      { SERVER_URL: 'example' },
      /SERVER_URL must start with/,
    ],
    [['export', 'orders'], { DATA_DIR: 'nowhere' }, /No back-office key/],
    [
      ['export', 'orders'],
      { BACK_OFFICE_KEY: 'not-the-right-key' },
      /does not accept/,
    ],
    [['export', 'orders', '--from', 'May'], {}, /from/],
    [
      ['export', 'orders', '--from', '2027-02-01', '--to', '2027-01-01'],
      {},
      /is after/,
    ],
    [
      ['serve'],
      { DATABASE_URL: 'postgres://me:a#b/c@127.0.0.1/db' },
      /Cannot use DATABASE_URL/,
    ],
    [['export', 'prices'], {}, /Allowed choices/],
    [['import', 'products', 'absent.csv'], {}, /absent.csv: it does not exist/],
    [['import', 'photos', 'edit.csv'], {}, /not a folder/],
    [['account', 'reset', 'nobody@example.com'], {}, /no such account/],
  ])('%j with %j is a one-line error', expectOneLineError);

  test('so are an unreachable server and a file over the limit', async () => {
    const SERVER_URL = `http://127.0.0.1:${await freePort()}`;
    await expectOneLineError(
      ['export', 'orders'],
      { SERVER_URL },
      /Cannot reach the server/,
    );
    await write('huge.csv', '');
    await truncate(join(office.folder, 'huge.csv'), limits.importBytes + 1);
    await expectOneLineError(
      ['import', 'products', 'huge.csv'],
      {},
      /At most 100 MB/,
    );
  });

  test('and a damaged embedded database', async () => {
    await mkdir(join(office.folder, 'damaged/database'), { recursive: true });
    await write('damaged/database/PG_VERSION', 'junk');
    await expectOneLineError(
      ['serve'],
      { DATA_DIR: 'damaged' },
      /Cannot open the embedded database in .*damaged/,
    );
  });

  test.skipIf(process.env.TEST_DATABASE_URL)(
    'and a second server on the data folder',
    () =>
      expectOneLineError(
        ['serve'],
        { PORT: '0' },
        /Another Outlet Link server/,
      ),
  );

  test('it stops cleanly, and never opens as the demo', async () => {
    expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
    const env = { DATA_DIR: 'data', DATABASE_URL: database?.url };
    await expectOneLineError(['serve', '--demo'], env, /holds a real chain/);
  });
});

test('the demo prints accounts and a code that work, and the command finds its key', async () => {
  const demo = await openOffice();
  try {
    const { output } = await demo.serve(['--demo']);
    const [, password, email] = /password of each is (\S+)\s+(\S+)/.exec(
      output.stdout,
    )!;
    const [, code] = /(\w{4}-\w{4}) +PM +14 pallets/.exec(output.stdout)!;
    const { accessToken } = await createClient(demo.url, () => undefined).call(
      api.login,
      {
        body: { email, password },
      },
    );
    const delivery = await createClient(demo.url, () => accessToken).call(
      api.lookUpDelivery,
      {
        query: { code },
      },
    );
    expect(delivery.pallets).toHaveLength(14);
    expect((await demo.run(['export', 'locations'])).stdout).toContain(
      'Riverside Market',
    );
  } finally {
    await demo.close();
  }
});
