import { randomUUID } from 'node:crypto';

import {
  buildSearchQuery,
  getIds,
  searchActivities,
  searchAllPages,
} from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';

const backend = setUpBackend();

describe('searchActivities', () => {
  test('acceptance check 3: a radius of 25 km holds the activity at 5 km and not that at 40 km', async () => {
    const [nearbyActivity] = await backend.createPublishedActivities([
      { distanceKm: 5 },
      { distanceKm: 40 },
    ]);

    const { items } = await searchActivities(backend, { radiusKm: 25 });

    expect(items).toMatchObject([{ id: nearbyActivity.id, distanceKm: expect.closeTo(5) }]);
  });

  test('returns an empty page before anything is published', async () => {
    const page = await searchActivities(backend);

    expect(page).toEqual({ items: [], totalCount: 0, nextCursor: null, widerRadius: null });
  });

  test('excludes draft, unpublished and past activities', async () => {
    const [publishedActivity] = await backend.createPublishedActivities([
      {},
      { status: 'draft' },
      { status: 'unpublished' },
      { startAt: '2027-01-13T09:59+01:00' },
      { startAt: '2027-01-12T18:00+01:00', endAt: '2027-01-13T09:59+01:00' },
    ]);

    const { items } = await searchActivities(backend);

    expect(getIds(items)).toEqual([publishedActivity.id]);
  });

  test('sorts by start, then by distance', async () => {
    const activities = await backend.createPublishedActivities([
      { startAt: '2027-01-14T10:00+01:00', distanceKm: 20 },
      { startAt: '2027-01-14T11:00+01:00', distanceKm: 2 },
      { startAt: '2027-01-14T11:00+01:00', distanceKm: 10 },
      { startAt: '2027-01-15T09:00+01:00', distanceKm: 1 },
    ]);

    const { items } = await searchActivities(backend);

    expect(getIds(items)).toEqual(getIds(activities));
  });

  test('pages 70 activities with one start and one location, each exactly once', async () => {
    const activities = await backend.createPublishedActivities(Array(70).fill({}));

    const items = await searchAllPages(backend);

    expect(getIds(items)).toEqual(getIds(activities).sort());
  });

  test('continues from a cursor whose activity has been unpublished', async () => {
    const [firstActivity, ...laterActivities] = await backend.createPublishedActivities(
      [1, 2, 3].map((distanceKm) => ({ distanceKm })),
    );
    const { nextCursor } = await searchActivities(backend, { limit: 1 });
    await backend.createPublishedActivity({ id: firstActivity.id, status: 'unpublished' });

    const { items } = await searchActivities(backend, { cursor: nextCursor });

    expect(getIds(items)).toEqual(getIds(laterActivities));
  });

  test('counts all matches on a last page that is exactly full', async () => {
    await backend.createPublishedActivities(Array(6).fill({}));
    const { nextCursor } = await searchActivities(backend, { limit: 3 });

    const lastPage = await searchActivities(backend, { limit: 3, cursor: nextCursor });

    expect(lastPage).toMatchObject({ totalCount: 6, nextCursor: null });
  });

  test.each([
    [4, { radiusKm: 50, extraCount: 1 }],
    [5, undefined],
  ])('with %i matches, widerRadius is %j', async (matchCount, expectedWiderRadius) => {
    await backend.createPublishedActivities([...Array(matchCount).fill({}), { distanceKm: 40 }]);

    const { widerRadius } = await searchActivities(backend, { radiusKm: 25 });

    expect(widerRadius).toEqual(expectedWiderRadius);
  });
});

test('searchMarkers returns the id, coordinates and category of every match, unpaged', async () => {
  const [, ...matchingActivities] = await backend.createPublishedActivities([
    { category: 'theatre' },
    ...Array(101).fill({ category: 'music' }),
  ]);

  const query = buildSearchQuery({ categories: ['music'] });
  const { body } = await backend.callRoute('searchMarkers', query);

  const { id, lat, lng } = matchingActivities[0];
  expect(getIds(body.items).sort()).toEqual(getIds(matchingActivities).sort());
  expect(body.items).toContainEqual({ id, lat, lng, category: 'music' });
});

test('getActivities returns the published activities among ids, by start', async () => {
  const [laterActivity, earlierActivity, draft] = await backend.createPublishedActivities([
    { startAt: '2027-01-15T10:00+01:00' },
    { startAt: '2027-01-14T10:00+01:00' },
    { status: 'draft' },
    { title: 'Not requested' },
  ]);

  const ids = [laterActivity.id, draft.id, randomUUID(), earlierActivity.id];
  const { body } = await backend.callRoute('getActivities', { ids });

  expect(getIds(body.items)).toEqual([earlierActivity.id, laterActivity.id]);
});
