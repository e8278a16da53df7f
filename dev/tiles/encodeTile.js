import { TILE_PIXELS } from '@cercavila/app/map/utils/tileSet.js';
import sharp from 'sharp';

import { PALETTE } from './palette.js';

const RGB_MASK = 0xffffff;
const paletteEntries = PALETTE.map((color) => Buffer.from(`${color.slice(1)}FF`, 'hex'));
// The nearest palette pixel for each 24-bit colour, or 0 until it is first needed.
const nearestPixels = new Uint32Array(RGB_MASK + 1);

function findNearestPixel(pixel) {
  const [red, green, blue] = new Uint8Array(Uint32Array.of(pixel).buffer);
  const distances = paletteEntries.map((entry) =>
    Math.hypot(entry[0] - red, entry[1] - green, entry[2] - blue),
  );
  return paletteEntries[distances.indexOf(Math.min(...distances))].readUInt32LE();
}

/**
 * Resolves to the PNG of a tile's RGBA bytes. All tiles share PALETTE, since a palette chosen for
 * each tile would show seams.
 */
export function encodeTile(rgbaBytes) {
  const bytes = new Uint8Array(rgbaBytes);
  const pixels = new Uint32Array(bytes.buffer);
  for (let index = 0; index < pixels.length; index += 1) {
    const color = pixels[index] & RGB_MASK;
    nearestPixels[color] ||= findNearestPixel(color);
    pixels[index] = nearestPixels[color];
  }
  return sharp(bytes, { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } })
    .png({ colours: PALETTE.length, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}
