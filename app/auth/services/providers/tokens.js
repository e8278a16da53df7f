import { ApiError } from '@cercavila/functions/domain';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The provider receives hashedNonce, so an intercepted ID token is useless without rawNonce. */
export async function createNonce() {
  const rawNonce = randomUUID();
  return { rawNonce, hashedNonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce) };
}

/** Returns the ID token's `{ sub, aud }` if it holds hashedNonce. Firebase verifies the signature. */
export function readTokenClaims(idToken, hashedNonce) {
  const payload = idToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
  const paddedLength = Math.ceil(payload.length / 4) * 4;
  const { sub, aud, nonce } = JSON.parse(atob(payload.padEnd(paddedLength, '=')));
  if (nonce !== hashedNonce) {
    throw new ApiError(
      'oauth_failed',
      'The nonce of the ID token differs from that of the request',
    );
  }
  return { sub, aud };
}
