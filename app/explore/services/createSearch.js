import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { cachedResultsSchema, truncateForStorage } from '../utils/cachedResults.js';
import { DEFAULT_QUERY, querySchema } from '../utils/searchQuery.js';
import { createOriginTracker } from './createOriginTracker.js';

/** Returns Explore's persisted state: the query, the origin and the last results. */
export function createSearch({ storage, location }) {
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

  function cacheResults(results) {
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
