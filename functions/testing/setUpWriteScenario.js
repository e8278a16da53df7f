import { hasAuthAccount } from '../src/users/authAccount.js';
import { DEFAULT_NOW } from './createFakeClock.js';
import { createOwnActivity } from './organiserActions.js';
import { createPhoto } from './photoFactories.js';
import { readAllDocuments } from './readAllDocuments.js';
import { startTestBackend } from './startTestBackend.js';

async function createScenario(backend) {
  const owner = await backend.createOrganiser();
  const upload = await createPhoto(backend, owner);
  const { id: photoId } = await createPhoto(backend, owner);
  const draft = await createOwnActivity(backend, owner);
  const published = await createOwnActivity(backend, owner, { photoId, shouldPublish: true });
  const imported = await backend.createPublishedActivity();
  await backend.callRoute('addFavourite', { activityId: published.id }, owner);
  return { owner, upload, draft, published, imported, documents: await readAllDocuments(backend) };
}

async function restoreDocuments({ db }, documents) {
  const batch = db.batch();
  const paths = Object.keys(await readAllDocuments({ db }));
  paths.filter((path) => !documents[path]).forEach((path) => batch.delete(db.doc(path)));
  Object.entries(documents).forEach(([path, data]) => batch.set(db.doc(path), data));
  await batch.commit();
}

/**
 * Returns `{ backend, scenario, restoreScenario }`, and restores the scenario after each test of
 * the file. It has an `owner` with a `draft`, an unattached `upload`, and a `published` activity
 * that has a photo and is their favourite; an `imported` activity that no user owns; and the
 * `documents` that store them.
 */
export function setUpWriteScenario() {
  const backend = {};
  const scenario = {};

  async function restoreScenario() {
    const { id: uid, email } = scenario.owner;
    backend.clock.setNow(DEFAULT_NOW);
    await restoreDocuments(backend, scenario.documents);
    if (!(await hasAuthAccount(backend.auth, uid))) await backend.auth.createUser({ uid, email });
  }

  beforeAll(async () => {
    Object.assign(backend, await startTestBackend());
    Object.assign(scenario, await createScenario(backend));
  });
  afterEach(restoreScenario);
  afterAll(() => backend.stop());
  return { backend, scenario, restoreScenario };
}
