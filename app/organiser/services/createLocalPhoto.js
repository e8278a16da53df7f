import { ApiError, LIMITS } from '@cercavila/functions/domain';
import { randomUUID } from 'expo-crypto';

async function storeConvertedImage(fileSystem, { uri, format }) {
  const byteCount = await fileSystem.getSize(uri);
  if (byteCount > LIMITS.maxPhotoUploadBytes) {
    throw new ApiError('photo_too_large', `${byteCount} bytes exceed maxPhotoUploadBytes`);
  }

  const id = randomUUID();
  const documentPath = `${id}.${format}`;
  await fileSystem.copyToDocuments(uri, documentPath);
  return { id, documentPath, url: null, sourceId: null };
}

/**
 * Converts a picked image, and moves it out of the cache, which the system can empty at any time.
 * Deletes the picker's copy of the original, which has its GPS tags. Returns the form's `photo`.
 */
export async function createLocalPhoto({ imageConverter, fileSystem }, pickedImage) {
  const convertedImage = await imageConverter
    .convert(pickedImage)
    .finally(() => fileSystem.deleteCacheFile(pickedImage.uri));
  return storeConvertedImage(fileSystem, convertedImage).finally(() =>
    fileSystem.deleteCacheFile(convertedImage.uri),
  );
}
