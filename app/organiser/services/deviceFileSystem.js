import { File, Paths } from 'expo-file-system';

/**
 * A `documentPath` is relative to the document directory. Persist it and never its URI: iOS moves
 * that directory when the app is updated.
 */
export const deviceFileSystem = {
  getDocumentUri: (documentPath) => new File(Paths.document, documentPath).uri,
  getSize: async (uri) => new File(uri).size,
  readBytes: (uri) => new File(uri).bytes(),

  async copyToDocuments(uri, documentPath) {
    const destination = new File(Paths.document, documentPath);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await new File(uri).copy(destination, { overwrite: true });
  },

  async deleteDocument(documentPath) {
    const file = new File(Paths.document, documentPath);
    if (file.exists) file.delete();
  },
};
