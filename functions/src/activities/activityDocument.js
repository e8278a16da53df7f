import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { getShard } from '../search/shardVersions.js';

export function getActivityRef(db, activityId) {
  return db.collection(COLLECTIONS.activities).doc(activityId);
}

/**
 * Returns the Firestore document of an activity: its fields plus those derived for queries.
 * Instants are ISO 8601 strings in UTC, which sort in time order.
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
    expiresAt: activity.endAt ?? activity.startAt,
  };
}
