import { COLLECTIONS } from '../collections.js';
import { ApiError } from '../domain/index.js';

export function getSuspensionRef(db, organiserId) {
  return db.collection(COLLECTIONS.suspensions).doc(organiserId);
}

/** The takedown document outlives its activity, so that the id cannot be used again. */
export function getTakedownRef(db, activityId) {
  return db.collection(COLLECTIONS.takedowns).doc(activityId);
}

export async function isOrganiserSuspended(db, transaction, organiserId) {
  return (await transaction.get(getSuspensionRef(db, organiserId))).exists;
}

export async function assertNotSuspended(db, transaction, organiserId) {
  if (await isOrganiserSuspended(db, transaction, organiserId)) {
    throw new ApiError('organiser_suspended', `The operator suspended organiser ${organiserId}`);
  }
}

export async function hasTakedown(db, transaction, activityId) {
  return (await transaction.get(getTakedownRef(db, activityId))).exists;
}
