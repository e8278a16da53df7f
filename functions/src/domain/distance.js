import { REGION_CENTRE, REGION_RADIUS_KM } from './constants.js';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance between two `{ lat, lng }` coordinates. */
export function getDistanceKm(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosineProduct * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isInRegion(coordinates) {
  return getDistanceKm(REGION_CENTRE, coordinates) <= REGION_RADIUS_KM;
}
