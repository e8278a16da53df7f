import { toPosition } from '@cercavila/app/map/utils/projection.js';
import { Path2D } from '@napi-rs/canvas';

import { isOverlapping } from './layOutLabels.js';

function getBounds(positions) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of positions) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The Cohen–Sutherland code of a position: 0 inside the box, and one bit for each side outside. */
function getOutcode({ x, y }, box) {
  return (x < box.left) | ((x > box.right) << 1) | ((y < box.top) << 2) | ((y > box.bottom) << 3);
}

/** Drops the positions that do not affect the drawing inside the box. */
function cropPositions(positions, box) {
  const outcodes = positions.map((position) => getOutcode(position, box));
  return positions.filter((position, index) => {
    const outcode = outcodes[index];
    return outcode === 0 || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
}

/** Returns `getPath(box)`: the Path2D of the shape's part in a box within `extent`, or null. */
export function projectShape(shape, zoom, extent) {
  const lines = shape.map((vertices) => {
    const positions = vertices.map(([lng, lat]) => toPosition({ lat, lng }, zoom));
    return { positions: cropPositions(positions, extent), bounds: getBounds(positions) };
  });

  return function getPath(box) {
    const visibleLines = lines.filter(({ bounds }) => isOverlapping(bounds, box));
    if (visibleLines.length === 0) return null;
    const path = new Path2D();
    for (const { positions } of visibleLines) {
      const [first, ...rest] = cropPositions(positions, box);
      path.moveTo(first.x, first.y);
      rest.forEach(({ x, y }) => path.lineTo(x, y));
    }
    return path;
  };
}
