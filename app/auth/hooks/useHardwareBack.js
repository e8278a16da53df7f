import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while onBack is set. */
export default function useHardwareBack(onBack) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
