import { ApiError, OAUTH_REDIRECT_URL } from '@cercavila/functions/domain';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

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
  const result = await openAuthSessionAsync(url, OAUTH_REDIRECT_URL);
  if (result.type !== 'success') return null;

  const { params, error } = request.parseReturnUrl(result.url);
  if (error?.code === APPLE_CANCELLED_ERROR) return null;
  if (error) {
    throw new ApiError('oauth_failed', `Authorisation failed: ${error.code}`, { cause: error });
  }
  return { params, codeVerifier: request.codeVerifier };
}
