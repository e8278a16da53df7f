import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { RESULTS_STALE_TIME_MS } from './useResultSection.js';

const STALE_SEARCH_QUERIES = {
  queryKey: ['search'],
  type: 'active',
  predicate: (query) => query.isStaleByTime(RESULTS_STALE_TIME_MS),
};

/** When the screen regains focus, refetches the visible search if it is old, invalidated or failed. */
export default function useRefreshOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(STALE_SEARCH_QUERIES, { cancelRefetch: false });
    }, [queryClient]),
  );
}
