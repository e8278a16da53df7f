import { REGION_CENTRE } from '@cercavila/functions/domain';

import { fromLatLng, toLatLng } from './latLng.js';
import { getPointsPerDegree, getPointsPerKm, getZoomForSpan } from './projection.js';
import { MAX_ZOOM, MIN_ZOOM } from './tileSet.js';

const FIELD_OF_VIEW_RADIANS = Math.PI / 6;
// The field of view is not documented, so the range is wider than the limits of createViewport.
const ZOOM_RANGE_MARGIN = 0.5;

function toRegion(viewport) {
  const longitudeDelta = viewport.width / getPointsPerDegree(viewport.zoom);
  // The map fits the whole region, so a flat one lets the width alone set the zoom.
  return { ...toLatLng(viewport), longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function getCameraDistanceMetres(zoom, height) {
  const heightMetres = (1000 * height) / getPointsPerKm({ ...REGION_CENTRE, zoom });
  return heightMetres / 2 / Math.tan(FIELD_OF_VIEW_RADIANS / 2);
}

/** Drives react-native-maps on iOS, where a camera has a distance and no zoom. */
export const mapKitAdapter = {
  getInitialProps: (viewport) => ({ initialRegion: toRegion(viewport) }),
  // The library compares minZoomLevel and maxZoomLevel with a zoom that is one too low.
  getZoomLimitProps: ({ height }) => ({
    cameraZoomRange: {
      minCenterCoordinateDistance: getCameraDistanceMetres(MAX_ZOOM + ZOOM_RANGE_MARGIN, height),
      maxCenterCoordinateDistance: getCameraDistanceMetres(MIN_ZOOM - ZOOM_RANGE_MARGIN, height),
    },
  }),
  setViewport: (map, viewport) => map.animateToRegion(toRegion(viewport), 0),
  animateViewport: (map, viewport) => map.animateToRegion(toRegion(viewport)),
  toCamera: (region, width) => ({
    ...fromLatLng(region),
    zoom: getZoomForSpan(region.longitudeDelta, width),
  }),
};
