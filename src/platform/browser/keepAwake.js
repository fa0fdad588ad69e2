export const keepAwake = {
  /** Keeps the screen on, where the browser allows it, until the returned function is called. */
  acquireLock() {
    let lockRequest = null;

    // The browser releases the lock whenever the page is hidden.
    function requestLock() {
      if (document.visibilityState !== 'visible') return;
      lockRequest = navigator.wakeLock?.request('screen').catch(() => null);
    }

    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return async () => {
      document.removeEventListener('visibilitychange', requestLock);
      await (await lockRequest)?.release();
    };
  },
};
