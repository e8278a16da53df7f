import { throwUnreadableError } from './createImageConverter.js';

// Without `livePhotos`, iOS returns a live photo as its still image. Quality 1 copies the file as it
// is, so that it is encoded only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

export class PermissionError extends Error {
  constructor(source) {
    super(`The user denied the ${source} permission`);
    this.name = 'PermissionError';
    this.source = source;
  }
}

/**
 * Resolves to the picked `{ uri, mimeType, width, height }`, or to null if the user cancels.
 * @param {object} imagePicker The expo-image-picker module.
 * @param {'library' | 'camera'} source
 */
export async function pickImage(imagePicker, source) {
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? imagePicker.requestCameraPermissionsAsync()
    : imagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) throw new PermissionError(source);

  const { assets } = await (isCamera
    ? imagePicker.launchCameraAsync(PICKER_OPTIONS)
    : imagePicker.launchImageLibraryAsync(PICKER_OPTIONS).catch(throwUnreadableError));
  return assets?.[0] ?? null;
}

/** Resolves to the image that was picked after Android killed the app behind the picker, or null. */
export async function getPendingImage(imagePicker) {
  const result = await imagePicker.getPendingResultAsync();
  if (result?.code) throw new Error(`The picker failed with ${result.code}: ${result.message}`);
  return result?.assets?.[0] ?? null;
}
