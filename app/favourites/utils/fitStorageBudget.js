import { groupEntries, indexEntries } from './favouriteEntries.js';

// Android cannot read a stored value over 2 MB, and the ids of 2,000 entries take 0.25 MB.
const ACTIVITY_BUDGET_BYTES = 1_250_000;

const byteCountByActivity = new WeakMap();

function getByteCount(activity) {
  if (!byteCountByActivity.has(activity)) {
    byteCountByActivity.set(activity, new TextEncoder().encode(JSON.stringify(activity)).length);
  }
  return byteCountByActivity.get(activity);
}

/**
 * Returns every entry, with the copies of as many activities as storage can hold: the next ones
 * first, then the most recent past ones.
 */
export function fitStorageBudget(entriesById, now) {
  const { upcoming, past, undated } = groupEntries(entriesById, now);
  let totalByteCount = 0;
  const datedEntries = [...upcoming, ...past.reverse()].map((entry) => {
    totalByteCount += getByteCount(entry.activity);
    return totalByteCount <= ACTIVITY_BUDGET_BYTES ? entry : { ...entry, activity: null };
  });
  return indexEntries([...datedEntries, ...undated]);
}
