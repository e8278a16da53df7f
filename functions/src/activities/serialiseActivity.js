import { serialisePhoto } from '../photos/serialisePhoto.js';

/** Returns an activity document as responses carry it. */
export function serialiseActivity(document, apiBaseUrl) {
  const { formatVersion, shard, expiresAt, shouldRepublish, importSource, photo, ...activity } =
    document;
  return {
    ...activity,
    photo: photo && serialisePhoto({ ...photo, id: activity.photoId }, apiBaseUrl),
  };
}
