import { ApiError } from '@cercavila/functions/domain';

const ENDED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

// Which of these Firebase returns depends on the project's e-mail enumeration protection.
// `user-disabled` comes with any password, so a message of its own would reveal the account.
const WRONG_CREDENTIALS_CODES = [
  'auth/invalid-credential',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/wrong-password',
];

export function isWrongCredentialsError(error) {
  return WRONG_CREDENTIALS_CODES.includes(error.code);
}

/** Returns the ApiError for a failed Firebase call of a signed-in user. */
export function toSessionError(cause) {
  if (ENDED_SESSION_CODES.includes(cause.code)) {
    return new ApiError('unauthenticated', cause.message, { cause });
  }
  const code = cause.code === 'auth/network-request-failed' ? 'network' : 'internal';
  return new ApiError(code, cause.message, { cause });
}
