import { act, screen, waitFor } from '@testing-library/react-native';

import { findCard, queryCard } from '../testing/activityActions.js';
import {
  expectListedTitles,
  getListedTitles,
  pullToRefresh,
  scrollResultsTo,
  toggleFreeOnly,
} from '../testing/exploreActions.js';
import { setUpFlow } from '../testing/setUpFlow.js';
import { openTab, pressButton } from '../testing/userActions.js';

const { backend, phone } = setUpFlow();

const ROUTE = 'searchActivities';
const EXHIBITION = { startAt: '2026-12-01T09:00Z', endAt: '2027-03-01T19:00Z' };
const FREE_AND_PAID = [{ title: 'Free' }, { title: 'Paid', isFree: false, priceEur: 10 }];

/** Returns activities titled "Activity 0" and so on, in the order of the list. */
function buildSeries(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Activity ${index}`,
    distanceKm: 1 + index / 10,
    ...fields,
  }));
}

async function launchAndList(activities, launchOptions) {
  await backend.createPublishedActivities(activities);
  await phone.launchApp(launchOptions);
  await waitFor(() => expect(getListedTitles()).not.toEqual([]));
}

function writeStoredState(name, state) {
  phone.dependencies.storage.entries.set(
    `cercavila.${name}`,
    JSON.stringify({ version: 1, state }),
  );
}

describe('list', () => {
  test('a collapsed Ongoing section expands and pages by its own button', async () => {
    await launchAndList([...buildSeries(21, EXHIBITION), { title: 'Concert' }]);
    await expectListedTitles(['Concert']);

    await pressButton('Ongoing · 21');
    await findCard('Activity 0');
    await scrollResultsTo(1500);
    await pressButton('Show more');

    expect(await findCard('Activity 20')).toBeOnTheScreen();
  });

  test('scrolling lists each of 70 activities with one start and point exactly once', async () => {
    await launchAndList(buildSeries(70, { distanceKm: 1 }));
    const seenTitles = new Set();

    for (let offset = 0; offset <= 6300; offset += 700) {
      await scrollResultsTo(offset);
      await waitFor(() =>
        expect(screen.queryByText(/^(Loading|Show more)$/)).not.toBeOnTheScreen(),
      );
      const titles = getListedTitles();
      expect(new Set(titles).size).toBe(titles.length);
      titles.forEach((title) => seenTitles.add(title));
    }

    expect(seenTitles.size).toBe(70);
  });

  test('a failed page keeps the list and has its own Retry', async () => {
    await launchAndList(buildSeries(21));
    const restoreNetwork = phone.network.failRequests(ROUTE);

    await scrollResultsTo(1300);
    await screen.findByText(/^No connection/);
    expect(queryCard('Activity 19')).toBeOnTheScreen();

    restoreNetwork();
    await pressButton('Retry');
    expect(await findCard('Activity 20')).toBeOnTheScreen();
  });

  test('pull to refresh lists a new activity', async () => {
    await launchAndList([{ title: 'Old' }]);
    await backend.createPublishedActivity({ title: 'New' });

    await pullToRefresh();

    await expectListedTitles(['Old', 'New']);
  });

  test('regaining focus lists a new activity at the same scroll position', async () => {
    await launchAndList(buildSeries(22));
    await scrollResultsTo(1400);
    await findCard('Activity 21');
    await openTab('Favourites');
    await backend.createPublishedActivity({ title: 'New', distanceKm: 20 });

    await openTab('Explore');

    expect(await findCard('New')).toBeOnTheScreen();
  });

  test('a first load shows the skeleton, then an error with Retry', async () => {
    await backend.createPublishedActivity({ title: 'Concert' });
    let rejectResponse;
    const response = new Promise((resolve, reject) => (rejectResponse = reject));
    const restoreNetwork = phone.network.intercept(ROUTE, () => response);
    await phone.launchApp();
    await screen.findByRole('progressbar', { name: 'Loading' });

    rejectResponse(new TypeError('Network request failed'));
    await screen.findByText('Couldn’t load this');
    restoreNetwork();
    await pressButton('Retry');

    await expectListedTitles(['Concert']);
  });

  test('a slow response replaces neither the list nor the cache of a newer query', async () => {
    await backend.createPublishedActivities(FREE_AND_PAID);
    const releaseCallbacks = [];
    const restoreNetwork = phone.network.intercept(ROUTE, async (sendRequest) => {
      const response = await sendRequest();
      const body = await response.json();
      await new Promise((resolve) => releaseCallbacks.push(resolve));
      return { status: response.status, headers: response.headers, json: async () => body };
    });
    await phone.launchApp();
    await waitFor(() => expect(releaseCallbacks).toHaveLength(2));
    restoreNetwork();
    await toggleFreeOnly();
    await expectListedTitles(['Free']);

    await act(async () => releaseCallbacks.forEach((releaseResponse) => releaseResponse()));

    await expectListedTitles(['Free']);
    expect(phone.dependencies.storage.entries.get('cercavila.searchResults')).not.toContain('Paid');
  });
});

describe('cache', () => {
  test('is painted before the network answers, then refreshed', async () => {
    await launchAndList([{ title: 'Old' }]);
    await backend.createPublishedActivity({ title: 'New' });
    const releaseResponses = phone.network.delayResponses(ROUTE);

    await phone.launchApp();
    await expectListedTitles(['Old']);
    expect(screen.getByRole('progressbar', { name: 'Updating…' })).toBeOnTheScreen();

    releaseResponses();
    await expectListedTitles(['Old', 'New']);
  });

  test('stays while a request hangs, with an error and Retry after the timeout', async () => {
    await launchAndList([{ title: 'Concert' }]);
    phone.network.hangRequests(ROUTE);

    await phone.launchApp({ requestTimeoutMs: 50 });

    await screen.findByText('The server is taking too long to answer.');
    await expectListedTitles(['Concert']);
    const requestCount = phone.network.getRequests(ROUTE).length;
    await pressButton('Retry');
    expect(phone.network.getRequests(ROUTE).length).toBeGreaterThan(requestCount);
  });

  test('offline, is named and dated, and omits what has ended, until the reconnect', async () => {
    await launchAndList([{ title: 'Ended', startAt: '2027-01-13T10:00Z' }, { title: 'Concert' }]);
    await phone.setOnline(false);
    backend.clock.setNow('2027-01-13T11:30Z');
    await backend.createPublishedActivity({ title: 'New' });

    await phone.launchApp();
    await expectListedTitles(['Concert']);
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^OfflineSaved 2 hours ago: Pinós, 25\skm · Any date$/,
    );

    await phone.setOnline(true);
    await expectListedTitles(['Concert', 'New']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offline, stays under its own town after the phone has moved', async () => {
    await launchAndList([{ title: 'Concert' }]);
    await phone.setOnline(false);
    phone.dependencies.location.moveTo({ lat: 42.5, lng: 0.85 });

    await phone.launchApp();

    await expectListedTitles(['Concert']);
    expect(screen.getByRole('alert')).toHaveTextContent(/Pinós/);
  });

  test('offline, is not listed for a changed query, and can be restored', async () => {
    await launchAndList(FREE_AND_PAID);
    await phone.setOnline(false);

    await toggleFreeOnly();
    await screen.findByText(/^A new search needs a connection/);
    await expectListedTitles([]);

    await pressButton('Show saved search');
    await expectListedTitles(['Free', 'Paid']);
    expect(screen.getByRole('checkbox', { name: 'Free only' })).not.toBeChecked();
  });

  test('can be restored after a changed query has failed online', async () => {
    await launchAndList(FREE_AND_PAID);
    phone.network.failRequests(ROUTE);
    await toggleFreeOnly();

    await pressButton('Show saved search');

    await expectListedTitles(['Free', 'Paid']);
  });

  test.each([true, false])('omits a hidden organiser when isOnline is %s', async (isOnline) => {
    await launchAndList([{ title: 'Concert' }, { title: 'Spam', organiserId: 'spammer' }]);
    writeStoredState('hiddenOrganisers', { organisers: [{ id: 'spammer', name: 'Spammer' }] });
    await phone.setOnline(isOnline);

    await phone.launchApp();
    await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());

    await expectListedTitles(['Concert']);
  });

  test('corrupt stored fields are reset, and the readable ones kept', async () => {
    writeStoredState('searchQuery', { freeOnly: true, radiusKm: 0, dateRange: { dateTo: 7 } });
    writeStoredState('searchOrigin', { origin: { source: 'picked', lat: 'north' } });
    writeStoredState('searchResults', { cachedResults: { scheduled: { items: [null] } } });

    await launchAndList(FREE_AND_PAID);

    await expectListedTitles(['Free']);
  });
});
