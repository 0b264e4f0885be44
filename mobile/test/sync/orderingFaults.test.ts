import { beforeEach, expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { reviewDraft, submitDraft } from '@/data/draftDecisions';
import { draftOf } from '@/data/drafts';
import { orderList } from '@/data/orders';
import { schedule } from '@/data/schedule';
import { waitingEntries } from '@/data/waitingItems';

import {
  pizza,
  productOn,
  pudding,
  setCartons,
  writeOff,
} from './support/outlet';
import {
  atOutlet,
  bannerOn,
  quietPhone,
  refreshed,
  server,
  withServer,
} from './support/suite';

withServer();

const day = 24 * 3_600_000;
const frozen = draftOf('frozen');
// Frozen closes at 14:00 in Berlin, for the next morning.
const inBerlin = time => `2027-01-06T${time}+01:00`;
const thursday = { deliveryDate: '2027-01-07', deliverySlot: 'AM' };

beforeEach(() => server.clock.set(inBerlin('13:50:00')));

const cartons = draft =>
  Object.fromEntries(draft.lines.map(({ sku, qty }) => [sku, qty]));

const set = async (phone, sku, qty) =>
  setCartons(phone, await productOn(phone, sku), qty);

const review = async phone =>
  reviewDraft(phone.account, await phone.read(frozen));

async function submit(phone) {
  const { order } = await submitDraft(
    phone.account,
    await review(phone),
    thursday,
  );
  return order;
}

test.each([day, -day])(
  'fault 13: a phone clock that jumps by %i ms keeps the order of sending, and one contact mends the countdown',
  async jump => {
    let deviceTime = Date.now();
    const { outlet, phone } = await atOutlet({ now: () => deviceTime });
    const minutesToCutoff = async () => {
      const { lines } = await phone.read(schedule);
      const now = phone.account.now();
      const { cutoffAt } = lines
        .find(({ dcLine }) => dcLine === 'frozen')
        .windows.find(window => Date.parse(window.cutoffAt) > now);
      return (Date.parse(cutoffAt) - now) / 60_000;
    };
    phone.goOffline();
    await writeOff(phone, 'A');
    deviceTime += jump + 300_000;
    await writeOff(phone, 'B');
    deviceTime -= 120_000;
    await writeOff(phone, 'C');
    expect(await minutesToCutoff()).not.toBe(10);

    await phone.goOnline();
    expect(await outlet.notes()).toEqual(['A', 'B', 'C']);
    expect(await minutesToCutoff()).toBe(10);
    phone.online = false;
    await phone.restart();
    expect(await minutesToCutoff()).toBe(10);
  },
);

test.each(['submitting again', 'a poll'])(
  'fault 14: a submit that commits at 13:59:59 and loses its reply shows, by %s at 14:01, with the first date',
  async how => {
    const { phone } = await atOutlet();
    await set(phone, pizza, 5);
    const reviewed = await review(phone);
    server.clock.set(inBerlin('13:59:59'));
    const lost = server.faults.inject('drop-reply', { on: api.submitOrder });
    void lost.reached.then(() => (phone.online = false));
    expect(await submitDraft(phone.account, reviewed, thursday)).toEqual({
      kind: 'unanswered',
    });

    phone.online = true;
    server.clock.set(inBerlin('14:01:00'));
    await phone.restart();
    if (how === 'a poll') {
      phone.phone.setInFront(true);
      await phone.sync();
    } else {
      // By now the screen offers the next window.
      const friday = { ...thursday, deliveryDate: '2027-01-08' };
      await submitDraft(phone.account, reviewed, friday);
    }
    expect(await phone.read(orderList({}))).toMatchObject([
      { id: reviewed.onServer.id, status: 'submitted', ...thursday },
    ]);
    expect((await phone.read(frozen)).lines).toEqual([]);
  },
);

async function twoPhones() {
  const { outlet, phone: ana } = await atOutlet();
  await set(ana, pizza, 1);
  await ana.send();
  return { ana, ben: await quietPhone(outlet.ben) };
}

test.each([
  ['ana', 'ben', { qty: 7, setByName: 'Ben' }, { qty: 4 }],
  ['ben', 'ana', { qty: 4, setByName: 'Ana' }, { qty: 7 }],
])(
  'fault 15: two phones edit one draft offline, and %s reconnects before %s',
  async (first, second, winner, previous) => {
    const phones = await twoPhones();
    const { ana, ben } = phones;
    ana.goOffline();
    ben.goOffline();
    await set(ana, pizza, 4);
    await set(ana, pudding, 3);
    await set(ben, pizza, 7);

    await phones[first].goOnline();
    await phones[second].goOnline();

    for (const phone of [ana, ben]) {
      expect((await refreshed(phone, frozen)).lines).toMatchObject([
        { sku: pizza, ...winner },
        { sku: pudding, qty: 3 },
      ]);
    }
    expect((await phones[first].read(frozen)).notices).toEqual([]);
    expect((await phones[second].read(frozen)).notices).toMatchObject([
      { kind: 'replaced', previous },
    ]);
  },
);

test('fault 15: edits that arrive after a colleague submitted go into the next draft, and nothing is ordered twice', async () => {
  const { ana, ben } = await twoPhones();
  ben.goOffline();
  await set(ben, pizza, 7);
  await set(ben, pudding, 3);
  const order = await submit(ana);
  await ben.goOnline();

  expect(cartons(order)).toEqual({ [pizza]: 1 });
  expect((await ben.read(frozen)).lines).toMatchObject([
    { sku: pizza, qty: 7, alreadyIn: order.number },
    { sku: pudding, qty: 3, alreadyIn: null },
  ]);
  expect((await ben.read(frozen)).notices).toMatchObject([
    { kind: 'late', orderNumber: order.number, changeCount: 2 },
  ]);
  expect(await review(ben)).toMatchObject({ kind: 'faults' });
});

test('edits made after an attempt wait as a second request, and count as the same draft', async () => {
  const { phone } = await atOutlet();
  phone.online = false;
  await set(phone, pizza, 2);
  await phone.send();
  await set(phone, pudding, 3);
  await set(phone, pizza, 5);

  expect(await phone.outbox()).toHaveLength(2);
  expect(await phone.read(waitingEntries)).toHaveLength(1);
  expect(await bannerOn(phone)).toBe('Offline – 1 item waiting');
  await phone.goOnline();
  expect(cartons(await phone.read(frozen))).toEqual({
    [pizza]: 5,
    [pudding]: 3,
  });
  expect((await phone.read(frozen)).notices).toEqual([]);
});

test('a refused edit holds back later edits of its draft, and no other document', async () => {
  const { outlet, phone } = await atOutlet();
  server.faults.inject({ status: 422 }, { on: api.editDraft });
  await set(phone, pizza, 2);
  await phone.send();
  await set(phone, pizza, 5);
  await writeOff(phone, 'passes');
  await phone.send();

  expect(await outlet.notes()).toEqual(['passes']);
  const [failed, behind] = await phone.read(waitingEntries);
  expect(behind.heldBack).toBe(true);
  await phone.account.outbox.retry(failed.whole);
  expect(cartons(await refreshed(phone, frozen))).toEqual({ [pizza]: 5 });
});

test('after the server is restored from a backup, its older draft replaces the phone’s', async () => {
  const { outlet, phone } = await atOutlet();
  for (const qty of [1, 2, 3]) {
    await set(phone, pizza, qty);
    await phone.send();
  }
  await server.sql(
    `with rewound as (update orders set version = 1 where location_id = $1 returning id)
     update order_lines set qty = 1, pieces = 12 where order_id in (select id from rewound)`,
    [outlet.id],
  );
  await server.sql('update catalogue_versions set stamp = gen_random_uuid()');
  await phone.sync();
  expect(cartons(await refreshed(phone, frozen))).toEqual({ [pizza]: 1 });
});

test('fault 17: when a carton doubles and a product is delisted meanwhile, submit names the lines and a write-off keeps its pieces', async () => {
  const { outlet, phone } = await atOutlet();
  phone.goOffline();
  await set(phone, pizza, 5);
  await set(phone, pudding, 3);
  await writeOff(phone, 'two cartons of twelve');
  await server.sql('update products set packs_per_carton = 4 where sku = $1', [
    pizza,
  ]);
  await server.sql('update products set active = false where sku = $1', [
    pudding,
  ]);
  await phone.goOnline();

  expect(await phone.outbox()).toEqual([]);
  expect(await outlet.writeOffs()).toMatchObject([{ totalPieces: 24 }]);
  expect(await review(phone)).toMatchObject({
    kind: 'faults',
    draft: {
      lines: [
        { sku: pizza, pieces: 60, fault: 'pack_changed' },
        { sku: pudding, fault: 'inactive' },
      ],
    },
  });

  await set(phone, pizza, 5);
  await set(phone, pudding, null);
  expect(await submit(phone)).toMatchObject({ totalPieces: 120 });
});
