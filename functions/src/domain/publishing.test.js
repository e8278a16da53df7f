import { getPublishErrors } from './publishing.js';

const now = new Date('2027-01-13T09:00:00.000Z');
const VALID_FIELDS = {
  category: 'music',
  startAt: now.toISOString(),
  endAt: null,
  lat: 41.39,
  lng: 2.17,
  isFree: true,
  priceEur: null,
};

test.each([
  [{}, {}],
  [{ isFree: false, priceEur: 8.5 }, {}],
  [{ isFree: false }, { priceEur: 'priceRequired' }],
  [{ startAt: '2027-01-13T08:59:59.000Z' }, { startAt: 'startInPast' }],
  [{ startAt: '2033-01-01T00:00:00.000Z' }, { startAt: 'dateTooFar' }],
  [{ endAt: '2924-01-01T00:00:00.000Z' }, { endAt: 'dateTooFar' }],
  [{ lng: null }, { lat: 'locationRequired' }],
  [{ lat: 0, lng: 0 }, { lat: 'locationOutsideRegion' }],
  [
    { category: null, startAt: null },
    { category: 'categoryRequired', startAt: 'startRequired' },
  ],
])('a first publish with %j has the errors %j', (overrides, expected) => {
  const fields = { ...VALID_FIELDS, ...overrides };

  expect(getPublishErrors(fields, { now, isFirstPublish: true })).toEqual(expected);
});

test('a start in the past is valid after the first publish', () => {
  const fields = { ...VALID_FIELDS, startAt: '2027-01-12T09:00:00.000Z' };

  expect(getPublishErrors(fields, { now, isFirstPublish: false })).toEqual({});
});
