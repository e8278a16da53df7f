import { groupEntries } from './favouriteEntries.js';

function toEntryRow(entry) {
  return { key: entry.id, type: entry.isWithdrawn ? 'withdrawn' : 'activity', entry };
}

/**
 * Returns the `rows` of the Favourites list, and `missingCount`: the published favourites that have
 * no row until the list loads, because storage had no room for their copy.
 */
export function buildFavouriteRows(entriesById, { now, isPastExpanded }) {
  const { upcoming, past, undated } = groupEntries(entriesById, now);
  const undatedWithdrawn = undated.filter(({ isWithdrawn }) => isWithdrawn);
  const rows = [...upcoming, ...undatedWithdrawn].map(toEntryRow);

  if (past.length > 0) {
    if (rows.length === 0) rows.push({ key: 'noUpcoming', type: 'noUpcoming' });
    rows.push({
      key: 'pastHeading',
      type: 'pastHeading',
      total: past.length,
      isExpanded: isPastExpanded,
    });
    if (isPastExpanded) rows.push(...past.map(toEntryRow));
  }
  return { rows, missingCount: undated.length - undatedWithdrawn.length };
}
