import { createAppleProvider } from './providers/createAppleProvider.js';
import { createGoogleProvider } from './providers/createGoogleProvider.js';

/**
 * @typedef {object} Authorisation
 * @property {string} subject The user's id at the provider.
 * @property {import('firebase/auth').OAuthCredential} credential
 * @property {string} [displayName] Apple only, and only at the user's first authorisation.
 * @property {(firebaseIdToken: string) => Promise<void>} [revokeTokens] Apple only.
 */

/**
 * Returns `{ google, apple }`. The `requestAuthorisation({ apiClient })` of each resolves to an
 * Authorisation, or to null if the user cancelled, and rejects with an ApiError.
 */
export function createIdentityProviders({
  apiBaseUrl,
  firebaseConfig,
  googleClientId,
  appleServiceId,
}) {
  const redirectUri = `${apiBaseUrl}/oauthCallback`;
  return {
    google: createGoogleProvider({ clientId: googleClientId, redirectUri }),
    apple: createAppleProvider({
      serviceId: appleServiceId,
      redirectUri,
      apiKey: firebaseConfig.apiKey,
    }),
  };
}
