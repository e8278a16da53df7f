import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Image } from 'expo-image';

import {
  addFavourite,
  findCard,
  getCardNames,
  openActivity,
  queryCard,
  removeFavourite,
} from '../testing/activityActions.js';
import { signInWithEmail } from '../testing/authActions.js';
import { expectText } from '../testing/expectText.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { openTab, pressButton } from '../testing/userActions.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const { backend, phone } = setUpFlow();
const prefetchImage = jest.spyOn(Image, 'prefetch');

/** Returns a member whose favourites are one new activity for each element of overridesList. */
async function createMemberWithFavourites(overridesList) {
  const user = await backend.createMember();
  const activities = await backend.createPublishedActivities(overridesList);
  for (const { id } of activities)
    await backend.callRoute('addFavourite', { activityId: id }, user);
  return { user, activities };
}

async function openFavourites(launchOptions) {
  await phone.launchApp(launchOptions);
  await openTab('Favourites');
}

function expectTitlesOnServer(user, expectedTitles) {
  return waitFor(async () => {
    const { body } = await backend.callRoute('listFavourites', {}, user);
    expect(body.items.map(({ title }) => title)).toEqual(expectedTitles);
  });
}

test('a visitor signs in from the tab and its empty state leads to Explore', async () => {
  await openFavourites();

  await pressButton('Sign in');
  await signInWithEmail(await backend.createMember());
  await expectText('Tap the heart on any activity');
  await pressButton('Explore activities');

  await expectText('Free only');
});

test('the favourite button gives haptic feedback', async () => {
  await backend.createPublishedActivity({ title: 'Fira' });
  await phone.launchApp();
  impactAsync.mockClear();

  await addFavourite('Fira');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('favourites are sorted by start, with past ones in a collapsed group', async () => {
  const { user } = await createMemberWithFavourites([
    { title: 'Fira', startAt: '2027-01-16T10:00+01:00', isFree: false },
    { title: 'Cavalcada', startAt: '2027-01-05T18:00+01:00' },
    { title: 'Teatre', startAt: '2027-01-14T20:00+01:00', isFree: false, priceEur: 8.5 },
  ]);
  await openFavourites({ user });

  await screen.findByRole('button', { name: 'Past · 1', expanded: false });
  expect(getCardNames()).toEqual([
    'Teatre, Tomorrow · 20:00, Pinós, 8.50\u00a0€',
    'Fira, Sat 16 Jan · 10:00, Pinós, Check the price',
  ]);

  await pressButton('Past · 1');
  expect(await findCard('Cavalcada')).toBeOnTheScreen();
});

test.each([
  ['a swipe', (card) => fireEventAsync(card, 'swipeableOpen')],
  [
    'a screen-reader action',
    (card) =>
      fireEventAsync(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
  ],
  ['the favourite button', () => removeFavourite('Fira')],
])('%s removes a favourite, and Undo restores it', async (name, removeCard) => {
  const { user } = await createMemberWithFavourites([{ title: 'Fira' }]);
  await openFavourites({ user });

  await removeCard(await findCard('Fira'));
  expect(queryCard('Fira')).not.toBeOnTheScreen();
  await expectTitlesOnServer(user, []);

  await pressButton('Undo');
  expect(await findCard('Fira')).toBeOnTheScreen();
  await expectTitlesOnServer(user, ['Fira']);
});

describe('offline after a restart, a favourite', () => {
  const getPhoto = () =>
    within(screen.getByLabelText('View the photo full screen')).UNSAFE_getByType(Image);
  let deepLink;

  beforeEach(async () => {
    const photo = { width: 800, height: 1200, bytes: 1000 };
    const { user, activities } = await createMemberWithFavourites([
      { title: 'Fira', description: 'Mel i formatge.', distanceKm: 60, photoId: 'poster', photo },
    ]);
    deepLink = `cercavila://activities/${activities[0].id}`;
    await openFavourites({ user });
    await findCard('Fira');
    await phone.setOnline(false);
  });

  test('is listed and opens, with a photo that was prefetched', async () => {
    await openFavourites();
    await expectText('Your changes will sync later.');

    await openActivity('Fira');

    await expectText('Mel i formatge.');
    expect(prefetchImage).toHaveBeenCalledWith(getPhoto().props.source, 'disk');
  });

  test('opens from a deep link, and a thumbnail replaces its failed photo until reconnect', async () => {
    await phone.launchApp({ url: deepLink });
    await expectText('Mel i formatge.');

    await fireEventAsync(getPhoto(), 'error');
    expect(getPhoto().props.source).toContain('thumbnail');

    await phone.setOnline(true);
    expect(getPhoto().props.source).toBe(`${backend.baseUrl}/photos/poster`);
  });
});

test('a queued favourite of an activity deleted meanwhile is dropped, and the rest syncs', async () => {
  const user = await backend.createOrganiser();
  const [deletedActivity] = await backend.createPublishedActivities([
    { title: 'Fira', organiserId: user.id },
    { title: 'Teatre' },
  ]);
  await phone.launchApp({ user });
  await findCard('Fira');
  await waitFor(() => expect(phone.network.getRequests('/listFavourites')).toHaveLength(1));
  await phone.setOnline(false);
  await addFavourite('Fira');
  await addFavourite('Teatre');
  await backend.callRoute('deleteActivity', { id: deletedActivity.id }, user);

  await openFavourites();
  await findCard('Fira');
  await phone.setOnline(true);

  await expectText('Couldn’t save “Fira”. This activity is no longer available.');
  await expectTitlesOnServer(user, ['Teatre']);
  expect(queryCard('Fira')).not.toBeOnTheScreen();
});

test('an unpublished favourite stays listed as withdrawn, under its cached title', async () => {
  const organiser = await backend.createOrganiser();
  const { user, activities } = await createMemberWithFavourites([
    { title: 'Fira', organiserId: organiser.id },
  ]);
  await openFavourites({ user });
  await findCard('Fira');

  await backend.callRoute('unpublishActivity', { id: activities[0].id }, organiser);
  await phone.resumeApp();

  await expectText('Withdrawn by the organiser');
  await removeFavourite('Fira');
  await expectText('Tap the heart on any activity');
});

test('a list that fails to load shows the error, and Retry loads it behind a skeleton', async () => {
  const { user } = await createMemberWithFavourites([{ title: 'Fira' }]);
  const removeFault = phone.network.failRequests('/listFavourites');
  await openFavourites({ user });
  await expectText('Couldn’t load this');
  removeFault();
  const releaseResponses = phone.network.delayResponses('/listFavourites');

  await pressButton('Retry');
  await screen.findByRole('progressbar', { name: 'Loading' });
  releaseResponses();

  expect(await findCard('Fira')).toBeOnTheScreen();
});
