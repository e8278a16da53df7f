import { randomUUID } from 'node:crypto';

import { fetchStatus } from '../../testing/photoFactories.js';
import { readAllDocuments } from '../../testing/readAllDocuments.js';
import { getIds, searchAllPages } from '../../testing/searchHelpers.js';
import { setUpWriteScenario } from '../../testing/setUpWriteScenario.js';
import { callWriteRoute, WRITE_BODIES } from '../../testing/writeRequests.js';
import { hasAuthAccount } from '../users/authAccount.js';
import { COMMANDS, executeCommand } from './commands.js';
import { parseArguments } from './parseArguments.js';

const { backend, scenario } = setUpWriteScenario();
let organiser;
let activity;

const runOperator = (...args) => executeCommand(backend, parseArguments(args));
const searchOwnActivities = () =>
  searchAllPages(backend, { excludedOrganiserIds: [scenario.imported.organiserId] });
const searchIds = async () => getIds(await searchOwnActivities());
const callAsOwner = (routeName, body) => callWriteRoute(backend, routeName, body, organiser);
const getErrorCode = async (routeName, body) =>
  (await callAsOwner(routeName, body)).body.error?.code;

beforeEach(async () => {
  ({ owner: organiser, published: activity } = scenario);
  // Loads the search index, so that a missing invalidation shows.
  await searchIds();
});

test('reports prints the ids to act on, and quotes the comment without control characters', async () => {
  const comment = 'Fals\u001b[2J\nOrganiser  forged';
  await callAsOwner('reportActivity', { activityId: activity.id, reason: 'spam', comment });

  expect((await runOperator('reports')).split('\n')).toEqual([
    `2027-01-13 10:00  spam  from ${organiser.id}`,
    `  Activity   ${activity.id}  Concert a la plaça`,
    `  Organiser  ${organiser.id}  Ateneu de Cardona`,
    '  > Fals\\u001b[2J',
    '  > Organiser  forged',
    '',
    'Listed reports: 1',
  ]);
});

test('suggestions prints the newest, up to --limit', async () => {
  await callAsOwner('sendSuggestion', { id: randomUUID(), message: 'The older message' });
  backend.clock.setNow('2027-01-13T11:00:00Z');
  const agendaUrl = 'https://example.cat/agenda';
  await callAsOwner('sendSuggestion', {
    id: randomUUID(),
    message: 'The newer message',
    agendaUrl,
  });

  expect((await runOperator('suggestions', '--limit', '1')).split('\n')).toEqual([
    `2027-01-13 12:00  from ${organiser.email}`,
    '  Agenda     https://example.cat/agenda',
    '  > The newer message',
    '',
    'Listed suggestions: 1 (raise --limit for older ones)',
  ]);
});

test('show prints the ids and every field that the organiser wrote', async () => {
  await callAsOwner('updateActivity', {
    ...activity,
    sourceUrl: 'https://example.cat',
    translations: { en: { title: 'Concert', description: 'Live music.' } },
  });

  expect((await runOperator('show', activity.id)).split('\n')).toEqual([
    'Status: published',
    `  Activity   ${activity.id}  Concert a la plaça`,
    `  Organiser  ${organiser.id}  Ateneu de Cardona`,
    '  Address    Plaça Major, 1',
    '  Town       Pinós',
    '  Link       https://example.cat',
    `  Photo      ${activity.photoId}`,
    '  > Música en directe per a tothom.',
    '  Translation en',
    '  > Concert',
    '  > Live music.',
  ]);
});

test.each(COMMANDS.filter(({ operand }) => operand))(
  '$name throws an InputError if its operand does not exist',
  async ({ name, operand }) => {
    const unknownOperand = operand.name === 'EMAIL' ? `${randomUUID()}@example.cat` : randomUUID();

    await expect(runOperator(name, unknownOperand)).rejects.toHaveProperty('name', 'InputError');
  },
);

test('delete-photo deletes an unattached upload and names its owner', async () => {
  expect(await runOperator('delete-photo', scenario.upload.id)).toContain(organiser.id);
  expect(await fetchStatus(scenario.upload.url)).toBe(404);
});

test('delete-photo leaves the activity published without its photo', async () => {
  await runOperator('delete-photo', activity.photoId);

  expect(await searchOwnActivities()).toMatchObject([{ id: activity.id, photo: null }]);
});

test('delete-account deletes the sign-in and the data of an address in any case', async () => {
  await runOperator('delete-account', organiser.email.toUpperCase());

  expect(await hasAuthAccount(backend.auth, organiser.id)).toBe(false);
  expect(JSON.stringify(await readAllDocuments(backend))).not.toContain(organiser.id);
});

describe('takedown', () => {
  const fetchPublicStatuses = async () => [
    (await backend.callRoute('getActivity', { id: activity.id })).status,
    await fetchStatus(activity.photo.url),
    await fetchStatus(activity.photo.thumbnailUrl),
  ];

  beforeEach(() => runOperator('takedown', activity.id));

  test('hides the activity and its photo until restore', async () => {
    expect(await searchIds()).toEqual([]);
    expect(await fetchPublicStatuses()).toEqual([404, 404, 404]);

    await runOperator('restore', activity.id);

    expect(await searchIds()).toEqual([activity.id]);
    expect(await fetchPublicStatuses()).toEqual([200, 200, 200]);
  });

  test('cannot be undone by the owner', async () => {
    const body = { ...activity, photoId: null, isTakenDown: false, shouldPublish: true };
    const duplicate = { ...activity, id: randomUUID() };

    expect(await getErrorCode('publishActivity', body)).toBe('activity_taken_down');
    expect(await getErrorCode('updateActivity', body)).toBe('activity_taken_down');
    expect(await getErrorCode('createActivity', duplicate)).toBe('photo_not_found');
    expect(await getErrorCode('deleteActivity', body)).toBeUndefined();
    expect(await getErrorCode('createActivity', body)).toBe('activity_taken_down');
  });

  test.each([
    ['restore', 'reinstate'],
    ['reinstate', 'restore'],
  ])('and a suspension end only with %s and then %s', async (firstCommand, secondCommand) => {
    const ids = { restore: activity.id, reinstate: organiser.id };
    await runOperator('suspend', organiser.id);

    await runOperator(firstCommand, ids[firstCommand]);
    expect(await searchIds()).toEqual([]);

    await runOperator(secondCommand, ids[secondCommand]);
    expect(await searchIds()).toEqual([activity.id]);
  });
});

describe('suspend', () => {
  test('blocks publishing until reinstate, which publishes only what was published', async () => {
    await backend.createPublishedActivity({ organiserId: organiser.id, status: 'unpublished' });
    const newFields = backend.buildActivityFields({ shouldPublish: true });

    await runOperator('suspend', organiser.id);
    expect(await getErrorCode('publishActivity', activity)).toBe('organiser_suspended');
    expect(await getErrorCode('createActivity', newFields)).toBe('organiser_suspended');
    expect(await searchIds()).toEqual([]);

    await runOperator('reinstate', organiser.id);
    expect(await searchIds()).toEqual([activity.id]);
    expect(await getErrorCode('createActivity', newFields)).toBeUndefined();
  });

  test('leaves an activity that was edited meanwhile unpublished after reinstate', async () => {
    await runOperator('suspend', organiser.id);
    await callAsOwner('updateActivity', { ...activity, category: null });

    await runOperator('reinstate', organiser.id);

    expect(await searchIds()).toEqual([]);
  });

  test('leaves an activity that the owner unpublished meanwhile unpublished after reinstate', async () => {
    await runOperator('suspend', organiser.id);
    await callAsOwner('unpublishActivity', activity);

    await runOperator('reinstate', organiser.id);

    expect(await searchIds()).toEqual([]);
  });

  test.each(['uploadPhoto', 'copyPhoto'])('blocks %s', async (routeName) => {
    const body = WRITE_BODIES[routeName](scenario);

    await runOperator('suspend', organiser.id);

    expect(await getErrorCode(routeName, body)).toBe('organiser_suspended');
  });

  test('accepts an imported organiser, which has no profile', async () => {
    const organiserId = `import-${randomUUID()}`;
    await backend.createPublishedActivity({ organiserId });

    expect(await runOperator('suspend', organiserId)).toContain('Activities unpublished: 1');
    expect(await searchIds()).toEqual([activity.id]);
  });
});
