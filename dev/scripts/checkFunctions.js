// Installs and loads functions/ outside the workspace, as a deploy does.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { resolveProjectPath } from './paths.js';

const UNDEPLOYED_NAME_PATTERN = /^(node_modules|testing)$|\.(test\.js|local)$/;
const LOAD_SCRIPT = `
  import { api } from './src/index.js';
  import sharp from 'sharp';
  console.log('functions/ loads alone: api is a', typeof api, 'and libvips is', sharp.versions.vips);
`;

const directory = await mkdtemp(path.join(tmpdir(), 'cercavila-functions-'));
try {
  await cp(resolveProjectPath('functions'), directory, {
    recursive: true,
    filter: (sourcePath) => !UNDEPLOYED_NAME_PATTERN.test(path.basename(sourcePath)),
  });
  const options = { cwd: directory, stdio: 'inherit' };
  await execa(
    'npm',
    ['install', '--omit=dev', '--no-audit', '--no-fund', '--loglevel=error'],
    options,
  );
  await execa(process.execPath, ['--input-type=module', '--eval', LOAD_SCRIPT], options);
} finally {
  await rm(directory, { recursive: true });
}
