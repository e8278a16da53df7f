import { findActivity } from '../activities/activityAccess.js';
import { patchActivity } from '../activities/activityDocument.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { deletePhotoDocuments, findOwnPhoto } from './photoDocuments.js';

/** Deletes the photo if it exists, and detaches it from its activity. */
export async function deletePhoto(context, caller, photoId) {
  const { db } = context;
  await runOrganiserTransaction(context, caller, async (transaction) => {
    const photo = await findOwnPhoto(db, transaction, caller, photoId);
    if (!photo) return;
    const activity = photo.activityId && (await findActivity(db, transaction, photo.activityId));
    // updatedAt stays, or the editor that removed the photo would conflict with itself on saving.
    if (activity) patchActivity(db, transaction, activity, { photoId: null, photo: null });
    deletePhotoDocuments(db, transaction, photoId);
  });
  return {};
}
