import ca_common from './locales/ca/common.json';
import ca_errors from './locales/ca/errors.json';
import ca_validation from './locales/ca/validation.json';
import ca_auth from './locales/ca/auth.json';
import ca_account from './locales/ca/account.json';
import ca_explore from './locales/ca/explore.json';
import ca_activity from './locales/ca/activity.json';
import ca_favourites from './locales/ca/favourites.json';
import ca_map from './locales/ca/map.json';
import ca_organiser from './locales/ca/organiser.json';
import ca_suggestion from './locales/ca/suggestion.json';
import ca_about from './locales/ca/about.json';
import es_common from './locales/es/common.json';
import es_errors from './locales/es/errors.json';
import es_validation from './locales/es/validation.json';
import es_auth from './locales/es/auth.json';
import es_account from './locales/es/account.json';
import es_explore from './locales/es/explore.json';
import es_activity from './locales/es/activity.json';
import es_favourites from './locales/es/favourites.json';
import es_map from './locales/es/map.json';
import es_organiser from './locales/es/organiser.json';
import es_suggestion from './locales/es/suggestion.json';
import es_about from './locales/es/about.json';
import en_common from './locales/en/common.json';
import en_errors from './locales/en/errors.json';
import en_validation from './locales/en/validation.json';
import en_auth from './locales/en/auth.json';
import en_account from './locales/en/account.json';
import en_explore from './locales/en/explore.json';
import en_activity from './locales/en/activity.json';
import en_favourites from './locales/en/favourites.json';
import en_map from './locales/en/map.json';
import en_organiser from './locales/en/organiser.json';
import en_suggestion from './locales/en/suggestion.json';
import en_about from './locales/en/about.json';

export const resources = {
  ca: {
    translation: {
      common: ca_common,
      errors: ca_errors,
      validation: ca_validation,
      auth: ca_auth,
      account: ca_account,
      explore: ca_explore,
      activity: ca_activity,
      favourites: ca_favourites,
      map: ca_map,
      organiser: ca_organiser,
      suggestion: ca_suggestion,
      about: ca_about,
    },
  },
  es: {
    translation: {
      common: es_common,
      errors: es_errors,
      validation: es_validation,
      auth: es_auth,
      account: es_account,
      explore: es_explore,
      activity: es_activity,
      favourites: es_favourites,
      map: es_map,
      organiser: es_organiser,
      suggestion: es_suggestion,
      about: es_about,
    },
  },
  en: {
    translation: {
      common: en_common,
      errors: en_errors,
      validation: en_validation,
      auth: en_auth,
      account: en_account,
      explore: en_explore,
      activity: en_activity,
      favourites: en_favourites,
      map: en_map,
      organiser: en_organiser,
      suggestion: en_suggestion,
      about: en_about,
    },
  },
};
