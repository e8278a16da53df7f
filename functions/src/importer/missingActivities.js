import { getActivityRef, getNextUpdatedAt } from '../activities/activityDocument.js';
import { getMadridDay, isPast, normaliseText } from '../domain/index.js';
import { invalidateShards } from '../search/shardVersions.js';
import { parseDate } from './fields/parseDate.js';

// A stored title can be a shortened form of the row's.
const KEY_LENGTH = 50;
const toKey = (text) => normaliseText(text).slice(0, KEY_LENGTH);

/** An invalid row has no activity id, so the best cell that it does have identifies it. */
function getIdentifyingTexts({ cells, unalignedValues, isWithdrawn }) {
  if (isWithdrawn) return [];
  return unalignedValues ?? [cells.id || cells.title || (parseDate(cells.start)?.day ?? '')];
}

/**
 * Returns the published activities that have not ended and that no row of the file refers to, by
 * start. A row that was skipped for a mistake still refers to its activity.
 */
export function findMissingActivities({ activityById }, { validRows, invalidRows }, now) {
  const importedIds = new Set(validRows.map((row) => row.activity.id));
  const invalidRowKeys = new Set(
    invalidRows.flatMap(getIdentifyingTexts).map(toKey).filter(Boolean),
  );
  const hasInvalidRow = ({ importSource, title, startAt }) =>
    [importSource.rowId, title, getMadridDay(startAt)].some((text) =>
      invalidRowKeys.has(toKey(text)),
    );

  return [...activityById.values()]
    .filter((activity) => !importedIds.has(activity.id) && activity.status === 'published')
    .filter((activity) => !isPast(activity, now) && !hasInvalidRow(activity))
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
}

export async function unpublishActivities({ db, clock }, activities) {
  const batch = db.batch();
  for (const activity of activities) {
    const updatedAt = getNextUpdatedAt(activity, clock.now());
    batch.update(getActivityRef(db, activity.id), { status: 'unpublished', updatedAt });
  }
  invalidateShards(
    db,
    batch,
    activities.map(({ id }) => id),
  );
  await batch.commit();
}
