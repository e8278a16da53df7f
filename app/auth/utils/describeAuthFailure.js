import { isWrongCredentialsError } from './authErrors.js';

const FIELD_FAILURES = {
  'auth/email-already-in-use': { field: 'email', errorKey: 'emailInUse' },
  'auth/invalid-email': { field: 'email', errorKey: 'emailFormat' },
  'auth/password-does-not-meet-requirements': { field: 'password', errorKey: 'passwordWeak' },
  'auth/weak-password': { field: 'password', errorKey: 'passwordWeak' },
};

const GENERAL_FAILURES = {
  network: { messageKey: 'errors.network', canRetry: true },
  timeout: { messageKey: 'errors.timeout', canRetry: true },
  internal: { messageKey: 'errors.internal', canRetry: true },
  'auth/network-request-failed': { messageKey: 'errors.network', canRetry: true },
  'auth/too-many-requests': { messageKey: 'auth.errors.tooManyAttempts', canRetry: false },
  'auth/user-disabled': { messageKey: 'auth.errors.accountDisabled', canRetry: false },
};

/**
 * Returns `{ field, errorKey }` for an error that belongs to an input, and
 * `{ messageKey, canRetry, isUnexpected? }` for any other.
 *
 * @param {'email' | 'google' | 'apple'} method
 */
export function describeAuthFailure(error, method) {
  if (GENERAL_FAILURES[error.code]) return GENERAL_FAILURES[error.code];
  if (method !== 'email') {
    const isUnexpected = error.code !== 'oauth_failed';
    return { messageKey: `auth.errors.${method}Refused`, canRetry: false, isUnexpected };
  }
  if (isWrongCredentialsError(error)) return { field: 'password', errorKey: 'wrongCredentials' };
  return FIELD_FAILURES[error.code] ?? { ...GENERAL_FAILURES.internal, isUnexpected: true };
}
