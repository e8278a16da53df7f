import { ApiError, LIMITS } from '@cercavila/functions/domain';

/** Returns the translation of an ApiError's code, or the server's message for an unknown code. */
export function getErrorMessage(t, error) {
  if (!(error instanceof ApiError)) return t('errors.unexpected');
  return t(`errors.${error.code}`, { replace: LIMITS, defaultValue: '' }) || error.message;
}

/** Returns the message of a schema's error key. */
export function getValidationMessage(t, errorKey) {
  return t([`validation.${errorKey}`, 'validation.invalid'], { replace: LIMITS });
}
