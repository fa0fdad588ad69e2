import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../../hooks/useRuntime';

/** Keeps the screen on, and keeps Android's back button from closing the app. */
export function useDeviceLock() {
  const { keepAwake } = useServices();
  useEffect(() => {
    const releaseLock = keepAwake.acquireLock();
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => true)
        : null;
    return () => {
      releaseLock();
      subscription?.remove();
    };
  }, [keepAwake]);
}
