import { randomUUID } from 'node:crypto';

import { callUploadPhoto } from './photoFactories.js';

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

export function callWriteRoute(backend, routeName, body, user) {
  return routeName === 'uploadPhoto'
    ? callUploadPhoto(backend, body, user)
    : backend.callRoute(routeName, body, user);
}
