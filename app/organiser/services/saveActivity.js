import { getPhotoUploadQuery, isNewPhoto } from './photoUpload.js';

export class ConflictError extends Error {
  constructor(storedActivity) {
    super(`Activity ${storedActivity.id} has the newer updatedAt ${storedActivity.updatedAt}`);
    this.name = 'ConflictError';
    this.storedActivity = storedActivity;
  }
}

async function writeActivity(apiClient, body) {
  const isUpdate = Boolean(body.expectedUpdatedAt);
  try {
    const routeName = isUpdate ? 'updateActivity' : 'createActivity';
    return (await apiClient.callAsMember(routeName, body)).activity;
  } catch (error) {
    if (error.code === 'activity_conflict') {
      const { activity } = await apiClient.callAsMember('getActivity', { id: body.id });
      throw new ConflictError(activity);
    }
    if (!isUpdate || error.code !== 'activity_not_found') throw error;
    // Another phone deleted the activity. Creating it again keeps what the user typed.
    return writeActivity(apiClient, { ...body, expectedUpdatedAt: null });
  }
}

/**
 * Stores the form's `photo` if it is new, and then `body`, a body of createActivity or
 * updateActivity. Resolves to the activity; rejects with an ApiError or a ConflictError.
 */
export async function saveActivity(services, { userId, photo, body }) {
  const { apiClient, queryClient } = services;
  if (!isNewPhoto(photo)) return writeActivity(apiClient, body);

  const uploadQuery = getPhotoUploadQuery(services, userId, photo);
  await queryClient.fetchQuery(uploadQuery);
  try {
    return await writeActivity(apiClient, body);
  } catch (error) {
    if (error.code !== 'photo_not_found') throw error;
    // The server deletes an upload that stays unattached for 7 days.
    await queryClient.fetchQuery({ ...uploadQuery, staleTime: 0 });
    return writeActivity(apiClient, body);
  }
}
