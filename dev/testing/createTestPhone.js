import { createAuthPersistence } from '@cercavila/app/auth/services/createAuthPersistence.js';
import { createApp } from '@cercavila/app/createApp.js';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { AppState, Linking } from 'react-native';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from '../emulatorConfig.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';
import { createTestPhotoDependencies } from '../fakes/createTestPhotoDependencies.js';
import FakeMapView from '../fakes/FakeMapView.js';
import { createFakeNetwork } from './createFakeNetwork.js';

/** Replaces `emitter.addEventListener`, and returns a function that emits to the listeners of eventType. */
function mockEventEmitter(emitter, eventType) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((type, listener) => {
    if (type === eventType) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

function createAuth(storage) {
  const firebaseApp = initializeApp(EMULATOR_FIREBASE_CONFIG);
  const auth = initializeAuth(firebaseApp, { persistence: createAuthPersistence(storage) });
  connectToAuthEmulator(auth);
  return auth;
}

/** Returns a simulated phone, in English at REGION_CENTRE, whose `dependencies` outlive a restart. */
export function createTestPhone(backend) {
  const dependencies = {
    ...createFakeDevice(),
    ...createTestPhotoDependencies(),
    apiBaseUrl: backend.baseUrl,
    clock: backend.clock,
    storage: createMemoryStorage(),
    deviceLanguage: 'en',
    network: createFakeNetwork(),
    MapView: FakeMapView,
  };
  globalThis.fetch = dependencies.network.fetch;
  const emitAppState = mockEventEmitter(AppState, 'change');
  const emitUrl = mockEventEmitter(Linking, 'url');
  let runningApp = null;

  async function killApp() {
    if (!runningApp) return;
    await cleanupAsync();
    runningApp.dispose();
    runningApp = null;
    await deleteApp(dependencies.auth.app);
  }

  /**
   * Starts the app, after killing it if it is running.
   * @param {object} [options] `user` to sign in first, the initial `url`, and dependencies to replace.
   */
  async function launchApp({ user, url = null, ...overrides } = {}) {
    await killApp();
    Object.assign(dependencies, overrides);
    dependencies.auth = createAuth(dependencies.storage);
    if (user) await signInWithEmailAndPassword(dependencies.auth, user.email, user.password);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);

    runningApp = createApp(dependencies);
    await renderAsync(<runningApp.App />);
  }

  return {
    dependencies,
    network: dependencies.network,
    launchApp,
    killApp,
    openUrl: (url) => emitUrl({ url }),
    setOnline: (isOnline) => act(async () => dependencies.network.setOnline(isOnline)),
    async resumeApp() {
      await emitAppState('background');
      await emitAppState('active');
    },
  };
}
