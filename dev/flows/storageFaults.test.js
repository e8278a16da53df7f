import { screen, waitFor } from '@testing-library/react-native';

import { addFavourite, findCard, openActivity, queryCard } from '../testing/activityActions.js';
import { openSignIn, selectLanguage, signInWithEmail } from '../testing/authActions.js';
import { createTestPhone } from '../testing/createTestPhone.js';
import { expectListedTitles, openMapPicker, toggleFreeOnly } from '../testing/exploreActions.js';
import { pickPlace } from '../testing/mapActions.js';
import { openMyActivities, openNewActivity } from '../testing/organiserActions.js';
import { fillField, openTab, pressButton } from '../testing/userActions.js';

const STORE_NAMES = [
  'account',
  'favouriteQueue',
  'favourites',
  'hiddenOrganisers',
  'language',
  'searchOrigin',
  'searchQuery',
  'searchResults',
  'session',
  'unsavedWork',
];

// Filling every store through the UI is slow, so the tests share one backend and one snapshot.
let backend, user, storageSnapshot, phone, storage;

const queryButton = (name) => screen.queryByRole('button', { name });
const getStoreKey = (storeName) => `cercavila.${storeName}`;
const getFirebaseKey = () => [...storageSnapshot.keys()].find((key) => key.startsWith('firebase:'));
const truncateValue = (key) => storage.entries.set(key, storage.entries.get(key).slice(0, -5));

async function fillEveryStore() {
  await selectLanguage('English', 'Compte');
  await openTab('Explore');
  await openActivity('Teatre');
  await pressButton('Hide this organiser');
  await pressButton('Back');
  await openMapPicker();
  await pickPlace('Cardona');
  await toggleFreeOnly();
  await expectListedTitles(['Fira']);
  await openNewActivity();
  await fillField('Title', 'Caramelles');
  await pressButton('Back');
  await openTab('Explore');
  await phone.setOnline(false);
  await addFavourite('Fira');
}

/** Starts offline, so that the server restores nothing, and looks for each store's data in the UI. */
async function findLostStoreNames() {
  await phone.setOnline(false);
  await phone.launchApp({ deviceLanguage: 'ca' });
  await screen.findByRole('button', { name: /^(Account|Compte)$/ });
  const evidence = { language: queryButton('Account') };
  if (!evidence.language) await selectLanguage('English', 'Compte');

  await openTab('Explore');
  await screen.findByText('Offline');
  evidence.searchQuery = screen.queryByRole('checkbox', { name: 'Free only', checked: true });
  evidence.searchOrigin = queryButton('Searching near: Cardona');
  evidence.searchResults = queryCard('Fira') ?? queryButton('Show saved search');

  await openTab('Favourites');
  evidence.favourites = queryCard('Fira');

  await openTab('Account');
  await screen.findByText(user.email);
  evidence.account = queryButton('My activities');
  evidence.hiddenOrganisers = queryButton('Hidden organisers');

  await phone.setOnline(true);
  await openMyActivities();
  evidence.unsavedWork = queryButton('Continue editing Caramelles');
  // The list is requested once the queue is empty.
  await waitFor(() => expect(phone.network.getRequests('/listFavourites')).not.toEqual([]));
  [evidence.favouriteQueue] = phone.network.getRequests('/addFavourite');

  return Object.keys(evidence).filter((storeName) => !evidence[storeName]);
}

async function expectSignInAndFavouriteToWork() {
  const member = await backend.createMember();
  await addFavourite('Fira');
  await signInWithEmail(member);
  await waitFor(async () => {
    const { body } = await backend.callRoute('listFavourites', {}, member);
    expect(body.items).toMatchObject([{ title: 'Fira' }]);
  });
}

beforeAll(async () => {
  // configureTestingLibrary sets this only before each test.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const backendFactories = await importInNode('@cercavila/functions/testing/startTestBackend.js');
  backend = await backendFactories.startTestBackend();
  user = await backend.createOrganiser();
  await backend.createPublishedActivities([
    { title: 'Fira' },
    { title: 'Òpera', isFree: false, priceEur: 30 },
    { title: 'Teatre', organiserId: 'other' },
  ]);
  phone = createTestPhone(backend);
  await phone.launchApp({ user, deviceLanguage: 'ca' });
  await fillEveryStore();
  await phone.killApp();
  storageSnapshot = phone.dependencies.storage.entries;
});

beforeEach(() => {
  // The app and Firebase log each read or write that fails.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = createTestPhone(backend);
  storage = phone.dependencies.storage;
  return storage.multiSet([...storageSnapshot]);
});

afterEach(() => phone.killApp());
afterAll(() => backend.stop());

test('the snapshot has no key that these tests omit', () => {
  expect([...storageSnapshot.keys()].sort()).toEqual([
    ...STORE_NAMES.map(getStoreKey),
    getFirebaseKey(),
  ]);
});

describe('corrupt storage', () => {
  test.each(STORE_NAMES)('an unreadable %s store loses no other store', async (storeName) => {
    truncateValue(getStoreKey(storeName));

    // Firebase's own key restores the session.
    expect(await findLostStoreNames()).toEqual(storeName === 'session' ? [] : [storeName]);
  });

  test('an unreadable Firebase user costs one sign-in, and no store', async () => {
    truncateValue(getFirebaseKey());
    await phone.launchApp();

    await screen.findByText(/^Your session/);
    await openSignIn();
    await signInWithEmail(user);

    expect(await findLostStoreNames()).toEqual([]);
  });

  test('if every read fails, the app works as a new installation', async () => {
    const readSpy = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));
    await phone.launchApp();

    await expectListedTitles(['Fira', 'Òpera', 'Teatre']);
    readSpy.mockRestore();
    await expectSignInAndFavouriteToWork();
  });
});

describe('full storage', () => {
  beforeEach(() => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  });

  test('loses no store, and keeps the member signed in', async () => {
    expect(await findLostStoreNames()).toEqual([]);
  });

  test('lets a visitor search, sign in and save a favourite', async () => {
    storage.entries.clear();
    await phone.launchApp();

    await findCard('Fira');
    await expectSignInAndFavouriteToWork();
  });
});
