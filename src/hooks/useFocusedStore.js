import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/**
 * Like zustand's useStore, but a change does not render a covered screen until it regains the
 * focus. Outside a screen it follows every change.
 */
export function useFocusedStore(store, selector) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notifyChange) => {
      const stopFunctions = [
        store.subscribe(() => (navigation?.isFocused() ?? true) && notifyChange()),
        navigation?.addListener('focus', notifyChange),
      ];
      return () => stopFunctions.forEach((stop) => stop?.());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
