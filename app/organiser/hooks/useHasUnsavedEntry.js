import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';

export default function useHasUnsavedEntry(activityId) {
  return useStore(useServices().unsavedWork.store, ({ entries }) =>
    entries.some(({ id }) => id === activityId),
  );
}
