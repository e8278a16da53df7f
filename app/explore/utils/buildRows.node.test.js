import { buildRows } from './buildRows.js';

const SATURDAY = '2027-01-16';

function buildSection(startAts, hasNextPage = false) {
  const items = startAts.map((startAt, index) => ({ id: index, startAt }));
  return { items, totalCount: items.length, hasNextPage };
}

const buildOngoing = (count, hasNextPage) =>
  buildSection(Array(count).fill('2026-11-01T09:00:00Z'), hasNextPage);

function getRowKeys(results, isOngoingExpanded = false) {
  return buildRows(results, { firstDay: SATURDAY, isOngoingExpanded }).map(({ key }) => key);
}

test('groups by the later of the start day in Madrid and firstDay', () => {
  const scheduled = buildSection([
    '2027-01-15T23:00:00+01:00',
    '2027-01-16T23:59:00+01:00',
    '2027-01-17T00:00:00+01:00',
  ]);

  expect(getRowKeys({ ongoing: buildOngoing(0), scheduled })).toEqual([
    SATURDAY,
    'scheduled-0',
    'scheduled-1',
    '2027-01-17',
    'scheduled-2',
  ]);
});

test.each([
  { ongoingCount: 3, scheduledCount: 1, headingKey: 'ongoingHeading', listedCount: 3 },
  { ongoingCount: 4, scheduledCount: 1, headingKey: 'ongoingToggle', listedCount: 0 },
  { ongoingCount: 4, scheduledCount: 0, headingKey: 'ongoingHeading', listedCount: 4 },
])(
  'lists $listedCount of $ongoingCount ongoing activities beside $scheduledCount others',
  ({ ongoingCount, scheduledCount, headingKey, listedCount }) => {
    const rowKeys = getRowKeys({
      ongoing: buildOngoing(ongoingCount),
      scheduled: buildSection(Array(scheduledCount).fill(`${SATURDAY}T10:00:00Z`)),
    });

    expect(rowKeys[0]).toBe(headingKey);
    expect(rowKeys.filter((key) => key.startsWith('ongoing-'))).toHaveLength(listedCount);
  },
);

test('a section whose loaded items were all removed still offers its next page', () => {
  const results = { ongoing: buildOngoing(0, true), scheduled: buildSection([]) };

  expect(getRowKeys(results)).toEqual(['ongoingHeading', 'ongoing-after-0']);
});

test('ends each section that has more pages with a row that is keyed by its item count', () => {
  const results = {
    ongoing: buildOngoing(4, true),
    scheduled: buildSection([`${SATURDAY}T10:00:00Z`], true),
  };

  expect(getRowKeys(results, true).slice(4)).toEqual([
    'ongoing-3',
    'ongoing-after-4',
    SATURDAY,
    'scheduled-0',
    'scheduled-after-1',
  ]);
});

test('ends a cached section with the count of the matches that were not cached', () => {
  const { items } = buildSection([`${SATURDAY}T10:00:00Z`]);
  const results = { ongoing: buildOngoing(0), scheduled: { items, totalCount: 13 } };

  expect(buildRows(results, { firstDay: SATURDAY }).at(-1)).toMatchObject({ uncachedCount: 12 });
});
