import { Image } from 'expo-image';

import { groupEntries } from '../utils/favouriteEntries.js';

// Bounds the mobile data that a long list costs: a photo takes up to 900 KB.
export const MAX_PREFETCHED_PHOTOS = 20;

function getNextPhotoUrls(entriesById, now) {
  return groupEntries(entriesById, now)
    .upcoming.filter(({ activity, isWithdrawn }) => activity.photo && !isWithdrawn)
    .slice(0, MAX_PREFETCHED_PHOTOS)
    .flatMap(({ activity: { photo } }) => [photo.thumbnailUrl, photo.url]);
}

/**
 * Returns `prefetchPhotos(entriesById)`, which puts the photos of the next favourites in the disk
 * cache. A poster often carries the programme, so it is needed offline too.
 */
export function createPhotoPrefetcher(clock) {
  const requestedUrls = new Set();

  return async function prefetchPhotos(entriesById) {
    // One at a time, because Android decodes each prefetched image at full size.
    for (const url of getNextPhotoUrls(entriesById, clock.now())) {
      if (requestedUrls.has(url)) continue;
      requestedUrls.add(url);
      const isCached = await Image.prefetch(url, 'disk');
      if (!isCached) requestedUrls.delete(url);
    }
  };
}
