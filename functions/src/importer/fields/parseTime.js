const TIME_PATTERN =
  /^(?:a les |a las |a la |at )?(\d{1,2})(?: ?[:.,'’h] ?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m|h|hs|hrs?|hores|horas)?\.?$/i;
const RANGE_PATTERN =
  /^(?:de les |de las |de |d['’]|from )?(\d.{0,12}?) ?(?:[-–—]| a | to | fins a? ?| hasta ) ?(?:l[ae]s )?(\d.{0,12})$/i;
// The start of `6-8 pm` can be in the morning or the evening.
const SHARED_MERIDIEM_PATTERN = /^(from )?[^m]*p\.? ?m\.?$/i;
const LATEST_OVERNIGHT_END = '08:00';

function toHourOfDay(hour, meridiem) {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Parses `18:30`, `18.30 h`, `18h` or `6:30 PM` as HH:mm, up to `24:00`. Returns null otherwise. */
export function parseTime(text) {
  const [, hour, minute = '00', meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (!hour) return null;
  const time = `${String(toHourOfDay(Number(hour), meridiem)).padStart(2, '0')}:${minute}`;
  return time <= '24:00' && minute < '60' ? time : null;
}

/** Returns true for `23:30` to `03:00`, and false for the likely mistake `18:00` to `17:00`. */
export function isOvernight(startTime, endTime) {
  return startTime >= '12:00' ? endTime <= LATEST_OVERNIGHT_END : endTime === '00:00';
}

/** Parses a time, or a range such as `de 10 a 13 h`, as `{ time, endTime }`. Returns null otherwise. */
export function parseTimeRange(text) {
  const singleTime = parseTime(text);
  if (singleTime) return { time: singleTime, endTime: null };
  const [time, endTime] = RANGE_PATTERN.exec(text)?.slice(1).map(parseTime) ?? [];
  if (!time || !endTime || SHARED_MERIDIEM_PATTERN.test(text)) return null;
  return time <= endTime || isOvernight(time, endTime) ? { time, endTime } : null;
}
