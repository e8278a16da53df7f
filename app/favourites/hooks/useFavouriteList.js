import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';
import { buildFavouriteRows } from '../utils/buildFavouriteRows.js';

/** Returns the rows and load state of the Favourites tab, which refreshes whenever it is shown. */
export default function useFavouriteList() {
  const { favourites, clock } = useServices();
  const { entriesById, hasLoadedList } = useStore(favourites.cacheStore);
  const error = useStore(favourites.statusStore, (state) => state.error);
  const [now, setNow] = useState(() => clock.now());
  const [isPastExpanded, setIsPastExpanded] = useState(false);

  const refreshList = useCallback(() => {
    setNow(clock.now());
    return favourites.refreshList();
  }, [favourites, clock]);

  useFocusEffect(
    useCallback(() => {
      refreshList();
      return focusManager.subscribe((isAppFocused) => isAppFocused && refreshList());
    }, [refreshList]),
  );

  const { rows, missingCount } = useMemo(
    () => buildFavouriteRows(entriesById, { now, isPastExpanded }),
    [entriesById, now, isPastExpanded],
  );
  const togglePast = () => setIsPastExpanded((isExpanded) => !isExpanded);
  return { rows, missingCount, hasLoadedList, error, refreshList, togglePast };
}
