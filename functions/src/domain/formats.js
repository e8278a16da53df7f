import { format } from 'date-fns/format';
import { ca } from 'date-fns/locale/ca';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';

import { DAY_MS, getMadridDay, toMadridWallClock } from './dates.js';

// Each style has a date-fns pattern, and the suffix for a day outside the current year.
const ROMANCE_DAY_PATTERNS = {
  long: ["EEEE d 'de' MMMM", " 'de' y"],
  medium: ['EEE d MMM', ' y'],
  short: ['d MMM', ' y'],
  phrase: ["d 'de' MMMM", " 'de' y"],
};
const ENGLISH_DAY_PATTERNS = {
  long: ['EEEE d MMMM', ' y'],
  medium: ['EEE d MMM', ' y'],
  short: ['d MMM', ' y'],
  phrase: ['d MMM', ' y'],
};
const DAY_PATTERNS = {
  ca: ROMANCE_DAY_PATTERNS,
  es: ROMANCE_DAY_PATTERNS,
  en: ENGLISH_DAY_PATTERNS,
};
const LOCALES = { ca, es, en: enGB };
const DECIMAL_SEPARATORS = { ca: ',', es: ',', en: '.' };
const NO_BREAK_SPACE = '\u00a0';
const LATEST_NIGHT_END_TIME = '08:00';

function formatDayInStyle(style, day, { language, today, isMidSentence = false }) {
  const [pattern, yearSuffix] = DAY_PATTERNS[language][style];
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  // date-fns formats in the device's zone, where noon exists on every day.
  const text = format(new Date(`${day}T12:00:00`), isCurrentYear ? pattern : pattern + yearSuffix, {
    locale: LOCALES[language],
  });
  const elidedText = language === 'ca' ? text.replace(/ de (?=[ao])/, ' d’') : text;
  return isMidSentence ? elidedText : elidedText[0].toUpperCase() + elidedText.slice(1);
}

/**
 * Returns "Saturday 16 January", plus the year if it is not that of `today`.
 * @param {{ language, today, isMidSentence? }} options isMidSentence keeps "dissabte" in lower case.
 */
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

/** Returns the day as it reads after a preposition: "16 Jan", but "16 de gener". */
export function formatDayInPhrase(day, options) {
  return formatDayInStyle('phrase', day, options);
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
 * clock show. A time is null if the source gave none. A night that ends by 08:00 is not
 * isMultiDay, and an end at 00:00 belongs to the day before.
 */
export function getMadridSchedule({ startAt, endAt, hasStartTime = true, hasEndTime = true }) {
  const startMs = Date.parse(startAt);
  const durationMs = endAt ? Date.parse(endAt) - startMs : 0;
  const { day: firstDay, time: startTime } = toMadridWallClock(startMs);
  const lastDay = durationMs > 0 ? getMadridDay(startMs + durationMs - 1) : firstDay;
  const endTime = durationMs > 0 ? toMadridWallClock(endAt).time : null;
  const isOneNight = durationMs < DAY_MS && endTime <= LATEST_NIGHT_END_TIME;
  return {
    firstDay,
    lastDay,
    startTime: hasStartTime ? startTime : null,
    endTime: hasEndTime ? endTime : null,
    isMultiDay: lastDay > firstDay && !isOneNight,
  };
}
