import { createSerialQueue } from '../createSerialQueue.js';
import { ApiError, LIMITS } from '../domain/index.js';

// JPEG, PNG, GIF and WEBP. sharp also parses SVG and TIFF, which no upload should reach.
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;
const JPEG_QUALITIES = [80, 70, 60, 45, 30, 15, 5];
// A card shows a square of 104 points, on screens of up to 3 pixels a point.
const THUMBNAIL_SIDE_PX = 312;
const MIN_PANORAMA_SIDE_PX = 100;

// One conversion can take 250 MB of an instance's 1 GiB. Several would also occupy every thread of
// libuv's pool, which compresses the responses of all other routes.
const enqueueConversion = createSerialQueue();

function throwUnreadableError(cause) {
  const message = 'The body must be an intact JPEG, PNG, GIF or WEBP image';
  throw new ApiError('photo_unreadable', message, { cause });
}

function assertDimensions({ width, height }) {
  if (width * height > LIMITS.maxPhotoUploadPixels) {
    throw new ApiError(
      'photo_too_large',
      `The image must have at most ${LIMITS.maxPhotoUploadPixels} pixels, received ${width}x${height}`,
    );
  }
  // The minimum applies to the original: the app reduces a valid 4000x800 panorama to 1600x320.
  const isReduced = Math.max(width, height) === LIMITS.photoSidePx.max;
  if (Math.min(width, height) < (isReduced ? MIN_PANORAMA_SIDE_PX : LIMITS.photoSidePx.min)) {
    throw new ApiError(
      'photo_too_small',
      `Each side must be at least ${LIMITS.photoSidePx.min} px, received ${width}x${height}`,
    );
  }
}

function decodePixels(image) {
  const { max } = LIMITS.photoSidePx;
  return image
    .autoOrient()
    .resize(max, max, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Returns the JPEG of the highest quality that takes at most maxBytes. */
async function encodeJpeg(image, maxBytes) {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await image.jpeg({ quality }).toBuffer();
    if (jpeg.length <= maxBytes) return jpeg;
  }
  throw new ApiError('photo_too_large', `The image does not compress to ${maxBytes} bytes`);
}

async function transcodeImage(sharp, upload) {
  const source = sharp(upload, { limitInputPixels: LIMITS.maxPhotoUploadPixels });
  const { data: pixels, info } = await decodePixels(source).catch(throwUnreadableError);
  const { width, height, channels } = info;
  const image = sharp(pixels, { raw: { width, height, channels } });
  const square = image.clone().resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'cover' });
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(image, LIMITS.maxStoredPhotoBytes),
    encodeJpeg(square, LIMITS.maxThumbnailBytes),
  ]);
  return { width, height, files: { full, thumbnail } };
}

/**
 * Returns `{ width, height, files: { full, thumbnail } }`: upright sRGB JPEGs of the first frame,
 * without metadata. Throws an ApiError if the upload is unreadable, too small or too large.
 */
export async function convertImage(upload) {
  if (!SIGNATURE_PATTERN.test(upload.toString('latin1', 0, SIGNATURE_BYTES))) {
    throwUnreadableError();
  }
  // Imported here, so that a cold start for any other route does not load libvips.
  const { default: sharp } = await import('sharp');
  // No upload is decoded twice, so libvips's cache would only retain its pixels.
  sharp.cache(false);

  // metadata() reads the header alone, so a refusal does not wait in the queue.
  const header = sharp(upload, { limitInputPixels: false });
  assertDimensions(await header.metadata().catch(throwUnreadableError));
  return enqueueConversion(() => transcodeImage(sharp, upload));
}
