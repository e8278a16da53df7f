// A `schedule` is `{ startAt, endAt }`, each an ISO 8601 instant or null.
import {
  addDays,
  DAY_MS,
  getMadridDay,
  toMadridInstant,
  toMadridWallClock,
} from '@cercavila/functions/domain';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_MS = 2 * 60 * 60 * 1000;
const WEEK_MS = 7 * DAY_MS;

// Arithmetic on Madrid's wall clock keeps the hours of a schedule across a daylight-saving change.
function toWallClockMs(instant) {
  const { day, time } = toMadridWallClock(instant);
  return Date.parse(`${day}T${time}:00Z`);
}

function fromWallClockMs(wallClockMs) {
  const [day, time] = new Date(wallClockMs).toISOString().split('T');
  return toMadridInstant(day, time.slice(0, 5)).toISOString();
}

function getDurationMs({ startAt, endAt }) {
  const hasDuration = startAt && endAt && startAt <= endAt;
  return hasDuration ? toWallClockMs(endAt) - toWallClockMs(startAt) : DEFAULT_DURATION_MS;
}

/** Returns the end that gives an activity at startAt the duration of `schedule`, or two hours. */
export function proposeEnd(startAt, schedule = {}) {
  return fromWallClockMs(toWallClockMs(startAt) + getDurationMs(schedule));
}

/** Returns the schedule moved to startAt. A first start proposes an end; a removed end stays null. */
export function moveSchedule(schedule, startAt) {
  const isOpenEnded = schedule.startAt && !schedule.endAt;
  return { startAt, endAt: isOpenEnded ? null : proposeEnd(startAt, schedule) };
}

/**
 * Returns `instant` with the day (mode `date`) or the time of pickedDate. A picker can return
 * either occurrence of October's repeated hour; the result is the first, as in proposeEnd.
 */
export function applyPickedDate(instant, mode, pickedDate) {
  const { day } = toMadridWallClock(mode === 'date' ? pickedDate : instant);
  const { time } = toMadridWallClock(mode === 'time' ? pickedDate : instant);
  return toMadridInstant(day, time).toISOString();
}

/** Returns the next 18:00, at which the picker of an empty start opens. */
export function proposeStart(now) {
  const today = getMadridDay(now);
  const day = toMadridInstant(today, DEFAULT_START_TIME) > now ? today : addDays(today, 1);
  return toMadridInstant(day, DEFAULT_START_TIME).toISOString();
}

/** Returns the first instant after both startAt and now that has the weekday and time of startAt. */
export function getNextWeeklyStart(startAt, now) {
  const startMs = toWallClockMs(startAt);
  const elapsedWeekCount = Math.max(0, Math.floor((toWallClockMs(now) - startMs) / WEEK_MS));
  return fromWallClockMs(startMs + (elapsedWeekCount + 1) * WEEK_MS);
}
