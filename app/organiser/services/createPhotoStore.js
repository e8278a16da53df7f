import { randomUUID } from 'expo-crypto';

// A photo of 500 KB takes 40 s on an uplink of 100 kbit/s.
const UPLOAD_TIMEOUT_FACTOR = 4;

/** Returns the PhotoStore that keeps photos in the `api` function. */
export function createPhotoStore({ apiClient, fileSystem, requestTimeoutMs }) {
  /** Resolves to `{ id, url, width, height, bytes }`. Repeating an id stores one photo. */
  async function upload(localUri, id = randomUUID()) {
    const payload = {
      contentType: localUri.endsWith('.webp') ? 'image/webp' : 'image/jpeg',
      body: await fileSystem.readBytes(localUri),
    };
    const timeoutMs = UPLOAD_TIMEOUT_FACTOR * requestTimeoutMs;
    return apiClient.sendAsMember(`uploadPhoto?id=${id}`, payload, timeoutMs);
  }

  async function remove(id) {
    await apiClient.callAsMember('deletePhoto', { id });
  }

  return { upload, remove };
}
