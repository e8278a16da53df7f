import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { mergeListResponse, omitEntry } from '../utils/favouriteEntries.js';

const PERMANENT_FAILURE_STATUSES = [400, 403, 404];
const RETRY_DELAY_MS = { min: 2000, max: 60_000 };

/**
 * Returns the worker that sends the queue and loads the list. It makes one request at a time, so
 * every change newer than a list response is still in the queue when that response arrives.
 * `statusStore` has the `error` of the last run. onSynced follows each response that leaves the
 * queue empty.
 */
export function createFavouriteSync({
  apiClient,
  session,
  cacheStore,
  queueStore,
  onChangeRejected,
  onSynced,
}) {
  const statusStore = createStore(() => ({ error: null }));
  let lastRun = Promise.resolve();
  let isRunScheduled = false;
  let isListStale = false;
  let isDisposed = false;
  let retryDelayMs = RETRY_DELAY_MS.min;
  let retryTimer;

  const getOwnerId = () => queueStore.getState().userId;
  const getChanges = () => queueStore.getState().changes;

  function canSendRequests() {
    const isOwnerSignedIn = session.store.getState().user?.id === getOwnerId();
    return isOwnerSignedIn && onlineManager.isOnline() && !isDisposed;
  }

  function revertChange({ activityId }, error) {
    const { entriesById } = cacheStore.getState();
    cacheStore.setState({ entriesById: omitEntry(entriesById, activityId) });
    // The list brings back a favourite whose removal was rejected.
    isListStale = true;
    onChangeRejected(error, entriesById[activityId]?.activity);
  }

  async function sendChange(change) {
    const routeName = change.isFavourite ? 'addFavourite' : 'removeFavourite';
    try {
      await apiClient.callAsMember(routeName, { activityId: change.activityId });
    } catch (error) {
      if (!PERMANENT_FAILURE_STATUSES.includes(error.status)) throw error;
      if (getChanges().includes(change)) revertChange(change, error);
    }
    if (isDisposed) return;
    queueStore.setState({ changes: getChanges().filter((other) => other !== change) });
  }

  async function loadList() {
    const ownerId = getOwnerId();
    // Cleared first, so that a refresh during this request gets a newer response.
    isListStale = false;
    const response = await apiClient.callAsMember('listFavourites').catch((error) => {
      isListStale = true;
      throw error;
    });
    if (isDisposed || getOwnerId() !== ownerId) return;
    cacheStore.setState(({ entriesById }) => ({
      entriesById: mergeListResponse(response, entriesById, getChanges()),
      hasLoadedList: true,
    }));
  }

  function scheduleRetry() {
    if (!canSendRequests() || getChanges().length === 0) return;
    retryTimer = setTimeout(flushQueue, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, RETRY_DELAY_MS.max);
  }

  async function sendRequests() {
    clearTimeout(retryTimer);
    statusStore.setState({ error: null });
    try {
      while (canSendRequests() && (getChanges().length > 0 || isListStale)) {
        const [change] = getChanges();
        await (change ? sendChange(change) : loadList());
        retryDelayMs = RETRY_DELAY_MS.min;
        if (getChanges().length === 0) onSynced();
      }
    } catch (error) {
      statusStore.setState({ error });
      scheduleRetry();
    }
  }

  /** Schedules a run after the current one, unless one is scheduled. Never rejects. */
  function flushQueue() {
    if (isRunScheduled) return lastRun;
    isRunScheduled = true;
    lastRun = lastRun.then(() => {
      isRunScheduled = false;
      return sendRequests();
    });
    return lastRun;
  }

  /** Sends the queue, then loads the list. Never rejects. */
  function refreshList() {
    isListStale = true;
    return flushQueue();
  }

  function dispose() {
    isDisposed = true;
    clearTimeout(retryTimer);
  }

  return { statusStore, flushQueue, refreshList, dispose };
}
