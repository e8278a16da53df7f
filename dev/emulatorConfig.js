import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl } from '@cercavila/functions/src/emulators.js';
import { connectAuthEmulator } from 'firebase/auth';

export const EMULATOR_FIREBASE_CONFIG = { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID };

/** Must run in the same tick as initializeAuth. */
export function connectToAuthEmulator(auth, hostname) {
  connectAuthEmulator(auth, getAuthEmulatorUrl(hostname), { disableWarnings: true });
}
