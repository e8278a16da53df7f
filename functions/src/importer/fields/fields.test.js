import fc from 'fast-check';

import { CATEGORIES } from '../../domain/index.js';
import { parseDate } from './parseDate.js';
import { parseDateRange } from './parseDateRange.js';
import { parseCategory, parseSetting } from './parseLabels.js';
import { parsePrice } from './parsePrice.js';
import { parseTimeRange } from './parseTime.js';
import { stripHtml } from './stripHtml.js';
import { truncateText } from './text.js';

describe('parseDate', () => {
  test.each([
    '2027-03-14 18:30',
    '2027-03-14T18:30:00.000',
    '2027-03-14T17:30:00Z',
    '2027-03-14T12:30:00-05:00',
    '2027/03/14 18:30',
    '14/03/2027 18.30',
    '14/3/27 18:30:00',
    '14.03.2027, 18.30 h',
    '14-mar-27 6:30 PM',
    'Diumenge, 14 de març del 2027 a les 18.30 h',
    '14 de marzo de 2027 - 18h30',
    'March 14th, 2027 at 6:30 p.m.',
    'Sun, Mar 14, 2027 18:30',
    '14 / 03 / 2027 (diumenge), a les 6.30 de la tarda',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toEqual({ day: '2027-03-14', time: '18:30', endTime: null });
  });

  test('reads a time range, and not as a UTC offset', () => {
    expect(parseDate('2027-03-14 23:00-02:00')).toMatchObject({ time: '23:00', endTime: '02:00' });
  });

  test.each([
    '29/02/2027',
    '2027-02-30T10:00:00Z',
    '03/14/2027',
    '14/03',
    '14 de març 18.30',
    '14 de març 18 h',
    '14/03/2027 25:00',
    '14/03/2027 - 16/03/2027',
    'demà',
    'Fins 14/03/2027',
    'dissabte 14/03/2027',
  ])('rejects %s', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  test('reads every numeric date day first', () => {
    const dates = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, fc.constantFrom('/', '-', '.'), (date, separator) => {
        const text = [date.getUTCDate(), date.getUTCMonth() + 1, date.getUTCFullYear()].join(
          separator,
        );

        expect(parseDate(text).day).toBe(date.toISOString().slice(0, 10));
      }),
    );
  });
});

describe('parseDateRange', () => {
  test.each([
    ['Del 14/03/2027 al 16/03/2027', '2027-03-14', '2027-03-16'],
    ['2027-03-14 - 2027-03-16', '2027-03-14', '2027-03-16'],
    ['14-16/03/2027', '2027-03-14', '2027-03-16'],
    ['del 14 al 16 de marzo de 2027', '2027-03-14', '2027-03-16'],
    ['de l’1 de març a l’11 d’abril de 2027', '2027-03-01', '2027-04-11'],
    ['28/02 - 1r de maig de 2027', '2027-02-28', '2027-05-01'],
    ['dissabte 13 i diumenge 14 de març de 2027', '2027-03-13', '2027-03-14'],
  ])('reads %s', (text, day, endDay) => {
    expect(parseDateRange(text)).toEqual({ day, endDay });
  });

  test.each(['7 i 14 de març de 2027', 'del 28 al 3 de març de 2027', 'del 14 al 16 de març'])(
    'rejects %s',
    (text) => {
      expect(parseDateRange(text)).toBeNull();
    },
  );
});

describe('parseTimeRange', () => {
  test.each([
    ['9', '09:00', null],
    ['18,30 h', '18:30', null],
    ['12:15 a. m.', '00:15', null],
    ['18:00-20:00', '18:00', '20:00'],
    ["D'11 a 22 h", '11:00', '22:00'],
    ['De 22 h a 2 h', '22:00', '02:00'],
    ['A les 7 del vespre', '19:00', null],
    ['12 de la noche', '24:00', null],
    ['A partir de les 18 h', '18:00', null],
    ['de 10 del matí a 2 de la tarda', '10:00', '14:00'],
    ['de 10 a 2 de la tarda', '10:00', '14:00'],
  ])('reads %s', (text, time, endTime) => {
    expect(parseTimeRange(text)).toEqual({ time, endTime });
  });

  test.each([
    '18.5',
    '18:60',
    '17 h i 19 h',
    'de 10 a 2 h',
    'de 12 a 2',
    '6-8 pm',
    'de 5 a 8 de la tarda',
    'tarda',
  ])('rejects %s', (text) => {
    expect(parseTimeRange(text)).toBeNull();
  });
});

describe('parsePrice', () => {
  test.each([
    ['8,50 €', 8.5],
    ['1 250,50', 1250.5],
    ['Preu: 18 €', 18],
    ['8 €; free under 12', 8],
    ['5€/persona', 5],
    ['5,- €', 5],
    ['25 € Inclou la visita', 25],
    ['Entrada general: 6 € Reduïda: 4 € Gratuïta: menors de 16 anys', 6],
  ])('reads %s', (text, priceEur) => {
    expect(parsePrice(text)).toEqual({ isFree: false, priceEur });
  });

  test.each([
    '0',
    '0,00 €',
    'Gratuït',
    'GRATIS',
    'Free entry',
    'Gratuït (places limitades)',
    'Entrada libre hasta completar aforo',
    'Entrada lliure amb reserva prèvia.',
  ])('reads %s as free', (text) => {
    expect(parsePrice(text)).toEqual({ isFree: true, priceEur: null });
  });

  test.each([
    '1.234',
    '-5',
    '10000',
    'des de 24 €',
    '5-10 €',
    '5 € - 10',
    'Preus: 17 € i 20 €',
    '0 € per als socis',
    'Gratuït per a menors de 12 anys',
    'No gratuït',
    '8€50',
    '5 € socis / 8 no socis',
    '3 € (menors de 12 anys)',
    '3 € infants, gratuït nadons',
    '5 € de descompte',
    '20 €/mes',
  ])('finds no single price in %s', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  test('never reads text with a positive amount as free', () => {
    const words = fc.array(
      fc.constantFrom('Gratuït', 'free', 'Entrada', 'general:', '0 €', 'menors'),
    );
    fc.assert(
      fc.property(words, fc.integer({ min: 1, max: 500 }), words, (before, amount, after) => {
        expect(parsePrice([...before, `${amount} €`, ...after].join(' '))?.isFree).not.toBe(true);
      }),
    );
  });
});

test('parseCategory reads every category key', () => {
  expect(CATEGORIES.map(parseCategory)).toEqual(CATEGORIES);
});

test.each([
  ['MÚSICA', 'music'],
  ['Deportes', 'sports'],
  ['Talleres', 'workshops'],
  ['Festes i fires', 'festival'],
  ['Sardanes', 'festival'],
  ['Arts escèniques', 'theatre'],
  ['Ruta de tapes', 'gastronomy'],
  ['Rutes', 'heritage'],
  ['Ple municipal', null],
])('parseCategory reads %s as %s', (text, expectedCategory) => {
  expect(parseCategory(text)).toBe(expectedCategory);
});

test.each([
  ['A l’aire lliure', 'outdoor'],
  ['Indoors', 'indoor'],
  ['interior i exterior', null],
])('parseSetting reads %s as %s', (text, expectedSetting) => {
  expect(parseSetting(text)).toBe(expectedSetting);
});

test.each([
  ['<p>Un&nbsp;<b>concert</b></p>\n<p>&nbsp;</p><p><a href="/x">Més</a></p>', 'Un concert\n\nMés'],
  ['Rock &amp; roll\nEn directe', 'Rock & roll\nEn directe'],
  ['<style>p{}</style>Amb:<ul><li><p>Cor</p></li></ul>', 'Amb:\n\n• Cor'],
  ['Un clàssic, <em...', 'Un clàssic, ...'],
  ['Nens <12 anys <a partir de les 10>', 'Nens <12 anys <a partir de les 10>'],
])('stripHtml converts %j', (html, expectedText) => {
  expect(stripHtml(html)).toBe(expectedText);
});

test('truncateText returns well-formed text of at most maxLength characters', () => {
  const texts = fc.string({ unit: 'grapheme', minLength: 10, maxLength: 40 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 3, max: 30 }), (text, maxLength) => {
      const truncatedText = truncateText(text, maxLength);

      expect(truncatedText.length).toBeLessThanOrEqual(maxLength);
      expect(truncatedText.isWellFormed()).toBe(true);
    }),
  );
});
