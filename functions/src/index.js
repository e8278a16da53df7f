import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';

import { createApi } from './createApi.js';
import { OAUTH_REDIRECT_URL, systemClock } from './domain/index.js';

const apiBaseUrl = defineString('API_BASE_URL');
const operatorName = defineString('OPERATOR_NAME');
const operatorEmail = defineString('OPERATOR_EMAIL');
const appStoreUrl = defineString('APP_STORE_URL', { default: '' });
const playStoreUrl = defineString('PLAY_STORE_URL', { default: '' });
const googleClientId = defineString('GOOGLE_CLIENT_ID');
const googleClientSecret = defineSecret('GOOGLE_CLIENT_SECRET');

let handleRequest;

// Parameters have no value while a deploy loads this module, so they are read in onInit.
onInit(() => {
  const app = initializeApp();
  handleRequest = createApi({
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    apiBaseUrl: apiBaseUrl.value().replace(/\/$/, ''),
    operator: { name: operatorName.value(), email: operatorEmail.value() },
    storeUrls: { 'App Store': appStoreUrl.value(), 'Google Play': playStoreUrl.value() },
    oauthConfig: {
      googleClientId: googleClientId.value(),
      googleClientSecret: googleClientSecret.value(),
      googleTokenUrl: 'https://oauth2.googleapis.com/token',
      appRedirectUrl: OAUTH_REDIRECT_URL,
    },
  });
});

export const api = onRequest(
  {
    region: 'europe-southwest1',
    memory: '1GiB',
    timeoutSeconds: 300,
    maxInstances: 10,
    invoker: 'public',
    secrets: [googleClientSecret],
  },
  (request, response) => handleRequest(request, response),
);
