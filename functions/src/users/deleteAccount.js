import { deleteAllActivities } from '../activities/deleteActivity.js';
import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';
import { deleteMatches } from '../database/deleteMatches.js';
import { getSuspensionRef } from '../moderation/moderationDocuments.js';
import { deleteAuthAccount, hasAuthAccount, isAccountMissingError } from './authAccount.js';
import { getOrganiserProfileRef, getUserRef } from './userDocument.js';

// The mark outlives the Auth account for a moment, so it holds no personal data.
const DELETION_MARK = {
  formatVersion: FORMAT_VERSION,
  isDeleting: true,
  email: '',
  displayName: '',
};

const USER_ID_FIELDS = [
  [COLLECTIONS.photoFiles, 'ownerId'],
  [COLLECTIONS.photos, 'ownerId'],
  [COLLECTIONS.favourites, 'userId'],
  [COLLECTIONS.suggestions, 'userId'],
  [COLLECTIONS.reports, 'userId'],
  [COLLECTIONS.reports, 'organiserId'],
];

async function deleteUserData(db, userId) {
  await deleteAllActivities(db, userId);
  for (const [collectionName, field] of USER_ID_FIELDS) {
    await deleteMatches(db.collection(collectionName).where(field, '==', userId));
  }
  await db
    .batch()
    .delete(getOrganiserProfileRef(db, userId))
    .delete(getSuspensionRef(db, userId))
    .commit();
}

/** Deletes each mark whose Auth account is gone, also one that an interrupted request left. */
async function deleteFinishedMarks({ db, auth }) {
  const { docs } = await db.collection(COLLECTIONS.users).where('isDeleting', '==', true).get();
  for (const { id, ref } of docs) {
    if (!(await hasAuthAccount(auth, id))) await ref.delete();
  }
}

/** Returns null for a genuine token whose account no longer exists. */
async function findCaller(authenticate) {
  try {
    return await authenticate();
  } catch (error) {
    if (!isAccountMissingError(error.cause)) throw error;
    return null;
  }
}

/**
 * Every step can be repeated, so a retry finishes an interrupted deletion. runMemberTransaction
 * refuses the user's writes: first because of the mark, then because the Auth account is gone.
 */
export async function deleteAccount(context, authenticate) {
  const { db, auth } = context;
  const caller = await findCaller(authenticate);
  if (caller) {
    await getUserRef(db, caller.id).set(DELETION_MARK, { merge: true });
    await deleteUserData(db, caller.id);
    await deleteAuthAccount(auth, caller.id);
  }
  await deleteFinishedMarks(context);
  return {};
}
