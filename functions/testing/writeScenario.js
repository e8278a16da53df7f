import { randomUUID } from 'node:crypto';

import { createOwnActivity } from './organiserActions.js';
import { callUploadPhoto, createPhoto } from './photoFactories.js';

const IMPORTED_ACTIVITY_ID = '5c1f7e52-8d0b-5a3e-9b64-2f0d6c7a1e90';

/** For each write route, the body of a request that changes data when the owner sends it. */
export const WRITE_BODIES = {
  updateUser: () => ({ language: 'en' }),
  saveOrganiserProfile: ({ owner }) => ({ ...owner.profile, name: 'Casal de Cardona' }),
  createActivity: ({ draft, upload }) => ({
    ...draft,
    id: randomUUID(),
    photoId: upload.id,
    shouldPublish: true,
  }),
  updateActivity: ({ published, upload }) => ({
    ...published,
    photoId: upload.id,
    expectedUpdatedAt: published.updatedAt,
  }),
  publishActivity: ({ draft }) => ({ id: draft.id }),
  unpublishActivity: ({ published }) => ({ id: published.id }),
  deleteActivity: ({ published }) => ({ id: published.id }),
  uploadPhoto: () => ({ id: randomUUID() }),
  copyPhoto: ({ upload }) => ({ id: randomUUID(), sourceId: upload.id }),
  deletePhoto: ({ published }) => ({ id: published.photoId }),
  addFavourite: ({ imported }) => ({ activityId: imported.id }),
  removeFavourite: ({ published }) => ({ activityId: published.id }),
  sendSuggestion: () => ({ id: randomUUID(), message: 'Afegiu l’agenda de Cardona.' }),
  reportActivity: ({ imported }) => ({ activityId: imported.id, reason: 'spam' }),
  deleteAccount: () => ({}),
};

/**
 * Creates an `owner` with a `draft`, an unattached `upload`, and a `published` activity that has a
 * photo and is their favourite; and an `imported` activity that no user owns.
 */
export async function createWriteScenario(backend) {
  const owner = await backend.createOrganiser();
  const upload = await createPhoto(backend, owner);
  const { id: photoId } = await createPhoto(backend, owner);
  const draft = await createOwnActivity(backend, owner);
  const published = await createOwnActivity(backend, owner, { photoId, shouldPublish: true });
  const imported = await backend.createPublishedActivity({ id: IMPORTED_ACTIVITY_ID });
  await backend.callRoute('addFavourite', { activityId: published.id }, owner);
  return { owner, upload, draft, published, imported };
}

export function callWriteRoute(backend, routeName, body, user) {
  return routeName === 'uploadPhoto'
    ? callUploadPhoto(backend, body, user)
    : backend.callRoute(routeName, body, user);
}
