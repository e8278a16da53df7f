import { uuidSchema } from '@cercavila/functions/domain';
import { useQuery } from '@tanstack/react-query';

import useServices from '../../common/hooks/useServices.js';
import useFavouriteEntry from '../../favourites/hooks/useFavouriteEntry.js';
import { getActivityQueryKey } from '../utils/getActivityQueryKey.js';

async function fetchActivity({ apiClient, queryClient }, id) {
  // A deep link can carry any text as its id.
  if (!uuidSchema.safeParse(id).success) return null;
  try {
    return (await apiClient.callPublic('getActivity', { id })).activity;
  } catch (error) {
    if (error.code !== 'activity_not_found') throw error;
    // Search results can still list the activity.
    queryClient.invalidateQueries({ queryKey: ['search'] });
    return null;
  }
}

/**
 * Returns `{ activity, status, error, refetch }`. `activity` is null if it is not available. Until
 * the query has data, as after a deep link, a favourite is shown from its stored copy.
 */
export default function useActivity(activityId) {
  const services = useServices();
  const storedActivity = useFavouriteEntry(activityId, (entry) =>
    entry?.isWithdrawn ? undefined : entry?.activity,
  );
  const { data, status, error, refetch } = useQuery({
    queryKey: getActivityQueryKey(activityId),
    queryFn: () => fetchActivity(services, activityId),
  });
  return { activity: data === undefined ? storedActivity : data, status, error, refetch };
}
