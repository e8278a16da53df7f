import { addDays } from '../../domain/index.js';
import { parseDate } from './parseDate.js';

const PREFIX_PATTERN = /^(des del?|desde el|desde|del?|from) (l['’])?/i;
const SEPARATOR_PATTERN =
  / (?:[-–]|al?|to|fins(?: [ae]l?)?|hasta(?: el)?|(?<conjunction>i|y|and)) (?:l['’])?|–|(?<=^\d\d?|\/\d{1,4})-/i;

/** The first date of a range takes the year, or the month and year, of the last if it omits them. */
function parseFirstDate(text, endDay) {
  const [year, month] = endDay.split('-');
  return [text, `${text} de ${year}`, `${text}/${year}`, `${text}/${month}/${year}`]
    .map(parseDate)
    .find(Boolean);
}

/**
 * Parses `14/03/2027 - 16/03/2027`, `del 14 al 16 de març de 2027` or `13 i 14 de març de 2027` as
 * `{ day, endDay }`. Returns null for any other text, and for two days that are not consecutive.
 */
export function parseDateRange(text) {
  const rangeText = text.replace(PREFIX_PATTERN, '');
  const separator = SEPARATOR_PATTERN.exec(rangeText);
  const lastDate = separator && parseDate(rangeText.slice(separator.index + separator[0].length));
  const firstDate = lastDate && parseFirstDate(rangeText.slice(0, separator.index), lastDate.day);
  if (!firstDate || firstDate.time || lastDate.time) return null;

  const isRange = separator.groups.conjunction
    ? addDays(firstDate.day, 1) === lastDate.day
    : firstDate.day <= lastDate.day;
  return isRange ? { day: firstDate.day, endDay: lastDate.day } : null;
}
