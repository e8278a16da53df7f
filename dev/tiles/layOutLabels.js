import { toPosition } from '@cercavila/app/map/utils/projection.js';

const MAX_LINE_LENGTH = 14;
const LINE_HEIGHT = 1.15;
const DOT_GAP = 2;
// The free space around a label at each zoom. More of it leaves an overview fewer labels.
const MARGIN_BY_ZOOM = { 6: 8, 7: 8, 8: 10, 9: 12, 10: 9 };
const MIN_MARGIN = 6;

// Directions from the coordinates to the text. Below comes first: a marker covers what is above.
const DOT_DIRECTIONS = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
];
const AREA_DIRECTIONS = [
  [0, 0],
  [0, 1],
  [0, -1],
];

export function isOverlapping(first, second, margin = 0) {
  return (
    first.left - margin < second.right &&
    second.left < first.right + margin &&
    first.top - margin < second.bottom &&
    second.top < first.bottom + margin
  );
}

function createBox({ x, y }, width, height) {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

/** Splits a long text at the space nearest to its middle. */
function wrapText(text) {
  const getImbalance = (index) => Math.abs(index - text.length / 2);
  const [breakIndex] = [...text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  if (text.length <= MAX_LINE_LENGTH || breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex), text.slice(breakIndex + 1)];
}

function listPlacements(label, { zoom, style, measureText }) {
  const position = toPosition(label, zoom);
  const lines = wrapText(label.text);
  const width = Math.max(...lines.map((line) => measureText(line, style)));
  const height = lines.length * style.size * LINE_HEIGHT;
  const { dotRadius = 0 } = style;
  const dotBoxes = dotRadius ? [createBox(position, 2 * dotRadius, 2 * dotRadius)] : [];

  return (dotRadius ? DOT_DIRECTIONS : AREA_DIRECTIONS).map(([xSign, ySign]) => {
    const x = position.x + xSign * (dotRadius + 2 * DOT_GAP + width / 2);
    const y = position.y + ySign * (style.maxShift ?? dotRadius + DOT_GAP + height / 2);
    const textBox = createBox({ x, y }, width, height);
    return { lines, style, position, textBox, boxes: [textBox, ...dotBoxes] };
  });
}

/**
 * Returns `{ lines, style, position, textBox, boxes }` for the labels that fit at a zoom, by
 * priority. The layout spans all tiles, so a label on a tile edge is drawn whole across both.
 * @param {object} options `measureText(text, style)` returns a width in points.
 */
export function layOutLabels(labels, { zoom, styles, measureText }) {
  const margin = MARGIN_BY_ZOOM[zoom] ?? MIN_MARGIN;
  const visibleLabels = labels
    .filter(({ minZoom, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom)
    .sort((first, second) => second.priority - first.priority);
  const occupiedBoxes = [];
  const isFree = (box) => !occupiedBoxes.some((other) => isOverlapping(box, other, margin));

  const placements = [];
  for (const label of visibleLabels) {
    const candidates = listPlacements(label, { zoom, style: styles[label.style], measureText });
    const placement = candidates.find(({ boxes }) => boxes.every(isFree));
    if (!placement) continue;
    placements.push(placement);
    occupiedBoxes.push(...placement.boxes);
  }
  return placements;
}
