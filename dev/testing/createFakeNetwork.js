const realFetch = globalThis.fetch;

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

/**
 * Returns the `network` dependency of a test, whose `fetch` replaces the global one.
 * Each fault applies to URLs that contain urlPart, and returns a function that removes it.
 */
export function createFakeNetwork() {
  const listeners = new Set();
  const interceptors = new Set();
  const requests = [];
  let isOnline = true;

  /** `handleRequest(sendRequest, options)` returns the response. */
  function intercept(urlPart, handleRequest) {
    const interceptor = { urlPart, handleRequest };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  }

  function fetch(url, options = {}) {
    if (!isOnline) return failRequest();
    requests.push({ url: String(url), ...options });
    const sendRequest = () => realFetch(url, options);
    const interceptor = [...interceptors].find(({ urlPart }) => String(url).includes(urlPart));
    return interceptor ? interceptor.handleRequest(sendRequest, options) : sendRequest();
  }

  /** The server answers, and the responses arrive when the fault is removed. */
  function delayResponses(urlPart) {
    let releaseResponses;
    const release = new Promise((resolve) => (releaseResponses = resolve));
    const removeInterceptor = intercept(urlPart, (sendRequest) =>
      sendRequest().finally(() => release),
    );
    return () => {
      removeInterceptor();
      releaseResponses();
    };
  }

  return {
    fetch,
    intercept,
    delayResponses,
    failRequests: (urlPart) => intercept(urlPart, failRequest),
    hangRequests: (urlPart) =>
      intercept(urlPart, (sendRequest, { signal }) => rejectOnAbort(signal)),
    dropResponses: (urlPart) =>
      intercept(urlPart, (sendRequest) => sendRequest().then(failRequest)),
    getRequests: (urlPart) => requests.filter(({ url }) => url.includes(urlPart)),
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
