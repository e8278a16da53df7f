import { createRequire } from 'node:module';

import { execaNode } from 'execa';

import { resolveProjectPath } from './paths.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI in the workspace `app` or `dev`. Returns execa's subprocess. */
export function runExpo(workspace, args, { env, ...execaOptions } = {}) {
  return execaNode(EXPO_CLI_PATH, args, {
    cwd: resolveProjectPath(workspace),
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    ipc: false,
    ...execaOptions,
  });
}
