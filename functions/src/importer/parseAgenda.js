import { hash } from 'node:crypto';

import { quoteValue } from './fields/text.js';
import { getImportedActivityId, getImportedOrganiserId } from './importIds.js';
import { normaliseCells } from './normaliseCells.js';
import { parseRow } from './parseRow.js';
import { RowError } from './RowError.js';

function buildActivity(rowId, fields) {
  const contentHash = hash('sha256', JSON.stringify(fields), 'base64url');
  return {
    id: getImportedActivityId(rowId, fields),
    organiserId: getImportedOrganiserId(fields.organiserName),
    ...fields,
    importSource: { rowId, contentHash },
  };
}

function assertUnique({ importSource }, earlierRow) {
  if (!earlierRow) return;
  if (importSource.contentHash === earlierRow.activity.importSource.contentHash) {
    throw new RowError(`the row repeats ${earlierRow.position}.`);
  }
  const key = importSource.rowId ? `id ${quoteValue(importSource.rowId)}` : 'title, start and town';
  throw new RowError(`${earlierRow.position} has the same ${key}. Give each row its own id.`);
}

/**
 * Returns the `validRows`, each with its `activity` and `warnings`, and the `invalidRows`, each
 * with a `message`. organiser fills empty organiser cells, and town the rows with no location.
 *
 * @param {import('./readAgendaFile.js').AgendaRow[]} rawRows
 */
export function parseAgenda(rawRows, { now, organiser, town }) {
  const defaultCells = normaliseCells({ organiser, town });
  const rowByActivityId = new Map();
  const invalidRows = [];

  for (const rawRow of rawRows) {
    const row = { ...rawRow, cells: normaliseCells(rawRow.cells) };
    row.cells.organiser ||= defaultCells.organiser;
    if (!row.cells.lat) row.cells.town ||= defaultCells.town;
    const warnings = [];
    const warn = (message) => warnings.push(message);
    try {
      const activity = buildActivity(row.cells.id, parseRow(row, { now, warn }));
      assertUnique(activity, rowByActivityId.get(activity.id));
      rowByActivityId.set(activity.id, { position: row.position, activity, warnings });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      invalidRows.push({ ...row, message: error.message });
    }
  }
  return { validRows: [...rowByActivityId.values()], invalidRows };
}
