import { z } from 'zod';

import { matchLiteralText } from '../domain/geocoder/matchPlaces.js';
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

// A venue outranks a corrected typo, and an address, which has only its town's coordinates.
function searchPlacesAndVenues(activities, searchText) {
  const venues = searchVenues(activities, searchText, MAX_VENUE_RESULTS);
  const places = searchPlaces(searchText).slice(0, MAX_PLACE_RESULTS - venues.length);
  const hasLiteralMatch = matchLiteralText(searchText).length > 0;
  return hasLiteralMatch ? [...places, ...venues] : [...venues, ...places];
}

export function createGeocodeRoutes({ searchIndex }) {
  async function geocode({ body: { searchText, lat, lng } }) {
    if (searchText === undefined) return { results: [findNearestPlace({ lat, lng })] };
    return { results: searchPlacesAndVenues(await searchIndex.getActivities(), searchText) };
  }

  return [{ name: 'geocode', access: 'public', schema: geocodeSchema, handle: geocode }];
}
