// Starts the app with the dependencies of a release build, mocking only the native side.
import { createApp } from '@cercavila/app/createApp.js';
import { createDeviceDependencies } from '@cercavila/app/createDeviceDependencies.js';
import { renderAsync } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from '../emulatorConfig.js';
import { expectListedTitles } from '../testing/exploreActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 41.98, longitude: 2.82 } }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { backend, phone } = setUpFlow();
let dependencies;
let app;

beforeEach(() => {
  dependencies = createDeviceDependencies({
    apiBaseUrl: backend.baseUrl,
    firebaseConfig: EMULATOR_FIREBASE_CONFIG,
  });
  connectToAuthEmulator(dependencies.auth);
  app = createApp({ ...dependencies, clock: backend.clock });
});

afterEach(() => {
  app.dispose();
  return deleteApp(dependencies.auth.app);
});

test("the app lists the activities near the phone's position", async () => {
  await backend.createPublishedActivity({ title: 'In Girona', lat: 41.98, lng: 2.82 });

  await renderAsync(<app.App />);

  await expectListedTitles(['In Girona']);
});

test('a phone has every dependency that the tests fake', () => {
  expect(Object.keys(phone.dependencies).filter((name) => !dependencies[name])).toEqual([]);
});
