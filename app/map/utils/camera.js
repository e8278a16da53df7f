// A camera is `{ lat, lng, zoom }`, an area is `{ lat, lng, radiusKm }`, and a viewport is a
// camera plus the `width` and `height` of the map in points.
import { LIMITS } from '@cercavila/functions/domain';

import { getOffset, getPointsPerKm } from './projection.js';
import { CAMERA_BOUNDS, getMaxZoom, MIN_ZOOM } from './tileSet.js';

/** A native map reports the zoom that it was given with an error below this. */
export const ZOOM_TOLERANCE = 0.05;

// The part of a viewport that a fitted area can fill. Controls cover the top of the map.
const AREA_FRACTION = { width: 0.9, height: 0.66 };

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

function getAreaRadiusPoints({ width, height }) {
  return Math.min(width * AREA_FRACTION.width, height * AREA_FRACTION.height) / 2;
}

function getFittingZoom({ lat, radiusKm }, size) {
  return Math.log2(getAreaRadiusPoints(size) / (radiusKm * getPointsPerKm({ lat, zoom: 0 })));
}

/** Returns the viewport that shows `target`, a camera or an area, within the drawn tiles. */
export function createViewport(target, size) {
  const lat = clamp(target.lat, CAMERA_BOUNDS.south, CAMERA_BOUNDS.north);
  const lng = clamp(target.lng, CAMERA_BOUNDS.west, CAMERA_BOUNDS.east);
  const requestedZoom = target.zoom ?? getFittingZoom(target, size);
  const zoom = clamp(requestedZoom, MIN_ZOOM, getMaxZoom({ lat, lng }));
  return { lat, lng, zoom, width: size.width, height: size.height };
}

/** Returns the area that the viewport shows, with a radiusKm that a search accepts. */
export function getSearchArea(viewport) {
  const radiusKm = Math.round(getAreaRadiusPoints(viewport) / getPointsPerKm(viewport));
  const { min, max } = LIMITS.radiusKm;
  return { lat: viewport.lat, lng: viewport.lng, radiusKm: clamp(radiusKm, min, max) };
}

/** @param {{ points: number, zoom: number }} tolerance */
export function isSameCamera(first, second, tolerance) {
  const { x, y } = getOffset(first, second);
  return (
    Math.hypot(x, y) <= tolerance.points && Math.abs(first.zoom - second.zoom) <= tolerance.zoom
  );
}
