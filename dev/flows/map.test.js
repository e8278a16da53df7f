import { findTown, REGION_CENTRE } from '@cercavila/functions/domain';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';

import { createFakeLocation } from '../fakes/createFakeLocation.js';
import { findCard, openActivity } from '../testing/activityActions.js';
import { expectListedTitles, findOriginChip, openMapPicker } from '../testing/exploreActions.js';
import {
  chooseFirstSuggestion,
  dragPin,
  getMapProps,
  moveMap,
  pickPlace,
  pressMap,
  searchPlace,
} from '../testing/mapActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { pressButton, pressControl } from '../testing/userActions.js';

const { backend, phone } = setUpFlow();

const findButton = (name) => screen.findByRole('button', { name });

function getTownCoordinates(name) {
  const { lat, lng } = findTown(name);
  return { lat, lng };
}

async function openResultsMap() {
  await phone.launchApp();
  await findOriginChip('My location');
  await pressButton('Show map');
}

/** Resolves to the titles, by start, of activities at the same coordinates. */
async function createColocatedActivities(count) {
  const activities = await backend.createPublishedActivities(
    Array.from({ length: count }, (_, index) => ({
      title: `Taller ${index}`,
      startAt: new Date(Date.UTC(2027, 1, 1, index)).toISOString(),
    })),
  );
  return activities.map(({ title }) => title);
}

describe('results map', () => {
  test('a category chip filters the markers', async () => {
    await backend.createPublishedActivities([
      { category: 'music' },
      { category: 'nature', ...getTownCoordinates('Solsona') },
    ]);
    await openResultsMap();
    await findButton('Music, Pinós');

    await pressControl('checkbox', 'Nature');

    await waitFor(() => expect(screen.queryByLabelText('Music, Pinós')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Nature, Solsona')).toBeOnTheScreen();
  });

  test('a cluster zooms in until it splits', async () => {
    await backend.createPublishedActivities([
      { category: 'music' },
      { category: 'nature', distanceKm: 3 },
    ]);
    await openResultsMap();

    await pressButton(/^2 activities/);

    expect(await findButton(/^Nature, /)).toBeOnTheScreen();
  });

  test('the sheet lists 12 colocated activities, and returns after one is opened', async () => {
    const titles = await createColocatedActivities(12);
    await openResultsMap();
    await pressButton('12 activities, Pinós');

    await openActivity('Taller 11');
    expect(screen.queryByText('Taller 0', { includeHiddenElements: true })).not.toBeOnTheScreen();
    await pressButton('Back');

    await expectListedTitles(titles);
  });

  test('the sheet pages through more activities than getActivities accepts, by start', async () => {
    const titles = await createColocatedActivities(101);
    await openResultsMap();
    await pressButton('101 activities, Pinós');
    const getList = () => screen.UNSAFE_getByType(FlatList);

    for (const loadedCount of [50, 100]) {
      await waitFor(() => expect(getList().props.data).toHaveLength(loadedCount));
      await fireEventAsync(getList(), 'endReached');
    }

    await waitFor(() => expect(getList().props.data.map(({ title }) => title)).toEqual(titles));
  });

  test('the sheet says so when its activity has been unpublished', async () => {
    const organiser = await backend.createOrganiser();
    const fields = backend.buildActivityFields();
    await backend.callRoute('createActivity', { ...fields, shouldPublish: true }, organiser);
    await openResultsMap();
    await findButton(/^Music, /);
    await backend.callRoute('unpublishActivity', { id: fields.id }, organiser);

    await pressButton(/^Music, /);

    expect(await screen.findByText('This activity is no longer available.')).toBeOnTheScreen();
  });

  test('"Search this area" moves the search to the visible area', async () => {
    const girona = getTownCoordinates('Girona');
    await backend.createPublishedActivity(girona);
    await openResultsMap();
    await screen.findByText(/^No activities match here/);

    await moveMap({ ...girona, zoom: getMapProps().viewport.zoom - 1 });
    await pressButton('Search this area');

    await findButton('Music, Girona');
    await findOriginChip('Girona');
    expect(getMapProps().circle).toEqual({ ...girona, radiusKm: 50 });
    expect(screen.queryByText('Search this area')).not.toBeOnTheScreen();
  });

  test('Retry reloads the markers and the sheet', async () => {
    const { title } = await backend.createPublishedActivity();
    const restoreMarkers = phone.network.failRequests('searchMarkers');
    const restoreActivities = phone.network.failRequests('getActivities');
    await openResultsMap();

    await findButton('Retry');
    restoreMarkers();
    await pressButton('Retry');
    await pressButton(/^Music, /);
    await findButton('Retry');
    restoreActivities();
    await pressButton('Retry');

    expect(await findCard(title)).toBeOnTheScreen();
  });

  test('after an offline restart, the cached results open from the map', async () => {
    const { title } = await backend.createPublishedActivity();
    await phone.launchApp();
    await findOriginChip('My location');
    await findCard(title);
    await phone.setOnline(false);
    await openResultsMap();

    expect(await screen.findByText('Offline: saved results')).toBeOnTheScreen();
    await pressButton(/^Music, /);
    await openActivity(title);
  });
});

describe('location picker', () => {
  async function openPickerWithoutPermission() {
    await phone.launchApp({ location: createFakeLocation({ isGranted: false }) });
    await openMapPicker();
  }

  test('finds a town with no permission and no network', async () => {
    await phone.setOnline(false);
    await openPickerWithoutPermission();

    await pickPlace('st cugat');

    expect(await findOriginChip('Sant Cugat del Vallès')).toBeOnTheScreen();
  });

  test('pressing the map and dragging the pin name the new coordinates', async () => {
    await openPickerWithoutPermission();

    await pressMap(getTownCoordinates('Tremp'));
    await screen.findByText('Pallars Jussà');
    await dragPin(getTownCoordinates('Olot'));
    await pressButton('Use this point');

    expect(await findOriginChip('Olot')).toBeOnTheScreen();
  });

  test('pasted coordinates make the chosen address exact', async () => {
    await openPickerWithoutPermission();
    await chooseFirstSuggestion('Carrer Major 1, Lleida');
    expect(screen.getByText(/^Approximate pin/)).toBeOnTheScreen();

    await chooseFirstSuggestion('41.61402, 0.62581');

    expect(screen.getByText('Carrer Major 1')).toBeOnTheScreen();
    expect(screen.queryByText(/^Approximate pin/)).not.toBeOnTheScreen();
  });

  test('a pin outside the region cannot be confirmed', async () => {
    await openPickerWithoutPermission();

    await pressMap({ lat: 39.57, lng: 2.65 });

    expect(screen.getByText('This point is too far from Catalonia.')).toBeOnTheScreen();
    expect(await findButton('Use this point')).toBeDisabled();
  });

  test('a slow response never replaces the suggestions of a newer text', async () => {
    await backend.createPublishedActivity({ addressText: 'Teatre Kursaal' });
    await openPickerWithoutPermission();
    let releaseResponse;
    const removeInterceptor = phone.network.intercept('geocode', async (sendRequest) => {
      removeInterceptor();
      const response = await sendRequest();
      return new Promise((resolve) => (releaseResponse = () => resolve(response)));
    });

    await searchPlace('tremp');
    await findButton(/^Tremp/);
    await searchPlace('kursaal');
    await findButton(/^Teatre Kursaal/);
    await waitFor(() => expect(releaseResponse).toBeDefined());
    await act(async () => releaseResponse());

    expect(await findButton(/^Teatre Kursaal/)).toBeOnTheScreen();
    expect(screen.queryByText('Tremp')).not.toBeOnTheScreen();
  });

  test('my location without permission offers Settings', async () => {
    await openPickerWithoutPermission();

    await pressButton('Go to my location');
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('my location makes the origin follow the phone again', async () => {
    await openPickerWithoutPermission();
    Object.assign(phone.dependencies.location, createFakeLocation());

    await pressButton('Go to my location');
    await screen.findByText('My location');
    await pressButton('Use this point');

    expect(await findOriginChip('My location')).toBeOnTheScreen();
  });

  test('a late position does not move a pin that was chosen meanwhile', async () => {
    await openPickerWithoutPermission();
    let resolvePosition;
    const position = new Promise((resolve) => (resolvePosition = resolve));
    Object.assign(phone.dependencies.location, createFakeLocation(), {
      getCurrentCoordinates: () => position,
    });

    await pressButton('Go to my location');
    await chooseFirstSuggestion('olot');
    await act(async () => resolvePosition(REGION_CENTRE));
    await pressButton('Use this point');

    expect(await findOriginChip('Olot')).toBeOnTheScreen();
  });
});
