import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import useServices from '../../common/hooks/useServices.js';

/**
 * Locates the phone when the screen is first shown and on each resume. A deep link mounts the
 * screen beneath a detail, which the permission dialog must not cover.
 */
export default function useOriginTracking() {
  const { search } = useServices();
  const wasShownRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!wasShownRef.current) search.refreshOrigin({ mayRequestPermission: true });
      wasShownRef.current = true;
    }, [search]),
  );

  useEffect(
    () =>
      focusManager.subscribe((isActive) => {
        if (isActive) search.refreshOrigin({ mayRequestPermission: false });
      }),
    [search],
  );
}
