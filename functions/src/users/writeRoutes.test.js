import { interruptWrites } from '../../testing/interruptWrites.js';
import { readAllDocuments } from '../../testing/readAllDocuments.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { callWriteRoute, createWriteScenario, WRITE_BODIES } from '../../testing/writeScenario.js';
import { createJsonRoutes } from '../createApi.js';

// Each interruption is logged as an internal error.
jest.mock('firebase-functions/logger');

const backend = setUpBackend();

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
    const scenario = await createWriteScenario(backend);
    const { owner, upload } = scenario;
    const ownerBody = routeName === 'uploadPhoto' ? upload : WRITE_BODIES[routeName](scenario);
    const body = { ...ownerBody, userId: owner.id, organiserId: owner.id, isOrganiser: true };
    const documents = await readAllDocuments(backend);
    const statuses = [];

    for (const user of [null, await backend.createMember(), await backend.createOrganiser()]) {
      statuses.push((await callWriteRoute(backend, routeName, body, user)).status);
    }
    expect(await readAllDocuments(backend)).toMatchObject(documents);

    statuses.push((await callWriteRoute(backend, routeName, body, owner)).status);
    expect(statuses).toEqual(EXPECTED_STATUSES[routeName]);
  },
);

test("saving with another organiser's activity id or photoId gets 403 and changes nothing", async () => {
  const { upload, published, imported } = await createWriteScenario(backend);
  const organiser = await backend.createOrganiser();
  const ownActivity = await backend.createPublishedActivity({ organiserId: organiser.id });
  const documents = await readAllDocuments(backend);

  for (const [routeName, overrides] of [
    ['createActivity', { id: published.id }],
    ['createActivity', { id: imported.id }],
    ['createActivity', { photoId: upload.id }],
    ['createActivity', { photoId: published.photoId }],
    ['updateActivity', { id: published.id }],
    ['updateActivity', { id: ownActivity.id, photoId: upload.id }],
    ['updateActivity', { id: ownActivity.id, photoId: published.photoId }],
  ]) {
    const fields = backend.buildActivityFields(overrides);
    const { status, body } = await backend.callRoute(routeName, fields, organiser);
    expect([status, body.error?.code]).toEqual([403, 'forbidden']);
  }
  expect(await readAllDocuments(backend)).toEqual(documents);
});

async function restoreDocuments(documents) {
  const { db } = backend;
  const batch = db.batch();
  const paths = Object.keys(await readAllDocuments(backend));
  paths.filter((path) => !documents[path]).forEach((path) => batch.delete(db.doc(path)));
  Object.entries(documents).forEach(([path, data]) => batch.set(db.doc(path), data));
  await batch.commit();
}

/** Shard versions are random, so the result holds only which of them differ from initialDocuments. */
async function readEffect(initialDocuments) {
  const path = 'searchIndex/shardVersions';
  const { [path]: shardVersions, ...documents } = await readAllDocuments(backend);
  const invalidatedShards = Object.keys(shardVersions.versions)
    .filter((shard) => shardVersions.versions[shard] !== initialDocuments[path].versions[shard])
    .sort();
  return { documents, invalidatedShards };
}

// deleteAccount.test.js has this test for deleteAccount, whose Auth account cannot be restored.
test.each(WRITE_ROUTE_NAMES.filter((name) => name !== 'deleteAccount'))(
  '%s has one effect when retried after an interruption before or after each commit',
  async (routeName) => {
    const scenario = await createWriteScenario(backend);
    const body = WRITE_BODIES[routeName](scenario);
    const sendRequest = () => callWriteRoute(backend, routeName, body, scenario.owner);
    const initialDocuments = await readAllDocuments(backend);
    const expectedResponse = await sendRequest();
    const expectedEffect = await readEffect(initialDocuments);
    expect(await readAllDocuments(backend)).not.toEqual(initialDocuments);

    // The last iteration commits everything, and loses only the response.
    for (let writeCount = 0, isInterrupted = true; isInterrupted; writeCount += 1) {
      await restoreDocuments(initialDocuments);
      isInterrupted = await interruptWrites(backend, writeCount, sendRequest);

      expect(await sendRequest()).toEqual({ ...expectedResponse, status: 200 });
      expect(await readEffect(initialDocuments)).toEqual(expectedEffect);
    }
  },
);
