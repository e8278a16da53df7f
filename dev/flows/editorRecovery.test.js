import { LIMITS } from '@cercavila/functions/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { signInWithEmail } from '../testing/authActions.js';
import { expectText } from '../testing/expectText.js';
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
const DESCRIPTION = 'Amb esmorzar.';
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

function expectNoUnsavedWork() {
  const { fileSystem, storage } = phone.dependencies;
  expect(JSON.parse(storage.entries.get(STORAGE_KEY)).state.entries).toEqual([]);
  expect(fileSystem.listFiles()).toEqual([]);
}

describe('photo', () => {
  test('each rejection shows its reason, and stores nothing', async () => {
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
    expect(fileSystem.listFiles()).toEqual([]);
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
    const id = phone.network.getRequests('uploadPhoto')[0].url.split('id=')[1];

    await pickPhoto(phone, 'jpeg');

    await waitFor(async () =>
      expect((await fetch(`${backend.baseUrl}/photos/${id}`)).status).toBe(404),
    );
    expect(phone.dependencies.fileSystem.listFiles()).toHaveLength(1);
    await expectDraftToSaveWithPhoto();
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

  test('survives a kill, an app update and an unreadable adjacent entry', async () => {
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
    // A file that no entry names, as a kill during a conversion leaves.
    await createPickedImage(phone.dependencies.fileSystem, 'jpeg');
    await expireSession();

    await pressButton('Sign in');
    await signInWithEmail(await backend.createOrganiser());

    await waitForMyActivities();
    expectNoUnsavedWork();
  });
});

describe('an editor that is left and reopened', () => {
  async function reopenEditor(title) {
    await pressButton('Back');
    await pressButton(`Continue editing ${title}`);
    await screen.findByText('Saving…');
  }

  test('during a save continues from the saved activity, with its photo', async () => {
    await launchEditor(await storeActivity());
    await fillField('Title', TITLE);
    await attachPhoto(phone, 'jpeg');
    const releaseResponses = phone.network.delayResponses('updateActivity');
    await pressButton('Save changes');

    await reopenEditor(TITLE);
    releaseResponses();
    await fillField('Description', DESCRIPTION);
    await submitActivity('Save changes');

    expect(await listActivities()).toMatchObject([
      { title: TITLE, description: DESCRIPTION, photo: { width: 640 } },
    ]);
  });

  test('during a conversion gets the photo', async () => {
    const { fileSystem, imagePicker } = phone.dependencies;
    await startDraft();
    let resolveImage;
    imagePicker.state.image = new Promise((resolve) => (resolveImage = resolve));
    await pressButton('Library');

    await reopenEditor(TITLE);
    resolveImage(createPickedImage(fileSystem, 'jpeg'));

    await expectDraftToSaveWithPhoto();
  });

  test('during a deletion closes', async () => {
    const activity = await storeActivity();
    await launchEditor(activity);
    const releaseResponses = phone.network.delayResponses('deleteActivity');
    await pressButton('Delete activity');
    await pressButton('Delete');

    await pressButton('Back');
    await editActivity(activity.title);
    releaseResponses();

    await expectText('Create your first activity');
  });
});

test('a photo whose save lost its response is not deleted by an unsaved removal', async () => {
  await startDraft();
  await attachPhoto(phone, 'jpeg');
  phone.network.dropResponses('createActivity');
  await pressButton('Save draft');
  await screen.findByText(/^No connection/);

  await pressButton('Remove the photo');

  expect(await listActivities()).toMatchObject([{ photo: { width: 640 } }]);
  expect(phone.network.getRequests('deletePhoto')).toEqual([]);
});

test('a save that fails after the editor was left says so', async () => {
  await startDraft();
  let rejectRequest;
  const response = new Promise((resolve, reject) => (rejectRequest = reject));
  phone.network.intercept('createActivity', () => response);
  await pressButton('Save draft');
  await pressButton('Back');

  rejectRequest(new TypeError('Network request failed'));

  await expectText(/^The activity couldn’t be saved/);
  await expectText('Not saved yet');
});

test('a save closes its editor beneath an activity that a link opened meanwhile', async () => {
  const { id, title } = await backend.createPublishedActivity({ title: 'Fira', distanceKm: 40 });
  await launchEditor(await storeActivity());
  const releaseResponses = phone.network.delayResponses('updateActivity');
  await pressButton('Save changes');
  await phone.openUrl(`cercavila://activities/${id}`);

  releaseResponses();

  await waitFor(() =>
    expect(
      screen.queryByText('Save changes', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
