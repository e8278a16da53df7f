// `results` are `{ query, origin, fetchedAt, ongoing, scheduled }`. The last two are sections of
// `{ items, totalCount }`: the long-running matches and the rest.
import { isPast } from '@cercavila/functions/domain';
import { z } from 'zod';

import { storedActivitySchema } from '../../activity/utils/storedActivitySchema.js';
import { originSchema } from './origin.js';
import { getQueryHash, querySchema } from './searchQuery.js';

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

/** Removes the activities that ended, or whose organiser was hidden, after they were fetched. */
export function removeStaleItems(results, { now, excludedOrganiserIds }) {
  return mapSections(results, (section) => {
    const items = section.items.filter(
      (activity) => !isPast(activity, now) && !excludedOrganiserIds.includes(activity.organiserId),
    );
    const removedCount = section.items.length - items.length;
    return { ...section, items, totalCount: section.totalCount - removedCount };
  });
}

export function hasItems({ ongoing, scheduled }) {
  return ongoing.items.length + scheduled.items.length > 0;
}

/**
 * Returns true if the user selected the same in both `{ query, origin }`. A new day or a new
 * position of the phone is not a change of selection.
 */
export function isSameSelection(first, second) {
  const getOriginHash = ({ source, lat, lng }) => (source === 'picked' ? `${lat},${lng}` : source);
  return (
    getQueryHash(first.query) === getQueryHash(second.query) &&
    getOriginHash(first.origin) === getOriginHash(second.origin)
  );
}
