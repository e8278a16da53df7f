import { DAY_MS } from './dates.js';
import { getDisplayStatus, isLongRunning } from './status.js';

const NOW = new Date('2027-01-13T09:00:00Z');
const YESTERDAY = '2027-01-12T09:00:00.000Z';
const TOMORROW = '2027-01-14T09:00:00.000Z';

test.each([
  ['published', TOMORROW, null, 'published'],
  ['published', YESTERDAY, TOMORROW, 'published'],
  ['published', YESTERDAY, null, 'past'],
  ['unpublished', TOMORROW, null, 'unpublished'],
  ['unpublished', YESTERDAY, YESTERDAY, 'past'],
  ['draft', YESTERDAY, null, 'draft'],
  ['draft', null, null, 'draft'],
])('getDisplayStatus of a %s activity from %s to %s is %s', (status, startAt, endAt, expected) => {
  expect(getDisplayStatus({ status, startAt, endAt }, NOW)).toBe(expected);
});

test.each([
  [-1, 7, true],
  [-1, 6, false],
  [0, 30, false],
])('isLongRunning from day %i to day %i of the range is %s', (startDay, endDay, expected) => {
  const interval = { startMs: startDay * DAY_MS, endMs: endDay * DAY_MS };

  expect(isLongRunning(interval, 0)).toBe(expected);
});
