import { ApiError } from '@cercavila/functions/domain';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

import { openAuthorisationPage } from './openAuthorisationPage.js';

const APPLE_CANCELLED_ERROR = 'user_cancelled_authorize';

/**
 * Runs one authorisation request in the system browser. Returns `{ params, codeVerifier }`, or null
 * if the user cancelled. promptAsync cannot be used: it waits for the https redirectUri, whereas
 * the browser returns to the app through OAUTH_REDIRECT_URL.
 *
 * @param {import('expo-auth-session').AuthRequestConfig} requestConfig
 */
export async function authoriseInBrowser(authorizationEndpoint, requestConfig) {
  const request = new AuthRequest({ ...requestConfig, state: randomUUID() });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  // AuthRequest encodes a space as `+`, and Apple requires `%20` between scopes.
  const returnUrl = await openAuthorisationPage(url.replaceAll('+', '%20'));
  if (!returnUrl) return null;

  const { params, error } = request.parseReturnUrl(returnUrl);
  if (error?.code === APPLE_CANCELLED_ERROR) return null;
  if (error) {
    throw new ApiError('oauth_failed', `Authorisation failed: ${error.code}`, { cause: error });
  }
  return { params, codeVerifier: request.codeVerifier };
}
