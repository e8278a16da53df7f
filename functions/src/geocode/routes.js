import { z } from 'zod';

import {
  findNearestPlace,
  latitudeSchema,
  LIMITS,
  longitudeSchema,
  MAX_PLACE_RESULTS,
  searchPlaces,
} from '../domain/index.js';
import { searchVenues } from './searchVenues.js';

const MAX_VENUE_RESULTS = 4;

function requireWithoutSearchText(field) {
  return z.refine((body) => body.searchText !== undefined || body[field] !== undefined, {
    path: [field],
    error: `${field} is required when searchText is omitted`,
  });
}

const geocodeSchema = z
  .object({
    searchText: z.string().max(LIMITS.searchTextLength.max).optional(),
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
  })
  .check(requireWithoutSearchText('lat'), requireWithoutSearchText('lng'));

// A venue has exact coordinates, so it outranks an address, which has only its town's.
function mergeResults(places, venues) {
  const bestPlaces = places.slice(0, MAX_PLACE_RESULTS - venues.length);
  return places[0]?.kind === 'address' ? [...venues, ...bestPlaces] : [...bestPlaces, ...venues];
}

export function createGeocodeRoutes({ searchIndex }) {
  async function geocode({ body: { searchText, lat, lng } }) {
    if (searchText === undefined) return { results: [findNearestPlace({ lat, lng })] };
    const venues = searchVenues(await searchIndex.getActivities(), searchText, MAX_VENUE_RESULTS);
    return { results: mergeResults(searchPlaces(searchText), venues) };
  }

  return [{ name: 'geocode', access: 'public', schema: geocodeSchema, handle: geocode }];
}
