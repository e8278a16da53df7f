import { ApiError } from '@cercavila/functions/domain';

import { runWithTimeout } from '../utils/runWithTimeout.js';

export const REQUEST_TIMEOUT_MS = 15_000;

const TRANSIENT_ERROR_CODES = ['network', 'timeout', 'internal'];

/** Returns true if repeating the same call can succeed. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.includes(error.code);
}

async function fetchJson(url, options) {
  try {
    const response = await fetch(url, options);
    const isJson = response.headers.get('Content-Type')?.includes('application/json');
    return { status: response.status, body: isJson ? await response.json() : null };
  } catch (cause) {
    throw new ApiError('network', `POST ${url} failed: ${cause.message}`, { cause });
  }
}

async function sendRequest(url, { contentType, body }, { idToken, signal }) {
  const headers = {
    'Content-Type': contentType,
    ...(idToken && { Authorization: `Bearer ${idToken}` }),
  };
  const { status, body: responseBody } = await fetchJson(url, {
    method: 'POST',
    headers,
    body,
    signal,
  });
  if (status === 200 && responseBody) return responseBody;

  const error = responseBody?.error;
  // The runtime, a proxy or a captive portal answered, so its status is not the API's decision.
  if (!error?.code)
    throw new ApiError('internal', `POST ${url} returned status ${status} without an API response`);
  throw new ApiError(error.code, error.message, { status, fieldErrors: error.fieldErrors });
}

function toJsonPayload(body) {
  return { contentType: 'application/json', body: JSON.stringify(body) };
}

/** Returns the client of the `api` function. Each call resolves to the response body or rejects with an ApiError. */
export function createApiClient({ apiBaseUrl, requestTimeoutMs, session }) {
  /** Sends the ID token if there is one, and never waits for the session. */
  function callPublic(routeName, body = {}) {
    return runWithTimeout(requestTimeoutMs, (signal) =>
      sendRequest(`${apiBaseUrl}/${routeName}`, toJsonPayload(body), {
        idToken: session.getCachedIdToken(),
        signal,
      }),
    );
  }

  /** Sends `{ contentType, body }`. A 401 refreshes the token once; a second one ends the session. */
  function sendAsMember(path, payload, timeoutMs = requestTimeoutMs) {
    const userId = session.store.getState().user?.id;

    // A slow call must not continue with the token of a user who signed in meanwhile.
    function assertSameUser() {
      if (session.store.getState().user?.id !== userId) {
        throw new ApiError('unauthenticated', `The session of user ${userId} ended during ${path}`);
      }
    }

    async function sendAttempt(signal, forceRefresh) {
      const idToken = await session.getIdToken({ forceRefresh });
      assertSameUser();
      try {
        return await sendRequest(`${apiBaseUrl}/${path}`, payload, { idToken, signal });
      } catch (error) {
        if (error.status !== 401) throw error;
        assertSameUser();
        if (!forceRefresh) return sendAttempt(signal, true);
        await session.expire();
        throw error;
      }
    }
    return runWithTimeout(timeoutMs, (signal) => sendAttempt(signal, false));
  }

  function callAsMember(routeName, body = {}) {
    return sendAsMember(routeName, toJsonPayload(body));
  }

  return { callPublic, callAsMember, sendAsMember };
}
