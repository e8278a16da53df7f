import {
  AUTH_EMULATOR_PORT,
  EMULATOR_PROJECT_ID,
  FIRESTORE_EMULATOR_PORT,
  FUNCTIONS_EMULATOR_PORT,
} from '@cercavila/functions/src/emulators.js';
import { execa } from 'execa';

import { resolveProjectPath } from './paths.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';

const EMULATOR_PORTS = {
  auth: AUTH_EMULATOR_PORT,
  firestore: FIRESTORE_EMULATOR_PORT,
  functions: FUNCTIONS_EMULATOR_PORT,
};

// With these, the emulators start without internet access.
const OFFLINE_ENVIRONMENT = {
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
};

/**
 * Starts the emulators, runs the command, stops the emulators, and sets process.exitCode.
 * @param {Array<'auth' | 'firestore' | 'functions'>} emulatorNames
 * @param {string[]} command The executable and its arguments.
 */
export async function runWithEmulators(emulatorNames, command) {
  await requireEmulatorTools();
  await requireFreePorts(
    Object.fromEntries(emulatorNames.map((name) => [`${name} emulator`, EMULATOR_PORTS[name]])),
  );

  // Ctrl-C reaches the Firebase CLI too. This process stays until it has stopped the emulators.
  process.on('SIGINT', () => {});
  const { exitCode } = await execa(
    'firebase',
    [
      'emulators:exec',
      `--only=${emulatorNames.join(',')}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      '--log-verbosity=QUIET',
      'node dev/scripts/runForwardedCommand.js',
    ],
    {
      cwd: resolveProjectPath('.'),
      env: {
        ...OFFLINE_ENVIRONMENT,
        FORWARDED_COMMAND: JSON.stringify({ command, cwd: process.cwd() }),
      },
      reject: false,
      stdio: 'inherit',
    },
  );
  process.exitCode = exitCode ?? 1;
}
