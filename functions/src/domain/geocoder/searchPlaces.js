import { isInRegion } from '../distance.js';
import { LIMITS } from '../limits.js';
import { findNearestPlace } from './findNearestPlace.js';
import { findTown } from './findTown.js';
import { matchAddress } from './matchAddress.js';
import { matchLiteralText, matchPlaces } from './matchPlaces.js';
import { parseCoordinates } from './parseCoordinates.js';
import { toPlaceResult } from './places.js';

export const MAX_PLACE_RESULTS = 8;

// Words that can precede any name: `barri de Gràcia`, `cerca de Vic`.
const LEADING_PHRASE_PATTERN =
  /^(barrio?|centr[eo]|ciutat|ciudad|poble|pueblo|comarca|ajuntament|ayuntamiento|(a )?prop|cerca|near) /i;

function toCoordinatesResult({ lat, lng }) {
  const { town } = findNearestPlace({ lat, lng });
  const label = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return { label, town, lat, lng, kind: 'coordinates', detail: town };
}

function removeLeadingPhrase(text) {
  const name = text.replace(LEADING_PHRASE_PATTERN, '');
  const hasMatch = (searchText) => matchLiteralText(searchText).length > 0;
  return name !== text && !hasMatch(text) && hasMatch(name) ? name : text;
}

function matchText(text) {
  const places = matchPlaces(removeLeadingPhrase(text));
  if (places.length > 0) return places;
  const qualifiedPlace = findTown(text);
  return qualifiedPlace ? [qualifiedPlace] : matchAddress(text);
}

/**
 * Returns the best `{ label, town, lat, lng, kind, detail }` results for a partly typed name,
 * "street, town" or pasted coordinates.
 */
export function searchPlaces(searchText) {
  const text = searchText.slice(0, LIMITS.searchTextLength.max);
  const coordinates = parseCoordinates(text);
  if (coordinates) return isInRegion(coordinates) ? [toCoordinatesResult(coordinates)] : [];
  return matchText(text).slice(0, MAX_PLACE_RESULTS).map(toPlaceResult);
}
