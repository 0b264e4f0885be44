import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { draftOf } from '@/data/drafts';
import { keepReturnForm, requestReturn, returnForm } from '@/data/returnWrites';
import { keptScans } from '@/data/scans';
import { standingSources } from '@/data/standingSources';
import { syncLog } from '@/data/waitingItems';
import {
  halfFilledWriteOff,
  keepHalfFilled,
  saveWriteOff,
  writeOffDetail,
  writeOffList,
} from '@/data/writeOffs';

import {
  openOutlet,
  photoOf,
  pizza,
  productOn,
  setCartons,
  writeOff,
  writeOffOf,
} from './support/outlet';
import { openSqlite } from './support/sqlite';
import { atOutlet, bannerOn, server, withServer } from './support/suite';
import { phoneOf, TestPhone } from './support/testPhone';

withServer();

const hour = 3_600_000;
const day = 24 * hour;

const valueOf = async (phone, statement) =>
  Object.values((await phone.sqlite.getAllAsync(statement, []))[0])[0];

test('fault 2: killed at each await of saving and sending a write-off, the app loses and doubles nothing', async () => {
  const { outlet, phone } = await atOutlet();
  const product = await productOn(phone, pizza);
  const photo = await photoOf('red');
  const notes = [];
  const killed = { beforeSaved: 0, afterSaved: 0 };

  for (let step = 1, died = true; died; step++) {
    const made = writeOffOf(product, `step ${step}`);
    notes.push(made.note);
    await keepHalfFilled(phone.account, made, photo);
    // The token has run out, so its renewal is among the awaits.
    server.clock.advance(hour);
    let shownAsSaved = false;
    died = await phone.killedAtStep(step, async () => {
      await saveWriteOff(phone.account, made, photo);
      shownAsSaved = true;
      await phone.send();
    });
    if (died) killed[shownAsSaved ? 'afterSaved' : 'beforeSaved']++;

    await phone.send();
    const form = await phone.read(halfFilledWriteOff);
    if (form.fields) {
      expect(shownAsSaved).toBe(false);
      expect(await outlet.notes()).not.toContain(made.note);
      await saveWriteOff(phone.account, form.fields, form.photo);
      await phone.send();
    }
    expect(await outlet.notes()).toEqual(notes);
    expect(await phone.outbox()).toEqual([]);
  }

  expect(killed.beforeSaved).toBeGreaterThan(10);
  expect(killed.afterSaved).toBeGreaterThan(40);
  const [{ path }] = await outlet.uploads();
  const paths = (await outlet.writeOffs()).map(({ photoPath }) => photoPath);
  expect(new Set(paths)).toEqual(new Set([path]));
  expect(await phone.read(writeOffList)).toHaveLength(notes.length);
}, 180_000);

test('fault 2: killed at each await of editing a draft, the app never undoes what a colleague set after it', async () => {
  const { outlet, phone } = await atOutlet();
  const product = await productOn(phone, pizza);
  const ben = server.as(outlet.ben);
  const onServer = async () =>
    (await ben.call(api.drafts)).items[0]?.lines[0]?.qty;
  let overtaken = 0;

  for (let step = 1, died = true; died; step++) {
    let shownAsSaved = false;
    died = await phone.killedAtStep(step, async () => {
      await setCartons(phone, product, step);
      shownAsSaved = true;
      await phone.send();
    });
    const arrived = (await onServer()) === step;
    const waiting = (await phone.outbox()).length > 0;
    if (shownAsSaved) expect(arrived || waiting).toBe(true);
    if (arrived) {
      overtaken += Number(waiting);
      await ben.call(api.editDraft, {
        params: { channel: 'frozen' },
        body: { changes: [{ productId: product.id, unit: 'pack', qty: 999 }] },
      });
    }
    await phone.send();
    expect(await phone.outbox()).toEqual([]);
    if (arrived || waiting) expect(await onServer()).toBe(arrived ? 999 : step);
  }
  expect(overtaken).toBeGreaterThan(5);
});

test('fault 7: the photo is in the database, so it uploads after the app’s folder has moved', async () => {
  const root = await mkdtemp(join(tmpdir(), 'outlet-link-phone-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const before = await mkdtemp(join(root, 'before-'));
  const outlet = await openOutlet(server);
  const phone = new TestPhone(server);
  phone.sqlite = openSqlite(join(before, 'app.db'));
  await phone.start();
  await phone.signIn(outlet.ana);
  phone.goOffline();
  const picked = await photoOf('blue');
  await writeOff(phone, 'moved', picked);
  // What the picker handed over is gone.
  picked.fill(0);
  await phone.kill();
  phone.sqlite.close();

  await rename(before, join(root, 'after'));
  phone.sqlite = openSqlite(join(root, 'after', 'app.db'));
  await phone.start();
  await phone.goOnline();
  await phone.kill();
  phone.sqlite.close();

  const [{ photoPath }] = await outlet.writeOffs();
  const { bytes } = await server.as(outlet.ben).send(api.photo, {
    params: { name: photoPath.replace('/media/', '') },
  });
  const { dominant } = await sharp(bytes).stats();
  expect(dominant).toMatchObject({ r: 8, g: 8, b: 248 });
});

test('a key press that lands just after Save does not bring the form back, to be saved in vain', async () => {
  const { phone } = await atOutlet();
  const { account } = phone;
  const made = writeOffOf(await productOn(phone, pizza), 'thawe');
  const lines = made.lines.map(line => ({ ...line, reason: 'excess' }));
  const sentBack = { ...made, kind: 'to_dc', lines, reasons: {} };
  await Promise.all([
    saveWriteOff(account, made, null),
    keepHalfFilled(account, { ...made, note: 'thawed' }),
    requestReturn(account, sentBack),
    keepReturnForm(account, { ...sentBack, note: 'thawed' }),
  ]);
  expect((await phone.read(halfFilledWriteOff)).fields).toBeNull();
  expect(await phone.read(returnForm)).toBeNull();
});

test('fault 18: on a full disk a save fails with a clear error and keeps the form', async () => {
  const { outlet, phone } = await atOutlet();
  const made = writeOffOf(await productOn(phone, pizza), 'no room');
  // Bytes after the end of a JPEG are ignored.
  const photo = Buffer.concat([await photoOf('red'), Buffer.alloc(200_000)]);
  await keepHalfFilled(phone.account, made, photo);
  const pages = await valueOf(phone, 'PRAGMA page_count');
  await phone.sqlite.execAsync(`PRAGMA max_page_count = ${pages}`);

  await expect(saveWriteOff(phone.account, made, photo)).rejects.toMatchObject({
    message:
      'Not saved: this phone may be full. Free some space and try again.',
    cause: { message: 'database or disk is full' },
  });
  await phone.restart();
  expect(await phone.outbox()).toEqual([]);
  expect(await phone.read(writeOffList)).toEqual([]);
  const form = await phone.read(halfFilledWriteOff);
  expect(form.fields).toEqual(made);
  expect(photo.equals(form.photo)).toBe(true);

  await phone.sqlite.execAsync('PRAGMA max_page_count = 1000000');
  await saveWriteOff(phone.account, form.fields, form.photo);
  await phone.send();
  expect(await outlet.notes()).toEqual(['no room']);
});

test.each([
  'riverside@example.com',
  'driver@example.com',
  'manager@example.com',
])(
  'fault 19: after a cold start with no connection, %s is signed in and has every list, with its age',
  async email => {
    const phone = await phoneOf(server, email);
    const readAll = () =>
      Promise.all(
        standingSources(phone.account.profile)
          .filter(source => source !== keptScans)
          .map(source =>
            phone.phone.db.read(sql => source.read(sql, phone.account)),
          ),
      );
    phone.goOffline();
    await phone.sync();
    const before = await readAll();
    await phone.restart();

    expect(phone.state.session.profile.email).toBe(email);
    expect(await readAll()).toEqual(before);
    for (const { data, checkedAt } of before) {
      expect(data).toBeDefined();
      expect(checkedAt).toBeGreaterThan(0);
    }
  },
);

test('fault 19: after a cold start with no connection, the catalogue, recent details and the queue are there', async () => {
  const { outlet, phone } = await atOutlet();
  const product = await productOn(phone, pizza);
  const { id } = await server.as(outlet.ben).call(api.createWriteOff, {
    body: writeOffOf(product, 'a colleague’s'),
  });
  await writeOffList.refresh(phone.account);
  phone.goOffline();
  await writeOff(phone, 'waiting', await photoOf('red'));
  for (let qty = 1; qty <= 150; qty++) await setCartons(phone, product, qty);

  await phone.restart();
  await phone.send();
  await phone.send();
  expect(await productOn(phone, pizza)).toEqual(product);
  expect((await phone.read(writeOffDetail(id))).lines).toHaveLength(1);
  expect((await phone.read(draftOf('frozen'))).lines).toMatchObject([
    { qty: 150, waiting: true },
  ]);
  expect(await bannerOn(phone)).toBe('Offline – 2 items waiting');

  await phone.goOnline();
  expect(phone.requests.filter(line => line.startsWith('PATCH'))).toEqual([
    'PATCH /drafts/frozen 200',
  ]);
});

test('storage stops growing: sent photos, old rows and old log entries are cleared', async () => {
  const { outlet, phone } = await atOutlet();
  const photo = Buffer.concat([await photoOf('red'), Buffer.alloc(300_000)]);
  const sizes = [];
  for (let month = 0; month < 3; month++) {
    await writeOff(phone, 'with photo', photo);
    await phone.send();
    for (let count = 0; count < 55; count++) await writeOff(phone, 'plain');
    for (let line = 0; line < 300; line++) phone.account.log(`Line ${line}`);
    await phone.send();
    server.clock.advance(20 * day);
    phone.inFront = true;
    await phone.restart();
    await phone.sync();
    sizes.push({
      documents: await valueOf(phone, 'SELECT count(*) FROM documents'),
      pages: await valueOf(phone, 'PRAGMA page_count'),
    });
  }

  expect(await outlet.writeOffs()).toHaveLength(168);
  const listed = (await phone.read(writeOffList)).length;
  expect(listed).toBeLessThan(56);
  expect(sizes.map(size => size.documents)).toEqual(Array(3).fill(listed));
  expect(await phone.read(syncLog)).toHaveLength(300);
  // One photo alone would take 73 pages.
  expect(sizes[2].pages - sizes[1].pages).toBeLessThan(20);
});

test('a poll with no change is answered with 304s', async () => {
  const phone = await phoneOf(server, 'riverside@example.com');
  await phone.sync();
  phone.requests = [];
  await phone.phone.current.poller.poll();
  const lists = phone.requests.filter(
    line => !line.includes('/catalogue/products'),
  );
  expect(lists).toContain('GET /write-offs 304');
  expect(lists.filter(line => !line.endsWith(' 304'))).toEqual([]);
});
