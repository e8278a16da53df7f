import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { runPendingAction } from '../utils/runPendingAction.js';
import useSessionUser from './useSessionUser.js';

/**
 * Closes the screen and runs pendingAction once a session exists. A deep link can cover the screen,
 * and the user can sign in from there, so this waits for the focus rather than for an attempt.
 */
export default function useReturnAfterSignIn(pendingAction) {
  const navigation = useNavigation();
  const { favourites } = useServices();
  const isFocused = useIsFocused();
  const isSignedIn = useSessionUser() !== null;

  useEffect(() => {
    if (!isFocused || !isSignedIn) return;
    navigation.goBack();
    runPendingAction(pendingAction, { favourites, navigation });
  }, [isFocused, isSignedIn, navigation, pendingAction, favourites]);
}
