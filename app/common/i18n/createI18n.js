import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { getAppLanguage } from './createLanguageStore.js';
import { resources } from './resources.js';

/** Returns an i18next instance that follows the language of languageStore. */
export function createI18n(languageStore) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: getAppLanguage(languageStore.getState()),
    initAsync: false,
    // React Native renders text as text, so escaping would show entities.
    interpolation: { escapeValue: false },
    nsSeparator: false,
  });
  languageStore.subscribe((state) => i18n.changeLanguage(getAppLanguage(state)));
  return i18n;
}
