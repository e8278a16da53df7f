import { truncate } from 'node:fs/promises';

import fc from 'fast-check';

import { buildCsv, setUpAgendaFiles } from '../../../testing/setUpAgendaFiles.js';
import { activityFieldsSchema, LIMITS } from '../../domain/index.js';

const { runDryImport, writeAgendaFile } = setUpAgendaFiles();

const CLEAN_CSV = `title,category,start,end,town,price,organiser
Concert d’hivern,music,2027-03-14 18:30,,Mataró,8.5,Ateneu
Ball de nit,festival,2027-04-03 23:30,2027-04-04 03:00,Vic,0,Ateneu
`;

const CATALAN_CSV = `Agenda, primavera 2027;;;;;;;
;;;;;;;
TÍTOL;Tipus d'activitat;Data;Hora d'inici;Hora de fi;Població;Preu (€);Organitza
Concert d’hivern;MÚSICA;14/03/2027;18.30;;mataro;8,50 €;Ateneu
;;;;;;;

Ball de nit;Festes;3/4/2027;23:30 h;03:00;Vic;Gratuït;Ateneu`;

async function expectCleanResult(content, options) {
  const cleanReport = await runDryImport(CLEAN_CSV);

  expect(cleanReport.counts.created).toBe(2);
  expect(await runDryImport(content, options)).toEqual(cleanReport);
}

test.each([
  ['semicolons, Catalan headers, a title and empty rows', CATALAN_CSV],
  ['a byte order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['a sep= line', `sep=;\n${CATALAN_CSV}`],
  ['spaces around values', CLEAN_CSV.replaceAll(',', ' , ')],
  ['a delimiter after every data row', CLEAN_CSV.replaceAll('Ateneu', 'Ateneu,')],
  ['decomposed accents', CATALAN_CSV.normalize('NFD')],
  ['a repeated header', `${CLEAN_CSV}${CLEAN_CSV.split('\n')[0]}`],
  ['times under Inici and Fi', CATALAN_CSV.replace("Hora d'inici;Hora de fi", 'Inici;Fi')],
  [
    'bilingual, abbreviated and annotated headers',
    CLEAN_CSV.replace(
      'title,category,start,end',
      'Títol / Título,Àmbit,F. inicio (dd/mm/aa),Data (fi)',
    ),
  ],
  [
    'Spanish headers with two named Hora',
    `Nombre de la actividad,Categoría,Fecha de inicio,Hora,Fecha de fin,Hora,Municipio,Precio,Organizador
Concert d’hivern,Conciertos,14-03-27,18h30,,,Mataró,"8,50",Ateneu
Ball de nit,fiesta,3 de abril de 2027,23.30,4 de abril de 2027,3 h,Vich,gratis,Ateneu`,
  ],
])('a file with %s gives the result of the clean file', async (_, content) => {
  await expectCleanResult(content);
});

test.each([
  [
    'windows-1252',
    Buffer.from(CATALAN_CSV.replaceAll('€', '\x80').replaceAll('’', '\x92'), 'latin1'),
  ],
  ['utf-16le', Buffer.from(`\ufeff${CATALAN_CSV}`, 'utf16le')],
])('a %s file loads only with its encoding', async (encoding, bytes) => {
  await expect(runDryImport(bytes)).rejects.toThrow(
    new RegExp(`not UTF-8.*--encoding ${encoding}`),
  );
  await expectCleanResult(bytes, { encoding });
});

test('a position is the first line of its row, after multi-line cells and empty lines', async () => {
  const csv =
    'title,start,town,description\r\nBall,14/03/2027,Vic,"a\r\nb"\r\n\r\nFira,demà,Vic,"c\r\nd"';

  const { skippedRows } = await runDryImport(csv, { organiser: 'Ateneu' });

  expect(skippedRows).toMatchObject([{ position: 'line 5' }]);
});

test('a row with an unquoted delimiter is skipped instead of shifted', async () => {
  const { skippedRows } = await runDryImport(CLEAN_CSV.replace('8.5', '8,50'));

  expect(skippedRows).toEqual([
    { position: 'line 2', message: expect.stringContaining('8 cells and the header 7') },
  ]);
});

test.each([
  ['column "Aforament" was ignored.', { Aforament: '200' }],
  ['column "Preu (socis)" was ignored.', { 'Preu (socis)': '0' }],
  ['column "Cost" was ignored in favour of "Entrada".', { Cost: '900', Entrada: '5' }],
])('the header gets the warning: %s', async (message, cells) => {
  const { warnings } = await runDryImport(buildCsv([cells]));

  expect(warnings).toEqual([{ position: 'line 1', message }]);
});

test.each([
  ['The file is empty', '\n'],
  ['has no activities', 'title,start,town,organiser\n'],
  ['has no header row', 'Ball,14/03/2027,Vic'],
  ['has no "start" column', 'title,town,organiser\nBall,Vic,Ateneu'],
  ['--organiser NAME is not set', 'title,start,town\nBall,14/03/2027,Vic'],
  ['--town NAME is not set', 'title,start,organiser\nBall,14/03/2027,Ateneu'],
  ['two columns named "town"', 'title,start,town,Town,organiser\nBall,14/03/2027,Vic,Olot,Ateneu'],
  ['The row at line 3 is not valid CSV', CLEAN_CSV.replace('Ball', '"Ball')],
  [
    '"3/14/2027" at line 3 has the month first',
    buildCsv([{ start: '4/3/2027' }, { start: '3/14/2027' }]),
  ],
  ['over 100000 rows', `${CLEAN_CSV}${'a,,,,,,\n'.repeat(LIMITS.maxImportRows)}`],
])('the whole file is rejected: %s', async (expectedMessage, content) => {
  await expect(runDryImport(content)).rejects.toMatchObject({
    name: 'InputError',
    message: expect.stringContaining(expectedMessage),
  });
});

test('a file over maxImportFileBytes is rejected', async () => {
  const filePath = await writeAgendaFile('');
  await truncate(filePath, LIMITS.maxImportFileBytes + 1);

  await expect(runDryImport('', { filePath })).rejects.toThrow('the limit is 100 MiB');
});

test('a workbook is rejected with the way to convert it', async () => {
  await expect(runDryImport('PK', { extension: 'xlsx' })).rejects.toThrow('"CSV UTF-8"');
});

test('any text in any cell gives either a valid activity or a skipped row', async () => {
  const columns = fc.constantFrom(
    'id',
    'title',
    'description',
    'category',
    'start',
    'hora',
    'end',
    'address',
    'town',
    'lat',
    'price',
    'url',
    'organiser',
  );
  const texts = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
    fc.stringMatching(/^[\d/:., €h-]{1,16}$/),
  );
  const rows = fc.dictionary(columns, texts, { maxKeys: 3 });
  await fc.assert(
    fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t'), async (cells, delimiter) => {
      const { activities, skippedRows } = await runDryImport(buildCsv([cells], delimiter));

      const validActivities = activities.filter(
        (fields) => activityFieldsSchema.safeParse(fields).success,
      );
      expect([...validActivities, ...skippedRows]).toHaveLength(1);
    }),
  );
});
