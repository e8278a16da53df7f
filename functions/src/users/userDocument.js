import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { ApiError, DEFAULT_LANGUAGE, LIMITS } from '../domain/index.js';
import { hasAuthAccount } from './authAccount.js';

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
    displayName: caller.displayName.slice(0, LIMITS.displayNameLength.max).toWellFormed(),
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
export function runMemberTransaction({ db, auth, clock }, caller, update) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getUserRef(db, caller.id));
    // deleteAccount can finish, and remove its mark, after this request's token was verified.
    if (!snapshot.exists && !(await hasAuthAccount(auth, caller.id))) {
      throw new ApiError('unauthenticated', `User ${caller.id} has been deleted`);
    }
    const user = snapshot.data() ?? buildUserDocument(caller, clock.now());
    if (user.isDeleting) {
      throw new ApiError('account_deleting', `User ${caller.id} is being deleted`);
    }
    return update(transaction, user, !snapshot.exists);
  });
}

export function assertOrganiser(user) {
  if (!user?.isOrganiser) {
    throw new ApiError('organiser_required', 'The caller has no organiser profile');
  }
}

/** Runs `update(transaction)` as runMemberTransaction does, if the caller is an organiser. */
export function runOrganiserTransaction(context, caller, update) {
  return runMemberTransaction(context, caller, (transaction, user) => {
    assertOrganiser(user);
    return update(transaction);
  });
}
