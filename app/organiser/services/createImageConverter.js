import { ApiError, LIMITS } from '@cercavila/functions/domain';

const QUALITY = 0.8;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];
// The manipulator decodes at full size, 4 bytes a pixel, and again to rotate: 384 MB for 48 megapixels.
const MAX_FULL_DECODE_PIXELS = 16_000_000;
const SUBSAMPLING_OPTIONS = { maxWidth: LIMITS.photoSidePx.max, maxHeight: LIMITS.photoSidePx.max };

export function throwUnreadableError(cause) {
  throw new ApiError('photo_unreadable', `Failed to read the image: ${cause.message}`, { cause });
}

function assertMinSide({ width, height }) {
  const { min } = LIMITS.photoSidePx;
  if (Math.min(width, height) >= min) return;
  throw new ApiError('photo_too_small', `${width}x${height} has a side under ${min} px`);
}

/** `resize` also enlarges, so the scale is at most 1. */
function getOutputSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoSidePx.max / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/**
 * Returns `{ convert }`. `convert(pickedImage)` resolves to `{ uri, width, height, format }`:
 * the upright first frame, reduced and encoded again, which drops its metadata.
 *
 * @param {object} options
 * @param {object} options.manipulator The ImageManipulator of expo-image-manipulator.
 * @param {Function} options.loadImage Image.loadAsync of expo-image, which subsamples as it decodes.
 *   It loads only large images, because on Android the manipulator rejects an animated result.
 * @param {boolean} options.isJpegBackgroundBlack Whether its JPEG encoder turns transparency black.
 *   The manipulator cannot draw a background, so an image that may have alpha then becomes a WEBP,
 *   which the server flattens onto white and stores as JPEG.
 */
export function createImageConverter({ manipulator, loadImage, isJpegBackgroundBlack }) {
  /** `source` is a URI, or a subsampled image whose size was originalSize. */
  async function encodeImage(source, format, originalSize) {
    const context = manipulator.manipulate(source);
    let input;
    let output;
    try {
      input = await context.renderAsync().catch(throwUnreadableError);
      assertMinSide(originalSize ?? input);
      output = await context.resize(getOutputSize(input)).renderAsync();
      return { ...(await output.saveAsync({ format, compress: QUALITY })), format };
    } finally {
      // Each holds a bitmap in native memory until it is released.
      [context, input, output].forEach((sharedObject) => sharedObject?.release());
    }
  }

  async function convert({ uri, mimeType, width, height }) {
    const mustKeepAlpha = isJpegBackgroundBlack && MIME_TYPES_WITH_ALPHA.includes(mimeType);
    const format = mustKeepAlpha ? 'webp' : 'jpeg';
    const mustSubsample = width * height > MAX_FULL_DECODE_PIXELS;
    if (!mustSubsample) return encodeImage(uri, format);

    const subsampledImage = await loadImage(uri, SUBSAMPLING_OPTIONS).catch(throwUnreadableError);
    try {
      return await encodeImage(subsampledImage, format, { width, height });
    } finally {
      subsampledImage.release();
    }
  }

  return { convert };
}
