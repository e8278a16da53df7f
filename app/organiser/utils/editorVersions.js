import { areValuesEqual, toFormValues } from './formValues.js';

/**
 * Returns `{ activity, baseActivity }`: the newest known version, and the one that the edits started
 * from. The base advances only over a change of status, so that a save still gets 409 after another
 * phone changed the content. Each is null for an activity that was never saved.
 */
export function advanceVersions(baseActivity, activity) {
  if (!activity) return { activity: baseActivity, baseActivity };
  const hasSameContent =
    baseActivity && areValuesEqual(toFormValues(baseActivity), toFormValues(activity));
  return { activity, baseActivity: hasSameContent ? activity : baseActivity };
}
