import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import {
  collectReturn,
  outletReturns,
  requestReturn,
} from '@/data/returnWrites';
import { writeOffList } from '@/data/writeOffs';

import { pizza, productOn, writeOff, writeOffOf } from './support/outlet';
import {
  atOutlet,
  quietPhone,
  refreshed,
  server,
  withServer,
} from './support/suite';

withServer();

const hour = 3_600_000;
const hoursAgo = time =>
  Math.round((server.clock.now().getTime() - Date.parse(time)) / hour);

async function hoursOffline(phone, hours, work) {
  phone.goOffline();
  await work();
  server.clock.advance(hours * hour);
  await phone.goOnline();
  expect(await phone.outbox()).toEqual([]);
}

test('a write-off made offline shows when it was saved, on a phone that is a day fast', async () => {
  const { phone } = await atOutlet({ now: () => Date.now() + 24 * hour });
  await hoursOffline(phone, 5, () => writeOff(phone, 'in the cellar'));
  const [{ at, createdAt }] = await refreshed(phone, writeOffList);
  expect([at, createdAt].map(hoursAgo)).toEqual([5, 0]);
});

test('a write-off saved after the clock fell back to 1970 still goes', async () => {
  const { phone } = await atOutlet();
  await hoursOffline(phone, 5, () => {
    phone.clockErrorMs = -Date.now();
    return writeOff(phone, 'flat battery');
  });
  const [{ at }] = await refreshed(phone, writeOffList);
  expect(hoursAgo(at)).toBe(0);
});

test('a return and its collection, both made offline, keep their times', async () => {
  const { phone } = await atOutlet();
  const {
    id,
    lines: [line],
  } = writeOffOf(await productOn(phone, pizza), '');
  const lines = [{ ...line, reason: 'excess' as const }];
  await hoursOffline(phone, 5, () =>
    requestReturn(phone.account, { id, kind: 'to_dc', note: '', lines }),
  );
  const [made] = await refreshed(phone, outletReturns);
  expect([made.at, made.createdAt].map(hoursAgo)).toEqual([5, 0]);

  const manager = () => server.as('manager@example.com');
  const params = { id };
  await manager().call(api.moveReturn, {
    params,
    body: { status: 'approved' },
  });
  server.clock.advance(hour);
  const driver = await quietPhone('driver@example.com');
  await hoursOffline(driver, 2, () => collectReturn(driver.account, made));
  const { events } = await manager().call(api.return, { params });
  expect(events.map(({ at }) => hoursAgo(at))).toEqual([8, 3, 2]);
});
