// Runs in Node: a phone test loads this module with importInNode.
import convertHeic from 'heic-convert';
import sharp from 'sharp';

/** Returns the upright first frame as `{ data, info }`, with alpha, reduced to any maximum size. */
export async function decodeImage(bytes, { maxWidth, maxHeight } = {}) {
  const input = Buffer.from(bytes);
  // sharp's prebuilt binary reads the header of a HEIC file, but not its pixels.
  const { format } = await sharp(input).metadata();
  const decodable =
    format === 'heif' ? await convertHeic({ buffer: input, format: 'JPEG', quality: 0.9 }) : input;
  return sharp(decodable)
    .autoOrient()
    .resize({ width: maxWidth, height: maxHeight, fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Encodes a result of decodeImage. JPEG turns transparency black, as Android's encoder does. */
export function encodeImage({ data, info }, { width, height, format, compress }) {
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return sharp(data, { raw })
    .resize(width, height, { fit: 'fill' })
    .flatten(format === 'jpeg' && { background: 'black' })
    .toFormat(format, { quality: Math.round(compress * 100) })
    .toBuffer();
}
