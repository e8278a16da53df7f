import { once } from 'node:events';
import { connect } from 'node:net';

import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_PORT,
} from '../emulators.js';
import { InputError } from './InputError.js';

export async function isFirestoreEmulatorRunning() {
  const socket = connect(FIRESTORE_EMULATOR_PORT, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code !== 'ECONNREFUSED') throw error;
    return false;
  } finally {
    socket.destroy();
  }
}

// Without this check the Admin SDK retries a refused connection for minutes.
async function connectEmulator() {
  if (!(await isFirestoreEmulatorRunning())) {
    throw new InputError(
      `The Firestore emulator is not running on port ${FIRESTORE_EMULATOR_PORT}. ` +
        'Start it with "npm run dev", or name a real project with --project ID.',
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }));
}

async function connectProject(projectId) {
  if (process.env.FIRESTORE_EMULATOR_HOST) {
    throw new InputError(
      `FIRESTORE_EMULATOR_HOST is set and would redirect --project ${projectId} to an emulator. Unset it.`,
    );
  }
  const credential = applicationDefault();
  await credential.getAccessToken().catch((cause) => {
    throw new InputError(
      `No credentials for project ${projectId}. Run "gcloud auth application-default login". ${cause.message}`,
      { cause },
    );
  });
  return getFirestore(initializeApp({ projectId, credential }));
}

/**
 * Initialises the default Firebase app and resolves to its Firestore: the local emulator's, or
 * that of the real project projectId through Application Default Credentials.
 */
export function connectFirestore(projectId = EMULATOR_PROJECT_ID) {
  return projectId === EMULATOR_PROJECT_ID ? connectEmulator() : connectProject(projectId);
}
