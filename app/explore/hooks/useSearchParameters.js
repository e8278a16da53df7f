import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import useServices from '../../common/hooks/useServices.js';
import useToday from '../../common/hooks/useToday.js';
import { buildSearchFilters, removePastDays } from '../utils/searchQuery.js';

const selectQuery = ({ isHydrated, ...query }) => query;

/** Returns `{ query, origin, today, excludedOrganiserIds }` and the `searchFilters` that they yield. */
export default function useSearchParameters() {
  const { search, hiddenOrganisers } = useServices();
  const storedQuery = useStore(search.queryStore, useShallow(selectQuery));
  const origin = useStore(search.originStore, (state) => state.origin);
  const organisers = useStore(hiddenOrganisers.store, (state) => state.organisers);
  const today = useToday();

  return useMemo(() => {
    const query = removePastDays(storedQuery, today);
    const context = { origin, today, excludedOrganiserIds: organisers.map(({ id }) => id) };
    return { query, ...context, searchFilters: buildSearchFilters(query, context) };
  }, [storedQuery, origin, organisers, today]);
}
