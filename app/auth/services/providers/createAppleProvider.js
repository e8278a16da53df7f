import { OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import { authoriseWithAppleSheet, authoriseWithAppleWebsite } from './authoriseWithApple.js';
import { revokeAppleCode } from './revokeAppleCode.js';
import { createNonce, readTokenClaims } from './tokens.js';

/** The system's sheet on iOS, and Apple's website on Android. */
export function createAppleProvider({ serviceId, redirectUri, apiKey }) {
  const isNative = Platform.OS === 'ios';
  const authorise = isNative ? authoriseWithAppleSheet : authoriseWithAppleWebsite;

  async function requestAuthorisation() {
    const { rawNonce, hashedNonce } = await createNonce();
    const response = await authorise({ hashedNonce, serviceId, redirectUri });
    if (!response) return null;

    const { idToken, nameParts, ...grant } = response;
    const { sub, aud } = readTokenClaims(idToken, hashedNonce);
    return {
      subject: sub,
      credential: new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
      displayName: nameParts.filter(Boolean).join(' '),
      revokeTokens: (firebaseIdToken) =>
        revokeAppleCode({ ...grant, apiKey, firebaseIdToken, bundleId: isNative ? aud : null }),
    };
  }

  return { requestAuthorisation, hasNativeButton: isNative };
}
