import { LIMITS } from '@cercavila/functions/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import useServices from '../../common/hooks/useServices.js';
import { getSearchKey } from '../utils/searchQuery.js';

// A refresh requests every loaded page again, which is too much for each return from a detail.
export const RESULTS_STALE_TIME_MS = 5 * 60_000;

/** The first page replaces the cached items, on screen and in storage, so it must cover them. */
function getFirstPageLimit(cachedItems = []) {
  return Math.min(Math.max(cachedItems.length, LIMITS.pageSize.default), LIMITS.pageSize.max);
}

function mergePages({ pages }) {
  // An activity that was rescheduled between two requests is on both pages; the later one is right.
  const itemsById = new Map();
  for (const item of pages.flatMap((page) => page.items)) {
    itemsById.delete(item.id);
    itemsById.set(item.id, item);
  }
  const { totalCount, widerRadius, nextCursor } = pages.at(-1);
  return {
    items: [...itemsById.values()],
    totalCount,
    widerRadius,
    hasNextPage: nextCursor !== null,
    fetchedAt: pages[0].fetchedAt,
  };
}

/**
 * Pages through one section of the matches.
 * @param {'ongoing' | 'scheduled'} sectionName The long-running matches, or the rest.
 * @param {object | null} cachedResults Those of the same search.
 */
export default function useResultSection(sectionName, searchFilters, cachedResults) {
  const { apiClient, clock } = useServices();

  async function fetchPage({ pageParam }) {
    const body = { ...searchFilters, ...pageParam, isLongRunning: sectionName === 'ongoing' };
    const page = await apiClient.callPublic('searchActivities', body);
    return { ...page, fetchedAt: clock.now().toISOString() };
  }

  const pagesQuery = useInfiniteQuery({
    queryKey: ['search', 'results', getSearchKey(searchFilters), sectionName],
    queryFn: fetchPage,
    initialPageParam: { limit: getFirstPageLimit(cachedResults?.[sectionName].items) },
    getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
    select: mergePages,
    staleTime: RESULTS_STALE_TIME_MS,
  });
  const { data, isFetching, isRefetching, isFetchNextPageError, refetch } = pagesQuery;
  const error = isFetching ? null : pagesQuery.error;

  async function loadNextPage() {
    if (!data?.hasNextPage) return;
    // A query runs one fetch at a time, so a running refresh must finish first.
    if (isRefetching) await refetch({ cancelRefetch: false });
    await pagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  return {
    data,
    isFetching,
    error: isFetchNextPageError ? null : error,
    nextPageError: isFetchNextPageError ? error : null,
    refetch,
    loadNextPage,
  };
}
