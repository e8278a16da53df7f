import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import useServices from '../../common/hooks/useServices.js';
import { runPendingAction } from '../utils/runPendingAction.js';

/** Returns a function that runs a PendingAction: at once for a member, after sign-in for a visitor. */
export default function useMemberAction() {
  const navigation = useNavigation();
  const { session, favourites } = useServices();

  return useCallback(
    (pendingAction) => {
      if (session.store.getState().user) {
        runPendingAction(pendingAction, { favourites, navigation });
      } else {
        navigation.navigate('SignIn', { pendingAction });
      }
    },
    [session, favourites, navigation],
  );
}
