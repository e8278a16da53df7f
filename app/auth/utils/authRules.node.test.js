import fc from 'fast-check';

import { toSessionError } from './authErrors.js';
import { AUTH_FORM_SCHEMAS } from './authFormSchemas.js';
import { describeAuthFailure } from './describeAuthFailure.js';

const VALID_VALUES = { displayName: 'Anna', email: 'anna@example.cat', password: 'cercavila' };

const parseValues = (mode, values) =>
  AUTH_FORM_SCHEMAS[mode].safeParse({ ...VALID_VALUES, ...values });

describe('AUTH_FORM_SCHEMAS', () => {
  test.each(Object.keys(AUTH_FORM_SCHEMAS))('%s normalises email', (mode) => {
    expect(parseValues(mode, { email: ' Anna@Example.CAT ' }).data.email).toBe('anna@example.cat');
  });

  test.each([
    ['signIn', { email: ' ' }, 'emailRequired'],
    ['signIn', { password: '' }, 'passwordRequired'],
    ['reset', { email: 'anna@example' }, 'emailFormat'],
    ['reset', { email: 'anna puig@example.cat' }, 'emailFormat'],
    ['signUp', { displayName: ' ' }, 'displayNameLength'],
    ['signUp', { password: 'x'.repeat(7) }, 'passwordTooShort'],
    ['signUp', { password: 'x'.repeat(129) }, 'passwordTooLong'],
  ])('%s refuses %j', (mode, values, expectedKey) => {
    expect(parseValues(mode, values).error.issues[0].message).toBe(expectedKey);
  });

  test('signIn passes any password on unchanged', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1, unit: 'binary' }), (password) => {
        expect(parseValues('signIn', { password }).data.password).toBe(password);
      }),
    );
  });
});

test.each([
  ['auth/invalid-credential', 'email', { field: 'password', errorKey: 'wrongCredentials' }],
  ['auth/wrong-password', 'email', { field: 'password', errorKey: 'wrongCredentials' }],
  ['auth/user-not-found', 'email', { field: 'password', errorKey: 'wrongCredentials' }],
  ['auth/user-disabled', 'email', { field: 'password', errorKey: 'wrongCredentials' }],
  ['auth/user-disabled', 'apple', { messageKey: 'auth.errors.accountDisabled' }],
  ['auth/weak-password', 'email', { field: 'password', errorKey: 'passwordWeak' }],
  ['auth/internal-error', 'email', { messageKey: 'errors.internal', isUnexpected: true }],
  ['auth/invalid-credential', 'apple', { messageKey: 'auth.errors.appleRefused', canRetry: false }],
  ['timeout', 'google', { messageKey: 'errors.timeout', canRetry: true }],
])('describeAuthFailure describes %s by %s', (code, method, expected) => {
  expect(describeAuthFailure({ code }, method)).toMatchObject(expected);
});

test.each([
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/network-request-failed', 'network'],
  ['auth/quota-exceeded', 'internal'],
])('toSessionError maps %s to %s', (code, expectedCode) => {
  expect(toSessionError({ code }).code).toBe(expectedCode);
});
