import { readFileSync } from 'node:fs';

import { createViewport } from '@cercavila/app/map/utils/camera.js';
import { getMaxZoom, getTileFileName, MAX_ZOOM } from '@cercavila/app/map/utils/tileSet.js';
import { getPlaces } from '@cercavila/functions/src/domain/geocoder/places.js';
import { TILE_POINTS, toPosition } from '@cercavila/app/map/utils/projection.js';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { isOverlapping, layOutLabels } from './layOutLabels.js';
import { listViewportTiles } from './listTiles.js';
import { DENSITY_FILLS, MAP_COLORS } from './palette.js';

const archive = readFileSync(require.resolve('@cercavila/app/map/assets/tiles.zip'));
const tileByFileName = unzipSync(archive);
const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

async function readColor(coordinates, zoom) {
  const [tile] = listViewportTiles({ ...coordinates, zoom, width: 0, height: 0 });
  const { x, y } = toPosition(coordinates, zoom);
  const [left, top] = [x, y].map((points) => Math.floor(2 * (points % TILE_POINTS)));
  const pixel = await sharp(tileByFileName[getTileFileName(tile)])
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
}

test('the archive takes at most 8 MB', () => {
  expect(archive.length).toBeLessThanOrEqual(8_000_000);
});

test('the archive fills every permitted viewport, at both nearest integer zooms', () => {
  const cameras = fc.record({
    lat: between(39.5, 44),
    lng: between(-1, 4.5),
    zoom: between(6, 14),
  });

  fc.assert(
    fc.property(cameras, fc.constantFrom(Math.floor, Math.ceil), (camera, roundZoom) => {
      const viewport = createViewport(camera, { width: 440, height: 660 });
      const zoom = roundZoom(viewport.zoom);
      const scale = 2 ** (zoom - viewport.zoom);
      const tiles = listViewportTiles({
        ...viewport,
        zoom,
        width: viewport.width * scale,
        height: viewport.height * scale,
      });

      expect(tiles.filter((tile) => !tileByFileName[getTileFileName(tile)])).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('every place of the geocoder can be shown at MAX_ZOOM', () => {
  expect(getPlaces().filter((place) => getMaxZoom(place) < MAX_ZOOM)).toEqual([]);
});

test.each([
  ['the sea off Tarragona', { lat: 40.7, lng: 1.6 }, MAP_COLORS.sea],
  ['Aragon', { lat: 41.6, lng: -0.3 }, MAP_COLORS.foreignLand],
  ['Castelló', { lat: 40.55, lng: -0.2 }, MAP_COLORS.foreignLand],
  ['Andorra', { lat: 42.61, lng: 1.65 }, MAP_COLORS.foreignLand],
  ['France', { lat: 42.85, lng: 2.5 }, MAP_COLORS.foreignLand],
  ['the Pyrenees', { lat: 42.68, lng: 1.28 }, DENSITY_FILLS.at(-1).color],
])('the tiles draw %s in its colour', async (name, coordinates, expectedColor) => {
  expect(await readColor(coordinates, 10)).toBe(expectedColor);
});

test('layOutLabels keeps the highest priority and lets no labels overlap', () => {
  const labels = getPlaces().map(({ label, lat, lng, population }) => ({
    text: label,
    lat,
    lng,
    style: 'town',
    priority: population,
    minZoom: 0,
  }));

  const placements = layOutLabels(labels, {
    zoom: 9,
    styles: { town: { size: 12, dotRadius: 2 } },
    measureText: (text) => 6 * text.length,
  });

  const boxes = placements.flatMap((placement) => placement.boxes);
  const hasOverlap = (box) => boxes.some((other) => other !== box && isOverlapping(box, other));
  expect(placements[0].lines).toEqual(['Barcelona']);
  expect(placements.length).toBeGreaterThan(80);
  expect(boxes.filter(hasOverlap)).toEqual([]);
});
