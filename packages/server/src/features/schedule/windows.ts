import { Temporal } from 'temporal-polyfill';

import {
  type DeliveryWindow,
  firstOpenWindow,
  isBeforeCutoff,
  type Offsets,
  type Slot,
  type Weekday,
  weekdays,
} from '@outlet-link/domain';

import { memoise } from '../../memo';
import { day } from '../../time';

const horizon = 21 * day;

export interface CutoffRule {
  timeZone: string;
  cutoffTime: string;
  leadDays: number;
  deliverySlot: Slot;
  /** Empty means every day. */
  deliveryDays: Weekday[];
  closedDates: string[];
}

export const zoned = (at: number, timeZone: string): Temporal.ZonedDateTime =>
  Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(timeZone);

const isoOf = (at: Temporal.ZonedDateTime) =>
  new Date(at.epochMilliseconds).toISOString();

/** The first moment at which the DC's clock shows the cut-off time or later. */
export function cutoffOn(
  date: Temporal.PlainDate,
  rule: CutoffRule,
): Temporal.ZonedDateTime {
  const onTheClock = date.toPlainDateTime(rule.cutoffTime);
  const at = onTheClock.toZonedDateTime(rule.timeZone, {
    disambiguation: 'earlier',
  });
  const isSkipped = !at.toPlainDateTime().equals(onTheClock);
  return (isSkipped && at.getTimeZoneTransition('next')) || at;
}

function isOpenOn(date: Temporal.PlainDate, rule: CutoffRule) {
  const weekday = weekdays[date.dayOfWeek - 1];
  return (
    (rule.deliveryDays.length === 0 ||
      rule.deliveryDays.some(open => open === weekday)) &&
    !rule.closedDates.includes(date.toString())
  );
}

/**
 * Every window that a moment of one UTC day can need. An open day's last cut-off
 * falls `leadDays` before it; an order that misses it gets the next open day.
 * The whole rule is the memo's key, so an edited schedule applies at once.
 */
const windowsAround = memoise((rule: CutoffRule, dayStart: number) => {
  const windows: DeliveryWindow[] = [];
  let orderDay = zoned(dayStart, rule.timeZone).toPlainDate();
  let reached = dayStart;
  while (reached <= dayStart + day + horizon) {
    const deliveryDay = orderDay.add({ days: rule.leadDays });
    if (isOpenOn(deliveryDay, rule)) {
      const cutoff = cutoffOn(orderDay, rule);
      reached = cutoff.epochMilliseconds;
      windows.push({
        cutoffAt: isoOf(cutoff),
        deliveryDate: deliveryDay.toString(),
        deliverySlot: rule.deliverySlot,
      });
    }
    orderDay = orderDay.add({ days: 1 });
  }
  return windows;
});

const windowsOn = (rule: CutoffRule, now: number) =>
  windowsAround(rule, now - (now % day));

/** The window that an order submitted now falls into. */
export function windowAt(rule: CutoffRule, now: Date): DeliveryWindow {
  const at = now.getTime();
  // The list always ends with a window beyond the horizon.
  return firstOpenWindow(windowsOn(rule, at), at) as DeliveryWindow;
}

/** The open windows that close within 21 days, or failing that the first. */
export function comingWindows(rule: CutoffRule, now: Date): DeliveryWindow[] {
  const at = now.getTime();
  return windowsOn(rule, at)
    .filter(({ cutoffAt }) => isBeforeCutoff(cutoffAt, at))
    .filter(
      ({ cutoffAt }, index) =>
        index === 0 || Date.parse(cutoffAt) <= at + horizon,
    );
}

const offsetsAround = memoise((timeZone: string, year: number): Offsets => {
  const offsets: Offsets = [];
  let at: Temporal.ZonedDateTime | null = zoned(Date.UTC(year - 1), timeZone);
  while (at && at.epochMilliseconds < Date.UTC(year + 2)) {
    offsets.push({ from: isoOf(at), minutes: at.offsetNanoseconds / 60e9 });
    at = at.getTimeZoneTransition('next');
  }
  return offsets;
});

/** A zone's UTC offsets through last year, this year and next. */
export const offsetsOf = (timeZone: string, now: Date): Offsets =>
  offsetsAround(timeZone, now.getUTCFullYear());
