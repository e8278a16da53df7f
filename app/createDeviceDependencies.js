import { systemClock } from '@cercavila/functions/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { WebView } from 'react-native-webview';

import { deviceCalendar } from './activity/services/deviceCalendar.js';
import { deviceShareSheet } from './activity/services/deviceShareSheet.js';
import { createAuthPersistence } from './auth/services/createAuthPersistence.js';
import { createIdentityProviders } from './auth/services/createIdentityProviders.js';
import { REQUEST_TIMEOUT_MS } from './common/services/createApiClient.js';
import { deviceNetwork } from './common/services/deviceNetwork.js';
import { deviceLocation } from './explore/services/deviceLocation.js';
import NativeMapView from './map/components/NativeMapView.js';
import NativeDateTimePicker from './organiser/components/NativeDateTimePicker.js';
import { devicePhotoDependencies } from './organiser/services/devicePhotoDependencies.js';

/**
 * Returns the dependencies of createApp on a phone.
 * @param {{ apiBaseUrl, firebaseConfig, googleClientId, appleServiceId }} config `extra` of app.config.js.
 */
export function createDeviceDependencies(config) {
  return {
    apiBaseUrl: config.apiBaseUrl,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    auth: initializeAuth(initializeApp(config.firebaseConfig), {
      persistence: createAuthPersistence(AsyncStorage),
    }),
    identityProviders: createIdentityProviders(config),
    clock: systemClock,
    storage: AsyncStorage,
    deviceLanguage: getLocales()[0].languageCode,
    network: deviceNetwork,
    location: deviceLocation,
    calendar: deviceCalendar,
    shareSheet: deviceShareSheet,
    ...devicePhotoDependencies,
    MapView: NativeMapView,
    WebView,
    DateTimePicker: NativeDateTimePicker,
  };
}
