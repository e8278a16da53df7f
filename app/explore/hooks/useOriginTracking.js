import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { isLocationFailure } from '../utils/origin.js';

// A new origin reloads the list from its top. The permission dialog, a provider's sign-in and a
// visit to the mail app all end in a resume, and must leave the list as it was.
const MAX_POSITION_AGE_MS = 15 * 60_000;

/**
 * Locates the phone when the screen gains focus or the app resumes on it. A deep link mounts the
 * screen beneath a detail, which the permission dialog must not cover.
 */
export default function useOriginTracking() {
  const { search, clock } = useServices();
  const refreshedAtRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const isOriginStale = () =>
        !refreshedAtRef.current || clock.now() - refreshedAtRef.current > MAX_POSITION_AGE_MS;

      function refreshOrigin() {
        search.refreshOrigin({ mayRequestPermission: !refreshedAtRef.current });
        refreshedAtRef.current = clock.now();
      }

      if (isOriginStale()) refreshOrigin();
      return focusManager.subscribe((isActive) => {
        // The user can have turned location on in Settings.
        const hasFailed = isLocationFailure(search.originStore.getState().locationStatus);
        if (isActive && (hasFailed || isOriginStale())) refreshOrigin();
      });
    }, [search, clock]),
  );
}
