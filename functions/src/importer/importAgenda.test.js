import { buildCsv, setUpAgendaFiles } from '../../testing/setUpAgendaFiles.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { COLLECTIONS } from '../collections.js';
import { findTown } from '../domain/index.js';
import { suspendOrganiser } from '../moderation/suspension.js';
import { takeDownActivity } from '../moderation/takedown.js';
import { getShardVersionsRef } from '../search/shardVersions.js';
import { BATCH_SIZE } from './createBatchRunner.js';
import { importAgenda } from './importAgenda.js';
import { getImportedOrganiserId } from './importIds.js';

const backend = setUpBackend();
const { writeAgendaFile } = setUpAgendaFiles();

const CONCERT = { id: '1', title: 'Concert', start: '2027-03-14 18:30' };
const FAIR = { id: '2', title: 'Fira', start: '2027-03-20' };
const TWO_BATCHES = Array.from({ length: BATCH_SIZE + 1 }, (_, index) => ({ id: `${index}` }));

async function importRows(rows, options) {
  return importAgenda(backend, {
    filePath: await writeAgendaFile(buildCsv(rows)),
    concurrency: 1,
    ...options,
  });
}

async function searchAroundVic() {
  const { lat, lng } = findTown('Vic');
  const query = { originLat: lat, originLng: lng, radiusKm: 5 };
  return (await backend.callRoute('searchActivities', query)).body;
}

async function searchTitles() {
  return (await searchAroundVic()).items.map((item) => item.title);
}

async function getUpdateTimes() {
  const { docs } = await backend.db.collection(COLLECTIONS.activities).get();
  return [...docs, await getShardVersionsRef(backend.db).get()].map(
    (snapshot) => snapshot.updateTime,
  );
}

test('imported activities appear in a search that was already cached', async () => {
  await searchTitles();

  const { counts } = await importRows([CONCERT, FAIR]);

  expect(counts).toEqual({ created: 2, updated: 0, unchanged: 0, skipped: 0, pruned: 0 });
  expect(await searchTitles()).toEqual(['Concert', 'Fira']);
});

test('an unchanged file writes nothing', async () => {
  await importRows([CONCERT, FAIR]);
  const updateTimes = await getUpdateTimes();
  backend.clock.setNow('2027-01-20T09:00:00Z');

  const { counts } = await importRows([FAIR, CONCERT]);

  expect(counts.unchanged).toBe(2);
  expect(await getUpdateTimes()).toEqual(updateTimes);
});

test('a changed row updates its activity and keeps createdAt', async () => {
  await importRows([CONCERT]);
  const [{ id, createdAt }] = (await searchAroundVic()).items;
  backend.clock.setNow('2027-01-20T09:00:00Z');

  const { counts } = await importRows([{ ...CONCERT, title: 'Recital' }]);

  expect(counts.updated).toBe(1);
  expect((await searchAroundVic()).items).toMatchObject([{ id, createdAt, title: 'Recital' }]);
});

test('a dry run reports the changes and writes nothing', async () => {
  await importRows([CONCERT]);

  const { counts } = await importRows([FAIR], { isDryRun: true, shouldPrune: true });

  expect(counts).toMatchObject({ created: 1, pruned: 1 });
  expect(await searchTitles()).toEqual(['Concert']);
});

test('an interrupted import continues when it is run again', async () => {
  const onProgress = () => Promise.reject(new Error('Interrupted'));
  await expect(importRows(TWO_BATCHES, { onProgress })).rejects.toThrow('Interrupted');

  const { counts } = await importRows(TWO_BATCHES);

  expect(counts).toMatchObject({ created: 1, unchanged: BATCH_SIZE });
  expect((await searchAroundVic()).totalCount).toBe(BATCH_SIZE + 1);
});

test('an import stops if another one creates the same activity meanwhile', async () => {
  const onProgress = () => importRows(TWO_BATCHES.slice(-1));

  await expect(importRows(TWO_BATCHES, { onProgress })).rejects.toThrow('Another import');
});

describe('an activity that the file no longer has', () => {
  test('is listed and stays published', async () => {
    await importRows([CONCERT, FAIR]);

    const { missingActivities } = await importRows([CONCERT]);

    expect(missingActivities).toMatchObject([{ title: 'Fira' }]);
    expect(await searchTitles()).toEqual(['Concert', 'Fira']);
  });

  test('is unpublished by shouldPrune until its row returns', async () => {
    await importRows([CONCERT, FAIR]);

    await importRows([CONCERT], { shouldPrune: true });
    expect(await searchTitles()).toEqual(['Concert']);

    await importRows([CONCERT, FAIR]);
    expect(await searchTitles()).toEqual(['Concert', 'Fira']);
  });

  test('is not listed if it has ended or belongs to another organiser', async () => {
    await importRows([
      { id: '3', start: '2026-12-24' },
      { ...FAIR, organiser: 'Coral' },
    ]);

    expect((await importRows([CONCERT])).missingActivities).toEqual([]);
  });
});

test.each([
  ['an id', FAIR, { title: '', start: 'demà' }],
  ['no id and a bad start', { ...FAIR, id: '' }, { start: 'demà' }],
  ['no id and no title', { ...FAIR, id: '' }, { title: '' }],
  ['no organiser', FAIR, { organiser: '' }],
])('a skipped row with %s keeps its activity from being pruned', async (_, row, mistake) => {
  await importRows([CONCERT, row]);

  const { counts } = await importRows([CONCERT, { ...row, ...mistake }], { shouldPrune: true });

  expect(counts).toMatchObject({ skipped: 1, pruned: 0 });
});

test('shouldPrune unpublishes the activity of a cancelled row', async () => {
  await importRows([CONCERT, FAIR]);

  await importRows([CONCERT, { ...FAIR, status: 'Suspendida' }], { shouldPrune: true });

  expect(await searchTitles()).toEqual(['Concert']);
});

describe('moderation', () => {
  test('an import does not undo a takedown', async () => {
    const { activities } = await importRows([CONCERT]);
    await takeDownActivity(backend, activities[0].id);

    const { skippedRows } = await importRows([{ ...CONCERT, title: 'Recital' }]);

    expect(skippedRows[0].message).toContain('was taken down');
    expect(await searchTitles()).toEqual([]);
  });

  test('an import does not undo a takedown made while it runs', async () => {
    const { activities } = await importRows([{ ...TWO_BATCHES.at(-1), title: 'Recital' }]);
    const onProgress = () => takeDownActivity(backend, activities[0].id);

    const { counts } = await importRows(TWO_BATCHES, { onProgress });

    expect(counts).toMatchObject({ created: BATCH_SIZE, updated: 0, skipped: 1 });
  });

  test('the rows of a suspended organiser are skipped, in any letter case', async () => {
    const { activities } = await importRows([CONCERT]);
    await suspendOrganiser(backend, activities[0].organiserId);

    const { counts } = await importRows([CONCERT, { ...FAIR, organiser: 'AJUNTAMENT DE VIC' }]);

    expect(counts.skipped).toBe(2);
    expect(await searchTitles()).toEqual([]);
  });

  test('a suspension made while an import runs stops its remaining rows', async () => {
    const onProgress = () => suspendOrganiser(backend, getImportedOrganiserId('Ajuntament de Vic'));

    const { counts } = await importRows(TWO_BATCHES, { onProgress });

    expect(counts).toMatchObject({ created: BATCH_SIZE, skipped: 1 });
  });
});

test.each([
  [['7'], ['7 teatre'], 1],
  [['7 teatre'], ['7'], 1],
  [['7'], ['7 teatre', '7 museu'], 2],
  [['7 teatre'], ['7 museu'], 2],
])(
  'the row ids %j, then twice %j, give %i activities',
  async (firstIds, laterIds, expectedCount) => {
    for (const rowIds of [firstIds, laterIds, laterIds]) {
      await importRows(rowIds.map((id) => ({ ...CONCERT, id })));
    }

    expect((await searchAroundVic()).totalCount).toBe(expectedCount);
  },
);
