import { createOwnActivity } from '../../testing/organiserActions.js';
import { searchAllPages } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { LIMITS } from '../domain/index.js';

const backend = setUpBackend();
let organiser;

const callAsOwner = (routeName, body) => backend.callRoute(routeName, body, organiser);
const createActivity = (overrides) => createOwnActivity(backend, organiser, overrides);
const listActivities = async () => (await callAsOwner('listOwnActivities')).body.items;

beforeEach(async () => {
  organiser = await backend.createOrganiser();
});
afterEach(() => jest.restoreAllMocks());

describe('createActivity', () => {
  test('stores a draft that has only a title', async () => {
    const { id, title } = backend.buildActivityFields();

    await callAsOwner('createActivity', { id, title });

    expect(await listActivities()).toMatchObject([{ id, title, status: 'draft', startAt: null }]);
  });

  test('ignores the fields that only the server writes', async () => {
    const activity = await createActivity({
      organiserId: 'another-organiser',
      organiserName: 'Generalitat',
      status: 'published',
      firstPublishedAt: '2020-01-01T00:00:00Z',
    });

    expect(activity).toMatchObject({
      organiserId: organiser.id,
      organiserName: organiser.profile.name,
      status: 'draft',
      firstPublishedAt: null,
    });
    expect(await searchAllPages(backend)).toEqual([]);
  });

  test('refuses a UUIDv5, which a later import may need', async () => {
    const fields = backend.buildActivityFields({ id: '5c1f7e52-8d0b-5a3e-9b64-2f0d6c7a1e90' });

    expect((await callAsOwner('createActivity', fields)).body.error.code).toBe('forbidden');
  });

  test('with shouldPublish stores nothing if a rule of publishing fails', async () => {
    const fields = backend.buildActivityFields({ shouldPublish: true, category: null });

    const { status, body } = await callAsOwner('createActivity', fields);

    expect([status, body.error.fieldErrors]).toEqual([400, { category: 'categoryRequired' }]);
    expect(await listActivities()).toEqual([]);
  });

  test('repeated after the activity began returns the one published activity', async () => {
    const fields = { shouldPublish: true, endAt: '2027-01-20T20:00:00Z' };
    const activity = await createActivity(fields);
    backend.clock.setNow('2027-01-15T09:00:00Z');

    const retried = await createActivity({ ...fields, id: activity.id, startAt: activity.startAt });

    expect(retried).toEqual(activity);
    expect(await searchAllPages(backend)).toMatchObject([{ id: activity.id }]);
  });

  test('repeated with changed content stores the latest content', async () => {
    const { id } = await createActivity({ title: 'First attempt' });
    await createActivity({ id, title: 'Second attempt' });
    await createActivity({ id, title: 'Third attempt', shouldPublish: true });

    expect(await listActivities()).toMatchObject([{ title: 'Third attempt', status: 'published' }]);
  });

  test('repeated after an update gets 409', async () => {
    const fields = backend.buildActivityFields();
    await callAsOwner('createActivity', fields);
    await callAsOwner('updateActivity', { ...fields, title: 'From another device' });

    const { status } = await callAsOwner('createActivity', fields);

    expect(status).toBe(409);
    expect(await listActivities()).toMatchObject([{ title: 'From another device' }]);
  });

  test('refuses a new id at maxActivitiesPerOrganiser, but not a repeated one', async () => {
    jest.replaceProperty(LIMITS, 'maxActivitiesPerOrganiser', 1);
    const activity = await createActivity();

    const repeated = await callAsOwner('createActivity', activity);
    const added = await callAsOwner('createActivity', backend.buildActivityFields());

    expect([repeated.status, added.body.error.code]).toEqual([200, 'activity_limit']);
  });
});

describe('updateActivity', () => {
  const updateActivity = (activity, changes) =>
    callAsOwner('updateActivity', {
      ...activity,
      expectedUpdatedAt: activity.updatedAt,
      ...changes,
    });

  test('changes a published activity that began yesterday', async () => {
    const festival = await createActivity({ shouldPublish: true, endAt: '2027-01-20T20:00:00Z' });
    await searchAllPages(backend);
    backend.clock.setNow('2027-01-15T09:00:00Z');

    await updateActivity(festival, { title: 'Festa Major' });

    expect(await searchAllPages(backend)).toMatchObject([
      { title: 'Festa Major', createdAt: festival.createdAt },
    ]);
  });

  test('replaces the isLocationApproximate that createActivity stored', async () => {
    const activity = await createActivity({ isLocationApproximate: true });
    expect(activity.isLocationApproximate).toBe(true);

    await updateActivity(activity, { isLocationApproximate: false });

    expect(await listActivities()).toMatchObject([{ isLocationApproximate: false }]);
  });

  test('refuses a change that makes a published activity invalid', async () => {
    const activity = await createActivity({ shouldPublish: true });

    const { body } = await updateActivity(activity, { startAt: null });

    expect(body.error.fieldErrors).toEqual({ startAt: 'startRequired' });
    expect(await listActivities()).toEqual([activity]);
  });

  test('with shouldPublish saves and publishes a draft', async () => {
    const draft = await createActivity({ category: null });

    await updateActivity(draft, { category: 'games', shouldPublish: true });

    expect(await searchAllPages(backend)).toMatchObject([{ category: 'games' }]);
  });

  test.each([
    ['differs from', 'From this device', 409],
    ['equals', 'From another device', 200],
  ])(
    'with a stale expectedUpdatedAt and content that %s the stored one',
    async (_, title, expectedStatus) => {
      const activity = await createActivity();
      await updateActivity(activity, { title: 'From another device' });

      const { status } = await updateActivity(activity, { title });

      expect(status).toBe(expectedStatus);
      expect(await listActivities()).toMatchObject([{ title: 'From another device' }]);
    },
  );

  test('gets 404 for an id that does not exist', async () => {
    const { body } = await callAsOwner('updateActivity', backend.buildActivityFields());

    expect(body.error.code).toBe('activity_not_found');
  });
});
