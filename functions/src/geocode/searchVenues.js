import { buildNameKey, createWordPrefixMatcher } from '../domain/geocoder/nameKey.js';

const MIN_SEARCH_LENGTH = 3;

// searchIndex returns the same array until the data changes.
const entriesByActivities = new WeakMap();

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Returns a name key with its `venue` for each distinct address, the most used first. */
function buildEntries(activities) {
  const locatedActivities = activities.filter(
    ({ addressText, town, isLocationApproximate }) =>
      addressText && addressText !== town && !isLocationApproximate,
  );
  return groupBy(locatedActivities, ({ addressText, town }) => `${addressText}\n${town}`)
    .sort((first, second) => second.length - first.length)
    .map(([{ addressText, town, lat, lng }]) => ({
      ...buildNameKey(`${addressText} ${town}`),
      venue: { label: addressText, town, lat, lng, kind: 'venue', detail: town },
    }));
}

/** Returns at most maxCount venues of activities whose address and town match searchText. */
export function searchVenues(activities, searchText, maxCount) {
  const searchKey = buildNameKey(searchText);
  if (searchKey.compact.length < MIN_SEARCH_LENGTH) return [];
  if (!entriesByActivities.has(activities)) {
    entriesByActivities.set(activities, buildEntries(activities));
  }

  const matchesSearch = createWordPrefixMatcher(searchKey);
  const venueByKey = new Map();
  for (const entry of entriesByActivities.get(activities)) {
    if (venueByKey.size === maxCount) break;
    if (matchesSearch(entry) && !venueByKey.has(entry.compact)) {
      venueByKey.set(entry.compact, entry.venue);
    }
  }
  return [...venueByKey.values()];
}
