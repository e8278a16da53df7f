import { isPast } from '../domain/index.js';
import { createBatchRunner } from './createBatchRunner.js';
import { findMissingActivities, unpublishActivities } from './missingActivities.js';
import { parseAgenda } from './parseAgenda.js';
import { needsWrite, planRow } from './planRow.js';
import { readAgendaFile } from './readAgendaFile.js';
import { reuseStoredIds } from './reuseStoredIds.js';
import { buildStoredState, readOrganiserState } from './storedState.js';
import { writeRows } from './writeRows.js';

/**
 * @typedef {object} ImportReport What an import did or, in a dry run, would do.
 * @property {{ created, updated, unchanged, skipped, pruned }} counts
 * @property {{ position: string, message: string }[]} skippedRows
 * @property {{ position: string, message: string }[]} warnings
 * @property {{ id, title, startAt }[]} missingActivities Upcoming, and no longer in the file.
 * @property {number} pastCount The valid rows that have ended, which search does not show.
 * @property {object[]} activities The fields of every valid row.
 */

function buildReport({ file, agenda, rows, missingActivities, prunedActivities }, now) {
  const filterRows = (outcome) => rows.filter((row) => row.outcome === outcome);
  const skippedRows = [...agenda.invalidRows, ...filterRows('skipped')];
  const rowWarnings = agenda.validRows.flatMap(({ position, warnings }) =>
    warnings.map((message) => ({ position, message })),
  );
  return {
    counts: {
      created: filterRows('created').length,
      updated: filterRows('updated').length,
      unchanged: filterRows('unchanged').length,
      skipped: skippedRows.length,
      pruned: prunedActivities.length,
    },
    skippedRows: skippedRows.map(({ position, message }) => ({ position, message })),
    warnings: [...file.warnings, ...rowWarnings],
    missingActivities: missingActivities.map(({ id, title, startAt }) => ({ id, title, startAt })),
    pastCount: agenda.validRows.filter((row) => isPast(row.activity, now)).length,
    activities: agenda.validRows.map(({ activity: { importSource, ...fields } }) => fields),
  };
}

/** Resolves to the rows with their final outcomes. Pruning is last, so a failed run removes nothing. */
async function applyPlan(dependencies, { plannedRows, prunedActivities }, options) {
  const pendingRows = plannedRows.filter(needsWrite);
  const totalCount = pendingRows.length + prunedActivities.length;
  const runBatches = createBatchRunner({ ...options, totalCount });
  const writtenBatches = await runBatches(pendingRows, (batch) => writeRows(dependencies, batch));
  await runBatches(prunedActivities, (batch) => unpublishActivities(dependencies, batch));
  return [...plannedRows.filter((row) => !needsWrite(row)), ...writtenBatches.flat()];
}

/**
 * Publishes the activities of a CSV or Generalitat JSON file. A fault of the whole file rejects
 * with an InputError before anything is written.
 *
 * @param {{ db, clock }} dependencies A dry run accepts a null db, and then counts every row as new.
 * @param {object} options
 * @param {string} options.filePath
 * @param {string} [options.organiser] Fills empty organiser cells.
 * @param {string} [options.town] Locates the rows that have no town or coordinates.
 * @param {string} [options.encoding] A TextDecoder label; UTF-8 by default.
 * @param {boolean} [options.isDryRun]
 * @param {boolean} [options.shouldPrune] Unpublishes the report's missingActivities.
 * @param {number} [options.concurrency] The number of commits in flight.
 * @param {number} [options.maxWritesPerSecond]
 * @param {(progress: { completedCount, totalCount }) => void} [options.onProgress]
 * @returns {Promise<ImportReport>}
 */
export async function importAgenda({ db, clock }, options) {
  const now = clock.now();
  const file = await readAgendaFile(options.filePath, options);
  const { validRows, invalidRows } = parseAgenda(file.rows, { ...options, now });

  const organiserIds = [...new Set(validRows.map((row) => row.activity.organiserId))];
  const storedState = db ? await readOrganiserState(db, organiserIds) : buildStoredState();
  const agenda = { validRows: reuseStoredIds(validRows, storedState), invalidRows };
  const plannedRows = agenda.validRows.map((row) => planRow(row, storedState));
  const missingActivities = findMissingActivities(storedState, agenda, now);
  const prunedActivities = options.shouldPrune ? missingActivities : [];

  const rows = options.isDryRun
    ? plannedRows
    : await applyPlan({ db, clock }, { plannedRows, prunedActivities }, options);
  return buildReport({ file, agenda, rows, missingActivities, prunedActivities }, now);
}
