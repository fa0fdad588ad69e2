export const network = {
  /** Calls `listener(isOnline)` now and on each change; returns the function that stops it. */
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, reportState, { signal: abortController.signal });
    }
    reportState();
    return () => abortController.abort();
  },
};
