// Entry of the development build: the real app, on the emulators, with fake identity providers.
import { createApp } from '@cercavila/app/createApp.js';
import { createDeviceDependencies } from '@cercavila/app/createDeviceDependencies.js';
import { getEmulatorApiBaseUrl } from '@cercavila/functions/src/emulators.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from './emulatorConfig.js';
import { createFakeIdentityProviders } from './fakes/createFakeIdentityProviders.js';

const [hostname] = Constants.expoConfig.hostUri.split(':');
const dependencies = createDeviceDependencies({
  apiBaseUrl: getEmulatorApiBaseUrl(hostname),
  firebaseConfig: EMULATOR_FIREBASE_CONFIG,
});
connectToAuthEmulator(dependencies.auth, hostname);

const { App } = createApp({ ...dependencies, identityProviders: createFakeIdentityProviders() });
registerRootComponent(App);
