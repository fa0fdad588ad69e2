import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'kiosk';

// Both calls reject while Android has no activity, and the screen is off then anyway.
const ignoreError = () => {};

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock() {
    activateKeepAwakeAsync(TAG).catch(ignoreError);
    return () => deactivateKeepAwake(TAG).catch(ignoreError);
  },
};
