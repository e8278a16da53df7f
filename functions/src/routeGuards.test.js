import { startTestBackend } from '../testing/startTestBackend.js';
import { createJsonRoutes } from './createApi.js';
import { LIMITS } from './domain/index.js';
import { EMULATOR_PROJECT_ID, getAuthEmulatorUrl } from './emulators.js';

// A 500 is logged.
jest.mock('firebase-functions/logger');

// deleteAccount verifies the token itself.
const PUBLIC_ROUTE_NAMES = [
  'deleteAccount',
  'exchangeGoogleCode',
  'geocode',
  'getActivities',
  'getActivity',
  'searchActivities',
  'searchMarkers',
];

const routes = createJsonRoutes({});
const getNames = (routeList) => routeList.map(({ name }) => name);
const memberRoutes = routes.filter(({ access }) => access === 'member');
const memberRouteNames = [...getNames(memberRoutes), 'uploadPhoto'];

let backend;
let member;

beforeAll(async () => {
  backend = await startTestBackend();
  member = await backend.createMember();
});
afterAll(() => backend.stop());

// revokeRefreshTokens spares the tokens of the current second, so this sets a later validSince.
function revokeTokens(userId) {
  const path = `identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`;
  return fetch(`${getAuthEmulatorUrl()}/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
    body: JSON.stringify({ localId: userId, validSince: Math.ceil(Date.now() / 1000) + 1 }),
  });
}

async function createInvalidatedToken(invalidateAccount) {
  const { id, idToken } = await backend.createOrganiser();
  await invalidateAccount(id);
  return idToken;
}

// The Auth emulator's tokens are unsigned, so only the changed claims make the result invalid.
function replaceClaims(idToken, changedClaims) {
  const [header, payload] = idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), ...changedClaims };
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

test('every route outside PUBLIC_ROUTE_NAMES is a member route', () => {
  const privateRoutes = routes.filter(({ name }) => !PUBLIC_ROUTE_NAMES.includes(name));

  expect(getNames(memberRoutes)).toEqual(getNames(privateRoutes));
});

describe.each([
  ['missing', () => null],
  ['malformed', () => 'not.a.token'],
  ['expired', () => replaceClaims(member.idToken, { exp: 1 })],
  ['for another project', () => replaceClaims(member.idToken, { aud: 'demo-other' })],
  ['revoked', () => createInvalidatedToken(revokeTokens)],
  [
    'of a disabled account',
    () => createInvalidatedToken((id) => backend.auth.updateUser(id, { disabled: true })),
  ],
])('with a token that is %s', (description, createToken) => {
  let user;

  beforeAll(async () => {
    const idToken = await createToken();
    user = idToken && { idToken };
  });

  test.each([...memberRouteNames, 'deleteAccount'])('%s returns 401', async (routeName) => {
    const response = await backend.callRoute(routeName, {}, user);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthenticated' } } });
  });
});

// deleteAccount is the exception: a retry that finds the account gone has succeeded.
test('every member route returns 401 for the token of a deleted account', async () => {
  const idToken = await createInvalidatedToken((id) => backend.auth.deleteUser(id));

  const responses = await Promise.all(
    memberRouteNames.map((routeName) => backend.callRoute(routeName, {}, { idToken })),
  );

  expect(responses.map(({ status }) => status)).toEqual(memberRouteNames.map(() => 401));
});

// The emulator's tokens need no keys, so these are the errors of the Admin SDK's source.
test.each([
  'Error fetching public keys for Google certs: Service Unavailable',
  'Error while making request: socket hang up. Error code: ECONNRESET',
])('a failed key download returns 500, not the 401 that ends a session: %s', async (message) => {
  const error = Object.assign(new Error(message), { code: 'auth/argument-error' });
  jest.spyOn(backend.auth, 'verifyIdToken').mockRejectedValueOnce(error);

  expect(await backend.callRoute('getUser', {}, member)).toMatchObject({ status: 500 });
});

describe.each(routes)('$name', ({ name }) => {
  test('returns 400 for a body that is not an object', async () => {
    const { status, body } = await backend.callRoute(name, [], member);

    expect(status).toBe(400);
    expect(Object.keys(body.error.fieldErrors)).toEqual(['body']);
  });

  test('returns 413 for a body over maxJsonBodyBytes', async () => {
    const oversizedBody = { padding: 'x'.repeat(LIMITS.maxJsonBodyBytes) };

    const response = await backend.callRoute(name, oversizedBody, member);

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'payload_too_large' } } });
  });
});

test.each(routes.filter(({ schema }) => Object.keys(schema.shape).length > 0))(
  '$name returns 400 and names each field of the wrong type',
  async ({ name, schema }) => {
    const fieldNames = Object.keys(schema.shape);
    const invalidBody = Object.fromEntries(fieldNames.map((fieldName) => [fieldName, [[]]]));

    const { status, body } = await backend.callRoute(name, invalidBody, member);

    expect(status).toBe(400);
    const errorPaths = Object.keys(body.error.fieldErrors);
    expect(errorPaths.map((path) => path.split('.')[0])).toEqual(fieldNames);
  },
);

test('uploadPhoto returns 400 and names an id that is not a UUID', async () => {
  const organiser = await backend.createOrganiser();

  const { status, body } = await backend.callRoute('uploadPhoto?id=a/b', {}, organiser);

  expect(status).toBe(400);
  expect(body.error.fieldErrors).toHaveProperty('id');
});

test.each(['getUser', 'unknownRoute'])('%s forbids storing its response', async (routeName) => {
  const { headers } = await fetch(`${backend.baseUrl}/${routeName}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.idToken}` },
  });

  expect(headers.get('cache-control')).toBe('no-store');
});

test('an unknown route returns 404 in the error format', async () => {
  const response = await backend.callRoute('constructor');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'route_not_found' } } });
});
