// The addresses of firebase.json. The import and operator commands default to them.
export const EMULATOR_PROJECT_ID = 'demo-cercavila';
export const AUTH_EMULATOR_PORT = 9099;
export const FIRESTORE_EMULATOR_PORT = 8080;
export const FUNCTIONS_EMULATOR_PORT = 5001;

/** Environment variables that point the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${AUTH_EMULATOR_PORT}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${FIRESTORE_EMULATOR_PORT}`,
  METADATA_SERVER_DETECTION: 'none',
};

export function getAuthEmulatorUrl(hostname = '127.0.0.1') {
  return `http://${hostname}:${AUTH_EMULATOR_PORT}`;
}

export function getEmulatorApiBaseUrl(hostname = '127.0.0.1') {
  return `http://${hostname}:${FUNCTIONS_EMULATOR_PORT}/${EMULATOR_PROJECT_ID}/europe-southwest1/api`;
}
