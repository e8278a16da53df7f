import {
  activityFieldsSchema,
  addDefaultScheme,
  getPublishErrors,
  parsePriceEur,
} from '@cercavila/functions/domain';

import { getTranslationLanguages } from './formValues.js';

function toActivityFields({ photo, translations, ...values }) {
  const languages = getTranslationLanguages(values.originalLanguage);
  return {
    ...values,
    priceEur: values.isFree ? null : parsePriceEur(values.priceEur),
    sourceUrl: addDefaultScheme(values.sourceUrl),
    photoId: photo?.id ?? null,
    translations: Object.fromEntries(
      languages.map((language) => [language, translations[language]]),
    ),
  };
}

/**
 * Returns `{ errorKeys, fields }`: the first error key of every invalid field by its path and, if
 * there is none, the editable fields of a request.
 *
 * @param {object} values See formValuesSchema.
 * @param {{ isPublishing: boolean, isFirstPublish: boolean, now: Date }} options
 */
export function validateForm(values, { isPublishing, ...publishOptions }) {
  const input = toActivityFields(values);
  const { data, error } = activityFieldsSchema.safeParse(input);
  const errorKeys = isPublishing ? getPublishErrors(input, publishOptions) : {};

  const isPriceTyped = !values.isFree && values.priceEur.trim() !== '';
  if (isPriceTyped && input.priceEur === null) errorKeys.priceEur = 'priceFormat';
  for (const { path, message } of error?.issues ?? []) errorKeys[path.join('.')] ??= message;

  return { errorKeys, fields: Object.keys(errorKeys).length === 0 ? data : null };
}
