import { format } from 'date-fns/format';
import { ca } from 'date-fns/locale/ca';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { DAY_MS, getMadridDay, toMadridWallClock } from './dates.js';

// Each style has a date-fns pattern, and the suffix for a day outside the current year.
const DAY_PATTERNS = {
  ca: {
    long: ["EEEE d 'de' MMMM", " 'de' y"],
    medium: ['EEE d MMM', ' y'],
    short: ['d MMM', ' y'],
  },
  es: {
    long: ["EEEE d 'de' MMMM", " 'de' y"],
    medium: ['EEE d MMM', ' y'],
    short: ['d MMM', ' y'],
  },
  en: { long: ['EEEE d MMMM', ' y'], medium: ['EEE d MMM', ' y'], short: ['d MMM', ' y'] },
};
const LOCALES = { ca, es, en: enGB };
const DECIMAL_SEPARATORS = { ca: ',', es: ',', en: '.' };
const NO_BREAK_SPACE = '\u00a0';

function formatDayInStyle(style, day, { language, today }) {
  const [pattern, yearSuffix] = DAY_PATTERNS[language][style];
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  // date-fns formats in the device's zone, where noon exists on every day.
  const text = format(new Date(`${day}T12:00:00`), isCurrentYear ? pattern : pattern + yearSuffix, {
    locale: LOCALES[language],
  });
  const elidedText = language === 'ca' ? text.replace(/ de (?=[ao])/, ' d’') : text;
  return elidedText[0].toUpperCase() + elidedText.slice(1);
}

/** Returns "Saturday 16 January". `options` is `{ language, today }`; another year is named. */
export function formatLongDay(day, options) {
  return formatDayInStyle('long', day, options);
}

/** Returns "Sat 16 Jan". */
export function formatMediumDay(day, options) {
  return formatDayInStyle('medium', day, options);
}

/** Returns "16 Jan". */
export function formatShortDay(day, options) {
  return formatDayInStyle('short', day, options);
}

function formatQuantity(value, { fractionDigits, unit, language }) {
  const number = value.toFixed(fractionDigits).replace('.', DECIMAL_SEPARATORS[language]);
  return `${number}${NO_BREAK_SPACE}${unit}`;
}

/** Returns "8 €" or "8.50 €". */
export function formatEuros(amount, language) {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return formatQuantity(amount, { fractionDigits, unit: '€', language });
}

/** Returns "0.4 km", "5 km" or "23 km": tenths below 10 km, and never zero. */
export function formatKilometres(distanceKm, language) {
  const roundedKm = Math.max(1, Math.round(distanceKm * 10)) / 10;
  const fractionDigits = roundedKm >= 10 || Number.isInteger(roundedKm) ? 0 : 1;
  return formatQuantity(roundedKm, { fractionDigits, unit: 'km', language });
}

/**
 * Returns the `{ firstDay, lastDay, startTime, endTime, isMultiDay }` that Madrid's calendar and
 * clock show. A time is null if the source gave none. A night that runs past midnight is not
 * isMultiDay, and an end at 00:00 belongs to the day before.
 */
export function getMadridSchedule({ startAt, endAt, hasStartTime = true, hasEndTime = true }) {
  const startMs = Date.parse(startAt);
  const durationMs = endAt ? Date.parse(endAt) - startMs : 0;
  const { day: firstDay, time: startTime } = toMadridWallClock(startMs);
  const lastDay = durationMs > 0 ? getMadridDay(startMs + durationMs - 1) : firstDay;
  return {
    firstDay,
    lastDay,
    startTime: hasStartTime ? startTime : null,
    endTime: hasEndTime && durationMs > 0 ? toMadridWallClock(endAt).time : null,
    isMultiDay: lastDay > firstDay && durationMs >= DAY_MS,
  };
}
