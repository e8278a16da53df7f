import { useStore } from 'zustand';

import useServices from './useServices.js';

/** Returns today's YYYY-MM-DD in Madrid, and renders again when the day changes. */
export default function useToday() {
  return useStore(useServices().todayStore, (state) => state.today);
}
