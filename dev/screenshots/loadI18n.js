import { readFileSync } from 'node:fs';

import { LANGUAGES } from '@cercavila/functions/domain';
import { createInstance } from 'i18next';

import { resolveProjectPath } from '../scripts/paths.js';

function readLocale(language) {
  return JSON.parse(readFileSync(resolveProjectPath(`app/common/i18n/locales/${language}.json`)));
}

/** Returns the app's translations, by which scenes find controls in any language. */
export async function loadI18n() {
  const i18n = createInstance();
  await i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: readLocale(language) }]),
    ),
    interpolation: { escapeValue: false },
  });
  return i18n;
}
