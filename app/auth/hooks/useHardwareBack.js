import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while onBack is set. */
export default function useHardwareBack(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return Boolean(onBack);
    });
    return () => subscription.remove();
  }, [onBack]);
}
