import { selectRangeDay } from './dateRange.js';

const toDay = (dayOfMonth) => `2027-03-${dayOfMonth}`;

test.each([
  [[14], 14, 14],
  [[14, 14], 14, 14],
  [[14, 20], 14, 20],
  [[20, 14], 14, 14],
  [[14, 20, 25], 25, 25],
])('pressing the days %j selects %i to %i', (pressedDays, expectedFrom, expectedTo) => {
  expect(pressedDays.map(toDay).reduce(selectRangeDay, null)).toEqual({
    dateFrom: toDay(expectedFrom),
    dateTo: toDay(expectedTo),
  });
});
