import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';
import { hasMatches, isSameSelection } from '../utils/cachedResults.js';
import useCurrentResults from './useCurrentResults.js';
import useResultSection from './useResultSection.js';

/** Returns null for an empty cache, which says nothing about today's matches. */
function useCachedResults(searchParameters) {
  const storedResults = useStore(useServices().search.cacheStore, (state) => state.cachedResults);
  const results = useCurrentResults(storedResults, searchParameters);
  return results && hasMatches(results) ? results : null;
}

/** Joins the two sections once both have arrived, and caches them. */
function useFetchedResults({ ongoing, scheduled }, searchParameters) {
  const { search } = useServices();
  const { query, origin } = searchParameters;
  const results = useMemo(() => {
    if (!ongoing.data || !scheduled.data) return null;
    const { fetchedAt } = scheduled.data;
    return { query, origin, fetchedAt, ongoing: ongoing.data, scheduled: scheduled.data };
  }, [query, origin, ongoing.data, scheduled.data]);

  useEffect(() => {
    if (results) search.cacheResults(results);
  }, [search, results]);

  return useCurrentResults(results, searchParameters);
}

/**
 * Fetches and caches the matches of searchParameters (the result of useSearchParameters).
 *
 * `results` are the fetched ones or, until they arrive, the cached ones of the same selection
 * (`isFromCache`), or null. `cachedResults` can be those of another selection.
 */
export default function useSearchResults(searchParameters) {
  const { searchFilters, today } = searchParameters;
  const cachedResults = useCachedResults(searchParameters);
  const isCached =
    cachedResults !== null && isSameSelection(cachedResults, searchParameters, today);
  const fallbackResults = isCached ? cachedResults : null;
  const ongoing = useResultSection('ongoing', searchFilters, fallbackResults);
  const scheduled = useResultSection('scheduled', searchFilters, fallbackResults);
  const fetchedResults = useFetchedResults({ ongoing, scheduled }, searchParameters);

  return {
    results: fetchedResults ?? fallbackResults,
    isFromCache: isCached && !fetchedResults,
    cachedResults,
    sections: { ongoing, scheduled },
    error: scheduled.error ?? ongoing.error,
    isFetching: scheduled.isFetching || ongoing.isFetching,
    refetch: () => Promise.all([ongoing.refetch(), scheduled.refetch()]),
  };
}
