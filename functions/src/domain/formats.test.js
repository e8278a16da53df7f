import fc from 'fast-check';

import { LANGUAGES } from './constants.js';
import {
  formatEuros,
  formatKilometres,
  formatLongDay,
  formatMediumDay,
  formatShortDay,
  getMadridSchedule,
} from './formats.js';
import { parsePriceEur } from './price.js';

const today = '2027-01-13';

test.each([
  ['en', '2027-09-30', ['Thursday 30 September', 'Thu 30 Sep', '30 Sep']],
  ['en', '2028-01-01', ['Saturday 1 January 2028', 'Sat 1 Jan 2028', '1 Jan 2028']],
  ['ca', '2027-01-16', ['Dissabte 16 de gener', 'Ds. 16 gen.', '16 gen.']],
  ['ca', '2028-04-23', ['Diumenge 23 d’abril de 2028', 'Dg. 23 abr. 2028', '23 abr. 2028']],
  ['es', '2028-04-23', ['Domingo 23 de abril de 2028', 'Dom 23 abr 2028', '23 abr 2028']],
])('in %s, %s is %j', (language, day, expectedTexts) => {
  const formatters = [formatLongDay, formatMediumDay, formatShortDay];

  expect(formatters.map((formatter) => formatter(day, { language, today }))).toEqual(expectedTexts);
});

test.each(['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a device in %s names the same day',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(formatLongDay('2027-03-28', { language: 'en', today })).toBe('Sunday 28 March');
  },
);

test.each([
  [10, 'en', '10\u00a0€'],
  [8.5, 'en', '8.50\u00a0€'],
  [8.5, 'ca', '8,50\u00a0€'],
])('formatEuros(%d, %s) is %s', (amount, language, expectedText) => {
  expect(formatEuros(amount, language)).toBe(expectedText);
});

test('parsePriceEur reads back every formatted price', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_900 }),
      fc.constantFrom(...LANGUAGES),
      (cents, language) => {
        expect(parsePriceEur(formatEuros(cents / 100, language))).toBe(cents / 100);
      },
    ),
  );
});

test.each([
  [0, '0,1'],
  [3.46, '3,5'],
  [4.999, '5'],
  [9.96, '10'],
  [23.4, '23'],
])('formatKilometres shows %d as %s km', (distanceKm, expectedNumber) => {
  expect(formatKilometres(distanceKm, 'es')).toBe(`${expectedNumber}\u00a0km`);
});

test.each([
  ['an end at 00:00', '2027-01-15T23:00Z', { lastDay: '2027-01-15', endTime: '00:00' }],
  ['an end at 03:00', '2027-01-16T02:00Z', { lastDay: '2027-01-16', isMultiDay: false }],
  ['an end at 13:00 the next day', '2027-01-16T12:00Z', { isMultiDay: true }],
  ['an end 24 hours later', '2027-01-16T21:00Z', { isMultiDay: true }],
  ['an end equal to the start', '2027-01-15T21:00Z', { lastDay: '2027-01-15', endTime: null }],
])('getMadridSchedule reads a start at 22:00 with %s', (name, endAt, expectedFields) => {
  expect(getMadridSchedule({ startAt: '2027-01-15T21:00Z', endAt })).toMatchObject(expectedFields);
});
