import { format } from 'date-fns/format';

import { buildCalendarEvent } from './buildCalendarEvent.js';

function buildEvent(overrides) {
  const activity = {
    title: 'Fira de la mel',
    description: 'Parades i tastets.',
    originalLanguage: 'ca',
    translations: { en: { title: 'Honey fair' } },
    addressText: 'Plaça Major',
    town: 'Vic',
    startAt: '2027-01-16T17:00:00Z',
    endAt: '2027-01-16T19:30:00Z',
    ...overrides,
  };
  return buildCalendarEvent(activity, {
    language: 'en',
    today: '2027-01-13',
    url: 'https://example.cat/a',
  });
}

test('the event has the localised title, the address, the link and both instants', () => {
  expect(buildEvent()).toEqual({
    title: 'Honey fair',
    location: 'Plaça Major, Vic',
    notes: 'https://example.cat/a\n\nParades i tastets.',
    allDay: false,
    timeZone: 'Europe/Madrid',
    startDate: new Date('2027-01-16T17:00:00Z'),
    endDate: new Date('2027-01-16T19:30:00Z'),
  });
});

test.each([{ endAt: null }, { endAt: '2027-01-16T22:59:00Z', hasEndTime: false }])(
  'the event of an activity with %j lasts one hour',
  (overrides) => {
    expect(buildEvent(overrides).endDate).toEqual(new Date('2027-01-16T18:00:00Z'));
  },
);

test.each([
  ['a date alone', '2027-01-15T23:00Z', '2027-01-16T22:59Z', ['01-16', '01-16']],
  ['a weekend', '2027-01-15T23:00Z', '2027-01-17T22:59Z', ['01-16', '01-17']],
  ['an open exhibition', '2026-11-30T23:00Z', '2027-03-01T22:59Z', ['01-13', '01-13']],
  ['a future exhibition', '2027-01-31T23:00Z', '2027-03-01T22:59Z', ['02-01', '02-01']],
])(
  '%s becomes an all-day event in the zone of the device',
  (name, startAt, endAt, expectedDays) => {
    const { allDay, startDate, endDate } = buildEvent({
      startAt,
      endAt,
      hasStartTime: false,
      hasEndTime: false,
    });

    expect(allDay).toBe(true);
    expect([startDate, endDate].map((date) => format(date, 'MM-dd'))).toEqual(expectedDays);
  },
);
