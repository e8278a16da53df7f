import { ApiError, LIMITS } from '@cercavila/functions/domain';
import { randomUUID } from 'expo-crypto';

/**
 * Converts a picked image, and copies it out of the cache, which the system can empty at any time.
 * Returns the form's `photo` value.
 */
export async function createLocalPhoto({ imageConverter, fileSystem }, image) {
  const { uri, format } = await imageConverter.convert(image);
  const byteCount = await fileSystem.getSize(uri);
  if (byteCount > LIMITS.maxPhotoUploadBytes) {
    throw new ApiError('photo_too_large', `${byteCount} bytes exceed maxPhotoUploadBytes`);
  }

  const id = randomUUID();
  const documentPath = `unsaved-photos/${id}.${format}`;
  await fileSystem.copyToDocuments(uri, documentPath);
  return { id, documentPath, url: null, sourceId: null };
}
