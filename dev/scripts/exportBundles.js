import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath } from './paths.js';
import { runExpo } from './runExpo.js';

const OUTPUT_DIRECTORY = resolveProjectPath('app/dist');

/** Satisfies readReleaseConfig. These bundles are inspected and never run. */
const EXAMPLE_RELEASE_ENVIRONMENT = {
  API_BASE_URL: 'https://api.example.com',
  FIREBASE_API_KEY: 'example',
  FIREBASE_PROJECT_ID: 'example',
  GOOGLE_CLIENT_ID: 'example',
  APPLE_SERVICE_ID: 'example',
};

// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputFile(relativePath) {
  return readFile(path.join(OUTPUT_DIRECTORY, relativePath));
}

/** Exports app/ for both phones. Returns `{ platform, bundle, sourcePaths }` for each. */
export async function exportBundles() {
  const exportArguments = [
    'export',
    '--source-maps',
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  await runExpo('app', exportArguments, { env: EXAMPLE_RELEASE_ENVIRONMENT, stderr: 'inherit' });

  const { fileMetadata } = JSON.parse(await readOutputFile('metadata.json'));
  return Promise.all(
    ['ios', 'android'].map(async (platform) => ({
      platform,
      bundle: await readOutputFile(fileMetadata[platform].bundle),
      sourcePaths: JSON.parse(await readOutputFile(`${fileMetadata[platform].bundle}.map`)).sources,
    })),
  );
}
