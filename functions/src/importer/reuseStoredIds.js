// The Generalitat's JSON identifies a row as "<code> <place>", and a CSV of the same agenda as
// "<code>", so their activity ids differ.
const getCode = ({ importSource }) => importSource.rowId.split(' ')[0];
const getKey = (activity) =>
  JSON.stringify([activity.organiserId, getCode(activity), activity.town]);

function findStoredIndex(candidates, activity) {
  const { rowId } = activity.importSource;
  const storedRowIds = candidates.map((candidate) => candidate.importSource.rowId);
  if (storedRowIds.includes(rowId)) return storedRowIds.indexOf(rowId);
  return storedRowIds.findIndex((storedRowId) => [storedRowId, rowId].includes(getCode(activity)));
}

/**
 * Returns validRows, where a row that was imported before from the other format has the id of
 * that stored activity, so that it updates the activity instead of duplicating it.
 */
export function reuseStoredIds(validRows, { activityById }) {
  const importedIds = new Set(validRows.map((row) => row.activity.id));
  const candidatesByKey = new Map();
  for (const stored of activityById.values()) {
    if (importedIds.has(stored.id) || !stored.importSource.rowId) continue;
    const key = getKey(stored);
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, []);
    candidatesByKey.get(key).push(stored);
  }
  if (candidatesByKey.size === 0) return validRows;

  return validRows.map((row) => {
    if (activityById.has(row.activity.id)) return row;
    const candidates = candidatesByKey.get(getKey(row.activity)) ?? [];
    const storedIndex = findStoredIndex(candidates, row.activity);
    if (storedIndex === -1) return row;
    const [{ id }] = candidates.splice(storedIndex, 1);
    return { ...row, activity: { ...row.activity, id } };
  });
}
