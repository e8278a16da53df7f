import { buildPublishedActivity } from '../../testing/activityFactories.js';
import { describeActivity } from './describeActivity.js';

const describeInSpanish = (fields) =>
  describeActivity(buildPublishedActivity(new Date(), fields), {
    language: 'es',
    today: '2027-01-13',
  });

test.each([
  [{ startAt: '2027-04-03T09:00Z' }, 'Sábado 3 de abril, 11:00'],
  [{ startAt: '2027-04-03T09:00Z', endAt: '2027-04-03T11:30Z' }, 'Sábado 3 de abril, 11:00–13:30'],
  [
    {
      startAt: '2027-04-02T22:00Z',
      endAt: '2027-04-03T21:59Z',
      hasStartTime: false,
      hasEndTime: false,
    },
    'Sábado 3 de abril',
  ],
  [
    { startAt: '2027-04-03T21:00Z', endAt: '2027-04-05T01:00Z' },
    'Sábado 3 de abril, 23:00 – Lunes 5 de abril, 03:00',
  ],
])('the schedule of %j is %j', (fields, expected) => {
  expect(describeInSpanish(fields).schedule).toBe(expected);
});

test('an unknown price is not described as free', () => {
  expect(describeInSpanish({ isFree: false, priceEur: null }).price).toBe('Consulta el precio');
});
