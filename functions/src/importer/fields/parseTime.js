const TIME_PREFIX = '(?:(?:a|a partir de) (?:les|las|la) |at |from )?';
const CLOCK_TIME = String.raw`(?<hour>\d\d?)(?: ?[:.,'’´h] ?(?<minute>\d\d)(?::\d\d(?:\.\d+)?)?)?`;
const HOUR_UNIT = String.raw`(?: ?(?:h|hs|hrs?|hores|horas))?\.?`;
const DAY_PERIOD = String.raw`(?: ?(?:del |de la )?(?:(?<morning>a\.? ?m|mat[íi]|matinada|mañana|madrugada)|(?<afternoon>p\.? ?m|migdia|mediod[íi]a|tard[ae]|vespre)|(?<night>nit|noche))\.?)?`;
const TIME_PATTERN = new RegExp(`^${TIME_PREFIX}${CLOCK_TIME}${HOUR_UNIT}${DAY_PERIOD}$`, 'i');
const RANGE_PATTERN =
  /^(?:de les |de las |de |d['’´]|from )?(\d.{0,24}?) ?(?:[-–—]| a | to | fins a? ?| hasta ) ?(?:l[ae]s |la )?(\d.{0,24})$/i;
const LATEST_OVERNIGHT_END = '08:00';
const FIRST_EVENING_HOUR = 6;

const getHour = (time) => Number(time.slice(0, 2));

function toHourOfDay(hour, { morning, afternoon, night }) {
  if (hour > 12) return hour;
  if (morning) return hour % 12;
  if (afternoon) return (hour % 12) + 12;
  return night && hour >= FIRST_EVENING_HOUR ? hour + 12 : hour;
}

/**
 * Parses `18:30`, `18.30 h`, `6:30 PM` or `7 de la tarda` as HH:mm, up to `24:00`. Returns null
 * otherwise.
 */
export function parseTime(text) {
  const { hour, minute = '00', ...dayPeriod } = TIME_PATTERN.exec(text)?.groups ?? {};
  if (!hour) return null;
  const time = `${String(toHourOfDay(Number(hour), dayPeriod)).padStart(2, '0')}:${minute}`;
  return time <= '24:00' && minute < '60' ? time : null;
}

/**
 * Returns true for `23:30` to `03:00`. Returns false for the likely mistake `18:00` to `17:00`, and
 * for `12:00` to `02:00`, whose end can mean 14:00.
 */
export function isOvernight(startTime, endTime) {
  if (endTime === '00:00') return true;
  return endTime <= LATEST_OVERNIGHT_END && getHour(endTime) + 12 <= getHour(startTime);
}

/** The start of `6-8 pm` can be in the morning or the evening; that of `10-2 pm` cannot. */
function hasAmbiguousStart([startText, endText], [time, endTime]) {
  const hasDayPeriod = (text) => {
    const { morning, afternoon, night } = TIME_PATTERN.exec(text).groups;
    return Boolean(morning ?? afternoon ?? night);
  };
  return (
    hasDayPeriod(endText) && !hasDayPeriod(startText) && getHour(time) + 12 <= getHour(endTime)
  );
}

/** Parses a time, or a range such as `de 10 a 13 h`, as `{ time, endTime }`. Returns null otherwise. */
export function parseTimeRange(text) {
  const singleTime = parseTime(text);
  if (singleTime) return { time: singleTime, endTime: null };
  const timeTexts = RANGE_PATTERN.exec(text)?.slice(1) ?? [];
  const [time, endTime] = timeTexts.map(parseTime);
  if (!time || !endTime || hasAmbiguousStart(timeTexts, [time, endTime])) return null;
  return time < endTime || isOvernight(time, endTime) ? { time, endTime } : null;
}
