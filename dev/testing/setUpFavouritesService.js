import { setImmediate } from 'node:timers/promises';

import { createI18n } from '@cercavila/app/common/i18n/createI18n.js';
import { createFavourites } from '@cercavila/app/favourites/services/createFavourites.js';
import { buildPublishedActivity } from '@cercavila/functions/testing/activityFactories.js';
import { createFakeClock } from '@cercavila/functions/testing/createFakeClock.js';
import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createMemoryStorage } from '../fakes/createMemoryStorage.js';

const clock = createFakeClock();
const i18n = createI18n(createStore(() => ({ selectedLanguage: 'en' })));

export const buildActivity = (id, overrides) =>
  buildPublishedActivity(clock.now(), { id, ...overrides });

/** Resolves once every promise that needs no timer has settled. */
export const flushPromises = () => setImmediate();

/** Returns the favourite routes, in memory. `activityIds` holds the stored favourites. */
function createFakeServer() {
  const activityIds = new Set();
  async function handleCall(routeName, { activityId } = {}) {
    if (routeName === 'addFavourite') activityIds.add(activityId);
    if (routeName === 'removeFavourite') activityIds.delete(activityId);
    return { items: [...activityIds].map((id) => buildActivity(id)), unavailableIds: [] };
  }
  return { activityIds, handleCall };
}

/**
 * Returns a fixture with `favourites` on a fake session, server and storage, which lets a test
 * order every response. The user `anna` is signed in and has loaded her empty list.
 */
export function setUpFavouritesService() {
  const fixture = {
    getFavouriteIds: () => Object.keys(fixture.favourites.cacheStore.getState().entriesById),
    getSentChanges: () =>
      fixture.callAsMember.mock.calls
        .filter(([routeName]) => routeName !== 'listFavourites')
        .map(([routeName, { activityId }]) => `${routeName} ${activityId}`),
    setOnline(isOnline) {
      onlineManager.setOnline(isOnline);
      return flushPromises();
    },
    setUserId(id) {
      fixture.session.store.setState({ user: id && { id } });
      return flushPromises();
    },
    restartService() {
      const { callAsMember, session, storage } = fixture;
      fixture.favourites?.dispose();
      fixture.favourites = createFavourites({
        apiClient: { callAsMember },
        i18n,
        clock,
        session,
        storage,
      });
      return flushPromises();
    },
    resetFixture() {
      onlineManager.setOnline(true);
      fixture.server = createFakeServer();
      fixture.callAsMember = jest.fn(fixture.server.handleCall);
      fixture.storage = createMemoryStorage();
      fixture.session = {
        store: createStore(() => ({ user: { id: 'anna' } })),
        onUserDataClear(listener) {
          fixture.clearUserData = listener;
          return () => {};
        },
      };
      return fixture.restartService();
    },
  };

  beforeEach(() => fixture.resetFixture());
  afterEach(() => fixture.favourites.dispose());
  return fixture;
}
