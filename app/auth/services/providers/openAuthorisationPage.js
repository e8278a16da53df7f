import { ApiError, OAUTH_REDIRECT_URL } from '@cercavila/functions/domain';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

const LATE_REDIRECT_TIMEOUT_MS = 500;

/** Opens `url` in the system browser. Returns the URL that leads back, or null if the user cancelled. */
export async function openAuthorisationPage(url) {
  let resolveRedirect;
  const redirect = new Promise((resolve) => (resolveRedirect = resolve));
  const subscription = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(OAUTH_REDIRECT_URL)) resolveRedirect(event.url);
  });
  let timer;

  try {
    const result = await openAuthSessionAsync(url, OAUTH_REDIRECT_URL);
    if (result.type !== 'dismiss') return result.url ?? null;
    // Android reports `dismiss` as soon as the app is active, which can precede the deep link.
    timer = setTimeout(() => resolveRedirect(null), LATE_REDIRECT_TIMEOUT_MS);
    return await redirect;
  } catch (cause) {
    throw new ApiError('oauth_failed', `Failed to open the browser: ${cause.message}`, { cause });
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}
