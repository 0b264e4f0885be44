import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { api, offsetAt, weekdays } from '@outlet-link/domain';

import cases from '../../../fixtures/cutoff.json';
import {
  comingWindows,
  type CutoffRule,
  offsetsOf,
  windowAt,
} from '../src/features/schedule/windows';
import { startTestServer, type TestServer } from '../src/testing';
import { day, hour, minute } from '../src/time';
import { morning, pizza, placeOrder, setLine } from './ordering';

describe('on the server', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ now: morning });
  });
  afterAll(() => server.close());

  test('an outlet gets 21 days of windows for each line, and a 304 while they stand', async () => {
    const hill = server.as('hill@example.com');
    const { body, headers } = await hill.send(api.schedule);
    expect(body.serverTime).toBe('2027-01-06T09:00:00.000Z');
    expect(body.lines.map(line => `${line.dcLine} ${line.dcName}`)).toEqual([
      'grocery North DC',
      'non_food North DC',
      'eggs North DC',
      'frozen Cold Store DC',
      'fruit_veg North DC',
      'van_sales North DC',
    ]);
    expect(body.lines[3].windows).toHaveLength(21);
    expect(body.offsets).toContainEqual({
      from: '2027-03-28T01:00:00.000Z',
      minutes: 120,
    });

    const poll = { headers: { 'if-none-match': headers.get('etag') } };
    server.clock.advance(minute);
    const unchanged = await hill.send(api.schedule, poll);
    expect(unchanged.status).toBe(304);
    expect(unchanged.headers.get('server-time')).toMatch('T09:01:00');
    server.clock.advance(3 * hour);
    expect((await hill.send(api.schedule, poll)).status).toBe(200);
  });

  test('Van Sales closes at 23:59 for the next morning unless scheduled otherwise', async () => {
    await server.addAccount('cold@example.com', 'dc_manager', 'DC-C');
    const { lines } = await server.as('cold@example.com').call(api.schedule);
    expect(lines.map(line => line.dcLine)).toEqual(['frozen', 'van_sales']);
    expect(lines[1].windows[0]).toEqual({
      cutoffAt: '2027-01-06T23:59:00.000Z',
      deliveryDate: '2027-01-07',
      deliverySlot: 'AM',
    });
  });

  test.each(cases)('dates an order: $why', async example => {
    await server.sql(
      `update locations set time_zone = $1 where code = 'DC-N'`,
      [example.timeZone],
    );
    await server.sql(
      'update dc_lines set cutoff_time = $1, lead_days = $2, delivery_days = $3, closed_dates = $4',
      [
        example.cutoffTime,
        example.leadDays,
        example.deliveryDays ?? [],
        example.closedDates ?? [],
      ],
    );
    server.clock.set(example.submittedAt);
    const order = await placeOrder(server.as('riverside@example.com'), [
      await setLine(server, pizza, 1),
    ]);
    expect(order).toMatchObject({
      deliveryDate: example.deliveryDate,
      cutoffAt: new Date(example.cutoffAt).toISOString(),
    });
  });
});

describe('windows in any zone', () => {
  const zones = [
    'Europe/Berlin',
    'America/New_York',
    'America/Santiago',
    'America/Havana',
    'America/St_Johns',
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ];
  const formats = Object.fromEntries(
    zones.map(timeZone => [
      timeZone,
      new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'medium',
      }),
    ]),
  );
  const onTheClock = (timeZone, at) => formats[timeZone].format(at).split(' ');
  const addDays = (date, days) =>
    new Date(Date.parse(date) + days * day).toISOString().slice(0, 10);

  /** The specification's formula, read off a wall clock with no help from the code under test. */
  function byTheFormula(rule: CutoffRule, at: number) {
    const [today, time] = onTheClock(rule.timeZone, at);
    let date = addDays(today, rule.leadDays + (time < rule.cutoffTime ? 0 : 1));
    const isOpen = () =>
      !rule.closedDates.includes(date) &&
      (rule.deliveryDays.length === 0 ||
        rule.deliveryDays.includes(
          weekdays.at(new Date(date).getUTCDay() - 1),
        ));
    while (!isOpen()) date = addDays(date, 1);
    return date;
  }

  /** When clocks go back, an hour repeats; a cut-off that has passed stays passed. */
  const expectedDate = (rule, at) =>
    [0, 1, 2, 3, 4, 5, 6]
      .map(back => at - (at % (10 * minute)) - back * 10 * minute - 1)
      .concat(at)
      .map(moment => byTheFormula(rule, moment))
      .sort()
      .at(-1);

  const situations = fc
    .record({
      timeZone: fc.constantFrom(...zones),
      change: fc.nat(20),
      fromChange: fc.oneof(
        fc.integer({ min: -2 * hour, max: 2 * hour }),
        fc.integer({ min: -3 * day, max: 3 * day }),
      ),
      cutoffTime: fc.constantFrom(
        ...['00:00', '00:30', '01:30', '02:00', '02:30', '14:00', '23:30'].map(
          time => `${time}:00`,
        ),
      ),
      leadDays: fc.nat(4),
      deliveryDays: fc.subarray([...weekdays]),
      closedInDays: fc.array(fc.nat(30), { maxLength: 8 }),
    })
    .map(({ change, fromChange, closedInDays, ...rest }) => {
      const changes = offsetsOf(rest.timeZone, new Date(morning));
      const at = Date.parse(changes[change % changes.length].from) + fromChange;
      const today = new Date(at).toISOString().slice(0, 10);
      const closedDates = closedInDays.map(days => addDays(today, days));
      return { at, rule: { ...rest, closedDates, deliverySlot: 'AM' } };
    });
  const always = check =>
    fc.assert(fc.property(situations, check), { seed: 1406, numRuns: 500 });

  test('the date follows the formula, and its cut-off is the last moment that gives it', () =>
    always(({ rule, at }) => {
      const { deliveryDate, cutoffAt } = windowAt(rule, new Date(at));
      const cutoff = Date.parse(cutoffAt);
      expect(deliveryDate).toBe(expectedDate(rule, at));
      expect(cutoff).toBeGreaterThan(at);
      expect(expectedDate(rule, cutoff - 1)).toBe(deliveryDate);
      expect(expectedDate(rule, cutoff) > deliveryDate).toBe(true);
    }));

  test('a phone that keeps the list picks the same window as the server will', () =>
    always(({ rule, at }) => {
      const windows = comingWindows(rule, new Date(at));
      expect(windows[0]).toEqual(windowAt(rule, new Date(at)));
      windows.slice(1).forEach((next, index) => {
        const passed = Date.parse(windows[index].cutoffAt);
        expect(next.deliveryDate).toBe(expectedDate(rule, passed));
      });
    }));

  test('the offsets sent to phones give the time on the wall', () =>
    always(({ rule: { timeZone }, at }) => {
      const minutes = offsetAt(offsetsOf(timeZone, new Date(at)), at);
      expect(new Date(at + minutes * minute).toISOString().slice(0, 19)).toBe(
        onTheClock(timeZone, at).join('T'),
      );
    }));
});
