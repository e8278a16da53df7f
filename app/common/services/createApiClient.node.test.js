import { createStore } from 'zustand';

import { createApiClient } from './createApiClient.js';

const UNAUTHENTICATED = { error: { code: 'unauthenticated', message: 'The ID token was refused' } };

function createClient(...responses) {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  responses.forEach((response) => fetchMock.mockResolvedValueOnce(response));
  const session = {
    store: createStore(() => ({ user: { id: 'anna' } })),
    getCachedIdToken: () => 'cached-token',
    getIdToken: jest.fn(async ({ forceRefresh }) => (forceRefresh ? 'new-token' : 'old-token')),
    expire: jest.fn(),
  };
  const apiClient = createApiClient({
    apiBaseUrl: 'https://api.test',
    requestTimeoutMs: 15_000,
    session,
  });
  const getSentTokens = () => fetchMock.mock.calls.map(([, { headers }]) => headers.Authorization);
  return { apiClient, session, fetchMock, getSentTokens };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('callPublic sends the cached ID token without waiting for the session', async () => {
  const { apiClient, session, getSentTokens } = createClient(Response.json({}));

  await apiClient.callPublic('searchActivities');

  expect(getSentTokens()).toEqual(['Bearer cached-token']);
  expect(session.getIdToken).not.toHaveBeenCalled();
});

test('callAsMember refreshes the ID token after a 401', async () => {
  const { apiClient, getSentTokens } = createClient(
    Response.json(UNAUTHENTICATED, { status: 401 }),
    Response.json({ items: [] }),
  );

  await expect(apiClient.callAsMember('listFavourites')).resolves.toEqual({ items: [] });

  expect(getSentTokens()).toEqual(['Bearer old-token', 'Bearer new-token']);
});

test('callAsMember ends the session after a second 401', async () => {
  const { apiClient, session } = createClient(
    Response.json(UNAUTHENTICATED, { status: 401 }),
    Response.json(UNAUTHENTICATED, { status: 401 }),
  );

  await expect(apiClient.callAsMember('getUser')).rejects.toMatchObject({ status: 401 });

  expect(session.expire).toHaveBeenCalledTimes(1);
});

test('callAsMember sends nothing once another user has signed in', async () => {
  const { apiClient, session, getSentTokens } = createClient(Response.json({}));

  const call = apiClient.callAsMember('addFavourite');
  session.store.setState({ user: { id: 'jordi' } });

  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(getSentTokens()).toEqual([]);
});

test('an error response rejects with its code, message and fieldErrors', async () => {
  const error = {
    code: 'invalid_request',
    message: 'Invalid request',
    fieldErrors: { title: 'titleLength' },
  };
  const { apiClient } = createClient(Response.json({ error }, { status: 400 }));

  await expect(apiClient.callAsMember('createActivity')).rejects.toMatchObject({
    ...error,
    status: 400,
  });
});

test.each([200, 401, 404, 503])(
  'an HTML response with status %i is a transient error',
  async (status) => {
    const { apiClient } = createClient(new Response('<h1>Hotel Wi-Fi</h1>', { status }));

    await expect(apiClient.callAsMember('addFavourite')).rejects.toMatchObject({
      code: 'internal',
      status: 500,
    });
  },
);

test('a failed connection rejects with the code network', async () => {
  const { apiClient, fetchMock } = createClient();
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(apiClient.callPublic('geocode')).rejects.toMatchObject({ code: 'network' });
});

test('a request without a response is aborted after requestTimeoutMs', async () => {
  jest.useFakeTimers();
  const { apiClient, fetchMock } = createClient();

  const rejection = apiClient.callPublic('searchActivities').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await rejection).toMatchObject({ code: 'timeout' });
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

test('the timeout includes the wait for the ID token', async () => {
  jest.useFakeTimers();
  const { apiClient, session } = createClient();
  session.getIdToken.mockReturnValue(new Promise(() => {}));

  const rejection = apiClient.callAsMember('getUser').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await rejection).toMatchObject({ code: 'timeout' });
});
