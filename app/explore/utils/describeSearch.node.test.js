import { findTown } from '@cercavila/functions/domain';
import { createStore } from 'zustand';

import { createI18n } from '../../common/i18n/createI18n.js';
import { describeAge, describeSearch } from './describeSearch.js';
import { DEFAULT_QUERY } from './searchQuery.js';

const FETCHED_AT = '2027-01-13T09:00:00.000Z';
const { t } = createI18n(createStore(() => ({ selectedLanguage: 'en' })));

function describeQuery(fields, today = '2027-01-13') {
  const results = {
    query: { ...DEFAULT_QUERY, ...fields },
    origin: { ...findTown('Girona'), source: 'device' },
    fetchedAt: FETCHED_AT,
  };
  return describeSearch(results, { t, language: 'en', today }).replace(/\s/g, ' ');
}

test.each([
  [{ dateShortcut: 'today', freeOnly: true }, 'Girona, 25 km · Today · Free only'],
  [{ searchText: 'jazz ', maxPriceEur: 8.5 }, '“jazz” · Girona, 25 km · Any date · Up to 8.50 €'],
  [{ categories: ['music'], setting: 'indoor' }, 'Girona, 25 km · Any date · Music · Indoor'],
  [{ categories: ['music', 'games', 'other'] }, 'Girona, 25 km · Any date · 3 categories'],
])('describeSearch names %j', (fields, expectedText) => {
  expect(describeQuery(fields)).toBe(expectedText);
});

test('describeSearch does not call an earlier day "Today"', () => {
  expect(describeQuery({ dateShortcut: 'today' }, '2027-01-14')).toBe('Girona, 25 km · 13 Jan');
});

test.each([
  ['2027-01-13T08:00:00Z', 'just now'],
  ['2027-01-13T09:01:00Z', '1 minute ago'],
  ['2027-01-13T11:59:00Z', '2 hours ago'],
  ['2027-01-16T09:00:00Z', '3 days ago'],
])('describeAge at %s is "%s"', (now, expectedText) => {
  expect(describeAge({ fetchedAt: FETCHED_AT }, { t, now: new Date(now) })).toBe(expectedText);
});
