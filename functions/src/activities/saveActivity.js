import { version as getUuidVersion } from 'uuid';

import { countMatches } from '../database/countMatches.js';
import { ApiError, LIMITS } from '../domain/index.js';
import { hasTakedown } from '../moderation/moderationDocuments.js';
import { attachPhoto, readPhotoField, resolvePhotoId } from '../photos/attachPhoto.js';
import { getOrganiserProfileRef, runOrganiserTransaction } from '../users/userDocument.js';
import {
  authorisePublish,
  createActivityNotFoundError,
  createTakenDownError,
  findOwnActivity,
} from './activityAccess.js';
import { hasContent, normaliseContent } from './activityContent.js';
import {
  buildActivityDocument,
  getActivityRef,
  getNextUpdatedAt,
  invalidateIfPublished,
  queryOrganiserActivities,
} from './activityDocument.js';

// The importer derives its ids from public data. A user who took one first would block the import.
const IMPORTED_UUID_VERSION = 5;

async function assertCanCreate(db, transaction, caller, activityId) {
  if (getUuidVersion(activityId) === IMPORTED_UUID_VERSION) {
    throw new ApiError('forbidden', `id ${activityId} is a UUIDv5, which is reserved for imports`);
  }
  if (await hasTakedown(db, transaction, activityId)) throw createTakenDownError(activityId);
  // Counted outside the transaction, which would otherwise lock every activity of the organiser.
  const maxCount = LIMITS.maxActivitiesPerOrganiser;
  if ((await countMatches(queryOrganiserActivities(db, caller.id))) >= maxCount) {
    throw new ApiError('activity_limit', `An organiser can store at most ${maxCount} activities`);
  }
}

function assertNoConflict(stored, content, expectedUpdatedAt) {
  if (stored.updatedAt === expectedUpdatedAt || hasContent(stored, content)) return;
  throw new ApiError(
    'activity_conflict',
    `Activity ${stored.id} has updatedAt ${stored.updatedAt}, expected ${expectedUpdatedAt}`,
  );
}

async function writeActivity(context, transaction, caller, { stored, changes, isPublished }) {
  const { db } = context;
  const [profile, photo] = await Promise.all([
    transaction.get(getOrganiserProfileRef(db, caller.id)),
    readPhotoField(db, transaction, caller, changes),
  ]);
  const fields = {
    status: 'draft',
    firstPublishedAt: null,
    ...stored,
    ...changes,
    organiserId: caller.id,
    organiserName: profile.get('name'),
    photo,
  };
  const publication = isPublished ? await authorisePublish(context, transaction, fields) : {};
  const activity = buildActivityDocument({ ...fields, ...publication });
  // The edit was not validated for publishing, so the end of a suspension must not publish it.
  delete activity.shouldRepublish;

  transaction.set(getActivityRef(db, activity.id), activity);
  attachPhoto(db, transaction, activity, stored?.photoId);
  invalidateIfPublished(db, transaction, activity);
  return activity;
}

/**
 * Saves a body of saveActivitySchema in one transaction, and returns the activity's document.
 * `prepareSave(transaction, { stored, content, updatedAt })` applies the route's own preconditions,
 * and returns the timestamps to store.
 */
async function saveActivity(context, caller, body, prepareSave) {
  const { db, clock } = context;
  const { shouldPublish, expectedUpdatedAt, ...fields } = body;
  const photoId = await resolvePhotoId(context, caller, fields);
  const content = normaliseContent({ ...fields, photoId });

  return runOrganiserTransaction(context, caller, async (transaction) => {
    const stored = await findOwnActivity(db, transaction, caller, body.id);
    if (stored?.isTakenDown) throw createTakenDownError(body.id);
    const updatedAt = getNextUpdatedAt(stored, clock.now());
    const timestamps = await prepareSave(transaction, { stored, content, updatedAt });

    const wasPublished = stored?.status === 'published';
    const isPublished = shouldPublish || wasPublished;
    if (stored && isPublished === wasPublished && hasContent(stored, content)) return stored;
    const changes = { ...content, ...timestamps };
    return writeActivity(context, transaction, caller, { stored, changes, isPublished });
  });
}

/**
 * An id that exists means that a response was lost, and the user may have typed more since. The
 * retry replaces the first attempt, unless another route has changed the activity: createdAt and
 * updatedAt are equal until then.
 */
export function createActivity(context, caller, body) {
  async function prepareCreate(transaction, { stored, content, updatedAt }) {
    if (!stored) await assertCanCreate(context.db, transaction, caller, body.id);
    if (!stored || stored.updatedAt === stored.createdAt) {
      return { createdAt: updatedAt, updatedAt };
    }
    assertNoConflict(stored, content, stored.createdAt);
    return { updatedAt };
  }
  return saveActivity(context, caller, body, prepareCreate);
}

export function updateActivity(context, caller, body) {
  return saveActivity(context, caller, body, (transaction, { stored, content, updatedAt }) => {
    if (!stored) throw createActivityNotFoundError(body.id);
    if (body.expectedUpdatedAt) assertNoConflict(stored, content, body.expectedUpdatedAt);
    return { updatedAt };
  });
}
