import { unpublishAllActivities } from '../activities/changeStatus.js';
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
  [COLLECTIONS.activities, 'organiserId'],
  [COLLECTIONS.photoFiles, 'ownerId'],
  [COLLECTIONS.photos, 'ownerId'],
  [COLLECTIONS.favourites, 'userId'],
  [COLLECTIONS.favourites, 'organiserId'],
  [COLLECTIONS.suggestions, 'userId'],
  [COLLECTIONS.reports, 'userId'],
  [COLLECTIONS.reports, 'organiserId'],
];

async function deleteUserData(db, userId) {
  // This takes the activities out of search, and stops new favourites and reports of them.
  await unpublishAllActivities(db, userId);
  const queries = USER_ID_FIELDS.map(([collectionName, field]) =>
    db.collection(collectionName).where(field, '==', userId),
  );
  await deleteMatches(db, queries);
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
export async function deleteAccount(context, userId) {
  const { db, auth } = context;
  await getUserRef(db, userId).set(DELETION_MARK, { merge: true });
  await deleteUserData(db, userId);
  await deleteAuthAccount(auth, userId);
  await deleteFinishedMarks(context);
}

/** Deletes the caller's account. A retry that finds it gone succeeds. */
export async function deleteOwnAccount(context, authenticate) {
  const caller = await findCaller(authenticate);
  if (caller) await deleteAccount(context, caller.id);
  else await deleteFinishedMarks(context);
  return {};
}
