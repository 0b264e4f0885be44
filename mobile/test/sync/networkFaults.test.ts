import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { requestReturn } from '@/data/returnWrites';
import { syncLog, waitingEntries } from '@/data/waitingItems';
import { saveWriteOff, writeOffList } from '@/data/writeOffs';
import { isPhotoRefused } from '@/outbox/retryPolicy';

import {
  photoOf,
  pizza,
  productOn,
  writeOff,
  writeOffOf,
} from './support/outlet';
import {
  atOutlet,
  bannerOn,
  eventually,
  refreshed,
  server,
  withServer,
} from './support/suite';

withServer();

const day = 24 * 3_600_000;
const noted = note => request => request.body?.note === note;

async function queueOffline(phone, ...notes) {
  phone.goOffline();
  for (const note of notes) await writeOff(phone, note);
  await phone.send();
}

async function reconnect(phone) {
  phone.online = true;
  await phone.send();
}

test('fault 1: a write whose reply is lost, resent twice at once and 30 days later, makes one document and one event', async () => {
  const { outlet, phone } = await atOutlet();
  let first;
  phone.network = async (url, init) => {
    first = { url, init };
    phone.online = false;
    await fetch(url, init);
    throw new TypeError('The connection was lost');
  };
  const { id, lines } = writeOffOf(await productOn(phone, pizza), '');
  await requestReturn(phone.account, {
    id,
    kind: 'to_dc',
    note: '',
    lines: lines.map(line => ({ ...line, reason: 'excess' })),
  });
  await phone.send();
  expect(await phone.outbox()).toMatchObject([{ mayHaveArrived: true }]);

  const twins = await Promise.all(
    [1, 2].map(() => fetch(first.url, first.init)),
  );
  expect(twins.map(({ status }) => status)).toEqual([200, 200]);

  server.clock.advance(30 * day + 60_000);
  phone.network = fetch;
  await reconnect(phone);
  expect(phone.state.session).toMatchObject({ profile: null, expired: true });
  await phone.signIn(outlet.ana);

  expect(await phone.outbox()).toEqual([]);
  const { items } = await server.as(outlet.ben).call(api.returns);
  expect(items).toHaveLength(1);
  const { events } = await server
    .as(outlet.ben)
    .call(api.return, { params: { id: items[0].id } });
  expect(events).toMatchObject([{ status: 'requested' }]);
});

test('fault 3: Save tapped twice makes one document, whether or not the first tap has been sent', async () => {
  const { outlet, phone } = await atOutlet();
  const made = writeOffOf(await productOn(phone, pizza), 'twice');
  const photo = await photoOf('red');
  const tap = () => saveWriteOff(phone.account, made, photo);

  phone.goOffline();
  await Promise.all([tap(), tap()]);
  expect(await phone.outbox()).toHaveLength(1);
  await phone.goOnline();
  await tap();
  await phone.send();

  expect(await phone.outbox()).toEqual([]);
  expect(await outlet.notes()).toEqual(['twice']);
  expect(await phone.read(writeOffList)).toHaveLength(1);
});

test('fault 4: of A, B and C, a refused B fails with its reason and holds back neither', async () => {
  const { outlet, phone } = await atOutlet();
  await queueOffline(phone, 'A', 'B', 'C');
  const refusal = server.faults.inject(
    { status: 422, detail: 'Stocktaking is under way.' },
    { when: noted('B'), times: Infinity },
  );
  await phone.goOnline();
  await phone.restart();
  await phone.send();

  expect(await outlet.notes()).toEqual(['A', 'C']);
  expect(refusal.hits).toBe(1);
  expect(await bannerOn(phone)).toBe('1 item could not be sent');
  expect(await phone.read(writeOffList)).toMatchObject([
    { note: 'B', unsent: 'failed' },
    { note: 'C' },
    { note: 'A' },
  ]);
  const [failed] = await phone.outbox();
  expect(failed.problem.detail).toBe('Stocktaking is under way.');

  refusal.clear();
  await phone.account.outbox.retry(failed);
  expect(await outlet.notes()).toEqual(['A', 'C', 'B']);
  expect(await bannerOn(phone)).toBeUndefined();
});

test.each([200, 302, 401, 403])(
  'fault 5: a Wi-Fi login page that answers %i leaves the item queued and the user signed in',
  async status => {
    const { outlet, phone } = await atOutlet();
    const page = server.faults.inject(
      { loginPage: status },
      { times: Infinity },
    );
    await writeOff(phone, 'behind the page');
    await phone.send();

    expect(await phone.outbox()).toMatchObject([{ problem: null }]);
    expect(phone.state.session.profile.email).toBe(outlet.ana);
    expect(await bannerOn(phone)).toBe('Offline – 1 item waiting');

    page.clear();
    await phone.send();
    expect(await outlet.notes()).toEqual(['behind the page']);
  },
);

test('fault 6: a silent socket on a phone that looks online raises the banner, and the queue drains unaided', async () => {
  const device = {};
  const { outlet, phone } = await atOutlet(device);
  // Only from here on: signing in on a busy machine can take longer.
  device.timeoutMs = 1_500;
  await phone.restart();
  const silence = server.faults.inject('timeout', { times: Infinity });
  await writeOff(phone, 'A');
  await writeOff(phone, 'B');
  await eventually(async () =>
    expect(await bannerOn(phone)).toBe('Offline – 2 items waiting'),
  );

  silence.clear();
  await eventually(async () => expect(await phone.outbox()).toEqual([]));
  expect(await outlet.notes()).toEqual(['A', 'B']);
});

test('fault 6: the queue drains unaided when the first try after reconnecting fails', async () => {
  const { outlet, phone } = await atOutlet();
  await queueOffline(phone, 'A');
  const firstTry = server.faults.inject('drop-request');
  phone.online = true;
  phone.phone.connectionChanged(true);

  await eventually(async () => expect(await bannerOn(phone)).toBeUndefined());
  expect(firstTry.hits).toBe(1);
  expect(await outlet.notes()).toEqual(['A']);
});

test('fault 8: an upload that succeeds and a write-off whose reply is lost make one photo and one write-off', async () => {
  const { outlet, phone } = await atOutlet();
  const lost = server.faults.inject('drop-reply', { on: api.createWriteOff });
  await writeOff(phone, 'with photo', await photoOf('green'));
  await lost.reached;
  await phone.restart();
  await phone.send();

  expect(await phone.outbox()).toEqual([]);
  const uploads = await outlet.uploads();
  expect(uploads).toHaveLength(1);
  expect(await outlet.writeOffs()).toMatchObject([
    { photoPath: uploads[0].path },
  ]);
  expect(phone.requests.filter(line => line.includes('/media'))).toEqual([
    'POST /media 200',
  ]);
});

test('fault 9: a photo refused as too large can be replaced', async () => {
  const { outlet, phone } = await atOutlet();
  await writeOff(phone, 'huge', new Uint8Array(5 * 2 ** 20 + 1));
  await phone.send();
  const [failed] = await phone.outbox();
  expect(failed.problem).toMatchObject({ status: 413, code: 'too_large' });
  expect(isPhotoRefused(failed)).toBe(true);
  expect(await outlet.writeOffs()).toEqual([]);

  await phone.account.outbox.replacePhoto(failed, await photoOf('blue'));
  expect(await outlet.writeOffs()).toMatchObject([
    { note: 'huge', photoPath: expect.stringMatching(/^\/media\//) },
  ]);
});

test('fault 9: a write-off whose photo has gone missing on the server can go without it', async () => {
  const { outlet, phone } = await atOutlet();
  const held = server.faults.inject('hold-request', { on: api.createWriteOff });
  await writeOff(phone, 'missing', await photoOf('white'));
  await held.reached;
  await server.sql('delete from uploads where location_id = $1', [outlet.id]);
  held.clear();
  await phone.send();
  const [failed] = await phone.outbox();
  expect(failed.problem.code).toBe('photo_missing');
  expect(isPhotoRefused(failed)).toBe(true);

  await phone.account.outbox.replacePhoto(failed, null);
  expect(await outlet.writeOffs()).toMatchObject([
    { note: 'missing', photoPath: null },
  ]);
});

test.each([
  ['drop-reply', ['unsure']],
  ['drop-request', []],
])(
  'fault 20: deleting an item after a %s says that it may have arrived, and the list shows whether it did',
  async (fault, arrived) => {
    const { phone } = await atOutlet();
    server.faults.inject(fault, { on: api.createWriteOff, times: Infinity });
    await writeOff(phone, 'unsure');
    await phone.send();
    phone.goOffline();
    const [{ items }] = await phone.read(waitingEntries);
    expect(items).toMatchObject([{ mayHaveArrived: true }]);
    expect(await phone.account.outbox.delete(items)).toBe(true);

    await phone.goOnline();
    const list = await refreshed(phone, writeOffList);
    expect(list.map(({ note }) => note)).toEqual(arrived);
  },
);

test('an item saved with no signal is never attempted, so deleting it is certain', async () => {
  const { outlet, phone } = await atOutlet();
  await queueOffline(phone, 'mistake');
  expect(await phone.account.outbox.delete(await phone.outbox())).toBe(false);
  await phone.goOnline();
  expect(await outlet.notes()).toEqual([]);
});

test('a cold start with no signal attempts nothing either', async () => {
  const { phone } = await atOutlet();
  await queueOffline(phone, 'mistake');
  await phone.restart();
  await phone.send();
  expect(await phone.outbox()).toMatchObject([{ mayHaveArrived: false }]);
});

test('an item deleted while its photo uploads is never posted, nor logged as sent', async () => {
  const { outlet, phone } = await atOutlet();
  const held = server.faults.inject('hold-reply', { on: api.uploadPhoto });
  await writeOff(phone, 'mistake', await photoOf('red'));
  await held.reached;
  expect(await phone.account.outbox.delete(await phone.outbox())).toBe(false);
  held.clear();
  await phone.send();
  expect(await outlet.notes()).toEqual([]);
  expect(await phone.read(syncLog)).toMatchObject([
    { message: 'Deleted write-off #1' },
  ]);
});

// Expo's fetch on Android resolves with the part of a body that came before the signal went.
test('a reply that is cut short is lost signal, so nothing passes its item', async () => {
  const { outlet, phone } = await atOutlet();
  await queueOffline(phone, 'A', 'B');
  phone.network = async (url, init) => {
    const whole = await fetch(url, init);
    if (!url.endsWith('/write-offs')) return whole;
    return new Response((await whole.text()).slice(0, 40), whole);
  };
  for (let pass = 0; pass < 6; pass++) await reconnect(phone);
  expect(await outlet.notes()).toEqual(['A']);
  expect(phone.state.sync).toMatchObject({ behind: true });
});

test('a file that is cut short is not taken for whole', async () => {
  const { outlet, phone } = await atOutlet();
  await writeOff(phone, 'with photo', await photoOf('red'));
  await phone.send();
  const [{ photoPath }] = await outlet.writeOffs();
  const download = () =>
    phone.account.client.call(api.photo, {
      params: { name: photoPath.replace('/media/', '') },
    });
  const photo = await download();
  phone.network = async (url, init) =>
    new Response(photo.slice(0, 40), await fetch(url, init));
  await expect(download()).rejects.toMatchObject({ silence: 'unreachable' });
});

test('other documents pass an item after its fifth 5xx, and it is never dropped', async () => {
  const { outlet, phone } = await atOutlet();
  await queueOffline(phone, 'poison', 'behind');
  const errors = server.faults.inject(
    { status: 500 },
    { when: noted('poison'), times: Infinity },
  );
  let errorsWhenPassed;
  phone.network = (url, init) => {
    if (init.body?.includes('behind')) errorsWhenPassed = errors.hits;
    return fetch(url, init);
  };
  while (errors.hits < 7) await reconnect(phone);
  expect(errorsWhenPassed).toBe(5);
  expect(await outlet.notes()).toEqual(['behind']);
  expect(await phone.outbox()).toMatchObject([{ problem: null }]);

  errors.clear();
  await phone.send();
  expect(await outlet.notes()).toEqual(['behind', 'poison']);
});

test('a photo that a proxy turns away stays queued, comes to let other documents pass, and can be left out', async () => {
  const { outlet, phone } = await atOutlet();
  phone.network = async (url, init) =>
    url.includes('/media')
      ? new Response('<h1>Request Entity Too Large</h1>', { status: 413 })
      : fetch(url, init);
  await writeOff(phone, 'with photo', await photoOf('red'));
  await writeOff(phone, 'behind');
  for (let pass = 0; pass < 5; pass++) await phone.send();
  expect(await outlet.notes()).toEqual(['behind']);
  const [stuck] = await phone.outbox();
  expect(stuck).toMatchObject({ problem: null, stuck: true });
  expect(isPhotoRefused(stuck)).toBe(true);

  await phone.account.outbox.replacePhoto(stuck, null);
  expect(await outlet.notes()).toEqual(['behind', 'with photo']);
});

test('a photo replaced while it uploads gives way to the new one', async () => {
  const { outlet, phone } = await atOutlet();
  const errors = server.faults.inject(
    { status: 500 },
    { on: api.uploadPhoto, times: Infinity },
  );
  await writeOff(phone, 'replaced', await photoOf('red'));
  for (let pass = 0; pass < 5; pass++) await phone.send();
  const held = server.faults.inject('hold-reply', { on: api.uploadPhoto });
  errors.clear();
  void phone.send();
  await held.reached;
  const [first] = await outlet.uploads();
  const [stuck] = await phone.outbox();
  const blue = await photoOf('blue');
  const replacing = phone.account.outbox.replacePhoto(stuck, blue);
  expect(await phone.outbox()).toMatchObject([{ stuck: false }]);
  held.clear();
  await replacing;

  const [{ photoPath }] = await outlet.writeOffs();
  expect(photoPath).toMatch(/^\/media\//);
  expect(photoPath).not.toBe(first.path);
});

test('nothing is sent while a Retry-After runs', async () => {
  const { outlet, phone } = await atOutlet();
  server.faults.inject({ status: 429, retryAfterSeconds: 600 });
  await writeOff(phone, 'A');
  await phone.send();
  await writeOff(phone, 'B');
  await phone.send();
  expect(await outlet.notes()).toEqual([]);
  expect(await bannerOn(phone)).toBe('2 items waiting – trying again soon');
});

test('the queue drains unaided once a Retry-After is over', async () => {
  const { outlet, phone } = await atOutlet();
  server.faults.inject({ status: 503, retryAfterSeconds: 1 });
  await writeOff(phone, 'A');
  await eventually(async () => expect(await outlet.notes()).toEqual(['A']));
});

test('the banner stays away from an ordinary save, and follows a backlog to its end', async () => {
  const { phone } = await atOutlet();
  let held = server.faults.inject('hold-reply', { on: api.createWriteOff });
  await writeOff(phone, 'ordinary');
  await held.reached;
  expect(await bannerOn(phone)).toBeUndefined();
  held.clear();
  await phone.send();

  await queueOffline(phone, 'A', 'B');
  held = server.faults.inject('hold-reply', { on: api.createWriteOff });
  const draining = reconnect(phone);
  await held.reached;
  expect(await bannerOn(phone)).toBe('Sending 2 items');
  held.clear();
  await draining;
  expect(await bannerOn(phone)).toBeUndefined();
});

test('a poll that left before a write does not take it off the list', async () => {
  const { outlet, phone } = await atOutlet();
  await server.as(outlet.ben).call(api.createWriteOff, {
    body: writeOffOf(await productOn(phone, pizza), 'older'),
  });
  const late = server.faults.inject('hold-reply', { on: api.writeOffs });
  const poll = refreshed(phone, writeOffList);
  await late.reached;
  await writeOff(phone, 'newer');
  await phone.send();
  late.clear();
  expect(await poll).toMatchObject([{ note: 'newer' }, { note: 'older' }]);
});
