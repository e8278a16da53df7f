import { COLLECTIONS } from '../collections.js';
import { deleteMatches } from '../database/deleteMatches.js';
import { deletePhotoDocuments } from '../photos/photoDocuments.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { findOwnActivity } from './activityAccess.js';
import {
  getActivityRef,
  invalidateIfPublished,
  queryOrganiserActivities,
} from './activityDocument.js';
import { unpublishAllActivities } from './changeStatus.js';

const MAX_IN_FILTER_VALUES = 30;

async function deleteFavouritesOfActivities(db, activityIds) {
  for (let startIndex = 0; startIndex < activityIds.length; startIndex += MAX_IN_FILTER_VALUES) {
    const chunk = activityIds.slice(startIndex, startIndex + MAX_IN_FILTER_VALUES);
    await deleteMatches(db.collection(COLLECTIONS.favourites).where('activityId', 'in', chunk));
  }
}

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
  await deleteFavouritesOfActivities(db, [activityId]);
  return {};
}

/**
 * Deletes the organiser's activities and their favourites, but not their photos. Unpublishing stops
 * new favourites; the activities go last, because a repeated run finds the favourites through them.
 */
export async function deleteAllActivities(db, organiserId) {
  await unpublishAllActivities(db, organiserId);
  const activities = queryOrganiserActivities(db, organiserId);
  const activityIds = (await activities.select().get()).docs.map(({ id }) => id);
  await deleteFavouritesOfActivities(db, activityIds);
  await deleteMatches(activities);
}
