import { Directory, File, Paths } from 'expo-file-system';

// Where expo-image-picker and expo-image-manipulator write, on both platforms.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

const getDocumentDirectory = () => new Directory(Paths.document, 'unsaved-photos');
const getDocumentFile = (documentPath) => new File(getDocumentDirectory(), documentPath);

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/**
 * The editor's image files. A `documentPath` is relative to its part of the document directory.
 * Persist it and never its URI: iOS moves that directory when the app is updated.
 */
export const deviceFileSystem = {
  getDocumentUri: (documentPath) => getDocumentFile(documentPath).uri,
  getSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),

  async copyToDocuments(uri, documentPath) {
    const destination = getDocumentFile(documentPath);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(uri).copy(destination, { overwrite: true });
  },

  deleteDocument: async (documentPath) => deleteIfExists(getDocumentFile(documentPath)),
  deleteCacheFile: async (uri) => deleteIfExists(new File(uri)),

  async deleteAllFiles() {
    const cacheDirectories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    [getDocumentDirectory(), ...cacheDirectories].forEach(deleteIfExists);
  },
};
