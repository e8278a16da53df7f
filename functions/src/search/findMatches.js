import { getDistanceKm, KM_PER_LATITUDE_DEGREE, LIMITS } from '../domain/index.js';
import { createFilter } from './createFilter.js';

const RADIUS_STEPS_KM = [5, 10, 25, 50, LIMITS.radiusKm.max];

/** Returns `{ activity, startMs, distanceKm }` for each entry that matches, in entries' order. */
export function findMatches(entries, query, now) {
  const origin = { lat: query.originLat, lng: query.originLng };
  // A cheap bound that rejects most entries. The extra kilometre absorbs rounding errors.
  const maxLatDifference = (query.radiusKm + 1) / KM_PER_LATITUDE_DEGREE;
  const matchesFilter = createFilter(query, now);
  const matches = [];
  for (const entry of entries) {
    if (Math.abs(entry.lat - origin.lat) > maxLatDifference || !matchesFilter(entry)) continue;
    const { activity, startMs } = entry;
    const distanceKm = getDistanceKm(origin, entry);
    if (distanceKm <= query.radiusKm) matches.push({ activity, startMs, distanceKm });
  }
  return matches;
}

/** Returns `{ radiusKm, extraCount }` for the next radius step that adds matches, or null. */
export function findWiderRadius(entries, query, now) {
  const extraMatches = findMatches(
    entries,
    { ...query, radiusKm: LIMITS.radiusKm.max },
    now,
  ).filter(({ distanceKm }) => distanceKm > query.radiusKm);

  const steps = RADIUS_STEPS_KM.map((radiusKm) => ({
    radiusKm,
    extraCount: extraMatches.filter(({ distanceKm }) => distanceKm <= radiusKm).length,
  }));
  return steps.find(({ extraCount }) => extraCount > 0) ?? null;
}
