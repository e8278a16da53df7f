import { AppState, Linking } from 'react-native';

import { getNativeModuleMock } from './getNativeModuleMock.js';

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  const body = await response.json();
  if (!response.ok) throw new Error(`The mock provider refused: ${body.error_description}`);
  return body;
}

/** Does what a browser does, with the mock as the provider. Returns the URL that opens the app. */
async function followAuthorisation(provider, authorisationUrl) {
  const { pathname, search, searchParams } = new URL(authorisationUrl);
  const query = String(new URLSearchParams(await fetchJson(`${provider.url}${pathname}${search}`)));
  const redirectUri = searchParams.get('redirect_uri');
  const formHeaders = { 'Content-Type': 'application/x-www-form-urlencoded' };
  const { headers } = await (searchParams.get('response_mode') === 'form_post'
    ? fetch(redirectUri, { method: 'POST', headers: formHeaders, body: query, redirect: 'manual' })
    : fetch(`${redirectUri}?${query}`, { redirect: 'manual' }));
  return headers.get('Location');
}

function emitEvent(emitter, event) {
  emitter.addEventListener.mock.calls.forEach(([, listener]) => listener(event));
  emitter.addEventListener.mockClear();
}

/**
 * Connects the native side of expo-web-browser and expo-apple-authentication to the mock provider,
 * so that their JavaScript runs as on a phone. Set `isCancelling` of the result to close the prompt,
 * and `isDeepLinkLate` to have Android resume the app before it delivers the deep link.
 */
export function mockAuthorisationModules(provider) {
  const prompt = { isCancelling: false, isDeepLinkLate: false };
  const webBrowser = getNativeModuleMock('ExpoWebBrowser');

  // iOS: ASWebAuthenticationSession returns the URL.
  webBrowser.openAuthSessionAsync.mockImplementation(async (url) =>
    prompt.isCancelling
      ? { type: 'cancel' }
      : { type: 'success', url: await followAuthorisation(provider, url) },
  );

  // Android: a Custom Tab opens, and the app resumes with or without a deep link.
  webBrowser.openBrowserAsync.mockImplementation(async (url) => {
    if (!prompt.isCancelling) {
      const event = { url: await followAuthorisation(provider, url) };
      if (prompt.isDeepLinkLate) setTimeout(() => emitEvent(Linking, event));
      else emitEvent(Linking, event);
    }
    emitEvent(AppState, 'active');
    return { type: 'opened' };
  });

  getNativeModuleMock('ExpoAppleAuthentication').requestAsync.mockImplementation(
    async (options) => {
      if (prompt.isCancelling || provider.overrides.error) {
        const code = prompt.isCancelling ? 'ERR_REQUEST_CANCELED' : 'ERR_REQUEST_FAILED';
        throw Object.assign(new Error(code), { code });
      }
      return fetchJson(`${provider.url}/apple-sheet`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(options),
      });
    },
  );

  return prompt;
}
