import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';

/** The document id makes the pair of userId and activityId unique. */
export function getFavouriteRef(db, userId, activityId) {
  return db.collection(COLLECTIONS.favourites).doc(`${userId}_${activityId}`);
}

export function getFavouritesQuery(db, userId) {
  return db.collection(COLLECTIONS.favourites).where('userId', '==', userId);
}

export function buildFavouriteDocument(userId, activityId, now) {
  return { formatVersion: FORMAT_VERSION, userId, activityId, createdAt: now.toISOString() };
}
