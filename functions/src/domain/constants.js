export const LANGUAGES = ['ca', 'es', 'en'];
export const DEFAULT_LANGUAGE = 'ca';

export const CATEGORIES = [
  'culture',
  'nature',
  'sports',
  'gastronomy',
  'workshops',
  'heritage',
  'games',
  'charity',
  'music',
  'theatre',
  'festival',
  'family',
  'other',
];

export const SETTINGS = ['outdoor', 'indoor'];
export const DATE_SHORTCUTS = ['today', 'weekend', 'week', 'any'];
export const ORGANISER_KINDS = ['association', 'council', 'entity', 'business'];
export const REPORT_REASONS = ['incorrect', 'spam', 'offensive', 'copyright', 'other'];

export const TIME_ZONE = 'Europe/Madrid';
export const REGION_CENTRE = { lat: 41.82, lng: 1.55 };
export const REGION_RADIUS_KM = 200;

/** URL scheme of the app's deep links. */
export const APP_SCHEME = 'cercavila';
/** The only URL to which oauthCallback redirects. */
export const OAUTH_REDIRECT_URL = `${APP_SCHEME}://oauth`;
