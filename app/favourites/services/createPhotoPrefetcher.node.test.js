import { Image } from 'expo-image';

import { createEntry, indexEntries } from '../utils/favouriteEntries.js';
import { createPhotoPrefetcher, MAX_PREFETCHED_PHOTOS } from './createPhotoPrefetcher.js';

jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn() } }));

const getRequestedUrls = () => Image.prefetch.mock.calls.map(([url]) => url);

function buildEntry(id, startAt = '2027-01-16T10:00Z') {
  return createEntry({ id, startAt, photo: { url: `/${id}`, thumbnailUrl: `/${id}/thumbnail` } });
}

let prefetchPhotos;

beforeEach(() => {
  Image.prefetch.mockReset().mockResolvedValue(true);
  prefetchPhotos = createPhotoPrefetcher({ now: () => new Date('2027-01-13T09:00Z') });
});

test('skips past and withdrawn favourites', async () => {
  const withdrawnEntry = { ...buildEntry('withdrawn'), isWithdrawn: true };

  await prefetchPhotos(
    indexEntries([buildEntry('past', '2027-01-05T10:00Z'), withdrawnEntry, buildEntry('next')]),
  );

  expect(getRequestedUrls()).toEqual(['/next/thumbnail', '/next']);
});

test('requests a URL again only if it failed', async () => {
  const entriesById = indexEntries([buildEntry('next')]);
  Image.prefetch.mockResolvedValueOnce(false);

  await prefetchPhotos(entriesById);
  await prefetchPhotos(entriesById);

  expect(getRequestedUrls()).toEqual(['/next/thumbnail', '/next', '/next/thumbnail']);
});

test('stops at MAX_PREFETCHED_PHOTOS', async () => {
  const entries = Array.from({ length: 100 }, (_, index) => buildEntry(`activity-${index}`));

  await prefetchPhotos(indexEntries(entries));

  expect(getRequestedUrls()).toHaveLength(2 * MAX_PREFETCHED_PHOTOS);
});
