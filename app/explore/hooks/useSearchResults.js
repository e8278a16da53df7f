import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';
import { hasItems, isSameSelection, removeStaleItems } from '../utils/cachedResults.js';
import useResultSection from './useResultSection.js';

/**
 * Fetches and caches the matches of searchParameters (the result of useSearchParameters).
 *
 * `results` are the fetched ones or, until both sections arrive, the cached ones of the same
 * selection (`isFromCache`), or null. `cachedResults` can be those of another selection.
 */
export default function useSearchResults(searchParameters) {
  const { query, origin, excludedOrganiserIds, searchFilters } = searchParameters;
  const { search, clock } = useServices();
  const ongoing = useResultSection(searchFilters, { isLongRunning: true });
  const scheduled = useResultSection(searchFilters, { isLongRunning: false });
  const storedResults = useStore(search.cacheStore, (state) => state.cachedResults);
  const minuteStartMs = startOfMinute(clock.now()).getTime();

  const fetchedResults = useMemo(() => {
    if (!ongoing.data || !scheduled.data) return null;
    const { fetchedAt } = scheduled.data;
    return { query, origin, fetchedAt, ongoing: ongoing.data, scheduled: scheduled.data };
  }, [query, origin, ongoing.data, scheduled.data]);

  useEffect(() => {
    if (fetchedResults) search.cacheResults(fetchedResults);
  }, [search, fetchedResults]);

  const latestResults = fetchedResults ?? storedResults;
  const currentResults = useMemo(() => {
    const now = new Date(minuteStartMs);
    return latestResults && removeStaleItems(latestResults, { now, excludedOrganiserIds });
  }, [latestResults, minuteStartMs, excludedOrganiserIds]);

  return {
    ...(fetchedResults
      ? { results: currentResults }
      : selectCachedResults(currentResults, searchParameters)),
    sections: { ongoing, scheduled },
    error: scheduled.error ?? ongoing.error,
    isFetching: scheduled.isFetching || ongoing.isFetching,
    refetch: () => Promise.all([ongoing.refetch(), scheduled.refetch()]),
  };
}

function selectCachedResults(cachedResults, searchParameters) {
  // An empty cache says nothing about today's matches.
  if (!cachedResults || !hasItems(cachedResults)) return { results: null };
  const isFromCache = isSameSelection(cachedResults, searchParameters);
  return { results: isFromCache ? cachedResults : null, isFromCache, cachedResults };
}
