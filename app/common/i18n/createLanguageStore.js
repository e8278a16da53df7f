import { DEFAULT_LANGUAGE, LANGUAGES, languageSchema } from '@cercavila/functions/domain';

import { createPersistedStore } from '../services/createPersistedStore.js';

/** Returns the store of `{ selectedLanguage, defaultLanguage }`. Only the user's selection is persisted. */
export function createLanguageStore({ storage, deviceLanguage }) {
  return createPersistedStore({
    storage,
    name: 'language',
    version: 1,
    fieldSchemas: { selectedLanguage: languageSchema.nullable() },
    initialState: {
      selectedLanguage: null,
      defaultLanguage: LANGUAGES.includes(deviceLanguage) ? deviceLanguage : DEFAULT_LANGUAGE,
    },
  });
}

export function getAppLanguage({ selectedLanguage, defaultLanguage }) {
  return selectedLanguage ?? defaultLanguage;
}
