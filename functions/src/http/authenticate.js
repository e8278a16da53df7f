import { ApiError } from '../domain/index.js';

// Any other failure, such as an unreachable Auth service, is a 500: a 401 ends the app's session.
const INVALID_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);
// The Admin SDK reports a failed download of Google's public keys as auth/argument-error too. Only
// the message tells it from a malformed token.
const KEY_DOWNLOAD_ERROR_PATTERN = /^Error (fetching public keys|while making request)/;

function isInvalidTokenError({ code, message }) {
  return INVALID_TOKEN_CODES.has(code) && !KEY_DOWNLOAD_ERROR_PATTERN.test(message);
}

/** Returns the `{ id, email, displayName }` of the request's bearer token, or throws a 401. */
export async function authenticateRequest(auth, request) {
  const idToken = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'The Authorization header must be "Bearer <ID token>"');
  }
  try {
    const claims = await auth.verifyIdToken(idToken, true);
    return { id: claims.uid, email: claims.email ?? '', displayName: claims.name ?? '' };
  } catch (error) {
    if (!isInvalidTokenError(error)) throw error;
    throw new ApiError('unauthenticated', `The ID token was refused (${error.code})`, {
      cause: error,
    });
  }
}
