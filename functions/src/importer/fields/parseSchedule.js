import { addYears } from 'date-fns/addYears';

import { addDays, LIMITS, toMadridInstant } from '../../domain/index.js';
import { memoise } from '../memoise.js';
import { RowError } from '../RowError.js';
import { parseDate } from './parseDate.js';
import { isOvernight, parseTime, parseTimeRange } from './parseTime.js';
import { quoteValue } from './text.js';

const MIDNIGHT = '00:00';
const END_OF_DAY = '23:59';
// A spreadsheet's day count, which starts in 1900 or 1904 depending on the workbook.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SINGLE_NUMBER_PATTERN = /^[\d:.,]+ ?h?$/i;

function parseDateCell(column, text) {
  const date = parseDate(text);
  if (date) return date;
  const fix = SERIAL_DATE_PATTERN.test(text)
    ? 'Format its column as a date and save the file again.'
    : 'Write it day first, as 14/03/2027 or 14/03/2027 18:30.';
  throw new RowError(`${column} ${quoteValue(text)} is not a valid date. ${fix}`);
}

function parseEndCell(text) {
  if (!text) return {};
  // A bare number can be a day of the month.
  const time = /^\d+$/.test(text) ? null : parseTime(text);
  return time ? { time } : parseDateCell('end', text);
}

function parseTimeCell(column, text, warn) {
  if (!text) return {};
  const timeRange = parseTimeRange(text);
  if (timeRange) return timeRange;
  const message = `${column} ${quoteValue(text)} is not one time, such as 18:30`;
  if (SINGLE_NUMBER_PATTERN.test(text)) throw new RowError(`${message}.`);
  warn(`${message}; it was added to the description instead.`);
  return { unparsedText: text };
}

// A spreadsheet column formatted as date and time shows every date alone with 00:00.
function parseDateCells(cells) {
  const start = parseDateCell('start', cells.start);
  const end = parseEndCell(cells.end);
  const endTime = start.endTime ?? end.time ?? MIDNIGHT;
  const areDatesAlone = start.time === MIDNIGHT && endTime === MIDNIGHT;
  return areDatesAlone ? [{ day: start.day }, { day: end.day }] : [start, end];
}

function mergeTimes(column, times) {
  const [time = null, otherTime] = new Set(times.filter(Boolean));
  if (otherTime) throw new RowError(`${column} is both ${time} and ${otherTime}. Keep one.`);
  return time;
}

// The time zone conversion is the slowest step of a row.
const convertWallClock = memoise((wallClock) => toMadridInstant(...wallClock.split(' ')));

function toInstant(day, time) {
  return convertWallClock(time === '24:00' ? addDays(day, 1) : `${day} ${time}`);
}

function getEndInstant(start, end) {
  const day = end.day ?? start.day;
  if (!end.time) return start.time && !end.day ? null : toInstant(day, END_OF_DAY);
  const endsNextDay = day === start.day && start.time && isOvernight(start.time, end.time);
  return toInstant(endsNextDay ? addDays(day, 1) : day, end.time);
}

function assertValidInterval(cells, { startInstant, endInstant }, now) {
  const describeStart = () => `start ${quoteValue(`${cells.start} ${cells.startTime}`.trim())}`;
  const describeEnd = () => `end ${quoteValue(`${cells.end} ${cells.endTime}`.trim())}`;
  if (endInstant && endInstant < startInstant) {
    throw new RowError(
      `${describeEnd()} is before ${describeStart()}. Correct the end's date or time.`,
    );
  }
  if ((endInstant ?? startInstant) > addYears(now, LIMITS.maxYearsAhead)) {
    const subject = cells.end ? describeEnd() : describeStart();
    throw new RowError(`${subject} is over ${LIMITS.maxYearsAhead} years ahead. Correct the year.`);
  }
}

/**
 * Returns `startAt`, `endAt`, `hasStartTime` and `hasEndTime`, and `scheduleText`: what the time
 * columns hold that is not a time. A date alone lasts from 00:00 to 23:59.
 */
export function parseSchedule(cells, { now, warn }) {
  if (!cells.start) throw new RowError('start is empty.');
  const [startDate, endDate] = parseDateCells(cells);
  const startHours = parseTimeCell('start time', cells.startTime, warn);
  const endHours = parseTimeCell('end time', cells.endTime, warn);

  const startTime = mergeTimes('start time', [startDate.time, startHours.time]);
  const rangeEndTimes = [startDate, startHours, endDate, endHours].map(({ endTime }) => endTime);
  const endTimes = [endDate.time, endHours.time, ...rangeEndTimes];
  const start = { day: startDate.day, time: startTime };
  const end = { day: endDate.day, time: mergeTimes('end time', endTimes) };
  const startInstant = toInstant(start.day, start.time ?? MIDNIGHT);
  const endInstant = getEndInstant(start, end);
  assertValidInterval(cells, { startInstant, endInstant }, now);

  return {
    startAt: startInstant.toISOString(),
    endAt: endInstant?.toISOString() ?? null,
    hasStartTime: start.time !== null,
    hasEndTime: end.time !== null,
    scheduleText: [startHours.unparsedText, endHours.unparsedText].filter(Boolean).join(' – '),
  };
}
