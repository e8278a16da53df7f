import { InputError } from '../../cli/InputError.js';
import { quoteValue } from '../fields/text.js';

const MONTH = '(0?[1-9]|1[0-2])';
const DAY_OVER_12 = '(1[3-9]|2\\d|3[01])';
const MONTH_FIRST_PATTERN = new RegExp(`^${MONTH}[-/.]${DAY_OVER_12}[-/.]\\d\\d`);
const DAY_FIRST_PATTERN = new RegExp(`^${DAY_OVER_12}[-/.]${MONTH}[-/.]\\d\\d`);
const AMBIGUOUS_PATTERN = new RegExp(`^${MONTH}[-/.]${MONTH}[-/.]\\d\\d`);

/** Rejects a month-first file as a whole: its `03/04/2027` would otherwise load as 3 April. */
export function assertDayFirstDates(rows) {
  const dates = rows.flatMap(({ position, cells }) =>
    [cells.start, cells.end].map((text = '') => ({ position, text })),
  );
  const monthFirstDate = dates.find(({ text }) => MONTH_FIRST_PATTERN.test(text));
  const hasDate = (pattern) => dates.some(({ text }) => pattern.test(text));
  if (monthFirstDate && hasDate(AMBIGUOUS_PATTERN) && !hasDate(DAY_FIRST_PATTERN)) {
    throw new InputError(
      `The date ${quoteValue(monthFirstDate.text)} at ${monthFirstDate.position} has the month first. ` +
        'Write every date day first, as 14/03/2027, or as 2027-03-14.',
    );
  }
}
