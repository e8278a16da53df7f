import { uuidSchema } from '@cercavila/functions/domain';
import { useQuery } from '@tanstack/react-query';

import useServices from '../../common/hooks/useServices.js';
import { getActivityQueryKey } from '../utils/getActivityQueryKey.js';

async function fetchActivity(apiClient, id) {
  // A deep link can carry any text as its id.
  if (!uuidSchema.safeParse(id).success) return null;
  try {
    return (await apiClient.callPublic('getActivity', { id })).activity;
  } catch (error) {
    if (error.code !== 'activity_not_found') throw error;
    return null;
  }
}

/** Returns the query of an activity. Its `data` is null if the activity is not available. */
export default function useActivity(activityId) {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: getActivityQueryKey(activityId),
    queryFn: () => fetchActivity(apiClient, activityId),
  });
}
