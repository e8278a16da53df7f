import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { getShard, invalidateShards } from '../search/shardVersions.js';

// The expiresAt of an activity without dates: a range filter never matches null.
const MAX_INSTANT = '9999-12-31T23:59:59.999Z';

export function getActivityRef(db, activityId) {
  return db.collection(COLLECTIONS.activities).doc(activityId);
}

export function queryOrganiserActivities(db, organiserId) {
  return db.collection(COLLECTIONS.activities).where('organiserId', '==', organiserId);
}

/**
 * Returns the Firestore document of an activity: its fields plus those derived for queries.
 * Instants are ISO 8601 strings in UTC, which sort in time order. Moderation adds
 * `shouldRepublish` to what it unpublishes, so that its undo publishes only those.
 */
export function buildActivityDocument(activity) {
  return {
    hasStartTime: true,
    hasEndTime: true,
    isLocationApproximate: false,
    attribution: null,
    photo: null,
    isTakenDown: false,
    ...activity,
    formatVersion: FORMAT_VERSION,
    shard: getShard(activity.id),
    expiresAt: activity.endAt ?? activity.startAt ?? MAX_INSTANT,
  };
}

/** Invalidates the activity's shard if any of its versions (before, after a write) is published. */
export function invalidateIfPublished(db, transaction, ...versions) {
  const publishedVersion = versions.find((version) => version?.status === 'published');
  if (publishedVersion) invalidateShards(db, transaction, [publishedVersion.id]);
}

/** Applies changes, which must not include dates, to a stored activity. Returns the result. */
export function patchActivity(db, transaction, activity, changes) {
  const patchedActivity = { ...activity, ...changes };
  transaction.update(getActivityRef(db, activity.id), changes);
  invalidateIfPublished(db, transaction, activity, patchedActivity);
  return patchedActivity;
}

/** updatedAt identifies a version, so it increases even if the clocks of two instances disagree. */
export function getNextUpdatedAt(storedActivity, now) {
  const earliestMs = storedActivity ? Date.parse(storedActivity.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}
