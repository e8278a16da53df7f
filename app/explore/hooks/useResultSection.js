import { useInfiniteQuery } from '@tanstack/react-query';

import useServices from '../../common/hooks/useServices.js';
import { getSearchKey } from '../utils/searchQuery.js';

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

/** Pages through the matches that are, or are not, long-running. */
export default function useResultSection(searchFilters, { isLongRunning }) {
  const { apiClient, clock } = useServices();

  async function fetchPage({ pageParam: cursor }) {
    const body = { ...searchFilters, isLongRunning, cursor };
    const page = await apiClient.callPublic('searchActivities', body);
    return { ...page, fetchedAt: clock.now().toISOString() };
  }

  const pagesQuery = useInfiniteQuery({
    queryKey: ['search', 'results', getSearchKey(searchFilters), { isLongRunning }],
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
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
