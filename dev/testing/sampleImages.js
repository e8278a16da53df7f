// Runs in Node: a phone test loads this module with importInNode.
import { readFile } from 'node:fs/promises';

import { createImage } from '@cercavila/functions/testing/photoFactories.js';
import sharp from 'sharp';

// A drawing in flat colours, encoded with `heif-enc -q 25 -o bunting-4032x3024.heic drawing.png`.
const HEIC_URL = new URL('fixtures/bunting-4032x3024.heic', import.meta.url);
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

async function createAnimatedGif() {
  const frames = await Promise.all(
    ['red', 'blue'].map((background) => createImage({ background }).png().toBuffer()),
  );
  return sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
}

function createSidewaysJpeg() {
  return createImage()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 49/1 0/1' } })
    .jpeg()
    .toBuffer();
}

const SAMPLE_IMAGES = {
  jpeg: ['image/jpeg', () => createImage().jpeg().toBuffer()],
  sidewaysJpeg: ['image/jpeg', createSidewaysJpeg],
  panorama: ['image/jpeg', () => createImage({ width: 2500, height: 400 }).jpeg().toBuffer()],
  largePanorama: [
    'image/jpeg',
    () => createImage({ width: 12_000, height: 1500 }).jpeg().toBuffer(),
  ],
  heic: ['image/heic', () => readFile(HEIC_URL)],
  webp: ['image/webp', () => createImage({ width: 900, height: 1800 }).webp().toBuffer()],
  animatedGif: ['image/gif', createAnimatedGif],
  transparentPng: ['image/png', () => createImage({ background: TRANSPARENT }).png().toBuffer()],
  smallPng: ['image/png', () => createImage({ width: 300, height: 300 }).png().toBuffer()],
  unreadable: ['image/jpeg', () => Buffer.from('Not an image')],
};

/** Returns `{ mimeType, bytes }`. An image is red and 640x480 unless SAMPLE_IMAGES says otherwise. */
export async function createSampleImage(name) {
  const [mimeType, createBytes] = SAMPLE_IMAGES[name];
  return { mimeType, bytes: await createBytes() };
}

/** Returns `{ format, width, height, hasExif, dominantColor }` of encoded bytes. */
export async function inspectImage(bytes) {
  const image = sharp(Buffer.from(bytes));
  const { format, width, height, exif } = await image.metadata();
  const { dominant } = await image.stats();
  return { format, width, height, hasExif: Boolean(exif), dominantColor: dominant };
}
