import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability check calls a third-party host, and the server may be on the site's LAN.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change; returns the function that stops it. */
  subscribe(listener) {
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS does not report a change that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
