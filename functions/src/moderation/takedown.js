import { findActivity } from '../activities/activityAccess.js';
import { patchActivity } from '../activities/activityDocument.js';
import { InputError } from '../cli/InputError.js';
import { FORMAT_VERSION } from '../collections.js';
import { getPhotoFileRefs } from '../photos/photoDocuments.js';
import { getTakedownRef, isOrganiserSuspended } from './moderationDocuments.js';

function setPhotoTakenDown(db, transaction, { photoId }, isTakenDown) {
  if (!photoId) return;
  getPhotoFileRefs(db, photoId).forEach((fileRef) => transaction.update(fileRef, { isTakenDown }));
}

/** Hides the activity and its photo until restoreActivity. Returns its document. */
export function takeDownActivity({ db, clock }, activityId) {
  return db.runTransaction(async (transaction) => {
    const activity = await findActivity(db, transaction, activityId);
    if (!activity || activity.status === 'draft') {
      throw new InputError(`No published or unpublished activity has id ${activityId}`);
    }
    if (activity.isTakenDown) return activity;

    transaction.set(getTakedownRef(db, activityId), {
      formatVersion: FORMAT_VERSION,
      createdAt: clock.now().toISOString(),
    });
    setPhotoTakenDown(db, transaction, activity, true);
    return patchActivity(db, transaction, activity, {
      status: 'unpublished',
      isTakenDown: true,
      ...(activity.status === 'published' && { shouldRepublish: true }),
    });
  });
}

/**
 * Undoes takeDownActivity, and returns the activity's document. If its organiser is suspended, it
 * stays unpublished until reinstateOrganiser.
 */
export function restoreActivity({ db }, activityId) {
  return db.runTransaction(async (transaction) => {
    const activity = await findActivity(db, transaction, activityId);
    if (!activity?.isTakenDown) throw new InputError(`No taken-down activity has id ${activityId}`);
    const isSuspended = await isOrganiserSuspended(db, transaction, activity.organiserId);
    const isPublished = activity.shouldRepublish && !isSuspended;

    transaction.delete(getTakedownRef(db, activityId));
    setPhotoTakenDown(db, transaction, activity, false);
    return patchActivity(db, transaction, activity, {
      isTakenDown: false,
      ...(isPublished && { status: 'published', shouldRepublish: false }),
    });
  });
}
