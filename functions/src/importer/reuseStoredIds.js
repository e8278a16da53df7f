// The Generalitat's JSON identifies a row as "<code> <place>", and a CSV of the same agenda as
// "<code>", so their activity ids differ.
const getCode = ({ importSource }) => importSource.rowId.split(' ')[0];
const getKey = (activity) =>
  JSON.stringify([activity.organiserId, getCode(activity), activity.town]);

/** A row with a place matches the bare code, and a bare code matches any of its places. */
function findStoredActivity(candidatesByRowId, activity) {
  const { rowId } = activity.importSource;
  const code = getCode(activity);
  if (candidatesByRowId.has(rowId)) return candidatesByRowId.get(rowId);
  return rowId === code ? candidatesByRowId.values().next().value : candidatesByRowId.get(code);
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
    if (!candidatesByKey.has(key)) candidatesByKey.set(key, new Map());
    candidatesByKey.get(key).set(stored.importSource.rowId, stored);
  }
  if (candidatesByKey.size === 0) return validRows;

  return validRows.map((row) => {
    if (activityById.has(row.activity.id)) return row;
    const candidatesByRowId = candidatesByKey.get(getKey(row.activity));
    const stored = candidatesByRowId && findStoredActivity(candidatesByRowId, row.activity);
    if (!stored) return row;
    candidatesByRowId.delete(stored.importSource.rowId);
    return { ...row, activity: { ...row.activity, id: stored.id } };
  });
}
