import { randomUUID } from 'node:crypto';

import { getIds } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { getActivityRef } from '../activities/activityDocument.js';
import { LIMITS } from '../domain/index.js';
import { buildUserDocument, getUserRef } from '../users/userDocument.js';

const NO_FAVOURITES = { items: [], unavailableIds: [] };

const backend = setUpBackend();
let member;

beforeEach(async () => {
  member = await backend.createMember();
});
afterEach(() => jest.restoreAllMocks());

const addFavourite = ({ id }) => backend.callRoute('addFavourite', { activityId: id }, member);
const removeFavourite = ({ id }, user = member) =>
  backend.callRoute('removeFavourite', { activityId: id, userId: member.id }, user);
const listFavourites = async (user = member) =>
  (await backend.callRoute('listFavourites', {}, user)).body;

async function createFavourites(overridesList) {
  const activities = await backend.createPublishedActivities(overridesList);
  await Promise.all(activities.map(addFavourite));
  return activities;
}

test('listFavourites returns favourites by start, past ones included', async () => {
  const [lastActivity, pastActivity, nextActivity] = await createFavourites([
    { startAt: '2027-02-01T10:00+01:00' },
    { startAt: '2027-01-01T10:00+01:00' },
    { startAt: '2027-01-20T10:00+01:00' },
  ]);

  const { items } = await listFavourites();

  expect(getIds(items)).toEqual([pastActivity.id, nextActivity.id, lastActivity.id]);
});

test('listFavourites returns only the ids of unpublished and deleted activities', async () => {
  const [unpublishedId, deletedId] = getIds(await createFavourites([{}, {}])).sort();
  await getActivityRef(backend.db, unpublishedId).update({ status: 'unpublished' });
  await getActivityRef(backend.db, deletedId).delete();

  expect(await listFavourites()).toEqual({ items: [], unavailableIds: [unpublishedId, deletedId] });
});

test('a repeated addFavourite succeeds and stores one favourite', async () => {
  const [activity] = await createFavourites([{}]);

  expect(await addFavourite(activity)).toEqual({ status: 200, body: {} });
  expect(getIds((await listFavourites()).items)).toEqual([activity.id]);
});

test('a repeated removeFavourite succeeds, also for a deleted activity', async () => {
  const [activity] = await createFavourites([{}]);
  await getActivityRef(backend.db, activity.id).delete();
  await removeFavourite(activity);

  expect(await removeFavourite(activity)).toEqual({ status: 200, body: {} });
  expect(await listFavourites()).toEqual(NO_FAVOURITES);
});

test('addFavourite returns 404 for a draft, unpublished or unknown activity', async () => {
  const activities = await backend.createPublishedActivities([
    { status: 'draft' },
    { status: 'unpublished' },
  ]);

  const responses = await Promise.all([...activities, { id: randomUUID() }].map(addFavourite));

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect(await listFavourites()).toEqual(NO_FAVOURITES);
});

test('another member can neither list nor remove a favourite', async () => {
  const [activity] = await createFavourites([{}]);
  const otherMember = await backend.createMember();

  await removeFavourite(activity, otherMember);

  expect(await listFavourites(otherMember)).toEqual(NO_FAVOURITES);
  expect(getIds((await listFavourites()).items)).toEqual([activity.id]);
});

test('at the limit, addFavourite rejects a new favourite and accepts a repeated one', async () => {
  jest.replaceProperty(LIMITS, 'maxFavouritesPerMember', 2);
  const [savedActivity] = await createFavourites([{}, {}]);

  const response = await addFavourite(await backend.createPublishedActivity());

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'favourite_limit' } } });
  expect(await addFavourite(savedActivity)).toMatchObject({ status: 200 });
});

test('addFavourite stores nothing for an account that is being deleted', async () => {
  const user = buildUserDocument(member, backend.clock.now());
  await getUserRef(backend.db, member.id).set({ ...user, isDeleting: true });

  const response = await addFavourite(await backend.createPublishedActivity());

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_deleting' } } });
  expect(await listFavourites()).toEqual(NO_FAVOURITES);
});
