import { areValuesEqual, toFormValues } from './formValues.js';

function toContent(fields) {
  return { ...toFormValues({ ...fields, photo: null }), photoId: fields.photoId };
}

/** Compares the editable fields of two activities or bodies of a save. */
export function hasSameContent(fields, otherFields) {
  return areValuesEqual(toContent(fields), toContent(otherFields));
}

/**
 * Returns `{ activity, baseActivity }`: the newest known version, and the one that the edits started
 * from. The base advances only over a change of status, so that a save still gets 409 after another
 * phone changed the content. Each is null for an activity that was never saved.
 */
export function advanceVersions(baseActivity, activity) {
  if (!activity) return { activity: baseActivity, baseActivity };
  const canAdvance = baseActivity && hasSameContent(baseActivity, activity);
  return { activity, baseActivity: canAdvance ? activity : baseActivity };
}
