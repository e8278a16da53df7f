import { getDistanceKm } from '@cercavila/functions/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import useServices from '../../common/hooks/useServices.js';

const PAGE_SIZE = 50;
// Returning from an activity's detail does not reload every page.
const STALE_TIME_MS = 5 * 60 * 1000;

/** Adds distanceKm, and drops the organisers that the user hid after tapping the marker. */
function toSearchResults(activities, { originLat, originLng, excludedOrganiserIds = [] }) {
  const origin = { lat: originLat, lng: originLng };
  return activities
    .filter(({ organiserId }) => !excludedOrganiserIds.includes(organiserId))
    .map((activity) => ({ ...activity, distanceKm: getDistanceKm(origin, activity) }));
}

/** Loads the activities of a cluster's items, a page at a time. Cached items are already whole. */
export default function useClusterActivities({ items, isCached }, searchFilters) {
  const { apiClient } = useServices();
  const ids = items.map(({ id }) => id);
  const query = useInfiniteQuery({
    queryKey: ['search', 'markers', 'activities', ids],
    queryFn: ({ pageParam: offset }) =>
      apiClient.callPublic('getActivities', { ids: ids.slice(offset, offset + PAGE_SIZE) }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages, offset) =>
      offset + PAGE_SIZE < ids.length ? offset + PAGE_SIZE : null,
    enabled: !isCached,
    staleTime: STALE_TIME_MS,
  });
  if (isCached) return { activities: toSearchResults(items, searchFilters) };

  const loadedActivities = query.data?.pages.flatMap((page) => page.items) ?? [];
  return {
    activities: toSearchResults(loadedActivities, searchFilters),
    isPending: query.isPending,
    isFetching: query.isFetching,
    error: query.error,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
    retry: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
  };
}
