import fc from 'fast-check';

import {
  addDays,
  getMadridDay,
  getShortcutRange,
  toMadridInstant,
  toMadridWallClock,
} from './dates.js';

const HOUR_MS = 3_600_000;
const instantArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2035-01-01'),
  noInvalidDate: true,
});

test.each([
  ['today', '2027-01-13T09:00:00Z', '2027-01-13', '2027-01-13'],
  ['today', '2027-01-13T23:30:00Z', '2027-01-14', '2027-01-14'],
  ['weekend', '2027-01-13T09:00:00Z', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-16T09:00:00Z', '2027-01-16', '2027-01-17'],
  ['weekend', '2027-01-17T09:00:00Z', '2027-01-17', '2027-01-17'],
  ['week', '2027-01-11T09:00:00Z', '2027-01-11', '2027-01-17'],
  ['week', '2027-01-17T22:59:00Z', '2027-01-17', '2027-01-17'],
])('getShortcutRange(%s) at %s is %s to %s', (dateShortcut, now, dateFrom, dateTo) => {
  expect(getShortcutRange(dateShortcut, now)).toEqual({ dateFrom, dateTo });
});

test('getShortcutRange(any) has no bounds', () => {
  expect(getShortcutRange('any', '2027-01-13T09:00:00Z')).toEqual({});
});

test.each([
  ['2027-03-24T09:00:00Z', 47],
  ['2027-10-27T09:00:00Z', 49],
])('the weekend after %s lasts %i hours', (now, expectedHours) => {
  const { dateFrom, dateTo } = getShortcutRange('weekend', now);

  const durationMs = toMadridInstant(addDays(dateTo, 1)) - toMadridInstant(dateFrom);

  expect(durationMs / HOUR_MS).toBe(expectedHours);
});

describe.each(['Europe/Madrid', 'Europe/London', 'America/New_York'])(
  'on a device in %s',
  (zone) => {
    beforeEach(() => setTimeZone(zone));

    test.each([
      ['2027-01-13', '00:00', '2027-01-12T23:00:00.000Z'],
      ['2027-03-14', '02:30', '2027-03-14T01:30:00.000Z'],
      ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
      ['2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
      ['2027-04-03', '11:00', '2027-04-03T09:00:00.000Z'],
      ['2027-10-31', '01:30', '2027-10-30T23:30:00.000Z'],
      ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
      ['2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
    ])('%s %s in Madrid converts to and from %s', (day, time, instant) => {
      expect(toMadridInstant(day, time).toISOString()).toBe(instant);
      expect(toMadridWallClock(instant)).toEqual({ day, time });
    });

    test.each([
      ['02:00', '03:00'],
      ['02:30', '03:30'],
    ])('the skipped time %s on 2027-03-28 becomes %s', (time, expectedTime) => {
      expect(toMadridWallClock(toMadridInstant('2027-03-28', time)).time).toBe(expectedTime);
    });
  },
);

test('every instant lies within the bounds of its Madrid day', () => {
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      const day = getMadridDay(instant);

      expect(instant.getTime()).toBeGreaterThanOrEqual(toMadridInstant(day).getTime());
      expect(instant.getTime()).toBeLessThan(toMadridInstant(addDays(day, 1)).getTime());
    }),
  );
});
