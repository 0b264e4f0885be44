import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { syncLog, waitingEntries } from '@/data/waitingItems';
import {
  halfFilledWriteOff,
  keepHalfFilled,
  writeOffList,
} from '@/data/writeOffs';

import { openOutlet, photoOf, writeOff } from './support/outlet';
import { atOutlet, bannerOn, server, withServer } from './support/suite';

withServer();

test.each([
  ['request', api.createWriteOff],
  ['refresh', api.refresh],
])(
  'fault 10: with a %s still hanging at sign-out, the next user sees and sends none of the queue',
  async (what, endpoint) => {
    const { outlet, phone } = await atOutlet();
    if (what === 'refresh') server.clock.advance(3_600_000);
    const hanging = server.faults.inject('hold-reply', { on: endpoint });
    const first = await writeOff(phone, 'first');
    await hanging.reached;
    await writeOff(phone, 'second');
    await keepHalfFilled(phone.account, first, await photoOf('red'));
    const anasSender = phone.account.outbox.sender;
    const arrived = await outlet.notes();

    await phone.phone.signOut();
    await phone.signIn(outlet.ben);
    const bensTokens = phone.keystore;
    hanging.clear();
    await anasSender.drain();
    await phone.send();

    expect(phone.keystore).toBe(bensTokens);
    expect(phone.state.session.profile.email).toBe(outlet.ben);
    expect(await bannerOn(phone)).toBeUndefined();
    expect(await phone.read(waitingEntries)).toEqual([]);
    expect(await phone.read(syncLog)).toEqual([]);
    expect(await phone.read(writeOffList)).toBeUndefined();
    expect(await phone.read(halfFilledWriteOff)).toEqual({
      fields: null,
      photo: null,
    });
    expect(await outlet.notes()).toEqual(arrived);

    await phone.phone.signOut();
    await phone.signIn(outlet.ana);
    const createdBy = await server.idOf(outlet.ana);
    expect(await outlet.writeOffs()).toMatchObject([
      { note: 'first', createdBy },
      { note: 'second', createdBy },
    ]);
  },
);

const moveTo = (email, { id }) =>
  server.sql('update profiles set location_id = $1 where email = $2', [
    id,
    email,
  ]);

test('fault 11: what an author saved before moving to another outlet is refused, never booked there', async () => {
  const { outlet, phone } = await atOutlet();
  const next = await openOutlet(server);
  phone.goOffline();
  await writeOff(phone, 'plain');
  await writeOff(phone, 'with photo', await photoOf('red'));
  await moveTo(outlet.ana, next);
  phone.phone.setInFront(true);
  await phone.goOnline();
  await phone.sync();

  expect(phone.account.profile.location.id).toBe(next.id);
  const failed = await phone.outbox();
  expect(failed.map(item => item.problem.code)).toEqual([
    'wrong_location',
    'wrong_location',
  ]);
  await phone.account.outbox.retry(failed[0]);
  expect(await bannerOn(phone)).toBe('2 items could not be sent');
  expect(await phone.read(writeOffList)).toEqual([]);
  expect([...(await next.writeOffs()), ...(await next.uploads())]).toEqual([]);

  await moveTo(outlet.ana, outlet);
  await phone.sync();
  for (const item of failed) await phone.account.outbox.retry(item);
  expect(await outlet.notes()).toEqual(['plain', 'with photo']);
});

test('an item refused for its author’s new role is still known to have been sent before', async () => {
  const { outlet, phone } = await atOutlet();
  const lost = server.faults.inject('drop-reply', {
    on: api.createWriteOff,
    times: Infinity,
  });
  await writeOff(phone, 'arrived');
  await phone.send();
  await server.sql(
    `update profiles set role = 'driver', dc_id = $1 where email = $2`,
    [await server.idOf('DC-N'), outlet.ana],
  );
  lost.clear();
  await phone.send();
  expect(await phone.outbox()).toMatchObject([
    { problem: { code: 'forbidden' }, mayHaveArrived: true },
  ]);
});
