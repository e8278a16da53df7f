// The product's 12 acceptance checks, through the UI against the Functions emulator.
import {
  addDays,
  getMadridDay,
  getShortcutRange,
  toMadridInstant,
} from '@cercavila/functions/domain';
import { createFakeClock } from '@cercavila/functions/testing/createFakeClock.js';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createFakeLocation } from '../fakes/createFakeLocation.js';
import { addFavourite, openActivity } from '../testing/activityActions.js';
import { selectLanguage, signInWithEmail, submitAccountDeletion } from '../testing/authActions.js';
import { expectText } from '../testing/expectText.js';
import {
  expectListedTitles,
  findOriginChip,
  selectDateShortcut,
  setDistance,
  toggleFreeOnly,
} from '../testing/exploreActions.js';
import { pickPlace } from '../testing/mapActions.js';
import {
  attachPhoto,
  editActivity,
  fillRequiredFields,
  findOwnActivity,
  getStoredActivities,
  openMyActivities,
  openNewActivity,
  pickDateTime,
  pickPhoto,
  submitActivity,
} from '../testing/organiserActions.js';
import { inspectPhoto } from '../testing/photoHelpers.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { openTab, pressButton } from '../testing/userActions.js';

const TITLE = 'Concert de tardor';
const NO_MATCHES_TEXT = /^No activities match/;
const GIRONA = { lat: 41.9794, lng: 2.8214 };

const { backend, phone } = setUpFlow('connectFunctionsEmulator');

async function openFilledEditor() {
  const organiser = await backend.createOrganiser();
  await phone.launchApp({ user: organiser });
  await openNewActivity();
  await fillRequiredFields({ title: TITLE, now: backend.clock.now() });
  return organiser;
}

test('check 1: Free only lists only the free activity', async () => {
  await backend.createPublishedActivities([
    { title: 'Free walk' },
    { title: 'Paid tour', isFree: false, priceEur: 10 },
  ]);
  await phone.launchApp();
  await expectListedTitles(['Free walk', 'Paid tour']);

  await toggleFreeOnly();

  await expectListedTitles(['Free walk']);
});

test('check 2: on Wednesday, This weekend lists only the Saturday activity', async () => {
  const { dateTo: sunday } = getShortcutRange('week', backend.clock.now());
  const [wednesday, thursday, saturday] = [3, 4, 6].map((weekday) =>
    toMadridInstant(addDays(sunday, weekday), '12:00'),
  );
  await backend.createPublishedActivities([
    { title: 'Thursday talk', startAt: thursday },
    { title: 'Saturday fair', startAt: saturday },
  ]);
  await phone.launchApp({ clock: createFakeClock(wednesday) });
  await expectListedTitles(['Thursday talk', 'Saturday fair']);

  await selectDateShortcut('This weekend');

  await expectListedTitles(['Saturday fair']);
});

test('check 3: a distance of 25 km lists only the activity at 5 km', async () => {
  await backend.createPublishedActivities([
    { title: 'Near', distanceKm: 5 },
    { title: 'Far', distanceKm: 40 },
  ]);
  await phone.launchApp();
  await setDistance(50);
  await expectListedTitles(['Near', 'Far']);

  await setDistance(25);

  await expectListedTitles(['Near']);
});

test('check 4: with location denied, picking a town replaces the region centre', async () => {
  await backend.createPublishedActivities([
    { title: 'At the centre' },
    { title: 'In Girona', ...GIRONA },
  ]);
  await phone.launchApp({ location: createFakeLocation({ isGranted: false }) });
  await findOriginChip('Central Catalonia');
  await expectListedTitles(['At the centre']);

  await pressButton('Pick a place');
  await pickPlace('Girona');

  await expectListedTitles(['In Girona']);
});

test("check 5: a visitor's favourite is saved after sign-in", async () => {
  const member = await backend.createMember();
  const { id } = await backend.createPublishedActivity({ title: TITLE });
  await phone.launchApp();

  await addFavourite(TITLE);
  await signInWithEmail(member);
  await openTab('Favourites');

  await expectListedTitles([TITLE]);
  await waitFor(async () => {
    expect((await backend.callRoute('listFavourites', {}, member)).body.items).toMatchObject([
      { id },
    ]);
  });
});

test('check 6: a draft is listed as Draft and is not in search', async () => {
  await openFilledEditor();

  await submitActivity('Save draft');

  expect(await findOwnActivity(TITLE, 'Draft')).toBeOnTheScreen();
  await openTab('Explore');
  await setDistance(100);
  await expectText(NO_MATCHES_TEXT);
});

test('check 7: a published draft is listed as Published and appears on Explore', async () => {
  const organiser = await backend.createOrganiser();
  await backend.callRoute(
    'createActivity',
    backend.buildActivityFields({ title: TITLE }),
    organiser,
  );
  await phone.launchApp({ user: organiser });
  await expectText(NO_MATCHES_TEXT);
  await openMyActivities();
  await editActivity(TITLE);

  await submitActivity('Publish');

  expect(await findOwnActivity(TITLE, 'Published')).toBeOnTheScreen();
  await openTab('Explore');
  await expectListedTitles([TITLE]);
});

test('check 8: in English the detail shows the English title and description', async () => {
  const translation = { title: 'Autumn concert', description: 'Live music for everyone.' };
  await backend.createPublishedActivity({ title: TITLE, translations: { en: translation } });
  await phone.launchApp({ deviceLanguage: 'ca' });

  await selectLanguage('English', 'Compte');
  await openTab('Explore');
  await openActivity(translation.title);

  await expectText(translation.description);
});

test('check 9: a 4032×3024 HEIC photo shows in the detail as a JPEG of 1600 px', async () => {
  await openFilledEditor();

  await attachPhoto(phone, 'heic');
  await submitActivity('Publish');
  await openTab('Explore');
  await openActivity(TITLE);

  const photoButton = screen.getByLabelText('View the photo full screen');
  const { source } = within(photoButton).UNSAFE_getAllByType(Image).at(-1).props;
  expect(await inspectPhoto(source)).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
});

test('check 10: a 300×300 PNG is refused as too small', async () => {
  await phone.launchApp({ user: await backend.createOrganiser() });
  await openNewActivity();

  await pickPhoto(phone, 'smallPng');

  await expectText('Photo too small, at least 400 px');
  expect(phone.network.getRequests('uploadPhoto')).toEqual([]);
});

test('check 11: an end before the start shows an error and saves nothing', async () => {
  const organiser = await openFilledEditor();
  await pickDateTime('End', { day: getMadridDay(backend.clock.now()) });

  await pressButton('Publish');

  await expectText('The end can’t be before the start.');
  expect(await getStoredActivities(backend, organiser)).toEqual([]);
});

test("check 12: account deletion signs out and removes the organiser's activities from search", async () => {
  const organiser = await backend.createOrganiser();
  const { id } = await backend.createPublishedActivity({ title: TITLE, organiserId: organiser.id });
  await backend.callRoute('addFavourite', { activityId: id }, organiser);
  await phone.launchApp({ user: organiser });
  await expectListedTitles([TITLE]);

  await submitAccountDeletion();

  await expectText(NO_MATCHES_TEXT);
  await openTab('Account');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
