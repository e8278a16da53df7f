/** Returns true if the form's `photo` has a local file or a source from which it can be stored. */
export function isNewPhoto(photo) {
  return Boolean(photo?.documentPath || photo?.sourceId);
}

function uploadPhoto({ apiClient, fileSystem, photoStore }, { id, documentPath, sourceId }) {
  return documentPath
    ? photoStore.upload(fileSystem.getDocumentUri(documentPath), id)
    : apiClient.callAsMember('copyPhoto', { id, sourceId });
}

/**
 * Returns the query that stores a new photo on the server. Storing is idempotent, and as a query it
 * is shared by the photo field and a save, and repeated on reconnecting if it failed.
 */
export function getPhotoUploadQuery(services, userId, photo) {
  return {
    queryKey: ['member', userId, 'photoUpload', photo?.id],
    queryFn: () => uploadPhoto(services, photo),
    staleTime: Infinity,
  };
}
