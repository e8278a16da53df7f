import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { OAUTH_REDIRECT_URL, systemClock } from '../src/domain/index.js';
import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PROJECT_ID,
  getEmulatorApiBaseUrl,
} from '../src/emulators.js';
import { buildActivityFields, createPublishedActivities } from './activityFactories.js';
import { callRoute } from './callRoute.js';
import { createFakeClock } from './createFakeClock.js';
import { startApiServer } from './startApiServer.js';
import { createMember, createOrganiser } from './userFactories.js';

const DEFAULT_CONFIG = {
  operator: { name: 'Associació Exemple', email: 'hola@example.cat' },
  storeUrls: {
    'App Store': 'https://example.com/ios',
    'Google Play': 'https://example.com/android',
  },
  oauthConfig: {
    googleClientId: 'test-client-id',
    googleClientSecret: 'test-client-secret',
    // A test of exchangeGoogleCode passes the URL of its own mock provider.
    googleTokenUrl: 'data:application/json,{"error":"invalid_grant"}',
    appRedirectUrl: OAUTH_REDIRECT_URL,
  },
};

// The Auth emulator serves client requests in one project only, so tests share it and use unique
// addresses. Firestore data is isolated by projectId.
function connectAdminSdk(projectId) {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const authApp = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  const firestoreApp = initializeApp({ projectId }, randomUUID());

  async function deleteDataAndDisconnect() {
    const host = EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST;
    const url = `http://${host}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    await fetch(url, { method: 'DELETE' });
    await Promise.all([deleteApp(authApp), deleteApp(firestoreApp)]);
  }
  return { db: getFirestore(firestoreApp), auth: getAuth(authApp), deleteDataAndDisconnect };
}

function createBackendHelpers(dependencies, baseUrl) {
  return {
    ...dependencies,
    baseUrl,
    callRoute: (routeName, body, user) => callRoute(baseUrl, routeName, body, user),
    createMember,
    createOrganiser: (profileOverrides, memberOverrides) =>
      createOrganiser(dependencies, profileOverrides, memberOverrides),
    buildActivityFields: (overrides) => buildActivityFields(dependencies.clock.now(), overrides),
    createPublishedActivities: (overridesList) =>
      createPublishedActivities(dependencies, overridesList),
    createPublishedActivity: async (overrides = {}) =>
      (await createPublishedActivities(dependencies, [overrides]))[0],
  };
}

/**
 * Starts createApi on a plain HTTP server, with an empty Firestore project and a fake clock.
 * `startInstance(overrides)` starts a further instance on the same data.
 *
 * @param {object} [overrides] Dependencies of createApi to replace.
 */
export async function startTestBackend(overrides = {}) {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const { db, auth, deleteDataAndDisconnect } = connectAdminSdk(projectId);
  const dependencies = { ...DEFAULT_CONFIG, db, auth, clock: createFakeClock(), ...overrides };
  const servers = [];

  async function startInstance(instanceOverrides = {}) {
    const server = await startApiServer({ ...dependencies, ...instanceOverrides });
    servers.push(server);
    return createBackendHelpers(dependencies, server.baseUrl);
  }
  async function stop() {
    await Promise.all(servers.map((server) => server.stop()));
    await deleteDataAndDisconnect();
  }
  return { ...(await startInstance()), projectId, startInstance, stop };
}

/**
 * Returns the helpers of startTestBackend for the `api` function in the Functions emulator, which
 * runs on the system clock. `stop()` deletes all Firestore data of the emulator's project.
 */
export function connectFunctionsEmulator() {
  const { db, auth, deleteDataAndDisconnect } = connectAdminSdk(EMULATOR_PROJECT_ID);
  const helpers = createBackendHelpers({ db, auth, clock: systemClock }, getEmulatorApiBaseUrl());
  return { ...helpers, projectId: EMULATOR_PROJECT_ID, stop: deleteDataAndDisconnect };
}
