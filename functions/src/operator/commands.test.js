import { randomUUID } from 'node:crypto';

import { createOwnActivity } from '../../testing/organiserActions.js';
import { createPhoto, fetchStatus } from '../../testing/photoFactories.js';
import { getIds, searchAllPages } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { executeCommand } from './commands.js';
import { parseArguments } from './parseArguments.js';

const backend = setUpBackend();
let organiser;
let activity;

const runOperator = (...args) => executeCommand(backend, parseArguments(args));
const searchIds = async () => getIds(await searchAllPages(backend));
const callAsOwner = (routeName, body) => backend.callRoute(routeName, body, organiser);
const getErrorCode = async (routeName, body) =>
  (await callAsOwner(routeName, body)).body.error?.code;

beforeEach(async () => {
  organiser = await backend.createOrganiser();
  const { id: photoId } = await createPhoto(backend, organiser);
  activity = await createOwnActivity(backend, organiser, { photoId, shouldPublish: true });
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
    '  Agenda  https://example.cat/agenda',
    '  > The newer message',
    '',
    'Listed suggestions: 1 (raise --limit for older ones)',
  ]);
});

test("show prints the organiser's id", async () => {
  expect(await runOperator('show', activity.id)).toContain(`Organiser  ${organiser.id}`);
});

test('an id that does not exist is an InputError', async () => {
  for (const commandName of ['show', 'takedown', 'restore', 'suspend', 'reinstate']) {
    await expect(runOperator(commandName, randomUUID())).rejects.toHaveProperty(
      'name',
      'InputError',
    );
  }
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

  test('accepts an imported organiser, which has no profile', async () => {
    const organiserId = `import-${randomUUID()}`;
    await backend.createPublishedActivity({ organiserId });

    expect(await runOperator('suspend', organiserId)).toContain('Activities unpublished: 1');
    expect(await searchIds()).toEqual([activity.id]);
  });
});
