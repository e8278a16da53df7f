import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { getEditorMutationKey } from '../utils/getEditorMutationKey.js';

/**
 * Follows the mutations that a previous editor of the activity left pending. Once a write has
 * succeeded, `activity` is its result, which is null for a deletion.
 */
export default function usePreviousMutations(activityId) {
  const { queryClient } = useServices();
  const [mutations] = useState(() =>
    queryClient
      .getMutationCache()
      .findAll({ mutationKey: getEditorMutationKey(activityId), status: 'pending' }),
  );
  const pendingCount = useIsMutating({ predicate: (mutation) => mutations.includes(mutation) });
  return {
    isPending: pendingCount > 0,
    activity: mutations.map(({ state }) => state.data).find((data) => data !== undefined),
  };
}
