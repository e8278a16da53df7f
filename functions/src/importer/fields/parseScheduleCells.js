import { memoise } from '../memoise.js';
import { RowError } from '../RowError.js';
import { parseDate } from './parseDate.js';
import { parseDateRange } from './parseDateRange.js';
import { parseTime, parseTimeRange } from './parseTime.js';
import { quoteValue } from './text.js';

const MIDNIGHT = '00:00';
// An earlier start is more often the afternoon on a 12-hour clock, or the night after the date.
const EARLIEST_USUAL_START = '08:00';
// A spreadsheet's day count, which starts in 1900 or 1904 depending on the workbook.
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const SINGLE_NUMBER_PATTERN = /^[\d:.,]+ ?h?$/i;

const parseDateOrRange = memoise((text) => parseDate(text) ?? parseDateRange(text));

function getDateFix(text) {
  if (SERIAL_DATE_PATTERN.test(text)) return 'Format its column as a date and save the file again.';
  const [firstWord, ...otherWords] = text.split(' ');
  if (parseDate(otherWords.join(' '))) return `${quoteValue(firstWord)} is not its weekday.`;
  return 'Write it day first and with its year, as 14/03/2027 or 14/03/2027 18:30.';
}

function parseDateCell(column, text) {
  const date = parseDateOrRange(text);
  if (date) return date;
  throw new RowError(`${column} ${quoteValue(text)} is not a valid date. ${getDateFix(text)}`);
}

function parseEndCell(text) {
  if (!text) return {};
  const time = parseTime(text);
  if (time && /^\d+$/.test(text)) {
    throw new RowError(
      `end ${quoteValue(text)} can be a day or an hour. Write a date, or ${time}.`,
    );
  }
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

function parseStartTimeCell(text, warn) {
  const hours = parseTimeCell('start time', text, warn);
  if (hours.time > MIDNIGHT && hours.time < EARLIEST_USUAL_START) {
    warn(`start time ${quoteValue(text)} was read as ${hours.time} in the morning of its date.`);
  }
  return hours;
}

/** A spreadsheet prints 00:00 for a missing time, in a column formatted to show one. */
function dropZeroTimes(start, end) {
  const endTime = start.endTime ?? end.time ?? MIDNIGHT;
  if (start.time !== MIDNIGHT || endTime !== MIDNIGHT) return [start, end];
  return [start, end].map((value) => ({ ...value, time: null, endTime: null }));
}

function mergeValues(column, values) {
  const [value = null, otherValue] = new Set(values.filter(Boolean));
  if (otherValue) throw new RowError(`${column} is both ${value} and ${otherValue}. Keep one.`);
  return value;
}

/**
 * Merges the four date and time cells into a `start` and an `end`, each `{ day, time }` with null
 * for what the row omits. `scheduleText` is what the time cells hold that is not a time.
 */
export function parseScheduleCells(cells, warn) {
  if (!cells.start) throw new RowError('start is empty. Write the date in every row.');
  const dates = dropZeroTimes(parseDateCell('start', cells.start), parseEndCell(cells.end));
  const hours = dropZeroTimes(
    parseStartTimeCell(cells.startTime, warn),
    parseTimeCell('end time', cells.endTime, warn),
  );
  const [startDate, endDate] = dates;
  const [startHours, endHours] = hours;
  const rangeEndTimes = [...dates, ...hours].map(({ endTime }) => endTime);

  return {
    start: {
      day: startDate.day,
      time: mergeValues('start time', [startDate.time, startHours.time]),
    },
    end: {
      day: mergeValues('end', [startDate.endDay, endDate.day, endDate.endDay]),
      time: mergeValues('end time', [endDate.time, endHours.time, ...rangeEndTimes]),
    },
    scheduleText: [startHours.unparsedText, endHours.unparsedText].filter(Boolean).join(' – '),
  };
}
