import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { ApiError, DEFAULT_LANGUAGE, LIMITS } from '../domain/index.js';

export function getUserRef(db, userId) {
  return db.collection(COLLECTIONS.users).doc(userId);
}

export function getOrganiserProfileRef(db, userId) {
  return db.collection(COLLECTIONS.organiserProfiles).doc(userId);
}

export function buildUserDocument(caller, now) {
  return {
    formatVersion: FORMAT_VERSION,
    id: caller.id,
    email: caller.email,
    displayName: caller.displayName.slice(0, LIMITS.displayNameLength.max),
    language: DEFAULT_LANGUAGE,
    isOrganiser: false,
    isDeleting: false,
    createdAt: now.toISOString(),
  };
}

/**
 * Runs `update(transaction, user, isNewUser)` unless the caller's account is being deleted.
 * Every write of a member goes through this, so that none outlives deleteAccount.
 */
export function runMemberTransaction({ db, clock }, caller, update) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getUserRef(db, caller.id));
    const user = snapshot.data() ?? buildUserDocument(caller, clock.now());
    if (user.isDeleting) {
      throw new ApiError('account_deleting', `User ${caller.id} is being deleted`);
    }
    return update(transaction, user, !snapshot.exists);
  });
}
