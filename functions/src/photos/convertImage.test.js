import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { createImage } from '../../testing/photoFactories.js';
import { LIMITS } from '../domain/index.js';
import { convertImage } from './convertImage.js';

const RED = [1, 0, 0];
const BLUE = [0, 0, 1];
const WHITE = [1, 1, 1];

const createJpeg = (width, height) => createImage({ width, height }).jpeg().toBuffer();

/** Returns the pixel's channels rounded to 0 or 1, which absorbs JPEG's error. */
async function readColour(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test.each([
  ['JPEG', (image) => image.jpeg(), RED],
  ['CMYK JPEG', (image) => image.flatten().toColourspace('cmyk').jpeg(), RED],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png(), RED],
  ['WEBP', (image) => image.webp(), RED],
  ['greyscale PNG', () => createImage({ background: 'white' }).toColourspace('b-w').png(), WHITE],
  ['transparent PNG', () => createImage({ background: '#0000' }).png(), WHITE],
])('converts a %s to JPEG', async (_, encodeImage, expectedColour) => {
  const { files } = await convertImage(await encodeImage(createImage()).toBuffer());

  for (const file of [files.full, files.thumbnail]) {
    expect((await sharp(file).metadata()).format).toBe('jpeg');
    expect(await readColour(file, 100, 100)).toEqual(expectedColour);
  }
});

test.each([
  [4032, 3024, 1600, 1200],
  [1000, 2000, 800, 1600],
  [400, 400, 400, 400],
  [1600, 320, 1600, 320],
])('stores %ix%i as %ix%i', async (sourceWidth, sourceHeight, width, height) => {
  const image = await convertImage(await createJpeg(sourceWidth, sourceHeight));

  expect(image).toMatchObject({ width, height });
  expect(await sharp(image.files.full).metadata()).toMatchObject({ width, height });
  expect(await sharp(image.files.thumbnail).metadata()).toMatchObject({ width: 312, height: 312 });
});

test('applies the EXIF orientation, and keeps no EXIF such as GPS tags', async () => {
  const upload = await createImage({ width: 400, height: 500 })
    .extend({ right: 400, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 23/1 0/1' } })
    .jpeg()
    .toBuffer();

  const { width, height, files } = await convertImage(upload);

  expect([width, height]).toEqual([500, 800]);
  expect(await readColour(files.full, 490, 10)).toEqual(RED);
  expect(await readColour(files.full, 10, 790)).toEqual(BLUE);
  expect(await sharp(files.full).metadata()).not.toHaveProperty('exif');
  expect(await sharp(files.thumbnail).metadata()).not.toHaveProperty('exif');
});

test('takes the first frame of an animation', async () => {
  const frames = await Promise.all(
    ['blue', 'red'].map((background) => createImage({ background }).png().toBuffer()),
  );
  const upload = await sharp(frames, { join: { animated: true } })
    .gif({ effort: 1 })
    .toBuffer();

  const { height, files } = await convertImage(upload);

  expect(height).toBe(480);
  expect(await readColour(files.full, 100, 100)).toEqual(BLUE);
});

test('compresses noise to the stored size limits', async () => {
  const raw = { width: 1600, height: 1600, channels: 3 };
  const noise = createHash('shake128', { outputLength: 1600 * 1600 * 3 }).digest();

  const { files } = await convertImage(await sharp(noise, { raw }).jpeg().toBuffer());

  expect(files.full.length).toBeLessThanOrEqual(LIMITS.maxStoredPhotoBytes);
  expect(files.thumbnail.length).toBeLessThanOrEqual(LIMITS.maxThumbnailBytes);
});

test.each([
  ['an empty body', 'photo_unreadable', () => Buffer.alloc(0)],
  ['an SVG', 'photo_unreadable', () => Buffer.from('<svg width="500" height="500"/>')],
  ['text with a GIF signature', 'photo_unreadable', () => Buffer.from('GIF89a is a format')],
  ['a truncated JPEG', 'photo_unreadable', async () => (await createJpeg()).subarray(0, 1000)],
  ['300x300', 'photo_too_small', () => createJpeg(300, 300)],
  ['2000x399', 'photo_too_small', () => createJpeg(2000, 399)],
  ['1600x10', 'photo_too_small', () => createJpeg(1600, 10)],
  ['5001x5000', 'photo_too_large', () => createJpeg(5001, 5000)],
])('refuses %s with %s', async (_, code, createUpload) => {
  await expect(convertImage(await createUpload())).rejects.toMatchObject({ code });
});
