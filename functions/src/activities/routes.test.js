import { createOwnActivity } from '../../testing/organiserActions.js';
import { getIds, searchAllPages } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';

const backend = setUpBackend();
let organiser;

const callAsOwner = (routeName, body) => backend.callRoute(routeName, body, organiser);
const createActivity = (overrides) => createOwnActivity(backend, organiser, overrides);
const searchIds = async () => getIds(await searchAllPages(backend));

beforeEach(async () => {
  organiser = await backend.createOrganiser();
});

describe('getActivity', () => {
  test.each([
    ['published', [200, 200, 200]],
    ['unpublished', [404, 404, 200]],
    ['draft', [404, 404, 200]],
  ])(
    'with status %s answers a visitor, a member and the owner with %j',
    async (status, expected) => {
      const { id } = await backend.createPublishedActivity({ organiserId: organiser.id, status });
      const users = [null, await backend.createMember(), organiser];

      const responses = await Promise.all(
        users.map((user) => backend.callRoute('getActivity', { id }, user)),
      );

      expect(responses.map((response) => response.status)).toEqual(expected);
    },
  );
});

describe('publishActivity and unpublishActivity', () => {
  test('refuse a first publish after the start', async () => {
    const { id } = await createActivity({ startAt: '2027-01-12T09:00:00Z' });

    const { body } = await callAsOwner('publishActivity', { id });

    expect(body.error.fieldErrors).toEqual({ startAt: 'startInPast' });
  });

  test('take an activity that has begun out of search and back', async () => {
    const { id } = await createActivity({ endAt: '2027-01-20T20:00:00Z' });
    await callAsOwner('publishActivity', { id });
    expect(await searchIds()).toEqual([id]);
    backend.clock.setNow('2027-01-15T09:00:00Z');

    await callAsOwner('unpublishActivity', { id });
    expect(await searchIds()).toEqual([]);

    await callAsOwner('publishActivity', { id });
    expect(await searchIds()).toEqual([id]);
  });

  test('leave a draft a draft on unpublish', async () => {
    const draft = await createActivity();

    expect((await callAsOwner('unpublishActivity', draft)).body.activity).toEqual(draft);
  });
});

test("deleteActivity removes the activity from search and from members' favourites", async () => {
  const member = await backend.createMember();
  const { id } = await createActivity({ shouldPublish: true });
  await backend.callRoute('addFavourite', { activityId: id }, member);
  expect(await searchIds()).toEqual([id]);

  await callAsOwner('deleteActivity', { id });

  const favourites = await backend.callRoute('listFavourites', {}, member);
  expect(favourites.body).toEqual({ items: [], unavailableIds: [] });
  expect(await searchIds()).toEqual([]);
  expect((await callAsOwner('getActivity', { id })).status).toBe(404);
});

describe('listOwnActivities', () => {
  const createActivities = (overridesList) =>
    backend.createPublishedActivities(
      overridesList.map((overrides) => ({ organiserId: organiser.id, ...overrides })),
    );

  test('filters by the displayed status', async () => {
    await createActivities([
      { title: 'old draft', status: 'draft', startAt: '2026-12-01' },
      { title: 'upcoming', startAt: '2027-03-01' },
      { title: 'ongoing', startAt: '2026-12-01', endAt: '2027-02-01' },
      { title: 'withdrawn', status: 'unpublished' },
      { title: 'undated', status: 'unpublished', startAt: null },
      { title: 'ended', startAt: '2026-12-01' },
      { title: 'withdrawn and ended', status: 'unpublished', startAt: '2026-12-02' },
      { title: 'not owned', organiserId: 'another-organiser' },
    ]);
    const listTitles = async (status) =>
      (await callAsOwner('listOwnActivities', { status })).body.items.map(({ title }) => title);

    expect(await listTitles('draft')).toEqual(['old draft']);
    expect(await listTitles('published')).toEqual(['ongoing', 'upcoming']);
    expect(await listTitles('unpublished')).toEqual(['withdrawn', 'undated']);
    expect(await listTitles('past')).toEqual(['withdrawn and ended', 'ended']);
    expect(await listTitles(null)).toHaveLength(7);
  });

  test.each([null, 'published'])('pages through equal sort keys with status %s', async (status) => {
    const activities = await createActivities(Array(100).fill({}));

    const { body: firstPage } = await callAsOwner('listOwnActivities', { status });
    const { body: lastPage } = await callAsOwner('listOwnActivities', {
      status,
      cursor: firstPage.nextCursor,
    });

    expect(getIds([...firstPage.items, ...lastPage.items]).sort()).toEqual(
      getIds(activities).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test('refuses a member', async () => {
    const { body } = await backend.callRoute('listOwnActivities', {}, await backend.createMember());

    expect(body.error.code).toBe('organiser_required');
  });
});
