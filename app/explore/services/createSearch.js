import { getMadridDay } from '@cercavila/functions/domain';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import {
  cachedResultsSchema,
  hasMatches,
  isSameSelection,
  truncateForStorage,
} from '../utils/cachedResults.js';
import { DEFAULT_QUERY, querySchema } from '../utils/searchQuery.js';
import { createOriginTracker } from './createOriginTracker.js';

/** Returns Explore's persisted state: the query, the origin and the last results. */
export function createSearch({ storage, location, hiddenOrganisers, queryClient }) {
  const { store: originStore, ...originActions } = createOriginTracker({ storage, location });
  const queryStore = createPersistedStore({
    storage,
    name: 'searchQuery',
    version: 1,
    fieldSchemas: querySchema.shape,
    initialState: DEFAULT_QUERY,
  });
  const cacheStore = createPersistedStore({
    storage,
    name: 'searchResults',
    version: 1,
    fieldSchemas: { cachedResults: cachedResultsSchema.nullable() },
    initialState: { cachedResults: null },
  });

  // The key of the results omits the hidden organisers. Explore refetches when it regains focus.
  hiddenOrganisers.store.subscribe(() =>
    queryClient.invalidateQueries({ queryKey: ['search', 'results'], refetchType: 'none' }),
  );

  /** Another search without matches, such as a mistyped word, leaves the cache as it is. */
  function cacheResults(results) {
    const { cachedResults } = cacheStore.getState();
    const isRefresh =
      cachedResults && isSameSelection(cachedResults, results, getMadridDay(results.fetchedAt));
    if (!isRefresh && !hasMatches(results)) return;
    cacheStore.setState({ cachedResults: truncateForStorage(results) });
  }

  /** Selects the query and origin of the cached results again. */
  function restoreCachedSearch() {
    const { query, origin } = cacheStore.getState().cachedResults;
    queryStore.setState(query);
    originStore.setState({ origin });
  }

  return {
    queryStore,
    originStore,
    cacheStore,
    ...originActions,
    updateQuery: (fields) => queryStore.setState(fields),
    resetQuery: () => queryStore.setState(DEFAULT_QUERY),
    cacheResults,
    restoreCachedSearch,
  };
}
