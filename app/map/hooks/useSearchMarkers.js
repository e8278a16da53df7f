import { keepPreviousData, useQuery } from '@tanstack/react-query';

import useIsOnline from '../../common/hooks/useIsOnline.js';
import useServices from '../../common/hooks/useServices.js';

const NO_ITEMS = [];

/**
 * Returns the `items` to draw. Offline or after a failure they are cachedActivities if there are
 * any (`isCached`), since only those can be opened.
 */
export default function useSearchMarkers(searchFilters, cachedActivities = NO_ITEMS) {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['search', 'markers', searchFilters],
    queryFn: async () => (await apiClient.callPublic('searchMarkers', searchFilters)).items,
    enabled: isOnline,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  const isCached = (!isOnline || error !== null) && cachedActivities.length > 0;

  return {
    items: isCached ? cachedActivities : (data ?? NO_ITEMS),
    isCached,
    isOnline,
    isFetching,
    error,
    retry: refetch,
  };
}
