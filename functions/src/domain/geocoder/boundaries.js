// A boundary is an array of closed rings; a ring is an array of `{ lat, lng }`.
import { KM_PER_LATITUDE_DEGREE } from '../distance.js';

/** Applies the even-odd rule to all rings, which covers enclaves and exclaves. */
export function isInsideBoundary(rings, { lat, lng }) {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const from = ring[index - 1];
      const to = ring[index];
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLng = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
      if (lng < crossingLng) isInside = !isInside;
    }
  }
  return isInside;
}

function getOriginToSegmentDistance(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection = -(from.x * dx + from.y * dy) / (dx ** 2 + dy ** 2 || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(from.x + fraction * dx, from.y + fraction * dy);
}

/** Returns 0 inside the boundary, and otherwise the distance to its nearest edge. */
export function getBoundaryDistanceKm(rings, coordinates) {
  if (isInsideBoundary(rings, coordinates)) return 0;
  const lngScale = Math.cos((coordinates.lat * Math.PI) / 180);
  const project = ({ lat, lng }) => ({
    x: (lng - coordinates.lng) * lngScale,
    y: lat - coordinates.lat,
  });
  const distances = rings.flatMap((ring) =>
    ring.slice(1).map((to, index) => getOriginToSegmentDistance(project(ring[index]), project(to))),
  );
  return Math.min(...distances) * KM_PER_LATITUDE_DEGREE;
}

const UNITS_PER_DEGREE = 1000;
const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

/** Returns the ring as flat `lat, lng` integer offsets from centre, which are short to bundle. */
export function encodeRing(ring, centre) {
  return ring.flatMap(({ lat, lng }) => [
    toUnits(lat) - toUnits(centre.lat),
    toUnits(lng) - toUnits(centre.lng),
  ]);
}

export function decodeRing(offsets, centre) {
  return Array.from({ length: offsets.length / 2 }, (_, index) => ({
    lat: (toUnits(centre.lat) + offsets[2 * index]) / UNITS_PER_DEGREE,
    lng: (toUnits(centre.lng) + offsets[2 * index + 1]) / UNITS_PER_DEGREE,
  }));
}
