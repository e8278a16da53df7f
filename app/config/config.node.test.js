import { LANGUAGES } from '@cercavila/functions/domain';

import { createExpoConfig } from './createExpoConfig.js';
import { PERMISSION_TEXTS } from './permissionTexts.js';
import { readReleaseConfig } from './readReleaseConfig.js';

const ENVIRONMENT = {
  API_BASE_URL: 'https://api.example.cat/',
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project-id',
  GOOGLE_CLIENT_ID: 'client-id',
  APPLE_SERVICE_ID: 'service-id',
};

test.each(Object.keys(ENVIRONMENT))('readReleaseConfig names the missing %s', (name) => {
  expect(() => readReleaseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(
    `Missing environment variables: ${name}.`,
  );
});

test('readReleaseConfig refuses an API_BASE_URL without TLS', () => {
  expect(() => readReleaseConfig({ ...ENVIRONMENT, API_BASE_URL: 'http://example.cat' })).toThrow(
    'API_BASE_URL must start with https://',
  );
});

test('readReleaseConfig drops the trailing slash of API_BASE_URL', () => {
  expect(readReleaseConfig(ENVIRONMENT).apiBaseUrl).toBe('https://api.example.cat');
});

test('an Android build requires GOOGLE_MAPS_ANDROID_API_KEY', () => {
  const environment = { EAS_BUILD_PLATFORM: 'android' };

  expect(() => createExpoConfig({ assetsDirectory: '.', environment })).toThrow(
    'GOOGLE_MAPS_ANDROID_API_KEY',
  );
});

test.each(LANGUAGES)('%s has every permission text', (language) => {
  expect(Object.keys(PERMISSION_TEXTS[language])).toEqual(Object.keys(PERMISSION_TEXTS.en));
});
