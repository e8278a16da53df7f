import { COLLECTIONS } from '../collections.js';
import { deleteMatches } from '../database/deleteMatches.js';
import { deletePhotoDocuments } from '../photos/photoDocuments.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { findOwnActivity } from './activityAccess.js';
import { getActivityRef, invalidateIfPublished } from './activityDocument.js';

/** Deletes the activity if it exists, with its photo and every member's favourite of it. */
export async function deleteActivity(context, caller, activityId) {
  const { db } = context;
  await runOrganiserTransaction(context, caller, async (transaction) => {
    const activity = await findOwnActivity(db, transaction, caller, activityId);
    if (!activity) return;
    transaction.delete(getActivityRef(db, activityId));
    if (activity.photoId) deletePhotoDocuments(db, transaction, activity.photoId);
    invalidateIfPublished(db, transaction, activity);
  });
  // Also for a missing activity: this request can be the retry of one that was interrupted.
  const favourites = db.collection(COLLECTIONS.favourites).where('activityId', '==', activityId);
  await deleteMatches(db, [favourites]);
  return {};
}
