import { RESULTS_STALE_TIME_MS } from '@cercavila/app/explore/hooks/useResultSection.js';
import { act, screen, waitFor } from '@testing-library/react-native';

import { addFavourite, getRemoveFavouriteLabel, openActivity } from '../testing/activityActions.js';
import { signInWithEmail } from '../testing/authActions.js';
import {
  expectListedTitle,
  expectListedTitles,
  getListedTitles,
  pullToRefresh,
  scrollResultsTo,
  selectDateShortcut,
  toggleFreeOnly,
} from '../testing/exploreActions.js';
import { buildSeries, setUpExploreFlow } from '../testing/setUpExploreFlow.js';
import { openTab, pressButton } from '../testing/userActions.js';

// The artwork's paths are most of a card's elements, and slow every query of a long list.
jest.mock('@cercavila/app/activity/components/CategoryArtwork.js', () => 'CategoryArtwork');

const { backend, phone, launchAndList, readStoredJson, writeStoredState } = setUpExploreFlow();

const ROUTE = 'searchActivities';
const EXHIBITION = { startAt: '2026-12-01T09:00Z', endAt: '2027-03-01T19:00Z' };
const FREE_AND_PAID = [{ title: 'Free' }, { title: 'Paid', isFree: false, priceEur: 10 }];

async function leaveAndReturn() {
  await openTab('Favourites');
  await openTab('Explore');
}

describe('list', () => {
  test('a collapsed Ongoing section expands and pages by its own button', async () => {
    await launchAndList([...buildSeries(21, EXHIBITION), { title: 'Concert' }]);
    await expectListedTitles(['Concert']);

    await pressButton('Ongoing · 21');
    await expectListedTitle('Activity 0');
    await scrollResultsTo(1500);
    await pressButton('Show more');

    await expectListedTitle('Activity 20');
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
    expect(getListedTitles()).toContain('Activity 19');

    restoreNetwork();
    await pressButton('Retry');
    await expectListedTitle('Activity 20');
  });

  test('pull to refresh lists a new activity', async () => {
    await launchAndList([{ title: 'Old' }]);
    await backend.createPublishedActivity({ title: 'New' });

    await pullToRefresh();

    await expectListedTitles(['Old', 'New']);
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
    expect(readStoredJson('searchResults')).not.toContain('Paid');
  });
});

describe('regaining focus', () => {
  test('requests nothing while the results are fresh', async () => {
    await launchAndList([{ title: 'Concert' }]);
    const requestCount = phone.network.getRequests(ROUTE).length;

    await leaveAndReturn();
    await phone.resumeApp();

    expect(phone.network.getRequests(ROUTE)).toHaveLength(requestCount);
  });

  test('refreshes stale results at the same scroll position', async () => {
    await launchAndList(buildSeries(22));
    await scrollResultsTo(1400);
    await expectListedTitle('Activity 21');
    await backend.createPublishedActivity({ title: 'New', distanceKm: 20 });

    // TanStack Query reads Date.now, not the app's clock.
    const dateNow = jest
      .spyOn(Date, 'now')
      .mockReturnValue(new Date().getTime() + RESULTS_STALE_TIME_MS);
    await leaveAndReturn().finally(() => dateNow.mockRestore());

    await expectListedTitle('New');
  });

  test('lists an organiser that is no longer hidden', async () => {
    writeStoredState('hiddenOrganisers', { organisers: [{ id: 'choir', name: 'Choir' }] });
    await launchAndList([{ title: 'Fair' }, { title: 'Concert', organiserId: 'choir' }]);
    await openTab('Account');
    await pressButton(/^Hidden organisers/);
    await pressButton(/^Show/);

    await openTab('Explore');

    await expectListedTitles(['Fair', 'Concert']);
  });

  test('after sign-in keeps the scroll position and the filters, though the phone moved', async () => {
    await launchAndList(buildSeries(21));
    await toggleFreeOnly();
    await expectListedTitle('Activity 0');
    await scrollResultsTo(1400);
    await expectListedTitle('Activity 20');
    await addFavourite('Activity 20');

    phone.dependencies.location.moveTo({ lat: 41.83, lng: 1.56 });
    await phone.resumeApp();
    await signInWithEmail(await backend.createMember());

    expect(await screen.findByLabelText(getRemoveFavouriteLabel('Activity 20'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Free only')).toBeChecked();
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

    await screen.findByText('Couldn’t update');
    await expectListedTitles(['Concert']);
    const requestCount = phone.network.getRequests(ROUTE).length;
    await pressButton('Retry');
    expect(phone.network.getRequests(ROUTE).length).toBeGreaterThan(requestCount);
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
});

describe('offline, the cache', () => {
  test('is named and dated, and omits what has ended, until the reconnect', async () => {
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

  test('stays under its own town after the phone has moved', async () => {
    await launchAndList([{ title: 'Concert' }]);
    await phone.setOnline(false);
    phone.dependencies.location.moveTo({ lat: 42.5, lng: 0.85 });

    await phone.launchApp();

    await expectListedTitles(['Concert']);
    expect(screen.getByRole('alert')).toHaveTextContent(/Pinós/);
  });

  test('is not listed for a changed query, and can be restored', async () => {
    await launchAndList(FREE_AND_PAID);
    await phone.setOnline(false);

    await toggleFreeOnly();
    await screen.findByText(/^A new search needs a connection/);
    await expectListedTitles([]);

    await pressButton('Show saved search');
    await expectListedTitles(['Free', 'Paid']);
    expect(screen.getByRole('checkbox', { name: 'Free only' })).not.toBeChecked();
  });

  test('opens Saturday’s activity of a second page offline, after an online restart', async () => {
    await launchAndList(buildSeries(21, { startAt: '2027-01-16T17:00Z' }));
    await selectDateShortcut('This weekend');
    await expectListedTitle('Activity 0');
    await scrollResultsTo(1400);
    await expectListedTitle('Activity 20');
    backend.clock.setNow('2027-01-16T08:00Z');
    await phone.launchApp();
    await waitFor(() => expect(readStoredJson('searchResults')).toContain('2027-01-16T08:00'));

    await phone.setOnline(false);
    await phone.launchApp();
    await expectListedTitle('Activity 0');
    await scrollResultsTo(1400);
    await openActivity('Activity 20');

    expect(screen.getByRole('heading', { name: 'Activity 20' })).toBeOnTheScreen();
  });

  test('was not replaced by another search that had no matches', async () => {
    await launchAndList([{ title: 'Paid', isFree: false, priceEur: 10 }]);
    await toggleFreeOnly();
    await screen.findByText(/^No activities match/);
    await phone.setOnline(false);

    await phone.launchApp();
    await pressButton('Show saved search');

    await expectListedTitles(['Paid']);
  });
});
