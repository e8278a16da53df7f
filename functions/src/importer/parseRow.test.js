import { buildCsv, setUpAgendaFiles } from '../../testing/setUpAgendaFiles.js';
import { findTown } from '../domain/index.js';

const { runDryImport } = setUpAgendaFiles();

const { lat, lng } = findTown('Vic');
const VIC_CENTRE = { lat, lng, town: 'Vic', isLocationApproximate: true };

test.each([
  [{ start: '03/04/2027 11:00' }, '2027-04-03T09:00', null],
  [{ start: '14/03/2027' }, '2027-03-13T23:00', '2027-03-14T22:59'],
  [{ start: '28/03/2027' }, '2027-03-27T23:00', '2027-03-28T21:59'],
  [{ start: '14/03/2027 0:00', end: '15/03/2027 0:00' }, '2027-03-13T23:00', '2027-03-15T22:59'],
  [{ start: '14/03/2027 23:30', end: '03:00' }, '2027-03-14T22:30', '2027-03-15T02:00'],
  [{ start: '14/03/2027 21:00', end: '24:00' }, '2027-03-14T20:00', '2027-03-14T23:00'],
  [
    { start: '14/03/2027', hora: '21', end: '15/03/2027 00:00' },
    '2027-03-14T20:00',
    '2027-03-14T23:00',
  ],
  [
    { start: '14/03/2027', hora: '23.30', end: '14/03/2027', 'hora fi': '3.00' },
    '2027-03-14T22:30',
    '2027-03-15T02:00',
  ],
  [{ start: '14/03/2027', hora: 'de 10 a 13 h' }, '2027-03-14T09:00', '2027-03-14T12:00'],
])('the schedule %j runs from %s to %s UTC', async (cells, start, end) => {
  const { activities } = await runDryImport(buildCsv([cells]));

  expect(activities).toMatchObject([
    { startAt: `${start}:00.000Z`, endAt: end && `${end}:00.000Z` },
  ]);
});

test.each([
  [{}, { category: 'other', setting: null, isFree: false, priceEur: null, ...VIC_CENTRE }],
  [{ start: '14/03/2027' }, { hasStartTime: false, hasEndTime: false }],
  [{ end: '16/03/2027' }, { hasStartTime: true, hasEndTime: false }],
  [{ start: 'del 14 al 16 de març de 2027' }, { endAt: '2027-03-16T22:59:00.000Z' }],
  [
    { start: '14/03/2027', hora: '0:00', 'hora fi': '0:00' },
    { hasStartTime: false, hasEndTime: false },
  ],
  [{ start: '14', Mes: 'març', Any: '2027' }, { startAt: '2027-03-13T23:00:00.000Z' }],
  [{ Gratuït: 'Sí' }, { isFree: true }],
  [
    { Gratuït: 'Sí', price: '5' },
    { isFree: false, priceEur: 5 },
  ],
  [
    { Gratuït: 'No', price: '0' },
    { isFree: false, priceEur: null },
  ],
  [{ town: 'Vic (Osona)' }, { town: 'Vic' }],
  [{ town: 'GERONA' }, { town: 'Girona' }],
  [{ town: 'Barcelona - Biblioteca Nova' }, { town: 'Barcelona' }],
  [
    { town: '', lat: '41,9831', lng: '2,8249' },
    { town: 'Girona', lat: 41.9831, isLocationApproximate: false },
  ],
  [
    { town: 'Ceret', lat: '42.49', lng: '2.75' },
    { town: 'Ceret', lat: 42.49 },
  ],
  [{ lloc: 'Casino', address: 'Carrer Nou, 5' }, { addressText: 'Casino, Carrer Nou, 5' }],
  [{ url: ' example.cat/festa ' }, { sourceUrl: 'https://example.cat/festa' }],
  [
    { price: '-', end: '#N/A' },
    { priceEur: null, endAt: null },
  ],
])('the cells %j give %j', async (cells, expectedFields) => {
  const { activities, warnings } = await runDryImport(buildCsv([cells]));

  expect(activities).toMatchObject([expectedFields]);
  expect(warnings).toEqual([]);
});

test.each([
  [
    'title has 199 characters',
    { title: 'nota '.repeat(40) },
    { title: `${'nota '.repeat(23)}nota…` },
  ],
  ['url "javascript:alert(1)"', { url: 'javascript:alert(1)' }, { sourceUrl: null }],
  ['category "Ple"', { category: 'Ple' }, { category: 'other' }],
  ['price "1.234"', { price: '1.234' }, { isFree: false, priceEur: null, description: '1.234' }],
  ['town "El Port" was read as', { town: 'El Port' }, { town: 'el Port de la Selva' }],
  ['town "Eixample" was read as', { town: 'Eixample' }, { town: 'Barcelona' }],
  [
    '"de 5 a 7" was read as 05:00',
    { start: '14/03/2027', hora: 'de 5 a 7' },
    { startAt: '2027-03-14T04:00:00.000Z' },
  ],
  ['not a point within 25 km of Vic', { lat: '41', lng: '2' }, VIC_CENTRE],
  ['lat "419.304"', { lat: '419.304', lng: '22.546' }, VIC_CENTRE],
  [
    'start time "17 h i 19 h"',
    { start: '14/03/2027', hora: '17 h i 19 h' },
    { hasStartTime: false, description: '17 h i 19 h' },
  ],
])('a row loads with the warning: %s', async (expectedMessage, cells, expectedFields) => {
  const { activities, warnings } = await runDryImport(buildCsv([cells]));

  expect(activities).toMatchObject([expectedFields]);
  expect(warnings).toEqual([
    { position: 'line 2', message: expect.stringContaining(expectedMessage) },
  ]);
});

test.each([
  ['title is empty', { title: '' }],
  ['title "Ai" has under 3 characters', { title: 'Ai' }],
  ['start is empty', { start: '' }],
  ['start "31/04/2027" is not a valid date', { start: '31/04/2027' }],
  ['"dissabte" is not its weekday', { start: 'dissabte 14/03/2027' }],
  ['end "20" can be a day or an hour', { end: '20' }],
  ['status is "Anul·lat"', { Estat: 'Anul·lat' }],
  ['Format its column as a date', { start: '46460' }],
  ['start time "18.5" is not one time', { start: '14/03/2027', hora: '18.5' }],
  ['start time is both 18:30 and 19:00', { hora: '19 h' }],
  ['end "17:00" is before start', { end: '17:00' }],
  ['end "2924-06-30" is over 5 years ahead', { end: '2924-06-30' }],
  ['town is empty, and the row has no coordinates', { town: '' }],
  ['such as "Tarragona"', { town: 'Tarragna' }],
  ['lat "0", lng "0" is not a point in Catalonia', { town: '', lat: '0', lng: '0' }],
  ['pass --organiser NAME', { organiser: '' }],
  ['the row repeats line 2', {}],
  ['line 2 has the same title, start and town', { price: '5' }],
])('a row is skipped and the others load: %s', async (expectedMessage, cells) => {
  const { counts, skippedRows } = await runDryImport(buildCsv([{}, cells]));

  expect(counts).toMatchObject({ created: 1, skipped: 1 });
  expect(skippedRows).toEqual([
    { position: 'line 3', message: expect.stringContaining(expectedMessage) },
  ]);
});

test('rows without an id differ by title, start or town', async () => {
  const csv = buildCsv([{}, { title: 'Ball' }, { start: '2027-03-14 21:00' }, { town: 'Olot' }]);

  expect((await runDryImport(csv)).counts.created).toBe(4);
});

test('the organiser option fills only empty cells', async () => {
  const csv = buildCsv([
    { id: '1', organiser: '' },
    { id: '1', organiser: 'Coral' },
  ]);

  const { activities } = await runDryImport(csv, { organiser: 'Ateneu' });

  expect(activities.map((activity) => activity.organiserName)).toEqual(['Ateneu', 'Coral']);
});

test('the town option locates only rows with no town or coordinates', async () => {
  const csv =
    'title,start,town,lat,lng\nBall,14/3/27\nFira,14/3/27,Olot\nCursa,14/3/27,,41.98,2.82';

  const { activities } = await runDryImport(csv, { organiser: 'Ateneu', town: 'Tremp' });

  expect(activities.map((activity) => activity.town)).toEqual(['Tremp', 'Olot', 'Girona']);
});

test('the report counts the rows that have ended', async () => {
  const { pastCount } = await runDryImport(buildCsv([{}, { start: '14/03/2026' }]));

  expect(pastCount).toBe(1);
});

test('the ids of an imported activity are stable across releases', async () => {
  const { activities } = await runDryImport(buildCsv([{ id: '101' }]));

  expect(activities[0].id).toBe('9e76cb44-ab80-58dc-8f51-2c51265bdf27');
});
