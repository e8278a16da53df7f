import { execa } from 'execa';
import which from 'which';

import { isPortBusy } from './ports.js';

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export async function requireEmulatorTools() {
  if (!(await which('firebase', { nothrow: true }))) {
    exitWithMessage(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` on PATH that fails unless a runtime is installed.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    exitWithMessage('Java is not on PATH. The Firestore emulator needs Java 11 or later.');
  }
}

/** @param {Record<string, number>} portsByServerName */
export async function requireFreePorts(portsByServerName) {
  for (const [serverName, port] of Object.entries(portsByServerName)) {
    if (await isPortBusy(port)) {
      exitWithMessage(
        `Port ${port} (${serverName}) is busy. Stop the process that uses it, such as npm run dev.`,
      );
    }
  }
}
