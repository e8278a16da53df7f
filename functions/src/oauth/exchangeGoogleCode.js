import { ApiError } from '../domain/index.js';

// Shorter than the app's timeout, so that the app receives this route's error.
const TOKEN_REQUEST_TIMEOUT_MS = 10_000;

/** Redeems an authorisation code at Google, which checks codeVerifier against its challenge. */
export async function exchangeGoogleCode({ oauthConfig, apiBaseUrl }, { code, codeVerifier }) {
  const response = await fetch(oauthConfig.googleTokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: oauthConfig.googleClientId,
      client_secret: oauthConfig.googleClientSecret,
      redirect_uri: `${apiBaseUrl}/oauthCallback`,
      code,
      code_verifier: codeVerifier,
    }),
    signal: AbortSignal.timeout(TOKEN_REQUEST_TIMEOUT_MS),
  });
  const { id_token: idToken, error } = await response.json();
  if (idToken) return { idToken };

  if (error === 'invalid_grant') {
    throw new ApiError('oauth_failed', 'Google refused code or codeVerifier (invalid_grant)');
  }
  // Any other error is an outage or a wrong client configuration, which the operator must see.
  throw new Error(`Google's token endpoint returned status ${response.status}, error ${error}`);
}
