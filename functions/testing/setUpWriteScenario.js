import { hasAuthAccount } from '../src/users/authAccount.js';
import { DEFAULT_NOW } from './createFakeClock.js';
import './enforceIndexes.js';
import { createOwnActivity } from './organiserActions.js';
import { createPhoto } from './photoFactories.js';
import { readAllDocuments, readAllSnapshots } from './readAllDocuments.js';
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

async function restoreSnapshots({ db }, initialSnapshots) {
  const batch = db.batch();
  const initialPaths = initialSnapshots.map(({ ref }) => ref.path);
  const snapshots = await readAllSnapshots({ db });
  snapshots
    .filter(({ ref }) => !initialPaths.includes(ref.path))
    .forEach(({ ref }) => batch.delete(ref));
  initialSnapshots.forEach((snapshot) => batch.set(snapshot.ref, snapshot.data()));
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
  let initialSnapshots;

  async function restoreScenario() {
    const { id: uid, email } = scenario.owner;
    backend.clock.setNow(DEFAULT_NOW);
    await restoreSnapshots(backend, initialSnapshots);
    if (!(await hasAuthAccount(backend.auth, uid))) await backend.auth.createUser({ uid, email });
  }

  beforeAll(async () => {
    Object.assign(backend, await startTestBackend());
    Object.assign(scenario, await createScenario(backend));
    initialSnapshots = await readAllSnapshots(backend);
  });
  afterEach(restoreScenario);
  afterAll(() => backend.stop());
  return { backend, scenario, restoreScenario };
}
