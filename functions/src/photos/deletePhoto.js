import { findActivity } from '../activities/activityAccess.js';
import { patchActivity } from '../activities/activityDocument.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { deletePhotoDocuments, findOwnPhoto } from './photoDocuments.js';

/** Deletes the photo's documents, and detaches it from its activity. */
export async function deletePhoto(db, transaction, photo) {
  const activity = photo.activityId && (await findActivity(db, transaction, photo.activityId));
  // updatedAt stays, or the editor that removed the photo would conflict with itself on saving.
  if (activity) patchActivity(db, transaction, activity, { photoId: null, photo: null });
  deletePhotoDocuments(db, transaction, photo.id);
}

/** Deleting a photo that does not exist succeeds. */
export async function deleteOwnPhoto(context, caller, photoId) {
  await runOrganiserTransaction(context, caller, async (transaction) => {
    const photo = await findOwnPhoto(context.db, transaction, caller, photoId);
    if (photo) await deletePhoto(context.db, transaction, photo);
  });
  return {};
}
