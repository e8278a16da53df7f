import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { removeStaleItems } from '../utils/cachedResults.js';

/** Returns `results`, which can be null, without the items that have stopped matching. */
export default function useCurrentResults(results, { excludedOrganiserIds }) {
  const minuteStartMs = startOfMinute(useServices().clock.now()).getTime();
  return useMemo(() => {
    const now = new Date(minuteStartMs);
    return results && removeStaleItems(results, { now, excludedOrganiserIds });
  }, [results, minuteStartMs, excludedOrganiserIds]);
}
