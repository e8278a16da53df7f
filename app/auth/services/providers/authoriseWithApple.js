// Both functions return `{ idToken, code, nameParts, redirectUri? }`, or null if the user cancelled.
import { ApiError } from '@cercavila/functions/domain';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';

import { authoriseInBrowser } from './authoriseInBrowser.js';

const AUTHORISATION_URL = 'https://appleid.apple.com/auth/authorize';

function handleNativeError(cause) {
  if (cause.code === 'ERR_REQUEST_CANCELED') return null;
  throw new ApiError('oauth_failed', `Authorisation failed: ${cause.code}`, { cause });
}

export async function authoriseWithAppleSheet({ hashedNonce }) {
  const state = randomUUID();
  const response = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: hashedNonce,
    state,
  }).catch(handleNativeError);
  if (!response) return null;
  if (response.state !== state) {
    throw new ApiError('oauth_failed', 'Authorisation failed: state_mismatch');
  }
  return {
    idToken: response.identityToken,
    code: response.authorizationCode,
    nameParts: [response.fullName?.givenName, response.fullName?.familyName],
  };
}

export async function authoriseWithAppleWebsite({ hashedNonce, serviceId, redirectUri }) {
  const response = await authoriseInBrowser(AUTHORISATION_URL, {
    clientId: serviceId,
    redirectUri,
    scopes: ['name', 'email'],
    responseType: 'code id_token',
    // Apple does not support PKCE.
    usePKCE: false,
    extraParams: { nonce: hashedNonce, response_mode: 'form_post' },
  });
  if (!response) return null;

  const { id_token: idToken, code, user = '{}' } = response.params;
  const { name } = JSON.parse(user);
  return { idToken, code, redirectUri, nameParts: [name?.firstName, name?.lastName] };
}
