// Draws the marker images of app/map/assets/markers from the theme.
import path from 'node:path';

import { categoryThemes } from '@cercavila/app/common/theme.js';
import { CLUSTER_COUNTS, MARKER_SIZE } from '@cercavila/app/map/utils/markerLayout.js';
import { createCanvas } from '@napi-rs/canvas';
import sharp from 'sharp';

import { drawCategoryMarker, drawClusterMarker, drawOrigin, drawPin } from './drawMarkers.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../app/map/assets/markers');
const SUFFIX_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };

async function writeMarker(name, draw) {
  for (const [scale, suffix] of Object.entries(SUFFIX_BY_SCALE)) {
    const canvas = createCanvas(MARKER_SIZE.width * scale, MARKER_SIZE.height * scale);
    const context = canvas.getContext('2d');
    context.scale(Number(scale), Number(scale));
    draw(context);
    await sharp(await canvas.encode('png'))
      .png({ palette: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`));
  }
}

await Promise.all([
  writeMarker('pin', drawPin),
  writeMarker('origin', drawOrigin),
  ...Object.entries(categoryThemes).map(([category, categoryTheme]) =>
    writeMarker(category, (context) => drawCategoryMarker(context, categoryTheme)),
  ),
  ...CLUSTER_COUNTS.map((count) =>
    writeMarker(`cluster${count}`, (context) => drawClusterMarker(context, count)),
  ),
]);
console.log(`Wrote the markers to ${OUTPUT_DIRECTORY}`);
