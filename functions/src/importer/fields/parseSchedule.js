import { addYears } from 'date-fns/addYears';

import { addDays, LIMITS, toMadridInstant } from '../../domain/index.js';
import { memoise } from '../memoise.js';
import { RowError } from '../RowError.js';
import { parseScheduleCells } from './parseScheduleCells.js';
import { isOvernight } from './parseTime.js';
import { quoteValue } from './text.js';

const START_OF_DAY = '00:00';
const END_OF_DAY = '23:59';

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
 * Returns `startAt`, `endAt`, `hasStartTime`, `hasEndTime` and the `scheduleText` of
 * parseScheduleCells. A date alone lasts from 00:00 to 23:59.
 */
export function parseSchedule(cells, { now, warn }) {
  const { start, end, scheduleText } = parseScheduleCells(cells, warn);
  const startInstant = toInstant(start.day, start.time ?? START_OF_DAY);
  const endInstant = getEndInstant(start, end);
  assertValidInterval(cells, { startInstant, endInstant }, now);

  return {
    startAt: startInstant.toISOString(),
    endAt: endInstant?.toISOString() ?? null,
    hasStartTime: start.time !== null,
    hasEndTime: end.time !== null,
    scheduleText,
  };
}
