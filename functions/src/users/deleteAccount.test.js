import { interruptWrites } from '../../testing/interruptWrites.js';
import { readAllDocuments } from '../../testing/readAllDocuments.js';
import { getIds, searchAllPages } from '../../testing/searchHelpers.js';
import { setUpWriteScenario } from '../../testing/setUpWriteScenario.js';
import { callWriteRoute, WRITE_BODIES } from '../../testing/writeRequests.js';
import { suspendOrganiser } from '../moderation/suspension.js';
import { hasAuthAccount } from './authAccount.js';

// Each interruption is logged as an internal error.
jest.mock('firebase-functions/logger');

const { backend, scenario, restoreScenario } = setUpWriteScenario();

const deleteAccount = () => backend.callRoute('deleteAccount', {}, scenario.owner);
const callAsOwner = (routeName) =>
  callWriteRoute(backend, routeName, WRITE_BODIES[routeName](scenario), scenario.owner);

/** Calls every write route but deleteAccount, and returns the distinct error codes. */
async function attemptEveryWrite() {
  const routeNames = Object.keys(WRITE_BODIES).filter((name) => name !== 'deleteAccount');
  const responses = await Promise.all(routeNames.map(callAsOwner));
  return [...new Set(responses.map(({ body }) => body.error?.code))];
}

async function expectOwnerDeleted(otherPaths = []) {
  const paths = Object.keys(await readAllDocuments(backend));
  expect(new Set(paths)).toEqual(
    new Set([`activities/${scenario.imported.id}`, 'searchIndex/shardVersions', ...otherPaths]),
  );
  expect(getIds(await searchAllPages(backend))).toEqual([scenario.imported.id]);
  expect(await hasAuthAccount(backend.auth, scenario.owner.id)).toBe(false);
}

// Loads the search index, so that a missing invalidation shows.
beforeEach(() => searchAllPages(backend));
afterEach(() => jest.restoreAllMocks());

test("deletes the user's data and what refers to it, and nothing else", async () => {
  const { owner, published, imported } = scenario;
  const member = await backend.createMember();
  await callAsOwner('sendSuggestion');
  await callAsOwner('reportActivity');
  await backend.callRoute('addFavourite', { activityId: published.id }, member);
  await backend.callRoute('addFavourite', { activityId: imported.id }, member);
  await backend.callRoute('reportActivity', { activityId: published.id, reason: 'spam' }, member);
  await suspendOrganiser(backend, owner.id);

  expect(await deleteAccount()).toEqual({ status: 200, body: {} });

  await expectOwnerDeleted([`favourites/${member.id}_${imported.id}`]);
});

test('a retry succeeds after an interruption before or after each write', async () => {
  for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount += 1) {
    isInterrupted = await interruptWrites(backend, writeCount, deleteAccount);

    expect((await deleteAccount()).status).toBe(200);
    await expectOwnerDeleted();

    await restoreScenario();
  }
});

test('a retry finishes a deletion that stopped halfway through 1,200 activities', async () => {
  await backend.createPublishedActivities(Array(1200).fill({ organiserId: scenario.owner.id }));

  expect(await interruptWrites(backend, 4, deleteAccount)).toBe(true);
  await deleteAccount();

  await expectOwnerDeleted();
});

test('after an interruption getUser answers and every write is refused', async () => {
  const { id, email } = scenario.owner;
  await interruptWrites(backend, 1, deleteAccount);

  const { body } = await backend.callRoute('getUser', {}, scenario.owner);

  expect(body.user).toMatchObject({ id, email });
  expect(await attemptEveryWrite()).toEqual(['account_deleting']);
});

test('a write whose token was verified before the deletion stores nothing after it', async () => {
  const claims = await backend.auth.verifyIdToken(scenario.owner.idToken);
  await deleteAccount();
  jest.spyOn(backend.auth, 'verifyIdToken').mockResolvedValue(claims);

  expect((await backend.callRoute('getUser', {}, scenario.owner)).status).toBe(401);
  expect(await attemptEveryWrite()).toEqual(['unauthenticated']);

  await expectOwnerDeleted();
});

test('the token of a disabled account gets 401, not the success of a repeated deletion', async () => {
  await backend.auth.updateUser(scenario.owner.id, { disabled: true });

  expect((await deleteAccount()).status).toBe(401);
});
