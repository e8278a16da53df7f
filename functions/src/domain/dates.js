// A `day` is a YYYY-MM-DD string and a `time` is HH:mm, both in Europe/Madrid.
// An `instant` is a Date, an ISO 8601 string or epoch milliseconds.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { TIME_ZONE } from './constants.js';

const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;
const SATURDAY = 6;
const SUNDAY = 7;

// formatInTimeZone goes through a Date in the device's zone, and is one hour off when the Madrid
// wall time does not exist there (02:30 on 14 March 2027 in New York).
const wallClockFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  hourCycle: 'h23',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

/** Returns the `{ day, time }` that a clock in Madrid shows at the instant. */
export function toMadridWallClock(instant) {
  const [month, day, year, hour, minute] = wallClockFormat.format(new Date(instant)).match(/\d+/g);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/**
 * Returns the Date at which a clock in Madrid shows the day and time. A time that daylight saving
 * skips moves forward one hour, and one that it repeats is the first of the two.
 */
export function toMadridInstant(day, time = '00:00') {
  // Only the hour from 02:00 is skipped or repeated. fromZonedTime moves a skipped time back, and
  // resolves a repeated one differently in each device zone.
  const [hour, minute] = time.split(':');
  if (hour === '02') return new Date(toMadridInstant(day, `01:${minute}`).getTime() + HOUR_MS);
  return fromZonedTime(`${day}T${time}:00`, TIME_ZONE);
}

export function getMadridDay(instant) {
  return toMadridWallClock(instant).day;
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(day) {
  return new Date(day).getUTCDay() || SUNDAY;
}

/** Returns the inclusive `{ dateFrom, dateTo }` days of a date shortcut; `any` has neither. */
export function getShortcutRange(dateShortcut, now) {
  const today = getMadridDay(now);
  const weekday = getWeekday(today);
  const sunday = addDays(today, SUNDAY - weekday);

  switch (dateShortcut) {
    case 'today':
      return { dateFrom: today, dateTo: today };
    case 'weekend':
      return { dateFrom: addDays(today, Math.max(0, SATURDAY - weekday)), dateTo: sunday };
    case 'week':
      return { dateFrom: today, dateTo: sunday };
    case 'any':
      return {};
    default:
      throw new RangeError(`dateShortcut must be one of DATE_SHORTCUTS, received ${dateShortcut}`);
  }
}
