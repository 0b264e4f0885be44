import { expect, test } from 'vitest';

import {
  canCancel,
  firstOpenWindow,
  offsetAt,
  orderMoves,
  sessionAt,
} from '../src';

test.each([
  ['draft', 'submitted', ['submitted']],
  ['submitted', 'dispatched', ['accepted', 'picking', 'dispatched']],
  ['picking', 'picking', []],
  ['submitted', 'cancelled', ['cancelled']],
  ['draft', 'cancelled', ['cancelled']],
  ['draft', 'accepted', null],
  ['accepted', 'cancelled', null],
  ['picking', 'accepted', null],
  ['cancelled', 'accepted', null],
  ['submitted', 'draft', null],
])('an order from %s to %s passes %j', (from, to, passed) => {
  expect(orderMoves(from, to)).toEqual(passed);
});

const cutoffAt = '2027-01-06T06:00:00Z';
const onTheDot = Date.parse(cutoffAt);

test('only a submitted order can be cancelled, and the cut-off itself is late', () => {
  expect(canCancel({ status: 'submitted', cutoffAt }, onTheDot - 1)).toBe(true);
  expect(canCancel({ status: 'submitted', cutoffAt }, onTheDot)).toBe(false);
  expect(canCancel({ status: 'accepted', cutoffAt }, onTheDot - 1)).toBe(false);
});

test('the open window moves on at the cut-off', () => {
  const windows = [{ cutoffAt }, { cutoffAt: '2027-01-07T06:00:00Z' }];
  expect(firstOpenWindow(windows, onTheDot - 1)).toBe(windows[0]);
  expect(firstOpenWindow(windows, onTheDot)).toBe(windows[1]);
  expect(firstOpenWindow(windows, onTheDot + 86_400_000)).toBeUndefined();
});

test('the offset changes at the instant of a clock change', () => {
  const change = '2027-03-28T01:00:00Z';
  const berlin = [
    { from: '2026-10-25T01:00:00Z', minutes: 60 },
    { from: change, minutes: 120 },
  ];
  expect(offsetAt(berlin, 0)).toBe(60);
  expect(offsetAt(berlin, Date.parse(change) - 1)).toBe(60);
  expect(offsetAt(berlin, Date.parse(change))).toBe(120);
});

test('PM starts at noon', () => {
  expect([0, 11, 12, 23].map(sessionAt)).toEqual(['AM', 'AM', 'PM', 'PM']);
});
