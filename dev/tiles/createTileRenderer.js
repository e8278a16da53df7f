import { getPointsPerKm, TILE_POINTS } from '@cercavila/app/map/utils/projection.js';
import { TILE_PIXELS } from '@cercavila/app/map/utils/tileSet.js';
import { REGION_CENTRE } from '@cercavila/functions/domain';
import { createCanvas } from '@napi-rs/canvas';

import { drawLabel, measureLabelText } from './drawLabel.js';
import { isOverlapping, layOutLabels } from './layOutLabels.js';
import { LABEL_STYLES, LINE_STYLES } from './mapStyle.js';
import { MAP_COLORS } from './palette.js';
import { projectShape } from './projectShape.js';

const PIXELS_PER_POINT = TILE_PIXELS / TILE_POINTS;
const SHALLOWS_WIDTH = 8;
// The municipalities' own coastline is coarser than the land's, so their fill extends this far.
const BLEED_KM = 1.5;

function createContext() {
  const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');
  context.lineJoin = 'round';
  context.lineCap = 'round';
  return context;
}

function createTileContext({ x, y }) {
  const context = createContext();
  context.setTransform(
    PIXELS_PER_POINT,
    0,
    0,
    PIXELS_PER_POINT,
    -x * TILE_PIXELS,
    -y * TILE_PIXELS,
  );
  return context;
}

function fillPath(context, path, color) {
  context.fillStyle = color;
  if (path) context.fill(path);
}

function strokePath(context, path, color, width) {
  context.strokeStyle = color;
  context.lineWidth = width;
  if (path) context.stroke(path);
}

function drawInside(context, clipPath, draw) {
  if (!clipPath) return;
  context.save();
  context.clip(clipPath);
  draw();
  context.restore();
}

/** Returns the box around the tiles, with a margin for the strokes that reach into them. */
function getDrawingBox(tiles, bleed) {
  const margin = Math.max(bleed, SHALLOWS_WIDTH);
  const getStart = (axis) => Math.min(...tiles.map((tile) => tile[axis])) * TILE_POINTS - margin;
  const getEnd = (axis) => Math.max(...tiles.map((tile) => tile[axis] + 1)) * TILE_POINTS + margin;
  return { left: getStart('x'), right: getEnd('x'), top: getStart('y'), bottom: getEnd('y') };
}

function projectLayers(layers, zoom, tiles) {
  const bleed = BLEED_KM * getPointsPerKm({ ...REGION_CENTRE, zoom });
  const extent = getDrawingBox(tiles, bleed);
  const project = (shape) => projectShape(shape, zoom, extent);
  return {
    bleed,
    getLandPath: project(layers.land),
    getSpainPath: project(layers.spain),
    getNeighboursPath: project(layers.neighbours),
    municipalities: layers.municipalities.map(({ color, rings }) => ({
      color,
      getPath: project(rings),
    })),
    lines: Object.entries(LINE_STYLES)
      .filter(([, { minZoom }]) => zoom >= minZoom)
      .map(([name, { color, minZoom, widths }]) => ({
        color,
        width: widths[zoom - minZoom] ?? widths.at(-1),
        getPath: project(layers.lines[name]),
      })),
  };
}

function drawAreas(context, scene, box) {
  context.fillStyle = MAP_COLORS.sea;
  context.fillRect(box.left, box.top, box.right - box.left, box.bottom - box.top);
  const landPath = scene.getLandPath(box);
  strokePath(context, landPath, MAP_COLORS.shallows, SHALLOWS_WIDTH);
  fillPath(context, landPath, MAP_COLORS.foreignLand);

  drawInside(context, scene.getSpainPath(box), () => {
    const areas = scene.municipalities.map(({ color, getPath }) => ({ color, path: getPath(box) }));
    const visibleAreas = areas.filter(({ path }) => path);
    visibleAreas.forEach(({ path, color }) => strokePath(context, path, color, 2 * scene.bleed));
    visibleAreas.forEach(({ path, color }) => fillPath(context, path, color));
    fillPath(context, scene.getNeighboursPath(box), MAP_COLORS.foreignLand);
  });
}

function drawLines(context, scene, box) {
  drawInside(context, scene.getSpainPath(box), () => {
    scene.lines.forEach(({ getPath, color, width }) =>
      strokePath(context, getPath(box), color, width),
    );
  });
  strokePath(context, scene.getLandPath(box), MAP_COLORS.comarcaLine, 0.75);
}

/** Returns `renderTile(tile)`, which returns the RGBA bytes of one of the tiles. */
export function createTileRenderer({ layers, labels, zoom, tiles }) {
  const scene = projectLayers(layers, zoom, tiles);
  const measuringContext = createContext();
  const placements = layOutLabels(labels, {
    zoom,
    styles: LABEL_STYLES,
    measureText: (text, style) => measureLabelText(measuringContext, text, style),
  });

  return function renderTile(tile) {
    const box = getDrawingBox([tile], scene.bleed);
    const foreground = createTileContext(tile);
    drawLines(foreground, scene, box);
    placements
      .filter(({ boxes }) => boxes.some((labelBox) => isOverlapping(labelBox, box)))
      .forEach((placement) => drawLabel(foreground, placement));

    const background = createTileContext(tile);
    drawAreas(background, scene, box);
    background.resetTransform();
    background.drawImage(foreground.canvas, 0, 0);
    return background.canvas.data();
  };
}
