import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import useServices from '../../common/hooks/useServices.js';

/**
 * Android can kill the app while the camera is in front of it. Called by the first screen, this
 * opens the editor again, which then collects the photo.
 */
export default function useReopenInterruptedEditor() {
  const navigation = useNavigation();
  const { session, unsavedWork } = useServices();
  const userId = useStore(session.store, (state) => state.user?.id);
  const isHydrated = useStore(unsavedWork.store, (state) => state.isHydrated);

  useEffect(() => {
    const { pickerSession } = unsavedWork.store.getState();
    if (isHydrated && userId && pickerSession?.userId === userId) {
      navigation.navigate('ActivityEditor', pickerSession.routeParams);
    }
  }, [isHydrated, navigation, unsavedWork, userId]);
}
