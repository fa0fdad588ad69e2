import NetInfo from '@react-native-community/netinfo';

// The default reachability check calls a third-party host, and the server may be on the site's LAN.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change; returns the function that stops it. */
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
