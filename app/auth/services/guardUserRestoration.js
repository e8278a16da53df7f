/**
 * While it restores the stored user, Firebase erases that user after any failure other than a
 * network error. Until the returned function is called, a 429 or 5xx response of the Auth service
 * therefore rejects as a network error does.
 *
 * No public API does this: initializeAuth takes no fetch, a restoration skips beforeAuthStateChanged,
 * and a custom storage cannot tell an outage from a revocation or put the user back.
 */
export function guardUserRestoration({ config: { apiHost, tokenApiHost } }) {
  const originalFetch = globalThis.fetch;

  async function guardedFetch(url, options) {
    const response = await originalFetch(url, options);
    const isAuthRequest = [apiHost, tokenApiHost].some((host) => String(url).includes(host));
    if (isAuthRequest && (response.status === 429 || response.status >= 500)) {
      throw new TypeError(`The Auth service returned status ${response.status}`);
    }
    return response;
  }

  globalThis.fetch = guardedFetch;
  return () => {
    if (globalThis.fetch === guardedFetch) globalThis.fetch = originalFetch;
  };
}
