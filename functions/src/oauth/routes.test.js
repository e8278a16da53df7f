import { createHash } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { startMockIdentityProvider } from '../../testing/startMockIdentityProvider.js';
import { startTestBackend } from '../../testing/startTestBackend.js';

jest.mock('firebase-functions/logger');

const CODE_VERIFIER = 'v'.repeat(64);

let provider;
let backend;

beforeEach(async () => {
  provider = await startMockIdentityProvider();
  backend = await startTestBackend({ oauthConfig: provider.oauthConfig });
});

afterEach(() => Promise.all([provider.stop(), backend.stop()]));

describe.each(['GET', 'POST'])('%s oauthCallback', (method) => {
  function sendCallback(parameters) {
    const query = new URLSearchParams(parameters);
    const url = `${backend.baseUrl}/oauthCallback`;
    return method === 'GET'
      ? fetch(`${url}?${query}`, { redirect: 'manual' })
      : fetch(url, { method, body: query, redirect: 'manual' });
  }

  test('redirects to the app with the parameters of the provider', async () => {
    const parameters = { code: '4/a+b&c#d', state: 's\r\n1', user: '{"name":"Núria Vilà"}' };

    const { status, headers } = await sendCallback(parameters);

    expect(status).toBe(303);
    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(Object.fromEntries(new URL(headers.get('Location')).searchParams)).toEqual(parameters);
  });

  test('ignores a redirect target in the request', async () => {
    const { headers } = await sendCallback({ state: 's', redirect_uri: 'other-app://callback' });

    expect(headers.get('Location')).toBe('cercavila://oauth?state=s');
  });

  test.each([
    ['repeated', 'state=a&state=b'],
    ['oversized', `state=${'s'.repeat(4097)}`],
  ])('refuses a %s parameter', async (description, query) => {
    const response = await sendCallback(query);

    expect(response.status).toBe(400);
    expect((await response.json()).error.fieldErrors).toHaveProperty('state');
  });
});

describe('exchangeGoogleCode', () => {
  async function requestCode() {
    const query = new URLSearchParams({
      client_id: provider.oauthConfig.googleClientId,
      redirect_uri: `${backend.baseUrl}/oauthCallback`,
      response_type: 'code',
      scope: 'openid',
      state: 'state',
      nonce: 'nonce',
      code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const response = await fetch(`${provider.url}/o/oauth2/v2/auth?${query}`);
    return (await response.json()).code;
  }

  function exchangeCode(code, codeVerifier = CODE_VERIFIER, instance = backend) {
    return instance.callRoute('exchangeGoogleCode', { code, codeVerifier });
  }

  test('returns only the ID token', async () => {
    const { body } = await exchangeCode(await requestCode());

    expect(body).toEqual({ idToken: provider.grants[0].idToken });
  });

  test('refuses a codeVerifier that does not match the challenge', async () => {
    const { status, body } = await exchangeCode(await requestCode(), 'w'.repeat(64));

    expect([status, body.error.code]).toEqual([400, 'oauth_failed']);
  });

  test('refuses a code that was already redeemed', async () => {
    const code = await requestCode();
    await exchangeCode(code);

    expect((await exchangeCode(code)).body.error.code).toBe('oauth_failed');
  });

  test('logs a wrong client configuration without the code or the secret', async () => {
    const googleTokenUrl = 'data:application/json,{"error":"invalid_client"}';
    const instance = await backend.startInstance({
      oauthConfig: { ...provider.oauthConfig, googleTokenUrl },
    });

    const { status } = await exchangeCode('mock-code', CODE_VERIFIER, instance);

    expect(status).toBe(500);
    expect(String(logger.error.mock.lastCall)).toMatch('invalid_client');
    expect(String(logger.error.mock.lastCall)).not.toMatch(/mock-code|mock-secret/);
  });
});
