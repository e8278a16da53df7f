import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { importAgenda } from '../src/importer/importAgenda.js';
import { createFakeClock } from './createFakeClock.js';

const DEFAULT_CELLS = {
  title: 'Concert d’hivern',
  start: '2027-03-14 18:30',
  town: 'Vic',
  organiser: 'Ajuntament de Vic',
};

/** Returns CSV text with one valid row for each element of overridesList. */
export function buildCsv(overridesList, delimiter = ',') {
  const rows = overridesList.map((overrides) => ({ ...DEFAULT_CELLS, ...overrides }));
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const quoteCell = (text = '') => `"${text.replaceAll('"', '""')}"`;
  return [columns, ...rows.map((row) => columns.map((column) => quoteCell(row[column])))]
    .map((cells) => cells.join(delimiter))
    .join('\n');
}

/** Returns helpers that write agenda files to a directory that is removed after the test file. */
export function setUpAgendaFiles() {
  let directory;
  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'cercavila-'));
  });
  afterAll(() => rm(directory, { recursive: true }));

  async function writeAgendaFile(content, extension = 'csv') {
    const filePath = path.join(directory, `${randomUUID()}.${extension}`);
    await writeFile(filePath, content);
    return filePath;
  }

  /** Resolves to the ImportReport of a dry run without a database. */
  async function runDryImport(content, { extension, ...options } = {}) {
    const filePath = await writeAgendaFile(content, extension);
    return importAgenda(
      { db: null, clock: createFakeClock() },
      { filePath, isDryRun: true, ...options },
    );
  }

  return { writeAgendaFile, runDryImport };
}
