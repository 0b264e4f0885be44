import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

import {
  offsetAt,
  type Offsets,
  sessionAt,
  type Slot,
} from '@outlet-link/domain';

dayjs.extend(utc);

const minuteMs = 60_000;
const isoDate = 'YYYY-MM-DD';

/** "18 min", "2 h 18 min", "20 h", "3 days". Rounded down, so that a countdown never promises too much. */
export function durationText(ms: number, t: TFunction): string {
  const minutes = Math.floor(ms / minuteMs);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('time.underAMinute');
  if (hours < 1) return t('time.minutes', { minutes });
  if (hours >= 48) return t('time.days', { count: Math.floor(hours / 24) });
  if (hours >= 10 || minutes % 60 === 0) return t('time.hours', { hours });
  return t('time.hoursAndMinutes', { hours, minutes: minutes % 60 });
}

type Instant = string | number;

/** Dates and times as they are at the user's workplace, whatever zone the phone is set to. */
export class TimeText {
  constructor(
    private readonly offsets: Offsets,
    readonly now: number,
    private readonly t: TFunction,
  ) {}

  /** As YYYY-MM-DD. */
  date(daysFromToday = 0): string {
    return this.wallClock(this.now).add(daysFromToday, 'day').format(isoDate);
  }

  get session(): Slot {
    return sessionAt(this.wallClock(this.now).hour());
  }

  /** "14:00" */
  time(at: Instant): string {
    return this.wallClock(at).format(this.t('time.format.time'));
  }

  /** "Thursday 7 January", "Thu 7 Jan" or "Thursday", of a YYYY-MM-DD date. */
  day(date: string, length: 'long' | 'short' | 'weekday' = 'long'): string {
    const day = dayjs.utc(date);
    const text = day.format(this.t(`time.format.${length}`));
    const far = Math.abs(day.diff(this.now, 'month')) >= 6;
    return far && length !== 'weekday' ? `${text} ${day.year()}` : text;
  }

  /** "Thursday 7 January, AM" */
  window(date: string, slot: Slot, length: 'long' | 'short' = 'long'): string {
    return this.t('time.window', { day: this.day(date, length), slot });
  }

  /** "Today 06:20", "Thu 7 Jan 06:20" */
  moment(at: Instant): string {
    const near = this.nearDay(at);
    const day = near ? this.t(`common.${near}`) : this.shortDay(at);
    return this.t('time.moment', { day, time: this.time(at) });
  }

  /** "06:20" if that was today, else as `moment`. */
  recent(at: Instant): string {
    return this.nearDay(at) === 'today' ? this.time(at) : this.moment(at);
  }

  /** For the middle of a sentence: "14:00 tomorrow", "14:00 on Fri 8 Jan" */
  deadline(at: Instant): string {
    const near = this.nearDay(at) ?? 'other';
    return this.t(`time.deadline.${near}`, {
      time: this.time(at),
      day: this.shortDay(at),
    });
  }

  /** "2 h 18 min" */
  until(at: string): string {
    return durationText(Date.parse(at) - this.now, this.t);
  }

  private shortDay(at: Instant): string {
    return this.day(this.wallClock(at).format(isoDate), 'short');
  }

  private nearDay(at: Instant): 'yesterday' | 'today' | 'tomorrow' | undefined {
    const date = this.wallClock(at).format(isoDate);
    const names = ['yesterday', 'today', 'tomorrow'] as const;
    return names.find((_, index) => date === this.date(index - 1));
  }

  /** A UTC value that reads as local time: dayjs's own zone support is wrong around clock changes. */
  private wallClock(at: Instant): Dayjs {
    const ms = new Date(at).getTime();
    return dayjs.utc(ms + offsetAt(this.offsets, ms) * minuteMs);
  }
}
