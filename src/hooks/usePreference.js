import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/** Like useState, but persisted and shared by every user of the device. */
export function useDevicePreference(key, defaultValue) {
  const { preferences } = useRuntime();
  const storedValue = useStore(preferences.store, (values) => values[key]);
  const setValue = useCallback(
    (value) => preferences.setPreference(key, value),
    [preferences, key],
  );
  return [storedValue ?? defaultValue, setValue];
}

/** Like useState, but persisted for the signed-in user. */
export function usePreference(key, defaultValue) {
  return useDevicePreference(`${useUser().id}:${key}`, defaultValue);
}
