import { writeFile } from 'node:fs/promises';

import { getEmulatorApiBaseUrl } from '@cercavila/functions/src/emulators.js';

import { resolveProjectPath } from './paths.js';

function writeVariables(fileName, variables) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  return writeFile(resolveProjectPath(`functions/${fileName}`), lines.join(''));
}

/** Writes the two files from which only the Functions emulator reads parameters and secrets. */
export async function writeFunctionsEnvironment(hostname) {
  await writeVariables('.env.local', {
    API_BASE_URL: getEmulatorApiBaseUrl(hostname),
    APP_STORE_URL: '',
    PLAY_STORE_URL: '',
    GOOGLE_CLIENT_ID: 'emulator',
    OPERATOR_EMAIL: 'hola@example.cat',
    OPERATOR_NAME: 'Associació Exemple',
  });
  await writeVariables('.secret.local', { GOOGLE_CLIENT_SECRET: 'emulator' });
}
