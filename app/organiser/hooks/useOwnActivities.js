import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { getOwnActivitiesKey, keepFirstPage } from '../services/activityQueries.js';

// An activity that another phone edits between two page loads can be in both pages.
function selectActivities({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Returns the paged list of the organiser's activities. statusFilter is a display status or `all`. */
export default function useOwnActivities(userId, statusFilter) {
  const { apiClient, queryClient } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = useMemo(
    () => [...getOwnActivitiesKey(userId), statusFilter],
    [statusFilter, userId],
  );
  const status = statusFilter === 'all' ? null : statusFilter;
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      apiClient.callAsMember('listOwnActivities', { status, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectActivities,
  });

  // The list opens at its top the next time, so the later pages would be fetched again for nothing.
  useEffect(
    () => () => {
      queryClient.setQueryData(queryKey, keepFirstPage);
    },
    [queryClient, queryKey],
  );

  async function refresh() {
    setIsRefreshing(true);
    queryClient.setQueryData(queryKey, keepFirstPage);
    await query.refetch();
    setIsRefreshing(false);
  }

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Joins a running refetch first, which fetchNextPage would otherwise cancel.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage();
  }

  return {
    activities: query.data,
    error: query.isFetchNextPageError ? null : query.error,
    nextPageError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    isLoadingNextPage: query.isFetchingNextPage,
    isRefreshing,
    refresh,
    retry: () => query.refetch(),
    loadNextPage,
  };
}
