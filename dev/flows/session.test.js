// Races between the session and the Firebase SDK, tested without the UI.
import { createSession } from '@cercavila/app/auth/services/createSession.js';
import { signInWithPassword } from '@cercavila/app/auth/services/emailAuthentication.js';
import { REQUEST_TIMEOUT_MS } from '@cercavila/app/common/services/createApiClient.js';
import { createQueryClient } from '@cercavila/app/common/services/createQueryClient.js';
import { waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from '../emulatorConfig.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { respondWithAuthError } from '../testing/authEmulator.js';
import { createFakeNetwork } from '../testing/createFakeNetwork.js';
import { getNativeModuleMock } from '../testing/getNativeModuleMock.js';

let storage, network, auth, queryClient, session, user;

async function createMember() {
  return (await importInNode('@cercavila/functions/testing/userFactories.js')).createMember();
}

async function startSession({ requestTimeoutMs = REQUEST_TIMEOUT_MS } = {}) {
  const persistence = getReactNativePersistence(storage);
  auth = initializeAuth(initializeApp(EMULATOR_FIREBASE_CONFIG), { persistence });
  connectToAuthEmulator(auth);
  const i18n = { t: (key) => key };
  queryClient = createQueryClient();
  session = createSession({ auth, storage, i18n, requestTimeoutMs, queryClient });
  await session.store.hydration;
}

function stopSession() {
  session.dispose();
  queryClient.clear();
  return deleteApp(auth.app);
}

async function restartSession(options) {
  await stopSession();
  await startSession(options);
}

const getUserId = () => session.store.getState().user?.id ?? null;
const signIn = (credentials) =>
  signInWithPassword({ auth, session }, credentials, new AbortController().signal);

/** Starts an attempt whose response is delayed. `request` is the SDK's own promise. */
async function startDelayedAttempt() {
  const releaseResponse = network.delayResponses('signInWithPassword');
  const controller = new AbortController();
  const request = signInWithEmailAndPassword(auth, user.email, user.password);
  const outcome = session.signIn(() => request, controller.signal).catch((error) => error);
  await waitFor(() => expect(network.getRequests('signInWithPassword')).toHaveLength(1));
  return { request, outcome, controller, releaseResponse };
}

beforeEach(async () => {
  storage = createMemoryStorage();
  network = createFakeNetwork();
  globalThis.fetch = network.fetch;
  user = await createMember();
  await startSession();
});

afterEach(stopSession);

describe('late response', () => {
  test('does not sign in after the timeout', async () => {
    await restartSession({ requestTimeoutMs: 1 });
    const { request, outcome, releaseResponse } = await startDelayedAttempt();
    expect(await outcome).toMatchObject({ code: 'timeout' });

    releaseResponse();

    await expect(request).rejects.toMatchObject({ code: 'auth/login-blocked' });
    expect([auth.currentUser, getUserId()]).toEqual([null, null]);
  });

  test('does not sign in after a cancellation', async () => {
    const { outcome, controller, releaseResponse } = await startDelayedAttempt();

    controller.abort();
    releaseResponse();

    expect(await outcome).toMatchObject({ code: 'auth/login-blocked' });
    expect([auth.currentUser, getUserId()]).toEqual([null, null]);
  });

  test('is undone if it arrives during a later attempt that fails', async () => {
    const { outcome, controller, releaseResponse } = await startDelayedAttempt();
    controller.abort();
    const failAfterResponse = () => outcome.then(() => Promise.reject(new Error('refused')));
    const laterAttempt = session.signIn(failAfterResponse, new AbortController().signal);

    releaseResponse();

    await expect(laterAttempt).rejects.toThrow('refused');
    await waitFor(() => expect([auth.currentUser, getUserId()]).toEqual([null, null]));
  });
});

describe('restoration', () => {
  beforeEach(() => signIn(user));

  test.each([503, 429])('keeps the user if the Auth service answers %i', async (status) => {
    respondWithAuthError(network, 'accounts:lookup', { status, message: 'UNAVAILABLE' });

    await restartSession();

    expect(await session.getIdToken()).toEqual(expect.any(String));
    expect(getUserId()).toBe(user.id);
  });

  test('restores the global fetch when it ends', async () => {
    await restartSession();
    await session.getIdToken();

    expect(globalThis.fetch).toBe(network.fetch);
  });

  test('knows the user while Firebase stalls', async () => {
    const releaseResponse = network.delayResponses('accounts:lookup');

    await restartSession();

    expect([auth.currentUser, getUserId()]).toEqual([null, user.id]);
    releaseResponse();
    await session.getIdToken();
  });

  test('does not undo a sign-out made while Firebase stalled', async () => {
    const releaseResponse = network.delayResponses('accounts:lookup');
    await restartSession();
    await session.signOut();

    await restartSession();
    releaseResponse();

    await expect(session.getIdToken()).rejects.toMatchObject({ code: 'unauthenticated' });
    await waitFor(() => expect([auth.currentUser, getUserId()]).toEqual([null, null]));
  });
});

describe('onUserDataClear', () => {
  const listener = jest.fn();

  beforeEach(async () => {
    await signIn(user);
    session.onUserDataClear(listener.mockReset().mockImplementation(getUserId));
    session.expire();
  });

  test('does not run if the same user signs in after an expiry', async () => {
    await signIn(user);

    expect(listener).not.toHaveBeenCalled();
  });

  test('runs before the session of another user starts', async () => {
    await signIn(await createMember());

    expect(listener.mock.results).toEqual([{ type: 'return', value: null }]);
  });
});

describe('signOut', () => {
  beforeEach(() => signIn(user));

  test('removes the cached queries, also that of a draft', async () => {
    queryClient.setQueryData(['member', user.id, 'account'], user);
    queryClient.setQueryData(['activity', 'draft-id'], { status: 'draft' });

    await session.signOut();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('empties the image cache', async () => {
    const clearDiskCache = getNativeModuleMock('ExpoImage').clearDiskCache.mockClear();

    await session.signOut();

    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('completes if a listener rejects', async () => {
    const error = new Error('Failed to delete a file');
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    session.onUserDataClear(() => Promise.reject(error));

    await session.signOut();

    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
  });

  test('runs the listeners at the next start if the app was killed during them', async () => {
    session.onUserDataClear(() => new Promise(() => {}));
    session.signOut();
    await stopSession();
    const listener = jest.fn();

    const start = startSession();
    session.onUserDataClear(listener);
    await start;

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test('getIdToken keeps the session if a refresh fails offline', async () => {
  await signIn(user);
  network.setOnline(false);

  await expect(session.getIdToken({ forceRefresh: true })).rejects.toMatchObject({
    code: 'network',
  });
  expect(getUserId()).toBe(user.id);
});
