import { createRequire } from 'node:module';

import { resolveProjectPath } from './paths.js';
import { METRO_PORT } from './ports.js';
import { requireFreePorts } from './prerequisites.js';
import { runWithEmulators } from './runWithEmulators.js';
import { writeFunctionsEnvironment } from './writeFunctionsEnvironment.js';

// lan-network exports nothing to `import`.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const expoArguments = process.argv.slice(2);
// Photo URLs carry this host, so it is the one that Expo gives to the phone.
const hostname = expoArguments.includes('--localhost') ? '127.0.0.1' : (await lanNetwork()).address;

await requireFreePorts({ Metro: METRO_PORT });
await writeFunctionsEnvironment(hostname);
await runWithEmulators(
  ['auth', 'firestore', 'functions'],
  [process.execPath, resolveProjectPath('dev/scripts/seedAndStartExpo.js'), ...expoArguments],
);
