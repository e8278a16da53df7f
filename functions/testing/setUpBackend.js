import './enforceIndexes.js';
import { startTestBackend } from './startTestBackend.js';

/** Returns an object that holds a new result of startTestBackend during each test of the file. */
export function setUpBackend() {
  const backend = {};
  beforeEach(async () => Object.assign(backend, await startTestBackend()));
  afterEach(() => backend.stop());
  return backend;
}
