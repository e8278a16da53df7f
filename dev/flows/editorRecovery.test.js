import { LIMITS } from '@cercavila/functions/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signInWithEmail } from '../testing/authActions.js';
import {
  attachPhoto,
  editActivity,
  openMyActivities,
  pickPhoto,
  submitActivity,
  waitForMyActivities,
  waitUntilPhotoSettles,
} from '../testing/organiserActions.js';
import { createPickedImage } from '../testing/photoHelpers.js';
import { setUpOrganiserFlow } from '../testing/setUpOrganiserFlow.js';
import { fillField, pressButton } from '../testing/userActions.js';

const TITLE = 'Caramelles';
const STORAGE_KEY = 'cercavila.unsavedWork';

const { backend, phone, organiser, storeActivity, launchEditor, listActivities } =
  setUpOrganiserFlow();

async function startDraft() {
  await launchEditor();
  await fillField('Title', TITLE);
}

async function expectDraftToSaveWithPhoto() {
  await submitActivity('Save draft');
  expect(await listActivities()).toMatchObject([{ title: TITLE, photo: { width: 640 } }]);
}

function getFirstUploadId() {
  return phone.network.getRequests('uploadPhoto')[0].url.split('id=')[1];
}

function expectNoUnsavedWork() {
  const { fileSystem, storage } = phone.dependencies;
  expect(JSON.parse(storage.entries.get(STORAGE_KEY)).state.entries).toEqual([]);
  expect(fileSystem.listDocuments()).toEqual([]);
}

describe('photo', () => {
  test('each rejection shows its reason, and uploads nothing', async () => {
    const { fileSystem, imagePicker } = phone.dependencies;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchEditor();

    await pickPhoto(phone, 'unreadable');
    await screen.findByText("This file isn't a readable image");
    await pickPhoto(phone, 'smallPng');
    await screen.findByText('Photo too small, at least 400 px');
    jest.spyOn(fileSystem, 'getSize').mockResolvedValue(LIMITS.maxPhotoUploadBytes + 1);
    await pickPhoto(phone, 'jpeg');
    await screen.findByText('Photo too large');
    imagePicker.state.isGranted = false;
    await pressButton('Library');
    await screen.findByText('Allow photo access in Settings');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
    expect(phone.network.getRequests('uploadPhoto')).toEqual([]);
  });

  test('a failed upload keeps the local photo, and Retry shows progress', async () => {
    await startDraft();
    const restoreRequests = phone.network.failRequests('uploadPhoto');
    await attachPhoto(phone, 'jpeg', 'Camera');
    await screen.findByText('The photo hasn’t been uploaded');
    restoreRequests();
    const releaseResponses = phone.network.delayResponses('uploadPhoto');

    await pressButton('Retry');

    await screen.findByRole('progressbar', { name: 'Uploading the photo…' });
    releaseResponses();
    await expectDraftToSaveWithPhoto();
    expect(phone.network.getRequests('uploadPhoto')).toHaveLength(2);
  });

  test('a replaced photo is deleted from the phone and the server', async () => {
    await startDraft();
    await attachPhoto(phone, 'sidewaysJpeg');
    const id = getFirstUploadId();

    await pickPhoto(phone, 'jpeg');

    await waitFor(async () =>
      expect((await fetch(`${backend.baseUrl}/photos/${id}`)).status).toBe(404),
    );
    expect(phone.dependencies.fileSystem.listDocuments()).toHaveLength(1);
    await expectDraftToSaveWithPhoto();
  });

  test('an upload that the server removed is sent again on saving', async () => {
    await startDraft();
    await attachPhoto(phone, 'jpeg');
    const id = getFirstUploadId();
    await backend.callRoute('deletePhoto', { id }, organiser);

    await expectDraftToSaveWithPhoto();
    expect(phone.network.getRequests('uploadPhoto')).toHaveLength(2);
  });

  test('the editor reopens with the photo after Android killed the app behind the camera', async () => {
    const { fileSystem, imagePicker } = phone.dependencies;
    await startDraft();
    imagePicker.state.image = new Promise(() => {});
    await pressButton('Camera');
    imagePicker.state.pendingImage = await createPickedImage(fileSystem, 'jpeg');

    await phone.launchApp();

    await waitUntilPhotoSettles();
    await expectDraftToSaveWithPhoto();
  });
});

describe('unsaved work', () => {
  async function expireSession() {
    const body = JSON.stringify({ error: { code: 'unauthenticated', message: 'Revoked token' } });
    const headers = { 'Content-Type': 'application/json' };
    const restoreRequests = phone.network.intercept(
      'createActivity',
      async () => new Response(body, { status: 401, headers }),
    );
    await pressButton('Save draft');
    await screen.findByText(/^Sign in again to save/);
    restoreRequests();
  }

  test('survives going back, until it is discarded', async () => {
    const activity = await storeActivity();
    await launchEditor(activity);
    await fillField('Title', TITLE);
    await attachPhoto(phone, 'jpeg');

    await pressButton('Back');
    await editActivity(activity.title);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
    expect(screen.getByLabelText('Photo of the activity')).toBeOnTheScreen();
    await pressButton('Discard');
    await submitActivity('Yes, discard');
    expectNoUnsavedWork();
  });

  test('survives a kill, an app update and an unreadable neighbour entry', async () => {
    const { fileSystem, storage } = phone.dependencies;
    await startDraft();
    const restoreRequests = phone.network.failRequests('uploadPhoto');
    await attachPhoto(phone, 'jpeg');
    await phone.killApp();
    restoreRequests();
    fileSystem.moveContainer();
    const storedText = storage.entries.get(STORAGE_KEY);
    storage.entries.set(STORAGE_KEY, storedText.replace('"entries":[', '"entries":[{"id":7},'));

    await phone.launchApp();
    await openMyActivities();
    await pressButton(`Continue editing ${TITLE}`);

    await expectDraftToSaveWithPhoto();
    expectNoUnsavedWork();
  });

  test('survives an expired session', async () => {
    await startDraft();
    await attachPhoto(phone, 'jpeg');
    await expireSession();

    await pressButton('Sign in');
    await signInWithEmail(organiser);

    await expectDraftToSaveWithPhoto();
  });

  test('is deleted, and its editor closed, when another user signs in', async () => {
    await startDraft();
    await attachPhoto(phone, 'jpeg');
    await expireSession();

    await pressButton('Sign in');
    await signInWithEmail(await backend.createOrganiser());

    await waitForMyActivities();
    expectNoUnsavedWork();
  });
});
