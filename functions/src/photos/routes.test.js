import { randomUUID } from 'node:crypto';

import { createOwnActivity } from '../../testing/organiserActions.js';
import {
  callUploadPhoto,
  createImage,
  createPhoto,
  fetchStatus,
} from '../../testing/photoFactories.js';
import { searchAllPages } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { LIMITS } from '../domain/index.js';

const backend = setUpBackend();
let organiser;
let photo;

const callAsOwner = (routeName, body) => backend.callRoute(routeName, body, organiser);
const publishWithPhoto = ({ id }) =>
  createOwnActivity(backend, organiser, { photoId: id, shouldPublish: true });
const fetchStatuses = ({ url, thumbnailUrl }) => Promise.all([url, thumbnailUrl].map(fetchStatus));

beforeEach(async () => {
  organiser = await backend.createOrganiser();
  photo = await createPhoto(backend, organiser);
});
afterEach(() => jest.restoreAllMocks());

test('an uploaded photo is served to anyone as an immutable JPEG', async () => {
  const response = await fetch(photo.url);

  expect(photo).toMatchObject({ width: 640, height: 480, format: 'jpg' });
  expect((await response.arrayBuffer()).byteLength).toBe(photo.bytes);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('an id that is not a UUID is 404', async () => {
  expect(await fetchStatus(`${backend.baseUrl}/photos/a%2Fb`)).toBe(404);
});

describe('uploadPhoto', () => {
  test('keeps the first image of an id', async () => {
    const upload = await createImage({ width: 900 }).png().toBuffer();

    const { body } = await callUploadPhoto(backend, { id: photo.id, upload }, organiser);

    expect(body).toEqual(photo);
  });

  test.each([
    [400, 'invalid_request', { id: 'not-a-uuid' }],
    [400, 'photo_unreadable', { upload: '' }],
    [413, 'photo_too_large', { upload: Buffer.alloc(LIMITS.maxPhotoUploadBytes + 1) }],
  ])('refuses with %i %s', async (status, code, request) => {
    const response = await callUploadPhoto(backend, request, organiser);

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });

  test('refuses a photo beyond maxPhotosPerOrganiser', async () => {
    jest.replaceProperty(LIMITS, 'maxPhotosPerOrganiser', 1);

    const { body } = await callUploadPhoto(backend, {}, organiser);

    expect(body.error.code).toBe('photo_limit');
  });

  test('deletes the uploads that stayed unattached for 7 days', async () => {
    const activity = await publishWithPhoto(await createPhoto(backend, organiser));
    backend.clock.setNow('2027-01-20T08:59:00Z');
    await createPhoto(backend, organiser);
    expect(await fetchStatuses(photo)).toEqual([200, 200]);

    backend.clock.setNow('2027-01-20T09:01:00Z');
    await createPhoto(backend, await backend.createOrganiser());

    expect(await fetchStatuses(photo)).toEqual([404, 404]);
    expect(await fetchStatuses(activity.photo)).toEqual([200, 200]);
  });
});

describe("an activity's photo", () => {
  test('is deleted when another replaces it', async () => {
    const activity = await publishWithPhoto(photo);
    const newPhoto = await createPhoto(backend, organiser);

    await callAsOwner('updateActivity', { ...activity, photoId: newPhoto.id });

    expect(await searchAllPages(backend)).toMatchObject([{ photo: newPhoto }]);
    expect(await fetchStatuses(photo)).toEqual([404, 404]);
  });

  test('stays when another field changes', async () => {
    const activity = await publishWithPhoto(photo);

    await callAsOwner('updateActivity', { ...activity, title: 'Festa Major' });

    expect(await fetchStatuses(photo)).toEqual([200, 200]);
  });

  test('is detached by deletePhoto, and cannot be saved again', async () => {
    const activity = await publishWithPhoto(photo);
    await searchAllPages(backend);

    await callAsOwner('deletePhoto', { id: photo.id });

    expect(await searchAllPages(backend)).toMatchObject([{ photoId: null, photo: null }]);
    expect((await callAsOwner('updateActivity', activity)).body.error.code).toBe('photo_not_found');
  });

  test.each([
    [
      'the result of copyPhoto',
      async () => (await callAsOwner('copyPhoto', { id: randomUUID(), sourceId: photo.id })).body,
    ],
    ["the original's photoId", () => photo],
  ])('outlives the original in a duplicate saved with %s', async (_, getDuplicatePhoto) => {
    const original = await publishWithPhoto(photo);
    const duplicate = await publishWithPhoto(await getDuplicatePhoto());

    await callAsOwner('deleteActivity', { id: original.id });

    expect(await fetchStatuses(original.photo)).toEqual([404, 404]);
    expect(await fetchStatuses(duplicate.photo)).toEqual([200, 200]);
  });
});
