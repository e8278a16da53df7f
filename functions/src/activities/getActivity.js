import { createActivityNotFoundError } from './activityAccess.js';
import { getActivityRef } from './activityDocument.js';

async function isVisibleToCaller(activity, authenticate) {
  if (activity.status === 'published') return true;
  try {
    return (await authenticate()).id === activity.organiserId;
  } catch (error) {
    if (error.code !== 'unauthenticated') throw error;
    return false;
  }
}

/** Returns the activity's document. Only an activity that is not published costs a token check. */
export async function getActivity({ db }, activityId, authenticate) {
  const activity = (await getActivityRef(db, activityId).get()).data();
  if (!activity || !(await isVisibleToCaller(activity, authenticate))) {
    throw createActivityNotFoundError(activityId);
  }
  return activity;
}
