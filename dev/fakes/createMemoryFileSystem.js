import { randomUUID } from 'expo-crypto';

const DOCUMENTS = 'Documents/';

/** Returns a fake deviceFileSystem, plus the functions with which a test controls it. */
export function createMemoryFileSystem() {
  const bytesByPath = new Map();
  const createContainerUri = () => `file:///${randomUUID()}/`;
  let containerUri = createContainerUri();
  const toPath = (uri) => uri.replace(containerUri, '');

  async function readBytes(uri) {
    const bytes = bytesByPath.get(toPath(uri));
    if (!bytes) throw new Error(`File ${uri} does not exist`);
    return bytes;
  }

  return {
    getDocumentUri: (documentPath) => containerUri + DOCUMENTS + documentPath,
    getSize: async (uri) => (await readBytes(uri)).length,
    readBytes,
    async copyToDocuments(uri, documentPath) {
      bytesByPath.set(DOCUMENTS + documentPath, await readBytes(uri));
    },
    async deleteDocument(documentPath) {
      bytesByPath.delete(DOCUMENTS + documentPath);
    },
    async deleteCacheFile(uri) {
      bytesByPath.delete(toPath(uri));
    },
    async deleteAllFiles() {
      bytesByPath.clear();
    },

    listFiles: () => [...bytesByPath.keys()],
    /** Returns the URI of a new file in the cache. */
    writeCacheFile(bytes) {
      const path = `Caches/${randomUUID()}`;
      bytesByPath.set(path, bytes);
      return containerUri + path;
    },
    /** Invalidates every URI and keeps the files, as an app update does on iOS. */
    moveContainer() {
      containerUri = createContainerUri();
    },
  };
}
