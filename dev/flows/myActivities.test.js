import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { queryCard } from '../testing/activityActions.js';
import {
  editActivity,
  findOwnActivity,
  submitActivity,
  waitUntilPhotoSettles,
} from '../testing/organiserActions.js';
import { inspectPhoto } from '../testing/photoHelpers.js';
import { setUpOrganiserFlow } from '../testing/setUpOrganiserFlow.js';
import { fillField, openTab, pressButton, pressControl } from '../testing/userActions.js';

const { backend, phone, organiser, ...flow } = setUpOrganiserFlow();

test('a new organiser profile leads to the empty list', async () => {
  const member = await backend.createMember();
  await phone.launchApp({ user: member });
  await openTab('Account');
  await pressButton(/^Become an organiser/);
  await pressButton('Save');
  await screen.findByText('Choose the kind of organiser.');

  await fillField('Organiser name', 'Coral de Cardona');
  await pressControl('radio', 'Association');
  await fillField('Town', 'Cardona');
  await fillField('Website (optional)', 'coral.example.cat');
  await pressButton('Save');

  expect(await screen.findByText('Create your first activity')).toBeOnTheScreen();
  expect((await backend.callRoute('getUser', {}, member)).body.user.organiserProfile).toEqual({
    name: 'Coral de Cardona',
    kind: 'association',
    town: 'Cardona',
    website: 'https://coral.example.cat',
  });
});

test('saving a profile scrolls to its invalid field', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  await phone.launchApp({ user: organiser });
  await openTab('Account');
  await pressButton(/^Organiser profile/);
  await fillField('Town', '');
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementationOnce((ancestor, onSuccess) => onSuccess(0, 448));

  await pressButton('Save');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 400 }));
});

test('a new profile name reaches the published activities', async () => {
  await flow.storeActivity();
  await phone.launchApp({ user: organiser });
  await openTab('Account');
  await pressButton(/^Organiser profile/);
  expect(await screen.findByLabelText('Town')).toHaveDisplayValue('Cardona');

  await fillField('Organiser name', 'Nou Ateneu');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'My activities' });
  expect(await flow.listActivities()).toMatchObject([{ organiserName: 'Nou Ateneu' }]);
});

test('the list loads after Retry, shows each status and filters by it', async () => {
  const overridesByStatus = {
    Draft: { status: 'draft' },
    Published: {},
    Unpublished: { status: 'unpublished' },
    Past: { startAt: '2027-01-01T10:00:00Z' },
    'Taken down': { status: 'unpublished', isTakenDown: true },
  };
  for (const [status, overrides] of Object.entries(overridesByStatus)) {
    await flow.storeActivity({ title: `${status} concert`, ...overrides });
  }
  const restoreRequests = phone.network.failRequests('listOwnActivities');
  await flow.launchMyActivities();
  await screen.findByText(/^No connection/);
  restoreRequests();

  await pressButton('Retry');
  for (const status of Object.keys(overridesByStatus)) {
    expect(await findOwnActivity(`${status} concert`, status)).toBeOnTheScreen();
  }
  await pressControl('radio', 'Past');

  await findOwnActivity('Past concert', 'Past');
  expect(queryCard('Published concert')).toBeNull();
});

test('a duplicate of a past activity is published in three presses, and shown', async () => {
  await flow.storeActivity({ title: 'Mercat', startAt: '2026-12-05T08:00:00Z' });
  await flow.launchMyActivities();
  await pressControl('radio', 'Past');

  await pressButton('Duplicate Mercat');
  await pressButton('Repeat on Sat 16 Jan at 09:00');
  await submitActivity('Publish');

  expect(await findOwnActivity('Mercat', 'Published')).toBeOnTheScreen();
});

test('a taken-down activity can only be deleted', async () => {
  await flow.launchEditor(await flow.storeActivity({ status: 'unpublished', isTakenDown: true }));
  await screen.findByText(/^Our moderators took this activity down/);
  expect(screen.queryByLabelText('Title')).toBeNull();

  await pressButton('Delete activity');
  await submitActivity('Delete');

  expect(await flow.listActivities()).toEqual([]);
});

test('a long list renders a window of one page, and loads the next at its end', async () => {
  await backend.createPublishedActivities(Array(60).fill({ organiserId: organiser.id }));
  await flow.launchMyActivities();
  const rows = await screen.findAllByHintText('Opens the editor');
  const getCursors = () =>
    phone.network.getRequests('listOwnActivities').map(({ body }) => JSON.parse(body).cursor);
  expect(rows.length).toBeLessThan(25);
  expect(getCursors()).toEqual([null]);

  await fireEventAsync(rows[0], 'endReached');

  await waitFor(() => expect(getCursors()).toEqual([null, expect.any(String)]));
});

test('a duplicate asks for its dates, and keeps its photo when the original is deleted', async () => {
  const translations = { en: { title: 'Concert', description: '' } };
  const original = await flow.storeActivity({ endAt: '2027-01-14T12:30:00Z', translations });
  const { createPhoto } = await importInNode('@cercavila/functions/testing/photoFactories.js');
  const { id: photoId } = await createPhoto(backend, organiser);
  await backend.callRoute('updateActivity', { ...original, photoId }, organiser);
  await flow.launchMyActivities();

  await pressButton(`Duplicate ${original.title}`);
  await waitUntilPhotoSettles();
  await pressButton('Repeat on Thu 21 Jan at 10:00');
  await pressButton('Back');
  await editActivity(original.title);
  await pressButton('Delete activity');
  await submitActivity('Delete');
  await pressButton(`Continue editing ${original.title}`);
  await submitActivity('Publish');

  const activities = await flow.listActivities();
  expect(activities).toMatchObject([
    {
      startAt: '2027-01-21T09:00:00.000Z',
      endAt: '2027-01-21T12:30:00.000Z',
      addressText: original.addressText,
      status: 'published',
      translations,
    },
  ]);
  expect(await inspectPhoto(activities[0].photo.url)).toMatchObject({ width: 640 });
});
