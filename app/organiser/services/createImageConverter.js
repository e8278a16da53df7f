import { ApiError, LIMITS } from '@cercavila/functions/domain';

const QUALITY = 0.8;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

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
 * Returns `{ convert }`. `convert({ uri, mimeType })` resolves to `{ uri, width, height, format }`:
 * the upright first frame, reduced and encoded again, which drops its metadata.
 *
 * @param {object} options
 * @param {object} options.manipulator The ImageManipulator of expo-image-manipulator.
 * @param {boolean} options.isJpegBackgroundBlack Whether its JPEG encoder turns transparency black.
 *   The manipulator cannot draw a background, so an image that may have alpha then becomes a WEBP,
 *   which the server flattens onto white and stores as JPEG.
 */
export function createImageConverter({ manipulator, isJpegBackgroundBlack }) {
  async function convert({ uri, mimeType }) {
    const mustKeepAlpha = isJpegBackgroundBlack && MIME_TYPES_WITH_ALPHA.includes(mimeType);
    const format = mustKeepAlpha ? 'webp' : 'jpeg';
    const context = manipulator.manipulate(uri);
    let original;
    let output;
    try {
      original = await context.renderAsync().catch(throwUnreadableError);
      assertMinSide(original);
      output = await context.resize(getOutputSize(original)).renderAsync();
      return { ...(await output.saveAsync({ format, compress: QUALITY })), format };
    } finally {
      // A decoded photo of 12 megapixels holds 48 MB of native memory until it is released.
      [context, original, output].forEach((sharedObject) => sharedObject?.release());
    }
  }
  return { convert };
}
