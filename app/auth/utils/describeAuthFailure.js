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
};

function describeProviderFailure({ code }, providerName) {
  // The provider has identified the user, so they may learn the state of their account.
  if (code === 'auth/user-disabled') {
    return { messageKey: 'auth.errors.accountDisabled', canRetry: false };
  }
  const isUnexpected = code !== 'oauth_failed';
  return { messageKey: `auth.errors.${providerName}Refused`, canRetry: false, isUnexpected };
}

/**
 * Returns `{ field, errorKey }` for an error that belongs to an input, and
 * `{ messageKey, canRetry, isUnexpected? }` for any other.
 *
 * @param {'email' | 'google' | 'apple'} method
 */
export function describeAuthFailure(error, method) {
  if (GENERAL_FAILURES[error.code]) return GENERAL_FAILURES[error.code];
  if (method !== 'email') return describeProviderFailure(error, method);
  if (isWrongCredentialsError(error)) return { field: 'password', errorKey: 'wrongCredentials' };
  return FIELD_FAILURES[error.code] ?? { ...GENERAL_FAILURES.internal, isUnexpected: true };
}
