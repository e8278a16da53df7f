import { AUTH_EMULATOR_PORT } from '@cercavila/functions/src/emulators.js';

import { isPortBusy } from './ports.js';
import { runWithEmulators } from './runWithEmulators.js';

/** Calls `main` if the emulators are running. Otherwise starts them, and this script again. */
export async function withEmulators(main) {
  if (await isPortBusy(AUTH_EMULATOR_PORT)) return main();
  return runWithEmulators(
    ['auth', 'firestore'],
    [process.execPath, ...process.execArgv, ...process.argv.slice(1)],
  );
}
