import { date, type Weekday, weekdays } from '@outlet-link/domain';

import {
  andThen,
  type CellReader,
  Fault,
  faultIn,
  keyword,
  listOf,
} from './cells';

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

/** As HH:MM, with seconds only if there are any. */
export const timeOfDay: CellReader<string> = text => {
  const [, hours, minutes, seconds = '', half] =
    /^(\d{1,2})(?:[:.h](\d\d)(?::00|(:[0-5]\d))?)? ?(?:([ap])\.?m\.?)?$/.exec(
      // A cell that shows only a time may hold a day as well.
      text
        .normalize('NFKC')
        .replace(/^\d{4}-\d\d-\d\d /, '')
        .toLowerCase(),
    ) ?? [];
  const hour = Number(hours);
  const isTime = half ? hour >= 1 && hour <= 12 : minutes && hour <= 23;
  // A spreadsheet keeps 06:00 as the number 0.25.
  if (!isTime || Number(minutes) > 59 || text.startsWith('0.')) {
    return faultIn(text, 'is not a time such as 14:00 or 2:00 PM');
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(hourOfDay)}:${minutes ?? '00'}${seconds}`;
};

const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Every way to read a date, as year, month and day. */
function readingsOf(text: string): (string | number)[][] {
  const parts = text.match(/\d+|\p{L}{3,}/gu) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];
  const month = (part: string) =>
    months.indexOf(part.slice(0, 3).toLowerCase()) + 1 || part;
  if (/^\d{4}$/.test(first)) return [[first, month(second), third]];
  return [
    [third, month(second), first],
    [third, month(first), second],
  ];
}

/** As YYYY-MM-DD. */
const calendarDate: CellReader<string> = text => {
  const withoutMidnight = text
    .normalize('NFKC')
    .replace(/[ T]00:00(:00)?$/, '');
  const [one, other] = new Set(
    readingsOf(withoutMidnight)
      .map(parts => parts.map(twoDigits).join('-'))
      .filter(reading => date.safeParse(reading).success),
  );
  if (!one) return faultIn(text, 'is not a date such as 2027-12-24');
  return other
    ? faultIn(text, `could be ${one} or ${other}. Write it as one of these`)
    : one;
};

/** The comma in "Dec 24, 2027" separates nothing. */
const betweenDates = /[|;\n]|,(?! ?\d{4} *(?:[|;,\n]|$))/;

export const dateList = andThen(listOf(calendarDate, betweenDates), days =>
  days.toSorted(),
);

const weekday = keyword(weekdays, {
  mon: ['monday'],
  tue: ['tues', 'tuesday'],
  wed: ['wednesday'],
  thu: ['thur', 'thurs', 'thursday'],
  fri: ['friday'],
  sat: ['saturday'],
  sun: ['sunday'],
});

/** A day, or a run of days such as Mon-Fri. */
const dayOrRun: CellReader<Weekday[]> = text => {
  const [from = '', to = from, ...rest] = text.split('-');
  const [first, last] = [weekday(from), weekday(to)];
  if (first instanceof Fault) return first;
  if (last instanceof Fault) return last;
  if (rest.length > 0) return faultIn(text, 'is not a run such as mon-fri');
  const week = [...weekdays, ...weekdays].slice(weekdays.indexOf(first));
  return week.slice(0, week.indexOf(last) + 1);
};

const daysAndRuns = andThen(listOf(dayOrRun), days =>
  weekdays.filter(day => days.includes(day)),
);

/** An empty list is every day. */
export const weekdayList: CellReader<Weekday[]> = text =>
  /^(daily|every ?day|all)$/i.test(text)
    ? []
    : daysAndRuns(text.replace(/ ?[-–] ?| to /gi, '-'));
