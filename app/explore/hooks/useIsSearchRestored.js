import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';

const selectIsHydrated = (state) => state.isHydrated;

/** Returns true once storage has been read, so that the first request is for the user's own query. */
export default function useIsSearchRestored() {
  const { search, hiddenOrganisers } = useServices();
  return [
    useStore(search.queryStore, selectIsHydrated),
    useStore(search.originStore, selectIsHydrated),
    useStore(search.cacheStore, selectIsHydrated),
    useStore(hiddenOrganisers.store, selectIsHydrated),
  ].every(Boolean);
}
