import { getDistanceKm } from '../distance.js';
import { decodeRing, getBoundaryDistanceKm, isInsideBoundary } from './boundaries.js';
import { createLazyValue } from './createLazyValue.js';
import { getEncodedBoundaries } from './places.generated.js';
import { getPlaces, toPlaceResult } from './places.js';

// About 3 km: the simplified coastline leaves out beaches and harbours.
const BOUNDS_MARGIN_DEGREES = 0.03;
// A simplified boundary can cut through a settlement, so a centre this close overrides it.
const CENTRE_RADIUS_KM_BY_KIND = { municipality: 0.6, neighbourhood: 0.25, locality: 0.25 };
const LOCALITY_RADIUS_KM = 1.5;

function getRange(values) {
  return {
    min: Math.min(...values) - BOUNDS_MARGIN_DEGREES,
    max: Math.max(...values) + BOUNDS_MARGIN_DEGREES,
  };
}

/** Returns each municipality with its boundary rings, their bounds and its localities. */
const getAreas = createLazyValue(() => {
  const encodedBoundaries = getEncodedBoundaries();
  const localities = getPlaces().filter((place) => place.kind !== 'municipality');
  return getPlaces()
    .filter((place) => place.kind === 'municipality')
    .map((municipality) => {
      const { ineCode } = municipality;
      const rings = encodedBoundaries[ineCode].map((ring) => decodeRing(ring, municipality));
      const vertices = rings.flat();
      return {
        municipality,
        rings,
        latRange: getRange(vertices.map((vertex) => vertex.lat)),
        lngRange: getRange(vertices.map((vertex) => vertex.lng)),
        localities: localities.filter((locality) => locality.ineCode === ineCode),
      };
    });
});

function findMinimum(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

function findNearbyAreas({ lat, lng }) {
  return getAreas().filter(
    ({ latRange, lngRange }) =>
      lat >= latRange.min && lat <= latRange.max && lng >= lngRange.min && lng <= lngRange.max,
  );
}

function findArea(coordinates) {
  const nearbyAreas = findNearbyAreas(coordinates);
  const getPinDistanceKm = (place) => getDistanceKm(place, coordinates);
  const closeCentres = nearbyAreas
    .flatMap(({ municipality, localities }) => [municipality, ...localities])
    .filter((place) => getPinDistanceKm(place) <= CENTRE_RADIUS_KM_BY_KIND[place.kind]);
  const closestTown = findMinimum(closeCentres, getPinDistanceKm)?.town;
  return (
    nearbyAreas.find(({ municipality }) => municipality.town === closestTown) ??
    nearbyAreas.find(({ rings }) => isInsideBoundary(rings, coordinates)) ??
    findMinimum(nearbyAreas, ({ rings }) => getBoundaryDistanceKm(rings, coordinates)) ??
    findMinimum(getAreas(), ({ municipality }) => getPinDistanceKm(municipality))
  );
}

/**
 * Names a pin. `town` is the municipality that contains the coordinates, or the nearest one for a
 * pin outside Catalonia. The result is a neighbourhood or locality of it where one is close.
 */
export function findNearestPlace(coordinates) {
  const { municipality, localities } = findArea(coordinates);
  const getPinDistanceKm = (place) => getDistanceKm(place, coordinates);
  const closePlaces = localities.filter((place) => getPinDistanceKm(place) <= LOCALITY_RADIUS_KM);
  return toPlaceResult(findMinimum([municipality, ...closePlaces], getPinDistanceKm));
}
