import { findTown } from '@cercavila/functions/domain';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../fakes/createFakeLocation.js';
import { findCard } from '../testing/activityActions.js';
import {
  applyDateRange,
  applyFilters,
  expectListedTitles,
  findOriginChip,
  openFilters,
  selectDateShortcut,
  setDistance,
  toggleFreeOnly,
} from '../testing/exploreActions.js';
import { pickPlace } from '../testing/mapActions.js';
import { setUpExploreFlow } from '../testing/setUpExploreFlow.js';
import { fillField, pressButton, pressControl } from '../testing/userActions.js';

const { backend, phone, launchWithActivities, writeStoredState } = setUpExploreFlow();

const GIRONA = { lat: findTown('Girona').lat, lng: findTown('Girona').lng };
const EMPTY_TEXT = 'No activities match — widen distance or dates';

const buildPaidFields = (title, priceEur) => ({ title, isFree: false, priceEur });

describe('origin', () => {
  const activities = [{ title: 'Central' }, { title: 'Temps de Flors', ...GIRONA }];

  test('follows the phone after a resume an hour later', async () => {
    await launchWithActivities(activities);
    await findOriginChip('My location');
    await expectListedTitles(['Central']);

    phone.dependencies.location.moveTo(GIRONA);
    backend.clock.setNow('2027-01-13T10:00Z');
    await phone.resumeApp();

    await expectListedTitles(['Temps de Flors']);
  });

  test('is located once, though closing the permission dialog resumes the app', async () => {
    const location = createFakeLocation();
    jest.spyOn(location, 'getCurrentCoordinates');
    await phone.launchApp({ location });
    await findOriginChip('My location');

    await phone.resumeApp();

    expect(location.getCurrentCoordinates).toHaveBeenCalledTimes(1);
  });

  test('is located on the return from granting the permission in Settings', async () => {
    const location = createFakeLocation({ isGranted: false });
    await phone.launchApp({ location });
    await screen.findByText('Location access is off.');

    jest.spyOn(location, 'getPermissionStatus').mockResolvedValue('granted');
    await phone.resumeApp();

    expect(await findOriginChip('My location')).toBeOnTheScreen();
  });

  test.each([
    [{ isGranted: false }, 'Location access is off.'],
    [{ coordinates: { lat: 51.5, lng: -0.12 } }, 'You’re far from Catalonia.'],
  ])('is the centre for a location with %j', async (locationOptions, expectedMessage) => {
    await launchWithActivities(activities, { location: createFakeLocation(locationOptions) });

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    await findOriginChip('Central Catalonia');
    await expectListedTitles(['Central']);
  });

  test('can be picked from the banner, and then survives a restart', async () => {
    await launchWithActivities(activities, { location: createFakeLocation({ isGranted: false }) });

    await pressButton('Pick a place');
    await pickPlace('Girona');
    await expectListedTitles(['Temps de Flors']);
    await phone.launchApp();

    await findOriginChip('Girona');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('is named after its town once the phone has no position', async () => {
    const location = createFakeLocation({ coordinates: GIRONA });
    await phone.launchApp({ location });
    await findOriginChip('My location');

    location.moveTo(null);
    await phone.launchApp();

    expect(await findOriginChip('Girona')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('This weekend lists Friday 23:00 to Saturday 03:00 once, under Saturday', async () => {
    await launchWithActivities([
      { title: 'Thursday talk' },
      { title: 'Party', startAt: '2027-01-15T23:00+01:00', endAt: '2027-01-16T03:00+01:00' },
    ]);

    await selectDateShortcut('This weekend');

    await expectListedTitles(['Party']);
    expect(screen.getByRole('heading')).toHaveTextContent('Saturday 16 January');
  });

  test.each([
    ['Europe/London', '2027-03-24T12:00Z', '2027-03-28T23:30+02:00', '2027-03-29T00:00+02:00'],
    ['America/New_York', '2027-10-27T12:00Z', '2027-10-31T23:30+01:00', '2027-11-01T00:00+01:00'],
  ])('in %s, the weekend after %s ends at Madrid’s midnight', async (zone, now, sunday, monday) => {
    setTimeZone(zone);
    backend.clock.setNow(now);
    await launchWithActivities([
      { title: 'Sunday', startAt: sunday },
      { title: 'Monday', startAt: monday },
    ]);

    await selectDateShortcut('This weekend');

    await expectListedTitles(['Sunday']);
    expect(await findCard('Sunday')).toHaveTextContent(/23:30/);
  });

  test.each(['resumeApp', 'launchApp'])('Today is the new day after %s', async (actionName) => {
    await launchWithActivities([
      { title: 'Wednesday', startAt: '2027-01-13T22:00+01:00' },
      { title: 'Thursday', startAt: '2027-01-14T18:00+01:00' },
      { title: 'Friday', startAt: '2027-01-15T18:00+01:00' },
    ]);
    await selectDateShortcut('Today');
    await expectListedTitles(['Wednesday']);

    backend.clock.setNow('2027-01-14T08:00+01:00');
    await phone[actionName]();

    await expectListedTitles(['Thursday']);
  });

  test('a range of one day overrides the shortcut until its chip is removed', async () => {
    await launchWithActivities([
      { title: 'Tonight', startAt: '2027-01-13T22:00+01:00' },
      { title: 'March concert', startAt: '2027-03-14T18:00+01:00' },
    ]);
    await selectDateShortcut('Today');

    await applyDateRange({ monthOffset: 2, dayNames: ['Sunday 14 March', 'Sunday 14 March'] });
    await expectListedTitles(['March concert']);
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();

    await pressButton('14 Mar. Clear dates');
    await expectListedTitles(['Tonight']);
  });

  test('a range inside an exhibition lists it by its end', async () => {
    backend.clock.setNow('2027-06-30T10:00Z');
    await launchWithActivities([
      { title: 'Exhibition', startAt: '2027-07-01T10:00+02:00', endAt: '2027-09-30T20:00+02:00' },
    ]);

    await applyDateRange({ monthOffset: 1, dayNames: ['Saturday 10 July', 'Monday 12 July'] });

    expect(await findCard('Exhibition')).toHaveTextContent(/Until 30 Sep/);
    expect(screen.getByRole('heading')).toHaveTextContent('Ongoing · 1');
  });

  test('a range that has passed yields to the shortcut', async () => {
    await launchWithActivities([{ title: 'Later', startAt: '2027-02-01T18:00Z' }]);
    await applyDateRange({ monthOffset: 0, dayNames: ['Friday 15 January'] });
    await screen.findByText(EMPTY_TEXT);

    backend.clock.setNow('2027-01-16T09:00Z');
    await phone.launchApp();

    await expectListedTitles(['Later']);
  });

  test('the calendar is localised and starts at Madrid’s today', async () => {
    backend.clock.setNow('2027-01-14T00:30+01:00');
    await phone.launchApp({ deviceLanguage: 'ca' });

    await pressButton('Filtres');
    await pressButton(/Tria les dates/);

    expect(screen.getByText('Gener 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mes anterior')).toBeDisabled();
    expect(screen.getByLabelText(/^Dimecres 13 /)).toBeDisabled();
    expect(screen.getByLabelText(/^Dijous 14 /)).toBeEnabled();
  });
});

describe('filters', () => {
  test('are counted live, apply together and survive a restart', async () => {
    await launchWithActivities([
      buildPaidFields('Concert', 8.5),
      { title: 'Chess', category: 'games' },
      buildPaidFields('Expensive', 8.51),
      { title: 'Indoor', setting: 'indoor' },
      { title: 'Hike', category: 'nature' },
    ]);
    await openFilters();
    await screen.findByText('Apply · 5 activities');

    await pressControl('checkbox', 'Music');
    await pressControl('checkbox', 'Games');
    await pressControl('radio', 'Outdoor');
    await fillField('Maximum price', '8,50');
    await pressButton('Apply · 2 activities');
    await phone.launchApp();

    await expectListedTitles(['Concert', 'Chess']);
    await pressButton('Filters, 3 active');
    expect(screen.getByLabelText('Maximum price')).toHaveDisplayValue('8.50');
  });

  test('an unreadable price blocks Apply until Free only replaces it', async () => {
    await launchWithActivities([{ title: 'Free' }, buildPaidFields('Paid', 10)]);
    await openFilters();

    await fillField('Maximum price', '8,5,0');
    await applyFilters();
    expect(await screen.findByText('Enter an amount like 8.50.')).toBeOnTheScreen();

    await fireEventAsync(screen.getByRole('switch'), 'valueChange', true);
    await applyFilters();
    await expectListedTitles(['Free']);
  });

  test('Reset takes effect with Apply, and not with Close', async () => {
    await launchWithActivities([{ title: 'Near' }, { title: 'Far', distanceKm: 40 }]);
    await setDistance(45);

    await openFilters();
    await pressButton('Reset');
    await pressButton('Close');
    await expectListedTitles(['Near', 'Far']);

    await openFilters();
    await pressButton('Reset');
    await applyFilters();
    await expectListedTitles(['Near']);
  });

  test('the sheet does not cover an activity that a link opens', async () => {
    const { id } = await backend.createPublishedActivity({ title: 'Concert' });
    await phone.launchApp();
    await openFilters();

    await phone.openUrl(`cercavila://activities/${id}`);

    await screen.findByRole('heading', { name: 'Concert' });
    expect(screen.queryByText('Categories', { includeHiddenElements: true })).toBeNull();
  });

  test('a short list ends with the next radius that adds matches', async () => {
    await launchWithActivities([{ title: 'Near' }, { title: 'Far', distanceKm: 60 }]);

    await pressButton('1 more within 100 km');

    await expectListedTitles(['Near', 'Far']);
  });

  test('the empty state resets the text and the filters', async () => {
    await launchWithActivities([{ title: 'Sardanes' }, buildPaidFields('Òpera', 10)]);
    await fillField('Search activities', 'OPERA');
    await expectListedTitles(['Òpera']);
    await toggleFreeOnly();
    await screen.findByText(EMPTY_TEXT);

    await pressButton('Reset filters');

    await expectListedTitles(['Sardanes', 'Òpera']);
    expect(screen.getByLabelText('Search activities')).toHaveDisplayValue('');
  });
});

test('corrupt stored fields are reset, and the readable ones kept', async () => {
  writeStoredState('searchQuery', { freeOnly: true, radiusKm: 0, dateRange: { dateTo: 7 } });
  writeStoredState('searchOrigin', { origin: { source: 'picked', lat: 'north' } });
  writeStoredState('searchResults', { cachedResults: { scheduled: { items: [null] } } });

  await launchWithActivities([{ title: 'Free' }, buildPaidFields('Paid', 10)]);

  await expectListedTitles(['Free']);
});
