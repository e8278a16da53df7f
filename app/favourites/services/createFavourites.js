import { ApiError, getLocalisedText, LIMITS } from '@cercavila/functions/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { getErrorMessage } from '../../common/i18n/errorMessages.js';
import { showToast } from '../../common/utils/showToast.js';
import { createEntry, omitEntry } from '../utils/favouriteEntries.js';
import { createFavouriteStores } from './createFavouriteStores.js';
import { createFavouriteSync } from './createFavouriteSync.js';
import { createPhotoPrefetcher } from './createPhotoPrefetcher.js';

/**
 * Returns the favourites of the signed-in user. `add` and `remove` change cacheStore without
 * waiting for the network, and queue the change for the server.
 */
export function createFavourites({ apiClient, clock, i18n, session, storage }) {
  const { cacheStore, queueStore, setOwner, hydration } = createFavouriteStores({ storage, clock });
  const prefetchPhotos = createPhotoPrefetcher(clock);
  const sync = createFavouriteSync({
    apiClient,
    session,
    cacheStore,
    queueStore,
    onChangeRejected: showRejection,
    onSynced: () => prefetchPhotos(cacheStore.getState().entriesById),
  });

  /** A rejection can arrive long after the change, so it names addedActivity. A removal has none. */
  function showRejection(error, addedActivity) {
    const reason = getErrorMessage(i18n.t, error);
    const title = addedActivity && getLocalisedText(addedActivity, i18n.language).title;
    showToast(title ? i18n.t('favourites.notSaved', { title, reason }) : reason, {
      tone: 'danger',
    });
  }

  /** Only the last change of an activity matters, so it replaces the earlier one in the queue. */
  function applyChange(change, entriesById) {
    // The Undo of a toast can outlive a sign-out.
    if (queueStore.getState().userId === null) return;
    queueStore.setState(({ changes }) => ({
      changes: [...changes.filter(({ activityId }) => activityId !== change.activityId), change],
    }));
    cacheStore.setState({ entriesById });
    sync.flushQueue();
  }

  async function addFavourite(activity) {
    await hydration;
    const entriesById = {
      ...cacheStore.getState().entriesById,
      [activity.id]: createEntry(activity),
    };
    if (Object.keys(entriesById).length > LIMITS.maxFavouritesPerMember) {
      showRejection(new ApiError('favourite_limit', 'maxFavouritesPerMember is reached'), activity);
      return;
    }
    applyChange({ activityId: activity.id, isFavourite: true }, entriesById);
  }

  async function removeFavourite(activityId) {
    await hydration;
    const entriesById = omitEntry(cacheStore.getState().entriesById, activityId);
    applyChange({ activityId, isFavourite: false }, entriesById);
  }

  /** Without a user the stores keep their owner, whose session may only have lapsed. */
  async function handleUserChange() {
    await hydration;
    const { user } = session.store.getState();
    if (!user) return;
    setOwner(user.id);
    sync.refreshList();
  }

  handleUserChange();
  const cleanups = [
    session.store.subscribe(({ user }, previousState) => {
      if (user?.id !== previousState.user?.id) handleUserChange();
    }),
    session.onUserDataClear(() => hydration.then(() => setOwner(null))),
    onlineManager.subscribe(sync.flushQueue),
    focusManager.subscribe(sync.flushQueue),
    sync.dispose,
  ];

  return {
    cacheStore,
    statusStore: sync.statusStore,
    add: addFavourite,
    remove: removeFavourite,
    refreshList: () => hydration.then(sync.refreshList),
    hasPendingChanges: () => queueStore.getState().changes.length > 0,
    dispose: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
