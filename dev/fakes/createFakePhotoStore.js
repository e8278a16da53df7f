import { randomUUID } from 'expo-crypto';

/** Returns a PhotoStore that keeps its photos in the document directory, and needs no server. */
export function createFakePhotoStore({ fileSystem, imageConverter }) {
  const getDocumentPath = (id) => `fake-photo-store/${id}`;

  async function upload(localUri, id = randomUUID()) {
    const { uri, width, height } = await imageConverter.convert({ uri: localUri });
    await fileSystem.copyToDocuments(uri, getDocumentPath(id));
    const url = fileSystem.getDocumentUri(getDocumentPath(id));
    return { id, url, width, height, bytes: await fileSystem.getSize(url) };
  }

  return { upload, remove: (id) => fileSystem.deleteDocument(getDocumentPath(id)) };
}
