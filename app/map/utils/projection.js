// Web Mercator. A position is `{ x, y }` in points from the world's north-west corner at a zoom.
import { KM_PER_LATITUDE_DEGREE } from '@cercavila/functions/domain';

export const TILE_POINTS = 256;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function getPointsPerDegree(zoom) {
  return (TILE_POINTS * 2 ** zoom) / 360;
}

/** Returns the zoom at which longitudeDelta degrees take `width` points. */
export function getZoomForSpan(longitudeDelta, width) {
  return Math.log2(width / longitudeDelta / getPointsPerDegree(0));
}

export function getPointsPerKm({ lat, zoom }) {
  return getPointsPerDegree(zoom) / (KM_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function toPosition({ lat, lng }, zoom) {
  const mercatorLat = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const scale = getPointsPerDegree(zoom);
  return { x: (180 + lng) * scale, y: (180 - mercatorLat) * scale };
}

export function toCoordinates({ x, y }, zoom) {
  const scale = getPointsPerDegree(zoom);
  const lat = Math.atan(Math.sinh((180 - y / scale) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { lat, lng: x / scale - 180 };
}

/** Returns the coordinates that lie `offset.x` points right of and `offset.y` below the camera. */
export function getCoordinatesAtOffset(camera, offset) {
  const { x, y } = toPosition(camera, camera.zoom);
  return toCoordinates({ x: x + offset.x, y: y + offset.y }, camera.zoom);
}

/** The inverse of getCoordinatesAtOffset. */
export function getOffset(camera, coordinates) {
  const centre = toPosition(camera, camera.zoom);
  const { x, y } = toPosition(coordinates, camera.zoom);
  return { x: x - centre.x, y: y - centre.y };
}
