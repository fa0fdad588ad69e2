import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Returns whether the device has a network; the server may still be unreachable. */
export function useIsOnline() {
  return useStore(useRuntime().networkStore, (state) => state.isOnline);
}
