// The extent of assets/tiles.zip. Run `npm run build:tiles` after changing a value.

export const TILE_PIXELS = 512;
export const MIN_ZOOM = 7;
export const MAX_ZOOM = 12;
const MAX_ZOOM_OUTSIDE_DETAIL_AREA = 9;

/** The range of the camera's centre, which contains all coordinates that isInRegion accepts. */
export const CAMERA_BOUNDS = { south: 40.02, north: 43.62, west: -0.87, east: 3.97 };

// A clockwise convex polygon around Catalonia and Andorra.
const DETAIL_AREA = [
  { lat: 42.9, lng: 0.6 },
  { lat: 42.82, lng: 1.35 },
  { lat: 42.47, lng: 3.38 },
  { lat: 41.8, lng: 3.3 },
  { lat: 41.25, lng: 2.25 },
  { lat: 40.46, lng: 0.62 },
  { lat: 40.64, lng: 0.1 },
  { lat: 41.75, lng: 0.26 },
];

function isInDetailArea({ lat, lng }) {
  return DETAIL_AREA.every((from, index) => {
    const to = DETAIL_AREA[(index + 1) % DETAIL_AREA.length];
    return (to.lng - from.lng) * (lat - from.lat) <= (to.lat - from.lat) * (lng - from.lng);
  });
}

/** Returns the highest zoom whose tiles fill a viewport centred on the coordinates. */
export function getMaxZoom(coordinates) {
  return isInDetailArea(coordinates) ? MAX_ZOOM : MAX_ZOOM_OUTSIDE_DETAIL_AREA;
}

export function getTileFileName({ zoom, x, y }) {
  return `${zoom}-${x}-${y}.png`;
}
