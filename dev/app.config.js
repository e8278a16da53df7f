import { createExpoConfig } from '@cercavila/app/config/createExpoConfig.js';

export default {
  ...createExpoConfig({ assetsDirectory: '../app/assets', environment: process.env }),
  platforms: ['ios', 'android', 'web'],
};
