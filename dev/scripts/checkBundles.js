import assert from 'node:assert/strict';

import { EMULATOR_PROJECT_ID } from '@cercavila/functions/src/emulators.js';

import { TEST_LOGINS } from '../seed/testLogins.js';
import { exportBundles } from './exportBundles.js';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev\/|functions\/(?!src\/domain\/))|\.test\.js$/;
const FORBIDDEN_TEXTS = [
  EMULATOR_PROJECT_ID,
  ...Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]),
];

for (const { platform, bundle, sourcePaths } of await exportBundles()) {
  assert(
    sourcePaths.includes('/app/createApp.js'),
    `The ${platform} source map lacks /app/createApp.js`,
  );
  const leaks = [
    ...sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)),
    ...FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
  ];
  assert.deepEqual(leaks, [], `The ${platform} bundle contains ${leaks.join(', ')}`);
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, nothing from dev/ or the server`,
  );
}
