import { createExpoConfig } from './config/createExpoConfig.js';
import { readReleaseConfig } from './config/readReleaseConfig.js';

export default createExpoConfig({
  assetsDirectory: './assets',
  environment: process.env,
  extra: readReleaseConfig(process.env),
});
