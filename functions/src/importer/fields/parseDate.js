import { isExists } from 'date-fns/isExists';

import { getWeekday, toMadridWallClock } from '../../domain/index.js';
import { parseMonthName, parseWeekdayName } from './calendarNames.js';
import { parseTimeRange } from './parseTime.js';

const NAME = '[a-záéç]+';
const WEEKDAY = String.raw`(?:(?<weekday>${NAME})\.?,? )?`;
const YEAR = String.raw`(?<year>\d{4}|\d\d(?![:.,]\d| ?h))`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|e?r|º)?`;
const MONTH_NAME = String.raw`(?<month>${NAME})\.?`;
const SUFFIX = String.raw`(?: \((?<lastWeekday>${NAME})\.?\))?(?:(?:T|,? (?:[-–] )?)(?<timeText>.+)|\.)?`;
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.]${DAY}`,
  String.raw`${DAY} ?(?<separator>[-/.]) ?(?<month>\d\d?) ?\k<separator> ?${YEAR}`,
  String.raw`${DAY}[-/ ](?:de |d['’´])?${MONTH_NAME},?[-/ ](?:del? )?${YEAR}`,
  String.raw`${MONTH_NAME} ${DAY},? (?<year>\d{4})`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
].map((date) => new RegExp(`^${WEEKDAY}${date}${SUFFIX}$`, 'i'));

// A negative offset needs the T or seconds, because `18:00-20:00` is a range.
const ZONED_INSTANT_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ][\d:.]+ ?(?:Z|UTC|\+\d\d:?\d\d)|(?:T[\d:.]+| \d\d:\d\d:[\d.]+)-0\d:?\d\d)$/i;

function buildDay({ year, month, day }) {
  const yearNumber = Number(year.padStart(4, '20'));
  const monthNumber = Number(month) || parseMonthName(month);
  if (yearNumber < 1900 || !isExists(yearNumber, monthNumber - 1, Number(day))) return null;
  return `${yearNumber}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseWallClock(text) {
  const groups = DATE_PATTERNS.find((pattern) => pattern.test(text))?.exec(text).groups;
  const day = groups && buildDay(groups);
  if (!day) return null;
  const weekdayNames = [groups.weekday, groups.lastWeekday].filter(Boolean);
  if (weekdayNames.some((name) => parseWeekdayName(name) !== getWeekday(day))) return null;
  if (!groups.timeText) return { day, time: null, endTime: null };
  const timeRange = parseTimeRange(groups.timeText);
  return timeRange && { day, ...timeRange };
}

/**
 * Parses an ISO or day-first date, with an optional time or time range, as Madrid's
 * `{ day, time, endTime }`. Returns null for any other text, and for a weekday that is not the date's.
 */
export function parseDate(text) {
  const [, zonedDay] = ZONED_INSTANT_PATTERN.exec(text) ?? [];
  if (!zonedDay) return parseWallClock(text);
  const isValid = parseWallClock(zonedDay) && !Number.isNaN(Date.parse(text));
  return isValid ? { ...toMadridWallClock(text), endTime: null } : null;
}
