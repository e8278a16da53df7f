import { hasSameContent } from '../utils/editorVersions.js';
import { getPhotoUploadQuery, isNewPhoto } from './photoUpload.js';

export class ConflictError extends Error {
  constructor(storedActivity) {
    super(`Activity ${storedActivity.id} has the newer updatedAt ${storedActivity.updatedAt}`);
    this.name = 'ConflictError';
    this.storedActivity = storedActivity;
  }
}

/** Overwrites a newer version only if it is this phone's own save, whose response was lost. */
async function resolveConflict(services, body) {
  const { apiClient, unsavedWork } = services;
  const { activity } = await apiClient.callAsMember('getActivity', { id: body.id });
  const submissions = unsavedWork.getSubmissions(body.id);
  const isOwnSave = submissions.some((fields) => hasSameContent(fields, activity));
  if (!isOwnSave) throw new ConflictError(activity);
  return writeActivity(services, { ...body, expectedUpdatedAt: activity.updatedAt });
}

async function writeActivity(services, body) {
  const isUpdate = Boolean(body.expectedUpdatedAt);
  try {
    const routeName = isUpdate ? 'updateActivity' : 'createActivity';
    return (await services.apiClient.callAsMember(routeName, body)).activity;
  } catch (error) {
    if (error.code === 'activity_conflict') return resolveConflict(services, body);
    if (!isUpdate || error.code !== 'activity_not_found') throw error;
    // Another phone deleted the activity. Creating it again keeps what the user typed.
    return writeActivity(services, { ...body, expectedUpdatedAt: null });
  }
}

/**
 * Stores the form's `photo` if it is new, and then `body`, a body of createActivity or
 * updateActivity. Resolves to the activity; rejects with an ApiError or a ConflictError.
 */
export async function saveActivity(services, { userId, photo, body }) {
  const { queryClient, unsavedWork } = services;
  unsavedWork.recordSubmission(body);
  if (!isNewPhoto(photo)) return writeActivity(services, body);

  const uploadQuery = getPhotoUploadQuery(services, userId, photo);
  await queryClient.fetchQuery(uploadQuery);
  try {
    return await writeActivity(services, body);
  } catch (error) {
    if (error.code !== 'photo_not_found') throw error;
    // The server deletes an upload that stays unattached for 7 days.
    await queryClient.fetchQuery({ ...uploadQuery, staleTime: 0 });
    return writeActivity(services, body);
  }
}
