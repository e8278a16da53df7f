import { Prompt } from 'expo-auth-session';
import { GoogleAuthProvider } from 'firebase/auth';

import { authoriseInBrowser } from './authoriseInBrowser.js';
import { createNonce, readTokenClaims } from './tokens.js';

const AUTHORISATION_URL = 'https://accounts.google.com/o/oauth2/v2/auth';

/** The code flow with PKCE on a Web client, whose secret only the server holds. */
export function createGoogleProvider({ clientId, redirectUri }) {
  async function requestAuthorisation({ apiClient }) {
    const { hashedNonce } = await createNonce();
    const response = await authoriseInBrowser(AUTHORISATION_URL, {
      clientId,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      prompt: Prompt.SelectAccount,
      extraParams: { nonce: hashedNonce },
    });
    if (!response) return null;

    const { idToken } = await apiClient.callPublic('exchangeGoogleCode', {
      code: response.params.code,
      codeVerifier: response.codeVerifier,
    });
    const { sub } = readTokenClaims(idToken, hashedNonce);
    return { subject: sub, credential: GoogleAuthProvider.credential(idToken) };
  }

  return { requestAuthorisation };
}
