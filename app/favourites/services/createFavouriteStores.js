import { z } from 'zod';

import { createStoredListSchema } from '../../activity/utils/createStoredListSchema.js';
import { storedActivitySchema } from '../../activity/utils/storedActivitySchema.js';
import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { indexEntries } from '../utils/favouriteEntries.js';
import { fitStorageBudget } from '../utils/fitStorageBudget.js';

const userIdSchema = z.string().nullable();
const entrySchema = z.object({
  id: z.string(),
  activity: storedActivitySchema.nullable().catch(null),
  isWithdrawn: z.boolean(),
});
const entriesByIdSchema = z
  .record(z.string(), z.unknown())
  .transform(Object.values)
  .pipe(createStoredListSchema(entrySchema))
  .transform(indexEntries);
const changeSchema = z.object({ activityId: z.string(), isFavourite: z.boolean() });

const EMPTY_CACHE = { userId: null, entriesById: {}, hasLoadedList: false };
const EMPTY_QUEUE = { userId: null, changes: [] };

/**
 * Returns the stores of one user's favourites: cacheStore has the entries as the user sees them,
 * and queueStore the changes that the server lacks, oldest first. They have separate storage keys,
 * so that a cache which fails to be written or read loses no change.
 */
export function createFavouriteStores({ storage, clock }) {
  const cacheStore = createPersistedStore({
    storage,
    name: 'favourites',
    version: 1,
    fieldSchemas: {
      userId: userIdSchema,
      entriesById: entriesByIdSchema,
      hasLoadedList: z.boolean(),
    },
    initialState: EMPTY_CACHE,
  });
  cacheStore.persist.setOptions({
    partialize: ({ userId, entriesById, hasLoadedList }) => ({
      userId,
      entriesById: fitStorageBudget(entriesById, clock.now()),
      hasLoadedList,
    }),
  });

  const queueStore = createPersistedStore({
    storage,
    name: 'favouriteQueue',
    version: 1,
    fieldSchemas: { userId: userIdSchema, changes: createStoredListSchema(changeSchema) },
    initialState: EMPTY_QUEUE,
  });

  /** Empties each store that belongs to another user than userId. Resolves once that is stored. */
  function setOwner(userId) {
    const resetStore = (store, emptyState) =>
      store.getState().userId === userId ? null : store.setState({ ...emptyState, userId });
    return Promise.all([resetStore(queueStore, EMPTY_QUEUE), resetStore(cacheStore, EMPTY_CACHE)]);
  }

  const hydration = Promise.all([cacheStore.hydration, queueStore.hydration]);
  return { cacheStore, queueStore, setOwner, hydration };
}
