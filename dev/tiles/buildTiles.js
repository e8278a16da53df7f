// Draws the map's tiles and writes them to app/map/assets/tiles.zip.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getTileFileName, MAX_ZOOM, MIN_ZOOM } from '@cercavila/app/map/utils/tileSet.js';
import { zipSync } from 'fflate';

import { createTileRenderer } from './createTileRenderer.js';
import { encodeTile } from './encodeTile.js';
import { listTiles } from './listTiles.js';
import { loadLabels } from './loadLabels.js';
import { loadLayers } from './loadLayers.js';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../app/map/assets/tiles.zip');
const MAX_ARCHIVE_BYTES = 8_000_000;
const BATCH_SIZE = 16;

/** Resolves to a `[fileName, png]` entry for each tile of a zoom. */
async function buildZoom({ layers, labels, zoom }) {
  const tiles = listTiles(zoom);
  const renderTile = createTileRenderer({ layers, labels, zoom, tiles });
  const buildEntry = async (tile) => [getTileFileName(tile), await encodeTile(renderTile(tile))];
  const entries = [];
  for (let index = 0; index < tiles.length; index += BATCH_SIZE) {
    entries.push(...(await Promise.all(tiles.slice(index, index + BATCH_SIZE).map(buildEntry))));
  }
  const byteCount = entries.reduce((sum, [, png]) => sum + png.length, 0);
  console.log(`Zoom ${zoom}: ${tiles.length} tiles, ${byteCount} bytes`);
  return entries;
}

const layers = await loadLayers();
const labels = await loadLabels(layers);
const entries = [];
// A native map can request tiles one zoom below that of its camera.
for (let zoom = MIN_ZOOM - 1; zoom <= MAX_ZOOM; zoom += 1) {
  entries.push(...(await buildZoom({ layers, labels, zoom })));
}

// Stored entries spare the phone from inflating, and a fixed mtime makes the build reproducible.
const archive = zipSync(Object.fromEntries(entries), { level: 0, mtime: '2000-01-01T00:00' });
if (archive.length > MAX_ARCHIVE_BYTES) {
  throw new RangeError(
    `The archive must be at most ${MAX_ARCHIVE_BYTES} bytes, received ${archive.length}`,
  );
}
await writeFile(OUTPUT_PATH, archive);
console.log(`Wrote ${entries.length} tiles, ${archive.length} bytes, to ${OUTPUT_PATH}`);
