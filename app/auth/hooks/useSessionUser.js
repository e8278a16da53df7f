import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';

/** Returns the signed-in user's `{ id, email }`, or null for a visitor. */
export default function useSessionUser() {
  return useStore(useServices().session.store, (state) => state.user);
}
