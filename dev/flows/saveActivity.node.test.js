import { createApiClient } from '@cercavila/app/common/services/createApiClient.js';
import { createQueryClient } from '@cercavila/app/common/services/createQueryClient.js';
import { createPhotoStore } from '@cercavila/app/organiser/services/createPhotoStore.js';
import { createUnsavedWork } from '@cercavila/app/organiser/services/createUnsavedWork.js';
import { getPhotoUploadQuery } from '@cercavila/app/organiser/services/photoUpload.js';
import { ConflictError, saveActivity } from '@cercavila/app/organiser/services/saveActivity.js';
import { toFormValues } from '@cercavila/app/organiser/utils/formValues.js';
import { createOwnActivity } from '@cercavila/functions/testing/organiserActions.js';
import { createImage } from '@cercavila/functions/testing/photoFactories.js';
import { setUpBackend } from '@cercavila/functions/testing/setUpBackend.js';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { createMemoryFileSystem } from '../fakes/createMemoryFileSystem.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const backend = setUpBackend();
let services;
let organiser;
let baseActivity;

async function restoreUnsavedWork() {
  services.unsavedWork = createUnsavedWork(services);
  await services.unsavedWork.store.hydration;
}

/** Saves over the entry's base and leaves the entry as it is, as a lost response does. */
function saveChanges(changes, photo = null) {
  const expectedUpdatedAt = services.unsavedWork.findEntry(baseActivity.id).baseActivity.updatedAt;
  const body = { ...baseActivity, ...changes, expectedUpdatedAt };
  return saveActivity(services, { userId: organiser.id, photo, body });
}

beforeEach(async () => {
  organiser = await backend.createOrganiser();
  baseActivity = await createOwnActivity(backend, organiser, { shouldPublish: true });
  services = {
    apiBaseUrl: backend.baseUrl,
    requestTimeoutMs: 15_000,
    fileSystem: createMemoryFileSystem(),
    queryClient: createQueryClient(),
    storage: createMemoryStorage(),
    session: {
      store: createStore(() => ({ user: organiser })),
      getIdToken: async () => organiser.idToken,
      onUserDataClear: jest.fn(),
    },
  };
  services.apiClient = createApiClient(services);
  services.photoStore = createPhotoStore(services);
  await restoreUnsavedWork();
  const values = toFormValues(baseActivity, 'en');
  services.unsavedWork.putEntry({
    id: baseActivity.id,
    userId: organiser.id,
    values,
    baseActivity,
  });
});

afterEach(() => services.queryClient.clear());

test('a save whose response was lost does not conflict with the next, after a restart', async () => {
  await saveChanges({ title: 'First title' });
  await restoreUnsavedWork();

  expect(await saveChanges({ title: 'Second title' })).toMatchObject({ title: 'Second title' });
});

test('a change from another phone after a lost response is a conflict', async () => {
  const activity = await saveChanges({ title: 'First title' });
  await backend.callRoute('updateActivity', { ...activity, description: 'Other text' }, organiser);

  await expect(saveChanges({ title: 'Second title' })).rejects.toThrow(ConflictError);
});

test('an entry that was rebased after Unpublish does not conflict', async () => {
  const { body } = await backend.callRoute('unpublishActivity', baseActivity, organiser);

  services.unsavedWork.rebaseEntry(body.activity);

  expect(await saveChanges({ title: 'New title' })).toMatchObject({ status: 'unpublished' });
});

test('an upload that the server removed is sent again', async () => {
  const { fileSystem, photoStore, queryClient } = services;
  const photo = { id: randomUUID(), documentPath: 'photo.jpeg' };
  const uri = fileSystem.writeCacheFile(await createImage().jpeg().toBuffer());
  await fileSystem.copyToDocuments(uri, photo.documentPath);
  await queryClient.fetchQuery(getPhotoUploadQuery(services, organiser.id, photo));
  await photoStore.remove(photo.id);

  const activity = await saveChanges({ photoId: photo.id }, photo);

  expect(activity.photo).toMatchObject({ id: photo.id, width: 640 });
});
