import { readRequiredVariables } from './readRequiredVariables.js';

/** Returns the config of createDeviceDependencies for a release build. */
export function readReleaseConfig(environment) {
  const variables = readRequiredVariables(environment, [
    'API_BASE_URL',
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'GOOGLE_CLIENT_ID',
    'APPLE_SERVICE_ID',
  ]);
  if (!variables.API_BASE_URL.startsWith('https://')) {
    throw new Error(`API_BASE_URL must start with https://, received ${variables.API_BASE_URL}`);
  }
  return {
    apiBaseUrl: variables.API_BASE_URL.replace(/\/$/, ''),
    firebaseConfig: {
      apiKey: variables.FIREBASE_API_KEY,
      projectId: variables.FIREBASE_PROJECT_ID,
    },
    googleClientId: variables.GOOGLE_CLIENT_ID,
    appleServiceId: variables.APPLE_SERVICE_ID,
  };
}
