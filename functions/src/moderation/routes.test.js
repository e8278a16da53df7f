import { setUpBackend } from '../../testing/setUpBackend.js';
import { COLLECTIONS } from '../collections.js';
import { LIMITS } from '../domain/index.js';

const backend = setUpBackend();

const reportActivity = (member, { id }, reason = 'spam') =>
  backend.callRoute('reportActivity', { activityId: id, reason }, member);

afterEach(() => jest.restoreAllMocks());

test("a member's second report of an activity replaces the first", async () => {
  const member = await backend.createMember();
  const activity = await backend.createPublishedActivity();
  await reportActivity(member, activity, 'spam');
  backend.clock.setNow('2027-01-14T08:00:00Z');

  await reportActivity(member, activity, 'offensive');

  const { docs } = await backend.db.collection(COLLECTIONS.reports).get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { reason: 'offensive', createdAt: '2027-01-14T08:00:00.000Z' },
  ]);
});

test('an activity that is not published gets 404', async () => {
  const draft = await backend.createPublishedActivity({ status: 'draft' });

  expect((await reportActivity(await backend.createMember(), draft)).status).toBe(404);
});

test('maxReportsPerDay applies to each member', async () => {
  jest.replaceProperty(LIMITS, 'maxReportsPerDay', 1);
  const member = await backend.createMember();
  const activities = await backend.createPublishedActivities([{}, {}]);
  await reportActivity(member, activities[0]);

  expect((await reportActivity(member, activities[1])).body.error.code).toBe('report_limit');
  expect((await reportActivity(await backend.createMember(), activities[1])).status).toBe(200);
});
