// An entry is `{ id, activity, isWithdrawn }`; `activity` is null if the phone has no copy of it.
// A change is `{ activityId, isFavourite }`.
import { isPast } from '@cercavila/functions/domain';

export function indexEntries(entries) {
  return Object.fromEntries(entries.map((entry) => [entry.id, entry]));
}

/** Drops distanceKm, which holds only for the search that listed the activity. */
export function createEntry({ distanceKm, ...activity }) {
  return { id: activity.id, activity, isWithdrawn: false };
}

export function omitEntry({ ...entriesById }, activityId) {
  delete entriesById[activityId];
  return entriesById;
}

/** Returns the entries of a listFavourites response, with the unsent changes applied over them. */
export function mergeListResponse({ items, unavailableIds }, cachedEntriesById, pendingChanges) {
  const entriesById = indexEntries([
    ...items.map(createEntry),
    ...unavailableIds.map((id) => ({
      id,
      activity: cachedEntriesById[id]?.activity ?? null,
      isWithdrawn: true,
    })),
  ]);
  for (const { activityId, isFavourite } of pendingChanges) {
    const cachedEntry = cachedEntriesById[activityId];
    if (!isFavourite) delete entriesById[activityId];
    else if (cachedEntry) entriesById[activityId] ??= cachedEntry;
  }
  return entriesById;
}

/**
 * Returns `{ upcoming, past, undated }`. The first two are sorted by start, and `undated` holds the
 * entries without a copy of their activity.
 */
export function groupEntries(entriesById, now) {
  const entries = Object.values(entriesById);
  const datedEntries = entries
    .filter(({ activity }) => activity)
    .map((entry) => ({ entry, startMs: Date.parse(entry.activity.startAt) }))
    .sort(
      (first, second) =>
        first.startMs - second.startMs || (first.entry.id < second.entry.id ? -1 : 1),
    )
    .map(({ entry }) => entry);
  return {
    upcoming: datedEntries.filter(({ activity }) => !isPast(activity, now)),
    past: datedEntries.filter(({ activity }) => isPast(activity, now)),
    undated: entries.filter(({ activity }) => !activity),
  };
}
