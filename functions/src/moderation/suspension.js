import { queryOrganiserActivities } from '../activities/activityDocument.js';
import { unpublishAllActivities } from '../activities/changeStatus.js';
import { updateActivitiesInBatches } from '../activities/updateActivitiesInBatches.js';
import { InputError } from '../cli/InputError.js';
import { FORMAT_VERSION } from '../collections.js';
import { getOrganiserProfileRef } from '../users/userDocument.js';
import { getSuspensionRef } from './moderationDocuments.js';

/** An imported organiser has activities but no profile. */
async function assertOrganiserExists(db, organiserId) {
  const [profile, activities] = await Promise.all([
    getOrganiserProfileRef(db, organiserId).get(),
    queryOrganiserActivities(db, organiserId).limit(1).get(),
  ]);
  if (!profile.exists && activities.empty) {
    throw new InputError(`No organiser has id ${organiserId}`);
  }
}

/** Blocks publishing, then unpublishes the organiser's activities. Returns their number. */
export async function suspendOrganiser({ db, clock }, organiserId) {
  await assertOrganiserExists(db, organiserId);
  await getSuspensionRef(db, organiserId).set({
    formatVersion: FORMAT_VERSION,
    createdAt: clock.now().toISOString(),
  });
  return unpublishAllActivities(db, organiserId, { shouldRepublish: true });
}

/** Undoes suspendOrganiser, but no takedown. Returns the number of activities published again. */
export async function reinstateOrganiser({ db }, organiserId) {
  await assertOrganiserExists(db, organiserId);
  await getSuspensionRef(db, organiserId).delete();
  return updateActivitiesInBatches(db, () => ({
    query: queryOrganiserActivities(db, organiserId)
      .where('shouldRepublish', '==', true)
      .where('isTakenDown', '==', false),
    changes: { status: 'published', shouldRepublish: false },
  }));
}
