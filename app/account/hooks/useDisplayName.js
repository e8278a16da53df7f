import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';

/** Returns the member's name, also one that has not reached the server yet, or ''. */
export default function useDisplayName() {
  return useStore(
    useServices().account.store,
    ({ pendingChanges, cachedUser }) =>
      pendingChanges?.displayName ?? cachedUser?.displayName ?? '',
  );
}
