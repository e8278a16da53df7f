import { randomUUID } from 'node:crypto';

import { buildActivityDocument, getActivityRef } from '../src/activities/activityDocument.js';
import { DAY_MS, KM_PER_LATITUDE_DEGREE, REGION_CENTRE } from '../src/domain/index.js';
import { invalidateShards } from '../src/search/shardVersions.js';

const BATCH_SIZE = 400;

/**
 * Returns a body for createActivity that can be published: free, starting 24 hours after now,
 * and `distanceKm` north of REGION_CENTRE.
 */
export function buildActivityFields(now, { distanceKm = 1, ...overrides } = {}) {
  return {
    id: randomUUID(),
    title: 'Concert a la plaça',
    description: 'Música en directe per a tothom.',
    originalLanguage: 'ca',
    category: 'music',
    startAt: new Date(now.getTime() + DAY_MS).toISOString(),
    endAt: null,
    addressText: 'Plaça Major, 1',
    lat: REGION_CENTRE.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    lng: REGION_CENTRE.lng,
    town: 'Pinós',
    setting: 'outdoor',
    isFree: true,
    priceEur: null,
    sourceUrl: null,
    photoId: null,
    translations: {},
    ...overrides,
  };
}

/** Returns the document of a published activity. startAt and endAt may carry any UTC offset. */
export function buildPublishedActivity(now, overrides = {}) {
  const fields = buildActivityFields(now, overrides);
  return buildActivityDocument({
    organiserId: 'test-organiser',
    organiserName: 'Ateneu de Cardona',
    status: 'published',
    firstPublishedAt: now.toISOString(),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...fields,
    startAt: fields.startAt && new Date(fields.startAt).toISOString(),
    endAt: fields.endAt && new Date(fields.endAt).toISOString(),
  });
}

/** Stores one published activity for each element of overridesList, without going through a route. */
export async function createPublishedActivities({ db, clock }, overridesList) {
  const activities = overridesList.map((overrides) =>
    buildPublishedActivity(clock.now(), overrides),
  );
  for (let startIndex = 0; startIndex < activities.length; startIndex += BATCH_SIZE) {
    const chunk = activities.slice(startIndex, startIndex + BATCH_SIZE);
    const batch = db.batch();
    chunk.forEach((activity) => batch.set(getActivityRef(db, activity.id), activity));
    invalidateShards(
      db,
      batch,
      chunk.map((activity) => activity.id),
    );
    await batch.commit();
  }
  return activities;
}
