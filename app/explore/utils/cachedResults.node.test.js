import { LIMITS } from '@cercavila/functions/domain';

import { isSameSelection, removeStaleItems, truncateForStorage } from './cachedResults.js';
import { CENTRE_ORIGIN } from './origin.js';
import { DEFAULT_QUERY } from './searchQuery.js';

const SATURDAY = '2027-01-16';
const DEVICE = { source: 'device', lat: 42, lng: 2 };
const PICKED = { ...DEVICE, source: 'picked', label: 'Prats' };

function buildResults(items, queryFields) {
  const section = { items, totalCount: items.length };
  return { query: { ...DEFAULT_QUERY, ...queryFields }, ongoing: section, scheduled: section };
}

test('removeStaleItems removes ended and hidden activities from items and totalCount', () => {
  const running = { startAt: '2027-01-13T08:00:00Z', endAt: '2027-01-13T10:00:00Z' };
  const results = buildResults([
    running,
    { ...running, endAt: null },
    { ...running, organiserId: 'hidden' },
  ]);
  const context = { now: new Date('2027-01-13T09:00:00Z'), excludedOrganiserIds: ['hidden'] };

  expect(removeStaleItems(results, context)).toEqual(buildResults([running]));
});

test('removeStaleItems on a Monday removes what ends before the next weekend', () => {
  const untilMarch = { startAt: '2027-01-01T09:00:00Z', endAt: '2027-03-01T19:00:00Z' };
  const untilWednesday = { ...untilMarch, endAt: '2027-01-20T19:00:00Z' };
  const results = buildResults([untilMarch, untilWednesday], { dateShortcut: 'weekend' });
  const context = { now: new Date('2027-01-18T09:00:00Z'), excludedOrganiserIds: [] };

  expect(removeStaleItems(results, context).ongoing.items).toEqual([untilMarch]);
});

test('truncateForStorage keeps the longest activities under the 2 MB that Android reads', () => {
  const activity = { description: '€'.repeat(3 * LIMITS.descriptionLength.max) };

  const storedResults = truncateForStorage(buildResults(Array(500).fill(activity)));

  expect(Buffer.byteLength(JSON.stringify(storedResults))).toBeLessThan(2_000_000);
  expect(storedResults.scheduled.items.length).toBeGreaterThan(10);
});

test.each([
  ['the phone moved', DEVICE, { origin: { ...DEVICE, lat: 41 } }, true],
  ['the phone was located', CENTRE_ORIGIN, { origin: DEVICE }, false],
  ['another origin was picked', PICKED, { origin: { ...PICKED, lat: 41 } }, false],
  ['a filter changed', PICKED, { query: { ...DEFAULT_QUERY, freeOnly: true } }, false],
])('isSameSelection after %s', (_, origin, changes, isSame) => {
  const selection = { query: DEFAULT_QUERY, origin };

  expect(isSameSelection(selection, { ...selection, ...changes }, SATURDAY)).toBe(isSame);
});

test('isSameSelection holds after the first day of a date range has passed', () => {
  const selectRange = (dateFrom) => ({
    query: { ...DEFAULT_QUERY, dateRange: { dateFrom, dateTo: '2027-01-17' } },
    origin: DEVICE,
  });

  expect(isSameSelection(selectRange('2027-01-15'), selectRange(SATURDAY), SATURDAY)).toBe(true);
});
