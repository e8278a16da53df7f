import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getActivityQueryKey } from '../utils/getActivityQueryKey.js';

/** Returns `openActivity(activity)`. The detail starts from that copy, so it needs no network. */
export default function useOpenActivity() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (activity) => {
      queryClient.setQueryData(getActivityQueryKey(activity.id), (cachedActivity) =>
        cachedActivity?.updatedAt > activity.updatedAt ? cachedActivity : activity,
      );
      navigation.navigate('ActivityDetail', { id: activity.id });
    },
    [navigation, queryClient],
  );
}
