import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { expectText } from '../testing/expectText.js';
import {
  editActivity,
  fillRequiredFields,
  findOwnActivity,
  pickDateTime,
  setFree,
  submitActivity,
  waitForMyActivities,
} from '../testing/organiserActions.js';
import { setUpOrganiserFlow } from '../testing/setUpOrganiserFlow.js';
import { fillField, pressButton, pressControl } from '../testing/userActions.js';

const DRAFT = { status: 'draft', firstPublishedAt: null };

const {
  backend,
  phone,
  organiser,
  storeActivity,
  launchEditor,
  launchMyActivities,
  listActivities,
} = setUpOrganiserFlow();

test('a new activity is published in Madrid time from a phone in London', async () => {
  setTimeZone('Europe/London');
  await launchEditor();
  await fillRequiredFields({ title: 'Caramelles', now: backend.clock.now() });
  await pickDateTime('Start', { day: '2027-04-03', time: '11:00' });
  await fillField('Town', 'la Coromina');
  await pressControl('radio', 'Outdoor');
  await setFree(false);
  await fillField('Price in euros', '8,50 €');
  await fillField('Original page', 'example.cat/festa');

  await submitActivity('Publish');

  expect(await findOwnActivity('Caramelles', 'Published')).toHaveTextContent(/3 Apr · 11:00/);
  expect(await listActivities()).toMatchObject([
    {
      startAt: '2027-04-03T09:00:00.000Z',
      endAt: '2027-04-03T11:00:00.000Z',
      addressText: 'Plaça de la Fira',
      isLocationApproximate: true,
      town: 'la Coromina',
      setting: 'outdoor',
      priceEur: 8.5,
      sourceUrl: 'https://example.cat/festa',
    },
  ]);
});

test('Publish shows every error and saves nothing, and a draft needs only a title', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  const measureLayout = jest.spyOn(View.prototype, 'measureLayout');
  await launchEditor();
  await fillField('Title', 'Caramelles');
  for (const top of [900, 548, 1200, 1500]) {
    measureLayout.mockImplementationOnce((ancestor, onSuccess) => onSuccess(0, top));
  }

  await pressButton('Publish');

  await screen.findByText('Choose a category.');
  expect(screen.getAllByRole('alert')).toHaveLength(4);
  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 500 }));
  expect(await listActivities()).toEqual([]);

  await submitActivity('Save draft');
  expect(await findOwnActivity('Caramelles', 'Draft')).toBeOnTheScreen();
});

test('an end before the start is rejected until it is corrected', async () => {
  await launchEditor(await storeActivity({ ...DRAFT, endAt: '2027-01-14T12:00:00Z' }));
  await pickDateTime('End', { time: '08:00' });

  await pressButton('Publish');

  await screen.findByText('The end can’t be before the start.');
  expect(phone.network.getRequests('updateActivity')).toEqual([]);
  await pressButton('Remove the end');
  expect(screen.queryByText('The end can’t be before the start.')).toBeNull();
});

test('retrying a Publish whose response was lost gives one activity, with the latest text', async () => {
  const original = await storeActivity();
  await launchMyActivities();
  await pressButton(`Duplicate ${original.title}`);
  await pressButton(/^Repeat on/);
  const restoreResponses = phone.network.dropResponses('createActivity');
  await pressButton('Publish');
  await screen.findByText(/^No connection/);
  restoreResponses();
  await fillField('Description', 'Amb esmorzar.');

  await submitActivity('Retry');

  const copies = (await listActivities()).filter(({ id }) => id !== original.id);
  expect(copies).toMatchObject([{ status: 'published', description: 'Amb esmorzar.' }]);
});

test('a festival that began yesterday is edited, unpublished and published again', async () => {
  const dates = { startAt: '2027-01-12T09:00:00Z', endAt: '2027-01-17T20:00:00Z' };
  await launchEditor(await storeActivity({ title: 'Festa Mjor', ...dates }));
  await fillField('Title', 'Festa Major');
  await submitActivity('Save changes');

  await editActivity('Festa Major');
  await fillField('Title', 'Festa Major 2027');
  await pressButton('Unpublish');
  await screen.findByText('Activity unpublished');
  expect(await listActivities()).toMatchObject([{ title: 'Festa Major', status: 'unpublished' }]);

  await submitActivity('Publish');
  expect(await findOwnActivity('Festa Major 2027', 'Published')).toBeOnTheScreen();
});

test('Delete asks first', async () => {
  await launchEditor(await storeActivity());
  await pressButton('Delete activity');
  await pressButton('Cancel');
  expect(await listActivities()).toHaveLength(1);

  await pressButton('Delete activity');
  await submitActivity('Delete');

  expect(await screen.findByText('Create your first activity')).toBeOnTheScreen();
  expect(await listActivities()).toEqual([]);
});

test('offline, Save and Publish are disabled with a note', async () => {
  await launchEditor();

  await phone.setOnline(false);

  expect(screen.getByText(/^Connect to save or publish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('the translation editor has a tab for each other language, beside the original', async () => {
  const activity = await storeActivity();
  await launchEditor(activity);
  await pressButton(/^Translations/);

  await pressControl('tab', 'English');
  expect(screen.queryByRole('tab', { name: 'Català' })).toBeNull();
  expect(screen.getByText(activity.description)).toBeOnTheScreen();
  await fillField('Title · English', 'Concert in the square');
  await pressControl('tab', 'Español');
  expect(screen.getByLabelText('Title · Español')).toHaveDisplayValue('');
  await pressButton('Done');
  await submitActivity('Save changes');

  const [{ translations }] = await listActivities();
  expect(translations).toEqual({ en: { title: 'Concert in the square', description: '' } });
});

test('a translation that is too long is kept, and blocks saving until it is shortened', async () => {
  await launchEditor(await storeActivity());
  await pressButton(/^Translations/);
  await fillField('Title · Español', 'a'.repeat(121));
  await pressButton('Done');
  await pressButton('Save changes');
  await screen.findByText('A translation is too long.');

  await pressButton(/^Translations/);
  await screen.findByText('Use 3 to 120 characters.');
  await fillField('Title · Español', 'Concierto');
  await pressButton('Done');

  expect(screen.queryByText('A translation is too long.')).not.toBeOnTheScreen();
});

test('a translation into the new original language gets a warning', async () => {
  const translations = { es: { title: 'Concierto', description: '' } };
  await launchEditor(await storeActivity({ translations }));

  await pressControl('radio', 'Español');

  await expectText(/^You also wrote a translation into this language/);
});

describe('after another phone changed the activity', () => {
  async function saveOverChange(routeName) {
    const activity = await storeActivity();
    await launchEditor(activity);
    await fillField('Title', 'My title');
    await backend.callRoute(routeName, { ...activity, title: 'Other title' }, organiser);
    await pressButton('Save changes');
  }

  test('the user can keep their own version', async () => {
    await saveOverChange('updateActivity');
    await screen.findByText('Differences: title');

    await submitActivity('Keep my version');

    expect(await listActivities()).toMatchObject([{ title: 'My title' }]);
  });

  test('the user can continue from the other version', async () => {
    await saveOverChange('updateActivity');

    await pressButton('Keep the other version');
    await fillField('Description', 'Amb esmorzar.');
    await submitActivity('Save changes');

    expect(await listActivities()).toMatchObject([
      { title: 'Other title', description: 'Amb esmorzar.' },
    ]);
  });

  test('a save after its deletion keeps the text as a draft', async () => {
    await saveOverChange('deleteActivity');
    await waitForMyActivities();

    expect(await findOwnActivity('My title', 'Draft')).toBeOnTheScreen();
  });
});
