import { buildPublishedActivity } from '../../testing/activityFactories.js';
import { DEFAULT_NOW } from '../../testing/createFakeClock.js';
import { buildSearchQuery } from '../../testing/searchHelpers.js';
import { getShortcutRange, searchMarkersSchema } from '../domain/index.js';
import { findMatches, findWiderRadius } from './findMatches.js';
import { buildIndexEntry } from './indexEntry.js';

const now = new Date(DEFAULT_NOW);

const buildEntry = (fields) => buildIndexEntry(buildPublishedActivity(now, fields));
const parseQuery = (filters) => searchMarkersSchema.parse(buildSearchQuery(filters));
const buildRange = (dateFrom, dateTo = dateFrom) => ({ dateFrom, dateTo });

function isMatch(fields, filters) {
  return findMatches([buildEntry(fields)], parseQuery(filters), now).length === 1;
}

describe('dates', () => {
  test('Friday 23:00 to Saturday 03:00 matches the weekend, once', () => {
    const interval = { startAt: '2027-01-15T23:00+01:00', endAt: '2027-01-16T03:00+01:00' };

    expect(isMatch(interval, getShortcutRange('weekend', now))).toBe(true);
  });

  test('a range that lies wholly inside an exhibition matches it', () => {
    const interval = { startAt: '2027-07-01T10:00+02:00', endAt: '2027-09-30T20:00+02:00' };

    expect(isMatch(interval, buildRange('2027-08-10', '2027-08-12'))).toBe(true);
  });

  test.each([
    ['2027-03-14T18:00+01:00', null, true],
    ['2027-03-14T00:00+01:00', null, true],
    ['2027-03-14T23:59:59+01:00', null, true],
    ['2027-03-15T00:00+01:00', null, false],
    ['2027-03-13T22:00+01:00', null, false],
    ['2027-03-13T22:00+01:00', '2027-03-14T00:00+01:00', false],
    ['2027-03-13T22:00+01:00', '2027-03-14T00:01+01:00', true],
  ])('%s to %s matches the one-day range of 14 March: %s', (startAt, endAt, expected) => {
    expect(isMatch({ startAt, endAt }, buildRange('2027-03-14'))).toBe(expected);
  });

  test.each([
    ['2027-03-24', '2027-03-26T23:59+01:00', false],
    ['2027-03-24', '2027-03-27T00:00+01:00', true],
    ['2027-03-24', '2027-03-28T23:30+02:00', true],
    ['2027-03-24', '2027-03-29T00:00+02:00', false],
    ['2027-10-27', '2027-10-29T23:59+02:00', false],
    ['2027-10-27', '2027-10-30T00:00+02:00', true],
    ['2027-10-27', '2027-10-31T23:30+01:00', true],
    ['2027-10-27', '2027-11-01T00:00+01:00', false],
  ])('the 47 or 49 hour weekend after %s holds %s: %s', (wednesday, startAt, expected) => {
    expect(isMatch({ startAt }, getShortcutRange('weekend', new Date(wednesday)))).toBe(expected);
  });

  test.each([
    ['2027-01-12T23:59+01:00', '2027-01-20T00:00+01:00', null, true],
    ['2027-01-12T23:59+01:00', '2027-01-19T23:59+01:00', null, false],
    ['2027-01-13T00:00+01:00', '2027-06-30T20:00+02:00', null, false],
    ['2027-01-13T00:00+01:00', '2027-06-30T20:00+02:00', '2027-01-14', true],
  ])('%s to %s with dateFrom %s is long-running: %s', (startAt, endAt, dateFrom, expected) => {
    expect(isMatch({ startAt, endAt }, { dateFrom, isLongRunning: true })).toBe(expected);
    expect(isMatch({ startAt, endAt }, { dateFrom, isLongRunning: false })).toBe(!expected);
  });
});

test.each([
  [{ isFree: true }, { freeOnly: true }, true],
  [{ isFree: false, priceEur: 10 }, { freeOnly: true }, false],
  [{ isFree: true }, { maxPriceEur: 0 }, true],
  [{ isFree: false, priceEur: 8.5 }, { maxPriceEur: 8.5 }, true],
  [{ isFree: false, priceEur: 8.51 }, { maxPriceEur: 8.5 }, false],
  [{ isFree: false, priceEur: 1 }, { maxPriceEur: 0 }, false],
  [{ isFree: false, priceEur: null }, { maxPriceEur: 9999 }, false],
  [{ setting: 'indoor' }, { setting: 'indoor' }, true],
  [{ setting: null }, { setting: 'indoor' }, false],
  [{ setting: null }, { setting: 'any' }, true],
  [{ category: 'music' }, { categories: ['games', 'music'] }, true],
  [{ category: 'music' }, { categories: ['games'] }, false],
  [{ organiserId: 'first' }, { excludedOrganiserIds: ['first'] }, false],
  [{ organiserId: 'first' }, { excludedOrganiserIds: ['second'] }, true],
])('%j matches %j: %s', (fields, filters, expected) => {
  expect(isMatch(fields, filters)).toBe(expected);
});

describe('searchText', () => {
  const fields = {
    title: 'Col·lecció de ceràmica',
    description: 'Visita guiada',
    town: 'l’Hospitalet de Llobregat',
    addressText: 'Centre d’Art Tecla Sala',
    organiserName: 'Òmnium Cultural',
    translations: { en: { title: 'Pottery collection', description: '' } },
  };

  test.each(['CERAMICA', 'ceràm', 'colleccio', "l'hospitalet", 'tecla', 'omnium pottery', ' ¿? '])(
    '%j matches',
    (searchText) => expect(isMatch(fields, { searchText })).toBe(true),
  );

  test.each(['amica', 'ceramica girona', 'guiada', 'c.*z'])('%j does not match', (searchText) => {
    expect(isMatch(fields, { searchText })).toBe(false);
  });
});

describe('findWiderRadius', () => {
  test.each([
    [25, [5, 30, 45, 80], { radiusKm: 50, extraCount: 2 }],
    [3, [2, 80], { radiusKm: 100, extraCount: 1 }],
    [7, [6, 9], { radiusKm: 10, extraCount: 1 }],
    [25, [5, 120], null],
    [100, [80], null],
  ])('radiusKm %i with activities at %j km gives %j', (radiusKm, distancesKm, expected) => {
    const entries = distancesKm.map((distanceKm) => buildEntry({ distanceKm }));

    expect(findWiderRadius(entries, parseQuery({ radiusKm }), now)).toEqual(expected);
  });

  test('applies the other filters of the query', () => {
    const entries = [buildEntry({ distanceKm: 40, isFree: false, priceEur: 10 })];

    expect(findWiderRadius(entries, parseQuery({ freeOnly: true }), now)).toBeNull();
  });
});
