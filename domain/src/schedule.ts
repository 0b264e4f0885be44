import { z } from 'zod';

import { orderChannel } from './chain';
import { date, id, instant } from './fields';

export const slots = ['AM', 'PM'] as const;
export const slot = z.enum(slots);
export type Slot = z.infer<typeof slot>;

export const weekdays = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;
export type Weekday = (typeof weekdays)[number];

export const deliveryWindow = z.object({
  /** The last cut-off that still gives this date. The instant itself is late. */
  cutoffAt: instant,
  deliveryDate: date,
  deliverySlot: slot,
});
export type DeliveryWindow = z.infer<typeof deliveryWindow>;

/** A zone's UTC offsets, oldest first, from a year back to a year ahead. Phones do no zone arithmetic. */
export const offsets = z.array(z.object({ from: instant, minutes: z.int() }));
export type Offsets = z.infer<typeof offsets>;

export const lineSchedule = z.object({
  dcLine: orderChannel,
  dcId: id,
  dcName: z.string(),
  dcOffsets: offsets,
  /** Those that close in the next 21 days (at least one), soonest first. */
  windows: z.array(deliveryWindow),
});

export const schedule = z.object({
  /** Left out of the ETag, so that an unchanged schedule answers 304. */
  serverTime: instant,
  /** Of the place where the caller works. */
  offsets,
  /** The lines supplied to an outlet, or those that a driver's or manager's DC runs. */
  lines: z.array(lineSchedule),
});
export type Schedule = z.infer<typeof schedule>;

export function isBeforeCutoff(cutoffAt: string, now: number): boolean {
  return now < Date.parse(cutoffAt);
}

export function firstOpenWindow(
  windows: readonly DeliveryWindow[],
  now: number,
): DeliveryWindow | undefined {
  return windows.find(window => isBeforeCutoff(window.cutoffAt, now));
}

export function offsetAt(zone: Offsets, at: number): number {
  const begun = zone.filter(offset => Date.parse(offset.from) <= at);
  return (begun.at(-1) ?? zone[0])?.minutes ?? 0;
}

/** The receiving session that a local hour (0–23) falls in. */
export function sessionAt(hour: number): Slot {
  return hour < 12 ? 'AM' : 'PM';
}
