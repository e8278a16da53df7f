import { PermissionsAndroid, Platform } from 'react-native';

const HANDLER_BY_SCHEME = new Map([
  ['https', 'webView'],
  ['about', 'webView'],
  // Both platforms block cleartext traffic in a WebView.
  ['http', 'browser'],
  ['mailto', 'system'],
  ['tel', 'system'],
]);
const PDF_URL_PATTERN = /^https:[^?#]*\.pdf([?#]|$)/i;

/**
 * Returns what opens a URL that a page requests: `webView`, `browser`, `system` or `none`. A page
 * can launch no other app, and a frame inside it nothing at all. Android omits isTopFrame.
 */
export function getUrlHandler({ url, isTopFrame = true }) {
  // Android's WebView shows a blank page for a PDF.
  if (isTopFrame && PDF_URL_PATTERN.test(url)) return 'browser';
  const handler = HANDLER_BY_SCHEME.get(url.split(':', 1)[0].toLowerCase()) ?? 'none';
  return isTopFrame || handler === 'webView' ? handler : 'none';
}

/** As getUrlHandler, for a link to a new window. The in-app browser has only one. */
export function getNewWindowHandler(url) {
  if (getDisplayHost(url)) return 'browser';
  return getUrlHandler({ url }) === 'system' ? 'system' : 'none';
}

/** Android's WebView gives a page the app's camera permission without asking the user. */
export async function canOpenInWebView(url) {
  if (getUrlHandler({ url }) !== 'webView') return false;
  if (Platform.OS !== 'android') return true;
  return !(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.CAMERA));
}

/** Returns the host to show for a URL, without user information or `www.`. */
export function getDisplayHost(url) {
  return /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#]+)/i.exec(url)?.[1] ?? '';
}
