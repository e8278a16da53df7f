import ca from './locales/ca.json';
import en from './locales/en.json';
import es from './locales/es.json';

export const resources = {
  ca: { translation: ca },
  es: { translation: es },
  en: { translation: en },
};
