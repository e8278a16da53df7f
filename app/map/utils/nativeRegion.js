// Conversions to and from the shapes of react-native-maps.
import { REGION_CENTRE } from '@cercavila/functions/domain';

import { getPointsPerDegree, getPointsPerKm } from './projection.js';
import { MAX_ZOOM, MIN_ZOOM } from './tileSet.js';

const MAPKIT_FIELD_OF_VIEW_RADIANS = Math.PI / 6;
// The field of view is not documented, so the range is wider than the limits of createViewport.
const ZOOM_RANGE_MARGIN = 0.5;

export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function toRegion(viewport) {
  const longitudeDelta = viewport.width / getPointsPerDegree(viewport.zoom);
  // The map fits the whole region, so a flat one lets the width alone set the zoom.
  return { ...toLatLng(viewport), longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

export function fromRegion(region, width) {
  const zoom = Math.log2(width / region.longitudeDelta / getPointsPerDegree(0));
  return { ...fromLatLng(region), zoom };
}

/** Returns MapKit's zoom limits, as camera distances in metres, for a map `height` points high. */
export function getCameraZoomRange(height) {
  function getDistance(zoom) {
    const heightMetres = (1000 * height) / getPointsPerKm({ ...REGION_CENTRE, zoom });
    return heightMetres / 2 / Math.tan(MAPKIT_FIELD_OF_VIEW_RADIANS / 2);
  }
  return {
    minCenterCoordinateDistance: getDistance(MAX_ZOOM + ZOOM_RANGE_MARGIN),
    maxCenterCoordinateDistance: getDistance(MIN_ZOOM - ZOOM_RANGE_MARGIN),
  };
}
