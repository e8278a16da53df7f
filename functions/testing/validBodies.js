import { randomUUID } from 'node:crypto';

import { OAUTH_REDIRECT_URL, REGION_CENTRE } from '../src/domain/index.js';
import { createOwnActivity } from './organiserActions.js';
import { createPhoto } from './photoFactories.js';
import { buildSearchQuery } from './searchHelpers.js';

/** With this oauthConfig, exchangeGoogleCode accepts any code. */
export const ACCEPTING_OAUTH_CONFIG = {
  googleClientId: 'test-client-id',
  googleClientSecret: 'test-client-secret',
  googleTokenUrl: 'data:application/json,{"id_token":"test-id-token"}',
  appRedirectUrl: OAUTH_REDIRECT_URL,
};

async function createActivityId(backend, organiser, overrides = { shouldPublish: true }) {
  return (await createOwnActivity(backend, organiser, overrides)).id;
}

async function createIdBody(backend, organiser, overrides) {
  return { id: await createActivityId(backend, organiser, overrides) };
}

async function createActivityIdBody(backend, organiser) {
  return { activityId: await createActivityId(backend, organiser) };
}

const BODY_FACTORIES = {
  searchActivities: () => buildSearchQuery(),
  searchMarkers: () => buildSearchQuery(),
  getActivities: async (backend, organiser) => ({
    ids: [await createActivityId(backend, organiser)],
  }),
  geocode: () => REGION_CENTRE,
  getActivity: createIdBody,
  listOwnActivities: () => ({}),
  createActivity: (backend) => backend.buildActivityFields({ shouldPublish: true }),
  updateActivity: async (backend, organiser) =>
    backend.buildActivityFields({
      id: await createActivityId(backend, organiser, { title: 'Esborrany' }),
    }),
  publishActivity: (backend, organiser) => createIdBody(backend, organiser, {}),
  unpublishActivity: createIdBody,
  deleteActivity: createIdBody,
  listFavourites: () => ({}),
  addFavourite: createActivityIdBody,
  removeFavourite: createActivityIdBody,
  getUser: () => ({}),
  updateUser: () => ({ displayName: 'Anna Vila' }),
  saveOrganiserProfile: (backend, organiser) => organiser.profile,
  deleteAccount: () => ({}),
  exchangeGoogleCode: () => ({ code: randomUUID(), codeVerifier: 'v'.repeat(64) }),
  copyPhoto: async (backend, organiser) => ({
    id: randomUUID(),
    sourceId: (await createPhoto(backend, organiser)).id,
  }),
  deletePhoto: async (backend, organiser) => ({ id: (await createPhoto(backend, organiser)).id }),
  sendSuggestion: () => ({ id: randomUUID(), message: 'Afegiu l’agenda de Solsona.' }),
  reportActivity: async (backend, organiser) => ({
    activityId: await createActivityId(backend, organiser),
    reason: 'spam',
  }),
};

/** Returns a body that the JSON route accepts from the organiser, and creates what it refers to. */
export async function createValidBody(routeName, backend, organiser) {
  if (!BODY_FACTORIES[routeName]) throw new Error(`Add route ${routeName} to BODY_FACTORIES`);
  return BODY_FACTORIES[routeName](backend, organiser);
}
