import { LANGUAGES, STATUS_BY_ERROR_CODE } from '@cercavila/functions/domain';

import { resources } from './resources.js';

/** Returns `[key, text]` for every text of a locale. */
function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(language) {
  const texts = flattenTexts(resources[language].translation);
  return Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/{{[^,}]+/g))]));
}

test.each(['ca', 'es'])('%s has the keys and placeholders of en', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each(LANGUAGES)('%s has no empty text', (language) => {
  expect(flattenTexts(resources[language].translation).filter(([, text]) => !text)).toEqual([]);
});

test('every error code of the API has a translation', () => {
  expect(Object.keys(resources.en.translation.errors)).toEqual(
    expect.arrayContaining(Object.keys(STATUS_BY_ERROR_CODE)),
  );
});
