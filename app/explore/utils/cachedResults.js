// `results` are `{ query, origin, fetchedAt, ongoing, scheduled }`. The last two are sections of
// `{ items, totalCount }`: the long-running matches and the rest.
import { getMadridDay, isPast, toMadridInstant } from '@cercavila/functions/domain';
import { max } from 'date-fns/max';
import { z } from 'zod';

import { storedActivitySchema } from '../../activity/utils/storedActivitySchema.js';
import { originSchema } from './origin.js';
import { getQueryHash, getSearchedDays, querySchema, removePastDays } from './searchQuery.js';

// Android cannot read a stored value over 2 MB. Two sections at 3 bytes a character stay below it.
const MAX_SECTION_JSON_LENGTH = 250_000;

const sectionSchema = z.object({ items: z.array(storedActivitySchema), totalCount: z.int() });

export const cachedResultsSchema = z.object({
  query: querySchema,
  origin: originSchema,
  fetchedAt: z.iso.datetime(),
  ongoing: sectionSchema,
  scheduled: sectionSchema,
});

function mapSections(results, mapSection) {
  return {
    ...results,
    ongoing: mapSection(results.ongoing),
    scheduled: mapSection(results.scheduled),
  };
}

function truncateSection({ items, totalCount }) {
  const storedItems = [];
  let jsonLength = 0;
  for (const item of items) {
    jsonLength += JSON.stringify(item).length;
    if (jsonLength > MAX_SECTION_JSON_LENGTH) break;
    storedItems.push(item);
  }
  return { items: storedItems, totalCount };
}

/** Returns the results with as many leading items as fit in one stored value. */
export function truncateForStorage(results) {
  return mapSections(results, truncateSection);
}

/** Returns the first instant that the query searches. On a Monday, the weekend is the next one. */
function getSearchStart(query, now) {
  const today = getMadridDay(now);
  const { dateFrom = today } = getSearchedDays(removePastDays(query, today), today);
  return max([now, toMadridInstant(dateFrom)]);
}

/** Removes the activities that now end before the searched days, or whose organiser is hidden. */
export function removeStaleItems(results, { now, excludedOrganiserIds }) {
  const searchStart = getSearchStart(results.query, now);
  return mapSections(results, (section) => {
    const items = section.items.filter(
      (activity) =>
        !isPast(activity, searchStart) && !excludedOrganiserIds.includes(activity.organiserId),
    );
    const removedCount = section.items.length - items.length;
    return { ...section, items, totalCount: section.totalCount - removedCount };
  });
}

/** A section can have a next page after removeStaleItems has removed every loaded item. */
export function hasMatches({ ongoing, scheduled }) {
  return [ongoing, scheduled].some(({ items, hasNextPage }) => items.length > 0 || hasNextPage);
}

/**
 * Returns true if the user selected the same in both `{ query, origin }`. A new day or a new
 * position of the phone is not a change of selection.
 */
export function isSameSelection(first, second, today) {
  const getOriginHash = ({ source, lat, lng }) => (source === 'picked' ? `${lat},${lng}` : source);
  return (
    getQueryHash(removePastDays(first.query, today)) ===
      getQueryHash(removePastDays(second.query, today)) &&
    getOriginHash(first.origin) === getOriginHash(second.origin)
  );
}
