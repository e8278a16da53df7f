import { queryOrganiserActivities } from '../activities/activityDocument.js';
import { updateActivitiesInBatches } from '../activities/updateActivitiesInBatches.js';
import { FORMAT_VERSION } from '../collections.js';
import { ApiError } from '../domain/index.js';
import { serialiseUser } from './serialiseUser.js';
import { getOrganiserProfileRef, getUserRef, runMemberTransaction } from './userDocument.js';

/** Each batch reads the profile again, so that two concurrent renames converge on the later name. */
function propagateOrganiserName(db, organiserId) {
  return updateActivitiesInBatches(db, async (transaction) => {
    const profile = (await transaction.get(getOrganiserProfileRef(db, organiserId))).data();
    if (!profile) throw new ApiError('account_deleting', `User ${organiserId} is being deleted`);
    return {
      query: queryOrganiserActivities(db, organiserId).where('organiserName', '!=', profile.name),
      changes: { organiserName: profile.name },
    };
  });
}

export async function saveOrganiserProfile(context, caller, fields) {
  const { db } = context;
  const profile = { formatVersion: FORMAT_VERSION, userId: caller.id, ...fields };
  const user = await runMemberTransaction(context, caller, (transaction, storedUser) => {
    const organiser = { ...storedUser, isOrganiser: true };
    if (!storedUser.isOrganiser) transaction.set(getUserRef(db, caller.id), organiser);
    transaction.set(getOrganiserProfileRef(db, caller.id), profile);
    return organiser;
  });
  // Also for an unchanged name: this request can be the retry of one that was interrupted.
  await propagateOrganiserName(db, caller.id);
  return { user: serialiseUser(user, profile) };
}
