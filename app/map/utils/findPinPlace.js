import { findNearestPlace, getDistanceKm } from '@cercavila/functions/domain';

const MAX_ADJUSTMENT_KM = 0.5;
const MAX_ADDRESS_ADJUSTMENT_KM = 5;

/**
 * Returns the geocoder result that names a pin: the last chosen suggestion while it still applies.
 */
export function findPinPlace(coordinates, suggestion) {
  const nearestPlace = findNearestPlace(coordinates);
  if (!suggestion) return nearestPlace;

  const distanceKm = getDistanceKm(suggestion, coordinates);
  if (distanceKm <= (suggestion.kind === 'coordinates' ? 0 : MAX_ADJUSTMENT_KM)) return suggestion;

  // An address starts at its town's centre, and can be anywhere in or beside that town.
  const { town } = nearestPlace;
  const isNearby = town === suggestion.town || distanceKm <= MAX_ADDRESS_ADJUSTMENT_KM;
  return suggestion.kind === 'address' && isNearby
    ? { ...suggestion, town, detail: town }
    : nearestPlace;
}
