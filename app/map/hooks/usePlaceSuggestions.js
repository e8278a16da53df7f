import { LIMITS, searchPlaces } from '@cercavila/functions/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import useIsOnline from '../../common/hooks/useIsOnline.js';
import useServices from '../../common/hooks/useServices.js';

const STALE_TIME_MS = 5 * 60 * 1000;

/** Returns the bundled index's matches at once, and then those of `geocode`, which add venues. */
export default function usePlaceSuggestions(typedText) {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  // A saved address can be longer than `geocode` accepts.
  const searchText = typedText.trim().slice(0, LIMITS.searchTextLength.max);
  const localResults = useMemo(() => searchPlaces(searchText), [searchText]);
  const { data, isError, isFetching } = useQuery({
    queryKey: ['geocode', searchText],
    queryFn: () => apiClient.callPublic('geocode', { searchText }),
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
  });

  return {
    suggestions: data?.results ?? localResults,
    isFetching,
    areVenuesUnavailable: !data && (isError || !isOnline),
  };
}
