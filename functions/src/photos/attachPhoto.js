import { v5 as createUuidV5 } from 'uuid';

import { findOwnActivity } from '../activities/activityAccess.js';
import { runOrganiserTransaction } from '../users/userDocument.js';
import { copyPhoto } from './createPhoto.js';
import {
  createPhotoNotFoundError,
  deletePhotoDocuments,
  findOwnPhoto,
  getPhotoRef,
} from './photoDocuments.js';

function isAttachedElsewhere(photo, activityId) {
  return photo.activityId !== null && photo.activityId !== activityId;
}

/**
 * Returns photoId, or the id of a copy if another activity has that photo: a photo is deleted with
 * its activity, so two cannot share one. The copy's id is derived, so a retry finds the same copy.
 */
export async function resolvePhotoId(context, caller, { id: activityId, photoId }) {
  const photo = photoId && (await getPhotoRef(context.db, photoId).get()).data();
  if (!photo || !isAttachedElsewhere(photo, activityId)) return photoId;
  // A request that gets a 403 for activityId must not leave a copy.
  await runOrganiserTransaction(context, caller, (transaction) =>
    findOwnActivity(context.db, transaction, caller, activityId),
  );
  const copyId = createUuidV5(photoId, activityId);
  await copyPhoto(context, caller, { id: copyId, sourceId: photoId });
  return copyId;
}

/** Returns the `photo` field of an activity with photoId. Throws unless the caller can attach it. */
export async function readPhotoField(db, transaction, caller, { id: activityId, photoId }) {
  if (!photoId) return null;
  const photo = await findOwnPhoto(db, transaction, caller, photoId);
  if (!photo || isAttachedElsewhere(photo, activityId)) throw createPhotoNotFoundError(photoId);
  return { width: photo.width, height: photo.height, bytes: photo.bytes };
}

/** Attaches the activity's photo, and deletes the one that it replaces. */
export function attachPhoto(db, transaction, { id: activityId, photoId }, previousPhotoId) {
  if (photoId === previousPhotoId) return;
  if (photoId) transaction.update(getPhotoRef(db, photoId), { activityId });
  if (previousPhotoId) deletePhotoDocuments(db, transaction, previousPhotoId);
}
