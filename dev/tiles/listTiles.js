import { TILE_POINTS, toCoordinates, toPosition } from '@cercavila/app/map/utils/projection.js';
import { CAMERA_BOUNDS, getMaxZoom } from '@cercavila/app/map/utils/tileSet.js';

// About twice a phone's map: iOS draws tiles pixel for pixel, so a 3x screen shows more of them.
const COVERED_SIZE = { width: 960, height: 1360 };
const SAMPLE_STEP_POINTS = 64;

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/**
 * Returns the `{ x, y }` indexes of the grid cells that the rectangle between two positions
 * touches.
 */
function listCells(topLeft, bottomRight, cellSize) {
  const listIndexes = (axis) =>
    listRange(Math.floor(topLeft[axis] / cellSize), Math.floor(bottomRight[axis] / cellSize));
  return listIndexes('x').flatMap((x) => listIndexes('y').map((y) => ({ x, y })));
}

/** Returns the `{ zoom, x, y }` tiles of a viewport whose zoom is an integer. */
export function listViewportTiles({ zoom, width, height, ...centre }) {
  const { x, y } = toPosition(centre, zoom);
  const topLeft = { x: x - width / 2, y: y - height / 2 };
  const bottomRight = { x: x + width / 2, y: y + height / 2 };
  return listCells(topLeft, bottomRight, TILE_POINTS).map((cell) => ({ zoom, ...cell }));
}

/** Returns the tiles of a zoom that a map can request, from a camera at that zoom or one below. */
export function listTiles(zoom) {
  const { north, west, south, east } = CAMERA_BOUNDS;
  const topLeft = toPosition({ lat: north, lng: west }, zoom);
  const bottomRight = toPosition({ lat: south, lng: east }, zoom);
  const tiles = listCells(topLeft, bottomRight, SAMPLE_STEP_POINTS)
    .map(({ x, y }) =>
      toCoordinates({ x: x * SAMPLE_STEP_POINTS, y: y * SAMPLE_STEP_POINTS }, zoom),
    )
    .filter((centre) => zoom <= getMaxZoom(centre) + 1)
    .flatMap((centre) => listViewportTiles({ ...centre, zoom, ...COVERED_SIZE }));
  return [...new Map(tiles.map((tile) => [`${tile.x},${tile.y}`, tile])).values()];
}
