import { interruptWrites } from '../testing/interruptWrites.js';
import { createOwnActivity } from '../testing/organiserActions.js';
import { createPhoto } from '../testing/photoFactories.js';
import { readAllDocuments } from '../testing/readAllDocuments.js';
import { setUpWriteScenario } from '../testing/setUpWriteScenario.js';
import { callWriteRoute, WRITE_BODIES } from '../testing/writeRequests.js';
import { createJsonRoutes } from './createApi.js';
import { SHARDS } from './search/shardVersions.js';

// Each interruption is logged as an internal error.
jest.mock('firebase-functions/logger');

const { backend, scenario, restoreScenario } = setUpWriteScenario();

// Statuses for a visitor, a member, another organiser and the owner, all sending the owner's body.
const EXPECTED_STATUSES = {
  updateUser: [401, 200, 200, 200],
  saveOrganiserProfile: [401, 200, 200, 200],
  createActivity: [401, 403, 403, 200],
  updateActivity: [401, 403, 403, 200],
  publishActivity: [401, 403, 403, 200],
  unpublishActivity: [401, 403, 403, 200],
  deleteActivity: [401, 403, 403, 200],
  uploadPhoto: [401, 403, 403, 200],
  copyPhoto: [401, 403, 403, 200],
  deletePhoto: [401, 403, 403, 200],
  addFavourite: [401, 200, 200, 200],
  removeFavourite: [401, 200, 200, 200],
  sendSuggestion: [401, 200, 200, 200],
  reportActivity: [401, 200, 200, 200],
  deleteAccount: [401, 200, 200, 200],
};
const WRITE_ROUTE_NAMES = Object.keys(EXPECTED_STATUSES);
const SHARD_VERSIONS_PATH = 'searchIndex/shardVersions';

test('the table lists every route that writes', () => {
  const routeNames = [...createJsonRoutes(backend).map(({ name }) => name), 'uploadPhoto'];
  const writeRouteNames = routeNames.filter(
    (name) => !/^(get|list|search|geocode|exchange)/.test(name),
  );

  expect(new Set(writeRouteNames)).toEqual(new Set(WRITE_ROUTE_NAMES));
});

test.each(WRITE_ROUTE_NAMES)(
  "%s changes the owner's documents only for the owner",
  async (routeName) => {
    const { owner, upload } = scenario;
    const ownerBody = routeName === 'uploadPhoto' ? upload : WRITE_BODIES[routeName](scenario);
    const body = { ...ownerBody, userId: owner.id, organiserId: owner.id, isOrganiser: true };
    const statuses = [];

    for (const user of [null, await backend.createMember(), await backend.createOrganiser()]) {
      statuses.push((await callWriteRoute(backend, routeName, body, user)).status);
    }
    expect(await readAllDocuments(backend)).toMatchObject(scenario.documents);

    statuses.push((await callWriteRoute(backend, routeName, body, owner)).status);
    expect(statuses).toEqual(EXPECTED_STATUSES[routeName]);
  },
);

test("saving with another organiser's activity id or photoId gets 403 and changes nothing", async () => {
  const { upload, published, imported } = scenario;
  const organiser = await backend.createOrganiser();
  const { id: photoId } = await createPhoto(backend, organiser);
  const ownActivity = await createOwnActivity(backend, organiser, { photoId });
  const documents = await readAllDocuments(backend);

  for (const [routeName, overrides] of [
    ['createActivity', { id: published.id }],
    ['createActivity', { id: imported.id }],
    ['createActivity', { photoId: upload.id }],
    ['createActivity', { photoId: published.photoId }],
    ['updateActivity', { id: published.id }],
    ['updateActivity', { id: published.id, photoId }],
    ['updateActivity', { id: ownActivity.id, photoId: upload.id }],
    ['updateActivity', { id: ownActivity.id, photoId: published.photoId }],
  ]) {
    const fields = backend.buildActivityFields(overrides);
    const { status, body } = await backend.callRoute(routeName, fields, organiser);
    expect([status, body.error?.code]).toEqual([403, 'forbidden']);
  }
  expect(await readAllDocuments(backend)).toEqual(documents);
});

/** Shard versions are random, so the result holds only which of them differ from the scenario's. */
function getEffect({ [SHARD_VERSIONS_PATH]: { versions }, ...documents }) {
  const initialVersions = scenario.documents[SHARD_VERSIONS_PATH].versions;
  const invalidatedShards = SHARDS.filter((shard) => versions[shard] !== initialVersions[shard]);
  return { documents, invalidatedShards };
}

test.each(WRITE_ROUTE_NAMES)(
  '%s has one effect when retried after an interruption before or after each commit',
  async (routeName) => {
    const body = WRITE_BODIES[routeName](scenario);
    const sendRequest = () => callWriteRoute(backend, routeName, body, scenario.owner);
    const expectedResponse = await sendRequest();
    const expectedEffect = getEffect(await readAllDocuments(backend));
    expect(expectedEffect).not.toEqual(getEffect(scenario.documents));

    // The last iteration commits everything, and loses only the response.
    for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount += 1) {
      await restoreScenario();
      isInterrupted = await interruptWrites(backend, writeCount, sendRequest);

      expect(await sendRequest()).toEqual({ ...expectedResponse, status: 200 });
      expect(getEffect(await readAllDocuments(backend))).toEqual(expectedEffect);
    }
  },
);
