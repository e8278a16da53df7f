import { isExists } from 'date-fns/isExists';

import { normaliseText, toMadridWallClock } from '../../domain/index.js';
import { createSynonymMap } from './createSynonymMap.js';
import { parseTimeRange } from './parseTime.js';

const MONTH_BY_NAME = createSynonymMap({
  1: 'gener, gen, enero, ene, january, jan',
  2: 'febrer, febr, febrero, february, feb',
  3: 'marc, marzo, march, mar',
  4: 'abril, abr, april, apr',
  5: 'maig, mai, mayo, may',
  6: 'juny, junio, june, jun',
  7: 'juliol, julio, july, jul',
  8: 'agost, ag, agosto, ago, august, aug',
  9: 'setembre, set, septiembre, setiembre, september, sept, sep',
  10: 'octubre, october, oct',
  11: 'novembre, noviembre, november, nov',
  12: 'desembre, des, diciembre, dic, december, dec',
});

const WEEKDAY = String.raw`(?:\p{L}+\.?,? )?`;
const YEAR = String.raw`(?<year>\d{4}|\d\d(?![:.,]\d| ?h))`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const MONTH_NAME = String.raw`(?<month>\p{L}+)\.?`;
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.]${DAY}`,
  String.raw`${DAY}[-/.](?<month>\d\d?)[-/.]${YEAR}`,
  String.raw`${DAY}[-/ ](?:de |d['’])?${MONTH_NAME},?[-/ ](?:del? )?${YEAR}`,
  String.raw`${MONTH_NAME} ${DAY},? (?<year>\d{4})`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)`,
].map((date) => new RegExp(`^${WEEKDAY}${date}(?:(?:T|,? (?:[-–] )?)(?<timeText>.+)|\\.)?$`, 'iu'));

// A negative offset needs the T or seconds, because `18:00-20:00` is a range.
const ZONED_INSTANT_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ][\d:.]+ ?(?:Z|UTC|\+\d\d:?\d\d)|(?:T[\d:.]+| \d\d:\d\d:[\d.]+)-0\d:?\d\d)$/i;

function buildDay({ year, month, day }) {
  const yearNumber = Number(year.padStart(4, '20'));
  const monthNumber = Number(month) || Number(MONTH_BY_NAME.get(normaliseText(month)));
  if (yearNumber < 1900 || !isExists(yearNumber, monthNumber - 1, Number(day))) return null;
  return `${yearNumber}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseWallClock(text) {
  const groups = DATE_PATTERNS.find((pattern) => pattern.test(text))?.exec(text).groups;
  const day = groups && buildDay(groups);
  if (!day) return null;
  if (!groups.timeText) return { day, time: null, endTime: null };
  const timeRange = parseTimeRange(groups.timeText);
  return timeRange && { day, ...timeRange };
}

/**
 * Parses an ISO or day-first date, with an optional time or time range, as Madrid's
 * `{ day, time, endTime }`. Returns null for any other text.
 */
export function parseDate(text) {
  const [, zonedDay] = ZONED_INSTANT_PATTERN.exec(text) ?? [];
  if (!zonedDay) return parseWallClock(text);
  const isValid = parseWallClock(zonedDay) && !Number.isNaN(Date.parse(text));
  return isValid ? { ...toMadridWallClock(text), endTime: null } : null;
}
