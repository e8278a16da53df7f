import { runOrganiserTransaction } from '../users/userDocument.js';
import { authorisePublish, requireOwnActivity } from './activityAccess.js';
import { getNextUpdatedAt, patchActivity, queryOrganiserActivities } from './activityDocument.js';
import { updateActivitiesInBatches } from './updateActivitiesInBatches.js';

/** Returns the activity's document. Changes nothing if it is already in the requested state. */
export function setPublished(context, caller, activityId, isPublished) {
  const { db, clock } = context;
  return runOrganiserTransaction(context, caller, async (transaction) => {
    const activity = await requireOwnActivity(db, transaction, caller, activityId);
    const hasRequestedStatus = isPublished === (activity.status === 'published');
    if (hasRequestedStatus && !activity.shouldRepublish) return activity;

    const changes = isPublished
      ? await authorisePublish(context, transaction, activity)
      : { status: 'unpublished' };
    const updatedAt = getNextUpdatedAt(activity, clock.now());
    // The owner's choice must outlast the end of a suspension or a takedown.
    return patchActivity(db, transaction, activity, {
      ...changes,
      updatedAt,
      shouldRepublish: false,
    });
  });
}

/** Unpublishes every published activity of the organiser, and returns their number. */
export function unpublishAllActivities(db, organiserId, extraChanges = {}) {
  return updateActivitiesInBatches(db, () => ({
    query: queryOrganiserActivities(db, organiserId).where('status', '==', 'published'),
    changes: { status: 'unpublished', ...extraChanges },
  }));
}
