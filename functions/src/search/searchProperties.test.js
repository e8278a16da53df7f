import fc from 'fast-check';

import { buildSearchQuery, getIds } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { addDays, DAY_MS, getDistanceKm, getMadridDay, REGION_CENTRE } from '../domain/index.js';
import { createSearchIndex } from './createSearchIndex.js';
import { findMatches } from './findMatches.js';
import { selectPage } from './selectPage.js';

// Few distinct values make ties and boundaries frequent. The days span a daylight-saving change.
const NOW = '2027-03-24T09:00:00.000Z';
const MIDNIGHTS = ['2027-03-24T00:00+01:00', '2027-03-29T00:00+02:00'].map(Date.parse);
const HALF_DAY_MS = DAY_MS / 2;

const dayOffsetArbitrary = fc.option(fc.integer({ min: -2, max: 9 }), { freq: 2 });
const biasToDefault = (defaultValue, arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(defaultValue), weight: 2 }, arbitrary);

const intervalArbitrary = fc
  .tuple(
    fc.constantFrom(...MIDNIGHTS),
    fc.integer({ min: -6, max: 6 }),
    fc.constantFrom(null, 0, 1, 2, 14, 15, 60),
  )
  .map(([midnightMs, startOffset, duration]) => {
    const startMs = midnightMs + startOffset * HALF_DAY_MS;
    return { startAt: startMs, endAt: duration === null ? null : startMs + duration * HALF_DAY_MS };
  });

const activityArbitrary = fc
  .record({
    id: fc.uuid({ version: 4 }),
    title: fc.constantFrom('fira del vi', 'concert de vint', 'taller de circ'),
    status: biasToDefault('published', fc.constantFrom('draft', 'unpublished')),
    category: fc.constantFrom('music', 'games', 'nature'),
    setting: fc.constantFrom('indoor', 'outdoor', null),
    organiserId: fc.constantFrom('first', 'second'),
    distanceKm: fc.constantFrom(-30, -4, 0, 4, 24),
    lng: fc.constantFrom(REGION_CENTRE.lng, 1.6, 2.7),
    price: fc.constantFrom(0, 5, 12.5, null),
    interval: intervalArbitrary,
  })
  .map(({ price, interval, ...fields }) => ({
    ...fields,
    ...interval,
    isFree: price === 0,
    priceEur: price || null,
  }));

const queryArbitrary = fc
  .record({
    radiusKm: fc.constantFrom(1, 5, 25, 50, 100),
    dayOffsets: fc
      .tuple(dayOffsetArbitrary, dayOffsetArbitrary)
      .filter(([from, to]) => from === null || to === null || from <= to),
    categories: biasToDefault([], fc.subarray(['music', 'games', 'sports'])),
    freeOnly: biasToDefault(false, fc.boolean()),
    maxPriceEur: biasToDefault(null, fc.constantFrom(0, 5, 20)),
    setting: biasToDefault('any', fc.constantFrom('indoor', 'outdoor')),
    searchText: biasToDefault('', fc.constantFrom('vi', 'vint', 'vi fira', 'ira')),
    isLongRunning: fc.constantFrom(null, true, false),
    excludedOrganiserIds: biasToDefault([], fc.constant(['first'])),
    limit: fc.constantFrom(7, 20, 100),
  })
  .map(({ dayOffsets, ...filters }) => {
    const [dateFrom, dateTo] = dayOffsets.map((offset) =>
      offset === null ? null : addDays(getMadridDay(NOW), offset),
    );
    return buildSearchQuery({ ...filters, dateFrom, dateTo });
  });

/** Describes an activity by calendar days, where the implementation compares instants. */
function buildRow(activity) {
  const startMs = Date.parse(activity.startAt);
  const endMs = Date.parse(activity.endAt ?? activity.startAt);
  return {
    ...activity,
    isVisible: activity.status === 'published' && endMs >= Date.parse(NOW),
    firstDay: getMadridDay(startMs),
    lastDay: getMadridDay(Math.max(startMs, endMs - 1)),
    durationDays: (endMs - startMs) / DAY_MS,
    distanceKm: getDistanceKm(REGION_CENTRE, activity),
    effectivePriceEur: activity.isFree ? 0 : (activity.priceEur ?? Infinity),
  };
}

function searchByBruteForce(rows, query) {
  const dateFrom = query.dateFrom ?? getMadridDay(NOW);
  const isLongRunning = (row) => row.firstDay < dateFrom && row.durationDays > 7;
  const hasWordPrefix = (row, prefix) => new RegExp(`\\b${prefix}`).test(row.title);
  return rows
    .filter((row) => row.isVisible && row.distanceKm <= query.radiusKm)
    .filter((row) => row.lastDay >= dateFrom && row.firstDay <= (query.dateTo ?? row.firstDay))
    .filter((row) => [null, isLongRunning(row)].includes(query.isLongRunning))
    .filter((row) => query.categories.length === 0 || query.categories.includes(row.category))
    .filter((row) => row.isFree || !query.freeOnly)
    .filter((row) => row.effectivePriceEur <= (query.maxPriceEur ?? Infinity))
    .filter((row) => ['any', row.setting].includes(query.setting))
    .filter((row) => !query.excludedOrganiserIds.includes(row.organiserId))
    .filter((row) => query.searchText.split(' ').every((prefix) => hasWordPrefix(row, prefix)))
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
}

function selectAllPages(matches, { limit, cursor }) {
  const { pageMatches, nextCursor } = selectPage(matches, { limit, cursor });
  const laterActivities = nextCursor ? selectAllPages(matches, { limit, cursor: nextCursor }) : [];
  return [...pageMatches.map(({ activity }) => activity), ...laterActivities];
}

const backend = setUpBackend();

test('the pages of any search equal a brute-force filter, in content and order', async () => {
  backend.clock.setNow(NOW);
  const fieldsList = fc.sample(fc.noBias(activityArbitrary), 200);
  const rows = (await backend.createPublishedActivities(fieldsList)).map(buildRow);
  const entries = await createSearchIndex(backend).getEntries();
  let comparedItemCount = 0;

  fc.assert(
    fc.property(queryArbitrary, (query) => {
      const items = selectAllPages(findMatches(entries, query, backend.clock.now()), query);

      expect(getIds(items)).toEqual(getIds(searchByBruteForce(rows, query)));
      comparedItemCount += items.length;
    }),
    { numRuns: 150 },
  );

  expect(comparedItemCount).toBeGreaterThan(500);
});
