import { ApiError } from '@cercavila/functions/domain';

import { createI18n } from './createI18n.js';
import { createLanguageStore } from './createLanguageStore.js';
import { getErrorMessage, getValidationMessage } from './errorMessages.js';

const emptyStorage = { getItem: async () => null, setItem: async () => {} };

function createI18nForDevice(deviceLanguage) {
  return createI18n(createLanguageStore({ storage: emptyStorage, deviceLanguage }));
}

test.each([
  ['ca', 'ca'],
  ['es', 'es'],
  ['en', 'en'],
  ['fr', 'ca'],
  [null, 'ca'],
])('the device language %s gives the app language %s', (deviceLanguage, expected) => {
  expect(createI18nForDevice(deviceLanguage).language).toBe(expected);
});

test.each([
  [new ApiError('suggestion_limit', 'At most 5 a day'), 'Try again tomorrow'],
  [new ApiError('photo_too_small', 'width is 300'), 'Photo too small, at least 400 px'],
  [new ApiError('maintenance', 'Back at 10:00'), 'Back at 10:00'],
  [new TypeError('undefined is not a function'), 'Something went wrong. Please try again.'],
])('getErrorMessage(%s) is %j', (error, expected) => {
  expect(getErrorMessage(createI18nForDevice('en').t, error)).toBe(expected);
});

test.each([
  ['titleLength', 'Use 3 to 120 characters.'],
  ['Invalid input: expected string', 'Check this field.'],
])('getValidationMessage(%j) is %j', (errorKey, expected) => {
  expect(getValidationMessage(createI18nForDevice('en').t, errorKey)).toBe(expected);
});
