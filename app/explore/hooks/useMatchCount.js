import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import useServices from '../../common/hooks/useServices.js';
import { filtersFormSchema } from '../utils/filtersForm.js';
import { buildSearchFilters } from '../utils/searchQuery.js';
import useDebouncedValue from './useDebouncedValue.js';

const DEBOUNCE_DELAY_MS = 200;

/** Returns how many activities match the filters form, or null if it is invalid or the call fails. */
export default function useMatchCount(control, searchParameters) {
  const { apiClient } = useServices();
  const formValues = useDebouncedValue(useWatch({ control }), DEBOUNCE_DELAY_MS);
  const { success: isValid, data: filters } = filtersFormSchema.safeParse(formValues);
  const query = { ...searchParameters.query, ...filters };
  const searchFilters = buildSearchFilters(query, searchParameters);

  const { data } = useQuery({
    queryKey: ['search', 'count', searchFilters],
    queryFn: () => apiClient.callPublic('searchActivities', { ...searchFilters, limit: 1 }),
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  return isValid && data ? data.totalCount : null;
}
