import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';

/** The document id makes the pair of userId and activityId unique. */
export function getFavouriteRef(db, userId, activityId) {
  return db.collection(COLLECTIONS.favourites).doc(`${userId}_${activityId}`);
}

export function queryMemberFavourites(db, userId) {
  return db.collection(COLLECTIONS.favourites).where('userId', '==', userId);
}

/** organiserId lets deleteAccount find the favourites of an organiser's activities in one query. */
export function buildFavouriteDocument(userId, activity, now) {
  return {
    formatVersion: FORMAT_VERSION,
    userId,
    activityId: activity.id,
    organiserId: activity.organiserId,
    createdAt: now.toISOString(),
  };
}
