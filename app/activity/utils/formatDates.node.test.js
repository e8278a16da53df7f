import { toMadridInstant } from '@cercavila/functions/domain';
import { createStore } from 'zustand';

import { createI18n } from '../../common/i18n/createI18n.js';
import { formatDay, formatFullSchedule, formatSchedule } from './formatDates.js';

function createContext(language) {
  const i18n = createI18n(createStore(() => ({ selectedLanguage: language })));
  return { language, today: '2027-01-13', t: i18n.t };
}

/** `start` and `end` are `MM-DD` or `MM-DD HH:mm` of 2027 in Madrid. */
function buildActivity(start, end) {
  const [startDay, startTime] = start.split(' ');
  const [endDay, endTime] = end?.split(' ') ?? [];
  return {
    startAt: toMadridInstant(`2027-${startDay}`, startTime).toISOString(),
    endAt: end && toMadridInstant(`2027-${endDay}`, endTime ?? '23:59').toISOString(),
    hasStartTime: Boolean(startTime),
    hasEndTime: Boolean(endTime),
  };
}

const context = createContext('en');

test.each([
  ['2027-01-13', 'Today'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-16', 'Saturday 16 January'],
])('formatDay shows %s as %s', (day, expectedText) => {
  expect(formatDay(day, context)).toBe(expectedText);
});

describe('formatSchedule', () => {
  test.each([
    ['01-13 18:00', null, 'Today · 18:00'],
    ['01-14 00:30', '01-14 02:00', 'Tomorrow · 00:30'],
    ['01-15 23:00', '01-16 03:00', 'Fri 15 Jan · 23:00'],
    ['01-12 23:00', '01-13 03:00', 'Tue 12 Jan · 23:00–03:00'],
    ['01-16', '01-16', 'Sat 16 Jan'],
    ['10-31', '10-31', 'Sun 31 Oct'],
    ['01-16', '01-17', 'Sat 16 Jan – Sun 17 Jan'],
    ['01-16 17:00', '01-17 13:00', 'Sat 16 Jan – Sun 17 Jan'],
    ['01-16', '01-23', '16 Jan – 23 Jan'],
    ['01-02', '09-30', 'Until 30 Sep'],
    ['01-02', '10-01 00:00', 'Until 30 Sep'],
    ['01-02', '01-13', 'Ends today'],
    ['01-02', '01-06', 'Sat 2 Jan – Wed 6 Jan'],
  ])('shows %s to %s as %s', (start, end, expectedText) => {
    expect(formatSchedule(buildActivity(start, end), context)).toBe(expectedText);
  });

  test('shows the end of an exhibition that contains the searched range', () => {
    const rangeContext = { ...context, rangeStartDay: '2027-08-10' };

    expect(formatSchedule(buildActivity('07-01', '09-30'), rangeContext)).toBe('Until 30 Sep');
  });

  test.each(['Europe/London', 'America/New_York'])('shows Madrid time in %s', (timeZone) => {
    setTimeZone(timeZone);

    expect(formatSchedule({ startAt: '2027-04-02T22:30:00Z' }, context)).toBe('Sat 3 Apr · 00:30');
  });

  test.each([
    ['09-11', 'Fins a l’11 de setembre'],
    ['10-21', 'Fins al 21 d’octubre'],
  ])('shows an end on %s in Catalan as %s', (end, expectedText) => {
    expect(formatSchedule(buildActivity('01-02', end), createContext('ca'))).toBe(expectedText);
  });

  test('accepts a draft without startAt', () => {
    expect(formatSchedule({ startAt: null }, context)).toBe('No date yet');
  });
});

test.each([
  ['01-14 18:00', '01-14 20:00', 'Thursday 14 January', 'Tomorrow · 18:00–20:00'],
  ['01-16 18:00', '01-16', 'Saturday 16 January', '18:00'],
  ['01-16', '01-16 14:00', 'Saturday 16 January', 'Until 14:00'],
  ['01-16', '01-16', 'Saturday 16 January', ''],
  ['01-02', '09-30', 'Until 30 Sep', 'Starts: Saturday 2 January\nEnds: Thursday 30 September'],
  [
    '01-15 10:00',
    '01-18 00:00',
    'Fri 15 Jan – Sun 17 Jan',
    'Starts: Friday 15 January · 10:00\nEnds: Sunday 17 January · 24:00',
  ],
])('formatFullSchedule shows %s to %s under %s', (start, end, headline, detail) => {
  expect(formatFullSchedule(buildActivity(start, end), context)).toEqual({ headline, detail });
});

test('formatFullSchedule keeps Catalan weekdays in lower case after a colon', () => {
  const { detail } = formatFullSchedule(buildActivity('01-16', '01-17'), createContext('ca'));

  expect(detail).toBe('Inici: dissabte 16 de gener\nFinal: diumenge 17 de gener');
});
