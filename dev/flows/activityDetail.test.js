import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createFakeCalendar } from '../fakes/createFakeCalendar.js';
import {
  addFavourite,
  findCard,
  getRemoveFavouriteLabel,
  openActivity,
} from '../testing/activityActions.js';
import { signInWithEmail } from '../testing/authActions.js';
import { expectText } from '../testing/expectText.js';
import { expectListedTitles } from '../testing/exploreActions.js';
import { openNewActivity } from '../testing/organiserActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { fillField, openTab, pressButton, pressControl } from '../testing/userActions.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const { backend, phone } = setUpFlow();

const POSTER_FIELDS = { photoId: 'poster', photo: { width: 800, height: 1200, bytes: 1000 } };
const REMOVED_TITLE = 'This activity is no longer available';

const queryButton = (name) => screen.queryByRole('button', { name });

/** Publishes an activity titled Fira, and starts the app from its deep link. */
async function launchIntoDetail(overrides, launchOptions) {
  const activity = await backend.createPublishedActivity({ title: 'Fira', ...overrides });
  await phone.launchApp({ url: `cercavila://activities/${activity.id}`, ...launchOptions });
  await screen.findByText('Organiser');
  return activity;
}

describe('content', () => {
  test('a deep link shows every field, with a translated title and the original description', async () => {
    await launchIntoDetail({
      description: 'Mel i formatge.',
      translations: { en: { title: 'Honey fair', description: '' } },
      startAt: '2027-01-16T18:00+01:00',
      endAt: '2027-01-16T20:30+01:00',
      isFree: false,
      priceEur: 8.5,
    });

    expect(screen.getByRole('heading', { name: 'Honey fair' })).toBeOnTheScreen();
    const expectedTexts = [
      'Mel i formatge.',
      'Saturday 16 January',
      '18:00–20:30',
      'Plaça Major, 1',
      '8.50 €',
      'Ateneu de Cardona',
      'Music',
      'Outdoor',
    ];
    expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
    expect(queryButton('Original page')).not.toBeOnTheScreen();
  });

  test('an imported activity shows its source, and no hour, price or setting that it lacks', async () => {
    await launchIntoDetail({
      startAt: '2027-01-16T00:00+01:00',
      endAt: '2027-01-16T23:59+01:00',
      hasStartTime: false,
      hasEndTime: false,
      isFree: false,
      setting: null,
      attribution: 'Agenda Cultural',
    });

    await expectText('Source: Agenda Cultural');
    await expectText('Check the price');
    expect(screen.queryByText(/\d:\d|All day|Outdoor|Indoor/)).not.toBeOnTheScreen();
  });

  test.each([
    ['2027-01-05T18:00+01:00', 'This activity has already taken place.'],
    ['2027-01-13T09:55+01:00', 'This activity has already started.'],
  ])('a start at %s shows "%s" and no calendar button', async (startAt, expectedText) => {
    await launchIntoDetail({ startAt });

    await expectText(expectedText);
    expect(queryButton('Add to calendar')).not.toBeOnTheScreen();
  });

  test('a draft with only a title opens for its organiser, and cannot be shared', async () => {
    const user = await backend.createOrganiser();
    const { id } = backend.buildActivityFields();
    await backend.callRoute('createActivity', { id, title: 'Fira' }, user);
    await phone.launchApp({ user });
    await waitFor(() => expect(phone.network.getRequests('/listFavourites')).toHaveLength(1));

    await phone.openUrl(`cercavila://activities/${id}`);

    await expectText('Only you can see this activity. It isn’t published.');
    await expectText('No price yet');
    expect(queryButton('Share')).not.toBeOnTheScreen();
  });

  test('the photo opens full screen', async () => {
    await launchIntoDetail(POSTER_FIELDS);

    await pressButton('View the photo full screen');

    expect(await screen.findByLabelText('Photo of Fira')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('a deleted activity opens before the response, then says so and leaves the list', async () => {
    const organiser = await backend.createOrganiser();
    const { id } = await backend.createPublishedActivity({
      title: 'Fira',
      organiserId: organiser.id,
    });
    await phone.launchApp();
    await findCard('Fira');
    await backend.callRoute('deleteActivity', { id }, organiser);
    const releaseResponses = phone.network.delayResponses('/getActivity');

    await openActivity('Fira');
    releaseResponses();

    await expectText(REMOVED_TITLE);
    await pressButton('Back');
    await expectText(/^No activities match/);
  });

  test('a deep link that cannot be decoded opens Explore', async () => {
    await backend.createPublishedActivity({ title: 'Fira' });

    await phone.launchApp({ url: 'cercavila://activities/%E0%A4%A' });

    expect(await findCard('Fira')).toBeOnTheScreen();
  });

  test('a deep link with a malformed id says so and leads to Explore', async () => {
    await backend.createPublishedActivity({ title: 'Fira' });
    await phone.launchApp({ url: 'cercavila://activities/not-an-id' });

    await expectText(REMOVED_TITLE);
    await pressButton('Explore activities');

    expect(await findCard('Fira')).toBeOnTheScreen();
  });

  test('a deep link opens over the editor, to which Back returns with its text', async () => {
    const { id } = await backend.createPublishedActivity({ title: 'Fira' });
    await phone.launchApp({ user: await backend.createOrganiser() });
    await openNewActivity();
    await fillField('Title', 'Caramelles');

    await phone.openUrl(`cercavila://activities/${id}`);
    await screen.findByRole('heading', { name: 'Fira' });
    await pressButton('Back');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Caramelles');
  });

  test('a deep link that arrives offline shows an error, and loads on reconnect', async () => {
    const { id } = await backend.createPublishedActivity({ title: 'Fira' });
    await phone.setOnline(false);
    await phone.launchApp();
    await phone.openUrl(`cercavila://activities/${id}`);
    await expectText('Couldn’t load this');

    await phone.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Fira' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('a visitor who saves the activity signs in and returns to it', async () => {
    await launchIntoDetail();

    await addFavourite('Fira');
    await signInWithEmail(await backend.createMember());

    await screen.findByRole('button', { name: getRemoveFavouriteLabel('Fira') });
    await expectText('Saved');
  });

  test('Share, Add to calendar and the mini map hand the activity to the system', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { id, lat, lng, startAt } = await launchIntoDetail();

    await pressButton('Share');
    await pressButton('Add to calendar');
    await pressControl(/button|link/, 'Open in the maps app');

    const { shareSheet, calendar } = phone.dependencies;
    expect(shareSheet.sharedLinks).toMatchObject([{ url: `${backend.baseUrl}/activities/${id}` }]);
    expect(calendar.events).toMatchObject([{ title: 'Fira', startDate: new Date(startAt) }]);
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`ll=${lat},${lng}`));
  });

  test('a denied calendar permission points to Settings', async () => {
    await launchIntoDetail({}, { calendar: createFakeCalendar({ isGranted: false }) });

    await pressButton('Add to calendar');

    await expectText('Allow calendar access in Settings');
  });
});

describe('the original page', () => {
  test('shows progress and an error with Retry, and closes', async () => {
    await launchIntoDetail({ sourceUrl: 'https://www.example.cat/fira' });
    await pressButton('Original page');
    await screen.findByRole('heading', { name: 'example.cat' });

    await pressButton('Fail to load');
    await expectText('Couldn’t open this page');
    await pressButton('Retry');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await pressButton('Finish loading');
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Fira' })).toBeOnTheScreen();
  });

  test('opens from an unknown price', async () => {
    await launchIntoDetail({ isFree: false, sourceUrl: 'https://example.cat/fira' });

    await pressControl('link', 'Check the price');

    await expectText('https://example.cat/fira');
  });

  test('opens in the system browser if its URL is plain http', async () => {
    await launchIntoDetail({ sourceUrl: 'http://example.cat/fira' });

    await pressButton('Original page');

    expect(openBrowserAsync).toHaveBeenCalledWith('http://example.cat/fira', expect.anything());
  });
});

describe('moderation', () => {
  test('a visitor signs in and reports the activity, which needs a reason', async () => {
    const { id } = await launchIntoDetail();
    await pressButton('Report this activity');
    await signInWithEmail(await backend.createMember());

    await pressButton('Send report');
    await expectText('Choose a reason.');
    await pressControl('radio', 'Spam or a scam');
    await fillField('Comment (optional)', 'It sells followers.');
    await pressButton('Send report');

    await screen.findByRole('heading', { name: 'Fira' });
    const { docs } = await backend.db.collection('reports').get();
    expect(docs.map((report) => report.data())).toMatchObject([
      { activityId: id, reason: 'spam', comment: 'It sells followers.' },
    ]);
  });

  test('Undo shows a hidden organiser again', async () => {
    await launchIntoDetail();
    await pressButton('Hide this organiser');

    await pressButton('Undo');
    await pressButton('Back');

    await expectListedTitles(['Fira']);
  });

  test('a hidden organiser stays out of search after a restart, until Account undoes it', async () => {
    await backend.createPublishedActivity({ title: 'Teatre', organiserId: 'other', distanceKm: 2 });
    await launchIntoDetail();
    await pressButton('Hide this organiser');

    await phone.launchApp();
    await expectListedTitles(['Teatre']);

    await openTab('Account');
    await pressButton(/^Hidden organisers/);
    await pressButton('Show Ateneu de Cardona');
    await openTab('Explore');
    await expectListedTitles(['Fira', 'Teatre']);
  });
});
