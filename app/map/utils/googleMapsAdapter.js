import { toLatLng } from './latLng.js';
import { getZoomForSpan, toCoordinates, toPosition } from './projection.js';
import { MAX_ZOOM, MIN_ZOOM } from './tileSet.js';

const ANIMATION_DURATION_MS = 350;

function toGoogleCamera(viewport) {
  // initialCamera throws without pitch and heading.
  return { center: toLatLng(viewport), zoom: viewport.zoom, pitch: 0, heading: 0 };
}

/**
 * Drives react-native-maps on Android. It sends cameras and never regions: fitting a region
 * crashes Google's SDK while the map has no size.
 */
export const googleMapsAdapter = {
  getInitialProps: (viewport) => ({ initialCamera: toGoogleCamera(viewport), mapType: 'none' }),
  getZoomLimitProps: () => ({ minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM }),
  setViewport: (map, viewport) => map.setCamera(toGoogleCamera(viewport)),
  animateViewport: (map, viewport) =>
    map.animateCamera(toGoogleCamera(viewport), { duration: ANIMATION_DURATION_MS }),

  /** A region's latitude is the mean of its edges, which in Mercator is south of the camera. */
  toCamera({ latitude, longitude: lng, latitudeDelta, longitudeDelta }, width) {
    const top = toPosition({ lat: latitude + latitudeDelta / 2, lng }, 0);
    const bottom = toPosition({ lat: latitude - latitudeDelta / 2, lng }, 0);
    const { lat } = toCoordinates({ x: top.x, y: (top.y + bottom.y) / 2 }, 0);
    return { lat, lng, zoom: getZoomForSpan(longitudeDelta, width) };
  },
};
