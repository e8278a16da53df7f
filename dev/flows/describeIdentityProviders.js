/* eslint-disable jest/no-export -- The iOS and the Android test file both run this suite. */
import { createIdentityProviders } from '@cercavila/app/auth/services/createIdentityProviders.js';
import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
} from '@cercavila/app/common/services/createApiClient.js';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithCredential } from 'firebase/auth';

import { connectToAuthEmulator, EMULATOR_FIREBASE_CONFIG } from '../emulatorConfig.js';
import { createFakeNetwork } from '../testing/createFakeNetwork.js';
import { mockAuthorisationModules } from '../testing/mockAuthorisationModules.js';

/** Sends to the mock provider the two Firebase calls whose checks the emulator lacks. */
function routeFirebaseChecks(provider) {
  const network = createFakeNetwork();
  network.intercept('accounts:revokeToken', (sendRequest, options) =>
    fetch(`${provider.url}/revoke`, options),
  );
  network.intercept('accounts:signInWithIdp', async (sendRequest, options) => {
    const response = await fetch(`${provider.url}/verify-credential`, options);
    return response.ok ? sendRequest() : response;
  });
  globalThis.fetch = network.fetch;
}

/** Returns `{ provider, prompt, auth, authorise(providerName) }`, which are new in each test. */
export function setUpIdentityProviders() {
  const context = {};

  beforeEach(async () => {
    const { startMockIdentityProvider } = await importInNode(
      '@cercavila/functions/testing/startMockIdentityProvider.js',
    );
    const { startTestBackend } = await importInNode(
      '@cercavila/functions/testing/startTestBackend.js',
    );
    const provider = await startMockIdentityProvider();
    const backend = await startTestBackend({ oauthConfig: provider.oauthConfig });
    const config = {
      apiBaseUrl: backend.baseUrl,
      requestTimeoutMs: REQUEST_TIMEOUT_MS,
      firebaseConfig: EMULATOR_FIREBASE_CONFIG,
      googleClientId: provider.oauthConfig.googleClientId,
      appleServiceId: provider.appleServiceId,
    };
    const apiClient = createApiClient({ ...config, session: { getCachedIdToken: () => null } });
    const identityProviders = createIdentityProviders(config);
    const auth = initializeAuth(initializeApp(EMULATOR_FIREBASE_CONFIG), {
      persistence: inMemoryPersistence,
    });
    connectToAuthEmulator(auth);
    routeFirebaseChecks(provider);

    Object.assign(context, {
      provider,
      backend,
      auth,
      prompt: mockAuthorisationModules(provider),
      authorise: (name) => identityProviders[name].requestAuthorisation({ apiClient }),
    });
  });

  afterEach(() =>
    Promise.all([context.provider.stop(), context.backend.stop(), deleteApp(context.auth.app)]),
  );

  return context;
}

/** Tests the shipped providers and the oauth routes together, on the platform of the calling file. */
export function describeIdentityProviders(context) {
  describe.each(['google', 'apple'])('%s', (providerName) => {
    test('returns a credential that signs in to Firebase', async () => {
      const { credential, subject } = await context.authorise(providerName);

      const { user } = await signInWithCredential(context.auth, credential);

      expect(user.email).toBe(context.provider.user.email);
      expect(user.providerData).toMatchObject([
        { providerId: `${providerName}.com`, uid: subject },
      ]);
    });

    test('sends a new state and nonce with each attempt', async () => {
      await context.authorise(providerName);
      await context.authorise(providerName);

      const values = context.provider.grants.flatMap(({ state, nonce }) => [state, nonce]);
      expect(new Set(values).size).toBe(4);
    });

    test('returns null if the user closes the prompt', async () => {
      context.prompt.isCancelling = true;

      expect(await context.authorise(providerName)).toBeNull();
    });

    test.each([
      [{ error: 'access_denied' }, /access_denied|ERR_REQUEST_FAILED/],
      [{ state: 'other-state' }, /state_mismatch/],
      [{ nonce: 'other-nonce' }, /nonce/],
    ])('rejects a response with %j', async (overrides, expectedMessage) => {
      Object.assign(context.provider.overrides, overrides);

      await expect(context.authorise(providerName)).rejects.toMatchObject({
        code: 'oauth_failed',
        message: expect.stringMatching(expectedMessage),
      });
    });
  });

  test('google rejects a code that was issued for another PKCE challenge', async () => {
    context.provider.overrides.codeChallenge = 'other-challenge';

    await expect(context.authorise('google')).rejects.toThrow('invalid_grant');
  });

  test('google joins the verified password account that has its address', async () => {
    const { id, email } = await context.backend.createMember();
    await context.backend.auth.updateUser(id, { emailVerified: true });
    context.provider.user.email = email;
    const { credential } = await context.authorise('google');

    const { user } = await signInWithCredential(context.auth, credential);

    expect(user.uid).toBe(id);
    expect(user.providerData).toMatchObject([
      { providerId: 'password' },
      { providerId: 'google.com' },
    ]);
  });

  test('apple returns displayName with the first authorisation only', async () => {
    expect((await context.authorise('apple')).displayName).toBe('Núria Vilà');
    expect((await context.authorise('apple')).displayName).toBe('');
  });

  test('apple revokes its tokens with the authorisation code', async () => {
    const { revokeTokens } = await context.authorise('apple');

    await revokeTokens('firebase-id-token');

    expect(context.provider.grants[0].isRevoked).toBe(true);
  });

  test('apple rejects if the revocation is refused', async () => {
    const { revokeTokens } = await context.authorise('apple');

    await expect(revokeTokens('')).rejects.toThrow('returned 400');
  });
}
