import {
  buildSearchFilters,
  countActiveFilters,
  DEFAULT_QUERY,
  getQueryHash,
  getSearchedDays,
  getSearchKey,
  removePastDays,
} from './searchQuery.js';

const WEDNESDAY = '2027-01-13';
const createRange = (dateFrom, dateTo) => ({ dateFrom, dateTo });

describe.each(['Europe/Madrid', 'Europe/London', 'America/New_York'])('in %s', (timeZone) => {
  test.each([
    ['any', WEDNESDAY, {}],
    ['today', WEDNESDAY, createRange(WEDNESDAY, WEDNESDAY)],
    ['week', WEDNESDAY, createRange(WEDNESDAY, '2027-01-17')],
    ['weekend', '2027-03-26', createRange('2027-03-27', '2027-03-28')],
    ['weekend', '2027-10-31', createRange('2027-10-31', '2027-10-31')],
  ])('getSearchedDays resolves %s on %s', (dateShortcut, today, expectedDays) => {
    setTimeZone(timeZone);

    expect(getSearchedDays({ dateShortcut, dateRange: null }, today)).toEqual(expectedDays);
  });
});

test('dateRange overrides dateShortcut', () => {
  const dateRange = createRange('2027-03-14', '2027-03-14');

  expect(getSearchedDays({ dateShortcut: 'today', dateRange }, WEDNESDAY)).toEqual(dateRange);
});

test.each([
  ['keeps a future range', createRange('2027-02-01', '2027-02-02'), '2027-02-01'],
  ['starts a running range today', createRange('2027-01-10', WEDNESDAY), WEDNESDAY],
  ['drops a range that ended yesterday', createRange('2027-01-10', '2027-01-12'), null],
])('removePastDays %s', (_, dateRange, expectedDateFrom) => {
  expect(removePastDays({ dateRange }, WEDNESDAY).dateRange).toEqual(
    expectedDateFrom && { ...dateRange, dateFrom: expectedDateFrom },
  );
});

test.each([
  [{ dateShortcut: 'today', searchText: 'jazz' }, 0],
  [{ categories: ['music', 'games'] }, 1],
  [{ freeOnly: true, maxPriceEur: 5 }, 1],
  [{ maxPriceEur: 0 }, 1],
  [{ radiusKm: 5, setting: 'indoor', dateRange: createRange(WEDNESDAY, WEDNESDAY) }, 3],
])('countActiveFilters of %j is %i', (fields, expectedCount) => {
  expect(countActiveFilters({ ...DEFAULT_QUERY, ...fields })).toBe(expectedCount);
});

test('getQueryHash ignores the order of fields and categories, and spaces around searchText', () => {
  expect(getQueryHash({ searchText: 'jazz', categories: ['music', 'games'] })).toBe(
    getQueryHash({ categories: ['games', 'music'], searchText: 'jazz ' }),
  );
});

test('getSearchKey follows the origin but not the hidden organisers', () => {
  const getKey = (lat, excludedOrganiserIds) =>
    getSearchKey(
      buildSearchFilters(DEFAULT_QUERY, {
        origin: { lat, lng: 2 },
        today: WEDNESDAY,
        excludedOrganiserIds,
      }),
    );

  expect(getKey(41, ['hidden'])).toBe(getKey(41, []));
  expect(getKey(42, [])).not.toBe(getKey(41, []));
});
