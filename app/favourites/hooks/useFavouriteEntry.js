import { useStore } from 'zustand';

import useSessionUser from '../../auth/hooks/useSessionUser.js';
import useServices from '../../common/hooks/useServices.js';

/**
 * Returns `selectValue(entry)`, where entry is undefined unless the activity is a favourite of the
 * signed-in user. Only a change of that value renders the caller.
 */
export default function useFavouriteEntry(activityId, selectValue) {
  const { favourites } = useServices();
  const user = useSessionUser();
  return useStore(favourites.cacheStore, ({ userId, entriesById }) => {
    const isFavourite = userId === user?.id && Object.hasOwn(entriesById, activityId);
    return selectValue(isFavourite ? entriesById[activityId] : undefined);
  });
}
