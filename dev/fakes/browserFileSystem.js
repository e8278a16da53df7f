const getStorageKey = (documentPath) => `documents/${documentPath}`;

async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A deviceFileSystem whose documents are data URLs in localStorage, so they outlive a reload. */
export const browserFileSystem = {
  getDocumentUri: (documentPath) => localStorage.getItem(getStorageKey(documentPath)),
  getSize: async (uri) => (await fetchBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  async copyToDocuments(uri, documentPath) {
    localStorage.setItem(getStorageKey(documentPath), await readAsDataUrl(await fetchBlob(uri)));
  },
  deleteDocument: async (documentPath) => localStorage.removeItem(getStorageKey(documentPath)),
  deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),
  async deleteAllFiles() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(getStorageKey('')));
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
