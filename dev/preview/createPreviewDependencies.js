import { systemClock } from '@cercavila/functions/domain';
import { getEmulatorApiBaseUrl } from '@cercavila/functions/src/emulators.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from '../emulatorConfig.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createPreviewPhotoDependencies } from '../fakes/createPreviewPhotoDependencies.js';
import PreviewMapView from '../fakes/PreviewMapView.js';

const MANRESA = { lat: 41.7251, lng: 1.8266 };

const browserNetwork = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: subscription.signal });
    window.addEventListener('offline', notify, { signal: subscription.signal });
    notify();
    return () => subscription.abort();
  },
};

/** @param {object} options `locationOptions` for createFakeLocation, and dependencies to replace. */
export function createPreviewDependencies({ locationOptions, ...overrides }) {
  const { hostname } = window.location;
  const auth = initializeAuth(initializeApp(EMULATOR_FIREBASE_CONFIG), {
    persistence: browserLocalPersistence,
  });
  connectToAuthEmulator(auth, hostname);

  return {
    ...createFakeDevice({ coordinates: MANRESA, ...locationOptions }),
    ...createPreviewPhotoDependencies(),
    apiBaseUrl: getEmulatorApiBaseUrl(hostname),
    auth,
    clock: systemClock,
    storage: AsyncStorage,
    deviceLanguage: getLocales()[0].languageCode,
    network: browserNetwork,
    MapView: PreviewMapView,
    ...overrides,
  };
}
