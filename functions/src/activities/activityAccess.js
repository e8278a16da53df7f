import { ApiError, getPublishErrors } from '../domain/index.js';
import { createValidationError } from '../http/validation.js';
import { assertNotSuspended } from '../moderation/moderationDocuments.js';
import { getActivityRef } from './activityDocument.js';

export function createActivityNotFoundError(activityId) {
  return new ApiError('activity_not_found', `Activity ${activityId} is not available`);
}

export function createTakenDownError(activityId) {
  return new ApiError('activity_taken_down', `The operator took activity ${activityId} down`);
}

/** Returns the activity's document, or undefined. */
export async function findActivity(db, transaction, activityId) {
  return (await transaction.get(getActivityRef(db, activityId))).data();
}

/** As findActivity, but throws a 403 if the activity belongs to another organiser. */
export async function findOwnActivity(db, transaction, caller, activityId) {
  const activity = await findActivity(db, transaction, activityId);
  if (activity && activity.organiserId !== caller.id) {
    throw new ApiError('forbidden', `Activity ${activityId} belongs to another organiser`);
  }
  return activity;
}

/** As findOwnActivity, but throws a 404 if the activity does not exist. */
export async function requireOwnActivity(db, transaction, caller, activityId) {
  const activity = await findOwnActivity(db, transaction, caller, activityId);
  if (!activity) throw createActivityNotFoundError(activityId);
  return activity;
}

/** Returns the changes that publish the activity. Throws if it cannot be published. */
export async function authorisePublish({ db, clock }, transaction, activity) {
  const { id, organiserId, firstPublishedAt } = activity;
  if (activity.isTakenDown) throw createTakenDownError(id);
  await assertNotSuspended(db, transaction, organiserId);
  const now = clock.now();
  const fieldErrors = getPublishErrors(activity, { now, isFirstPublish: !firstPublishedAt });
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
  return { status: 'published', firstPublishedAt: firstPublishedAt ?? now.toISOString() };
}
