import { createApiClient } from '@cercavila/app/common/services/createApiClient.js';
import { createImageConverter } from '@cercavila/app/organiser/services/createImageConverter.js';
import { createLocalPhoto } from '@cercavila/app/organiser/services/createLocalPhoto.js';
import { createPhotoStore } from '@cercavila/app/organiser/services/createPhotoStore.js';
import { createStore } from 'zustand';

import { createFakePhotoStore } from '../fakes/createFakePhotoStore.js';
import { createNodeImageModules } from '../fakes/createNodeImageModules.js';
import { createTestPhotoDependencies } from '../fakes/createTestPhotoDependencies.js';
import { createPickedImage, inspectPhoto } from '../testing/photoHelpers.js';

// sharp reports a dominant colour as the centre of a bin of 16 values.
const RED = { r: 248, g: 8, b: 8 };
const WHITE = { r: 248, g: 248, b: 248 };
const NAVY = { r: 24, g: 56, b: expect.closeTo(112, -1.3) };

const services = { ...createTestPhotoDependencies(), requestTimeoutMs: 15_000 };
const { fileSystem } = services;
let backend;

beforeAll(async () => {
  const backendFactories = await importInNode('@cercavila/functions/testing/startTestBackend.js');
  backend = await backendFactories.startTestBackend();
  const user = await backend.createOrganiser();
  const session = { store: createStore(() => ({ user })), getIdToken: async () => user.idToken };
  services.apiClient = createApiClient({ ...services, apiBaseUrl: backend.baseUrl, session });
});

afterAll(() => backend.stop());

test.each([
  ['heic', 1600, 1200, NAVY],
  ['jpeg', 640, 480, RED],
  ['sidewaysJpeg', 480, 640, RED],
  ['panorama', 1600, 256, RED],
  ['webp', 800, 1600, RED],
  ['animatedGif', 640, 480, RED],
  ['transparentPng', 640, 480, WHITE],
])('%s is stored as a %ix%i JPEG without metadata', async (name, width, height, dominantColor) => {
  const photo = await createLocalPhoto(services, await createPickedImage(fileSystem, name));
  const localUri = fileSystem.getDocumentUri(photo.documentPath);

  const { url } = await createPhotoStore(services).upload(localUri);

  const expectedImage = { format: 'jpeg', width, height, hasExif: false, dominantColor };
  expect(await inspectPhoto(url)).toEqual(expectedImage);
});

test('a PNG is converted to JPEG where the encoder has a white background', async () => {
  const imageModules = createNodeImageModules(fileSystem);
  const converter = createImageConverter({ ...imageModules, isJpegBackgroundBlack: false });

  const output = await converter.convert(await createPickedImage(fileSystem, 'transparentPng'));

  expect(output.format).toBe('jpeg');
});

test('an image of over 16 megapixels is subsampled before the manipulator gets it', async () => {
  const imageModules = createNodeImageModules(fileSystem);
  const manipulate = jest.spyOn(imageModules.manipulator, 'manipulate');
  const image = await createPickedImage(fileSystem, 'largePanorama');

  const output = await createImageConverter(imageModules).convert({
    ...image,
    width: 12_000,
    height: 1500,
  });

  expect(manipulate.mock.calls.map(([source]) => source.width)).toEqual([1600]);
  expect(output).toMatchObject({ width: 1600, height: 200 });
});

async function downloadByteCount(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Photo ${url} does not exist`);
  return (await response.arrayBuffer()).byteLength;
}

describe.each([
  ['real', createPhotoStore, downloadByteCount],
  ['fake', createFakePhotoStore, fileSystem.getSize],
])('the %s PhotoStore', (name, createTestedStore, getByteCount) => {
  async function uploadJpeg(id) {
    return createTestedStore(services).upload(
      (await createPickedImage(fileSystem, 'jpeg')).uri,
      id,
    );
  }

  test('upload describes the photo at its url', async () => {
    const photo = await uploadJpeg();
    const bytes = await getByteCount(photo.url);
    expect(photo).toMatchObject({ id: expect.any(String), width: 640, height: 480, bytes });
  });

  test('upload with a repeated id returns the same photo', async () => {
    const photo = await uploadJpeg();
    expect(await uploadJpeg(photo.id)).toEqual(photo);
  });

  test('upload rejects a file that is not an image', async () => {
    const { uri } = await createPickedImage(fileSystem, 'unreadable');
    const upload = createTestedStore(services).upload(uri);
    await expect(upload).rejects.toMatchObject({ code: 'photo_unreadable' });
  });

  test('remove deletes the photo, and can be repeated', async () => {
    const { id, url } = await uploadJpeg();

    await createTestedStore(services).remove(id);
    await createTestedStore(services).remove(id);

    await expect(getByteCount(url)).rejects.toThrow('does not exist');
  });
});
