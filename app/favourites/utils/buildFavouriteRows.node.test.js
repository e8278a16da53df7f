import { buildFavouriteRows } from './buildFavouriteRows.js';
import { indexEntries } from './favouriteEntries.js';

const ENTRIES = {
  upcoming: { activity: { startAt: '2027-01-16T10:00Z' } },
  ongoing: { activity: { startAt: '2026-12-01T10:00Z', endAt: '2027-03-01T10:00Z' } },
  past: { activity: { startAt: '2027-01-05T10:00Z' } },
  withdrawnWithoutCopy: { activity: null, isWithdrawn: true },
  publishedWithoutCopy: { activity: null, isWithdrawn: false },
};

test.each([
  [['upcoming', 'past', 'ongoing'], ['ongoing', 'upcoming', 'pastHeading', 'past'], 0],
  [['past'], ['noUpcoming', 'pastHeading', 'past'], 0],
  [['withdrawnWithoutCopy', 'upcoming'], ['upcoming', 'withdrawnWithoutCopy'], 0],
  [['publishedWithoutCopy', 'upcoming'], ['upcoming'], 1],
])('the entries %j give the rows %j and missingCount %d', (ids, expectedKeys, expectedCount) => {
  const entriesById = indexEntries(ids.map((id) => ({ id, ...ENTRIES[id] })));

  const { rows, missingCount } = buildFavouriteRows(entriesById, {
    now: new Date('2027-01-13T09:00Z'),
    isPastExpanded: true,
  });

  expect(rows.map(({ key }) => key)).toEqual(expectedKeys);
  expect(missingCount).toBe(expectedCount);
});
