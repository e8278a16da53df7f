import { setUpAgendaFiles } from '../../../testing/setUpAgendaFiles.js';

const { runDryImport } = setUpAgendaFiles();

const RECORD = {
  codi: '20270101001',
  denominaci: 'Quartet de corda',
  data_inici: '2027-03-14T00:00:00.000',
  data_fi: '2027-03-14T00:00:00.000',
  tags_mbits: 'agenda:ambits/musica',
  tags_categor_es: 'agenda:categories/cicles',
  comarca_i_municipi: 'agenda:ubicacions/lleida/alt-urgell/la-seu-d-urgell',
  espai: 'Sala Gran',
  adre_a: 'Carrer Major, 8',
  latitud: '42.3581',
  longitud: '1.4612',
};

const FREE = { isFree: true, priceEur: null };
const UNKNOWN_PRICE = { isFree: false, priceEur: null };

function importRecords(overridesList) {
  const records = overridesList.map((overrides) => ({ ...RECORD, ...overrides }));
  return runDryImport(JSON.stringify(records), { extension: 'json' });
}

async function importRecord(overrides) {
  return (await importRecords([overrides])).activities[0];
}

test('a record becomes an attributed activity that keeps its free texts', async () => {
  const activity = await importRecord({
    subt_tol: '<p>Obres de Toldrà<br>\n</p>\n',
    descripcio_html: '<p>Un&nbsp;<b>concert</b>.</p>\n<p>&nbsp;</p>',
    horari: '<p>20.30 h</p>',
    entrades: '<p>Preu: 15 €</p>',
    url: 'https://example.cat/ ',
  });

  expect(activity).toMatchObject({
    title: 'Quartet de corda',
    description: 'Obres de Toldrà\n\nUn concert.\n\nHorari\n20.30 h\n\nEntrades\nPreu: 15 €',
    category: 'music',
    startAt: '2027-03-14T19:30:00.000Z',
    endAt: null,
    addressText: 'Sala Gran, Carrer Major, 8',
    town: "la Seu d'Urgell",
    lat: 42.3581,
    priceEur: 15,
    sourceUrl: 'https://example.cat/',
    organiserName: 'Agenda Cultural de Catalunya',
    attribution: expect.stringContaining('Generalitat de Catalunya'),
  });
});

test('free texts that give no time or price open the description', async () => {
  const { description } = await importRecord({
    descripcio_html: '<p>Un concert.</p><p><a href="https://example.cat">Més informació</a></p>',
    horari: '17 h i 19 h',
    entrades: 'De 10 a 25 €',
  });

  expect(description).toBe('Horari\n17 h i 19 h\n\nEntrades\nDe 10 a 25 €\n\nUn concert.');
});

test.each([
  [{ gratuita: 'Sí' }, FREE],
  [{ gratuita: 'Sí', entrades: 'Cal reserva prèvia.' }, FREE],
  [{ entrades: 'Entrada gratuïta' }, FREE],
  [
    { gratuita: 'No', entrades: '8 €; gratuït per a menors de 12 anys' },
    { isFree: false, priceEur: 8 },
  ],
  [{ gratuita: 'No' }, UNKNOWN_PRICE],
  [{ gratuita: 'No', entrades: 'Gratuït' }, UNKNOWN_PRICE],
  [{ gratuita: 'No', entrades: 'Preus: de 10 a 25 €' }, UNKNOWN_PRICE],
  [{ gratuita: 'Sí', entrades: 'Sopar: 12 €' }, UNKNOWN_PRICE],
  [{ gratuita: 'Sí', entrades: 'Gratuït per als socis' }, UNKNOWN_PRICE],
  [{ gratuita: 'Sí', nombotoentrades: 'Compra entrades' }, UNKNOWN_PRICE],
  [{ gratuita: 'Sí', descripcio: 'El tast costa 5 euros.' }, UNKNOWN_PRICE],
])('the price of %j is %j', async (overrides, expectedPrice) => {
  expect(await importRecord(overrides)).toMatchObject(expectedPrice);
});

test.each([
  ['A les 19 h', null],
  ['19 h Durada aproximada: 1 hora i 15 minuts', null],
  ['De 19 a 20.30 h', '2027-03-14T19:30:00.000Z'],
])('the hours "%s" give a start time', async (horari, endAt) => {
  expect(await importRecord({ horari })).toMatchObject({
    startAt: '2027-03-14T18:00:00.000Z',
    endAt,
  });
});

test.each([
  { horari: '17 h i 19 h' },
  { horari: '19 h Segona sessió: 21 h' },
  { horari: 'De 10 a 19 h', data_fi: '2027-06-30T00:00:00.000' },
])('%j gives no time', async (overrides) => {
  expect(await importRecord(overrides)).toMatchObject({ hasStartTime: false, hasEndTime: false });
});

test.each([
  [
    { tags_categor_es: 'agenda:categories/teatre,agenda:categories/infantil' },
    { category: 'family' },
  ],
  [{ tags_categor_es: undefined, tags_mbits: 'agenda:ambits/cinema' }, { category: 'culture' }],
  [{ comarca_i_municipi: undefined }, { town: "la Seu d'Urgell", isLocationApproximate: false }],
  [
    { latitud: undefined, longitud: undefined },
    { town: "la Seu d'Urgell", isLocationApproximate: true },
  ],
  [
    { enlla_os: 'https://example.cat/a,https://example.cat/b', url: 'https://example.cat' },
    { sourceUrl: 'https://example.cat/a' },
  ],
  [
    {
      descripcio_html:
        '<p>Podeu consultar el <a href="https://example.cat/?a=1&amp;b=2">web</a></p>',
    },
    { sourceUrl: 'https://example.cat/?a=1&b=2' },
  ],
])('%j gives %j', async (overrides, expectedFields) => {
  expect(await importRecord(overrides)).toMatchObject(expectedFields);
});

test('each code and place gives one activity', async () => {
  const report = await importRecords([{}, { espai: 'Claustre' }, { codi: '20270101002' }, {}]);

  expect(report.counts.created).toBe(3);
  expect(report.skippedRows).toEqual([
    { position: 'record 4', message: 'the row repeats record 1.' },
  ]);
});

test('an online activity is skipped', async () => {
  const { skippedRows } = await importRecords([{ modalitat: 'Virtual' }]);

  expect(skippedRows[0].message).toContain('online only');
});

test.each([
  ['not valid JSON', '[{"codi": "1"'],
  ['not the Agenda Cultural', '{"error": true}'],
  ['not the Agenda Cultural', '[{"name": "Ball"}, null]'],
  ['has no activities', '[]'],
])('the whole file is rejected: %s', async (expectedMessage, content) => {
  await expect(runDryImport(content, { extension: 'json' })).rejects.toThrow(expectedMessage);
});
